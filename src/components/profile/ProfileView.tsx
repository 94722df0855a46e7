import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { findDefaultProfileLine, listProfileLines } from '../../domain/profile/listProfileLines';
import type { MapViewProps } from '../map/MapViewProps';
import { MeasuredMap } from '../map/MeasuredMap';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';
import { BottomKey } from './BottomKey';
import { ProfileChart } from './ProfileChart';
import { ProfileLinePicker } from './ProfileLinePicker';

/** The side section along one direction: that of the selected hotspot, or a chosen one. */
export function ProfileView(props: MapViewProps) {
  const { readings, hotspots, selectedHotspotId, onBackgroundPress } = props;
  const lines = useMemo(() => listProfileLines(readings, hotspots), [readings, hotspots]);
  const [angleDeg, setAngleDeg] = useState<number | null>(null);
  const selectedHotspot = hotspots.find(({ id }) => id === selectedHotspotId);
  if (selectedHotspot && selectedHotspot.angleDeg !== angleDeg)
    setAngleDeg(selectedHotspot.angleDeg);
  const line =
    lines.find((candidate) => candidate.angleDeg === angleDeg) ?? findDefaultProfileLine(lines);

  function selectLine(nextAngleDeg: number) {
    onBackgroundPress();
    setAngleDeg(nextAngleDeg);
  }

  if (!line || readings.length === 0) {
    return (
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <EmptyState
          icon="chart-bell-curve-cumulative"
          title="No cast lines yet"
          hint="Log casts to see the bed from the side."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <MeasuredMap
        testID="profile-view"
        renderMap={(size) => <ProfileChart {...props} line={line} size={size} />}
      />
      <BottomKey readings={readings} />
      <ProfileLinePicker lines={lines} line={line} onChange={selectLine} />
    </>
  );
}
