import { object } from 'yup';

import {
  MATCH_DURATION_RANGE_MINUTES,
  sessionSchema,
  type Discipline,
  type Session,
  type SessionTimes,
} from '../session/session';
import { addMilliseconds, getInstantMs, MS_PER_MINUTE, type Timestamp } from '../time/timestamp';
import { defineNumber, defineOptionalTimestamp } from '../validation/fields';

export const DEFAULT_BEST_FISH_COUNT = 3;

/** The match fields of a session that is not a match. */
export const EMPTY_MATCH_FIELDS = {
  matchStartAt: null,
  matchDurationMinutes: null,
  matchScoring: null,
  matchBestFishCount: null,
};

type MatchFields = Pick<Session, keyof typeof EMPTY_MATCH_FIELDS>;

export const DEFAULT_MATCH_FIELDS = {
  carp: {
    matchDurationMinutes: 48 * 60,
    matchScoring: 'best_fish',
    matchBestFishCount: DEFAULT_BEST_FISH_COUNT,
  },
  feeder: { matchDurationMinutes: 5 * 60, matchScoring: 'total_weight' },
} satisfies Record<Discipline, Partial<MatchFields>>;

export interface Match {
  startAt: Timestamp;
  endAt: Timestamp;
  /** The number of heaviest fish that score; null when the total weight does. */
  bestFishCount: number | null;
}

/** Returns null unless `session` is a match. */
export function getMatch(session: MatchFields & Pick<Session, 'startAt'>): Match | null {
  const { matchStartAt, matchDurationMinutes, matchScoring, matchBestFishCount } = session;
  if (matchDurationMinutes === null) return null;
  const startAt = matchStartAt ?? session.startAt;
  return {
    startAt,
    endAt: addMilliseconds(startAt, matchDurationMinutes * MS_PER_MINUTE),
    bestFishCount:
      matchScoring === 'best_fish' ? (matchBestFishCount ?? DEFAULT_BEST_FISH_COUNT) : null,
  };
}

/** The match fields of sessionSchema, with a required duration and a start within `session`. */
export function createMatchSchema({ startAt, endAt }: SessionTimes) {
  return object({
    matchDurationMinutes: defineNumber(MATCH_DURATION_RANGE_MINUTES).required(
      'Enter how long the match lasts',
    ),
    matchStartAt: defineOptionalTimestamp()
      .test(
        'afterSessionStart',
        'The match cannot start before the session',
        (at) => at === null || getInstantMs(at) >= getInstantMs(startAt),
      )
      .test(
        'beforeSessionEnd',
        'The match cannot start after the session has ended',
        (at) => at === null || endAt === null || getInstantMs(at) <= getInstantMs(endAt),
      ),
  }).concat(sessionSchema.pick(['matchScoring', 'matchBestFishCount']));
}
