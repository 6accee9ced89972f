import sum from 'lodash/sum';

import type { PictureName } from '@/constants/pictures';
import { STOPS_PER_WORLD, type Adventures } from '@/domain/adventure';
import { countCorrect } from '@/domain/answer';
import type { Profile } from '@/domain/profile';
import type { Quest } from '@/domain/quests';
import type { Statistics } from '@/domain/statistics';

import { WORLDS } from './worlds';

export type Achievements = {
  profile: Profile;
  statistics: Statistics;
  adventures: Adventures;
  dailyWordStreak: number;
  todaysQuests: Quest[];
};

/** A badge is earned once `getProgress` reaches `target`, and is then kept. */
export type BadgeDefinition = {
  id: string;
  name: string;
  requirement: string;
  picture: PictureName;
  target: number;
  getProgress: (achievements: Achievements) => number;
};

type Tier = Pick<BadgeDefinition, 'name' | 'picture' | 'target'>;

const WORD_TIERS: Tier[] = [
  { name: 'Word collector', picture: 'openBook', target: 50 },
  { name: 'Word wizard', picture: 'magicWand', target: 250 },
  { name: 'Word champion', picture: 'trophy', target: 1000 },
];

const RUN_TIERS: Tier[] = [
  { name: 'Five in a row', picture: 'fire', target: 5 },
  { name: 'Lightning speller', picture: 'lightning', target: 25 },
];

const STREAK_TIERS: Tier[] = [
  { name: 'Busy bee', picture: 'seedling', target: 3 },
  { name: 'Whole week', picture: 'calendar', target: 7 },
  { name: 'Whole month', picture: 'gem', target: 30 },
];

export const BADGES: BadgeDefinition[] = [
  {
    id: 'first-round',
    name: 'First flight',
    requirement: 'Finish your first round.',
    picture: 'balloon',
    target: 1,
    getProgress: ({ statistics }) => sum(Object.values(statistics.finishedCountByRoundKind)),
  },
  ...RUN_TIERS.map<BadgeDefinition>((tier) => ({
    ...tier,
    id: `run-${tier.target}`,
    requirement: `Get ${tier.target} words in a row on the first try.`,
    getProgress: ({ profile }) => profile.bestRun,
  })),
  ...WORD_TIERS.map<BadgeDefinition>((tier) => ({
    ...tier,
    id: `words-${tier.target}`,
    requirement: `Spell ${tier.target} words correctly.`,
    getProgress: ({ statistics }) => countCorrect(statistics.totals),
  })),
  ...STREAK_TIERS.map<BadgeDefinition>((tier) => ({
    ...tier,
    id: `streak-${tier.target}`,
    requirement: `Play the daily word ${tier.target} days in a row.`,
    getProgress: ({ dailyWordStreak }) => dailyWordStreak,
  })),
  {
    id: 'perfect-rounds',
    name: 'Triple perfect',
    requirement: 'Finish 3 rounds in a row without a miss.',
    picture: 'star',
    target: 3,
    getProgress: ({ profile }) => profile.perfectStreak,
  },
  {
    id: 'retries',
    name: 'Never give up',
    requirement: 'Fix 10 words on the second try.',
    picture: 'turtle',
    target: 10,
    getProgress: ({ statistics }) => statistics.totals.retry,
  },
  {
    id: 'quests',
    name: 'Quest hero',
    requirement: 'Finish all 3 quests in one day.',
    picture: 'target',
    target: 3,
    getProgress: ({ todaysQuests }) => todaysQuests.filter((quest) => quest.done).length,
  },
  {
    id: 'tiles',
    name: 'Master builder',
    requirement: 'Build 25 words with tiles.',
    picture: 'puzzle',
    target: 25,
    getProgress: ({ statistics }) => statistics.correctCountByMode.tiles,
  },
  {
    id: 'type',
    name: 'Flying fingers',
    requirement: 'Type 25 words correctly.',
    picture: 'keyboard',
    target: 25,
    getProgress: ({ statistics }) => statistics.correctCountByMode.type,
  },
  {
    id: 'speak',
    name: 'Center stage',
    requirement: 'Spell 10 words out loud.',
    picture: 'microphone',
    target: 10,
    getProgress: ({ statistics }) => statistics.correctCountByMode.speak,
  },
  {
    id: 'list-rounds',
    name: 'Homework hero',
    requirement: 'Practice your own lists 5 times.',
    picture: 'memo',
    target: 5,
    getProgress: ({ statistics }) => statistics.finishedCountByRoundKind.list ?? 0,
  },
  {
    id: 'number-round',
    name: 'Number namer',
    requirement: 'Finish a round of Number Bee.',
    picture: 'numbers',
    target: 1,
    getProgress: ({ statistics }) => statistics.finishedCountByRoundKind.number ?? 0,
  },
  {
    id: 'math-round',
    name: 'Sum solver',
    requirement: 'Finish a round of Math Bee.',
    picture: 'abacus',
    target: 1,
    getProgress: ({ statistics }) => statistics.finishedCountByRoundKind.math ?? 0,
  },
  ...Object.values(WORLDS).map<BadgeDefinition>((world) => ({
    id: `world-${world.id}`,
    name: `${world.name} explorer`,
    requirement: `Finish every stop in the ${world.name} adventure.`,
    picture: world.picture,
    target: STOPS_PER_WORLD,
    getProgress: ({ adventures }) => adventures[world.id].stopsDone,
  })),
];
