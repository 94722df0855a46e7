import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { SKY_LABELS } from '../../data/weather';
import {
  SKY_CONDITIONS,
  type SkyCondition,
  type WeatherEntry,
} from '../../domain/entries/weatherEntry';
import { useTheme } from '../../hooks/useTheme';
import { Field } from '../ui/Field';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SKY_ICONS: Record<SkyCondition, IconName> = {
  clear: 'weather-sunny',
  cloudy: 'weather-cloudy',
  rain: 'weather-pouring',
  fog: 'weather-fog',
  snow: 'weather-snowy',
};

export function SkyField({
  control,
  hint,
}: {
  control: Control<WeatherEntry>;
  hint: string | null;
}) {
  const { colors } = useTheme();
  const flexBasis = SIZES.largeTouchTarget * useWindowDimensions().fontScale;
  const { field, fieldState } = useController({ control, name: 'sky' });
  return (
    <Field label="Sky" hint={hint} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label="Sky" style={styles.tiles}>
        {SKY_CONDITIONS.map((sky) => {
          const isSelected = sky === field.value;
          const foreground = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={sky}
              role="radio"
              aria-label={SKY_LABELS[sky]}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? null : sky)}
              style={[
                styles.tile,
                { flexBasis, backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
              ]}
            >
              <Icon name={SKY_ICONS[sky]} size={SIZES.iconLarge} color={foreground} />
              <Text variant="secondaryStrong" color={foreground}>
                {SKY_LABELS[sky]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', paddingVertical: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});
