import { useStore } from 'zustand';

import type { SessionWithLocation } from '../domain/session/session';
import { useStores } from './useStores';

export function useActiveSession(): SessionWithLocation | null {
  return useStore(useStores().activeSessionStore);
}
