import { FISH_WEIGHT_RANGE_KG } from '../../domain/catches/catch';
import { useCatchForm } from '../../hooks/useCatchForm';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { WeightField } from '../form/WeightField';
import { DeferredContent } from '../ui/DeferredContent';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { CatchPhotoField } from './CatchPhotoField';
import { CatchRodField } from './CatchRodField';
import { CatchSetupFields } from './CatchSetupFields';
import { SpeciesField } from './SpeciesField';

const FISH_CARE_REMINDER = 'Keep it wet and low over the mat, then let it recover.';

export function CatchForm({ session, entry, rodNo }: EntryFormProps<'catch'>) {
  const { form, photo, timeline, restoredDraft, leaveAfterDelete } = useCatchForm(
    session,
    entry,
    rodNo,
  );
  const { control } = form;
  const initialCatch = restoredDraft ?? entry;
  return (
    <EntryFormScreen
      form={form}
      kind="catch"
      session={session}
      entryId={entry?.id}
      onDeleted={leaveAfterDelete}
    >
      {restoredDraft && (
        <Notice
          icon="history"
          message="The app closed before you saved this catch. Check it and save."
        />
      )}
      <WeightField
        control={control}
        name="weightKg"
        label="Weight"
        range={FISH_WEIGHT_RANGE_KG}
        isLarge
        autoFocus={!initialCatch && session.status === 'active'}
      />
      <SpeciesField control={control} discipline={session.discipline} />
      <CatchRodField control={control} />
      <CatchPhotoField
        control={control}
        status={photo.status}
        onPick={photo.pickPhoto}
        onRemove={photo.removePhoto}
      />
      <SwitchField
        control={control}
        name="released"
        label="Released"
        hint={FISH_CARE_REMINDER}
        leading={<IconTile icon="hand-heart-outline" />}
      />
      <DeferredContent>
        <CatchSetupFields
          form={form}
          session={session}
          timeline={timeline}
          initialCatch={initialCatch}
        />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="The take, the fight, the hook hold"
          multiline
        />
      </DeferredContent>
    </EntryFormScreen>
  );
}
