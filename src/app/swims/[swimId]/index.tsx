import { useLocalSearchParams } from 'expo-router';

import { SwimMapScreen } from '../../../components/swimMap/SwimMapScreen';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useSwimSurvey } from '../../../hooks/useSwimSurvey';

export default function SwimMapRoute() {
  const { swimId, hotspotId } = useLocalSearchParams<{ swimId: string; hotspotId?: string }>();
  const survey = useSwimSurvey(swimId);
  return survey ? (
    <SwimMapScreen survey={survey} initialHotspotId={hotspotId} />
  ) : (
    <NotFoundScreen />
  );
}
