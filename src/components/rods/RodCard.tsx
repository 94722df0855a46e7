import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { RodState } from '../../domain/rods/getRodState';
import type { RodEventType } from '../../domain/rods/rodEvent';
import type { Session } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { formatDuration, formatHoursMinutes } from '../../domain/time/formatDuration';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeRodLocation } from './describeRod';
import { ROD_EVENT_ICONS } from './rodEventIcons';
import { TimeInWater } from './TimeInWater';

const FOLLOW_UP_ACTIONS = [
  { type: 'retrieve', label: 'Reel in', foreground: 'text', background: 'surfaceRaised' },
  { type: 'cast', label: 'Recast', foreground: 'onPrimary', background: 'primary' },
] as const;

interface RodCardProps {
  session: Session;
  rod: RodState;
  hotspot: Hotspot | null;
  /** The card has a row to itself. */
  isWide: boolean;
  onPress: () => void;
  onLogEvent: (type: RodEventType) => void;
}

export function RodCard({ session, rod, hotspot, isWide, onPress, onLogEvent }: RodCardProps) {
  const { colors } = useTheme();
  const title = `Rod ${rod.rodNo}`;
  const location = describeRodLocation(rod, hotspot);
  const tackle = [rod.rig?.rigName ?? 'No rig', rod.bait?.bait ?? 'No bait'];
  const tackleLines = isWide ? [joinParts(tackle)] : tackle;
  // In a narrow card the actions replace the tackle, so that the row stays compact.
  const isTackleHidden = rod.isAwaitingRecast && !isWide;

  return (
    <Card hasPadding={false} style={[layoutStyles.fill, isWide && styles.wideCard]}>
      <Touchable
        aria-label={`${title}: ${joinParts([location, ...tackle], ', ')}`}
        onPress={onPress}
        style={[styles.summary, isTackleHidden && styles.shortSummary]}
      >
        <View style={[styles.header, !isWide && styles.narrowHeader]}>
          <Text variant="secondaryStrong" color={rod.castAtMs === null ? 'textMuted' : 'primary'}>
            {title}
          </Text>
          <TimeInWater
            session={session}
            rod={rod}
            formatTime={isWide ? formatDuration : formatHoursMinutes}
            variant="secondary"
            color="textMuted"
          />
        </View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {location}
        </Text>
        {!isTackleHidden &&
          tackleLines.map((line, index) => (
            <Text key={index} variant="secondary" color="textMuted" numberOfLines={1}>
              {line}
            </Text>
          ))}
      </Touchable>
      {rod.isAwaitingRecast && (
        <View style={[styles.actions, isWide && styles.wideActions]}>
          {FOLLOW_UP_ACTIONS.map(({ type, label, foreground, background }) => (
            <Touchable
              key={type}
              aria-label={`${label} rod ${rod.rodNo}`}
              onPress={() => onLogEvent(type)}
              style={[
                styles.action,
                isWide && styles.wideAction,
                { backgroundColor: colors[background] },
              ]}
            >
              <Icon name={ROD_EVENT_ICONS[type]} size={SIZES.iconSmall} color={foreground} />
              <Text variant="caption" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row' },
  summary: { flexGrow: 1, flexShrink: 1, padding: SPACING.md, paddingRight: SPACING.xs },
  shortSummary: { paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  narrowHeader: { justifyContent: 'space-between', columnGap: 0, paddingRight: SPACING.sm },
  // Two 48 dp touch targets take the whole width of the narrowest card.
  actions: { flexDirection: 'row' },
  wideActions: { width: 3 * SIZES.touchTarget, gap: SPACING.xs, padding: SPACING.sm },
  action: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  wideAction: { borderRadius: RADII.tile },
});
