import type { EntryKind } from '../../domain/entries/timeline';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { RodState } from '../../domain/rods/getRodState';
import type { RodEventType } from '../../domain/rods/rodEvent';
import type { Session } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { formatDuration } from '../../domain/time/formatDuration';
import { openEntryForm } from '../../hooks/openEntryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useRodActions } from '../../hooks/useRodActions';
import { listPreviousRodSetups } from '../../services/database/rodRepository';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { RodSheetButtons } from './RodSheetButtons';
import { TimeInWater } from './TimeInWater';
import { useDescribeCastTarget } from './useDescribeCastTarget';

interface RodSheetProps {
  session: Session;
  rod: RodState;
  hotspot: Hotspot | null;
  onChangeHotspot: () => void;
  onClose: () => void;
}

/** The set-up of one rod and every action on it. */
export function RodSheet({ session, rod, hotspot, onChangeHotspot, onClose }: RodSheetProps) {
  const { rodNo, rig, bait } = rod;
  const { logRodEvent, copyRodSetups } = useRodActions();
  const describeCastTarget = useDescribeCastTarget(session.swimId);
  const previousSetup = useDiaryQuery(listPreviousRodSetups, session).find(
    (setup) => setup.rodNo === rodNo && (setup.rig || setup.bait),
  );
  const isFishing = rod.castAtMs !== null;

  function openForm(kind: EntryKind) {
    onClose();
    openEntryForm(kind, { sessionId: session.id, rodNo });
  }

  function logEvent(type: RodEventType) {
    onClose();
    logRodEvent(session, { type, rodNo, hotspot });
  }

  return (
    <Sheet
      title={`Rod ${rodNo}`}
      onClose={onClose}
      footer={
        <RodSheetButtons
          isFishing={isFishing}
          onCatch={() => openForm('catch')}
          onLogEvent={logEvent}
        />
      }
    >
      <TimeInWater
        session={session}
        rod={rod}
        formatTime={(timeInWaterMs) => `In the water for ${formatDuration(timeInWaterMs)}`}
        variant="bodyStrong"
        color="primary"
      />
      {previousSetup && !rig && !bait && (
        <Button
          label="Same as last time"
          icon="history"
          variant="secondary"
          isCompact
          onPress={() =>
            copyRodSetups(session, [
              { ...previousSetup, isCast: previousSetup.isCast && !isFishing },
            ])
          }
        />
      )}
      <RowGroup>
        <ListRow
          aria-label={`Change rig: ${rig?.rigName ?? 'none'}`}
          title={rig?.rigName ?? 'Choose a rig'}
          subtitle={rig && 'Change rig'}
          numberOfLines={1}
          leading={<IconTile icon="hook" />}
          onPress={() => openForm('rig')}
        />
        <ListRow
          aria-label={`Change bait: ${bait?.bait ?? 'none'}`}
          title={bait?.bait ?? 'Choose a bait'}
          subtitle={bait && joinParts([bait.size, bait.flavour])}
          numberOfLines={1}
          leading={<IconTile icon="circle-double" />}
          onPress={() => openForm('bait')}
        />
        <ListRow
          aria-label={`Change spot: ${hotspot?.label ?? 'none'}`}
          title={hotspot?.label ?? 'Cast to a spot'}
          subtitle={hotspot && describeCastTarget(hotspot)}
          numberOfLines={1}
          leading={<IconTile icon="map-marker" accent="hotspot" />}
          onPress={onChangeHotspot}
        />
        <ListRow
          title="Add an earlier cast or loss"
          leading={<IconTile icon="clock-plus-outline" accent="textMuted" />}
          onPress={() => openForm('rod')}
        />
      </RowGroup>
    </Sheet>
  );
}
