import { StatusBar } from 'expo-status-bar';

import { UnsupportedDatabaseVersionError } from '../../services/database/migrateDatabase';
import { ErrorScreen } from './ErrorScreen';

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const cause =
    error instanceof UnsupportedDatabaseVersionError
      ? 'It was written by a newer Markerline. Update the app to open it.'
      : 'Free some storage on your phone, then try again.';
  return (
    <>
      <StatusBar style="light" />
      <ErrorScreen
        title="Your diary could not be opened"
        hint={`${cause} Nothing has been deleted.`}
        onRetry={onRetry}
      />
    </>
  );
}
