import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import type { PolarPosition } from '../../domain/geometry/position';
import type { BedSample } from '../../domain/hotspots/createBedSampler';
import { formatBedDepth } from '../../domain/hotspots/formatBedDepth';
import type { Hotspot, HotspotType } from '../../domain/hotspots/hotspot';
import { useSetting } from '../../hooks/useSetting';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { useTheme } from '../../hooks/useTheme';
import { TopViewPreview } from '../map/TopViewPreview';
import { BottomSymbol } from '../readings/BottomSymbol';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const WINDOW_HEIGHT_FRACTION = 0.28;
/** Other pins would hide the moving one on a map of this size. */
const NO_HOTSPOTS: readonly Hotspot[] = [];

interface HotspotPreviewProps extends Pick<SwimSurvey, 'swim' | 'readings'> {
  position: PolarPosition;
  type: HotspotType;
  bed: BedSample;
}

/** A small map with a pin at `position`, and the depth and bottom under it. */
export function HotspotPreview({ swim, readings, position, type, bed }: HotspotPreviewProps) {
  const { colors } = useTheme();
  const lengthUnit = useSetting('lengthUnit');
  const height = WINDOW_HEIGHT_FRACTION * useWindowDimensions().height;
  const pillStyle = [styles.pill, { backgroundColor: colors.surfaceRaised }];
  return (
    <Card hasPadding={false} style={{ height }}>
      <TopViewPreview
        swim={swim}
        readings={readings}
        hotspots={NO_HOTSPOTS}
        target={position}
        targetHotspotType={type}
      />
      <Row accessible aria-live="polite" style={styles.readouts}>
        <Row style={pillStyle}>
          <Text variant={bed.depthM === null ? 'secondaryStrong' : 'heading'}>
            {formatBedDepth(bed, lengthUnit)}
          </Text>
        </Row>
        {bed.bottom && (
          <Row gap="xs" style={pillStyle}>
            <BottomSymbol bottom={bed.bottom} size={SIZES.iconSmall} />
            <Text variant="secondaryStrong">{BOTTOM_LABELS[bed.bottom]}</Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  readouts: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    justifyContent: 'space-between',
  },
  pill: { minHeight: SPACING.xxl, paddingHorizontal: SPACING.md, borderRadius: RADII.pill },
});
