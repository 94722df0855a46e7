import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FONTS, GUTTER, RADII, SIZES, SPACING } from '../../constants/theme';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { joinParts } from '../../domain/text/joinParts';
import { formatLength } from '../../domain/units/formatLength';
import type { Swim } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { getBandColor } from './depthColors';

export const LEGEND_HEIGHT = SIZES.touchTarget + SPACING.sm;

const ZOOM_STEP_FACTOR = 1.7;
const LENGTH_UNIT_NAMES = { m: 'metres', ft: 'feet' };
/** LEGEND_HEIGHT holds the two lines up to this font scale. */
const TEXT_PROPS = { variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: 1.15 } as const;

interface MapLegendProps {
  swim: Swim;
  readingCount: number;
  /** Omitted while there is no relief. */
  levelsM?: readonly number[];
  exaggeration?: number;
  onZoom: (factor: number) => void;
}

/** The depth scale, between buttons that zoom with one hand. */
export function MapLegend({ swim, readingCount, levelsM, exaggeration, onZoom }: MapLegendProps) {
  const { colors } = useTheme();
  const lengthUnit = useSetting('lengthUnit');
  const ringUnit = swim.distanceMode === 'wraps' ? 'wraps' : LENGTH_UNIT_NAMES[lengthUnit];
  return (
    <Row style={styles.legend}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        color="textMuted"
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <View style={layoutStyles.fill}>
        {!levelsM && readingCount >= MIN_READINGS_FOR_RELIEF && (
          <Row accessible aria-busy style={styles.loading}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text {...TEXT_PROPS}>Building the relief…</Text>
          </Row>
        )}
        {levelsM && (
          <Row accessible testID="depth-scale" style={styles.scale}>
            <Text {...TEXT_PROPS}>{formatLength(levelsM[0], lengthUnit)}</Text>
            <View style={styles.ramp}>
              {levelsM.slice(1).map((levelM, index) => (
                <View
                  key={levelM}
                  style={[
                    layoutStyles.fill,
                    { backgroundColor: getBandColor(index, levelsM.length - 1) },
                  ]}
                />
              ))}
            </View>
            <Text {...TEXT_PROPS}>{formatLength(levelsM[levelsM.length - 1], lengthUnit)}</Text>
          </Row>
        )}
        <Text {...TEXT_PROPS} align="center" style={styles.caption}>
          {joinParts([
            `Rings in ${ringUnit}`,
            exaggeration !== undefined && `depth drawn ×${exaggeration}`,
          ])}
        </Text>
      </View>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        color="textMuted"
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { height: LEGEND_HEIGHT, paddingHorizontal: GUTTER },
  loading: { justifyContent: 'center', paddingBottom: SPACING.xs },
  scale: { padding: SPACING.xs },
  ramp: {
    flex: 1,
    height: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  caption: { fontFamily: FONTS.regular },
});
