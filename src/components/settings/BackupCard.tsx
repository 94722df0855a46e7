import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { formatCount } from '../../domain/text/formatCount';
import { formatDate } from '../../domain/time/formatTime';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import { countSessionsAfter } from '../../services/database/diaryRepository';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeroGradient } from '../ui/HeroGradient';
import { Icon } from '../ui/Icon';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

function describeNewerSessions(sessionCount: number, hasExported: boolean): string {
  if (sessionCount === 0)
    return hasExported ? 'No newer sessions' : 'Your diary is only on this phone';
  const subject = formatCount(sessionCount, 'session is', 'sessions are');
  return hasExported ? `${subject} newer` : `${subject} only on this phone`;
}

export function BackupCard() {
  const lastExportAt = useSetting('lastExportAt');
  const newerSessionCount = useDiaryQuery(countSessionsAfter, lastExportAt);
  const hasExported = lastExportAt !== null;
  const isUpToDate = hasExported && newerSessionCount === 0;
  const statusColor = isUpToDate ? 'primary' : 'highlight';
  return (
    <Card>
      <HeroGradient />
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          Last backup
        </Text>
        <Text variant="title">{hasExported ? formatDate(lastExportAt) : 'None yet'}</Text>
        <Row gap="xs">
          <Icon
            name={isUpToDate ? 'shield-check-outline' : 'shield-alert-outline'}
            size={SIZES.iconSmall}
            color={statusColor}
          />
          <Text variant="secondaryStrong" color={statusColor} style={layoutStyles.fill}>
            {describeNewerSessions(newerSessionCount, hasExported)}
          </Text>
        </Row>
      </Column>
      <Row style={styles.actions}>
        <Button
          label="Export"
          aria-label="Export backup"
          icon="tray-arrow-up"
          isCompact
          onPress={() => router.navigate('/backup/export')}
          style={layoutStyles.fill}
        />
        <Button
          label="Import"
          aria-label="Import backup"
          icon="tray-arrow-down"
          variant="secondary"
          isCompact
          onPress={() => router.navigate('/backup/import')}
          style={layoutStyles.fill}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xs } });
