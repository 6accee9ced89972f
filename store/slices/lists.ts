import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { customWordSchema, wordListSchema, type PopulatedList } from '@/domain/word';

import { listDeleted, profileDeleted } from '../events';

export const listsSchema = z.object({
  /** Newest first. */
  wordLists: z.array(wordListSchema),
  wordsById: z.record(z.string(), customWordSchema),
});

export type ListsState = z.infer<typeof listsSchema>;

const initialState: ListsState = { wordLists: [], wordsById: {} };

function deleteListWords(state: ListsState, listId: string): void {
  const wordIds = state.wordLists.find(({ id }) => id === listId)?.wordIds ?? [];
  for (const wordId of wordIds) delete state.wordsById[wordId];
}

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    listSaved(state, { payload: { words, ...list } }: PayloadAction<PopulatedList>) {
      deleteListWords(state, list.id);
      for (const word of words) state.wordsById[word.id] = word;
      const index = state.wordLists.findIndex(({ id }) => id === list.id);
      if (index === -1) state.wordLists.unshift(list);
      else state.wordLists[index] = list;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(listDeleted, (state, { payload: listId }) => {
        deleteListWords(state, listId);
        state.wordLists = state.wordLists.filter(({ id }) => id !== listId);
      })
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        for (const list of state.wordLists) {
          const profileIds = list.profileIds?.filter((id) => id !== profileId);
          list.profileIds = profileIds?.length ? profileIds : undefined;
        }
      }),
});

export const { listSaved } = listsSlice.actions;
