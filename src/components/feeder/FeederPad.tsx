import { StyleSheet } from 'react-native';

import type { Timeline } from '../../domain/entries/timeline';
import { isDuplicateCast } from '../../domain/feeder/isDuplicateCast';
import { createTallyDraft, findUndoableEntry } from '../../domain/feeder/tally';
import { listRodNumbersInUse } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/layout';
import { CastClock } from './CastClock';
import { CastIntervalChip } from './CastIntervalChip';
import { SelectedRodChip } from './SelectedRodChip';
import { TallyPad } from './TallyPad';
import { usePadTimeline } from './usePadTimeline';
import { useSelectedRod } from './useSelectedRod';

interface FeederPadProps {
  session: Session;
  timeline: Timeline;
}

/** The tally pad and the cast clock of an active feeder session; both act on the selected rod. */
export function FeederPad({ session, timeline: queriedTimeline }: FeederPadProps) {
  const { clock } = useServices();
  const { timeline, logEntry, undoEntry } = usePadTimeline(session, queriedTimeline);
  const directionStyle = useSetting('isLeftHanded') && styles.mirrored;
  const { rod, castCount, selectRod } = useSelectedRod(timeline);
  const { rodNo, hotspotId } = rod;
  const undoableEntry = findUndoableEntry(timeline);

  function logCast() {
    if (isDuplicateCast(rod, clock.getTimeMs())) return;
    logEntry({ kind: 'rod', type: 'cast', rodNo, hotspotId });
  }

  return (
    <Column gap="xs">
      <Row style={directionStyle}>
        <Chip
          label="Undo"
          icon="undo"
          disabled={undoableEntry === null}
          onPress={() => undoableEntry && undoEntry(undoableEntry)}
        />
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
          onTally={(species) => logEntry(createTallyDraft(species, rod))}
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
