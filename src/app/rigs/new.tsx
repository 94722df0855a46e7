import { router, useLocalSearchParams } from 'expo-router';

import { RigTemplateForm } from '../../components/rigs/form/RigTemplateForm';
import {
  getNewTemplateValues,
  type NewTemplateParameters,
} from '../../domain/rigs/getNewTemplateValues';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listRigTemplates } from '../../services/database/rigRepository';

/** Back from the new rig's page leads to the rig box, not to the patterns or the original. */
function openSavedRig({ id }: RigTemplate) {
  router.dismissTo('/rigs');
  router.navigate(`/rigs/${id}`);
}

export default function NewRigRoute() {
  const params = useLocalSearchParams<NewTemplateParameters>();
  const templates = useDiaryQuery(listRigTemplates, null);
  return (
    <RigTemplateForm
      initialValues={getNewTemplateValues(params, templates)}
      onSaved={openSavedRig}
    />
  );
}
