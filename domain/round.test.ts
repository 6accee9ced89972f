import { buildRound } from '@/test/helpers/builders';

import { advanceRound, getStepId, isRoundFinished, roundSchema, submitAnswer } from './round';

describe('a scored round', () => {
  const round = buildRound(['cat', 'dog']);
  const retryingRound = advanceRound(submitAnswer(round, 'kat'));

  it('scores a correct first answer as first', () => {
    expect(submitAnswer(round, 'cat')).toMatchObject({
      phase: 'feedback',
      outcomes: [{ result: 'first' }],
    });
  });

  it('leaves the prompt unsettled after a wrong first answer', () => {
    expect(submitAnswer(round, 'kat')).toMatchObject({ phase: 'retryFeedback', outcomes: [] });
  });

  it('asks the same prompt in the retry', () => {
    expect(retryingRound).toMatchObject({ phase: 'retrying', promptIndex: 0 });
  });

  it.each([
    ['cat', 'retry'],
    ['catt', 'miss'],
  ])('scores the second answer "%s" as %s, with the text of the first', (answer, result) => {
    expect(submitAnswer(retryingRound, answer)).toMatchObject({
      phase: 'feedback',
      outcomes: [{ result, answerText: 'kat' }],
    });
  });

  it('moves from feedback to the next prompt', () => {
    expect(advanceRound(submitAnswer(round, 'cat'))).toMatchObject({
      phase: 'answering',
      promptIndex: 1,
      submissions: [],
    });
  });

  it.each([round, retryingRound])('cannot skip a prompt in the phase $phase', (waitingRound) => {
    expect(advanceRound(waitingRound)).toBe(waitingRound);
  });

  it('gives the retry its own step ID', () => {
    expect(getStepId(retryingRound)).not.toBe(getStepId(round));
  });

  it('is finished as soon as the last prompt is settled', () => {
    expect(isRoundFinished(submitAnswer(buildRound(['cat']), 'cat'))).toBe(true);
  });

  it('moves from the last feedback to the summary', () => {
    expect(advanceRound(submitAnswer(buildRound(['cat']), 'cat')).phase).toBe('summary');
  });
});

describe('a learn round', () => {
  const round = buildRound(['cat', 'dog'], { source: { kind: 'learn', listId: 'list' } });

  it('shows the word before asking it', () => {
    expect([round.phase, advanceRound(round).phase]).toEqual(['study', 'answering']);
  });

  it('shows the next word after feedback', () => {
    const answeredRound = submitAnswer(advanceRound(round), 'cat');

    expect(advanceRound(answeredRound)).toMatchObject({ phase: 'study', promptIndex: 1 });
  });
});

describe('a practice test', () => {
  const source = { kind: 'test', listId: 'list' } as const;
  const round = buildRound(['cat', 'dog'], { source });

  it.each([
    ['cat', 'first'],
    ['kat', 'miss'],
  ])('settles "%s" as %s without feedback', (answer, result) => {
    expect(submitAnswer(round, answer)).toMatchObject({
      phase: 'answering',
      promptIndex: 1,
      outcomes: [{ result }],
    });
  });

  it('opens the summary after the last answer', () => {
    expect(submitAnswer(submitAnswer(round, 'cat'), 'dog').phase).toBe('summary');
  });

  it.each([
    ['tiles', 'type'],
    ['speak', 'speak'],
  ] as const)('starts a child who uses %s in %s mode', (mode, expectedMode) => {
    expect(buildRound(['cat'], { source, mode }).mode).toBe(expectedMode);
  });
});

describe('roundSchema', () => {
  it.each([
    ['no prompts', { prompts: [] }],
    ['feedback without an outcome', { phase: 'feedback' }],
    ['an outcome for an unanswered prompt', { outcomes: [{ result: 'first', answerText: 'cat' }] }],
    ['a fifth stop', { source: { kind: 'adventure', worldId: 'meadow', stopIndex: 4 } }],
  ])('rejects a round with %s', (_defect, overrides) => {
    expect(roundSchema.safeParse({ ...buildRound(['cat']), ...overrides }).success).toBe(false);
  });
});
