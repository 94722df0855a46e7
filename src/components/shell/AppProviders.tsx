import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from '../../hooks/useServices';
import { StoresContext } from '../../hooks/useStores';
import { migrateDatabase } from '../../services/database/migrateDatabase';
import type { Services } from '../../services/Services';
import { createStores, type Stores } from '../../store/createStores';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { ThemeProvider } from './ThemeProvider';

/** Listing years of photos must not delay the first screen. */
const PHOTO_CLEANUP_DELAY_MS = 3000;

function openDiary(services: Services): { stores?: Stores; error?: unknown } {
  try {
    migrateDatabase(services.database);
    return { stores: createStores(services) };
  } catch (error) {
    console.warn('openDiary failed', error);
    return { error };
  }
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ stores, error }, setOpenResult] = useState(() => openDiary(services));

  useEffect(() => {
    if (!stores) return;
    const timeoutId = setTimeout(
      stores.photoStore.deleteUnreferencedPhotos,
      PHOTO_CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [stores]);

  if (!stores)
    return <DatabaseErrorScreen error={error} onRetry={() => setOpenResult(openDiary(services))} />;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}
