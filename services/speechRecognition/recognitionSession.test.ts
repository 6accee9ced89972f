import * as native from '@/test/helpers/mockSpeechRecognitionModule';
import { startSpeechRecognition } from '@/test/helpers/startSpeechRecognition';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@/test/helpers/mockSpeechRecognitionModule')
    .mockModule,
}));
jest.mock(
  'react-native',
  () => jest.requireActual('@/test/helpers/mockSpeechRecognitionModule').mockReactNative,
);

beforeEach(() => {
  jest.useFakeTimers();
  native.resetNativeMocks();
});
afterEach(() => jest.useRealTimers());

const advancePastTimeout = () => jest.advanceTimersByTimeAsync(6100);

describe('transcript', () => {
  it('replaces cumulative partial results', async () => {
    const { events } = await startSpeechRecognition();

    ['a', 'a b', 'a b c'].forEach(native.emitPartial);
    await advancePastTimeout();

    expect(events).toMatchObject([
      { type: 'partial', transcript: 'a' },
      { type: 'partial', transcript: 'a b' },
      { type: 'partial', transcript: 'a b c' },
      { type: 'final', transcript: 'a b c' },
    ]);
  });

  it('joins speech across a restart and a four-second pause', async () => {
    const { events } = await startSpeechRecognition();

    native.emitFinal('b e c');
    native.emitEnd();
    await jest.advanceTimersByTimeAsync(4000);
    native.emitPartial('a u s e');
    await advancePastTimeout();

    expect(native.mockModule.start).toHaveBeenCalledTimes(2);
    expect(events.at(-1)).toMatchObject({ type: 'final', transcript: 'b e c a u s e' });
  });

  it.each([
    ['b e c', ' a u', 'b e c a u'],
    ['b e c', 'B E C A U', 'B E C A U'],
    ['see a', 'c a t', 'c a t'],
    ['e', 'e', 'e e'],
    ['c a t', 'cat', 'c a t cat'],
  ])('joins the final "%s" and the partial "%s" as "%s"', async (final, partial, transcript) => {
    const { events } = await startSpeechRecognition();

    native.emitFinal(final);
    native.emitPartial(partial);

    expect(events.at(-1)).toMatchObject({ transcript });
  });

  it.each([
    ['b e c', 'a', 'b e c a'],
    ['b', 'e', 'b e'],
    ['b a', 'b', 'b a b'],
    ['b e c', 'b e c a', 'b e c a'],
    ['c a d', 'c a t', 'c a t'],
  ])(
    'joins the partials "%s" and "%s" across a pause as "%s"',
    async (first, second, transcript) => {
      const { events } = await startSpeechRecognition();

      native.emitPartial(first);
      await jest.advanceTimersByTimeAsync(4000);
      native.emitPartial(second);

      expect(events.at(-1)).toMatchObject({ transcript });
    },
  );

  it('keeps letters that recur after a restart', async () => {
    const { events } = await startSpeechRecognition();

    native.emitFinal('m u r');
    native.emitEnd();
    await jest.advanceTimersByTimeAsync(1000);
    native.emitFinal('m u r');

    expect(events.at(-1)).toMatchObject({ transcript: 'm u r m u r' });
  });

  it('ignores a duplicate final result', async () => {
    const { events } = await startSpeechRecognition();

    native.emitFinal('c a');
    native.emitPartial('t');
    native.emitFinal('t');
    native.emitFinal('t');

    expect(events.at(-1)).toMatchObject({ transcript: 'c a t' });
  });

  it.each([[[]], [['']]])('keeps the partial result after the empty final %j', async (results) => {
    const { events } = await startSpeechRecognition();

    native.emitPartial('c a t');
    native.emitFinal(...results);
    await advancePastTimeout();

    expect(events.at(-1)).toMatchObject({ type: 'final', transcript: 'c a t' });
  });

  it('keeps the partial result when a task ends without a final one', async () => {
    const { events } = await startSpeechRecognition();

    native.emitPartial('c a');
    native.emitError('no-speech');
    await jest.advanceTimersByTimeAsync(500);
    native.emitPartial('t');
    await advancePastTimeout();

    expect(events.at(-1)).toMatchObject({ type: 'final', transcript: 'c a t' });
  });

  it('includes a final result that arrives only on stop', async () => {
    const { events } = await startSpeechRecognition();

    native.emitPartial('c a t');
    await jest.advanceTimersByTimeAsync(6000);
    native.emitFinal('cat', 'see a tea');
    await jest.advanceTimersByTimeAsync(native.NATIVE_LATENCY_MS);

    expect(events.at(-1)).toEqual({
      type: 'final',
      transcript: 'cat',
      segments: [{ transcript: 'cat', alternatives: ['see a tea'], partialTranscripts: ['c a t'] }],
    });
  });
});

describe('silence timeout', () => {
  it('emits silence after six seconds, regardless of restarts', async () => {
    const { events } = await startSpeechRecognition();

    await jest.advanceTimersByTimeAsync(3000);
    native.emitError('speech-timeout');
    await jest.advanceTimersByTimeAsync(3100);

    expect(events).toEqual([{ type: 'silence' }]);
  });

  it('is reset by new speech', async () => {
    await startSpeechRecognition();

    await jest.advanceTimersByTimeAsync(5000);
    native.emitPartial('c');
    await jest.advanceTimersByTimeAsync(5900);

    expect(native.isMicrophoneOpen()).toBe(true);
  });

  it('is not reset by a result that adds nothing', async () => {
    const { events } = await startSpeechRecognition();

    native.emitPartial('c a t');
    await jest.advanceTimersByTimeAsync(3000);
    native.emitFinal('Cat');
    await jest.advanceTimersByTimeAsync(3100);

    expect(events.at(-1)?.type).toBe('final');
  });

  it('keeps listening to speech that began just before the timeout', async () => {
    const { events } = await startSpeechRecognition();

    await jest.advanceTimersByTimeAsync(6000 - native.NATIVE_LATENCY_MS);
    native.emitFinal('c');
    await jest.advanceTimersByTimeAsync(500);
    native.emitPartial('a t');
    await advancePastTimeout();

    expect(events.at(-1)).toMatchObject({ type: 'final', transcript: 'c a t' });
  });
});
