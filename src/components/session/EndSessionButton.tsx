import { router } from 'expo-router';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { endActiveSession } from '../../services/database/sessionLifecycle';
import { Button } from '../ui/Button';

export function EndSessionButton({ sessionId }: { sessionId: string }) {
  const { clock } = useServices();
  const requestConfirmation = useConfirmation();
  const tryWriteDiary = useTryWriteDiary();

  function endSessionAndOpenSummary() {
    const isEnded = tryWriteDiary((database) => endActiveSession(database, clock.getTimestamp()));
    if (isEnded) router.navigate(`/sessions/${sessionId}`);
  }

  function confirmEnd() {
    requestConfirmation({
      title: 'End this session?',
      message:
        'You can still add entries and correct the times afterwards, or resume it within 12 hours.',
      confirmLabel: 'End now',
      cancelLabel: 'Keep fishing',
      onConfirm: endSessionAndOpenSummary,
    });
  }

  return <Button label="End session" variant="danger" isCompact onPress={confirmEnd} />;
}
