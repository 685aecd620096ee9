import { router } from 'expo-router';

/** A screen opened by a link on a cold start has no history, so it returns to the home route. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
