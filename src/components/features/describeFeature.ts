import { BOTTOM_LABELS } from '../../data/labels';
import type { ReliefFeature, ReliefFeatureType } from '../../domain/features/reliefFeature';
import { formatLength } from '../../domain/units/formatLength';
import type { LengthUnit } from '../../domain/units/units';

export const FEATURE_LABELS: Record<ReliefFeatureType, string> = {
  ridge: 'Bar',
  depression: 'Hole',
  slope_base: 'Drop-off',
  hard_substrate: 'Hard patch',
};

/** "Gravel, 0.9 m shallower than around it" */
export function describeFeature(
  { type, bottom, heightM }: ReliefFeature,
  lengthUnit: LengthUnit,
): string {
  const bottomLabel = BOTTOM_LABELS[bottom];
  const height = formatLength(heightM, lengthUnit);
  switch (type) {
    case 'ridge':
      return `${bottomLabel}, ${height} shallower than around it`;
    case 'depression':
      return `${bottomLabel}, ${height} deeper than around it`;
    case 'slope_base':
      return `${bottomLabel}, where the bed levels out after dropping ${height}`;
    case 'hard_substrate':
      return `${bottomLabel} among silt or weed`;
  }
}
