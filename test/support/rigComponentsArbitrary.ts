import fc from 'fast-check';

import {
  BREAKING_STRAIN_RANGE_LB,
  HOOK_BARBS,
  HOOK_SIZE_RANGE,
  HOOKLINK_DIAMETER_RANGE_MM,
  HOOKLINK_LENGTH_RANGE_CM,
  LEAD_SYSTEMS,
  LEAD_TYPES,
  LEAD_WEIGHT_RANGE_G,
  PRESENTATIONS,
  RIG_PATTERNS,
} from '../../src/domain/rigs/rigComponents';
import { createNumberArbitrary } from './createNumberArbitrary';

const createChoiceArbitrary = (values) => fc.option(fc.constantFrom(...values));
const createOptionalNumberArbitrary = ({ min, max }) => fc.option(createNumberArbitrary(min, max));

/** Any valid RigComponents, with unrounded numbers. */
export const rigComponentsArbitrary = fc.record({
  pattern: createChoiceArbitrary(RIG_PATTERNS),
  hookPattern: createChoiceArbitrary(['Wide gape', 'Curve shank', 'Long shank', 'Chod', 'Крючок']),
  hookSize: fc.option(fc.integer(HOOK_SIZE_RANGE)),
  hookBarb: createChoiceArbitrary(HOOK_BARBS),
  hooklink: createChoiceArbitrary(['Braid', 'Stiff boom', 'Mono']),
  hooklinkLengthCm: createOptionalNumberArbitrary(HOOKLINK_LENGTH_RANGE_CM),
  breakingStrainLb: createOptionalNumberArbitrary(BREAKING_STRAIN_RANGE_LB),
  hooklinkDiameterMm: createOptionalNumberArbitrary(HOOKLINK_DIAMETER_RANGE_MM),
  leadSystem: createChoiceArbitrary(LEAD_SYSTEMS),
  leadType: createChoiceArbitrary(LEAD_TYPES),
  leadWeightG: createOptionalNumberArbitrary(LEAD_WEIGHT_RANGE_G),
  leader: createChoiceArbitrary(['Rig tubing']),
  presentation: createChoiceArbitrary(PRESENTATIONS),
});
