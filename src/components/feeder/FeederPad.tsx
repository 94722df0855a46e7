import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Timeline } from '../../domain/entries/timeline';
import { createTallyDraft } from '../../domain/feeder/tally';
import type { Session } from '../../domain/session/session';
import { useLogEntries } from '../../hooks/useLogEntries';
import { useSetting } from '../../hooks/useSetting';
import { RodPickerSheet } from '../rods/RodPickerSheet';
import { Chip } from '../ui/Chip';
import { Column, layoutStyles, Row } from '../ui/layout';
import { CastClock } from './CastClock';
import { CastIntervalChip } from './CastIntervalChip';
import { TallyPad } from './TallyPad';
import { UndoChip } from './UndoChip';
import { useSelectedRod } from './useSelectedRod';

/** The tally pad and the cast clock of an active feeder session; both act on the selected rod. */
export function FeederPad({ session, timeline }: { session: Session; timeline: Timeline }) {
  const logEntries = useLogEntries();
  const directionStyle = useSetting('isLeftHanded') && styles.mirrored;
  const { rod, castCount, selectRod } = useSelectedRod(timeline);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { rodNo, hotspotId } = rod;

  return (
    <Column gap="xs">
      <Row style={directionStyle}>
        <UndoChip timeline={timeline} />
        <Chip
          aria-label={`Fishing with rod ${rodNo}`}
          label={`Rod ${rodNo}`}
          trailingIcon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
          style={layoutStyles.fill}
        />
        <CastIntervalChip />
      </Row>
      <Row style={[styles.controls, directionStyle]}>
        <TallyPad
          timeline={timeline}
          onTally={(species) => logEntries(session, [createTallyDraft(species, rod)])}
        />
        <CastClock
          session={session}
          rod={rod}
          castCount={castCount}
          onCast={() => logEntries(session, [{ kind: 'rod', type: 'cast', rodNo, hotspotId }])}
        />
      </Row>
      {isPickerOpen && (
        <RodPickerSheet
          title="Fishing with"
          session={session}
          value={rodNo}
          onChange={selectRod}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'stretch' },
  mirrored: { flexDirection: 'row-reverse' },
});
