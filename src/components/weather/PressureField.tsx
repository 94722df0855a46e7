import { useController, type Control } from 'react-hook-form';

import { PRESSURE_RANGE_HPA, type WeatherEntry } from '../../domain/entries/weatherEntry';
import { createPlainNotation } from '../../domain/units/numberNotation';
import { NumberField } from '../form/NumberField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Column } from '../ui/layout';

const PRESSURE_NOTATION = createPlainNotation('hPa');

interface PressureFieldProps {
  control: Control<WeatherEntry>;
  hint: string | null;
  previousPressureHpa: number | undefined;
}

/** `previousPressureHpa` is never prefilled: an unread barometer would count as a steady trend. */
export function PressureField({ control, hint, previousPressureHpa }: PressureFieldProps) {
  const { field } = useController({ control, name: 'pressureHpa' });
  return (
    <Column gap="xs">
      <NumberField
        control={control}
        name="pressureHpa"
        label="Pressure"
        hint={hint}
        range={PRESSURE_RANGE_HPA}
        notation={PRESSURE_NOTATION}
      />
      {previousPressureHpa !== undefined && (
        <ChipRow>
          <Chip
            label={`Still ${PRESSURE_NOTATION.formatValue(previousPressureHpa)}`}
            icon="equal"
            isSelected={field.value === previousPressureHpa}
            onPress={() => field.onChange(previousPressureHpa)}
          />
        </ChipRow>
      )}
    </Column>
  );
}
