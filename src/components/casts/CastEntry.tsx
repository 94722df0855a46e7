import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';

import { formatCount } from '../../domain/text/formatCount';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { countReadings } from '../../services/database/readingRepository';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { CastEntryContent } from './CastEntryContent';
import { CastOptionsSheet } from './CastOptionsSheet';

export function CastEntry({ swim }: { swim: Swim }) {
  // On Android, releasing the wake lock rejects when the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const readingCount = useDiaryQuery(countReadings, swim.id);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  return (
    <StackScreen
      title="Log casts"
      subtitle={`${swim.name} · ${formatCount(readingCount, 'reading')}`}
      headerAction={
        <IconButton
          icon="tune-variant"
          label="Cast options"
          onPress={() => setIsOptionsSheetOpen(true)}
        />
      }
    >
      <CastEntryContent swim={swim} />
      {isOptionsSheetOpen && (
        <CastOptionsSheet swim={swim} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
