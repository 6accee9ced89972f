import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';

import { chooseNextStep, listUpcomingTests, type ListRoundKind } from '@/domain/testWeek';
import { isListAssigned, type PopulatedList, type WordList } from '@/domain/word';

import type { Documents, RootState } from '../createStore';
import { selectListActivity, selectProfileId, selectReadiness, selectToday } from './base';
import type { ListsState } from '../slices/lists';

export const selectWordLists = (state: RootState): WordList[] => state.lists.wordLists;

const selectWordsById = (state: RootState): ListsState['wordsById'] => state.lists.wordsById;

function populateList(list: WordList, wordsById: ListsState['wordsById']): PopulatedList {
  return { ...list, words: compact(list.wordIds.map((wordId) => wordsById[wordId])) };
}

export const selectListById = createSelector(
  [
    (state: RootState, listId: string | undefined) =>
      selectWordLists(state).find(({ id }) => id === listId),
    selectWordsById,
  ],
  (list, wordsById) => list && populateList(list, wordsById),
);

/** The lists that the active profile practises, newest first. */
const selectAssignedLists = createSelector([selectWordLists, selectProfileId], (lists, profileId) =>
  lists.filter((list) => isListAssigned(list, profileId)),
);

export const selectPopulatedLists = createSelector(
  [selectAssignedLists, selectWordsById],
  (lists, wordsById) => lists.map((list) => populateList(list, wordsById)),
);

export function selectNextStep(state: RootState, list: PopulatedList): ListRoundKind {
  return chooseNextStep(
    list,
    selectReadiness(state),
    selectListActivity(state),
    selectToday(state),
  );
}

/** The list with the nearest test, or else the newest list unless its test is over. */
export function selectCurrentList(state: RootState): PopulatedList | undefined {
  const lists = selectAssignedLists(state);
  const undatedNewestList = lists[0]?.testDate ? undefined : lists[0];
  const currentList = listUpcomingTests(lists, selectToday(state))[0] ?? undatedNewestList;
  return selectListById(state, currentList?.id);
}

export function selectRecordingFiles({ lists }: Pick<Documents, 'lists'>): string[] {
  return compact(Object.values(lists.wordsById).map((word) => word.recordingFile));
}
