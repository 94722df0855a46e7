import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { NewSwimForm } from '../../components/venues/NewSwimForm';
import { useRow } from '../../hooks/useRow';

export default function NewSwimRoute() {
  const { venueId, shouldNavigateBack } = useLocalSearchParams<{
    venueId: string;
    shouldNavigateBack?: string;
  }>();
  const venue = useRow('venues', venueId);
  if (!venue) return <NotFoundScreen />;
  return <NewSwimForm venue={venue} shouldNavigateBack={shouldNavigateBack === 'true'} />;
}
