import type { Hotspot } from '../domain/hotspots/hotspot';
import { createSetupDrafts, type RodSetup } from '../domain/rods/listRodSetups';
import type { RodEventType } from '../domain/rods/rodEvent';
import type { Session } from '../domain/session/session';
import { formatCount } from '../domain/text/formatCount';
import { useLogEntries } from './useLogEntries';

interface RodAction {
  type: RodEventType;
  rodNo: number;
  hotspot: Hotspot | null;
}

function describeRodAction({ type, rodNo, hotspot }: RodAction): string {
  if (type === 'retrieve') return `Rod ${rodNo} reeled in`;
  if (type === 'lost_fish') return `Fish lost on rod ${rodNo}`;
  return hotspot ? `Rod ${rodNo} cast to ${hotspot.label}` : `Rod ${rodNo} cast`;
}

/** One-tap writes for the rods of an active session; each shows a toast with Undo. */
export function useRodActions() {
  const logEntries = useLogEntries();

  function logRodEvent(session: Session, action: RodAction): void {
    const { type, rodNo, hotspot } = action;
    const hotspotId = hotspot?.id ?? null;
    logEntries(session, [{ kind: 'rod', type, rodNo, hotspotId }], describeRodAction(action));
  }

  function copyRodSetups(session: Session, setups: readonly RodSetup[]): void {
    const message = `${formatCount(setups.length, 'rod')} set up as last time`;
    logEntries(session, setups.flatMap(createSetupDrafts), message);
  }

  return { logRodEvent, copyRodSetups };
}
