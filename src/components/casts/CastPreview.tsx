import { memo, useDeferredValue, useMemo } from 'react';

import type { PolarPosition } from '../../domain/geometry/position';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listReadings } from '../../services/database/readingRepository';
import { TopViewPreview } from '../map/TopViewPreview';

/** At this size, pins would hide the readings and compete with the next cast. */
const NO_HOTSPOTS: readonly Hotspot[] = [];
const MemoizedTopViewPreview = memo(TopViewPreview);

/** The top view with the next cast. It renders after the controls, and not on a depth step. */
export function CastPreview({ swim, angleDeg, wraps }: PolarPosition & { swim: Swim }) {
  const readings = useDiaryQuery(listReadings, swim.id);
  const content = useMemo(
    () => ({ readings, target: { angleDeg, wraps } }),
    [readings, angleDeg, wraps],
  );
  const deferredContent = useDeferredValue(content);
  return <MemoizedTopViewPreview {...deferredContent} swim={swim} hotspots={NO_HOTSPOTS} />;
}
