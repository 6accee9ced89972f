import { AppState } from 'react-native';

import { deviceSystem } from './deviceSystem';

jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-web-browser', () => ({}));
jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));

it.each([
  ['an iOS system dialog', ['inactive', 'active'], []],
  ['an iOS app switch', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['an Android app switch', ['background', 'active'], [false, true]],
])('reports only the foreground changes of %s', (_name, appStates, expectedValues) => {
  const reportedValues = [];
  deviceSystem.subscribeToForeground((isForeground) => reportedValues.push(isForeground));
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  appStates.forEach((appState) => emitAppState(appState));

  expect(reportedValues).toEqual(expectedValues);
});
