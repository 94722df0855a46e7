import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const INTERVALS_MINUTES = [null, 1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 30, 45, 60];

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
            The phone vibrates once, this long after each cast, while Markerline is open. The screen
            stays on until then.
          </Text>
          <ChipRow role="radiogroup" aria-label="Time between casts">
            {INTERVALS_MINUTES.map((castIntervalMinutes) => (
              <Chip
                key={String(castIntervalMinutes)}
                role="radio"
                label={formatInterval(castIntervalMinutes)}
                isSelected={castIntervalMinutes === intervalMinutes}
                onPress={() => {
                  setIsSheetOpen(false);
                  updateSettings({ castIntervalMinutes });
                }}
                style={styles.option}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { flexBasis: '30%', flexGrow: 1 } });
