import type { ReactNode } from 'react';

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
import { useUnitSettings } from '../../hooks/useSetting';
import { listPreviousRodSetups } from '../../services/database/rodRepository';
import { describeRigEntry } from '../rigs/describeRigEntry';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RodSheetButtons } from './RodSheetButtons';
import { TimeInWater } from './TimeInWater';
import { useDescribeCastTarget } from './useDescribeCastTarget';

const CHANGE_LABEL = (
  <Text variant="secondaryStrong" color="primary">
    Change
  </Text>
);

interface RodSheetProps {
  session: Session;
  rod: RodState;
  hotspot: Hotspot | null;
  children: ReactNode;
  onChangeHotspot: () => void;
  onClose: () => void;
}

/** The set-up of one rod and every action on it. */
export function RodSheet({
  session,
  rod,
  hotspot,
  children,
  onChangeHotspot,
  onClose,
}: RodSheetProps) {
  const { rodNo, rig, bait } = rod;
  const { logRodEvent, copyRodSetups } = useRodActions();
  const describeCastTarget = useDescribeCastTarget(session.swimId);
  const previousSetup = useDiaryQuery(listPreviousRodSetups, session).find(
    (setup) => setup.rodNo === rodNo && (setup.rig || setup.bait),
  );
  const unitSettings = useUnitSettings();
  const isFishing = rod.castAtMs !== null;
  const formParameters = { sessionId: session.id, rodNo };

  function closeAndOpenForm(kind: EntryKind) {
    onClose();
    openEntryForm(kind, formParameters);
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
          onCatch={() => closeAndOpenForm('catch')}
          onLogEvent={logEvent}
        />
      }
    >
      {children}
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
        {/* The sheet stays open beneath these two forms, because a cast is the next step. */}
        <ListRow
          aria-label={`Change rig: ${rig?.rigName ?? 'none'}`}
          title={rig?.rigName ?? 'Choose a rig'}
          subtitle={rig && describeRigEntry(rig, null, unitSettings)}
          numberOfLines={2}
          leading={<IconTile icon="hook" />}
          trailing={rig ? CHANGE_LABEL : undefined}
          onPress={() => openEntryForm('rig', formParameters)}
        />
        <ListRow
          aria-label={`Change bait: ${bait?.bait ?? 'none'}`}
          title={bait?.bait ?? 'Choose a bait'}
          subtitle={bait && joinParts([bait.size, bait.flavour])}
          numberOfLines={2}
          leading={<IconTile icon="circle-double" />}
          trailing={bait ? CHANGE_LABEL : undefined}
          onPress={() => openEntryForm('bait', formParameters)}
        />
        <ListRow
          aria-label={`Change spot: ${hotspot?.label ?? 'none'}`}
          title={hotspot?.label ?? 'Cast to a spot'}
          subtitle={hotspot && describeCastTarget(hotspot)}
          numberOfLines={2}
          leading={<IconTile icon="map-marker" accent="hotspot" />}
          trailing={hotspot ? CHANGE_LABEL : undefined}
          onPress={onChangeHotspot}
        />
        <ListRow
          title="Add an earlier cast or loss"
          leading={<IconTile icon="clock-plus-outline" accent="textMuted" />}
          onPress={() => closeAndOpenForm('rod')}
        />
      </RowGroup>
    </Sheet>
  );
}
