import { StyleSheet, View } from 'react-native';

import { GUTTER, SIZES, SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import {
  formatDirection,
  formatDistance,
  formatWraps,
  formatWrapsMagnitude,
} from '../../domain/geometry/formatPosition';
import type { BedSample } from '../../domain/hotspots/createBedSampler';
import { formatBedDepth } from '../../domain/hotspots/formatBedDepth';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { HotspotRecord } from '../../domain/hotspots/hotspotRecord';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { formatLength } from '../../domain/units/formatLength';
import { formatWeight } from '../../domain/units/formatWeight';
import type { Swim } from '../../domain/venues/swim';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useUnitSettings } from '../../hooks/useSetting';
import { SuitableRigs } from '../rigs/SuitableRigs';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { describeFeedTotal } from './describeHotspot';

/** A longer swim landmark would wrap below the direction figure. */
const MAX_INLINE_LANDMARK_LENGTH = 13;

interface HotspotDetailsProps {
  hotspot: Hotspot;
  swim: Swim;
  bed: BedSample;
  record: HotspotRecord;
  isExpanded: boolean;
}

interface DetailLineProps {
  icon: IconName;
  text: string | null;
  isExpanded: boolean;
}

function DetailLine({ icon, text, isExpanded }: DetailLineProps) {
  if (!text) return null;
  return (
    <Row style={[styles.line, styles.topAligned]}>
      <Icon name={icon} size={SIZES.iconSmall} color="textMuted" />
      <Text
        variant="secondary"
        numberOfLines={isExpanded ? undefined : 1}
        style={layoutStyles.fill}
      >
        {text}
      </Text>
    </Row>
  );
}

function describeReference(angleDeg: number, { landmark }: Swim): string {
  const name = landmark && landmark.length <= MAX_INLINE_LANDMARK_LENGTH ? landmark : 'centre line';
  return `${angleDeg === 0 ? 'on' : 'of'} ${name}`;
}

/** The body of a hotspot's card, with what the cast needs first. */
export function HotspotDetails({ hotspot, swim, bed, record, isExpanded }: HotspotDetailsProps) {
  const now = useCurrentTimestamp();
  const { lengthUnit, weightUnit } = useUnitSettings();
  const { angleDeg, wraps, landmark, rodClipWraps, spodClipWraps, note } = hotspot;
  const { maxWeightKg, lastFishedAt } = record;
  const formatClip = (clipWraps: number) =>
    swim.distanceMode === 'wraps'
      ? formatWrapsMagnitude(clipWraps)
      : formatDistance(clipWraps, swim, lengthUnit);
  const clipLabels = [
    rodClipWraps !== null && `Rod clip ${formatClip(rodClipWraps)}`,
    spodClipWraps !== null && `Spod clip ${formatClip(spodClipWraps)}`,
  ].filter((label) => label !== false);

  return (
    <View style={styles.details}>
      <View style={styles.stats}>
        <StatStrip
          stats={[
            {
              value: formatDistance(wraps, swim, lengthUnit),
              label:
                swim.distanceMode === 'wraps'
                  ? formatLength(wraps * swim.wrapLengthM, lengthUnit)
                  : formatWraps(wraps),
            },
            { value: formatDirection(angleDeg), label: describeReference(angleDeg, swim) },
            {
              value: formatBedDepth(bed, lengthUnit),
              label: bed.bottom ? BOTTOM_LABELS[bed.bottom].toLowerCase() : 'depth',
            },
          ]}
        />
      </View>
      <View style={styles.lines}>
        {clipLabels.length > 0 && (
          <Row style={styles.badges}>
            {clipLabels.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </Row>
        )}
        <DetailLine
          icon="crosshairs"
          isExpanded={isExpanded}
          text={landmark && `Aim at: ${landmark}`}
        />
        <DetailLine
          icon="trophy-outline"
          isExpanded={isExpanded}
          text={joinParts([
            maxWeightKg !== null && `Heaviest ${formatWeight(maxWeightKg, weightUnit)}`,
            describeFeedTotal(record, weightUnit),
            lastFishedAt && `Last fished ${formatDate(lastFishedAt, now)}`,
          ])}
        />
        <DetailLine icon="note-text-outline" isExpanded={isExpanded} text={note} />
        {bed.bottom && (
          <View style={styles.line}>
            <SuitableRigs bottom={bed.bottom} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.xs },
  stats: { marginVertical: -SPACING.xs },
  lines: { paddingHorizontal: GUTTER - SPACING.xs },
  // As high as a badge, so that the collapsed card ends between two lines.
  line: { paddingVertical: (SPACING.xxl - SIZES.iconSmall) / 2 },
  topAligned: { alignItems: 'flex-start' },
  badges: { flexWrap: 'wrap' },
});
