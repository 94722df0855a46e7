import { useState, type ReactNode } from 'react';

import type { RodState } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listHotspots } from '../../services/database/hotspotRepository';
import { CastTargetSheet } from './CastTargetSheet';
import { findRodHotspot } from './describeRod';
import { RodSheet } from './RodSheet';

interface RodMenuProps {
  session: Session;
  rod: RodState;
  /** Shown at the top of RodSheet. */
  children?: ReactNode;
  onClose: () => void;
}

/** Open while mounted: RodSheet, which CastTargetSheet replaces for a change of hotspot. */
export function RodMenu({ rod, children, ...sheetProps }: RodMenuProps) {
  const hotspots = useDiaryQuery(listHotspots, sheetProps.session.swimId);
  const [isChoosingHotspot, setIsChoosingHotspot] = useState(false);
  if (isChoosingHotspot) {
    return <CastTargetSheet {...sheetProps} rodNo={rod.rodNo} hotspots={hotspots} />;
  }
  return (
    <RodSheet
      {...sheetProps}
      rod={rod}
      hotspot={findRodHotspot(rod, hotspots)}
      onChangeHotspot={() => setIsChoosingHotspot(true)}
    >
      {children}
    </RodSheet>
  );
}
