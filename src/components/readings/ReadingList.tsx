import { router } from 'expo-router';
import { SectionList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { formatDirection } from '../../domain/geometry/formatPosition';
import { groupReadingsByDirection } from '../../domain/readings/groupReadingsByDirection';
import { formatCount } from '../../domain/text/formatCount';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useTheme } from '../../hooks/useTheme';
import { listReadings } from '../../services/database/readingRepository';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles, Row } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ReadingRow } from './ReadingRow';

const INITIAL_ROW_COUNT = 16;

export function ReadingList({ swim }: { swim: Swim }) {
  const { colors } = useTheme();
  const readings = useDiaryQuery(listReadings, swim.id);
  const maxDepthM = Math.max(...readings.map(({ depthM }) => depthM));
  const sections = groupReadingsByDirection(readings).map((group) => ({
    key: String(group.angleDeg),
    title: formatDirection(group.angleDeg),
    data: group.readings,
  }));
  return (
    <StackScreen
      title="Readings"
      subtitle={`${swim.name} · ${formatCount(readings.length, 'reading')}`}
    >
      <SectionList
        sections={sections}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <Row style={[styles.sectionHeader, { backgroundColor: colors.background }]}>
            <Text role="heading" variant="heading" style={layoutStyles.fill}>
              {section.title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {formatCount(section.data.length, 'reading')}
            </Text>
          </Row>
        )}
        renderItem={({ item, index, section }) => (
          <ReadingRow
            reading={item}
            swim={swim}
            maxDepthM={maxDepthM}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<Illustration name="readings" />}
            title="No readings yet"
            hint="Every cast you log is listed here by direction, ready to check or correct."
            action={{
              label: 'Log casts',
              icon: 'plus',
              onPress: () => router.navigate(`/swims/${swim.id}/casts`),
            }}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  sectionHeader: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
