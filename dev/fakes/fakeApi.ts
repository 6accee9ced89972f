import { API_TIMEOUT_MS, type ApiClient } from '@/services/api/types';

import { waitForTimeout } from './waitForTimeout';

export type FakeApi = ApiClient & {
  /** `hanging` fails each request after `API_TIMEOUT_MS`. */
  state: 'available' | 'hanging' | 'failing';
  requestedWords: string[];
};

const DEFINITIONS = new Map([
  ['harbor', 'a safe place for boats'],
  ['timid', 'shy and easily scared'],
]);

const fixedResponses: ApiClient = {
  async fetchDefinition(word) {
    const definition = DEFINITIONS.get(word);
    return definition ? { status: 'found', definition } : { status: 'notFound' };
  },
  fetchVoiceClip: async (text) => ({ status: 'loaded', mp3: new TextEncoder().encode(text) }),
};

/** Passes requests to `backend` while it is available. */
export function createFakeApi(backend = fixedResponses): FakeApi {
  async function acceptRequest(word: string): Promise<boolean> {
    const { state } = api;
    api.requestedWords.push(word);
    if (state === 'hanging') await waitForTimeout(API_TIMEOUT_MS);
    return state === 'available';
  }

  const api: FakeApi = {
    state: 'available',
    requestedWords: [],
    fetchDefinition: async (word) =>
      (await acceptRequest(word)) ? backend.fetchDefinition(word) : { status: 'unreachable' },
    fetchVoiceClip: async (text, voiceId) =>
      (await acceptRequest(text)) ? backend.fetchVoiceClip(text, voiceId) : { status: 'failed' },
  };
  return api;
}
