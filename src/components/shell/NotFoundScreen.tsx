import { router } from 'expo-router';

import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';

/** For an unknown route, and for a route whose id names no row. */
export function NotFoundScreen() {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        title="Nothing on this line"
        hint="This page is not in your diary. It may have been deleted."
        action={{ label: 'Go to venues', onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
