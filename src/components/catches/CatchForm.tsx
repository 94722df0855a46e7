import { useState } from 'react';

import { SPECIES_LABELS } from '../../data/species';
import { catchSchema, FISH_WEIGHT_RANGE_KG, type Catch } from '../../domain/catches/catch';
import { getSetupAtTime } from '../../domain/catches/catchSetupRules';
import { getCurrentEntryTime } from '../../domain/entries/entryTime';
import { navigateBack } from '../../hooks/navigateBack';
import { useCatchDraft } from '../../hooks/useCatchDraft';
import { useCatchPhoto } from '../../hooks/useCatchPhoto';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { discardCatchDraft, saveCatch } from '../../services/catches/catchWrites';
import { findCatchDraft } from '../../services/database/catchDraftRepository';
import { getTimeline } from '../../services/database/entryRepository';
import { listPersonalBestCatchIds } from '../../services/database/personalBestRepository';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { WeightField } from '../form/WeightField';
import { IconTile } from '../ui/IconTile';
import { CatchPhotoField } from './CatchPhotoField';
import { CatchSetupFields } from './CatchSetupFields';
import { SpeciesField } from './SpeciesField';

const FISH_CARE_REMINDER =
  'Keep it wet and low over the mat, and let it recover before it swims off.';

export function CatchForm({ session, entry, rodNo }: EntryFormProps<'catch'>) {
  const { database, clock } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const [restoredDraft] = useState(() => findCatchDraft(database, session.id, entry?.id ?? null));

  const form = useEntryForm(session, {
    schema: catchSchema,
    initialValues: entry ?? getNewCatchValues(),
    onSave: saveWithPhoto,
    onSaved: leaveSavedForm,
    onDiscard: discardDraft,
  });
  const { control } = form;
  useCatchDraft(form, restoredDraft);
  const photo = useCatchPhoto(form, restoredDraft !== null);

  function getNewCatchValues(): Partial<Catch> {
    if (session.status === 'ended') return { rodNo };
    const at = getCurrentEntryTime(session, clock.getTimestamp());
    return { rodNo, at, ...getSetupAtTime(timeline, { rodNo, at }) };
  }

  async function saveWithPhoto(values: Catch): Promise<void> {
    saveCatch(stores, { ...values, photoPath: await photo.waitForPhotoPath() });
  }

  function leaveSavedForm({ id, species, weightKg }: Catch) {
    const hasNewWeight = weightKg !== entry?.weightKg;
    if (hasNewWeight && listPersonalBestCatchIds(database, session.id).includes(id))
      showToast({ message: `${SPECIES_LABELS[species]}: your heaviest yet!` });
    navigateBack();
  }

  function discardDraft() {
    discardCatchDraft(stores, session.id);
  }

  return (
    <EntryFormScreen
      form={form}
      kind="catch"
      noun="catch"
      session={session}
      entryId={entry?.id}
      onDeleted={() => {
        discardDraft();
        navigateBack();
      }}
    >
      <WeightField
        control={control}
        name="weightKg"
        label="Weight"
        range={FISH_WEIGHT_RANGE_KG}
        isLarge
        autoFocus={!entry && !restoredDraft && session.status === 'active'}
      />
      <SpeciesField control={control} discipline={session.discipline} />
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
      <CatchSetupFields
        form={form}
        session={session}
        timeline={timeline}
        initialCatch={restoredDraft ?? entry}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="The take, the fight, the hook hold"
        multiline
      />
    </EntryFormScreen>
  );
}
