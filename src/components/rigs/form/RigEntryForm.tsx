import { FormProvider, useWatch, type Control } from 'react-hook-form';

import type { RigEntryFormValues } from '../../../domain/rigs/rigEntryForm';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { useRigEntryForm } from '../../../hooks/useRigEntryForm';
import { listTypedRigNames } from '../../../services/database/rigRepository';
import { EntryFormScreen } from '../../entries/EntryFormScreen';
import type { EntryFormProps } from '../../entries/EntryRoute';
import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { MoreDetails } from '../../ui/MoreDetails';
import { RigDiagram } from '../diagram/RigDiagram';
import { RigChoiceField } from './RigChoiceField';
import { RigNumberField } from './RigNumberField';
import { RigPatternField } from './RigPatternField';
import { RigTemplatePicker } from './RigTemplatePicker';
import { RigTextField } from './RigTextField';
import { RodsField } from './RodsField';

const TEMPLATE_HINT = 'Changes below are for this trip only. The rig in your box stays as it is.';

export function RigEntryForm({ session, entry, rodNo }: EntryFormProps<'rig'>) {
  const { form, templates, selectTemplate, linkTemplateByName } = useRigEntryForm(
    session,
    entry,
    rodNo,
  );
  const { control } = form;
  const { discipline } = session;
  const rigTemplateId = useWatch({ control, name: 'rigTemplateId' });
  const typedNames = useDiaryQuery(listTypedRigNames);
  return (
    <FormProvider {...form}>
      <EntryFormScreen
        form={form}
        kind="rig"
        noun="rig entry"
        session={session}
        entryId={entry?.id}
      >
        <RodsField control={control} isMultiple={entry === null} />
        <RigTemplatePicker
          templates={templates}
          selectedId={rigTemplateId}
          onSelect={selectTemplate}
        />
        <TextField
          control={control}
          name="rigName"
          label="Rig name"
          placeholder="What you call this rig"
          hint={rigTemplateId && TEMPLATE_HINT}
          suggestions={rigTemplateId === null ? typedNames : []}
          onValueChange={linkTemplateByName}
        />
        <RigNumberField name="hookSize" />
        <RigNumberField name="hooklinkLengthCm" />
        <RigTextField name="hooklink" discipline={discipline} />
        {rigTemplateId === null && (
          <SwitchField
            control={control}
            name="shouldCreateTemplate"
            label="Save to rig box"
            hint="Pick it in one tap next time"
          />
        )}
        <EntryDiagram control={control} />
        <MoreDetails>
          <RigPatternField discipline={discipline} />
          <RigChoiceField name="presentation" />
          <RigChoiceField name="leadSystem" />
          <RigChoiceField name="leadType" />
          <RigNumberField name="leadWeightG" />
          <RigTextField name="hookPattern" discipline={discipline} />
          <RigChoiceField name="hookBarb" />
          <RigNumberField name="breakingStrainLb" />
          <RigNumberField name="hooklinkDiameterMm" />
          <RigTextField name="leader" discipline={discipline} />
        </MoreDetails>
      </EntryFormScreen>
    </FormProvider>
  );
}

/** Also shows the components whose fields are folded. */
function EntryDiagram({ control }: { control: Control<RigEntryFormValues> }) {
  return <RigDiagram rig={useWatch({ control, compute: (values) => values })} />;
}
