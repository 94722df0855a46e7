import { router } from 'expo-router';

/** A screen opened by a link has no history, and returns to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
