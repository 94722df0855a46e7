import { TYPICAL_RIG_COMPONENTS } from '../../data/typicalRigComponents';
import { pickRigComponents } from './pickRigComponents';
import type { RigComponents, RigPattern } from './rigComponents';

export function getPatternComponents(pattern: RigPattern): RigComponents {
  return pickRigComponents({ ...TYPICAL_RIG_COMPONENTS[pattern], pattern });
}
