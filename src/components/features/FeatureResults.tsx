import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ReliefFeature } from '../../domain/features/reliefFeature';
import { findNearbyHotspot } from '../../domain/hotspots/findNearbyHotspot';
import { hotspotSchema } from '../../domain/hotspots/hotspot';
import { snapPosition } from '../../domain/hotspots/hotspotPosition';
import { createUniqueLabel } from '../../domain/hotspots/suggestHotspotLabel';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import { useBedSampler } from '../../hooks/useBedSampler';
import { useSetting } from '../../hooks/useSetting';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { describePosition } from '../hotspots/describeHotspot';
import { TopView } from '../map/TopView';
import { layoutStyles } from '../ui/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { describeFeature, FEATURE_LABELS } from './describeFeature';
import { FeatureCard } from './FeatureCard';

interface FeatureResultsProps {
  survey: SwimSurvey;
  features: readonly ReliefFeature[];
}

/** The suggestions, as pins on the map and as a ranked list. */
export function FeatureResults({
  survey: { swim, readings, hotspots },
  features,
}: FeatureResultsProps) {
  const lengthUnit = useSetting('lengthUnit');
  const sampleBed = useBedSampler(readings, swim.wrapLengthM);
  // The map draws hotspots, so each feature becomes an unsaved one whose id is its index.
  const pins = features.map(({ type, angleDeg, wraps }, index) =>
    hotspotSchema.cast({
      id: String(index),
      swimId: swim.id,
      label: `${index + 1}. ${FEATURE_LABELS[type]}`,
      type: 'feature',
      angleDeg,
      wraps,
    }),
  );

  function openFeatureForm(feature: ReliefFeature) {
    const existingHotspot = findNearbyHotspot(hotspots, feature, swim.wrapLengthM);
    if (existingHotspot) return router.navigate(`/hotspots/${existingHotspot.id}`);
    openNewHotspotForm(swim.id, {
      angleDeg: feature.angleDeg,
      wraps: feature.wraps,
      type: 'feature',
      label: createUniqueLabel(FEATURE_LABELS[feature.type], hotspots),
      note: describeFeature(feature, lengthUnit),
    });
  }

  return (
    <>
      <View style={layoutStyles.fill}>
        <TopView
          swim={swim}
          readings={readings}
          hotspots={pins}
          selectedHotspotId={null}
          rodLines={[]}
          resetCount={0}
          onHotspotPress={(id) => openFeatureForm(features[Number(id)])}
          onReadingPress={(id) => router.navigate(`/readings/${id}`)}
          onLongPress={(position) =>
            openNewHotspotForm(swim.id, snapPosition(position, swim, lengthUnit))
          }
          onBackgroundPress={() => {}}
        />
      </View>
      <ScrollView style={styles.list} contentContainerStyle={layoutStyles.scrollContent}>
        <SectionHeader title="Strongest first · tap to mark" />
        {features.map((feature, index) => (
          <FeatureCard
            key={index}
            feature={feature}
            title={pins[index].label}
            reason={describeFeature(feature, lengthUnit)}
            positionText={describePosition(feature, sampleBed(feature), swim, lengthUnit)}
            markedLabel={findNearbyHotspot(hotspots, feature, swim.wrapLengthM)?.label}
            onPress={() => openFeatureForm(feature)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, maxHeight: '50%' } });
