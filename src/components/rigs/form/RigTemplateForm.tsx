import { router } from 'expo-router';
import { FormProvider, useWatch, type Control } from 'react-hook-form';

import { COMPACT_DIAGRAM_FORMAT, DIAGRAM_FORMAT } from '../../../domain/rigs/diagram/drawRig';
import { rigTemplateSchema, type RigTemplate } from '../../../domain/rigs/rigTemplate';
import { useDiaryForm } from '../../../hooks/useDiaryForm';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { saveRow } from '../../../services/database/rows';
import { ChipField } from '../../form/ChipField';
import { DeleteRowButton } from '../../form/DeleteRowButton';
import { TextField } from '../../form/TextField';
import { DISCIPLINE_OPTIONS } from '../../session/disciplineOptions';
import { FormScreen } from '../../ui/FormScreen';
import { RigDiagram } from '../diagram/RigDiagram';
import { RigChoiceField } from './RigChoiceField';
import { RigNumberField } from './RigNumberField';
import { RigPatternField } from './RigPatternField';
import { RigTextField } from './RigTextField';

const DELETE_MESSAGE =
  'The rig and its record leave your box. Sessions and catches stay as you logged them.';

interface RigTemplateFormProps {
  /** Without an `id`, the form creates a template. */
  initialValues: Partial<RigTemplate>;
  /** Leaves the form after the save; the default navigates back. */
  onSaved?: (template: RigTemplate) => void;
}

export function RigTemplateForm({ initialValues, onSaved }: RigTemplateFormProps) {
  const { clock, createId } = useServices();
  const { writeDiary } = useStores();
  const form = useDiaryForm({
    schema: rigTemplateSchema,
    initialValues: { id: createId(), createdAt: clock.getTimestamp(), ...initialValues },
    onSave: (values) => writeDiary((database) => saveRow(database, 'rigTemplates', values)),
    onSaved,
  });
  const { control } = form;
  const discipline = useWatch({ control, name: 'discipline' });
  const savedId = initialValues.id;
  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={savedId ? 'Edit rig' : 'New rig'}
        preview={<TemplateDiagram control={control} />}
        headerAction={
          savedId !== undefined && (
            <DeleteRowButton
              form={form}
              tableName="rigTemplates"
              id={savedId}
              noun="rig"
              getMessage={() => DELETE_MESSAGE}
              onDeleted={() => router.dismissTo('/rigs')}
            />
          )
        }
      >
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="What you call this rig"
        />
        <ChipField control={control} name="discipline" label="Style" options={DISCIPLINE_OPTIONS} />
        <RigPatternField discipline={discipline} />
        <RigChoiceField name="presentation" />
        <RigTextField name="hookPattern" discipline={discipline} />
        <RigNumberField name="hookSize" />
        <RigChoiceField name="hookBarb" />
        <RigTextField name="hooklink" discipline={discipline} />
        <RigNumberField name="hooklinkLengthCm" />
        <RigNumberField name="breakingStrainLb" />
        <RigNumberField name="hooklinkDiameterMm" />
        <RigChoiceField name="leadSystem" />
        <RigChoiceField name="leadType" />
        <RigNumberField name="leadWeightG" />
        <RigTextField name="leader" discipline={discipline} />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="How you tie it, when it works"
          multiline
        />
      </FormScreen>
    </FormProvider>
  );
}

function TemplateDiagram({ control }: { control: Control<RigTemplate> }) {
  const rig = useWatch({ control, compute: (values) => values });
  return (
    <RigDiagram rig={rig} format={useIsCompactWindow() ? COMPACT_DIAGRAM_FORMAT : DIAGRAM_FORMAT} />
  );
}
