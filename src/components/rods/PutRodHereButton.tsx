import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Session } from '../../domain/session/session';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRodActions } from '../../hooks/useRodActions';
import { useStartSession } from '../../hooks/useStartSession';
import { Button } from '../ui/Button';
import { RodPickerSheet } from './RodPickerSheet';

interface PutRodHereButtonProps {
  hotspot: Hotspot;
  style?: StyleProp<ViewStyle>;
}

/** Casts a rod to `hotspot`, starting a session first unless one is active in its swim. */
export function PutRodHereButton({ hotspot, style }: PutRodHereButtonProps) {
  const activeSession = useActiveSession();
  const startSession = useStartSession();
  const requestConfirmation = useConfirmation();
  const { logRodEvent } = useRodActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function castRod(session: Session, rodNo: number) {
    logRodEvent(session, { type: 'cast', rodNo, hotspot });
  }

  function startSessionAndCast() {
    startSession(hotspot.swimId, (session) => castRod(session, 1));
  }

  function handlePress() {
    if (activeSession?.swimId === hotspot.swimId) return setIsPickerOpen(true);
    // startSession requests its own confirmation before it ends another session.
    if (activeSession) return startSessionAndCast();
    requestConfirmation({
      title: 'Start a session here?',
      message: `The session starts now, with rod 1 cast to ${hotspot.label}.`,
      confirmLabel: 'Start and cast',
      onConfirm: startSessionAndCast,
    });
  }

  return (
    <>
      <Button label="Put a rod here" onPress={handlePress} style={style} />
      {isPickerOpen && activeSession && (
        <RodPickerSheet
          session={activeSession}
          onChange={(rodNo) => castRod(activeSession, rodNo)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
