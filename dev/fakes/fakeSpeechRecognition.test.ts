import type { SpeechRecognitionEvent } from '@/services/speechRecognition/types';

import { createFakeSpeechRecognition } from '@/dev/fakes/fakeSpeechRecognition';

function createSubscribedFake() {
  const fake = createFakeSpeechRecognition();
  const events: SpeechRecognitionEvent[] = [];
  fake.subscribe((event) => events.push(event));
  return { fake, events };
}

describe('createFakeSpeechRecognition', () => {
  it('emits nothing while the microphone is closed', () => {
    const { fake, events } = createSubscribedFake();

    fake.emitFinal('c a t');

    expect(events).toEqual([]);
  });

  it('closes the microphone before a terminal event', () => {
    const fake = createFakeSpeechRecognition();
    const listener = jest.fn(fake.isMicrophoneOpen);
    fake.subscribe(listener);
    fake.start();

    fake.emitSilence();

    expect(listener).toHaveReturnedWith(false);
  });

  it("reports only the current session's partial transcripts", () => {
    const { fake, events } = createSubscribedFake();
    fake.start();
    fake.emitPartial('d o g');
    fake.start();

    fake.emitPartial('c a t');
    fake.emitFinal('cat');

    expect(events.at(-1)).toMatchObject({ segments: [{ partialTranscripts: ['c a t'] }] });
  });

  it('fails to start after the permission request is denied', async () => {
    const { fake, events } = createSubscribedFake();
    fake.setPermissionStatus('undetermined');
    fake.setPermissionResponse('denied');

    await fake.requestPermission();
    fake.start();

    expect(await fake.getPermissionStatus()).toBe('denied');
    expect(events).toEqual([{ type: 'error', code: 'denied' }]);
  });
});
