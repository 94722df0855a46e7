import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { EditSwimForm } from '../../../components/venues/EditSwimForm';
import { useRetainedRow } from '../../../hooks/useRetainedRow';
import { useRow } from '../../../hooks/useRow';

export default function EditSwimRoute() {
  const { swimId } = useLocalSearchParams<{ swimId: string }>();
  const swim = useRetainedRow(useRow('swims', swimId));
  return swim ? <EditSwimForm swim={swim} /> : <NotFoundScreen />;
}
