import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, RADII, SIZES, SPACING } from '../../../constants/theme';
import type { RigTemplate } from '../../../domain/rigs/rigTemplate';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../hooks/useTheme';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RigThumbnail } from '../diagram/RigThumbnail';

const TILE_WIDTH = 132;
const TILE_STRIDE = TILE_WIDTH + SPACING.sm;
const INITIAL_TILE_COUNT = 4;

interface RigTemplatePickerProps {
  templates: readonly RigTemplate[];
  selectedId: string | null;
  /** A press on the selected template passes null. */
  onSelect: (templateId: string | null) => void;
}

function openRigBox() {
  router.navigate('/rigs');
}

export function RigTemplatePicker({ templates, selectedId, onSelect }: RigTemplatePickerProps) {
  const listRef = useRef<FlatList<RigTemplate>>(null);
  const { size, onLayout } = useLayoutSize();
  const selectedIndex = templates.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (size === null || selectedIndex < 0) return;
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [size, selectedIndex]);

  if (templates.length === 0)
    return (
      <RowGroup>
        <ListRow
          aria-label="Open rig box"
          title="Open rig box"
          subtitle="Build a rig once, then pick it here"
          leading={<IconTile icon="toolbox-outline" />}
          onPress={openRigBox}
        />
      </RowGroup>
    );
  return (
    <Column gap="md">
      <SectionHeader title="Your rigs" action={{ label: 'Open rig box', onPress: openRigBox }} />
      <FlatList
        ref={listRef}
        role="radiogroup"
        aria-label="Your rigs"
        horizontal
        data={templates}
        initialNumToRender={INITIAL_TILE_COUNT}
        getItemLayout={(_, index) => ({
          index,
          length: TILE_STRIDE,
          offset: GUTTER + index * TILE_STRIDE,
        })}
        renderItem={({ item }) => (
          <TemplateTile
            template={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id === selectedId ? null : item.id)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onLayout={onLayout}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Column>
  );
}

interface TemplateTileProps {
  template: RigTemplate;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateTile({ template, isSelected, onPress }: TemplateTileProps) {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={template.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, tileColors]}
    >
      <RigThumbnail rig={template} width="100%" />
      <Text variant="secondaryStrong" align="center" numberOfLines={2}>
        {template.name}
      </Text>
      {isSelected && (
        <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
          <Icon name="check" size={SIZES.iconSmall} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
  listContent: { paddingLeft: GUTTER, paddingRight: GUTTER - SPACING.sm },
  tile: {
    flexGrow: 1,
    width: TILE_WIDTH,
    gap: SPACING.xs,
    marginRight: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  checkMark: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    padding: SIZES.border,
    borderRadius: RADII.pill,
  },
});
