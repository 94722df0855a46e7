import type { EntryDraft } from '../entries/EntryDraft';
import type { Timeline } from '../entries/timeline';
import { listRodStates, type RodState } from './getRodState';
import { listCasts } from './listCasts';

export interface RodSetup extends Pick<RodState, 'rodNo' | 'rig' | 'bait' | 'hotspotId'> {
  /** True when the rod was cast at any time; the retrieve at packing up is not part of a set-up. */
  isCast: boolean;
}

/** The final set-up of each rod that had a rig, a bait or a cast in `timeline`. */
export function listRodSetups(timeline: Timeline): RodSetup[] {
  const castRodNumbers = new Set(listCasts(timeline).map((cast) => cast.rodNo));
  return listRodStates(timeline)
    .map(({ rodNo, rig, bait, hotspotId }) => ({
      rodNo,
      rig,
      bait,
      hotspotId,
      isCast: castRodNumbers.has(rodNo),
    }))
    .filter(({ rig, bait, isCast }) => rig !== null || bait !== null || isCast);
}

/** The entries that reproduce a set-up in another session. */
export function createSetupDrafts({ rodNo, rig, bait, hotspotId, isCast }: RodSetup): EntryDraft[] {
  const drafts: EntryDraft[] = [];
  if (rig) drafts.push({ ...rig, kind: 'rig' });
  if (bait) drafts.push({ ...bait, kind: 'bait' });
  if (isCast) drafts.push({ kind: 'rod', type: 'cast', rodNo, hotspotId });
  return drafts;
}
