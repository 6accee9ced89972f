import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { findBuiltInWord, getLevelWords } from '@/data/builtInWords';
import type { WordPack } from '@/data/wordPacks';
import { WORLDS } from '@/data/worlds';
import type { WorldId } from '@/domain/adventure';
import { pickForDate } from '@/domain/calendar';
import { MAX_FOCUS_WORD_COUNT } from '@/domain/coachFocus';
import {
  composeDailySession,
  SESSION_WORD_COUNT,
  sortByReviewPriority,
  type PracticedWord,
} from '@/domain/dailySession';
import { createNumberPrompts, createSumPrompts } from '@/domain/numberPrompts';
import { createWordPrompt } from '@/domain/prompt';
import { shuffleItems, type RandomSource } from '@/domain/random';
import type { Round, RoundSource } from '@/domain/round';
import { findBySpelling } from '@/domain/spellingRecord';
import { listNewWords, type ListRoundKind } from '@/domain/testWeek';
import { type WordContent } from '@/domain/word';
import { sortLeastSecureFirst } from '@/domain/wordSecurity';

import type { RootState } from '../createStore';
import {
  selectListActivity,
  selectProfile,
  selectProgress,
  selectReadiness,
  selectToday,
} from '../selectors/base';
import { selectListById, selectPopulatedLists } from '../selectors/lists';
import { selectCanStartMathRound, selectIsWorldLocked } from '../selectors/premium';
import { selectAttentionWords, selectDueWords, selectMostMissedWords } from '../selectors/review';
import { selectAdventures } from '../selectors/rewards';

const LIST_ROUND_WORD_COUNT = 20;

export type RoundRequest =
  | { kind: 'daily' | 'dailyWord' | 'focus' | 'attention' }
  | { kind: ListRoundKind; listId: string }
  | { kind: 'level'; level: number }
  | { kind: 'pack'; pack: WordPack }
  | { kind: 'adventure'; worldId: WorldId; stopIndex: number }
  | { kind: 'number' | 'math'; maxValue: number };

type RoundPlan = Pick<Round, 'source' | 'title' | 'prompts'> | undefined;

function planWords(source: RoundSource, title: string, words: WordContent[]): RoundPlan {
  return words.length > 0 ? { source, title, prompts: words.map(createWordPrompt) } : undefined;
}

function planDailySession(state: RootState, random: RandomSource): RoundPlan {
  const reviewWords = sortByReviewPriority(
    selectDueWords(state),
    selectPopulatedLists(state),
    selectListActivity(state),
    selectToday(state),
  ).map(({ word }) => word);
  const levelWords = getLevelWords(selectProfile(state).level);
  const words = composeDailySession(reviewWords, levelWords, selectProgress(state), random);
  return planWords({ kind: 'daily' }, "Today's practice", words);
}

function planDailyWord(state: RootState): RoundPlan {
  const today = selectToday(state);
  const { current, finishedDates } = state.child.dailyWord;
  if (finishedDates.includes(today)) return undefined;
  const chosenWord = current?.date === today ? findBuiltInWord(current.text) : undefined;
  const word = chosenWord ?? pickForDate(getLevelWords(selectProfile(state).level), today);
  return planWords({ kind: 'dailyWord' }, 'Daily word', [word]);
}

function planFocusRound(practicedWords: PracticedWord[]): RoundPlan {
  const words = practicedWords.slice(0, MAX_FOCUS_WORD_COUNT).map(({ word }) => word);
  return planWords({ kind: 'focus' }, 'Coach focus', words);
}

function planListRound(
  state: RootState,
  kind: ListRoundKind,
  listId: string,
  random: RandomSource,
): RoundPlan {
  const list = selectListById(state, listId);
  if (!list) return undefined;
  if (kind === 'test')
    return planWords({ kind, listId }, list.name, shuffleItems(list.words, random));

  const readiness = selectReadiness(state);
  const newWords = listNewWords(list, readiness);
  const practiceWords = sortBy(
    sortLeastSecureFirst(list.words, selectProgress(state), random),
    (word) => findBySpelling(readiness, word)?.isReady ?? false,
  );
  const words = kind === 'learn' && newWords.length > 0 ? newWords : practiceWords;
  return planWords({ kind, listId }, list.name, words.slice(0, LIST_ROUND_WORD_COUNT));
}

function planStop(
  state: RootState,
  worldId: WorldId,
  stopIndex: number,
  random: RandomSource,
): RoundPlan {
  const stop = WORLDS[worldId].stops[stopIndex];
  const isReached = stopIndex <= selectAdventures(state)[worldId].stopsDone;
  if (!stop || !isReached || selectIsWorldLocked(state, worldId)) return undefined;
  const words = shuffleItems(compact(stop.words.map(findBuiltInWord)), random);
  return planWords({ kind: 'adventure', worldId, stopIndex }, stop.name, words);
}

/** Chooses the prompts for `request`. Returns `undefined` if the round is locked or empty. */
export function planRound(
  state: RootState,
  request: RoundRequest,
  random: RandomSource,
): RoundPlan {
  const pickLeastSecure = (words: WordContent[]): WordContent[] =>
    sortLeastSecureFirst(words, selectProgress(state), random).slice(0, SESSION_WORD_COUNT);

  switch (request.kind) {
    case 'daily':
      return planDailySession(state, random);
    case 'dailyWord':
      return planDailyWord(state);
    case 'focus':
      return planFocusRound(selectMostMissedWords(state));
    case 'attention':
      return planFocusRound(selectAttentionWords(state));
    case 'learn':
    case 'list':
    case 'test':
      return planListRound(state, request.kind, request.listId, random);
    case 'level':
      return planWords(
        { kind: 'level' },
        `Level ${request.level}`,
        pickLeastSecure(getLevelWords(request.level)),
      );
    case 'pack':
      return planWords({ kind: 'pack' }, request.pack.name, pickLeastSecure(request.pack.words));
    case 'adventure':
      return planStop(state, request.worldId, request.stopIndex, random);
    case 'number':
      return {
        source: { kind: 'number' },
        title: 'Number Bee',
        prompts: createNumberPrompts(request.maxValue, random),
      };
    case 'math':
      if (!selectCanStartMathRound(state)) return undefined;
      return {
        source: { kind: 'math' },
        title: 'Math Bee',
        prompts: createSumPrompts(request.maxValue, random),
      };
  }
}
