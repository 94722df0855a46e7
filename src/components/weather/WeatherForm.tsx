import { useEffect } from 'react';

import { hasObservation, weatherFormSchema } from '../../domain/weather/weatherFormRules';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStores } from '../../hooks/useStores';
import { getTimeline, saveEntry } from '../../services/database/entryRepository';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { TextField } from '../form/TextField';
import { WeatherFields } from './WeatherFields';

export function WeatherForm({ session, entry }: EntryFormProps<'weather'>) {
  const { writeDiary } = useStores();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const form = useEntryForm(session, {
    schema: weatherFormSchema,
    initialValues: entry ?? {},
    onSave: (values) => writeDiary((database) => saveEntry(database, 'weather', values)),
  });
  const { control, subscribe, clearErrors } = form;

  // A change revalidates only its own field, but any field resolves the empty-entry error on `sky`.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, errors }) {
          if (errors?.sky && hasObservation(values)) clearErrors('sky');
        },
      }),
    [clearErrors, subscribe],
  );

  return (
    <EntryFormScreen form={form} kind="weather" session={session} entryId={entry?.id}>
      <WeatherFields control={control} timeline={timeline} />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="How the fish reacted"
        multiline
      />
    </EntryFormScreen>
  );
}
