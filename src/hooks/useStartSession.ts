import type { Session } from '../domain/session/session';
import { startSession } from '../services/database/sessionLifecycle';
import { openSessionTab } from './openSessionTab';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';
import { useStores } from './useStores';
import { useTryWriteDiary } from './useTryWriteDiary';

/**
 * The returned function starts a session in `swimId`, calls `onStarted` and opens the Session tab.
 * It first asks to end an active session in another swim; one in the same swim is only opened.
 */
export function useStartSession() {
  const { clock, createId } = useServices();
  const { activeSessionStore } = useStores();
  const requestConfirmation = useConfirmation();
  const tryWriteDiary = useTryWriteDiary();

  return (swimId: string, onStarted?: (session: Session) => void): void => {
    function startAndOpenSession() {
      const values = { id: createId(), swimId, startAt: clock.getTimestamp() };
      const isStarted = tryWriteDiary((database) => startSession(database, values));
      const session = activeSessionStore.getState();
      if (!isStarted || !session) return;
      onStarted?.(session);
      openSessionTab();
    }

    // Read on the press, so that the second press of a double tap finds the new session.
    const activeSession = activeSessionStore.getState();
    if (!activeSession) return startAndOpenSession();
    if (activeSession.swimId === swimId) return openSessionTab();
    requestConfirmation({
      title: 'End your current session?',
      message: `You are still fishing ${activeSession.swimName}, ${activeSession.venueName}. Only one session can run at a time.`,
      confirmLabel: 'End and start',
      onConfirm: startAndOpenSession,
    });
  };
}
