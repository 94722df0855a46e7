import { BackupProgressScreen } from '../../components/backup/BackupProgressScreen';
import { BackupStatusScreen } from '../../components/backup/BackupStatusScreen';
import { DiaryCountsCard } from '../../components/backup/DiaryCountsCard';
import { ExportResultScreen } from '../../components/backup/ExportResultScreen';
import { Button } from '../../components/ui/Button';
import { layoutStyles } from '../../components/ui/layout';
import { useBackupExport } from '../../hooks/useBackupExport';
import { EXPORT_STEPS } from '../../services/backup/progress';

export default function ExportBackupRoute() {
  const { state, startExport, shareBackup } = useBackupExport();
  switch (state.status) {
    case 'idle':
      return (
        <BackupStatusScreen
          direction="export"
          status="idle"
          title="Your whole diary in one file"
          hint="Maps, sessions, rigs, photos and settings. You choose where the file goes: a computer, a drive or another phone."
          footer={
            <Button
              label="Create backup"
              icon="tray-arrow-up"
              onPress={startExport}
              style={layoutStyles.fill}
            />
          }
        >
          <DiaryCountsCard />
        </BackupStatusScreen>
      );
    case 'exporting':
      return (
        <BackupProgressScreen
          title="Creating your backup"
          steps={EXPORT_STEPS}
          progress={state.progress}
        />
      );
    case 'exported':
      return (
        <ExportResultScreen
          backup={state.backup}
          hasShareError={state.hasShareError}
          onShare={() => shareBackup(state.backup)}
        />
      );
    case 'failed':
      return (
        <BackupStatusScreen
          direction="export"
          status="failed"
          title="Backup could not be created"
          hint="Storage may be full. A backup needs about twice the space that your diary and its photos take up."
          footer={
            <Button
              label="Try again"
              icon="refresh"
              onPress={startExport}
              style={layoutStyles.fill}
            />
          }
        />
      );
  }
}
