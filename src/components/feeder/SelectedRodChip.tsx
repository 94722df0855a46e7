import { useState } from 'react';

import type { RodState } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { RodMenu } from '../rods/RodMenu';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { layoutStyles } from '../ui/layout';

interface SelectedRodChipProps {
  session: Session;
  rod: RodState;
  /** The selectable rods. */
  rodNumbers: readonly number[];
  onSelectRod: (rodNo: number) => void;
}

/** Opens the menu of the selected rod, because the pad can hide its card on a small screen. */
export function SelectedRodChip({ session, rod, rodNumbers, onSelectRod }: SelectedRodChipProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Chip
        aria-label={`Fishing with rod ${rod.rodNo}`}
        label={`Rod ${rod.rodNo}`}
        trailingIcon="chevron-down"
        onPress={() => setIsMenuOpen(true)}
        style={layoutStyles.fill}
      />
      {isMenuOpen && (
        <RodMenu session={session} rod={rod} onClose={() => setIsMenuOpen(false)}>
          {rodNumbers.length > 1 && (
            <ChipGroup
              label="Fishing with"
              isScrollable
              options={rodNumbers.map((rodNo) => ({ value: rodNo, label: `Rod ${rodNo}` }))}
              value={rod.rodNo}
              onChange={(rodNo) => {
                setIsMenuOpen(false);
                onSelectRod(rodNo);
              }}
            />
          )}
        </RodMenu>
      )}
    </>
  );
}
