import { router } from 'expo-router';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import type { BedSampler } from '../../domain/hotspots/createBedSampler';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { HotspotRow } from '../hotspots/HotspotRow';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** How much narrower than the screen a horizontal row is, so that the next one shows. */
const HORIZONTAL_ROW_INSET = 2 * GUTTER + SPACING.lg;
const INITIAL_ROW_COUNT = 3;

interface HotspotListProps {
  survey: SwimSurvey;
  sampleBed: BedSampler;
  isHorizontal: boolean;
  onSelectHotspot: (hotspotId: string) => void;
}

export function HotspotList({
  survey: { swim, readings, hotspots },
  sampleBed,
  isHorizontal,
  onSelectHotspot,
}: HotspotListProps) {
  const { width } = useWindowDimensions();
  const isCarousel = isHorizontal && hotspots.length > 0;
  const rowStyle = isCarousel && { width: width - HORIZONTAL_ROW_INSET };
  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={hotspots.length > 0 ? `Hotspots · ${hotspots.length}` : 'Hotspots'}
          action={{
            label: 'Add',
            'aria-label': 'Add hotspot',
            icon: 'plus',
            onPress: () => openNewHotspotForm(swim.id),
          }}
        />
      </View>
      <FlatList
        data={hotspots}
        horizontal={isCarousel}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={[styles.rows, isCarousel && styles.carousel]}
        renderItem={({ item }) => (
          <HotspotRow
            hotspot={item}
            swim={swim}
            sampleBed={sampleBed}
            style={rowStyle}
            onPress={() => onSelectHotspot(item.id)}
          />
        )}
        ListFooterComponent={
          <Card hasPadding={false} style={rowStyle}>
            {readings.length >= MIN_READINGS_FOR_RELIEF ? (
              <ListRow
                title="Find features"
                subtitle="Or long-press the 2D map"
                leading={<IconTile icon="radar" />}
                onPress={() => router.navigate(`/swims/${swim.id}/features`)}
              />
            ) : (
              <ListRow
                title="Mark a spot"
                subtitle="Long-press the 2D map, or tap Add"
                leading={<IconTile icon="gesture-tap-hold" accent="textMuted" />}
              />
            )}
          </Card>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    zIndex: 1,
  },
  carousel: { alignItems: 'center' },
  rows: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
