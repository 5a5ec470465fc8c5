import { router } from 'expo-router';

/** A screen that was opened from a link has no history, and returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Clears the history and opens the start screen of whoever is signed in. */
export function resetNavigation(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
