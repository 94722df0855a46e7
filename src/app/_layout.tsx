import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmationHost } from '../components/shell/ConfirmationHost';
import { ErrorScreen } from '../components/shell/ErrorScreen';
import { ToastHost } from '../components/shell/ToastHost';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useTheme } from '../hooks/useTheme';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      hint="Everything you saved is still in your diary."
      onRetry={retry}
    />
  );
}

function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <OverlayHost>
      <ConfirmationHost>{children}</ConfirmationHost>
    </OverlayHost>
  );
}

export default function RootLayout() {
  const { colors } = useTheme();
  return (
    <ToastHost>
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </ToastHost>
  );
}
