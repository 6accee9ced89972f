import { getSpellingKey } from '@/domain/word';
import type { AppStore } from '@/store/createStore';
import { selectIsStudioVoiceActive } from '@/store/selectors/premium';
import { downloadClip, findCachedClipUri } from '@/store/thunks/studioVoice';

export type StudioVoice = {
  /** Downloads the clips of `texts` in order, until one fails or the returned function is called. */
  prefetchClips(texts: string[]): () => void;
  /** Resolves with `undefined` if the studio voice is off or the clip cannot be had. */
  loadClipUri(text: string): Promise<string | undefined>;
};

export function createStudioVoice({ dispatch, getState }: AppStore): StudioVoice {
  const pendingDownloads = new Map<string, Promise<boolean>>();
  let hasDownloadFailed = false;

  async function loadClipUri(text: string): Promise<string | undefined> {
    if (!selectIsStudioVoiceActive(getState())) return undefined;
    const wordText = getSpellingKey({ text });
    const cachedUri = dispatch(findCachedClipUri(wordText));
    if (cachedUri || hasDownloadFailed) return cachedUri;

    const download = pendingDownloads.get(wordText) ?? dispatch(downloadClip(wordText));
    pendingDownloads.set(wordText, download);
    if (!(await download)) hasDownloadFailed = true;
    pendingDownloads.delete(wordText);
    return dispatch(findCachedClipUri(wordText));
  }

  function prefetchClips(texts: string[]): () => void {
    let isCancelled = false;
    async function downloadInOrder(): Promise<void> {
      for (const text of texts) {
        if (isCancelled || hasDownloadFailed) return;
        await loadClipUri(text);
      }
    }
    hasDownloadFailed = false;
    void downloadInOrder();
    return () => {
      isCancelled = true;
      hasDownloadFailed = false;
    };
  }

  return { prefetchClips, loadClipUri };
}
