import { router } from 'expo-router';

export function openTab(path: string): void {
  // Navigating to a tab from a stacked screen would push a second tab navigator.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
