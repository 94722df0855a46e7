import { useNavigation } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { BackupError, type BackupFailure } from '../domain/backup/BackupError';
import { RESTORE_STEPS, STAGING_STEPS, type BackupProgress } from '../services/backup/progress';
import { restoreBackup } from '../services/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '../services/backup/stageBackup';
import { deleteStagingDirectory } from '../services/backup/staging';
import { playSaveHaptic } from '../services/haptics';
import { useBackupContext } from './useBackupContext';
import { useServices } from './useServices';

type ImportState =
  | { status: 'idle' | 'picking' | 'imported' }
  | { status: 'staging' | 'restoring'; progress: BackupProgress }
  | { status: 'confirming'; backup: StagedBackup }
  /** `failure` is null when a file or database operation failed. */
  | { status: 'failed'; failure: BackupFailure | null };

export function useBackupImport() {
  const context = useBackupContext();
  const { documentPicker } = useServices();
  const navigation = useNavigation();
  const route = useRoute();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const stagingUriRef = useRef<string | null>(null);

  // Leaving the screen cancels an import that awaits confirmation.
  useEffect(
    () => () => {
      if (stagingUriRef.current) void deleteStagingDirectory(context, stagingUriRef.current);
    },
    [context],
  );

  function showError(error: unknown) {
    console.warn('Backup import failed', error);
    setState({ status: 'failed', failure: error instanceof BackupError ? error.failure : null });
  }

  async function pickBackup() {
    const showProgress = (progress: BackupProgress) => setState({ status: 'staging', progress });
    setState({ status: 'picking' });
    try {
      const archiveUri = await documentPicker.pickDocument();
      if (archiveUri === null) return setState({ status: 'idle' });
      showProgress({ step: STAGING_STEPS[0], fraction: 0 });
      const backup = await stageBackup(context, archiveUri, showProgress);
      stagingUriRef.current = backup.stagingUri;
      setState({ status: 'confirming', backup });
    } catch (error) {
      showError(error);
    }
  }

  async function confirmImport(backup: StagedBackup) {
    const showProgress = (progress: BackupProgress) => setState({ status: 'restoring', progress });
    showProgress({ step: RESTORE_STEPS[0], fraction: 0 });
    try {
      await restoreBackup(context, backup, showProgress);
    } catch (error) {
      return showError(error);
    }
    playSaveHaptic();
    setState({ status: 'imported' });
    // Remounts the tabs beneath this screen, because their state can hold ids of the old diary.
    const routes = [{ name: '(tabs)' }, { name: route.name, key: route.key }];
    navigation.dispatch(CommonActions.reset({ index: 1, routes }));
  }

  return { state, pickBackup, confirmImport };
}
