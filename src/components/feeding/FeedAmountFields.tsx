import { useWatch, type Control } from 'react-hook-form';

import { FEED_CAST_NOUNS } from '../../data/feedingMethods';
import {
  FEED_CAST_COUNT_RANGE,
  FEED_QUANTITY_RANGE_KG,
  type FeedingEntry,
  type FeedingMethod,
} from '../../domain/entries/feedingEntry';
import { createPlainNotation } from '../../domain/units/numberNotation';
import { NumberField } from '../form/NumberField';
import { WeightField } from '../form/WeightField';

export function FeedAmountFields({ control }: { control: Control<FeedingEntry> }) {
  const method: FeedingMethod | null = useWatch({ control, name: 'method' });
  return (
    <>
      <NumberField
        control={control}
        name="feedCastCount"
        label="How many"
        range={FEED_CAST_COUNT_RANGE}
        notation={createPlainNotation(FEED_CAST_NOUNS[method ?? 'other'].plural)}
      />
      <WeightField
        control={control}
        name="quantityKg"
        label="Quantity"
        range={FEED_QUANTITY_RANGE_KG}
      />
    </>
  );
}
