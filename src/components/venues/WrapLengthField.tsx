import { useController, type FieldValues } from 'react-hook-form';

import { createDecimalNotation } from '../../domain/units/numberNotation';
import { LENGTH_DISPLAY_UNITS } from '../../domain/units/units';
import { WRAP_LENGTH_RANGE_M } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import type { BoundFieldProps } from '../form/BoundFieldProps';
import { NumberField } from '../form/NumberField';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/layout';

const PRESET_OPTIONS = [
  { value: 3.6576, label: '12 ft', 'aria-label': '12 ft sticks' },
  { value: 3, label: '3 m', 'aria-label': '3 m sticks' },
  { value: 2, label: '2 m', 'aria-label': '2 m sticks' },
];

/** A wrap length stored in metres: typed in the length unit, or chosen from the presets. */
export function WrapLengthField<Values extends FieldValues>(
  props: BoundFieldProps<Values, number | null>,
) {
  const { field } = useController({ control: props.control, name: props.name });
  const notation = createDecimalNotation(LENGTH_DISPLAY_UNITS[useSetting('lengthUnit')]);
  // Compared as displayed, because a typed 12 ft is stored as 3.6575999 m.
  const selectedPreset = PRESET_OPTIONS.find(
    ({ value }) => notation.formatValue(value) === notation.formatValue(field.value),
  );
  return (
    <Column gap="xs">
      <NumberField {...props} range={WRAP_LENGTH_RANGE_M} notation={notation} />
      <ChipGroup
        label="Common stick spacings"
        options={PRESET_OPTIONS}
        value={selectedPreset?.value ?? null}
        onChange={field.onChange}
      />
    </Column>
  );
}
