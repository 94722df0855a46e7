import { startSession } from '../services/database/sessionLifecycle';
import { openSessionTab } from './openSessionTab';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';
import { useStores } from './useStores';
import { useTryWriteDiary } from './useTryWriteDiary';

/**
 * The returned function starts a session in `swimId` and opens the Session tab.
 * It first asks to end an active session in another swim; one in the same swim continues.
 */
export function useStartSession(): (swimId: string) => void {
  const { clock, createId } = useServices();
  const { activeSessionStore } = useStores();
  const requestConfirmation = useConfirmation();
  const tryWriteDiary = useTryWriteDiary();

  function startAndOpenSession(swimId: string) {
    const values = { id: createId(), swimId, startAt: clock.getTimestamp() };
    if (tryWriteDiary((database) => startSession(database, values))) openSessionTab();
  }

  return (swimId) => {
    // Read on the press, so that the second press of a double tap finds the new session.
    const activeSession = activeSessionStore.getState();
    if (!activeSession) return startAndOpenSession(swimId);
    if (activeSession.swimId === swimId) return openSessionTab();
    requestConfirmation({
      title: 'End your current session?',
      message: `You are still fishing ${activeSession.swimName}, ${activeSession.venueName}. Only one session can run at a time.`,
      confirmLabel: 'End and start',
      onConfirm: () => startAndOpenSession(swimId),
    });
  };
}
