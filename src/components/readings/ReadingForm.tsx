import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import {
  readingSchema,
  SINK_DURATION_RANGE_SECONDS,
  type Reading,
} from '../../domain/readings/reading';
import { CAST_ANGLE_STEP_DEG, CAST_DISTANCE_STEP_WRAPS } from '../../domain/readings/stepScales';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { formatLength } from '../../domain/units/formatLength';
import { createPlainNotation } from '../../domain/units/numberNotation';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { FormScreen } from '../ui/FormScreen';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { BottomPicker } from './BottomPicker';
import { DepthStepper } from './DepthStepper';
import { DirectionStepper } from './DirectionStepper';
import { DistanceStepper } from './DistanceStepper';
import { openHotspotFormAtReading } from './openHotspotFormAtReading';
import { SwimPreview } from './SwimPreview';

const PREVIEW_HEIGHT = 140;
const SECONDS_NOTATION = createPlainNotation('s');

export function ReadingForm({ reading, swim }: { reading: Reading; swim: Swim }) {
  const { clock } = useServices();
  const { writeDiary } = useStores();
  const lengthUnit = useSetting('lengthUnit');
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
      subtitle={`${formatDayAndTime(reading.createdAt, clock.getTimestamp())} · ${swim.name}`}
      headerAction={
        <DeleteRowButton form={form} tableName="readings" id={reading.id} noun="reading" />
      }
    >
      <Card hasPadding={false}>
        <View style={styles.preview}>
          <SwimPreview swim={swim} angleDeg={angleDeg.value} wraps={wraps.value} />
        </View>
        <Row style={styles.previewCaption}>
          <View accessible style={layoutStyles.fill}>
            <Text variant="stat">{formatLength(wraps.value * swim.wrapLengthM, lengthUnit)}</Text>
            <Text variant="secondary" color="textMuted">
              from the swim
            </Text>
          </View>
          <Button
            label="Mark as hotspot"
            icon="map-marker-plus"
            variant="secondary"
            isCompact
            onPress={() => openHotspotFormAtReading(form.getValues())}
            style={layoutStyles.shrink}
          />
        </Row>
      </Card>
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
          hint="Clear this once you have checked the depth with a float."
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

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
  previewCaption: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingBottom: SPACING.md },
});
