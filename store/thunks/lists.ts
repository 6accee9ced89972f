import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import { getSpellingKey, type CustomWord, type WordContent, type WordList } from '@/domain/word';

import { createId } from '../createId';
import type { AppThunk } from '../createStore';
import { selectListById, selectRecordingFiles } from '../selectors/lists';
import { selectCanAddList } from '../selectors/premium';
import { listSaved } from '../slices/lists';

export type ListContent = Pick<WordList, 'name' | 'testDate' | 'profileIds'> & {
  words: WordContent[];
};

/**
 * Creates a list, or replaces the list `listId`. Returns its ID, or `undefined` if a new list
 * would exceed the free limit.
 *
 * @throws RangeError if `content.words` is empty, which the stored format does not allow.
 */
export function saveList(content: ListContent, listId?: string): AppThunk<string | undefined> {
  return (dispatch, getState, services) => {
    if (content.words.length === 0) throw new RangeError('content.words must not be empty');
    const existingList = selectListById(getState(), listId);
    if (!existingList && !selectCanAddList(getState())) return undefined;

    const id = existingList?.id ?? createId(services);
    const createdAt = existingList?.createdAt ?? services.clock.getLocalTime().timestamp;
    const words = uniqBy(content.words, getSpellingKey).map<CustomWord>((word) => ({
      ...word,
      id: `${id}:${getSpellingKey(word)}`,
      source: 'custom',
    }));
    dispatch(
      listSaved({ ...content, id, createdAt, words, wordIds: words.map((word) => word.id) }),
    );
    return id;
  };
}

/** Stores a Base64 recording and returns its file name. */
export function saveRecording(content: string): AppThunk<string> {
  return (_dispatch, _getState, services) => {
    const fileName = `${createId(services)}.m4a`;
    services.recordingFiles.writeBase64(fileName, content);
    return fileName;
  };
}

/** Deletes those of `fileNames` that no saved word uses. */
export function deleteUnusedRecordings(fileNames: string[]): AppThunk {
  return (_dispatch, getState, { recordingFiles }) => {
    if (fileNames.length === 0) return;
    for (const fileName of difference(fileNames, selectRecordingFiles(getState()))) {
      recordingFiles.deleteFile(fileName);
    }
  };
}
