import { useWatch } from 'react-hook-form';

import { COMMON_BAIT_SIZES } from '../../data/baits';
import { baitEntrySchema } from '../../domain/entries/baitEntry';
import { getRodState } from '../../domain/rods/getRodState';
import { deduplicateTexts } from '../../domain/text/normalizeText';
import { getInstantMs } from '../../domain/time/timestamp';
import { useBaitSuggestions } from '../../hooks/useBaitSuggestions';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStores } from '../../hooks/useStores';
import { getTimeline, saveEntry } from '../../services/database/entryRepository';
import { listRecentValues } from '../../services/database/suggestionRepository';
import { describeBait } from '../entries/describeEntries';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { RodField } from '../form/RodField';
import { TextField } from '../form/TextField';

export function BaitForm({ session, entry, rodNo }: EntryFormProps<'bait'>) {
  const { writeDiary } = useStores();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const baitSuggestions = useBaitSuggestions(session.discipline);
  const recentSizes = useDiaryQuery(listRecentValues<'bait'>, 'bait', 'size');
  const recentFlavours = useDiaryQuery(listRecentValues<'bait'>, 'bait', 'flavour');
  const form = useEntryForm(session, {
    schema: baitEntrySchema,
    initialValues: entry ?? { rodNo },
    onSave: (values) => writeDiary((database) => saveEntry(database, 'bait', values)),
  });
  const { control } = form;
  const [selectedRodNo, at] = useWatch({ control, name: ['rodNo', 'at'] });

  function getRodHint(): string {
    if (selectedRodNo === null) return 'Without a rod, this is only a note.';
    const otherEntries = timeline.filter(({ id }) => id !== entry?.id);
    const { bait } = getRodState(otherEntries, selectedRodNo, getInstantMs(at));
    return bait ? `Replaces: ${describeBait(bait)}` : `Goes on rod ${selectedRodNo}.`;
  }

  return (
    <EntryFormScreen form={form} kind="bait" session={session} entryId={entry?.id}>
      <RodField control={control} name="rodNo" hint={getRodHint()} isOptional />
      <TextField
        control={control}
        name="bait"
        label="Bait"
        placeholder="What goes on the hook"
        suggestions={baitSuggestions}
      />
      <TextField
        control={control}
        name="size"
        label="Size"
        placeholder="Optional"
        suggestions={deduplicateTexts([...recentSizes, ...COMMON_BAIT_SIZES[session.discipline]])}
      />
      <TextField
        control={control}
        name="flavour"
        label="Flavour"
        placeholder="Optional"
        suggestions={recentFlavours}
      />
    </EntryFormScreen>
  );
}
