import type { Range } from '../numbers/range';
import { defineId, defineInteger, defineTimestamp } from '../validation/fields';

export const ROD_NUMBERS = [1, 2, 3, 4, 5, 6];
export const ROD_NUMBER_RANGE: Range = { min: 1, max: ROD_NUMBERS.length };

/** The fields that every timeline entry has. */
export const entryFields = {
  id: defineId(),
  sessionId: defineId(),
  at: defineTimestamp(),
  /** Insertion order within the session, across all entry tables; 0 until the first save. */
  sequence: defineInteger({ min: 0, max: Number.MAX_SAFE_INTEGER }).default(0),
};
