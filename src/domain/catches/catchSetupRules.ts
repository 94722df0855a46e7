import type { Timeline } from '../entries/timeline';
import { getCatchSetup, type CatchSetup } from '../rods/getCatchSetup';
import { getRodState } from '../rods/getRodState';
import { normalizeText } from '../text/normalizeText';
import { getInstantMs, type Timestamp } from '../time/timestamp';
import type { Catch } from './catch';

const SETUP_FIELD_NAMES = ['hotspotId', 'bait', 'rig'] as const;
export type SetupFieldName = (typeof SETUP_FIELD_NAMES)[number];

const EMPTY_SETUP: CatchSetup = { hotspotId: null, bait: null, rig: null, rigTemplateId: null };

/** The set-up of `rodNo` at the time `at`; empty while either is null. */
export function getSetupAtTime(
  timeline: Timeline,
  { rodNo, at }: { rodNo: number | null; at: Timestamp | null },
): CatchSetup {
  if (rodNo === null || at === null) return EMPTY_SETUP;
  return getCatchSetup(getRodState(timeline, rodNo, getInstantMs(at)));
}

/** The fields of `fishCatch` whose value did not come from its rod. */
export function listOverriddenFields(timeline: Timeline, fishCatch: Catch): SetupFieldName[] {
  const setup = getSetupAtTime(timeline, fishCatch);
  return SETUP_FIELD_NAMES.filter(
    (name) => fishCatch[name] !== null && fishCatch[name] !== setup[name],
  );
}

/** The `rigTemplateId` of the first of `candidates` that is named `rig`, otherwise null. */
export function findRigTemplateId(
  rig: string | null,
  candidates: readonly Pick<CatchSetup, 'rig' | 'rigTemplateId'>[],
): string | null {
  if (rig === null) return null;
  const match = candidates.find(
    (candidate) => candidate.rig !== null && normalizeText(candidate.rig) === normalizeText(rig),
  );
  return match?.rigTemplateId ?? null;
}
