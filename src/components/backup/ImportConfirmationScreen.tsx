import { ScrollView } from 'react-native';

import { countDiary } from '../../domain/backup/diaryCounts';
import { formatFullDateAndTime } from '../../domain/time/formatTime';
import { navigateBack } from '../../hooks/navigateBack';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import type { StagedBackup } from '../../services/backup/stageBackup';
import { getDiaryCounts } from '../../services/database/diaryRepository';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CountsComparison } from './CountsComparison';
import { describeDiscardedRows, describeMissingPhotos } from './describeImportEffects';

interface ImportConfirmationScreenProps {
  backup: StagedBackup;
  onConfirm: () => void;
}

export function ImportConfirmationScreen({ backup, onConfirm }: ImportConfirmationScreenProps) {
  const deviceCounts = useDiaryQuery(getDiaryCounts);
  const { exportedAt, tables } = backup.document;
  const discardedRowsMessage = describeDiscardedRows(backup.discardedRows);
  const missingPhotosMessage = describeMissingPhotos(backup.missingPhotoCounts);
  return (
    <StackScreen
      title="Replace your diary?"
      footer={
        <>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={navigateBack}
            style={layoutStyles.fill}
          />
          <Button
            label="Replace diary"
            variant="danger"
            onPress={onConfirm}
            style={layoutStyles.fill}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <Card>
          <Row gap="md">
            <IconTile icon="folder-zip-outline" accent="highlight" />
            <Column gap="xs" style={layoutStyles.fill}>
              <Text variant="label" color="textMuted">
                Backup made
              </Text>
              <Text variant="stat">{formatFullDateAndTime(exportedAt)}</Text>
            </Column>
          </Row>
          <Text variant="secondary" color="textMuted">
            It replaces the diary, photos and settings on this phone. This cannot be undone.
          </Text>
        </Card>
        {discardedRowsMessage !== null && <Notice accent="danger" message={discardedRowsMessage} />}
        {missingPhotosMessage !== null && (
          <Notice accent="highlight" icon="image-off-outline" message={missingPhotosMessage} />
        )}
        <CountsComparison backupCounts={countDiary(tables)} deviceCounts={deviceCounts} />
      </ScrollView>
    </StackScreen>
  );
}
