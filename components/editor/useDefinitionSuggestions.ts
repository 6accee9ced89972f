import chunk from 'lodash/chunk';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import { findBuiltInWord } from '@/data/builtInWords';
import { normalizeSpelling } from '@/domain/spelling';
import type { DefinitionResult } from '@/services/api/types';

import { draftActions, type DraftDispatch, type DraftRow } from './listDraft';

const CONCURRENT_REQUEST_COUNT = 4;

/** Resolves with false, leaving the remaining rows alone, once the server is unreachable. */
export type SuggestDefinitions = (rows: DraftRow[]) => Promise<boolean>;

export function useDefinitionSuggestions(dispatchDraft: DraftDispatch): SuggestDefinitions {
  const { api } = useServices();
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useCallback(
    async (rows) => {
      async function suggestDefinition(row: DraftRow): Promise<DefinitionResult> {
        const word = normalizeSpelling(row.text);
        const definition = findBuiltInWord(word)?.definition;
        dispatchDraft(draftActions.suggestionRequested(row.id));
        const result: DefinitionResult = definition
          ? { status: 'found', definition }
          : await api.fetchDefinition(word);
        dispatchDraft(draftActions.suggestionReceived({ row, result }));
        return result;
      }

      for (const batch of chunk(rows, CONCURRENT_REQUEST_COUNT)) {
        if (!isMounted.current) break;
        const results = await Promise.all(batch.map(suggestDefinition));
        if (results.some(({ status }) => status === 'unreachable')) return false;
      }
      return true;
    },
    [api, dispatchDraft],
  );
}
