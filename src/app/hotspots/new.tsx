import { useLocalSearchParams } from 'expo-router';

import { HotspotForm } from '../../components/hotspots/HotspotForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { HOTSPOT_TYPES } from '../../domain/hotspots/hotspot';
import { getDefaultPosition } from '../../domain/hotspots/hotspotPosition';
import { parseDecimal } from '../../domain/units/parseDecimal';
import { useSwimSurvey } from '../../hooks/useSwimSurvey';

type ParameterName = 'swimId' | 'angleDeg' | 'wraps' | 'label' | 'type' | 'note';

export default function NewHotspotRoute() {
  const params = useLocalSearchParams<Partial<Record<ParameterName, string>>>();
  const survey = useSwimSurvey(params.swimId);
  if (!survey) return <NotFoundScreen />;

  const defaultPosition = getDefaultPosition(survey.readings);
  return (
    <HotspotForm
      survey={survey}
      initialValues={{
        angleDeg: parseDecimal(params.angleDeg ?? '') ?? defaultPosition.angleDeg,
        wraps: parseDecimal(params.wraps ?? '') ?? defaultPosition.wraps,
        type: HOTSPOT_TYPES.find((type) => type === params.type) ?? 'feeding',
        label: params.label,
        note: params.note,
      }}
    />
  );
}
