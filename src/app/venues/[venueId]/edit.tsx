import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { VenueForm } from '../../../components/venues/VenueForm';
import { useRetainedRow } from '../../../hooks/useRetainedRow';
import { useRow } from '../../../hooks/useRow';

export default function EditVenueRoute() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venue = useRetainedRow(useRow('venues', venueId));
  return venue ? <VenueForm venue={venue} /> : <NotFoundScreen />;
}
