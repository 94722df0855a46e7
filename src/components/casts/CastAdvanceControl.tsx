import { StyleSheet } from 'react-native';

import { formatCastAdvance } from '../../domain/readings/nextCast';
import { CAST_ADVANCES_WRAPS } from '../../domain/settings/settings';
import type { DistanceMode } from '../../domain/venues/swim';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

const LABEL = 'After each save, move';

export function CastAdvanceControl({ distanceMode }: { distanceMode: DistanceMode }) {
  const updateSettings = useUpdateSettings();
  const lengthUnit = useSetting('lengthUnit');
  const selectedAdvanceWraps = useSetting('castAdvanceWraps');
  return (
    <Field label={LABEL} hint="Choose minus to work towards the bank.">
      <ChipRow role="radiogroup" aria-label={LABEL}>
        {CAST_ADVANCES_WRAPS.map((castAdvanceWraps) => (
          <Chip
            key={castAdvanceWraps}
            role="radio"
            label={formatCastAdvance(distanceMode, { lengthUnit, castAdvanceWraps })}
            isSelected={castAdvanceWraps === selectedAdvanceWraps}
            onPress={() => updateSettings({ castAdvanceWraps })}
            style={styles.chip}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Three per row: the negative advances, then the positive ones. Large text wraps earlier.
  chip: { minWidth: '31%', flexGrow: 1 },
});
