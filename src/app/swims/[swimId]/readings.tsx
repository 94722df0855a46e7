import { useLocalSearchParams } from 'expo-router';

import { ReadingList } from '../../../components/readings/ReadingList';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRow } from '../../../hooks/useRow';

export default function ReadingsRoute() {
  const { swimId } = useLocalSearchParams<{ swimId: string }>();
  const swim = useRow('swims', swimId);
  return swim ? <ReadingList swim={swim} /> : <NotFoundScreen />;
}
