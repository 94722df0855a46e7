import { router, useNavigation } from 'expo-router';

import { describeDeletion } from '../../domain/venues/describeDeletion';
import type { Swim } from '../../domain/venues/swim';
import { countSwimDependents } from '../../services/database/venueRepository';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { FormScreen } from '../ui/FormScreen';
import { SwimFields } from './SwimFields';
import { useEditSwimForm } from './useEditSwimForm';
import { WrapLengthSheet } from './WrapLengthSheet';

const VENUE_ROUTE_NAME = 'venues/[venueId]/index';

export function EditSwimForm({ swim }: { swim: Swim }) {
  const navigation = useNavigation();
  const { form, wrapLengthPrompt } = useEditSwimForm(swim);

  // dismissTo a route that is not in the stack would leave the deleted swim's map beneath it.
  function dismissSwimScreens() {
    const isVenueInStack = navigation
      .getState()
      ?.routes.some(({ name }) => name === VENUE_ROUTE_NAME);
    router.dismissTo(isVenueInStack ? `/venues/${swim.venueId}` : '/');
  }

  return (
    <FormScreen
      form={form}
      title="Edit swim"
      headerAction={
        <DeleteRowButton
          form={form}
          tableName="swims"
          id={swim.id}
          noun="swim"
          getMessage={(database) =>
            describeDeletion(swim.name, countSwimDependents(database, swim.id))
          }
          onDeleted={dismissSwimScreens}
        />
      }
    >
      <SwimFields control={form.control} />
      {wrapLengthPrompt && <WrapLengthSheet {...wrapLengthPrompt} />}
    </FormScreen>
  );
}
