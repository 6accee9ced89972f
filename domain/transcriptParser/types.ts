/** The recogniser's hypotheses for one utterance between pauses. */
export type TranscriptSegment = {
  transcript: string;
  /** Lower-ranked hypotheses for the same audio, most likely first. */
  alternatives: string[];
  /** Earlier values of `transcript`, oldest first. */
  partialTranscripts: string[];
};

/** Everything recognised since the microphone opened. */
export type SpeechResult = { type: 'partial' | 'final'; segments: TranscriptSegment[] };

export type ParsedTranscript =
  { type: 'letters'; letters: string } | { type: 'repeat' } | { type: 'unrecognized' };

export type SpeechInterpretation = {
  /** Only `letters` may be checked as an answer. `empty` means that only fillers were heard. */
  type: 'letters' | 'repeat' | 'wholeWord' | 'unknownToken' | 'empty';
  /** The letters to display. For `unknownToken`, those that precede the unknown token. */
  letters: string;
  /** True when the word followed its letters, which ends the answer. */
  isFinished: boolean;
};
