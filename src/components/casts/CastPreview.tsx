import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { PolarPosition } from '../../domain/geometry/position';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Reading } from '../../domain/readings/reading';
import type { Swim } from '../../domain/venues/swim';
import { useServices } from '../../hooks/useServices';
import { listReadings } from '../../services/database/readingRepository';
import { TopViewPreview } from '../map/TopViewPreview';

/** Two frames: the result of a save is on screen before up to 500 rows are read. */
const QUERY_DELAY_MS = 32;
/** At this size, pins would hide the readings and compete with the next cast. */
const NO_HOTSPOTS: readonly Hotspot[] = [];

interface CastPreviewProps extends PolarPosition {
  swim: Swim;
  /** Every save, Undo and Redo changes it, which reloads the readings. */
  lastReadingId: string | undefined;
}

/** The top view with the next cast. It renders after the controls, and not on a depth step. */
export function CastPreview({ swim, lastReadingId, angleDeg, wraps }: CastPreviewProps) {
  const { database } = useServices();
  const [readings, setReadings] = useState<Reading[] | null>(null);
  const target = useDeferredValue(useMemo(() => ({ angleDeg, wraps }), [angleDeg, wraps]));

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setReadings(listReadings(database, swim.id)),
      QUERY_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [database, swim.id, lastReadingId]);

  if (readings === null) return null;
  return <TopViewPreview swim={swim} readings={readings} hotspots={NO_HOTSPOTS} target={target} />;
}
