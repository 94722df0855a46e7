import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RIG_PALETTES } from '../../../constants/rigPalette';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { DIAGRAM_FORMAT, drawRig, type RigFormat } from '../../../domain/rigs/diagram/drawRig';
import { layOutLabels } from '../../../domain/rigs/diagram/layOutLabels';
import type { DrawableRig } from '../../../domain/rigs/diagram/resolveRigParts';
import { joinParts } from '../../../domain/text/joinParts';
import { useUnitSettings } from '../../../hooks/useSetting';
import { useTheme } from '../../../hooks/useTheme';
import { Card } from '../../ui/Card';
import { getPartLabels } from './getPartLabels';
import { RigLabelRow } from './RigLabelRow';
import { RigPicture } from './RigPicture';

const LABEL_ROW_HEIGHT = 2 * TYPOGRAPHY.caption.lineHeight + SPACING.md;

interface RigDiagramProps {
  rig: DrawableRig;
  format?: RigFormat;
}

/** The labels are text in rows above and below the picture, so they wrap and never collide. */
export function RigDiagram({ rig, format = DIAGRAM_FORMAT }: RigDiagramProps) {
  const palette = RIG_PALETTES[useTheme().colorScheme];
  const labels = getPartLabels(rig, useUnitSettings());
  const drawing = drawRig(rig, format);
  const topSlots = layOutLabels(drawing, 'top', rig.leader !== null);
  const bottomSlots = layOutLabels(drawing, 'bottom', rig.leader !== null);
  const callouts = [...topSlots, ...bottomSlots].map(({ callout }) => callout);
  const descriptions = Object.values(labels).map(({ title, detail }) =>
    joinParts([title, detail], ', '),
  );
  return (
    <Card hasPadding={false}>
      <View accessible role="img" aria-label={`Rig diagram: ${joinParts(descriptions, '; ')}`}>
        <LinearGradient
          colors={[palette.waterTop, palette.waterBottom]}
          style={StyleSheet.absoluteFill}
        />
        <RigLabelRow slots={topSlots} labels={labels} style={styles.topRow} />
        <RigPicture
          viewBox={drawing.viewBox}
          figures={[...drawing.bedFigures, ...callouts, ...drawing.layout.figures]}
        />
        <RigLabelRow
          slots={bottomSlots}
          labels={labels}
          style={[styles.bottomRow, { backgroundColor: palette.bed }]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: {
    alignItems: 'flex-end',
    minHeight: LABEL_ROW_HEIGHT,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  bottomRow: {
    minHeight: LABEL_ROW_HEIGHT,
    // The overlap hides the seam below a picture of fractional height.
    marginTop: -SIZES.border,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
