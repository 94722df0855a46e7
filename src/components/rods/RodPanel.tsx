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
import { findRodHotspot } from './describeRod';
import { RodCard } from './RodCard';
import { RodInvitation } from './RodInvitation';
import { RodMenu } from './RodMenu';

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

/** A card for each rod in use in the active `session`, and the menu that a card opens. */
export function RodPanel({ session, timeline, hotspots }: RodPanelProps) {
  const { logRodEvent } = useRodActions();
  const [menuRodNo, setMenuRodNo] = useState<number | null>(null);
  const rods = listRodStates(timeline);
  const unusedRodNo = findUnusedRodNumber(rods);
  const addRod = () => setMenuRodNo(unusedRodNo);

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
        onPress={() => setMenuRodNo(rodNo)}
        onLogEvent={(type) => logRodEvent(session, { type, rodNo, hotspot })}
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
      {menuRodNo !== null && (
        <RodMenu
          session={session}
          rod={getRodState(timeline, menuRodNo)}
          onClose={() => setMenuRodNo(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
