import { useState } from 'react';

import type { EntryKind } from '../../domain/entries/timeline';
import { openEntryForm } from '../../hooks/openEntryForm';
import { ENTRY_KIND_APPEARANCES } from '../timeline/entryKinds';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layout';

const MENU_KINDS: EntryKind[] = ['catch', 'feeding', 'rig', 'bait', 'weather', 'idea', 'rod'];

export function AddEntryButton({ sessionId }: { sessionId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Add an entry"
        icon="plus"
        onPress={() => setIsOpen(true)}
        style={layoutStyles.fill}
      />
      {isOpen && (
        <ActionSheet
          title="Add to this session"
          actions={MENU_KINDS.map((kind) => ({
            ...ENTRY_KIND_APPEARANCES[kind],
            onPress: () => openEntryForm(kind, { sessionId }),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
