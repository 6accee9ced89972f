import { fireEvent, screen, userEvent, within } from 'expo-router/testing-library';

import { colors } from '@/constants/tokens';
import { analyzeMisspelling } from '@/domain/misspellingAnalysis';
import {
  getControl,
  readSavedState,
  renderRound,
  restartApp,
  runAndSettle,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';
import { captureSounds, queryAllSpellings, tapTiles } from '@/test/helpers/round';

import { PromptCard } from './PromptCard';
import { RoundHeader } from './RoundHeader';

// The real components, wrapped so that their renders can be counted.
jest.mock('./PromptCard', () => ({
  PromptCard: jest.fn(jest.requireActual('./PromptCard').PromptCard),
}));
jest.mock('./RoundHeader', () => ({
  RoundHeader: jest.fn(jest.requireActual('./RoundHeader').RoundHeader),
}));

describe('after a wrong first answer', () => {
  let services;

  beforeEach(async () => {
    services = await renderRound(['knife']);
    await typeAnswer('nife');
  });

  it('explains the mistake with a marked letter and a tip', () => {
    const spelling = screen.getByLabelText('k, n, i, f, e');

    expect(within(spelling).getByText('k')).toHaveStyle({ textDecorationLine: 'underline' });
    expect(screen.getByText(analyzeMisspelling('nife', 'knife').tip)).toBeVisible();
  });

  it('starts the retry with the spelling hidden, no input and a replay', async () => {
    const sounds = await captureSounds(services, () => tapControls('Hide it and try again'));

    expect(queryAllSpellings('knife')).toHaveLength(0);
    expect(screen.getByLabelText('Your answer')).toHaveProp('value', '');
    expect(sounds).toEqual(['word/knife']);
  });

  it('shows the right spelling, not in red, after a wrong retry', async () => {
    await tapControls('Hide it and try again');

    await typeAnswer('nif');

    expect(screen.getByText("Here's how it's spelled")).toBeVisible();
    expect(screen.getByText('knife')).toHaveStyle({ color: colors.text });
  });

  it('resumes at the retry after the app is killed', async () => {
    await restartApp(services, '/round');

    await tapControls('Hide it and try again');
    await typeAnswer('knife');

    expect(screen.getByText('+5 honey')).toBeVisible();
  });

  it('keeps the retry when the answer mode changes', async () => {
    await tapControls('Hide it and try again', 'Answer mode: Type', /^Tiles/);

    await tapTiles('knife');
    await tapControls('Check');

    expect(screen.getByText('You fixed it!')).toBeVisible();
  });
});

describe('a double tap on Check', () => {
  it('records one answer', async () => {
    const services = await renderRound(['cat']);
    await tapControls('k');
    const checkButton = getControl('Check');

    await runAndSettle(() => {
      fireEvent.press(checkButton);
      fireEvent.press(checkButton);
    });

    expect((await readSavedState(services)).child.rounds.active.submissions).toEqual(['k']);
  });

  it('does not dismiss the feedback', async () => {
    await renderRound(['cat']);
    await tapControls('k');

    // Unlike `fireEvent`, `userEvent` never calls an `onPress` prop above a view that blocks touches.
    await userEvent.press(getControl('Check'));
    await userEvent.press(getControl('Hide it and try again'));

    expect(screen.getByText('Not quite!')).toBeVisible();
  });
});

it.each([
  ['type', 'c'],
  ['tiles', 'Tile c'],
])('re-renders only the answer area on a press in %s mode', async (mode, label) => {
  await renderRound(['cat'], { mode });
  PromptCard.mockClear();
  RoundHeader.mockClear();

  await tapControls(label);

  expect(getControl('Check')).toBeEnabled();
  expect(PromptCard).not.toHaveBeenCalled();
  expect(RoundHeader).not.toHaveBeenCalled();
});

it.each(['again', 'word', 'slowly'])('keeps "%s" out of the labels of its prompt', async (word) => {
  await renderRound([word]);

  expect(screen.queryByText(new RegExp(`\\b${word}\\b`, 'i'))).toBeNull();
});
