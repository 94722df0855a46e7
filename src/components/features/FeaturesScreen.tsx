import { router } from 'expo-router';
import { useCallback } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { computeReliefFeatures } from '../../domain/relief/findReliefFeatures';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { useDeferredComputation } from '../../hooks/useDeferredComputation';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { useTheme } from '../../hooks/useTheme';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { FeatureResults } from './FeatureResults';

const TOO_FEW_READINGS_TEXTS = {
  title: 'Plumb the swim first',
  hint: `Features are found from your readings. Log at least ${MIN_READINGS_FOR_RELIEF}; a few lines of ten casts work best.`,
};
const NO_FEATURES_TEXTS = {
  title: 'No features found',
  hint: 'Your readings show a flat bed or an even slope. Cast between your lines, or further out, in case something is hiding there.',
};

export function FeaturesScreen({ survey }: { survey: SwimSurvey }) {
  const { swim, readings } = survey;
  const { colors } = useTheme();
  const { result: features } = useDeferredComputation(
    useCallback(
      () => computeReliefFeatures(readings, swim.wrapLengthM),
      [readings, swim.wrapLengthM],
    ),
  );
  return (
    <StackScreen
      title="Find features"
      subtitle={joinParts([swim.name, formatCount(readings.length, 'reading')])}
    >
      {!features && (
        <ActivityIndicator
          aria-label="Reading the bed"
          size="large"
          color={colors.primary}
          style={layoutStyles.fill}
        />
      )}
      {features && features.length > 0 && <FeatureResults survey={survey} features={features} />}
      {features?.length === 0 && (
        <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
          <EmptyState
            {...(readings.length < MIN_READINGS_FOR_RELIEF
              ? TOO_FEW_READINGS_TEXTS
              : NO_FEATURES_TEXTS)}
            illustration={
              <Illustration
                name={readings.length < MIN_READINGS_FOR_RELIEF ? 'readings' : 'flatBed'}
              />
            }
            action={{
              label: 'Log casts',
              icon: 'plus',
              onPress: () => router.navigate(`/swims/${swim.id}/casts`),
            }}
          />
        </ScrollView>
      )}
    </StackScreen>
  );
}
