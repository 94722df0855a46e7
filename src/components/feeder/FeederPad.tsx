import { StyleSheet } from 'react-native';

import type { Timeline } from '../../domain/entries/timeline';
import { isDuplicateCast } from '../../domain/feeder/isDuplicateCast';
import { createTallyDraft } from '../../domain/feeder/tally';
import { listRodNumbersInUse } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useLogEntries } from '../../hooks/useLogEntries';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { Column, Row } from '../ui/layout';
import { CastClock } from './CastClock';
import { CastIntervalChip } from './CastIntervalChip';
import { SelectedRodChip } from './SelectedRodChip';
import { TallyPad } from './TallyPad';
import { UndoChip } from './UndoChip';
import { useSelectedRod } from './useSelectedRod';

/** The tally pad and the cast clock of an active feeder session; both act on the selected rod. */
export function FeederPad({ session, timeline }: { session: Session; timeline: Timeline }) {
  const { clock } = useServices();
  const logEntries = useLogEntries();
  const directionStyle = useSetting('isLeftHanded') && styles.mirrored;
  const { rod, castCount, selectRod } = useSelectedRod(timeline);
  const { rodNo, hotspotId } = rod;

  function logCast() {
    if (isDuplicateCast(rod, clock.getTimeMs())) return;
    logEntries(session, [{ kind: 'rod', type: 'cast', rodNo, hotspotId }]);
  }

  return (
    <Column gap="xs">
      <Row style={directionStyle}>
        <UndoChip timeline={timeline} />
        <SelectedRodChip
          session={session}
          rod={rod}
          rodNumbers={listRodNumbersInUse(timeline)}
          onSelectRod={selectRod}
        />
        <CastIntervalChip />
      </Row>
      <Row style={[styles.controls, directionStyle]}>
        <TallyPad
          timeline={timeline}
          onTally={(species) => logEntries(session, [createTallyDraft(species, rod)])}
        />
        <CastClock session={session} rod={rod} castCount={castCount} onCast={logCast} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'stretch' },
  mirrored: { flexDirection: 'row-reverse' },
});
