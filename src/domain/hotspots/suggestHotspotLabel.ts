import type { BottomType } from '../readings/reading';
import { createUniqueName } from '../text/createUniqueName';
import type { Hotspot } from './hotspot';

const LABELS_BY_BOTTOM: Record<BottomType, string> = {
  silt: 'Silt spot',
  clay: 'Clay spot',
  gravel: 'Gravel spot',
  sand: 'Sandy spot',
  weed: 'Weed bed',
  rock: 'Rocky spot',
};

export function suggestHotspotLabel(bottom: BottomType | null): string {
  return bottom ? LABELS_BY_BOTTOM[bottom] : 'Spot';
}

/** Returns `label`, or "`label` 2", "`label` 3"… when one of `hotspots` already has it. */
export function createUniqueLabel(
  label: string,
  hotspots: readonly Pick<Hotspot, 'label'>[],
): string {
  const existingLabels = hotspots.map((hotspot) => hotspot.label);
  return createUniqueName(label, existingLabels);
}
