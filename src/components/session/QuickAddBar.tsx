import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import type { EntryKind } from '../../domain/entries/timeline';
import { openEntryForm } from '../../hooks/openEntryForm';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { ENTRY_KIND_APPEARANCES } from '../timeline/entryKinds';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { PrimaryGradient } from '../ui/PrimaryGradient';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The last one lies nearest to the thumb. */
const QUICK_ADD_KINDS: EntryKind[] = ['feeding', 'rig', 'bait', 'weather', 'idea', 'catch'];

interface QuickAddBarProps {
  sessionId: string;
  /** One row of six buttons instead of two rows of three. */
  isCompact: boolean;
}

export function QuickAddBar(props: QuickAddBarProps) {
  const isLeftHanded = useSetting('isLeftHanded');
  return (
    <View
      style={[props.isCompact ? styles.compactBar : styles.bar, isLeftHanded && styles.mirrored]}
    >
      {QUICK_ADD_KINDS.map((kind) => (
        <QuickAddButton key={kind} kind={kind} {...props} />
      ))}
    </View>
  );
}

function QuickAddButton({ kind, sessionId, isCompact }: QuickAddBarProps & { kind: EntryKind }) {
  const { colors } = useTheme();
  const { label, icon } = ENTRY_KIND_APPEARANCES[kind];
  const isPrimary = kind === 'catch';
  const foreground = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={`Add ${label.toLowerCase()}`}
      onPress={() => openEntryForm(kind, { sessionId })}
      style={[
        styles.button,
        isCompact ? styles.compactButton : styles.wideButton,
        { backgroundColor: isPrimary ? colors.primary : colors.surfaceRaised },
      ]}
    >
      {isPrimary && <PrimaryGradient />}
      <Icon name={icon} color={foreground} />
      <Text
        variant={isCompact ? 'caption' : 'bodyStrong'}
        color={foreground}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isCompact ? styles.compactLabel : layoutStyles.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compactBar: { flexDirection: 'row', gap: SPACING.xs },
  mirrored: { flexDirection: 'row-reverse' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    overflow: 'hidden',
  },
  wideButton: {
    flexBasis: '30%',
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADII.control,
  },
  compactButton: { minWidth: SIZES.touchTarget, borderRadius: RADII.tile },
  // The minimum evens out the widths of the compact buttons, which follow their labels.
  compactLabel: { minWidth: SIZES.tile },
});
