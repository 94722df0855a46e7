import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import type { BoundFieldProps } from './BoundFieldProps';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  leading,
}: BoundFieldProps<Values, boolean> & { leading?: ReactNode }) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow
        title={label}
        subtitle={hint}
        leading={leading}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
