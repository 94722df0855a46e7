import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmationHost } from '../components/shell/ConfirmationHost';
import { ScreenErrorBoundary } from '../components/shell/ScreenErrorBoundary';
import { ToastHost } from '../components/shell/ToastHost';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useTheme } from '../hooks/useTheme';

export const ErrorBoundary = ScreenErrorBoundary;
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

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
        screenOptions={{
          headerShown: false,
          // On iOS 26 a back swipe could otherwise start on a stepper or the map.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      />
    </ToastHost>
  );
}
