import * as fc from 'fast-check';

import { WORD_PACKS } from '@/data/wordPacks';
import {
  addList,
  answerPrompt,
  finishRound,
  getActiveRound,
  grantPremium,
  playRound,
  submitInput,
} from '@/dev/scenarios/simulation';
import { addDays } from '@/domain/calendar';
import { buildSpellings, listTexts } from '@/test/helpers/builders';
import { MATH_ROUND, playResults, setUpStore, startListRound } from '@/test/helpers/store';

import { startRound } from './startRound';
import { levelChosen } from '../slices/profile';

describe('a list', () => {
  it.each([
    ['list', 20],
    ['learn', 20],
    ['test', 25],
  ] as const)('of 25 words gives a %s round of %i', (kind, expectedCount) => {
    const { store } = setUpStore();

    startListRound(store, buildSpellings(25), kind);

    expect(getActiveRound(store).prompts).toHaveLength(expectedCount);
  });

  it('starts its second round with the missed word and then the unseen one', () => {
    const { store } = setUpStore();
    const listId = startListRound(store, buildSpellings(21));
    const askedTexts = listTexts(getActiveRound(store).prompts);
    const unseenText = buildSpellings(21).find((text) => !askedTexts.includes(text));
    finishRound(store, (text) => (text === askedTexts[5] ? 'miss' : 'first'));

    store.dispatch(startRound({ kind: 'list', listId }));

    expect(listTexts(getActiveRound(store).prompts).slice(0, 2)).toEqual([
      askedTexts[5],
      unseenText,
    ]);
  });

  it('teaches only its new words', () => {
    const { store } = setUpStore();
    playRound(store, { kind: 'list', listId: addList(store, ['cat']) });

    startListRound(store, ['cat', 'harbor'], 'learn');

    expect(listTexts(getActiveRound(store).prompts)).toEqual(['harbor']);
  });
});

describe('the daily session', () => {
  it("asks the current list's due words before any backlog", () => {
    const backlogLevels = fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(backlogLevels, fc.boolean(), (levels, hasTestDate) => {
        const { store, clock } = setUpStore();
        for (const level of levels) playRound(store, { kind: 'level', level }, () => 'miss');
        clock.advanceDays(30);
        const testDate = hasTestDate ? addDays(clock.getLocalTime().date, 4) : undefined;
        playRound(store, { kind: 'list', listId: addList(store, buildSpellings(5), { testDate }) });
        clock.advanceDays(1);

        store.dispatch(startRound({ kind: 'daily' }));

        expect(listTexts(getActiveRound(store).prompts).slice(0, 5).sort()).toEqual(
          buildSpellings(5),
        );
      }),
      { seed: 1, numRuns: 8 },
    );
  });

  it('omits a list word that is not yet due', () => {
    const { store } = setUpStore();
    playRound(store, { kind: 'list', listId: addList(store, ['harbor']) });

    store.dispatch(startRound({ kind: 'daily' }));

    expect(listTexts(getActiveRound(store).prompts)).not.toContain('harbor');
  });
});

describe('the daily word', () => {
  it('stays the same after a level change', () => {
    const { store } = setUpStore();
    store.dispatch(startRound({ kind: 'dailyWord' }));
    const { prompts } = getActiveRound(store);
    playResults(store);

    store.dispatch(levelChosen(4));
    store.dispatch(startRound({ kind: 'dailyWord' }));

    expect(getActiveRound(store).prompts).toEqual(prompts);
  });

  it('resumes at its pending retry', () => {
    const { store } = setUpStore();
    store.dispatch(startRound({ kind: 'dailyWord' }));
    submitInput(store, 'zzz');

    store.dispatch(startRound({ kind: 'dailyWord' }));

    expect(getActiveRound(store).phase).toBe('retryFeedback');
  });

  it('is played once a day', () => {
    const { store } = setUpStore();
    playRound(store, { kind: 'dailyWord' });

    expect(store.dispatch(startRound({ kind: 'dailyWord' }))).toBe(false);
  });
});

describe('a second math round', () => {
  it.each([
    [0, false],
    [1, true],
  ])('after %i days is free: %s', (elapsedDays, expected) => {
    const { store, clock } = setUpStore();
    playRound(store, MATH_ROUND);

    clock.advanceDays(elapsedDays);

    expect(store.dispatch(startRound(MATH_ROUND))).toBe(expected);
  });

  it('starts with premium', () => {
    const { store, ...services } = setUpStore();
    playRound(store, MATH_ROUND);

    grantPremium(store, services);

    expect(store.dispatch(startRound(MATH_ROUND))).toBe(true);
  });
});

describe('a suspended math round', () => {
  it('resumes after other rounds', () => {
    const { store } = setUpStore();
    store.dispatch(startRound(MATH_ROUND));
    answerPrompt(store, 'first');
    const mathRound = getActiveRound(store);
    playResults(store);
    store.dispatch(startRound({ kind: 'daily' }));

    store.dispatch(startRound({ kind: 'math', maxValue: 1000 }));

    expect(getActiveRound(store)).toEqual(mathRound);
  });

  it('uses up the free round once it is finished', () => {
    const { store } = setUpStore();
    store.dispatch(startRound(MATH_ROUND));
    playResults(store);

    playRound(store, MATH_ROUND);

    expect(store.dispatch(startRound(MATH_ROUND))).toBe(false);
  });
});

it.each(WORD_PACKS)('asks only words of the pack $name', (pack) => {
  const { store } = setUpStore();

  store.dispatch(startRound({ kind: 'pack', pack }));

  expect(listTexts(pack.words)).toEqual(
    expect.arrayContaining(listTexts(getActiveRound(store).prompts)),
  );
});

it('starts an eight-word stop in a premium world for a subscriber', () => {
  const { store, ...services } = setUpStore();
  grantPremium(store, services);

  store.dispatch(startRound({ kind: 'adventure', worldId: 'rainbow', stopIndex: 0 }));

  expect(getActiveRound(store).prompts).toHaveLength(8);
});

it.each([
  ['a locked world', { kind: 'adventure', worldId: 'moonlight', stopIndex: 0 }],
  ['a stop that is not reached', { kind: 'adventure', worldId: 'meadow', stopIndex: 1 }],
  ['Coach focus without missed words', { kind: 'focus' }],
  ['a missing list', { kind: 'list', listId: 'missing' }],
] as const)('refuses %s', (_description, request) => {
  expect(setUpStore().store.dispatch(startRound(request))).toBe(false);
});
