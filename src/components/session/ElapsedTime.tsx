import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { Text, type TextProps } from '../ui/Text';

interface ElapsedTimeProps extends Omit<TextProps, 'children'> {
  startMs: number;
  formatElapsed: (elapsedMs: number) => string;
}

/** The time since `startMs`. Each tick re-renders this component only. */
export function ElapsedTime({ startMs, formatElapsed, ...textProps }: ElapsedTimeProps) {
  return <Text {...textProps}>{formatElapsed(useCurrentTimeMs() - startMs)}</Text>;
}
