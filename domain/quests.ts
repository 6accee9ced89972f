import * as z from 'zod';

import { calendarDateSchema, pickForDate, type CalendarDate } from './calendar';
import type { ScoredAnswer } from './checkedAnswer';

/** Three days of quests, so that travelling back to the previous date finds its quests intact. */
const RETAINED_QUEST_COUNT = 9;
const MODE_QUEST_TARGET = 5;

export const questSchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  kind: z.enum(['correctWords', 'firstTry', 'mode']),
  /** The answer mode that a `mode` quest asks for. */
  mode: z.enum(['type', 'tiles']).optional(),
  target: z.int(),
  progress: z.int(),
  done: z.boolean(),
});

export type Quest = z.infer<typeof questSchema>;

function createQuests(date: CalendarDate): Quest[] {
  const goals: Pick<Quest, 'kind' | 'mode' | 'target'>[] = [
    { kind: 'correctWords', target: pickForDate([10, 15, 12], date) },
    { kind: 'firstTry', target: pickForDate([5, 8, 6, 10, 7], date) },
    {
      kind: 'mode',
      mode: pickForDate(['tiles', 'type'] as const, date),
      target: MODE_QUEST_TARGET,
    },
  ];
  return goals.map((goal) => ({
    ...goal,
    id: `${date}:${goal.kind}`,
    date,
    progress: 0,
    done: false,
  }));
}

export function addQuestsForDate(quests: Quest[], date: CalendarDate): Quest[] {
  if (quests.some((quest) => quest.date === date)) return quests;
  return [...quests, ...createQuests(date)].slice(-RETAINED_QUEST_COUNT);
}

function countsTowardQuest(quest: Quest, { outcome, mode, time }: ScoredAnswer): boolean {
  if (quest.done || quest.date !== time.date || outcome.result === 'miss') return false;
  if (quest.kind === 'firstTry') return outcome.result === 'first';
  return quest.kind === 'correctWords' || quest.mode === mode;
}

export function advanceQuests(quests: Quest[], answer: ScoredAnswer): Quest[] {
  return addQuestsForDate(quests, answer.time.date).map((quest) => {
    if (!countsTowardQuest(quest, answer)) return quest;
    const progress = quest.progress + 1;
    return { ...quest, progress, done: progress >= quest.target };
  });
}
