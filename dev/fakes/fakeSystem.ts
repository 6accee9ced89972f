import type { FeedbackEffect, SystemService } from '@/services/system/types';

export type FakeSystem = SystemService & {
  clipboardText: string;
  isScreenKeptAwake: boolean;
  playedHaptics: FeedbackEffect[];
  openedUrls: string[];
  setIsForeground(isForeground: boolean): void;
};

export function createFakeSystem(): FakeSystem {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const system: FakeSystem = {
    appConfig: { version: '1.0.0', privacyUrl: 'https://example.com/privacy' },
    clipboardText: '',
    isScreenKeptAwake: false,
    playedHaptics: [],
    openedUrls: [],
    readClipboard: async () => system.clipboardText,
    playHaptic: (effect) => system.playedHaptics.push(effect),
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    openAppSettings: () => system.openUrl('app-settings:'),
    keepScreenAwake() {
      system.isScreenKeptAwake = true;
      return () => {
        system.isScreenKeptAwake = false;
      };
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    setIsForeground: (isForeground) =>
      foregroundListeners.forEach((listener) => listener(isForeground)),
  };
  return system;
}
