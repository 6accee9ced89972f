import {
  create as createHttpClient,
  HttpStatusCode,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { paths } from './schema';
import { API_TIMEOUT_MS, type ApiClient } from './types';

type DefinitionQuery = paths['/define']['get']['parameters']['query'];
type DefinitionResponse = paths['/define']['get']['responses'][200]['content']['application/json'];
type VoiceRequest = paths['/voice']['post']['requestBody']['content']['application/json'];

/** The server's errors are JSON. Any other 404 comes from a proxy or a Wi-Fi sign-in page. */
function isUnknownWordError(error: unknown): boolean {
  const response = isAxiosError(error) ? error.response : undefined;
  return (
    response?.status === HttpStatusCode.NotFound && hasContentType(response, 'application/json')
  );
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

/** A Wi-Fi sign-in page answers any request with 200, so each response's content is checked. */
export function createDeviceApiClient(baseURL: string | undefined): ApiClient {
  const http = createHttpClient({ baseURL });

  /** On iOS the `timeout` option restarts with each received byte, so a timer aborts instead. */
  function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), API_TIMEOUT_MS);
    return http
      .request<Body>({ ...config, signal: controller.signal })
      .finally(() => clearTimeout(timer));
  }

  return {
    async fetchDefinition(word) {
      try {
        const params: DefinitionQuery = { word };
        const { data } = await sendRequest<DefinitionResponse>({ url: '/define', params });
        if (typeof data.definition !== 'string') return { status: 'unreachable' };
        return { status: 'found', definition: data.definition };
      } catch (error) {
        return { status: isUnknownWordError(error) ? 'notFound' : 'unreachable' };
      }
    },

    async fetchVoiceClip(text, voiceId) {
      try {
        const body: VoiceRequest = { text, voiceId };
        const response = await sendRequest<ArrayBuffer>({
          method: 'post',
          url: '/voice',
          data: body,
          responseType: 'arraybuffer',
        });
        const mp3 = new Uint8Array(response.data);
        const isAudio = hasContentType(response, 'audio/mpeg') && mp3.length > 0;
        return isAudio ? { status: 'loaded', mp3 } : { status: 'failed' };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
