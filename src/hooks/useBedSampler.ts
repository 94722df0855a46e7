import { useMemo } from 'react';

import { createBedSampler, type BedSampler } from '../domain/hotspots/createBedSampler';
import type { Reading } from '../domain/readings/reading';
import { useSetting } from './useSetting';

/** Samples the surface that is selected in the map options. */
export function useBedSampler(readings: readonly Reading[], wrapLengthM: number): BedSampler {
  const method = useSetting('interpolationMethod');
  return useMemo(
    () => createBedSampler(readings, wrapLengthM, method),
    [readings, wrapLengthM, method],
  );
}
