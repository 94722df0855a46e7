import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../ui/Chip';
import type { Option, OptionValue } from '../ui/options';
import { OptionSheet } from '../ui/OptionSheet';

/** Keeps the next chip in view beside a long venue name. */
const MAX_CHIP_WIDTH = 264;

interface FilterChipProps<Value extends OptionValue> {
  title: string;
  /** The first option applies no filter. */
  options: readonly Option<Value>[];
  value: Value;
  /** Defaults to the label of the selected option. */
  label?: string;
  onChange: (value: Value) => void;
}

export function FilterChip<Value extends OptionValue>({
  label,
  ...sheetProps
}: FilterChipProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  const chipLabel = label ?? selectedOption.label;
  return (
    <>
      <Chip
        label={chipLabel}
        aria-label={`${title}: ${chipLabel}`}
        isSelected={selectedOption !== options[0]}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: MAX_CHIP_WIDTH } });
