import { router } from 'expo-router';
import throttle from 'lodash/throttle';

import { durations } from '@/constants/tokens';

/**
 * Goes Home when a deep link left no screen to return to. The second tap of a double tap lands on
 * the Back button of the screen beneath, so it is ignored.
 */
export const navigateBack = throttle(
  (): void => (router.canGoBack() ? router.back() : router.replace('/')),
  durations.doubleTapMs,
  { trailing: false },
);
