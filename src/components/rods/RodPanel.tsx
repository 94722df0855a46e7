import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Timeline } from '../../domain/entries/timeline';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import {
  findUnusedRodNumber,
  getRodState,
  listRodStates,
  type RodState,
} from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useRodActions } from '../../hooks/useRodActions';
import { Column, Row } from '../ui/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { CastTargetSheet } from './CastTargetSheet';
import { findRodHotspot } from './describeRod';
import { RodCard } from './RodCard';
import { RodInvitation } from './RodInvitation';
import { RodSheet } from './RodSheet';

const MAX_COLUMN_COUNT = 3;

interface RodPanelProps {
  session: Session;
  timeline: Timeline;
  hotspots: readonly Hotspot[];
}

function splitIntoRows(rods: RodState[]): RodState[][] {
  if (rods.length <= MAX_COLUMN_COUNT) return [rods];
  const columnCount = Math.ceil(rods.length / 2);
  return [rods.slice(0, columnCount), rods.slice(columnCount)];
}

/** A card for each rod in use in the active `session`, and the sheets that act on a rod. */
export function RodPanel({ session, timeline, hotspots }: RodPanelProps) {
  const { logRodEvent } = useRodActions();
  const [sheet, setSheet] = useState<{ name: 'rod' | 'castTarget'; rodNo: number } | null>(null);
  const rods = listRodStates(timeline);
  const unusedRodNo = findUnusedRodNumber(rods);
  const closeSheet = () => setSheet(null);

  function addRod() {
    if (unusedRodNo !== null) setSheet({ name: 'rod', rodNo: unusedRodNo });
  }

  function renderCard(rod: RodState) {
    const { rodNo } = rod;
    const hotspot = findRodHotspot(rod, hotspots);
    return (
      <RodCard
        key={rodNo}
        session={session}
        rod={rod}
        hotspot={hotspot}
        isWide={rods.length === 1}
        onPress={() => setSheet({ name: 'rod', rodNo })}
        onLogEvent={(type) => logRodEvent(session, { type, rodNo, hotspot })}
      />
    );
  }

  function renderRodSheet(rodNo: number) {
    const rod = getRodState(timeline, rodNo);
    return (
      <RodSheet
        session={session}
        rod={rod}
        hotspot={findRodHotspot(rod, hotspots)}
        onChangeHotspot={() => setSheet({ name: 'castTarget', rodNo })}
        onClose={closeSheet}
      />
    );
  }

  return (
    <Column>
      {rods.length === 0 ? (
        <RodInvitation session={session} onAddRod={addRod} />
      ) : (
        <>
          <SectionHeader
            title="Rods"
            action={
              unusedRodNo === null ? undefined : { label: 'Add rod', icon: 'plus', onPress: addRod }
            }
          />
          {splitIntoRows(rods).map((rowRods, rowIndex) => (
            <Row key={rowIndex} style={styles.row}>
              {rowRods.map(renderCard)}
            </Row>
          ))}
        </>
      )}
      {sheet?.name === 'rod' && renderRodSheet(sheet.rodNo)}
      {sheet?.name === 'castTarget' && (
        <CastTargetSheet
          session={session}
          rodNo={sheet.rodNo}
          hotspots={hotspots}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
