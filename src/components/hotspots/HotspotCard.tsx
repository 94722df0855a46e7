import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SIZES, SPACING } from '../../constants/theme';
import { HOTSPOT_TYPE_LABELS } from '../../data/labels';
import type { BedSample } from '../../domain/hotspots/createBedSampler';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Swim } from '../../domain/venues/swim';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useHardwareBackPress } from '../../hooks/useHardwareBackPress';
import { useTheme } from '../../hooks/useTheme';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { getHotspotRecord } from '../../services/database/hotspotRepository';
import { deleteRow } from '../../services/database/rows';
import { PutRodHereButton } from '../rods/PutRodHereButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { describeHotspotDeletion } from './describeHotspot';
import { HotspotDetails } from './HotspotDetails';
import { HOTSPOT_ICONS } from './hotspotIcons';

interface HotspotCardProps {
  hotspot: Hotspot;
  swim: Swim;
  bed: BedSample;
  collapsedHeight: number;
  onClose: () => void;
}

/** Covers the bottom of its parent, so that neither opening nor expanding it resizes the map. */
export function HotspotCard({ hotspot, swim, bed, collapsedHeight, onClose }: HotspotCardProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const requestConfirmation = useConfirmation();
  const tryWriteDiary = useTryWriteDiary();
  const record = useDiaryQuery(getHotspotRecord, hotspot.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDetailLines = Boolean(
    hotspot.landmark || hotspot.note || record.lastFishedAt || bed.bottom,
  );
  const minHeight = collapsedHeight + insets.bottom;
  useHardwareBackPress(onClose);

  function confirmDelete() {
    requestConfirmation({
      title: 'Delete this hotspot?',
      message: describeHotspotDeletion(record),
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => tryWriteDiary((database) => deleteRow(database, 'hotspots', hotspot.id)),
    });
  }

  return (
    <View
      testID="hotspot-card"
      onAccessibilityEscape={onClose}
      style={[
        styles.card,
        {
          minHeight,
          maxHeight: isExpanded ? '100%' : minHeight,
          bottom: -insets.bottom,
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Row style={styles.header}>
        <IconTile icon={HOTSPOT_ICONS[hotspot.type]} accent="hotspot" />
        <View aria-live="polite" style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={isExpanded ? undefined : 1}>
            {hotspot.label}
          </Text>
          <Text variant="secondary" color="textMuted">
            {HOTSPOT_TYPE_LABELS[hotspot.type]}
            {record.lastFishedAt !== null && (
              <>
                {' · '}
                <Text
                  variant="secondaryStrong"
                  color="highlight"
                >{`${record.catchCount} fish`}</Text>
              </>
            )}
          </Text>
        </View>
        {hasDetailLines && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Show less' : 'Show all details'}
            aria-expanded={isExpanded}
            color="primary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <IconButton icon="close" label="Close hotspot" onPress={onClose} />
      </Row>
      <ScrollView alwaysBounceVertical={false}>
        <HotspotDetails
          hotspot={hotspot}
          swim={swim}
          bed={bed}
          record={record}
          isExpanded={isExpanded}
        />
      </ScrollView>
      <Row style={styles.actions}>
        <IconButton
          icon="trash-can-outline"
          label="Delete hotspot"
          color="danger"
          onPress={confirmDelete}
          style={styles.deleteButton}
        />
        <Button
          label="Edit"
          variant="secondary"
          onPress={() => router.navigate(`/hotspots/${hotspot.id}`)}
          style={styles.editButton}
        />
        <PutRodHereButton hotspot={hotspot} style={layoutStyles.fill} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    // Keeps the side borders off the screen, so that only the rounded top edge shows.
    left: -SIZES.border,
    right: -SIZES.border,
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  actions: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  deleteButton: { width: SIZES.largeTouchTarget, height: SIZES.largeTouchTarget },
  editButton: { paddingHorizontal: SPACING.xl },
});
