import { useState } from 'react';

import { exportBackup, type ExportedBackup } from '../services/backup/exportBackup';
import { EXPORT_STEPS, type BackupProgress } from '../services/backup/progress';
import { useBackupContext } from './useBackupContext';
import { useServices } from './useServices';
import { useUpdateSettings } from './useSetting';

type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; progress: BackupProgress }
  | { status: 'exported'; backup: ExportedBackup; hasShareError: boolean }
  | { status: 'failed' };

export function useBackupExport() {
  const context = useBackupContext();
  const { shareSheet } = useServices();
  const updateSettings = useUpdateSettings();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  /** The share sheet does not report a cancellation, so closing it counts as an export. */
  async function shareBackup(backup: ExportedBackup) {
    setState({ status: 'exported', backup, hasShareError: false });
    try {
      await shareSheet.shareArchive(backup.archiveUri);
      updateSettings({ lastExportAt: backup.exportedAt });
    } catch (error) {
      console.warn('shareArchive failed', error);
      setState({ status: 'exported', backup, hasShareError: true });
    }
  }

  async function startExport() {
    const showProgress = (progress: BackupProgress) => setState({ status: 'exporting', progress });
    showProgress({ step: EXPORT_STEPS[0], fraction: 0 });
    try {
      await shareBackup(await exportBackup(context, showProgress));
    } catch (error) {
      console.warn('exportBackup failed', error);
      setState({ status: 'failed' });
    }
  }

  return { state, startExport, shareBackup };
}
