import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { DISCIPLINE_LABELS } from '../../data/labels';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import { useUnitSettings } from '../../hooks/useSetting';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { listSummaryLines } from './describeRig';
import { RigThumbnail } from './diagram/RigThumbnail';

interface RigTemplateRowProps {
  template: RigTemplate;
  landedCount: number;
  onPress: () => void;
}

export function RigTemplateRow({ template, landedCount, onPress }: RigTemplateRowProps) {
  const lines = listSummaryLines(template, useUnitSettings());
  if (lines.length === 0) lines.push(`${DISCIPLINE_LABELS[template.discipline]} rig`);
  return (
    <Card hasPadding={false} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <RigThumbnail rig={template} width="40%" />
        <View style={layoutStyles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {template.name}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="secondary" color="textMuted" numberOfLines={1}>
              {line}
            </Text>
          ))}
          {landedCount > 0 && (
            <Row gap="xs" style={styles.record}>
              <Icon name="fish" size={SIZES.iconSmall} color="highlight" />
              <Text variant="secondaryStrong" color="highlight">{`${landedCount} landed`}</Text>
            </Row>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm },
  record: { marginTop: SPACING.xs },
});
