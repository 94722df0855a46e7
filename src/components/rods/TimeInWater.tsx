import { getTimeInWaterMs, type RodState } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { Text, type TextProps } from '../ui/Text';

interface TimeInWaterProps extends Omit<TextProps, 'children'> {
  session: Session;
  rod: RodState;
  formatTime: (timeInWaterMs: number) => string;
}

/** Renders nothing unless `rod` is fishing. Each tick re-renders this component only. */
export function TimeInWater({ session, rod, formatTime, ...textProps }: TimeInWaterProps) {
  const timeInWaterMs = getTimeInWaterMs(rod, session, useCurrentTimeMs());
  return timeInWaterMs === null ? null : <Text {...textProps}>{formatTime(timeInWaterMs)}</Text>;
}
