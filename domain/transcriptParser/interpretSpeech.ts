import { normalizeSpelling } from '../spelling';
import { interpretTranscript } from './interpretTranscript';
import { findSpelledAlternative, restoreMergedLetters } from './mergedWords';
import { hasTokenType, tokenizeTranscript, type Token } from './tokenizer';
import type { SpeechInterpretation, SpeechResult } from './types';

/** The token type that causes each interpretation which an alternative can resolve. */
const UNRESOLVED_TOKEN_TYPES: Partial<Record<SpeechInterpretation['type'], Token['type']>> = {
  unknownToken: 'unknown',
  wholeWord: 'word',
};

/**
 * Interprets a `partial` or `final` recognition event, using partial results and alternatives
 * where the recogniser merged letters into a word.
 *
 * `prefixLetters` are letters kept from an earlier session. To remove the last letter, start a new
 * session and pass `letters.slice(0, -1)`.
 */
export function interpretSpeech(
  result: SpeechResult,
  expectedWord: string,
  prefixLetters = '',
): SpeechInterpretation {
  const containsToken = (text: string, type: Token['type']) =>
    hasTokenType(tokenizeTranscript(text, expectedWord), type);

  const segments = result.segments.map((segment) => ({
    ...segment,
    transcript: restoreMergedLetters(segment, expectedWord),
  }));
  const transcripts = segments.map((segment) => segment.transcript);
  const hasLetterContext = prefixLetters !== '' || containsToken(transcripts.join(' '), 'letters');
  let interpretation = interpretTranscript(transcripts.join(' '), expectedWord, prefixLetters);

  for (const [index, segment] of segments.entries()) {
    const unresolvedType = UNRESOLVED_TOKEN_TYPES[interpretation.type];
    if (!unresolvedType || !containsToken(segment.transcript, unresolvedType)) continue;

    transcripts[index] =
      findSpelledAlternative(segment, expectedWord, hasLetterContext) ?? segment.transcript;
    interpretation = interpretTranscript(transcripts.join(' '), expectedWord, prefixLetters);
  }

  // When the word is "repeat", letters may still follow it, so the command waits for `final`.
  const mayBeOpeningWord =
    result.type === 'partial' && normalizeSpelling(expectedWord).startsWith('repeat');
  if (interpretation.type === 'repeat' && mayBeOpeningWord) {
    return { ...interpretation, type: 'wholeWord' };
  }
  return interpretation;
}
