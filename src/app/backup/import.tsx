import { BackupProgressScreen } from '../../components/backup/BackupProgressScreen';
import { BackupStatusScreen } from '../../components/backup/BackupStatusScreen';
import { describeImportFailure } from '../../components/backup/describeImportFailure';
import { DiaryCountsCard } from '../../components/backup/DiaryCountsCard';
import { ImportConfirmationScreen } from '../../components/backup/ImportConfirmationScreen';
import { Button } from '../../components/ui/Button';
import { layoutStyles } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { navigateBack } from '../../hooks/navigateBack';
import { useBackupImport } from '../../hooks/useBackupImport';
import { RESTORE_STEPS, STAGING_STEPS } from '../../services/backup/progress';

export default function ImportBackupRoute() {
  const { state, pickBackup, confirmImport } = useBackupImport();

  function renderPickButton(label: string) {
    // The picker copies the file before it returns, which takes seconds for a large backup.
    const isPicking = state.status === 'picking';
    return (
      <Button
        label={isPicking ? 'Opening…' : label}
        icon="folder-open-outline"
        disabled={isPicking}
        onPress={pickBackup}
        style={layoutStyles.fill}
      />
    );
  }

  switch (state.status) {
    case 'idle':
    case 'picking':
      return (
        <BackupStatusScreen
          direction="import"
          status="idle"
          title="Bring a diary to this phone"
          hint="Choose a zip file exported from Markerline. You will see what is in it before anything is replaced."
          footer={renderPickButton('Choose backup file')}
        >
          <DiaryCountsCard />
        </BackupStatusScreen>
      );
    case 'staging':
      return (
        <BackupProgressScreen
          title="Checking the backup"
          steps={STAGING_STEPS}
          progress={state.progress}
        />
      );
    case 'confirming':
      return (
        <ImportConfirmationScreen
          backup={state.backup}
          onConfirm={() => confirmImport(state.backup)}
        />
      );
    case 'restoring':
      return (
        <BackupProgressScreen
          title="Importing your diary"
          steps={RESTORE_STEPS}
          progress={state.progress}
        />
      );
    case 'imported':
      return (
        <BackupStatusScreen
          direction="import"
          status="succeeded"
          title="Backup imported"
          hint="Your diary and settings are ready to use."
          footer={<Button label="Open diary" onPress={navigateBack} style={layoutStyles.fill} />}
        >
          <DiaryCountsCard />
        </BackupStatusScreen>
      );
    case 'failed':
      return (
        <BackupStatusScreen
          direction="import"
          status="failed"
          {...describeImportFailure(state.failure)}
          footer={renderPickButton('Choose a file again')}
        >
          <Notice icon="shield-check-outline" message="Your diary has not been changed." />
        </BackupStatusScreen>
      );
  }
}
