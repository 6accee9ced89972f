import { screen } from 'expo-router/testing-library';

import { grantPremium } from '@/dev/scenarios/simulation';
import { API_TIMEOUT_MS } from '@/services/api/types';
import {
  advanceTime,
  passParentalGate,
  renderApp,
  renderRound,
  tapControls,
} from '@/test/helpers/renderApp';

function rejectAudioFiles({ playback }) {
  const playSource = playback.play;
  playback.play = async (source) => (source.kind === 'file' ? 'failed' : playSource(source));
}

// The API client's own tests map each kind of HTTP failure to the result that the fake returns.
it.each([
  ['is unreachable or failing', ({ api }) => Object.assign(api, { state: 'failing' })],
  ['is slow', ({ api }) => Object.assign(api, { state: 'hanging' })],
  ['returns something that is not audio', rejectAudioFiles],
])(
  'check 10: speaks with the device voice when the voice service %s',
  async (_name, breakService) => {
    const { playback, api } = await renderRound(['harbor'], {
      settings: { studioVoice: true },
      prepare(store, services) {
        grantPremium(store, services);
        breakService(services);
      },
    });

    await advanceTime(API_TIMEOUT_MS);

    expect(api.requestedWords).toEqual(['harbor']);
    expect(playback.playedSources.at(-1)).toEqual({
      kind: 'deviceVoice',
      text: 'harbor',
      isSlow: false,
    });
    expect(screen.getByLabelText('Your answer')).toBeVisible();
  },
);

it('check 11: delivers one reminder at 17:00, and none once it is turned off', async () => {
  const { reminder } = await renderApp({ path: '/settings' });
  const listDeliveryTimes = () =>
    reminder
      .listNotifications(new Date('2027-01-12T00:00'), new Date('2027-01-12T23:59'))
      .map(({ deliveredAt }) => deliveredAt);
  await passParentalGate();

  await tapControls('Daily reminder');

  expect(listDeliveryTimes()).toEqual([new Date('2027-01-12T17:00')]);

  await tapControls('Daily reminder');

  expect(listDeliveryTimes()).toEqual([]);
});

it('check 12: opens the locked worlds after restoring a lifetime purchase', async () => {
  const { billing } = await renderApp();
  billing.setOwnedPlan('lifetime');
  await tapControls('Parent view and settings');
  await passParentalGate();

  await tapControls('Settings', 'Restore purchases');
  await tapControls('Back', 'Back', 'Adventures', 'Moonlight', /^Whispering Woods/);

  expect(screen.getByText('Spell the word')).toBeVisible();
});
