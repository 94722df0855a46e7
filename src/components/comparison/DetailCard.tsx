import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { joinParts } from '../../domain/text/joinParts';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { ComparedList } from './describeComparedSession';

const EMPTY_TEXT = 'None logged';

/** One list of both sessions, side by side. */
export function DetailCard({ left, right }: { left: ComparedList; right: ComparedList }) {
  const { colors } = useTheme();
  const hasCounts = [...left.items, ...right.items].some(
    ({ fishCount }) => fishCount !== undefined,
  );
  return (
    <Card>
      <Row>
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {left.title}
        </Text>
        {hasCounts && (
          <Text variant="secondary" color="textMuted">
            Fish caught
          </Text>
        )}
      </Row>
      <Row gap="md" style={styles.topAligned}>
        <DetailColumn list={left} sessionName="first" />
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
        <DetailColumn list={right} sessionName="second" />
      </Row>
    </Card>
  );
}

function DetailColumn({ list, sessionName }: { list: ComparedList; sessionName: string }) {
  const descriptions = list.items.map(({ label, fishCount }) =>
    joinParts([label, fishCount !== undefined && `${fishCount} fish`], ', '),
  );
  return (
    <Column
      accessible
      role="group"
      aria-label={`${list.title}, ${sessionName} session: ${descriptions.join('; ') || EMPTY_TEXT}`}
      style={layoutStyles.fill}
    >
      {list.items.length === 0 && <Text color="textMuted">{EMPTY_TEXT}</Text>}
      {list.items.map(({ label, fishCount }, index) => (
        <Row key={index} style={styles.topAligned}>
          <Text color={fishCount === 0 ? 'textMuted' : 'text'} style={layoutStyles.fill}>
            {label}
          </Text>
          {fishCount !== undefined && (
            <Text variant="bodyStrong" color={fishCount === 0 ? 'textMuted' : 'text'}>
              {fishCount}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  divider: { width: SIZES.border, alignSelf: 'stretch' },
});
