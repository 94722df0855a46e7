import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import type { Option, OptionValue } from '../ui/options';
import type { BoundFieldProps } from './BoundFieldProps';

export interface ChipFieldProps<
  Values extends FieldValues,
  Value extends OptionValue,
> extends BoundFieldProps<Values, OptionValue> {
  options: readonly Option<Value>[];
  /** A tap on the selected chip clears the value. */
  isOptional?: boolean;
  isScrollable?: boolean;
  /** Called when the angler, rather than the code, has changed the value. */
  onValueChange?: (value: Value | null) => void;
}

export function ChipField<Values extends FieldValues, Value extends OptionValue>({
  control,
  name,
  label,
  hint,
  isOptional,
  onValueChange,
  ...groupProps
}: ChipFieldProps<Values, Value>) {
  const {
    field: { value: selectedValue, onChange },
    fieldState,
  } = useController({ control, name });

  function selectValue(value: Value) {
    const nextValue = isOptional && value === selectedValue ? null : value;
    onChange(nextValue);
    onValueChange?.(nextValue);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup<Value>
        {...groupProps}
        label={label}
        value={selectedValue}
        onChange={selectValue}
      />
    </Field>
  );
}
