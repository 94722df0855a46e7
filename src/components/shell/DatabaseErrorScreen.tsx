import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { UnsupportedDatabaseVersionError } from '../../services/database/migrateDatabase';
import { layoutStyles } from '../ui/layout';
import { ErrorState } from './ErrorState';

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { colors } = useTheme();
  // This screen replaces the router, which otherwise hides the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  const cause =
    error instanceof UnsupportedDatabaseVersionError
      ? 'It was written by a newer Markerline. Update the app to open it.'
      : 'Free some storage on your phone, then try again.';
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <ErrorState
        title="Your diary could not be opened"
        hint={`${cause} Nothing has been deleted.`}
        onRetry={onRetry}
      />
    </View>
  );
}
