import { useLocalSearchParams } from 'expo-router';

import { FeaturesScreen } from '../../../components/features/FeaturesScreen';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useSwimSurvey } from '../../../hooks/useSwimSurvey';

export default function FeaturesRoute() {
  const { swimId } = useLocalSearchParams<{ swimId: string }>();
  const survey = useSwimSurvey(swimId);
  return survey ? <FeaturesScreen survey={survey} /> : <NotFoundScreen />;
}
