import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { HOTSPOT_TYPE_LABELS } from '../../data/labels';
import { ANGLE_RANGE_DEG, WRAPS_RANGE, type PolarPosition } from '../../domain/geometry/position';
import { HOTSPOT_TYPES, hotspotSchema, type Hotspot } from '../../domain/hotspots/hotspot';
import { createUniqueLabel, suggestHotspotLabel } from '../../domain/hotspots/suggestHotspotLabel';
import { clampToRange } from '../../domain/numbers/range';
import { useBedSampler } from '../../hooks/useBedSampler';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { SwimSurvey } from '../../hooks/useSwimSurvey';
import { getHotspotRecord } from '../../services/database/hotspotRepository';
import { saveRow } from '../../services/database/rows';
import { ChipField } from '../form/ChipField';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { TextField } from '../form/TextField';
import { FormScreen } from '../ui/FormScreen';
import { MoreDetails } from '../ui/MoreDetails';
import { ClipField } from './ClipField';
import { describeHotspotDeletion } from './describeHotspot';
import { HOTSPOT_ICONS } from './hotspotIcons';
import { HotspotPreview } from './HotspotPreview';
import { PositionSteppers } from './PositionSteppers';

const TYPE_OPTIONS = HOTSPOT_TYPES.map((type) => ({
  value: type,
  label: HOTSPOT_TYPE_LABELS[type],
  icon: HOTSPOT_ICONS[type],
}));
const COMMON_LABELS = [
  'Bar',
  'Plateau',
  'Hole',
  'Gully',
  'Drop-off',
  'Clear spot',
  'Weed edge',
  'Margin',
];

interface HotspotFormProps {
  survey: SwimSurvey;
  /** A stored hotspot, or prefilled values without an `id`, whose position may be out of range. */
  initialValues: Partial<Hotspot> & PolarPosition;
}

export function HotspotForm({ survey, initialValues }: HotspotFormProps) {
  const { swim, readings, hotspots } = survey;
  const { id: storedId, landmark, rodClipWraps, spodClipWraps, note } = initialValues;
  const { createId } = useServices();
  const { writeDiary } = useStores();
  const sampleBed = useBedSampler(readings, swim.wrapLengthM);
  const [isLabelSuggested, setIsLabelSuggested] = useState(!initialValues.label);

  function getSuggestedLabel(position: PolarPosition): string {
    return createUniqueLabel(suggestHotspotLabel(sampleBed(position).bottom), hotspots);
  }

  const initialPosition = {
    angleDeg: clampToRange(initialValues.angleDeg, ANGLE_RANGE_DEG),
    wraps: clampToRange(initialValues.wraps, WRAPS_RANGE),
  };
  const form = useDiaryForm({
    schema: hotspotSchema,
    initialValues: {
      ...initialValues,
      ...initialPosition,
      id: storedId ?? createId(),
      swimId: swim.id,
      label: initialValues.label || getSuggestedLabel(initialPosition),
    },
    onSave: (values) => writeDiary((database) => saveRow(database, 'hotspots', values)),
  });
  const { control, setValue } = form;
  const [type, angleDeg, wraps] = useWatch({
    control,
    name: ['type', 'angleDeg', 'wraps'],
  });
  const position = { angleDeg, wraps };
  const bed = sampleBed(position);
  const otherHotspots = hotspots.filter(({ id }) => id !== storedId);

  function moveHotspot(nextPosition: PolarPosition) {
    setValue('angleDeg', nextPosition.angleDeg, { shouldDirty: true });
    setValue('wraps', nextPosition.wraps, { shouldDirty: true });
    if (isLabelSuggested) setValue('label', getSuggestedLabel(nextPosition), { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={storedId ? 'Edit hotspot' : 'New hotspot'}
      subtitle={swim.name}
      headerAction={
        storedId ? (
          <DeleteRowButton
            form={form}
            tableName="hotspots"
            id={storedId}
            noun="hotspot"
            getMessage={(database) => describeHotspotDeletion(getHotspotRecord(database, storedId))}
          />
        ) : null
      }
      preview={
        <HotspotPreview swim={swim} readings={readings} position={position} type={type} bed={bed} />
      }
    >
      <PositionSteppers
        swim={swim}
        value={position}
        unclampedValue={initialValues}
        onChange={moveHotspot}
      />
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder="Name this spot"
        suggestions={COMMON_LABELS.map((label) => createUniqueLabel(label, otherHotspots))}
        onValueChange={() => setIsLabelSuggested(false)}
      />
      <ChipField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <MoreDetails isInitiallyExpanded={Boolean(landmark || rodClipWraps || spodClipWraps || note)}>
        <TextField
          control={control}
          name="landmark"
          label="Landmark"
          placeholder="The pylon; its red light at night"
          hint="What to aim at for this spot, by day and by night."
        />
        <ClipField
          control={control}
          name="rodClipWraps"
          label="Rod clip"
          swim={swim}
          markerWraps={wraps}
          sinkDepthM={bed.depthM}
        />
        <ClipField
          control={control}
          name="spodClipWraps"
          label="Spod clip"
          swim={swim}
          markerWraps={wraps}
          sinkDepthM={null}
        />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="How it feels, when it fishes"
          multiline
        />
      </MoreDetails>
    </FormScreen>
  );
}
