import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { MAP_VIEW_LABELS } from '../../data/labels';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import { snapPosition } from '../../domain/hotspots/hotspotPosition';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { MAP_VIEWS, type MapView } from '../../domain/settings/settings';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import { useRodLines } from '../../hooks/useRodLines';
import { useSetting } from '../../hooks/useSetting';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import type { MapViewProps } from '../map/MapViewProps';
import { ReliefView } from '../map/ReliefView';
import { TopView } from '../map/TopView';
import { ProfileView } from '../profile/ProfileView';
import { IconButton } from '../ui/IconButton';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { createOptions } from '../ui/options';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MapOptionsButton } from './MapOptionsButton';

const VIEW_OPTIONS = createOptions(MAP_VIEWS, MAP_VIEW_LABELS);

interface SwimMapProps {
  survey: SwimSurvey;
  selectedHotspot: Hotspot | null;
  onSelectHotspot: (hotspotId: string | null) => void;
}

/** The 3D, 2D and Profile views below their toolbar. */
export function SwimMap({ survey, selectedHotspot, onSelectHotspot }: SwimMapProps) {
  const { swim, readings } = survey;
  const lengthUnit = useSetting('lengthUnit');
  const [view, setView] = useState(useSetting('initialMapView'));
  const shownView = useDeferredValue(view);
  const [resetCount, setResetCount] = useState(0);
  const [hasGlError, setHasGlError] = useState(false);
  const viewProps: MapViewProps = {
    ...survey,
    selectedHotspotId: selectedHotspot?.id ?? null,
    rodLines: useRodLines(swim.id),
    resetCount,
    onReadingPress: (readingId) => router.navigate(`/readings/${readingId}`),
    onHotspotPress: onSelectHotspot,
    onBackgroundPress: () => onSelectHotspot(null),
  };

  function selectView(nextView: MapView) {
    setHasGlError(false);
    setView(nextView);
  }

  function fallBackTo2d() {
    setHasGlError(true);
    setView('2d');
  }

  return (
    <View style={layoutStyles.fill}>
      <Column style={styles.toolbar}>
        <Row>
          <SegmentedControl
            label="Map view"
            options={VIEW_OPTIONS}
            value={view}
            onChange={selectView}
            style={styles.viewSwitch}
          />
          <MapOptionsButton />
          <IconButton
            icon="crosshairs"
            label="Reset view"
            onPress={() => setResetCount(resetCount + 1)}
          />
        </Row>
        {hasGlError && (
          <Notice accent="highlight" message="3D could not start, so this is the 2D map" />
        )}
        {readings.length < MIN_READINGS_FOR_RELIEF && (
          <Notice
            message={`Add at least ${MIN_READINGS_FOR_RELIEF} readings to build the relief`}
          />
        )}
      </Column>
      {shownView === '3d' && <ReliefView {...viewProps} onGlError={fallBackTo2d} />}
      {shownView === '2d' && (
        <TopView
          {...viewProps}
          onLongPress={(position) =>
            openNewHotspotForm(swim.id, snapPosition(position, swim, lengthUnit))
          }
        />
      )}
      {shownView === 'profile' && <ProfileView key={resetCount} {...viewProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER },
  viewSwitch: { flexShrink: 1, marginRight: 'auto' },
});
