import { useLocalSearchParams } from 'expo-router';

import { CatchListScreen } from '../../components/analysis/CatchListScreen';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { parseCatchListRequest } from '../../domain/analysis/catchSelection';

export default function CatchListRoute() {
  const request = parseCatchListRequest(useLocalSearchParams<{ request?: string }>().request);
  return request ? <CatchListScreen {...request} /> : <NotFoundScreen />;
}
