import { SAVE_ERROR_MESSAGE } from '../constants/messages';
import type { Database } from '../services/database/Database';
import { playSaveHaptic } from '../services/haptics';
import { useStores } from './useStores';
import { useToast } from './useToast';

/**
 * For one-tap writes outside a form. The returned `tryWriteDiary` commits `operation` and returns
 * true, or shows the save error in a toast and returns false.
 */
export function useTryWriteDiary() {
  const { writeDiary } = useStores();
  const showToast = useToast();
  return function tryWriteDiary(operation: (database: Database) => unknown): boolean {
    try {
      writeDiary(operation);
    } catch (error) {
      console.warn('writeDiary failed', error);
      showToast({ message: SAVE_ERROR_MESSAGE, isError: true });
      return false;
    }
    playSaveHaptic();
    return true;
  };
}
