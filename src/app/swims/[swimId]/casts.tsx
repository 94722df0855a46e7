import { useLocalSearchParams } from 'expo-router';

import { CastEntry } from '../../../components/casts/CastEntry';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRow } from '../../../hooks/useRow';

export default function CastEntryRoute() {
  const { swimId } = useLocalSearchParams<{ swimId: string }>();
  const swim = useRow('swims', swimId);
  return swim ? <CastEntry swim={swim} /> : <NotFoundScreen />;
}
