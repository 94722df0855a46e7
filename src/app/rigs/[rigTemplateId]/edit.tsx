import { useLocalSearchParams } from 'expo-router';

import { RigTemplateForm } from '../../../components/rigs/form/RigTemplateForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRetainedRow } from '../../../hooks/useRetainedRow';
import { useRow } from '../../../hooks/useRow';

export default function EditRigRoute() {
  const { rigTemplateId } = useLocalSearchParams<{ rigTemplateId: string }>();
  const template = useRetainedRow(useRow('rigTemplates', rigTemplateId));
  return template ? <RigTemplateForm initialValues={template} /> : <NotFoundScreen />;
}
