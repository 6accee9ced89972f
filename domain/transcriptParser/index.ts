export { interpretSpeech } from './interpretSpeech';
export { parseTranscript } from './interpretTranscript';
export type { SpeechInterpretation, SpeechResult, TranscriptSegment } from './types';
export { getTranscriptKey } from './words';
