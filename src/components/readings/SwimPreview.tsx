import { memo } from 'react';

import type { PolarPosition } from '../../domain/geometry/position';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listHotspots } from '../../services/database/hotspotRepository';
import { listReadings } from '../../services/database/readingRepository';
import { TopViewPreview } from '../map/TopViewPreview';

/** The top view with a line to a position. Memoised, so that a depth step does not render it. */
export const SwimPreview = memo(function SwimPreview({
  swim,
  ...target
}: PolarPosition & { swim: Swim }) {
  const readings = useDiaryQuery(listReadings, swim.id);
  const hotspots = useDiaryQuery(listHotspots, swim.id);
  return <TopViewPreview swim={swim} readings={readings} hotspots={hotspots} target={target} />;
});
