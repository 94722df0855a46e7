import { useFormContext, useWatch } from 'react-hook-form';

import { RIG_PATTERN_GUIDES } from '../../../data/rigPatterns';
import { RIG_PATTERNS, type RigComponents } from '../../../domain/rigs/rigComponents';
import type { Discipline } from '../../../domain/session/session';
import { ChipField } from '../../form/ChipField';

/** Offers the patterns of `discipline`, and the selected one. It changes no other component. */
export function RigPatternField({ discipline }: { discipline: Discipline }) {
  const { control } = useFormContext<RigComponents>();
  const selectedPattern = useWatch({ control, name: 'pattern' });
  const options = RIG_PATTERNS.filter(
    (pattern) =>
      pattern === selectedPattern || RIG_PATTERN_GUIDES[pattern].discipline === discipline,
  ).map((pattern) => {
    const { label } = RIG_PATTERN_GUIDES[pattern];
    // "Paternoster" and "Method feeder" are also options of other fields.
    return { value: pattern, label, 'aria-label': `${label} pattern` };
  });
  return (
    <ChipField control={control} name="pattern" label="Pattern" options={options} isOptional />
  );
}
