import { useMemo } from 'react';

import type { RestoreContext } from '../services/backup/BackupContext';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function useBackupContext(): RestoreContext {
  const services = useServices();
  const stores = useStores();
  return useMemo(() => ({ ...services, ...stores }), [services, stores]);
}
