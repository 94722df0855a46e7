import { FormProvider, useWatch, type Control } from 'react-hook-form';

import type { RigEntryFormValues } from '../../../domain/rigs/rigEntryForm';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { useRigEntryForm } from '../../../hooks/useRigEntryForm';
import { listTypedRigNames } from '../../../services/database/rigRepository';
import { EntryFormScreen } from '../../entries/EntryFormScreen';
import type { EntryFormProps } from '../../entries/EntryRoute';
import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { MoreDetails } from '../../ui/MoreDetails';
import { RigDiagram } from '../diagram/RigDiagram';
import { RigChoiceField } from './RigChoiceField';
import { RigNumberField } from './RigNumberField';
import { RigPatternField } from './RigPatternField';
import { RigTemplatePicker } from './RigTemplatePicker';
import { RigTextField } from './RigTextField';
import { RodsField } from './RodsField';

const TEMPLATE_HINT = 'Changes below are for this trip only.';

export function RigEntryForm({ session, entry, rodNo }: EntryFormProps<'rig'>) {
  const { form, templates, rigTemplateId, hasInheritedComponents, ...actions } = useRigEntryForm(
    session,
    entry,
    rodNo,
  );
  const { control } = form;
  const { discipline } = session;
  const typedNames = useDiaryQuery(listTypedRigNames);
  return (
    <FormProvider {...form}>
      <EntryFormScreen form={form} kind="rig" session={session} entryId={entry?.id}>
        <RodsField control={control} isMultiple={entry === null} />
        <RigTemplatePicker
          templates={templates}
          selectedId={rigTemplateId}
          onSelect={actions.selectTemplate}
        />
        <TextField
          control={control}
          name="rigName"
          label="Rig name"
          placeholder="What you call this rig"
          hint={rigTemplateId && TEMPLATE_HINT}
          suggestions={rigTemplateId === null ? typedNames : []}
          onValueChange={actions.linkTemplateByName}
        />
        {hasInheritedComponents && (
          <Button
            label="Clear the copied parts"
            icon="eraser"
            variant="secondary"
            isCompact
            onPress={actions.clearComponents}
          />
        )}
        <RigNumberField name="hooklinkLengthCm" />
        <RigTextField name="hooklink" discipline={discipline} />
        <RigNumberField name="hookSize" />
        {rigTemplateId === null && (
          <SwitchField
            control={control}
            name="shouldCreateTemplate"
            label="Save to rig box"
            hint="Pick it in one tap next time"
          />
        )}
        <EntryDiagram control={control} />
        <MoreDetails isInitiallyExpanded={entry !== null}>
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
  // Without rigName in the result, typing the name causes no render.
  const rig = useWatch({ control, compute: ({ rigName: _rigName, ...values }) => values });
  return <RigDiagram rig={rig} />;
}
