import { router, useLocalSearchParams } from 'expo-router';

import { RigCatchList } from '../../../components/rigs/RigCatchList';
import { RigOverview } from '../../../components/rigs/RigOverview';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles } from '../../../components/ui/layout';
import { StackScreen } from '../../../components/ui/Screen';
import { DISCIPLINE_LABELS } from '../../../data/labels';
import { usePutRigOnRod } from '../../../hooks/usePutRigOnRod';
import { useRow } from '../../../hooks/useRow';

export default function RigRoute() {
  const { rigTemplateId } = useLocalSearchParams<{ rigTemplateId: string }>();
  const template = useRow('rigTemplates', rigTemplateId);
  const putRigOnRod = usePutRigOnRod(rigTemplateId);
  if (!template) return <NotFoundScreen />;
  const openEditForm = () => router.navigate(`/rigs/${rigTemplateId}/edit`);
  return (
    <StackScreen
      title={template.name}
      subtitle={`Rig box · ${DISCIPLINE_LABELS[template.discipline].toLowerCase()}`}
      headerAction={<IconButton icon="pencil-outline" label="Edit rig" onPress={openEditForm} />}
      footer={
        <>
          <Button
            label="Duplicate"
            variant="secondary"
            onPress={() =>
              router.navigate({ pathname: '/rigs/new', params: { originalId: rigTemplateId } })
            }
            style={layoutStyles.fill}
          />
          {putRigOnRod && (
            <Button label="Put on a rod" onPress={putRigOnRod} style={layoutStyles.fill} />
          )}
        </>
      }
    >
      <RigCatchList
        rigTemplateId={rigTemplateId}
        header={<RigOverview template={template} onEdit={openEditForm} />}
      />
    </StackScreen>
  );
}
