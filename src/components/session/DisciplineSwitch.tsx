import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { DISCIPLINE_LABELS } from '../../data/labels';
import { DISCIPLINES, type Discipline, type Session } from '../../domain/session/session';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { saveRow } from '../../services/database/rows';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { OptionSheet } from '../ui/OptionSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DESCRIPTIONS: Record<Discipline, string> = {
  carp: 'Carp species, rigs and baits come first',
  feeder: 'Adds the tally pad and the cast clock',
};

const OPTIONS = DISCIPLINES.map((value) => ({
  value,
  label: DISCIPLINE_LABELS[value],
  description: DESCRIPTIONS[value],
}));

export function DisciplineSwitch({ session }: { session: Session }) {
  const tryWriteDiary = useTryWriteDiary();
  const [isOpen, setIsOpen] = useState(false);
  const label = DISCIPLINE_LABELS[session.discipline];
  return (
    <>
      <Touchable
        aria-label={`Style of fishing: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[layoutStyles.row, styles.button]}
      >
        <Text variant="bodyStrong" color="primary">
          {label}
        </Text>
        <Icon name="chevron-down" size={SIZES.iconSmall} color="primary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Style of fishing"
          options={OPTIONS}
          value={session.discipline}
          onChange={(discipline) =>
            tryWriteDiary((database) => saveRow(database, 'sessions', { ...session, discipline }))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.xs, minHeight: SIZES.touchTarget, paddingLeft: SPACING.sm },
});
