import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, SIZES, SPACING, type AccentName } from '../../constants/theme';
import type { SessionWithLocation } from '../../domain/session/session';
import { formatDate } from '../../domain/time/formatTime';
import { MS_PER_MINUTE } from '../../domain/time/timestamp';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useSetting } from '../../hooks/useSetting';
import type { ComparedSession, SessionPair } from '../../services/analysis/sessionComparison';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { listDetails, listFigures } from './describeComparedSession';
import { DetailCard } from './DetailCard';
import { FigureRow, SIDE_ACCENTS } from './FigureRow';

interface SessionComparisonProps {
  left: ComparedSession;
  right: ComparedSession;
  onChangeSession: (side: keyof SessionPair) => void;
}

export function SessionComparison({ left, right, onChangeSession }: SessionComparisonProps) {
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const weightUnit = useSetting('weightUnit');
  const rightFigures = listFigures(right, weightUnit, nowMs);
  const rightDetails = listDetails(right);
  return (
    <>
      <Row gap="md" style={styles.header}>
        <SessionButton
          session={left.session}
          accent={SIDE_ACCENTS.left}
          onPress={() => onChangeSession('leftId')}
        />
        <SessionButton
          session={right.session}
          accent={SIDE_ACCENTS.right}
          onPress={() => onChangeSession('rightId')}
        />
      </Row>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <Card>
          {listFigures(left, weightUnit, nowMs).map((figure, index) => (
            <FigureRow key={figure.label} left={figure} right={rightFigures[index]} />
          ))}
        </Card>
        {listDetails(left).map((list, index) => (
          <DetailCard key={list.title} left={list} right={rightDetails[index]} />
        ))}
        <Row gap="md">
          {[left.session, right.session].map(({ id, startAt }, index) => (
            <Button
              key={index}
              label={`Open ${formatDate(startAt, startAt)}`}
              variant="secondary"
              onPress={() => router.navigate(`/sessions/${id}`)}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

interface SessionButtonProps {
  session: SessionWithLocation;
  accent: AccentName;
  onPress: () => void;
}

function SessionButton({ session, accent, onPress }: SessionButtonProps) {
  const date = formatDate(session.startAt);
  return (
    <Card
      aria-label={`Change session: ${date}, ${session.swimName}`}
      onPress={onPress}
      style={styles.sessionButton}
    >
      <Row gap="xs">
        <Text variant="bodyStrong" color={accent} style={layoutStyles.fill}>
          {date}
        </Text>
        <Icon name="chevron-down" size={SIZES.iconSmall} color="textMuted" />
      </Row>
      <Text variant="secondary" numberOfLines={1}>
        {session.swimName}
      </Text>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {session.venueName}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  sessionButton: { flex: 1, alignSelf: 'stretch', gap: 0, padding: SPACING.md },
});
