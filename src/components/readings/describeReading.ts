import { BOTTOM_LABELS } from '../../data/labels';
import { formatDirection, formatDistance } from '../../domain/geometry/formatPosition';
import { formatReadingDepth } from '../../domain/readings/formatReadingDepth';
import type { CastValues } from '../../domain/readings/nextCast';
import type { SwimMeasurement } from '../../domain/readings/stepScales';
import { joinParts } from '../../domain/text/joinParts';
import type { LengthUnit } from '../../domain/units/units';

/** "15° right · 17 wraps · 3.1 m · clay" */
export function describeReading(
  reading: CastValues,
  swim: SwimMeasurement,
  lengthUnit: LengthUnit,
): string {
  return joinParts([
    formatDirection(reading.angleDeg),
    formatDistance(reading.wraps, swim, lengthUnit),
    formatReadingDepth(reading, lengthUnit),
    BOTTOM_LABELS[reading.bottom].toLowerCase(),
  ]);
}
