import { formatDirection, formatDistance } from '../../domain/geometry/formatPosition';
import type { PolarPosition } from '../../domain/geometry/position';
import type { BedSample } from '../../domain/hotspots/createBedSampler';
import { formatBedDepth } from '../../domain/hotspots/formatBedDepth';
import type { HotspotRecord } from '../../domain/hotspots/hotspotRecord';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { formatWeight } from '../../domain/units/formatWeight';
import type { LengthUnit, WeightUnit } from '../../domain/units/units';
import type { Swim } from '../../domain/venues/swim';

/** "10° left · 17 wraps · 1.6 m" */
export function describePosition(
  position: PolarPosition,
  bed: BedSample,
  swim: Swim,
  lengthUnit: LengthUnit,
): string {
  return joinParts([
    formatDirection(position.angleDeg),
    formatDistance(position.wraps, swim, lengthUnit),
    formatBedDepth(bed, lengthUnit),
  ]);
}

/** "2.5 kg fed", "Over 2.5 kg fed" when some feed was not weighed, or "Fed 3 times" when none was. */
export function describeFeedTotal(record: HotspotRecord, weightUnit: WeightUnit): string | null {
  const { feedingCount, unweighedFeedingCount, feedQuantityKg } = record;
  if (feedingCount === 0) return null;
  if (unweighedFeedingCount === feedingCount) {
    return feedingCount === 1 ? 'Fed once' : `Fed ${feedingCount} times`;
  }
  const quantity = formatWeight(feedQuantityKg, weightUnit);
  return unweighedFeedingCount > 0 ? `Over ${quantity} fed` : `${quantity} fed`;
}

/** The confirmation message for deleting the hotspot that has `record`. */
export function describeHotspotDeletion({
  catchCount,
  feedingCount,
  rodEventCount,
}: HotspotRecord): string {
  const entryCount = catchCount + feedingCount + rodEventCount;
  if (entryCount === 0) return 'No diary entries refer to it. This cannot be undone.';
  const references = formatCount(entryCount, 'diary entry refers', 'diary entries refer');
  const outcome = entryCount === 1 ? 'That entry stays' : 'They stay';
  return `${references} to it. ${outcome} in your diary, without a hotspot.`;
}
