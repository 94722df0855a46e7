import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ReliefFeature } from '../../domain/features/reliefFeature';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { FeatureDiagram } from './FeatureDiagram';

interface FeatureCardProps {
  feature: ReliefFeature;
  title: string;
  reason: string;
  positionText: string;
  /** The label of a hotspot that is already at the feature. */
  markedLabel: string | undefined;
  onPress: () => void;
}

export function FeatureCard({
  feature,
  title,
  reason,
  positionText,
  markedLabel,
  onPress,
}: FeatureCardProps) {
  return (
    <Card hasPadding={false} onPress={onPress}>
      <Row gap="md" style={styles.content}>
        <FeatureDiagram type={feature.type} bottom={feature.bottom} />
        <View style={layoutStyles.fill}>
          <Row>
            <Text variant="heading">{title}</Text>
            <Text
              variant="caption"
              color="hotspot"
              align="right"
              numberOfLines={1}
              style={layoutStyles.fill}
            >
              {markedLabel && `Marked: ${markedLabel}`}
            </Text>
            <Icon
              name={markedLabel ? 'map-marker-check' : 'map-marker-plus-outline'}
              color={markedLabel ? 'hotspot' : 'primary'}
            />
          </Row>
          <Text variant="secondary">{reason}</Text>
          <Text variant="secondary" color="textMuted">
            {positionText}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md } });
