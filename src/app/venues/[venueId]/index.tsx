import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { VenueDetail } from '../../../components/venues/VenueDetail';
import { useRow } from '../../../hooks/useRow';

export default function VenueRoute() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venue = useRow('venues', venueId);
  return venue ? <VenueDetail venue={venue} /> : <NotFoundScreen />;
}
