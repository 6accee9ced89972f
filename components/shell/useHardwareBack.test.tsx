import { screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import {
  enterText,
  launchApp,
  renderApp,
  renderGatedRoute,
  runAndSettle,
  suspendApp,
  tapControls,
} from '@/test/helpers/renderApp';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describeOnAndroid("Android's back button", () => {
  it('returns to the previous step of the first run', async () => {
    await launchApp(createFakeServices());
    await tapControls('Hi, Otto!', 'Next');

    await pressHardwareBack();

    expect(screen.getByText('Pick your picture')).toBeVisible();
  });

  it('goes Home from a deep-linked screen', async () => {
    await renderApp({ path: '/number-bee' });

    await pressHardwareBack();

    expect(screen).toHavePathname('/');
  });

  it('asks before leaving a deep-linked editor with unsaved edits', async () => {
    await renderApp({ path: '/list/new' });
    await enterText('Or type the words', 'cat, dog');

    await pressHardwareBack();

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  it('leaves every locked grown-up screen at once', async () => {
    const services = await renderGatedRoute('/parent');
    await tapControls('Settings');
    await suspendApp(services);

    await pressHardwareBack();

    expect(screen).toHavePathname('/');
  });
});
