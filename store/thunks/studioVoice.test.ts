import { buildSpellings } from '@/test/helpers/builders';
import { setUpStore } from '@/test/helpers/store';

import { downloadClip, findCachedClipUri, MAX_CACHED_CLIP_COUNT } from './studioVoice';

it('finds a downloaded clip', async () => {
  const { store } = setUpStore();

  await store.dispatch(downloadClip('harbor'));

  expect(store.dispatch(findCachedClipUri('harbor'))).toContain(btoa('harbor'));
});

it('treats a file that the system deleted as a cache miss', async () => {
  const { store, voiceCacheFiles } = setUpStore();
  await store.dispatch(downloadClip('harbor'));

  voiceCacheFiles.files.clear();

  expect(store.dispatch(findCachedClipUri('harbor'))).toBeUndefined();
});

it('evicts the oldest clip and its file at the limit', async () => {
  const { store, voiceCacheFiles } = setUpStore();
  const retainedTexts = buildSpellings(MAX_CACHED_CLIP_COUNT);

  await Promise.all(['harbor', ...retainedTexts].map((text) => store.dispatch(downloadClip(text))));

  expect(store.getState().device.audioCache.map(({ wordText }) => wordText)).toEqual(retainedTexts);
  expect(voiceCacheFiles.files.size).toBe(MAX_CACHED_CLIP_COUNT);
});

it('keeps one file for a word that is downloaded twice', async () => {
  const { store, voiceCacheFiles } = setUpStore();

  await Promise.all([
    store.dispatch(downloadClip('harbor')),
    store.dispatch(downloadClip('harbor')),
  ]);

  expect(voiceCacheFiles.files.size).toBe(1);
});

it('reports a failed request', async () => {
  const { store, api } = setUpStore();
  api.state = 'failing';

  expect(await store.dispatch(downloadClip('harbor'))).toBe(false);
});

it('indexes no clip whose file cannot be written', async () => {
  const { store, voiceCacheFiles } = setUpStore();
  voiceCacheFiles.writeBytes = () => {
    throw new Error('The disk is full');
  };

  expect(await store.dispatch(downloadClip('harbor'))).toBe(false);
  expect(store.getState().device.audioCache).toEqual([]);
});
