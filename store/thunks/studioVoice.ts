import difference from 'lodash/difference';

import { createId } from '../createId';
import type { AppThunk } from '../createStore';
import { audioCacheChanged } from '../slices/device';

export const MAX_CACHED_CLIP_COUNT = 400;

const VOICE_ID = 'otto';

/** A file that the system has deleted counts as a cache miss. */
export function findCachedClipUri(wordText: string): AppThunk<string | undefined> {
  return (_dispatch, getState, { voiceCacheFiles }) => {
    const entry = getState().device.audioCache.find(
      (clip) => clip.wordText === wordText && clip.voiceId === VOICE_ID,
    );
    return entry && voiceCacheFiles.findUri(entry.filePath);
  };
}

/** Downloads a clip into the cache, evicting the oldest. Resolves with whether that worked. */
export function downloadClip(wordText: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const result = await services.api.fetchVoiceClip(wordText, VOICE_ID);
    if (result.status === 'failed') return false;

    const filePath = `${createId(services)}.mp3`;
    const { audioCache } = getState().device;
    const entries = [
      ...audioCache.filter((clip) => clip.wordText !== wordText),
      { wordText, voiceId: VOICE_ID, filePath },
    ].slice(-MAX_CACHED_CLIP_COUNT);
    try {
      services.voiceCacheFiles.writeBytes(filePath, result.mp3);
      for (const evictedEntry of difference(audioCache, entries)) {
        services.voiceCacheFiles.deleteFile(evictedEntry.filePath);
      }
    } catch {
      return false;
    }
    dispatch(audioCacheChanged(entries));
    return true;
  };
}
