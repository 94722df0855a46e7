import { router, useLocalSearchParams } from 'expo-router';

import { SessionChoiceList } from '../../components/comparison/SessionChoiceList';
import { StackScreen } from '../../components/ui/Screen';
import type { SessionPair } from '../../services/analysis/sessionComparison';

export default function ChooseSessionRoute() {
  const { leftId, rightId, side } = useLocalSearchParams<
    SessionPair & { side: keyof SessionPair }
  >();
  const [selectedId, excludedId] = side === 'leftId' ? [leftId, rightId] : [rightId, leftId];
  return (
    <StackScreen title="Choose a session">
      <SessionChoiceList
        selectedId={selectedId}
        excludedId={excludedId}
        onSelect={(sessionId) =>
          router.dismissTo({
            pathname: '/findings/compare',
            params: { leftId, rightId, [side]: sessionId },
          })
        }
      />
    </StackScreen>
  );
}
