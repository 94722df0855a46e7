import type { ErrorBoundaryProps } from 'expo-router';

import { StackScreen } from '../ui/Screen';
import { ErrorState } from './ErrorState';

/** Replaces one screen that failed to render; the others stay reachable. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <StackScreen title="Markerline">
      <ErrorState
        title="Something went wrong"
        hint="Everything you saved is still in your diary."
        onRetry={() => void retry()}
      />
    </StackScreen>
  );
}
