import { StyleSheet, View } from 'react-native';

import { GUTTER, SIZES, SPACING } from '../../constants/theme';
import type { Reading } from '../../domain/readings/reading';
import type { Swim } from '../../domain/venues/swim';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import { useSetting } from '../../hooks/useSetting';
import { describeReading } from '../readings/describeReading';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Describes the swim's last reading; a press marks it as a hotspot. */
export function LastReadingLine({ reading, swim }: { reading: Reading | null; swim: Swim }) {
  const lengthUnit = useSetting('lengthUnit');
  const isLeftHanded = useSetting('isLeftHanded');
  if (reading === null) {
    return (
      <View style={styles.line}>
        <Text
          variant="secondary"
          color="textMuted"
          align="center"
          numberOfLines={2}
          style={layoutStyles.fill}
        >
          {swim.landmark === null
            ? '0° is straight at your landmark'
            : `0° is your landmark: ${swim.landmark}`}
        </Text>
      </View>
    );
  }

  const { angleDeg, wraps } = reading;
  const text = `Last: ${describeReading(reading, swim, lengthUnit)}`;
  return (
    <Touchable
      aria-label={`${text}. Mark as hotspot`}
      onPress={() => openNewHotspotForm(swim.id, { angleDeg, wraps })}
      style={[styles.line, isLeftHanded && styles.mirrored]}
    >
      <Text
        variant="secondary"
        color="textMuted"
        align={isLeftHanded ? 'right' : 'left'}
        style={layoutStyles.fill}
      >
        {text}
      </Text>
      <IconTile icon="map-marker-plus" accent="hotspot" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.largeTouchTarget,
    paddingHorizontal: GUTTER,
  },
  mirrored: { flexDirection: 'row-reverse' },
});
