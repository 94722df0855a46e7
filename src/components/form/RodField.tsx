import type { FieldValues } from 'react-hook-form';

import { ROD_NUMBERS } from '../../domain/entries/entryFields';
import { ChipField, type ChipFieldProps } from './ChipField';

export const ROD_OPTIONS = ROD_NUMBERS.map((rodNo) => ({
  value: rodNo,
  label: String(rodNo),
  'aria-label': `Rod ${rodNo}`,
}));

export function RodField<Values extends FieldValues>(
  props: Omit<ChipFieldProps<Values, number>, 'label' | 'options'>,
) {
  return <ChipField {...props} label="Rod" options={ROD_OPTIONS} />;
}
