import { screen } from 'expo-router/testing-library';

import { getCharacterName } from '@/domain/spelling';

import { listPlayedSounds, runAndSettle, tapControls } from './renderApp';

/** Runs `action` and returns the names of the sounds that it started. */
export async function captureSounds(services, action) {
  const previousCount = services.playback.playedSources.length;
  await action();
  return listPlayedSounds(services).slice(previousCount);
}

export function setIsForeground({ system }, isForeground) {
  return runAndSettle(() => system.setIsForeground(isForeground));
}

export function speakTranscript({ speechRecognition }, transcript) {
  return runAndSettle(() => speechRecognition.emitFinal(transcript));
}

export function speakLetters(services, text) {
  return speakTranscript(services, text.match(/[a-z]/g).join(', '));
}

export function tapTiles(text) {
  return tapControls(...[...text].map((character) => `Tile ${getCharacterName(character)}`));
}

/** Finds the elements that show `word`, or read it out whole or letter by letter. */
export function queryAllSpellings(word) {
  const pattern = new RegExp([...word].join('(, )?'), 'i');
  return [...screen.queryAllByText(pattern), ...screen.queryAllByLabelText(pattern)];
}
