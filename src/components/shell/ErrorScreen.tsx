import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';
import { Screen } from '../ui/Screen';

interface ErrorScreenProps {
  title: string;
  hint: string;
  onRetry: () => void;
}

/** Replaces the router, which otherwise provides the safe area and hides the splash screen. */
export function ErrorScreen({ title, hint, onRetry }: ErrorScreenProps) {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <SafeAreaProvider>
      <Screen>
        <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
          <EmptyState
            icon="alert-circle-outline"
            title={title}
            hint={hint}
            action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
          />
        </ScrollView>
      </Screen>
    </SafeAreaProvider>
  );
}
