import { router } from 'expo-router';

/** Closes any stack screens above the tabs, and selects the Session tab. */
export function openSessionTab(): void {
  if (router.canDismiss()) router.dismissTo('/session');
  else router.navigate('/session');
}
