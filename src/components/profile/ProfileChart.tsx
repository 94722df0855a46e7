import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDirection } from '../../domain/geometry/formatPosition';
import { convertToPolarPosition } from '../../domain/geometry/position';
import { describeMap } from '../../domain/map/describeMap';
import { findTouchedHotspotId } from '../../domain/map/layOutAnnotations';
import { createMarkers, findTouchedMarker } from '../../domain/map/markers';
import type { ScreenPoint, Size } from '../../domain/map/viewport';
import { computeProfile, getProfileWrapsRange } from '../../domain/profile/computeProfile';
import { createProfileScale } from '../../domain/profile/createProfileScale';
import { layOutProfileLabels } from '../../domain/profile/layOutProfileLabels';
import type { ProfileLine } from '../../domain/profile/listProfileLines';
import { useBedSampler } from '../../hooks/useBedSampler';
import { useDeferredComputation } from '../../hooks/useDeferredComputation';
import { useSetting } from '../../hooks/useSetting';
import { HotspotPin } from '../map/HotspotPin';
import { MapLabelView } from '../map/MapLabelView';
import type { MapViewProps } from '../map/MapViewProps';
import { layoutStyles } from '../ui/layout';
import { ProfileDrawing } from './ProfileDrawing';

interface ProfileChartProps extends MapViewProps {
  line: ProfileLine;
  size: Size;
}

/** Both axes span the whole survey, so that the sections of different lines can be compared. */
export function ProfileChart({
  line,
  size,
  swim,
  readings,
  hotspots,
  selectedHotspotId,
  onHotspotPress,
  onReadingPress,
  onBackgroundPress,
}: ProfileChartProps) {
  const lengthUnit = useSetting('lengthUnit');
  const showMarkers = useSetting('showMarkers');
  const showDepthLabels = useSetting('showDepthLabels');
  const sampleBed = useBedSampler(readings, swim.wrapLengthM);
  const { result: profile } = useDeferredComputation(
    useCallback(
      () => computeProfile(line, getProfileWrapsRange([...readings, ...hotspots]), sampleBed),
      [line, readings, hotspots, sampleBed],
    ),
  );
  if (!profile) return null;

  const maxDepthM = Math.max(...readings.map(({ depthM }) => depthM));
  const scale = createProfileScale(profile.wrapsRange, maxDepthM, size, swim, lengthUnit);
  const labels = layOutProfileLabels(profile, scale, size, selectedHotspotId, lengthUnit).filter(
    ({ kind }) => showDepthLabels || kind !== 'depth',
  );
  const pins = profile.hotspots.map((hotspot) => ({
    hotspot,
    tip: { x: scale.getX(hotspot.wraps), y: scale.plot.top },
    isSelected: hotspot.id === selectedHotspotId,
    rodNumbers: [],
  }));
  const markers = showMarkers ? createMarkers(profile.readings, swim.wrapLengthM) : [];
  const summary = describeMap(profile.readings, pins.length, lengthUnit);

  function handleTap(touch: ScreenPoint) {
    const hotspotId = findTouchedHotspotId({ pins, labels }, touch);
    if (hotspotId) return onHotspotPress(hotspotId);
    const marker = findTouchedMarker(markers, touch, (point, depthM = 0) => ({
      x: scale.getX(convertToPolarPosition(point, swim.wrapLengthM).wraps),
      y: scale.getY(depthM),
    }));
    if (marker) onReadingPress(marker.reading.id);
    else onBackgroundPress();
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .withTestId('profile-tap')
    .onStart(({ x, y }) => handleTap({ x, y }));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={`Profile ${formatDirection(profile.angleDeg)}: ${summary}`}
        style={layoutStyles.fill}
      >
        <View aria-hidden style={styles.layers}>
          <ProfileDrawing
            profile={profile}
            scale={scale}
            size={size}
            swim={swim}
            showMarkers={showMarkers}
          />
          {pins.map(({ hotspot: { id, label, type }, tip, isSelected }) => (
            <HotspotPin
              key={id}
              testID={`hotspot-pin-${label}`}
              tip={tip}
              type={type}
              isSelected={isSelected}
            />
          ))}
          {labels.map((label) => (
            <MapLabelView key={label.key} label={label} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1, pointerEvents: 'none' } });
