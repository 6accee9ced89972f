import { createDeviceSpeechRecognition } from '@/services/speechRecognition/deviceSpeechRecognition';

import { NATIVE_LATENCY_MS } from './mockSpeechRecognitionModule';

/** Starts the device service and collects its events. The caller mocks the native modules. */
export async function startSpeechRecognition() {
  const service = createDeviceSpeechRecognition();
  const events = [];
  service.subscribe((event) => events.push(event));
  service.start();
  await jest.advanceTimersByTimeAsync(NATIVE_LATENCY_MS);
  return { service, events };
}
