import { useLocalSearchParams } from 'expo-router';

import { HotspotForm } from '../../components/hotspots/HotspotForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { useRetainedRow } from '../../hooks/useRetainedRow';
import { useRow } from '../../hooks/useRow';
import { useSwimSurvey } from '../../hooks/useSwimSurvey';

export default function EditHotspotRoute() {
  const { hotspotId } = useLocalSearchParams<{ hotspotId: string }>();
  const hotspot = useRetainedRow(useRow('hotspots', hotspotId));
  const survey = useSwimSurvey(hotspot?.swimId);
  if (!hotspot || !survey) return <NotFoundScreen />;
  return <HotspotForm survey={survey} initialValues={hotspot} />;
}
