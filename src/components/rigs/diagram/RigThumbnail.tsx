import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { RIG_PALETTES } from '../../../constants/rigPalette';
import { RADII } from '../../../constants/theme';
import { drawRig, THUMBNAIL_FORMAT } from '../../../domain/rigs/diagram/drawRig';
import type { DrawableRig } from '../../../domain/rigs/diagram/resolveRigParts';
import { useTheme } from '../../../hooks/useTheme';
import { DeferredContent } from '../../ui/DeferredContent';
import { RigPicture } from './RigPicture';

interface RigThumbnailProps {
  rig: DrawableRig;
  width: DimensionValue;
}

export const RigThumbnail = memo(function RigThumbnail({ rig, width }: RigThumbnailProps) {
  const palette = RIG_PALETTES[useTheme().colorScheme];
  return (
    <LinearGradient
      colors={[palette.waterTop, palette.waterBottom]}
      style={[styles.thumbnail, { width }]}
    >
      <DeferredContent>
        <ThumbnailPicture rig={rig} />
      </DeferredContent>
    </LinearGradient>
  );
});

function ThumbnailPicture({ rig }: { rig: DrawableRig }) {
  const { viewBox, bedFigures, layout } = drawRig(rig, THUMBNAIL_FORMAT);
  return <RigPicture viewBox={viewBox} figures={[...bedFigures, ...layout.figures]} />;
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: RADII.tile, overflow: 'hidden' } });
