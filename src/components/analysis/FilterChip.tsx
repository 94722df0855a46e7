import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '../ui/Chip';
import type { Option, OptionValue } from '../ui/options';
import { OptionSheet } from '../ui/OptionSheet';

interface FilterChipProps<Value extends OptionValue> {
  title: string;
  /** The first option applies no filter. */
  options: readonly Option<Value>[];
  value: Value;
  /** Defaults to the label of the selected option. */
  label?: string;
  /** A shorter text to show while no filter is applied. */
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Value) => void;
}

export function FilterChip<Value extends OptionValue>({
  label,
  placeholder,
  style,
  ...sheetProps
}: FilterChipProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  const isApplied = selectedOption !== options[0];
  const chipLabel = label ?? selectedOption.label;
  return (
    <>
      <Chip
        label={isApplied ? chipLabel : (placeholder ?? chipLabel)}
        aria-label={`${title}: ${chipLabel}`}
        isSelected={isApplied}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
