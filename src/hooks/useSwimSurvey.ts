import type { Hotspot } from '../domain/hotspots/hotspot';
import type { Reading } from '../domain/readings/reading';
import type { Swim } from '../domain/venues/swim';
import { listHotspots } from '../services/database/hotspotRepository';
import { listReadings } from '../services/database/readingRepository';
import { useDiaryQuery } from './useDiaryQuery';
import { useRow } from './useRow';

export interface SwimSurvey {
  swim: Swim;
  readings: readonly Reading[];
  hotspots: readonly Hotspot[];
}

/** Returns null when `swimId` is absent or names no swim. */
export function useSwimSurvey(swimId = ''): SwimSurvey | null {
  const swim = useRow('swims', swimId);
  const readings = useDiaryQuery(listReadings, swimId);
  const hotspots = useDiaryQuery(listHotspots, swimId);
  return swim && { swim, readings, hotspots };
}
