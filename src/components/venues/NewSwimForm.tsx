import { router } from 'expo-router';

import { swimSchema } from '../../domain/venues/swim';
import type { Venue } from '../../domain/venues/venue';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import { FormScreen } from '../ui/FormScreen';
import { SwimFields } from './SwimFields';

export function NewSwimForm({ venue }: { venue: Venue }) {
  const { clock, createId } = useServices();
  const { writeDiary } = useStores();
  const wrapLengthM = useSetting('defaultWrapM');
  const form = useDiaryForm({
    schema: swimSchema,
    initialValues: {
      id: createId(),
      venueId: venue.id,
      wrapLengthM,
      createdAt: clock.getTimestamp(),
    },
    onSave: (values) => writeDiary((database) => saveRow(database, 'swims', values)),
    onSaved: ({ id }) => router.replace(`/swims/${id}`),
  });
  return (
    <FormScreen form={form} title="New swim" subtitle={venue.name}>
      <SwimFields control={form.control} autoFocus />
    </FormScreen>
  );
}
