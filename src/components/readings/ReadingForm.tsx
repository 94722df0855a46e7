import { useController, useWatch } from 'react-hook-form';

import {
  readingSchema,
  SINK_DURATION_RANGE_SECONDS,
  type Reading,
} from '../../domain/readings/reading';
import { CAST_ANGLE_STEP_DEG, CAST_DISTANCE_STEP_WRAPS } from '../../domain/readings/stepScales';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { createDecimalNotation } from '../../domain/units/numberNotation';
import type { Swim } from '../../domain/venues/swim';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/FormScreen';
import { Column } from '../ui/layout';
import { BottomPicker } from './BottomPicker';
import { DepthStepper } from './DepthStepper';
import { DirectionStepper } from './DirectionStepper';
import { DistanceStepper } from './DistanceStepper';
import { ReadingPositionCard } from './ReadingPositionCard';

const SECONDS_NOTATION = createDecimalNotation({ symbol: 's', factor: 1, maxFractionDigits: 1 });

export function ReadingForm({ reading, swim }: { reading: Reading; swim: Swim }) {
  const now = useCurrentTimestamp();
  const { writeDiary } = useStores();
  const form = useDiaryForm({
    schema: readingSchema,
    initialValues: reading,
    onSave: (values) => writeDiary((database) => saveRow(database, 'readings', values)),
  });
  const { control } = form;
  const { field: angleDeg } = useController({ control, name: 'angleDeg' });
  const { field: wraps } = useController({ control, name: 'wraps' });
  const { field: depthM } = useController({ control, name: 'depthM' });
  const { field: bottom } = useController({ control, name: 'bottom' });
  const isApproximate = useWatch({ control, name: 'sinkDurationSeconds' }) !== null;

  return (
    <FormScreen
      form={form}
      title="Edit reading"
      subtitle={`${formatDayAndTime(reading.createdAt, now)} · ${swim.name}`}
      headerAction={
        <DeleteRowButton form={form} tableName="readings" id={reading.id} noun="reading" />
      }
    >
      <ReadingPositionCard
        swim={swim}
        position={{ angleDeg: angleDeg.value, wraps: wraps.value }}
      />
      <Column>
        <DirectionStepper
          value={angleDeg.value}
          step={CAST_ANGLE_STEP_DEG}
          onChange={angleDeg.onChange}
        />
        <DistanceStepper
          swim={swim}
          value={wraps.value}
          stepWraps={CAST_DISTANCE_STEP_WRAPS}
          onChange={wraps.onChange}
        />
        <DepthStepper
          value={depthM.value}
          isApproximate={isApproximate}
          onChange={depthM.onChange}
        />
      </Column>
      <Field label="Bottom">
        <BottomPicker value={bottom.value} isSingleRow onChange={bottom.onChange} />
      </Field>
      {reading.sinkDurationSeconds !== null && (
        <NumberField
          control={control}
          name="sinkDurationSeconds"
          label="Count-down"
          hint="Clear this once a float confirms the depth."
          range={SINK_DURATION_RANGE_SECONDS}
          notation={SECONDS_NOTATION}
        />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="How the lead felt"
        multiline
      />
    </FormScreen>
  );
}
