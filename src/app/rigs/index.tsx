import { router } from 'expo-router';

import { Illustration } from '../../components/illustrations/Illustration';
import { RigTemplateList } from '../../components/rigs/RigTemplateList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { StackScreen } from '../../components/ui/Screen';
import { formatCount } from '../../domain/text/formatCount';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listRigTemplates } from '../../services/database/rigRepository';

function openPatterns() {
  router.navigate('/rigs/patterns');
}

export default function RigBoxRoute() {
  const templates = useDiaryQuery(listRigTemplates, useActiveSession()?.discipline ?? null);
  if (templates.length === 0)
    return (
      <StackScreen title="Rig box">
        <EmptyState
          illustration={<Illustration name="rigs" />}
          title="Your rig box is empty"
          hint="Keep the rigs you tie here, put one on a rod in a tap, and see what each one catches."
          action={{ label: 'Add your first rig', icon: 'plus', onPress: openPatterns }}
        />
      </StackScreen>
    );
  return (
    <StackScreen
      title="Rig box"
      subtitle={formatCount(templates.length, 'rig')}
      headerAction={
        <IconButton icon="plus" label="New rig" color="primary" onPress={openPatterns} />
      }
    >
      <RigTemplateList templates={templates} />
    </StackScreen>
  );
}
