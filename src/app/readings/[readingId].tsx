import { useLocalSearchParams } from 'expo-router';

import { ReadingForm } from '../../components/readings/ReadingForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { useRetainedRow } from '../../hooks/useRetainedRow';
import { useRow } from '../../hooks/useRow';

export default function EditReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const reading = useRetainedRow(useRow('readings', readingId));
  const swim = useRow('swims', reading?.swimId);
  return reading && swim ? <ReadingForm reading={reading} swim={swim} /> : <NotFoundScreen />;
}
