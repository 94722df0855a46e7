import { formatISO } from 'date-fns/formatISO';

import type { Timestamp } from '../domain/time/timestamp';

export interface Clock {
  getTimeMs(): number;
  /** `instantMs` (default: now) at the UTC offset that the device's time zone has then. */
  getTimestamp(instantMs?: number): Timestamp;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimestamp: (instantMs = Date.now()) => formatISO(instantMs),
};
