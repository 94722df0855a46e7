import { object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import { getInstantMs } from '../time/timestamp';
import {
  defineBoolean,
  defineEnum,
  defineId,
  defineOptionalEnum,
  defineOptionalInteger,
  defineOptionalNumber,
  defineOptionalTimestamp,
  defineTimestamp,
} from '../validation/fields';

export const DISCIPLINES = ['carp', 'feeder'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const MATCH_SCORING_METHODS = ['total_weight', 'best_fish'] as const;

export const MATCH_DURATION_RANGE_MINUTES: Range = { min: 15, max: 7 * 24 * 60 };
export const MATCH_BEST_FISH_COUNT_RANGE: Range = { min: 1, max: 20 };
export const KEEPNET_WEIGHT_RANGE_KG: Range = { min: 0, max: 500 };

export const sessionSchema = object({
  id: defineId(),
  swimId: defineId(),
  startAt: defineTimestamp(),
  endAt: defineOptionalTimestamp()
    .test(
      'status',
      'An ended session needs an end time, and an active one has none',
      (endAt, { parent }) => (endAt === null) === (parent.status === 'active'),
    )
    .test(
      'order',
      'The end cannot be before the start',
      (endAt, { parent }) => endAt === null || getInstantMs(endAt) >= getInstantMs(parent.startAt),
    ),
  status: defineEnum(['active', 'ended']),
  discipline: defineEnum(DISCIPLINES).default('carp'),
  /** The start of the countdown; null means startAt. */
  matchStartAt: defineOptionalTimestamp(),
  /** Null unless the session is a match. */
  matchDurationMinutes: defineOptionalNumber(MATCH_DURATION_RANGE_MINUTES),
  matchScoring: defineOptionalEnum(MATCH_SCORING_METHODS),
  matchBestFishCount: defineOptionalInteger(MATCH_BEST_FISH_COUNT_RANGE),
  keepnetWeightKg: defineOptionalNumber(KEEPNET_WEIGHT_RANGE_KG),
  /** True when the singly weighed fish are part of keepnetWeightKg. */
  keepnetIncludesWeighedFish: defineBoolean(false),
});

export type Session = InferType<typeof sessionSchema>;

export type SessionTimes = Pick<Session, 'startAt' | 'endAt'>;

export interface SessionWithLocation extends Session {
  swimName: string;
  venueId: string;
  venueName: string;
}

/** Returns `nowMs` for an active session. */
export function getSessionEndMs(session: Pick<Session, 'endAt'>, nowMs: number): number {
  return session.endAt === null ? nowMs : getInstantMs(session.endAt);
}

export function getSessionDurationMs(session: SessionTimes, nowMs: number): number {
  return getSessionEndMs(session, nowMs) - getInstantMs(session.startAt);
}
