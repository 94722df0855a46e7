import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ROD_EVENT_LABELS } from '../../data/rodEvents';
import { getRodState } from '../../domain/rods/getRodState';
import { ROD_EVENT_TYPES, rodEventSchema } from '../../domain/rods/rodEvent';
import { getInstantMs } from '../../domain/time/timestamp';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStores } from '../../hooks/useStores';
import { getTimeline, saveEntry } from '../../services/database/entryRepository';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { ChipField } from '../form/ChipField';
import { HotspotField } from '../form/HotspotField';
import { RodField } from '../form/RodField';
import { TextField } from '../form/TextField';
import { createOptions } from '../ui/options';

const TYPE_OPTIONS = createOptions(ROD_EVENT_TYPES, ROD_EVENT_LABELS);

export function RodEventForm({ session, entry, rodNo: initialRodNo }: EntryFormProps<'rod'>) {
  const { writeDiary } = useStores();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const form = useEntryForm(session, {
    schema: rodEventSchema,
    initialValues: entry ?? {
      type: 'cast',
      rodNo: initialRodNo ?? 1,
      hotspotId: getRodState(timeline, initialRodNo ?? 1).hotspotId,
    },
    onSave: (values) => writeDiary((database) => saveEntry(database, 'rod', values)),
  });
  const { control, setValue } = form;
  const [type, rodNo, at] = useWatch({ control, name: ['type', 'rodNo', 'at'] });

  // hotspotId of a new event follows rodNo and at, until the angler chooses a hotspot.
  const [isHotspotDerived, setIsHotspotDerived] = useState(entry === null);
  const { hotspotId } = getRodState(timeline, rodNo, at ? getInstantMs(at) : Infinity);
  useEffect(() => {
    if (isHotspotDerived) setValue('hotspotId', hotspotId, { shouldDirty: true });
  }, [isHotspotDerived, hotspotId, setValue]);

  return (
    <EntryFormScreen form={form} kind="rod" session={session} entryId={entry?.id}>
      <ChipField control={control} name="type" label="What happened" options={TYPE_OPTIONS} />
      <RodField control={control} name="rodNo" />
      <HotspotField
        control={control}
        name="hotspotId"
        swimId={session.swimId}
        onValueChange={() => setIsHotspotDerived(false)}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder={
          type === 'lost_fish' ? 'Hook pull, cut-off, snagged' : 'Anything worth remembering'
        }
        multiline
      />
    </EntryFormScreen>
  );
}
