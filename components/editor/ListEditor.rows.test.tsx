import { fireEvent, screen } from 'expo-router/testing-library';

import { BUILT_IN_WORDS } from '@/data/builtInWords';
import {
  enterText,
  getControl,
  readSavedState,
  renderApp,
  tapControls,
} from '@/test/helpers/renderApp';

import * as wordRowNotes from './WordRowNotes';

async function renderPastedList(text) {
  const services = await renderApp({ path: '/list/new' });
  services.system.clipboardText = text;
  await tapControls('Paste');
  return services;
}

function buildListText(wordCount) {
  return BUILT_IN_WORDS.slice(0, wordCount)
    .map((word) => word.text)
    .join('\n');
}

function listRowTexts() {
  return screen.getAllByLabelText(/^Word \d/).map((field) => field.props.value);
}

async function readSavedTexts(services) {
  return Object.values((await readSavedState(services)).lists.wordsById).map((word) => word.text);
}

it('requests the focus for an added row only once', async () => {
  await renderPastedList('cat, dog');
  await tapControls('Add a word');
  expect(screen.getByLabelText('Word 3')).toHaveProp('autoFocus', true);

  fireEvent(screen.getByLabelText('Word 3'), 'focus');

  expect(screen.getByLabelText('Word 3')).not.toHaveProp('autoFocus', true);
});

describe('pasting', () => {
  it('reports the duplicates and the skipped lines', async () => {
    await renderPastedList('Spelling words for week 3\n1. cat\n2. dog\n3. Cat');

    expect(screen.getByText('1 duplicate removed. 1 line skipped.')).toBeVisible();
  });

  it('restores a skipped line as rows', async () => {
    await renderPastedList('Spelling words:\n1. cat\n2. dog');

    await tapControls('Show skipped lines', /^Add Spelling words/);

    expect(listRowTexts()).toEqual(['cat', 'dog', 'Spelling', 'words']);
  });

  it.each([
    ['an empty clipboard', '', /nothing to paste/],
    ['more than 100,000 characters', 'a'.repeat(100_001), /over 100,000 characters/],
  ])('refuses %s', async (_name, text, expectedMessage) => {
    await renderPastedList(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('flagged rows', () => {
  it('splits a row with spaces at its own position', async () => {
    await renderPastedList('cat, ice cream, dog');

    await tapControls('Split into words');

    expect(listRowTexts()).toEqual(['cat', 'ice', 'cream', 'dog']);
  });

  it('saves a flagged row once it is corrected', async () => {
    const services = await renderPastedList('cat, dog5');

    await enterText('Word 2', 'dog');
    await tapControls('Save');

    expect(await readSavedTexts(services)).toEqual(['cat', 'dog']);
  });

  it('cannot save a list without a valid word', async () => {
    await renderPastedList('a'.repeat(31));

    expect(screen.getByText('A word can have up to 30 letters.')).toBeVisible();
    expect(getControl('Save')).toBeDisabled();
  });

  it('saves only the first 200 words', async () => {
    const services = await renderPastedList(buildListText(202));
    expect(screen.getByText("2 rows in red won't be saved.")).toBeVisible();

    await tapControls('Save');

    expect(await readSavedTexts(services)).toHaveLength(200);
  });
});

describe('a 200-word list', () => {
  it('mounts only the first rows', async () => {
    await renderPastedList(buildListText(200));

    expect(screen.getByText('200 words')).toBeVisible();
    expect(listRowTexts().length).toBeLessThan(30);
  });

  it('re-renders only the edited row', async () => {
    await renderPastedList(buildListText(200));
    // Each render of a row renders its notes once.
    const notesSpy = jest.spyOn(wordRowNotes, 'WordRowNotes');

    await enterText('Word 3', 'harbor');

    expect(notesSpy.mock.calls.map(([{ row }]) => row.text)).toEqual(['harbor']);
  });
});
