import { COMMON_FEEDS } from '../../data/baits';
import { FEEDING_METHOD_LABELS, FEEDING_METHODS_BY_DISCIPLINE } from '../../data/feedingMethods';
import { feedingEntrySchema, type FeedingEntry } from '../../domain/entries/feedingEntry';
import { deduplicateTexts } from '../../domain/text/normalizeText';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStores } from '../../hooks/useStores';
import { saveEntry } from '../../services/database/entryRepository';
import { findLastFeeding } from '../../services/database/feedingRepository';
import { listRecentFeeds } from '../../services/database/suggestionRepository';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import type { EntryFormProps } from '../entries/EntryRoute';
import { HotspotField } from '../form/HotspotField';
import { RankedChipField } from '../form/RankedChipField';
import { TextField } from '../form/TextField';
import { createOptions } from '../ui/options';
import { FeedAmountFields } from './FeedAmountFields';
import { LastFeedingCard } from './LastFeedingCard';

const REPEATED_FIELD_NAMES = [
  'method',
  'baitDesc',
  'feedCastCount',
  'quantityKg',
  'hotspotId',
] as const;

export function FeedingForm({ session, entry }: EntryFormProps<'feeding'>) {
  const { writeDiary } = useStores();
  const lastFeeding = useDiaryQuery(findLastFeeding, session);
  const recentFeeds = useDiaryQuery(listRecentFeeds, session.discipline);
  const form = useEntryForm(session, {
    schema: feedingEntrySchema,
    initialValues: entry ?? {},
    onSave: (values) => writeDiary((database) => saveEntry(database, 'feeding', values)),
  });
  const { control } = form;

  function repeatFeeding(feeding: FeedingEntry) {
    for (const name of REPEATED_FIELD_NAMES)
      form.setValue(name, feeding[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <EntryFormScreen form={form} kind="feeding" session={session} entryId={entry?.id}>
      {!entry && lastFeeding && (
        <LastFeedingCard feeding={lastFeeding} onRepeat={() => repeatFeeding(lastFeeding)} />
      )}
      <RankedChipField
        control={control}
        name="method"
        label="Method"
        columnCount={2}
        expandLabel="More methods"
        options={createOptions(
          FEEDING_METHODS_BY_DISCIPLINE[session.discipline],
          FEEDING_METHOD_LABELS,
        )}
      />
      <TextField
        control={control}
        name="baitDesc"
        label="Feed"
        placeholder="What you put in"
        suggestions={deduplicateTexts([...recentFeeds, ...COMMON_FEEDS[session.discipline]])}
      />
      <HotspotField control={control} name="hotspotId" swimId={session.swimId} />
      <FeedAmountFields control={control} />
    </EntryFormScreen>
  );
}
