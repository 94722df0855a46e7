import { StyleSheet } from 'react-native';

import { GUTTER, SIZES } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import { formatDirection, formatDistance, formatWraps } from '../../domain/geometry/formatPosition';
import type { BedSample } from '../../domain/hotspots/createBedSampler';
import { formatBedDepth } from '../../domain/hotspots/formatBedDepth';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { HotspotRecord } from '../../domain/hotspots/hotspotRecord';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { formatLength } from '../../domain/units/formatLength';
import { formatWeight } from '../../domain/units/formatWeight';
import type { Swim } from '../../domain/venues/swim';
import { useServices } from '../../hooks/useServices';
import { useUnitSettings } from '../../hooks/useSetting';
import { SuitableRigs } from '../rigs/SuitableRigs';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Column, layoutStyles, Row } from '../ui/layout';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { describeFeed } from './describeHotspot';

/** A longer swim landmark would wrap below the direction figure. */
const MAX_INLINE_LANDMARK_LENGTH = 13;

interface HotspotDetailsProps {
  hotspot: Hotspot;
  swim: Swim;
  bed: BedSample;
  record: HotspotRecord;
}

function DetailLine({ icon, text }: { icon: IconName; text: string | null }) {
  if (!text) return null;
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={SIZES.iconSmall} color="textMuted" />
      <Text variant="secondary" style={layoutStyles.fill}>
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
export function HotspotDetails({ hotspot, swim, bed, record }: HotspotDetailsProps) {
  const { clock } = useServices();
  const { lengthUnit, weightUnit } = useUnitSettings();
  const { angleDeg, wraps, landmark, rodClipWraps, spodClipWraps, note } = hotspot;
  const { maxWeightKg, lastFishedAt } = record;
  const clipLabels = [
    rodClipWraps !== null && `Rod clip ${formatDistance(rodClipWraps, swim, lengthUnit)}`,
    spodClipWraps !== null && `Spod clip ${formatDistance(spodClipWraps, swim, lengthUnit)}`,
  ].filter((label) => label !== false);

  return (
    <>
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
      <Column style={styles.lines}>
        {clipLabels.length > 0 && (
          <Row style={styles.badges}>
            {clipLabels.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </Row>
        )}
        <DetailLine icon="crosshairs" text={landmark && `Aim at: ${landmark}`} />
        <DetailLine
          icon="trophy-outline"
          text={joinParts([
            maxWeightKg !== null && `Heaviest ${formatWeight(maxWeightKg, weightUnit)}`,
            describeFeed(record, weightUnit),
            lastFishedAt && `Last fished ${formatDate(lastFishedAt, clock.getTimestamp())}`,
          ])}
        />
        <DetailLine icon="note-text-outline" text={note} />
        {bed.bottom && <SuitableRigs bottom={bed.bottom} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: GUTTER },
  line: { alignItems: 'flex-start' },
  badges: { flexWrap: 'wrap' },
});
