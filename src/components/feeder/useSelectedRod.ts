import { useState } from 'react';

import type { Timeline } from '../../domain/entries/timeline';
import { getRodState, listRodNumbersInUse } from '../../domain/rods/getRodState';
import { listCasts } from '../../domain/rods/listCasts';

/** Selects the rod that was cast last. `selectRod` overrides that until the next cast. */
export function useSelectedRod(timeline: Timeline) {
  const [override, setOverride] = useState<{ rodNo: number; latestCastId?: string } | null>(null);
  const casts = listCasts(timeline);
  const latestCast = casts.at(-1);
  const rodNumbers = listRodNumbersInUse(timeline);
  const isOverridden =
    override !== null &&
    override.latestCastId === latestCast?.id &&
    rodNumbers.includes(override.rodNo);
  const rodNo = isOverridden ? override.rodNo : (latestCast?.rodNo ?? rodNumbers.at(0) ?? 1);

  return {
    rod: getRodState(timeline, rodNo),
    castCount: casts.filter((cast) => cast.rodNo === rodNo).length,
    selectRod: (nextRodNo: number) =>
      setOverride({ rodNo: nextRodNo, latestCastId: latestCast?.id }),
  };
}
