import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { deleteUnusedRecordings } from '@/store/thunks/lists';

import type { DraftRow } from './listDraft';

/** When the editor closes, deletes the recordings that `rows` had and that were not saved. */
export function useRecordingCleanup(rows: DraftRow[]): void {
  const dispatch = useAppDispatch();
  const [fileNames] = useState(() => new Set<string>());

  useEffect(() => {
    for (const { recordingFile } of rows) {
      if (recordingFile) fileNames.add(recordingFile);
    }
  }, [rows, fileNames]);

  useEffect(() => () => dispatch(deleteUnusedRecordings([...fileNames])), [dispatch, fileNames]);
}
