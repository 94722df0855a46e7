import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Settings } from '../domain/settings/settings';
import type { UnitSettings } from '../domain/units/units';
import { saveSettings } from '../services/database/settingsRepository';
import { useStores } from './useStores';
import { useTryWriteDiary } from './useTryWriteDiary';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (settings) => settings[name]);
}

export function useUnitSettings(): UnitSettings {
  return useStore(
    useStores().settingsStore,
    useShallow(({ weightUnit, lengthUnit }) => ({ weightUnit, lengthUnit })),
  );
}

/** The returned function reports whether `changes` were saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const tryWriteDiary = useTryWriteDiary();
  return (changes) => tryWriteDiary((database) => saveSettings(database, changes));
}
