import { getArchiveFileName } from '../../domain/backup/backup';
import { navigateBack } from '../../hooks/navigateBack';
import type { ExportedBackup } from '../../services/backup/exportBackup';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { BackupStatusScreen } from './BackupStatusScreen';
import { DiaryCountsStrip } from './DiaryCountsStrip';
import { OmittedPhotosNotice } from './OmittedPhotosNotice';

interface ExportResultScreenProps {
  backup: ExportedBackup;
  hasShareError: boolean;
  onShare: () => void;
}

export function ExportResultScreen({ backup, hasShareError, onShare }: ExportResultScreenProps) {
  return (
    <BackupStatusScreen
      direction="export"
      status={hasShareError ? 'failed' : 'succeeded'}
      title={hasShareError ? 'Backup could not be shared' : 'Your backup is ready'}
      hint={
        hasShareError
          ? 'The file was made, but has not left this phone. Share it again to keep it safe.'
          : 'It is safe only once you have saved or sent it somewhere off this phone.'
      }
      footer={
        <>
          <Button
            label="Share again"
            icon="share-variant-outline"
            variant={hasShareError ? 'primary' : 'secondary'}
            onPress={onShare}
            style={layoutStyles.fill}
          />
          {!hasShareError && (
            <Button label="Done" onPress={navigateBack} style={layoutStyles.fill} />
          )}
        </>
      }
    >
      {backup.omittedPhotoCatchIds.length > 0 && (
        <OmittedPhotosNotice catchIds={backup.omittedPhotoCatchIds} />
      )}
      <RowGroup>
        <ListRow
          title="Backup file"
          subtitle={getArchiveFileName(backup.exportedAt)}
          leading={<IconTile icon="folder-zip-outline" accent="highlight" />}
        />
        <DiaryCountsStrip counts={backup.counts} />
      </RowGroup>
    </BackupStatusScreen>
  );
}
