import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { WIND_STRENGTH_LABELS } from '../../data/weather';
import { WIND_STRENGTHS, type WeatherEntry } from '../../domain/entries/weatherEntry';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

/** A column of chips, as high as the compass beside it. */
export function WindStrengthField({
  control,
  hint,
}: {
  control: Control<WeatherEntry>;
  hint: string | null;
}) {
  const { field } = useController({ control, name: 'windStrength' });
  return (
    <Field label="Strength" hint={hint}>
      <View role="radiogroup" aria-label="Wind strength">
        {WIND_STRENGTHS.map((strength) => (
          <Chip
            key={strength}
            role="radio"
            label={WIND_STRENGTH_LABELS[strength]}
            isSelected={strength === field.value}
            onPress={() => field.onChange(strength === field.value ? null : strength)}
          />
        ))}
      </View>
    </Field>
  );
}
