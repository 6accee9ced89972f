import { create as createHttpClient, HttpStatusCode, isAxiosError } from 'axios';

import type { paths } from './schema';
import { API_TIMEOUT_MS, type ApiClient } from './types';

type DefinitionQuery = paths['/define']['get']['parameters']['query'];
type DefinitionResponse = paths['/define']['get']['responses'][200]['content']['application/json'];
type VoiceRequest = paths['/voice']['post']['requestBody']['content']['application/json'];

/** A Wi-Fi sign-in page answers any request with 200, so each response's content is checked. */
export function createDeviceApiClient(baseURL: string | undefined): ApiClient {
  const http = createHttpClient({ baseURL, timeout: API_TIMEOUT_MS });
  return {
    async fetchDefinition(word) {
      try {
        const params: DefinitionQuery = { word };
        const { data } = await http.get<DefinitionResponse>('/define', { params });
        if (typeof data.definition !== 'string') return { status: 'unreachable' };
        return { status: 'found', definition: data.definition };
      } catch (error) {
        const isNotFound = isAxiosError(error) && error.status === HttpStatusCode.NotFound;
        return { status: isNotFound ? 'notFound' : 'unreachable' };
      }
    },

    async fetchVoiceClip(text, voiceId) {
      try {
        const body: VoiceRequest = { text, voiceId };
        const { data, headers } = await http.post<ArrayBuffer>('/voice', body, {
          responseType: 'arraybuffer',
        });
        const isAudio =
          String(headers['content-type']).startsWith('audio/mpeg') && data.byteLength > 0;
        return isAudio ? { status: 'loaded', mp3: new Uint8Array(data) } : { status: 'failed' };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
