import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option, OptionValue } from './options';

interface ChipGroupProps<Value extends OptionValue> {
  /** The accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  isScrollable?: boolean;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  isScrollable,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipRow>
  );
}
