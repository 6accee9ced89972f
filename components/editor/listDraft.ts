import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { findBuiltInWord } from '@/data/builtInWords';
import { findHomophone } from '@/data/homophoneIndex';
import { normalizeRow } from '@/domain/rowValidation';
import { normalizeSpelling } from '@/domain/spelling';
import type { WordContent } from '@/domain/word';
import { parseWordList, splitIntoWords } from '@/domain/wordListParser';
import type { DefinitionResult } from '@/services/api/types';
import type { ListContent } from '@/store/thunks/lists';

export type DraftRow = WordContent & {
  id: number;
  /** Cleared on focus, so that a virtualised row does not take the focus when it remounts. */
  shouldAutoFocus?: boolean;
  suggestionStatus?: 'loading' | 'notFound' | 'unreachable';
};

export type ListDetails = Omit<ListContent, 'words'>;

export type ListDraft = {
  details: ListDetails;
  rows: DraftRow[];
  nextRowId: number;
  /** The text of the paste box that has not become rows yet. */
  pendingText: string;
  skippedLines: string[];
  duplicateCount: number;
};

export function createListDraft({ name, testDate, profileIds, words }: ListContent): ListDraft {
  return {
    details: { name, testDate, profileIds },
    rows: words.map((word, id) => ({ ...word, id })),
    nextRowId: words.length,
    pendingText: '',
    skippedLines: [],
    duplicateCount: 0,
  };
}

export function hasDraftChanged(draft: ListDraft, initialDraft: ListDraft): boolean {
  const hasRowChanged = draft.rows.some((row, index) => {
    const initialRow = initialDraft.rows[index];
    return (
      row !== initialRow && !(initialRow && isEqual(normalizeRow(row), normalizeRow(initialRow)))
    );
  });
  return (
    hasRowChanged ||
    draft.rows.length !== initialDraft.rows.length ||
    draft.pendingText.trim() !== '' ||
    !isEqual(draft.details, initialDraft.details)
  );
}

/** A built-in word already has a recorded sentence. */
function findDefaultSentence(text: string): string | undefined {
  return findBuiltInWord(text) ? undefined : findHomophone(text)?.sentence;
}

function insertWords(draft: ListDraft, words: WordContent[], index = draft.rows.length): void {
  const spellings = new Set(draft.rows.map((row) => normalizeSpelling(row.text)));
  const newRows: DraftRow[] = [];
  for (const { text, definition } of words) {
    const spelling = normalizeSpelling(text);
    if (spellings.has(spelling)) continue;
    spellings.add(spelling);
    newRows.push({
      id: draft.nextRowId + newRows.length,
      text,
      definition,
      sentence: findDefaultSentence(text),
    });
  }
  draft.nextRowId += newRows.length;
  draft.duplicateCount += words.length - newRows.length;
  draft.rows = [...draft.rows.slice(0, index), ...newRows, ...draft.rows.slice(index)];
}

function splitLine(line: string): WordContent[] {
  return splitIntoWords(line).map((text) => ({ text }));
}

/** The editor's local state, for `useReducer`. */
const listDraftSlice = createSlice({
  name: 'listDraft',
  initialState: createListDraft({ name: '', words: [] }),
  reducers: {
    detailsChanged(draft, { payload }: PayloadAction<Partial<ListDetails>>) {
      Object.assign(draft.details, payload);
    },
    pendingTextChanged(draft, { payload: text }: PayloadAction<string>) {
      draft.pendingText = text;
    },
    textPasted(draft, { payload: text }: PayloadAction<string>) {
      const { rows, skippedLines, duplicateCount } = parseWordList(text);
      insertWords(draft, rows);
      draft.skippedLines = [...draft.skippedLines, ...skippedLines];
      draft.duplicateCount += duplicateCount;
      draft.pendingText = '';
    },
    lineRestored(draft, { payload: lineIndex }: PayloadAction<number>) {
      insertWords(draft, draft.skippedLines.splice(lineIndex, 1).flatMap(splitLine));
    },
    rowAdded(draft) {
      draft.rows.push({ id: draft.nextRowId, text: '', shouldAutoFocus: true });
      draft.nextRowId += 1;
    },
    rowFocused(draft, { payload: rowId }: PayloadAction<number>) {
      const row = draft.rows.find(({ id }) => id === rowId);
      if (row) delete row.shouldAutoFocus;
    },
    rowChanged(draft, { payload }: PayloadAction<Partial<WordContent> & { id: number }>) {
      const row = draft.rows.find(({ id }) => id === payload.id);
      if (!row) return;
      if (payload.text !== undefined && row.sentence === findDefaultSentence(row.text)) {
        row.sentence = findDefaultSentence(payload.text);
      }
      Object.assign(row, payload, { suggestionStatus: undefined });
    },
    rowSplit(draft, { payload: rowId }: PayloadAction<number>) {
      const index = draft.rows.findIndex(({ id }) => id === rowId);
      if (index === -1) return;
      insertWords(
        draft,
        draft.rows.splice(index, 1).flatMap((row) => splitLine(row.text)),
        index,
      );
    },
    rowDeleted(draft, { payload: rowId }: PayloadAction<number>) {
      draft.rows = draft.rows.filter(({ id }) => id !== rowId);
    },
    suggestionRequested(draft, { payload: rowId }: PayloadAction<number>) {
      const row = draft.rows.find(({ id }) => id === rowId);
      if (row && !row.definition) row.suggestionStatus = 'loading';
    },
    suggestionReceived(
      draft,
      { payload }: PayloadAction<{ row: DraftRow; result: DefinitionResult }>,
    ) {
      const row = draft.rows.find(({ id }) => id === payload.row.id);
      if (!row) return;
      delete row.suggestionStatus;
      const wasEditedMeanwhile = row.text !== payload.row.text || Boolean(row.definition);
      if (wasEditedMeanwhile) return;
      if (payload.result.status === 'found') row.definition = payload.result.definition;
      else row.suggestionStatus = payload.result.status;
    },
  },
});

export const { reducer: listDraftReducer, actions: draftActions } = listDraftSlice;

export type DraftDispatch = (
  action: ReturnType<(typeof draftActions)[keyof typeof draftActions]>,
) => void;
