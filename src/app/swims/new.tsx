import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { NewSwimForm } from '../../components/venues/NewSwimForm';
import { useRow } from '../../hooks/useRow';

export default function NewSwimRoute() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venue = useRow('venues', venueId);
  return venue ? <NewSwimForm venue={venue} /> : <NotFoundScreen />;
}
