import { interpretSpeech, type SpeechResult, type TranscriptSegment } from '.';

function buildResult(...segments: Partial<TranscriptSegment>[]): SpeechResult {
  return {
    type: 'partial',
    segments: segments.map((segment) => ({
      transcript: '',
      alternatives: [],
      partialTranscripts: [],
      ...segment,
    })),
  };
}

describe('interpretSpeech', () => {
  it.each([
    ['see a', 'letters', 'ca'],
    ['cat', 'wholeWord', ''],
    ['c a tree', 'unknownToken', 'ca'],
    ['c a repeat', 'repeat', ''],
    ['um', 'empty', ''],
  ])('classifies "%s" as %s', (transcript, type, letters) => {
    expect(interpretSpeech(buildResult({ transcript }), 'cat')).toEqual({
      type,
      letters,
      isFinished: false,
    });
  });

  it.each(['cat', 'bee', 'see', 'you', 'are', 'why', 'eye', 'tea', 'queue', 'oh', 'repeat'])(
    'finishes "%s" only when the word follows its letters',
    (word) => {
      const words = [word, ...word, word];

      const finishedFlags = words.map((_, index) => {
        const transcript = words.slice(0, index + 1).join(' ');
        return interpretSpeech(buildResult({ transcript }), word).isFinished;
      });

      expect(finishedFlags.indexOf(true)).toBe(words.length - 1);
    },
  );

  it('finishes a misspelling that the word follows', () => {
    expect(interpretSpeech(buildResult({ transcript: 'k a t cat' }), 'cat')).toEqual({
      type: 'letters',
      letters: 'kat',
      isFinished: true,
    });
  });

  it.each([
    ['partial', 'wholeWord'],
    ['final', 'repeat'],
  ] as const)('classifies a %s "repeat" as %s when the word is "repeat"', (type, expectedType) => {
    const result = { ...buildResult({ transcript: 'repeat' }), type };

    expect(interpretSpeech(result, 'repeat').type).toBe(expectedType);
  });
});

describe('interpretSpeech with prefix letters', () => {
  it('appends new letters to the prefix', () => {
    expect(interpretSpeech(buildResult({ transcript: 'tea' }), 'cat', 'ca').letters).toBe('cat');
  });

  it('finishes when the word follows the prefix', () => {
    expect(interpretSpeech(buildResult({ transcript: 'cat' }), 'cat', 'cat').isFinished).toBe(true);
  });

  it('reads a letter name that completes the prefix as a letter', () => {
    expect(interpretSpeech(buildResult({ transcript: 'you' }), 'you', 'yo').letters).toBe('you');
  });
});

describe('interpretSpeech with partial results', () => {
  it.each([
    { history: ['c', 'c a', 'c a t'], transcript: 'cat', word: 'cat', letters: 'cat' },
    { history: ['k a t'], transcript: 'cat', word: 'cat', letters: 'kat' },
    { history: ['c a t', 'c a t t'], transcript: 'cat', word: 'cat', letters: 'catt' },
    { history: ['c a t'], transcript: 'cat s', word: 'cat', letters: 'cats' },
    { history: ['cat', 'cat c a t'], transcript: 'cat cat', word: 'cat', letters: 'cat' },
    { history: ['c a d'], transcript: 'c a t', word: 'cat', letters: 'cat' },
    { history: ['w a t e r'], transcript: 'w a t er', word: 'water', letters: 'water' },
    { history: ['b e'], transcript: 'be d', word: 'bed', letters: 'bed' },
    { history: ['s e e'], transcript: 'see', word: 'see', letters: 'see' },
    { history: ['i t s'], transcript: "it's", word: "it's", letters: 'its' },
    { history: ['f r o', 'fro g'], transcript: 'frog', word: 'frog', letters: 'frog' },
  ])('reads "$transcript" after $history as $letters', ({ history, transcript, word, letters }) => {
    const result = buildResult({ transcript, partialTranscripts: history });

    expect(interpretSpeech(result, word)).toMatchObject({ type: 'letters', letters });
  });

  it('rejects a partial result that spells only part of the merged word', () => {
    const result = buildResult({ transcript: 'cat', partialTranscripts: ['c', 'c a'] });

    expect(interpretSpeech(result, 'cat').type).toBe('wholeWord');
  });

  it('restores each segment from its own partial results', () => {
    const result = buildResult(
      { transcript: 'bec', partialTranscripts: ['b e c'] },
      { transcript: 'a u s e' },
    );

    expect(interpretSpeech(result, 'because').letters).toBe('because');
  });

  it('keeps a "repeat" that replaced earlier letters', () => {
    const result = buildResult({ transcript: 'repeat', partialTranscripts: ['b e c a u s'] });

    expect(interpretSpeech(result, 'because').type).toBe('repeat');
  });
});

describe('interpretSpeech with alternatives', () => {
  it('uses the highest-ranked spelled alternative even if a later one is correct', () => {
    const result = buildResult({ transcript: 'cat', alternatives: ['cap', 'k a t', 'c a t'] });

    expect(interpretSpeech(result, 'cat').letters).toBe('kat');
  });

  it('ignores alternatives when the transcript is made of letters', () => {
    const result = buildResult({ transcript: 'c a d', alternatives: ['c a t'] });

    expect(interpretSpeech(result, 'cat').letters).toBe('cad');
  });

  it('prefers a partial result to an alternative', () => {
    const result = buildResult({
      transcript: 'cat',
      alternatives: ['c a t'],
      partialTranscripts: ['k a t'],
    });

    expect(interpretSpeech(result, 'cat').letters).toBe('kat');
  });

  it('resolves one misheard letter', () => {
    const result = buildResult(
      { transcript: 'c a' },
      { transcript: 'tree', alternatives: ['tea'] },
    );

    expect(interpretSpeech(result, 'cat').letters).toBe('cat');
  });

  it.each([
    ['empty', 'm t', 'wholeWord'],
    ['hello', 'l o', 'unknownToken'],
    ['e m p tree', 'e m p', 'unknownToken'],
  ])('does not replace "%s" with the shorter "%s"', (transcript, alternative, type) => {
    const result = buildResult({ transcript, alternatives: [alternative] });

    expect(interpretSpeech(result, 'empty').type).toBe(type);
  });

  it('does not spell out the word that precedes the letters', () => {
    const result = buildResult(
      { transcript: 'cat', alternatives: ['c a t'] },
      { transcript: 'c a tree', alternatives: ['c a t'] },
    );

    expect(interpretSpeech(result, 'cat').letters).toBe('cat');
  });
});
