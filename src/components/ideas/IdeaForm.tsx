import { ideaEntrySchema, type IdeaEntry } from '../../domain/entries/ideaEntry';
import type { SessionWithLocation } from '../../domain/session/session';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStores } from '../../hooks/useStores';
import { saveEntry } from '../../services/database/entryRepository';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import { TextField } from '../form/TextField';

interface IdeaFormProps {
  session: SessionWithLocation | null;
  /** Null for a new idea. */
  entry: IdeaEntry | null;
}

export function IdeaForm({ session, entry }: IdeaFormProps) {
  const { writeDiary } = useStores();
  const form = useEntryForm(session, {
    schema: ideaEntrySchema,
    initialValues: entry ?? {},
    onSave: (values) => writeDiary((database) => saveEntry(database, 'idea', values)),
  });
  return (
    <EntryFormScreen form={form} kind="idea" session={session} entryId={entry?.id}>
      <TextField
        control={form.control}
        name="text"
        label="Idea"
        placeholder="What did you notice? What will you try next?"
        multiline
        isTall
        autoFocus={!entry}
      />
    </EntryFormScreen>
  );
}
