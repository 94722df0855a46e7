import { useState } from 'react';

import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const INTERVALS_MINUTES = [null, 1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 20, 30, 45, 60];

function formatInterval(intervalMinutes: number | null): string {
  return intervalMinutes === null ? 'Off' : `${intervalMinutes} min`;
}

/** Shows and changes the `castIntervalMinutes` setting. */
export function CastIntervalChip() {
  const intervalMinutes = useSetting('castIntervalMinutes');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        aria-label={`Recast reminder: ${formatInterval(intervalMinutes)}`}
        label={formatInterval(intervalMinutes)}
        icon={intervalMinutes === null ? 'bell-off-outline' : 'bell-ring-outline'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Recast reminder" onClose={() => setIsSheetOpen(false)}>
          <Text color="textMuted">
            The phone vibrates once, this long after each cast, while Markerline is open.
          </Text>
          <ChipGroup
            label="Time between casts"
            options={INTERVALS_MINUTES.map((value) => ({ value, label: formatInterval(value) }))}
            value={intervalMinutes}
            onChange={(castIntervalMinutes) => {
              setIsSheetOpen(false);
              updateSettings({ castIntervalMinutes });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
