import type { BottomType } from '../readings/reading';
import { normalizeText } from '../text/normalizeText';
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
export function makeLabelUnique(
  label: string,
  hotspots: readonly Pick<Hotspot, 'label'>[],
): string {
  const usedKeys = new Set(hotspots.map((hotspot) => normalizeText(hotspot.label)));
  let uniqueLabel = label;
  for (let suffix = 2; usedKeys.has(normalizeText(uniqueLabel)); suffix++) {
    uniqueLabel = `${label} ${suffix}`;
  }
  return uniqueLabel;
}
