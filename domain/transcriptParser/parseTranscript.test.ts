import * as fc from 'fast-check';

import cases from '@/test/fixtures/speech.json';

import { parseTranscript } from '.';
import { LETTERS_BY_NAME } from './vocabulary';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const wordArbitrary = fc
  .stringMatching(/^[a-z]{2,15}$/)
  .filter((word) => !LETTERS_BY_NAME.has(word));

describe('parseTranscript', () => {
  it.each(cases)(
    'parses "$transcript" for $expectedWord',
    ({ transcript, expectedWord, expected }) => {
      expect(parseTranscript(transcript, expectedWord)).toEqual(expected);
    },
  );

  it('recognises the name of every letter', () => {
    const transcript =
      'ay bee see dee ee eff gee aitch eye jay kay el em en oh pee cue are ess tee you vee ' +
      'double you ex why zee';

    expect(parseTranscript(transcript, 'cat')).toEqual({
      type: 'letters',
      letters: 'abcdefghijklmnopqrstuvwxyz',
    });
  });

  it('returns the spoken letters for any expected word and separator', () => {
    const separatorArbitrary = fc.constantFrom(' ', ', ', '-', '. ', '\n');

    fc.assert(
      fc.property(wordArbitrary, wordArbitrary, separatorArbitrary, (letters, word, separator) => {
        const transcript = [...letters.toUpperCase()].join(separator);

        expect(parseTranscript(transcript, word)).toEqual({ type: 'letters', letters });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores the word before and after any letters', () => {
    fc.assert(
      fc.property(wordArbitrary, wordArbitrary, (letters, word) => {
        const transcript = [word, ...letters, word].join(' ');

        expect(parseTranscript(transcript, word)).toEqual({ type: 'letters', letters });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never accepts the whole word as a spelling', () => {
    const letterNames = [...LETTERS_BY_NAME.keys()].filter((name) => name.length > 1);

    fc.assert(
      fc.property(fc.oneof(wordArbitrary, fc.constantFrom(...letterNames)), (word) => {
        expect(parseTranscript(word, word)).toEqual({ type: 'unrecognized' });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not throw on arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.string(), (transcript, word) => {
        expect(() => parseTranscript(transcript, word)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
