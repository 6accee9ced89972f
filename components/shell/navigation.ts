import { router } from 'expo-router';

/** Goes Home when a deep link left no screen to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  router.dismissTo('/');
}
