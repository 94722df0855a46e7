import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampToRange } from '../../domain/numbers/range';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { useBedSampler } from '../../hooks/useBedSampler';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useRow } from '../../hooks/useRow';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { HotspotCard } from '../hotspots/HotspotCard';
import { LEGEND_HEIGHT } from '../map/MapLegend';
import { StackScreen } from '../ui/Screen';
import { HotspotList } from './HotspotList';
import { SwimActions } from './SwimActions';
import { SwimMap } from './SwimMap';
import { SwimMenuButton } from './SwimMenuButton';

/** The list and the card share this height, so that a selection does not resize the map. */
const PANEL_HEIGHT = 264;
/** The minimum that shows the clip distances and the landmark. */
const COMPACT_CARD_HEIGHT = 251;
/** A compact window lists hotspots in one row, and its card also covers the map's legend. */
const COMPACT_LIST_HEIGHT = COMPACT_CARD_HEIGHT - LEGEND_HEIGHT;
const PANEL_SCALE_RANGE = { min: 1, max: 1.25 };

interface SwimMapScreenProps {
  survey: SwimSurvey;
  initialHotspotId?: string;
}

export function SwimMapScreen({ survey, initialHotspotId }: SwimMapScreenProps) {
  const { swim, readings, hotspots } = survey;
  const venue = useRow('venues', swim.venueId);
  const sampleBed = useBedSampler(readings, swim.wrapLengthM);
  const isCompact = useIsCompactWindow();
  const panelScale = clampToRange(useWindowDimensions().fontScale, PANEL_SCALE_RANGE);
  const [selectedHotspotId, setSelectedHotspotId] = useState(initialHotspotId ?? null);
  const selectedHotspot = hotspots.find(({ id }) => id === selectedHotspotId) ?? null;
  const closeCard = useCallback(() => setSelectedHotspotId(null), []);
  const listStyle = isCompact
    ? { minHeight: COMPACT_LIST_HEIGHT }
    : { height: PANEL_HEIGHT * panelScale };

  return (
    <StackScreen
      title={swim.name}
      subtitle={joinParts([venue?.name, formatCount(readings.length, 'reading')])}
      headerAction={<SwimMenuButton swimId={swim.id} />}
    >
      <SwimMap
        survey={survey}
        selectedHotspot={selectedHotspot}
        onSelectHotspot={setSelectedHotspotId}
      />
      <View
        aria-hidden={selectedHotspot !== null}
        collapsable={false}
        style={[hotspots.length > 0 && listStyle, selectedHotspot && styles.covered]}
      >
        <HotspotList
          survey={survey}
          sampleBed={sampleBed}
          isHorizontal={isCompact}
          onSelectHotspot={setSelectedHotspotId}
        />
        <SwimActions swimId={swim.id} />
      </View>
      {selectedHotspot && (
        <HotspotCard
          key={selectedHotspot.id}
          hotspot={selectedHotspot}
          swim={swim}
          bed={sampleBed(selectedHotspot)}
          collapsedHeight={(isCompact ? COMPACT_CARD_HEIGHT : PANEL_HEIGHT) * panelScale}
          onClose={closeCard}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
