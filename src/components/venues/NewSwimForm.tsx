import { router } from 'expo-router';

import { swimSchema } from '../../domain/venues/swim';
import type { Venue } from '../../domain/venues/venue';
import { navigateBack } from '../../hooks/navigateBack';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import { FormScreen } from '../ui/FormScreen';
import { SwimFields } from './SwimFields';

interface NewSwimFormProps {
  venue: Venue;
  /** A save returns to the previous screen instead of opening the new swim's map. */
  shouldNavigateBack: boolean;
}

export function NewSwimForm({ venue, shouldNavigateBack }: NewSwimFormProps) {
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
    onSaved: ({ id }) => (shouldNavigateBack ? navigateBack() : router.replace(`/swims/${id}`)),
  });
  return (
    <FormScreen form={form} title="New swim" subtitle={venue.name}>
      <SwimFields control={form.control} autoFocus />
    </FormScreen>
  );
}
