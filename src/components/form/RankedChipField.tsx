import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, useWindowDimensions, type ViewStyle } from 'react-native';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import type { Option } from '../ui/options';
import type { BoundFieldProps } from './BoundFieldProps';

/** With the More chip, these fill whole rows of two or three columns. */
const COLLAPSED_OPTION_COUNT = 5;
/** The share of a row that is left after the gaps between its chips. */
const USABLE_WIDTH_PERCENT = 90;

interface RankedChipFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values, string>,
  'hint'
> {
  /** The likeliest first. */
  options: readonly Option<string>[];
  /** At the default font size; larger text gets fewer columns. */
  columnCount: 2 | 3;
  /** The accessibility label of the More chip. */
  expandLabel: string;
}

/** A required choice in a grid that shows the first options, and the rest on request. */
export function RankedChipField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  columnCount,
  expandLabel,
}: RankedChipFieldProps<Values>) {
  const {
    field: { value: selectedValue, onChange },
    fieldState,
  } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  if (!isExpanded && selectedIndex >= COLLAPSED_OPTION_COUNT) setIsExpanded(true);
  const visibleOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);
  const chipStyle: ViewStyle = {
    flexGrow: 1,
    flexBasis: `${(USABLE_WIDTH_PERCENT / columnCount) * fontScale}%`,
  };

  function expandOptions() {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label={label}>
        {visibleOptions.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            style={chipStyle}
          />
        ))}
        {!isExpanded && (
          <Chip
            label="More"
            aria-label={expandLabel}
            trailingIcon="chevron-down"
            onPress={expandOptions}
            style={chipStyle}
          />
        )}
      </ChipRow>
    </Field>
  );
}
