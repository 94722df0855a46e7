import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import {
  calibrationSchema,
  getSinkRateMPerSecond,
  SINK_RATE_DISPLAY_UNITS,
} from '../../domain/readings/countdown';
import { DEPTH_RANGE_M } from '../../domain/readings/reading';
import { SINK_RATE_RANGE_M_PER_SECOND } from '../../domain/settings/settings';
import { createDecimalNotation } from '../../domain/units/numberNotation';
import { LENGTH_DISPLAY_UNITS } from '../../domain/units/units';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { saveSettings } from '../../services/database/settingsRepository';
import { NumberField } from '../form/NumberField';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { CountdownButton } from './CountdownButton';

export function CalibrationForm() {
  const { writeDiary } = useStores();
  const lengthUnit = useSetting('lengthUnit');
  const storedRateMPerSecond = useSetting('sinkRateMPerSecond');
  const form = useDiaryForm({
    schema: calibrationSchema,
    initialValues: { sinkRateMPerSecond: storedRateMPerSecond ?? undefined },
    onSave: ({ sinkRateMPerSecond }) =>
      writeDiary((database) => saveSettings(database, { sinkRateMPerSecond })),
  });
  const { control, setValue } = form;
  const knownDepthM = useWatch({ control, name: 'knownDepthM' });
  const { field: sinkDuration } = useController({ control, name: 'sinkDurationSeconds' });
  const measuredRateMPerSecond = getSinkRateMPerSecond(knownDepthM, sinkDuration.value);

  useEffect(() => {
    if (measuredRateMPerSecond === null) return;
    setValue('sinkRateMPerSecond', measuredRateMPerSecond, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, [measuredRateMPerSecond, setValue]);

  return (
    <FormScreen form={form} title="Calibrate count-down">
      <Notice message="Time one cast to a depth you know. Repeat when you change lead or line." />
      <NumberField
        control={control}
        name="knownDepthM"
        label="Known depth"
        range={DEPTH_RANGE_M}
        notation={createDecimalNotation(LENGTH_DISPLAY_UNITS[lengthUnit])}
      />
      <Field label="Time to sink">
        <CountdownButton
          value={sinkDuration.value}
          onChange={sinkDuration.onChange}
          style={styles.countdownButton}
        />
      </Field>
      <NumberField
        control={control}
        name="sinkRateMPerSecond"
        label="Sink rate"
        hint="Worked out from your cast, or type your own."
        range={SINK_RATE_RANGE_M_PER_SECOND}
        notation={createDecimalNotation(SINK_RATE_DISPLAY_UNITS[lengthUnit])}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ countdownButton: { minHeight: 2 * SIZES.touchTarget } });
