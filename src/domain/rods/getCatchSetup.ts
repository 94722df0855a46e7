import type { Catch } from '../catches/catch';
import type { RodState } from './getRodState';

export type CatchSetup = Pick<Catch, 'hotspotId' | 'bait' | 'rig' | 'rigTemplateId'>;

/** The fields that a catch takes from the state of its rod. */
export function getCatchSetup({ hotspotId, bait, rig }: RodState): CatchSetup {
  return {
    hotspotId,
    bait: bait?.bait ?? null,
    rig: rig?.rigName ?? null,
    rigTemplateId: rig?.rigTemplateId ?? null,
  };
}
