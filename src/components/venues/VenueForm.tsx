import { router } from 'expo-router';

import { describeDeletion } from '../../domain/venues/describeDeletion';
import { venueSchema, type Venue } from '../../domain/venues/venue';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import { countVenueDependents } from '../../services/database/venueRepository';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { TextField } from '../form/TextField';
import { FormScreen } from '../ui/FormScreen';

export function VenueForm({ venue }: { venue?: Venue }) {
  const { clock, createId } = useServices();
  const { writeDiary } = useStores();
  const form = useDiaryForm({
    schema: venueSchema,
    initialValues: venue ?? { id: createId(), createdAt: clock.getTimestamp() },
    onSave: (values) => writeDiary((database) => saveRow(database, 'venues', values)),
  });
  return (
    <FormScreen
      form={form}
      title={venue ? 'Edit venue' : 'New venue'}
      headerAction={
        venue && (
          <DeleteRowButton
            form={form}
            tableName="venues"
            id={venue.id}
            noun="venue"
            getMessage={(database) =>
              describeDeletion(venue.name, countVenueDependents(database, venue.id))
            }
            onDeleted={() => router.dismissTo('/')}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Lake, pit or river"
        autoCapitalize="words"
        autoFocus={!venue}
      />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Rules, stock, how to get there"
        multiline
      />
    </FormScreen>
  );
}
