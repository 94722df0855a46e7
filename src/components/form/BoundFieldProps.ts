import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to the form value `name`, whose type is `Value`. */
export interface BoundFieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string | null;
}
