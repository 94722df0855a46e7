import { BOTTOM_LABELS } from '../../data/labels';
import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { getDepthCategory } from '../../domain/analysis/categories';
import { groupTotals, rankGroups, type CatchGroup } from '../../domain/analysis/groupTotals';
import type { Computation } from '../../domain/computation/Computation';
import {
  createBedSampler,
  type BedSample,
  type BedSampler,
} from '../../domain/hotspots/createBedSampler';
import type { InterpolationMethod } from '../../domain/settings/settings';
import { countCatchesByValue, listHotspotsWithLocation } from '../database/analysisRepository';
import type { Database } from '../database/Database';
import { listReadings } from '../database/readingRepository';
import { getSettings } from '../database/settingsRepository';
import { listCountGroups } from './setupGroups';

const HOURS_PER_DAY = 24;

interface Patterns {
  /** Indexed by the recorded local hour. */
  fishCountsByHour: number[];
  rigGroups: CatchGroup[];
  /** Shallow to deep. The `values` of depth and bottom groups are hotspot ids. */
  depthGroups: CatchGroup[];
  bottomGroups: CatchGroup[];
}

function countCatchesByHour(database: Database, filter: AnalysisFilter): number[] {
  const fishCounts = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { value, fishCount } of countCatchesByValue(database, filter, 'hour')) {
    fishCounts[Number(value)] = fishCount;
  }
  return fishCounts;
}

function* sampleHotspotBeds(
  database: Database,
  hotspotIds: ReadonlySet<string>,
  method: InterpolationMethod,
): Computation<Map<string, BedSample>> {
  const samplersBySwimId = new Map<string, BedSampler>();
  const samplesByHotspotId = new Map<string, BedSample>();
  for (const hotspot of listHotspotsWithLocation(database)) {
    if (!hotspotIds.has(hotspot.id)) continue;
    const sampleBed =
      samplersBySwimId.get(hotspot.swimId) ??
      createBedSampler(listReadings(database, hotspot.swimId), hotspot.wrapLengthM, method);
    samplersBySwimId.set(hotspot.swimId, sampleBed);
    samplesByHotspotId.set(hotspot.id, sampleBed(hotspot));
    yield;
  }
  return samplesByHotspotId;
}

export function* getPatterns(database: Database, filter: AnalysisFilter): Computation<Patterns> {
  const { lengthUnit, interpolationMethod } = getSettings(database);
  const hotspotTotals = countCatchesByValue(database, filter, 'hotspot');
  const hotspotIds = new Set(hotspotTotals.map(({ value }) => value));
  const samplesByHotspotId = yield* sampleHotspotBeds(database, hotspotIds, interpolationMethod);

  const depthGroups = groupTotals(hotspotTotals, (hotspotId) => {
    const depthM = samplesByHotspotId.get(hotspotId)?.depthM ?? null;
    return depthM === null ? null : getDepthCategory(depthM, lengthUnit);
  });
  const bottomGroups = groupTotals(hotspotTotals, (hotspotId) => {
    const bottom = samplesByHotspotId.get(hotspotId)?.bottom;
    return bottom ? { key: bottom, labels: [BOTTOM_LABELS[bottom]] } : null;
  });
  return {
    fishCountsByHour: countCatchesByHour(database, filter),
    rigGroups: listCountGroups(database, filter, 'rig'),
    depthGroups: rankGroups(depthGroups, ({ key }) => -Number(key)),
    bottomGroups,
  };
}
