import { router } from 'expo-router';

import { Illustration } from '../../components/illustrations/Illustration';
import { SessionList } from '../../components/session/SessionList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { StackScreen } from '../../components/ui/Screen';

/** The ended sessions, for when the active session occupies the Session tab. */
export default function PastSessionsRoute() {
  const openPastTripForm = () => router.navigate('/sessions/new');
  return (
    <StackScreen
      title="Past sessions"
      headerAction={
        <IconButton
          icon="plus"
          label="Add a past trip"
          color="primary"
          onPress={openPastTripForm}
        />
      }
    >
      <SessionList
        emptyState={
          <EmptyState
            illustration={<Illustration name="session" />}
            title="No past sessions"
            hint="Ended sessions appear here. You can also copy trips from a paper diary."
            action={{ label: 'Add a trip', icon: 'plus', onPress: openPastTripForm }}
          />
        }
      />
    </StackScreen>
  );
}
