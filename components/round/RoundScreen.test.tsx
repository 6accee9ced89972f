import { screen } from 'expo-router/testing-library';

import { formatNumberWords } from '@/domain/numberWords';
import { settingsChanged } from '@/store/slices/device';
import { roundModeChanged } from '@/store/slices/rounds';
import { startRound } from '@/store/thunks/startRound';
import {
  getControl,
  listPlayedSounds,
  readExpectedAnswer,
  readSavedState,
  renderApp,
  renderRound,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';
import { queryAllSpellings, speakLetters, tapTiles } from '@/test/helpers/round';

async function answerWithTiles(answer) {
  await tapTiles(answer.replace(/[ -]/g, ''));
  await tapControls('Check');
}

async function answerAloud(answer, services) {
  await tapControls('Start listening');
  await speakLetters(services, answer);
}

describe.each([
  ['type', typeAnswer],
  ['tiles', answerWithTiles],
  ['speak', answerAloud],
])('numbers in %s mode', (mode, submitAnswer) => {
  function renderNumberRound(request) {
    return renderApp({
      path: '/round',
      prepare(store) {
        store.dispatch(settingsChanged({ speechOn: true }));
        store.dispatch(startRound(request));
        store.dispatch(roundModeChanged(mode));
      },
    });
  }

  it('accepts the words of the shown numeral', async () => {
    const services = await renderNumberRound({ kind: 'number', maxValue: 1000 });
    const numeral = screen.getByText(/^[1-9]\d*$/).props.children;

    await submitAnswer(formatNumberWords(Number(numeral)), services);

    expect(screen.getByText('Correct!')).toBeVisible();
  });

  it("accepts the words of the sum's result", async () => {
    const services = await renderNumberRound({ kind: 'math', maxValue: 100 });
    const [left, operator, right] = screen.getByText(/^\d+ [+−] \d+$/).props.children.split(' ');
    const result = operator === '+' ? Number(left) + Number(right) : left - right;

    await submitAnswer(formatNumberWords(result), services);

    expect(screen.getByText('Correct!')).toBeVisible();
  });
});

describe('Learn', () => {
  it('shows the word and spells it aloud', async () => {
    const services = await renderRound(['cat'], { kind: 'learn' });

    expect(screen.getByText('cat')).toBeVisible();
    expect(listPlayedSounds(services).slice(1)).toEqual([
      'word/cat',
      'letter/c',
      'letter/a',
      'letter/t',
      'word/cat',
    ]);
  });

  it('covers the word before the child spells it', async () => {
    await renderRound(['cat'], { kind: 'learn' });

    await tapControls('Cover it and spell');

    expect(queryAllSpellings('cat')).toHaveLength(0);
  });

  it('ends without a score', async () => {
    const services = await renderRound(['cat'], { kind: 'learn' });
    await tapControls('Cover it and spell');

    await typeAnswer('cat');
    await tapControls('Finish');

    expect(screen.getByText('You met 1 word!')).toBeVisible();
    expect((await readSavedState(services)).child.profile.honey).toBe(0);
  });
});

describe('practice test', () => {
  it('offers no tiles', async () => {
    await renderRound(['cat'], { kind: 'test' });

    await tapControls('Answer mode: Type');

    expect(getControl(/^Speak/)).toBeVisible();
    expect(screen.queryByText('Tiles')).toBeNull();
  });

  it('moves on from a wrong answer without feedback or a retry', async () => {
    const services = await renderRound(['cat', 'dog'], { kind: 'test' });

    await typeAnswer('x');

    expect(screen.getByLabelText('2 of 2')).toBeVisible();
    expect(listPlayedSounds(services)).not.toContain('effect/retry');
  });

  it('ends with a marked sheet', async () => {
    const services = await renderRound(['cat', 'dog'], { kind: 'test' });

    await typeAnswer('zog');
    await typeAnswer(await readExpectedAnswer(services));

    expect(screen.getByText('1 of 2 correct')).toBeVisible();
    expect(screen.getByText('zog')).toBeVisible();
  });

  it('is a mock spelling bee in speak mode', async () => {
    const services = await renderRound(['cat', 'dog'], {
      kind: 'test',
      mode: 'speak',
      settings: { speechOn: true, handsFree: true },
    });

    await speakLetters(services, await readExpectedAnswer(services));
    await speakLetters(services, await readExpectedAnswer(services));

    expect(screen.getByText('Spelling bee')).toBeVisible();
    expect(screen.getByText('2 of 2 correct')).toBeVisible();
  });
});
