import { router, useLocalSearchParams } from 'expo-router';

import { SessionComparison } from '../../components/comparison/SessionComparison';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { StackScreen } from '../../components/ui/Screen';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { findComparedSession, type SessionPair } from '../../services/analysis/sessionComparison';

export default function CompareRoute() {
  const { leftId, rightId } = useLocalSearchParams<SessionPair>();
  const left = useDiaryQuery(findComparedSession, leftId);
  const right = useDiaryQuery(findComparedSession, rightId);
  if (!left || !right) return <NotFoundScreen />;
  return (
    <StackScreen title="Compare sessions">
      <SessionComparison
        left={left}
        right={right}
        onChangeSession={(side) =>
          router.navigate({ pathname: '/findings/sessions', params: { leftId, rightId, side } })
        }
      />
    </StackScreen>
  );
}
