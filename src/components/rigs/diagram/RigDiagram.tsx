import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RIG_PALETTES } from '../../../constants/rigPalette';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { drawCallouts, getLabelRows } from '../../../domain/rigs/diagram/drawCallouts';
import { DIAGRAM_FORMAT, drawRig, type RigFormat } from '../../../domain/rigs/diagram/drawRig';
import type { PartName } from '../../../domain/rigs/diagram/layOutRig';
import type { DrawableRig } from '../../../domain/rigs/diagram/resolveRigParts';
import { joinParts } from '../../../domain/text/joinParts';
import { useUnitSettings } from '../../../hooks/useSetting';
import { useTheme } from '../../../hooks/useTheme';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { getPartLabels, type PartLabel } from './getPartLabels';
import { RigPicture } from './RigPicture';

interface RigDiagramProps {
  rig: DrawableRig;
  format?: RigFormat;
}

/** The labels are text in columns above and below the picture, so they wrap and never collide. */
export function RigDiagram({ rig, format = DIAGRAM_FORMAT }: RigDiagramProps) {
  const palette = RIG_PALETTES[useTheme().colorScheme];
  const labels = getPartLabels(rig, useUnitSettings());
  const drawing = drawRig(rig, format);
  const rows = getLabelRows(drawing, rig.leader !== null);
  const descriptions = Object.values(labels).map(({ title, detail }) =>
    joinParts([title, detail], ', '),
  );

  function renderColumn(partName: PartName | null, index: number) {
    return (
      <View key={index} style={styles.column}>
        {partName && <Label {...labels[partName]} />}
      </View>
    );
  }

  return (
    <Card hasPadding={false}>
      <View accessible role="img" aria-label={`Rig diagram: ${joinParts(descriptions, '; ')}`}>
        <LinearGradient
          colors={[palette.waterTop, palette.waterBottom]}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.topRow}>{rows.top.map(renderColumn)}</View>
        <RigPicture
          viewBox={drawing.viewBox}
          figures={[...drawing.figures, ...drawCallouts(drawing, rows)]}
        />
        <View style={[styles.bottomRow, { backgroundColor: palette.bed }]}>
          {rows.bottom.map(renderColumn)}
        </View>
      </View>
    </Card>
  );
}

function Label({ title, detail }: PartLabel) {
  return (
    <>
      <Text variant="caption" align="center" numberOfLines={2}>
        {title}
      </Text>
      {detail !== '' && (
        <Text variant="caption" color="textMuted" align="center" style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: 2 * TYPOGRAPHY.caption.lineHeight + SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  // The overlap hides the seam below a picture of fractional height.
  bottomRow: {
    flexDirection: 'row',
    marginTop: -SIZES.border,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  column: { flex: 1, paddingHorizontal: SPACING.xs },
  detail: { fontFamily: TYPOGRAPHY.secondary.fontFamily },
});
