import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { addList, createChildStore, exportStorageEntries } from '@/dev/scenarios/simulation';
import { getCurrentPrompt } from '@/domain/round';
import { readActiveDocuments } from '@/store/persistence/documents';
import { settingsChanged } from '@/store/slices/device';
import { roundModeChanged } from '@/store/slices/rounds';
import { startRound } from '@/store/thunks/startRound';

const CONTROL_ROLES = /^(button|tab|radio|switch|checkbox)$/;
const SETTLE_TIME_MS = 400;

export function advanceTime(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as an event of a fake, and lets sounds and writes finish. */
export async function runAndSettle(action) {
  await act(async () => action());
  await advanceTime();
}

/** Launches the app on whatever `services.storage` holds. */
export async function launchApp(services, path = '/') {
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
  return services;
}

/** Launches the app for a child who has finished the first run. `prepare` adds saved data. */
export async function renderApp({ path = '/', prepare, services = createFakeServices() } = {}) {
  const store = createChildStore(services);
  prepare?.(store, services);
  await services.storage.multiSet(exportStorageEntries(store));
  return launchApp(services, path);
}

/** Launches the app in a round of a list. Each of `words` is a text or a word's content. */
export function renderRound(
  words,
  { kind = 'list', mode = 'type', settings = {}, prepare, services } = {},
) {
  return renderApp({
    path: '/round',
    services,
    prepare(store, fakes) {
      const contents = words.map((word) => (typeof word === 'string' ? { text: word } : word));
      store.dispatch(settingsChanged(settings));
      store.dispatch(startRound({ kind, listId: addList(store, [], { words: contents }) }));
      store.dispatch(roundModeChanged(mode));
      prepare?.(store, fakes);
    },
  });
}

export function restartApp(services, path = '/') {
  screen.unmount();
  return launchApp(services, path);
}

export function readSavedState(services) {
  return readActiveDocuments(services.storage);
}

export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);
}

export async function tapControls(...names) {
  for (const name of names) await runAndSettle(() => fireEvent.press(getControl(name)));
}

export function enterText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Types as a hardware keyboard does, and taps Check. */
export async function typeAnswer(answer) {
  for (let length = 1; length <= answer.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText('Your answer'), answer.slice(0, length));
  }
  await tapControls('Check');
}

export async function readExpectedAnswer(services) {
  return getCurrentPrompt((await readSavedState(services)).child.rounds.active).text;
}

export async function passParentalGate() {
  const [left, right] = screen.getByText(/×/).props.children.match(/\d+/g);
  await tapControls(...String(left * right), 'Unlock');
}

/** Names each played sound by its clip key, spoken text or URI. */
export function listPlayedSounds({ playback }) {
  return playback.playedSources.map((source) => source.key ?? source.text ?? source.uri);
}

/** Launches the app on the guarded route `path` and passes the parental gate. */
export async function renderGatedRoute(path, options) {
  const services = await renderApp({ path, ...options });
  await passParentalGate();
  return services;
}

/** Launches the app with one profile for each of `nicknames`. The last profile is active. */
export async function renderProfiles(nicknames, path = '/') {
  const services = createFakeServices();
  let documents;
  for (const [index, nickname] of nicknames.entries()) {
    const store = createChildStore(services, { id: String(index + 1), nickname }, documents);
    await services.storage.multiSet(exportStorageEntries(store));
    documents = store.getState();
  }
  return launchApp(services, path);
}

/** Moves the app to the background and back, advancing the clock by `durationMs` in between. */
export async function suspendApp({ clock, system }, durationMs = 0) {
  await runAndSettle(() => system.setIsForeground(false));
  clock.setTime(new Date(Date.parse(clock.getLocalTime().timestamp) + durationMs).toISOString());
  await runAndSettle(() => system.setIsForeground(true));
}

/** Uses `userEvent`, because `fireEvent` finds an `onPress` prop above `pointerEvents: 'none'`. */
export async function doubleTapControl(name) {
  await userEvent.press(getControl(name));
  await userEvent.press(getControl(name));
  await advanceTime();
}
