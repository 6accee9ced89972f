import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openBrowserAsync } from 'expo-web-browser';
import noop from 'lodash/noop';
import { AppState, Linking } from 'react-native';

import type { FeedbackEffect, SystemService } from './types';

const HAPTICS: Record<FeedbackEffect, () => Promise<void>> = {
  tap: selectionAsync,
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  retry: () => notificationAsync(NotificationFeedbackType.Warning),
  reward: () => notificationAsync(NotificationFeedbackType.Success),
};

// The app works without haptics or the wake lock, so their failures are ignored.
export const deviceSystem: SystemService = {
  appConfig: {
    version: Constants.expoConfig?.version,
    privacyUrl: Constants.expoConfig?.extra?.privacyUrl,
    termsUrl: Constants.expoConfig?.extra?.termsUrl,
  },
  readClipboard: () => getStringAsync(),
  playHaptic(effect) {
    HAPTICS[effect]().catch(noop);
  },
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
  keepScreenAwake() {
    activateKeepAwakeAsync().catch(noop);
    return () => {
      deactivateKeepAwake().catch(noop);
    };
  },
  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      // iOS is `inactive` under a system dialog, which does not count as leaving the app.
      if (state === 'inactive' || isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
