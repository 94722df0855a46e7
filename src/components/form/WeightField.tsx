import type { FieldValues } from 'react-hook-form';

import { createWeightNotation } from '../../domain/units/numberNotation';
import { useSetting } from '../../hooks/useSetting';
import { NumberField, type NumberFieldProps } from './NumberField';

/** A weight stored in kg and typed in the weight unit; `lb_oz` has two inputs. */
export function WeightField<Values extends FieldValues>(
  props: Omit<NumberFieldProps<Values>, 'notation'>,
) {
  return <NumberField {...props} notation={createWeightNotation(useSetting('weightUnit'))} />;
}
