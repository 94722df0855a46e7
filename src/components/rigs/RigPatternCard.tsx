import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import { getPatternComponents } from '../../domain/rigs/getPatternComponents';
import type { RigPattern } from '../../domain/rigs/rigComponents';
import { Card } from '../ui/Card';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RigThumbnail } from './diagram/RigThumbnail';
import { SuitableBottoms } from './SuitableBottoms';

export function RigPatternCard({ pattern, onPress }: { pattern: RigPattern; onPress: () => void }) {
  const { label, description } = RIG_PATTERN_GUIDES[pattern];
  return (
    <Card hasPadding={false}>
      <Touchable
        aria-label={label}
        accessibilityHint={description}
        onPress={onPress}
        style={styles.card}
      >
        <Row gap="md">
          <RigThumbnail rig={getPatternComponents(pattern)} width="48%" />
          <Column gap="xs" style={layoutStyles.fill}>
            <Text variant="heading">{label}</Text>
            <SuitableBottoms pattern={pattern} />
          </Column>
        </Row>

        <Text variant="secondary" color="textMuted" style={styles.description}>
          {description}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  description: { padding: SPACING.sm, paddingBottom: SPACING.xs },
});
