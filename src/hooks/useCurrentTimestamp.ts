import { MS_PER_MINUTE, type Timestamp } from '../domain/time/timestamp';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useServices } from './useServices';

/** The current minute, for text such as "Today". React Compiler would cache a direct clock read. */
export function useCurrentTimestamp(): Timestamp {
  const { clock } = useServices();
  return clock.getTimestamp(useCurrentTimeMs(MS_PER_MINUTE));
}
