import { boolean, object } from 'yup';

import type { Timeline } from '../entries/timeline';
import { KEEPNET_WEIGHT_RANGE_KG, type Session } from '../session/session';
import { defineNumber } from '../validation/fields';
import { listFishWeightsKg } from './listFishWeightsKg';

/** Absorbs the floating-point error of a sum of converted weights. */
const WEIGHT_TOLERANCE_KG = 1e-6;

/** The keepnet fields of a session without a weigh-in. */
export const EMPTY_WEIGH_IN_FIELDS = { keepnetWeightKg: null, keepnetIncludesWeighedFish: false };

/** `weighedFishKg` is the total of the session's singly weighed fish. */
export function createWeighInSchema(weighedFishKg: number) {
  return object({
    keepnetWeightKg: defineNumber(KEEPNET_WEIGHT_RANGE_KG)
      .required('Enter the weight of the net')
      .test({
        name: 'containsWeighedFish',
        message: 'The net cannot weigh less than the weighed fish in it',
        skipAbsent: true,
        test: (weightKg, { parent }) =>
          !parent.keepnetIncludesWeighedFish || weightKg >= weighedFishKg - WEIGHT_TOLERANCE_KG,
      }),
    keepnetIncludesWeighedFish: boolean().required('Choose one, so that each fish counts once'),
  });
}

/**
 * True when a catch of `weightKg` is the first singly weighed fish of a session that already has a
 * weigh-in, whose form therefore never asked whether such fish were in the net.
 */
export function isKeepnetQuestionDue(
  session: Pick<Session, 'keepnetWeightKg'>,
  timelineBeforeSave: Timeline,
  weightKg: number | null,
): boolean {
  if (session.keepnetWeightKg === null || weightKg === null) return false;
  return listFishWeightsKg(timelineBeforeSave).length === 0;
}
