import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

import { openEntryForm } from './openEntryForm';
import { useActiveSession } from './useActiveSession';

/**
 * Returns a function that shows the Rig form with `rigTemplateId` selected, or null when there is
 * no session to log it in. A Rig form that is already in the stack is reused, with its rods and time.
 */
export function usePutRigOnRod(rigTemplateId: string): (() => void) | null {
  const session = useActiveSession();
  const formRoute = useNavigationState(({ routes }) =>
    routes.find(({ name }) => name === 'entries/rig'),
  );
  if (formRoute) {
    const params = { ...formRoute.params, pickedTemplateId: rigTemplateId };
    return () => router.dismissTo({ pathname: '/entries/rig', params });
  }
  return session && (() => openEntryForm('rig', { sessionId: session.id, rigTemplateId }));
}
