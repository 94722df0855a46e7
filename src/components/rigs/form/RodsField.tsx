import { useController, type Control } from 'react-hook-form';

import { ROD_NUMBERS } from '../../../domain/entries/entryFields';
import type { RigEntryFormValues } from '../../../domain/rigs/rigEntryForm';
import { ROD_OPTIONS } from '../../form/RodField';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Field } from '../../ui/Field';

interface RodsFieldProps {
  control: Control<RigEntryFormValues>;
  isMultiple: boolean;
}

export function RodsField({ control, isMultiple }: RodsFieldProps) {
  const { field, fieldState } = useController({ control, name: 'rodNumbers' });
  const rodNumbers = field.value;

  function toggleRod(toggledRodNo: number) {
    if (rodNumbers.includes(toggledRodNo))
      return rodNumbers.filter((rodNo) => rodNo !== toggledRodNo);
    return ROD_NUMBERS.filter((rodNo) => rodNo === toggledRodNo || rodNumbers.includes(rodNo));
  }

  return (
    <Field label={isMultiple ? 'Rods' : 'Rod'} error={fieldState.error?.message}>
      <ChipRow>
        {ROD_OPTIONS.map(({ value: rodNo, ...chipProps }) => (
          <Chip
            key={rodNo}
            {...chipProps}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={rodNumbers.includes(rodNo)}
            onPress={() => field.onChange(isMultiple ? toggleRod(rodNo) : [rodNo])}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
