import type { Hotspot } from '../hotspots/hotspot';
import type { RigTemplate } from '../rigs/rigTemplate';
import { normalizeText } from '../text/normalizeText';
import { formatLengthMagnitude } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import { MISSING_VALUE, type Categorizer, type Category } from './groupTotals';

const DEPTH_BAND_SIZES: Record<LengthUnit, number> = { m: 0.5, ft: 2 };

export interface HotspotWithLocation extends Hotspot {
  swimName: string;
  wrapLengthM: number;
  venueName: string;
}

export function getTextCategory(text: string): Category | null {
  return text === MISSING_VALUE ? null : { key: normalizeText(text), labels: [text] };
}

/** The value of a rig is its `rigTemplateId` or, without one, its typed name. */
export function createRigCategorizer(
  templates: readonly Pick<RigTemplate, 'id' | 'name'>[],
): Categorizer {
  const namesById = new Map(templates.map(({ id, name }) => [id, name]));
  return (value) => {
    const name = namesById.get(value);
    return name ? { key: value, labels: [name, `${name} (rig box)`] } : getTextCategory(value);
  };
}

/** The value of a hotspot is its id. */
export function createHotspotCategorizer(hotspots: readonly HotspotWithLocation[]): Categorizer {
  const categoriesById = new Map<string, Category>();
  for (const { id, label, swimName, venueName } of hotspots) {
    const labels = [label, `${label} (${swimName})`, `${label} (${swimName}, ${venueName})`];
    categoriesById.set(id, { key: id, labels });
  }
  return (hotspotId) => categoriesById.get(hotspotId) ?? null;
}

/**
 * The key is the band's lower limit, which is included. `depthM` is first rounded as it is
 * displayed, so a hotspot that reads "8 ft" is in "8–10 ft".
 */
export function getDepthCategory(depthM: number, lengthUnit: LengthUnit): Category {
  const bandSize = DEPTH_BAND_SIZES[lengthUnit];
  const displayedDepth = Number(formatLengthMagnitude(depthM, lengthUnit));
  const minDepth = Math.floor(displayedDepth / bandSize) * bandSize;
  return { key: String(minDepth), labels: [`${minDepth}–${minDepth + bandSize} ${lengthUnit}`] };
}
