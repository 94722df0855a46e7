import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import type { Timeline } from '../../domain/entries/timeline';
import { listPhotographedCatches } from '../../domain/session/listPhotographedCatches';
import { formatWeight } from '../../domain/units/formatWeight';
import { openPhotoViewer } from '../../hooks/openPhotoViewer';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { CatchPhoto } from '../catches/CatchPhoto';
import { describeFish } from '../catches/describeFish';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The grid is not virtualised, so it decodes further photos only on request. */
const INITIAL_PHOTO_COUNT = 6;

/** Renders nothing when `timeline` has no photo. */
export function PhotoGrid({ timeline }: { timeline: Timeline }) {
  const { colors } = useTheme();
  const weightUnit = useSetting('weightUnit');
  const [isExpanded, setIsExpanded] = useState(false);
  const catches = listPhotographedCatches(timeline);
  if (catches.length === 0) return null;

  const shownCatches = isExpanded ? catches : catches.slice(0, INITIAL_PHOTO_COUNT);
  const expandAction = { label: `Show all ${catches.length}`, onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title="Photos"
        action={shownCatches.length < catches.length ? expandAction : undefined}
      />
      <View style={styles.grid}>
        {shownCatches.map((fishCatch) => (
          <Touchable
            key={fishCatch.id}
            aria-label={`View photo: ${describeFish(fishCatch, weightUnit)}`}
            onPress={() => openPhotoViewer(fishCatch)}
            style={styles.cell}
          >
            <CatchPhoto photoPath={fishCatch.photoPath} label="Catch" style={styles.photo} />
            {fishCatch.weightKg !== null && (
              <View style={[styles.weight, { backgroundColor: colors.surface }]}>
                <Text variant="caption" color="highlight">
                  {formatWeight(fishCatch.weightKg, weightUnit)}
                </Text>
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  photo: { aspectRatio: 5 / 4, borderRadius: RADII.control },
  weight: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
