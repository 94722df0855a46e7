import { useFormContext, useWatch } from 'react-hook-form';

import type { Range } from '../../../domain/numbers/range';
import { getTackleUnits, type NumericComponentName } from '../../../domain/rigs/getTackleUnits';
import {
  BREAKING_STRAIN_RANGE_LB,
  HOOK_SIZE_RANGE,
  HOOKLINK_DIAMETER_RANGE_MM,
  HOOKLINK_LENGTH_RANGE_CM,
  LEAD_WEIGHT_RANGE_G,
  type RigComponents,
} from '../../../domain/rigs/rigComponents';
import { createDecimalNotation } from '../../../domain/units/numberNotation';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { useUnitSettings } from '../../../hooks/useSetting';
import { listComponentValues } from '../../../services/database/rigRepository';
import { NumberField } from '../../form/NumberField';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Column } from '../../ui/layout';

const MAX_SUGGESTION_COUNT = 8;

const FIELD_DEFINITIONS: Record<NumericComponentName, { label: string; range: Range }> = {
  hookSize: { label: 'Hook size', range: HOOK_SIZE_RANGE },
  hooklinkLengthCm: { label: 'Hooklink length', range: HOOKLINK_LENGTH_RANGE_CM },
  breakingStrainLb: { label: 'Breaking strain', range: BREAKING_STRAIN_RANGE_LB },
  hooklinkDiameterMm: { label: 'Diameter', range: HOOKLINK_DIAMETER_RANGE_MM },
  leadWeightG: { label: 'Lead or feeder weight', range: LEAD_WEIGHT_RANGE_G },
};

/** Typed in the angler's units, with the earlier values as chips in ascending order. */
export function RigNumberField({ name }: { name: NumericComponentName }) {
  const { control, setValue } = useFormContext<RigComponents>();
  const value = useWatch({ control, name });
  const notation = createDecimalNotation(getTackleUnits(useUnitSettings())[name]);
  const { label, range } = FIELD_DEFINITIONS[name];
  const earlierValues = useDiaryQuery(listComponentValues<NumericComponentName>, name)
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((a, b) => a - b);
  // Values that were typed in different units can round to the same text.
  const suggestionsByText = new Map(
    earlierValues.map((earlierValue) => [notation.formatValue(earlierValue), earlierValue]),
  );
  return (
    <Column gap="xs">
      <NumberField control={control} name={name} label={label} range={range} notation={notation} />
      {suggestionsByText.size > 0 && (
        <ChipRow isScrollable>
          {[...suggestionsByText].map(([text, suggestion]) => (
            <Chip
              key={text}
              label={text}
              aria-label={`${label} ${text}`}
              isSelected={value !== null && notation.formatValue(value) === text}
              onPress={() =>
                setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
