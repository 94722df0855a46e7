import { array, type InferType } from 'yup';

import { ROD_NUMBER_RANGE } from '../entries/entryFields';
import type { Timeline } from '../entries/timeline';
import { getRodState } from '../rods/getRodState';
import type { Discipline } from '../session/session';
import { normalizeText } from '../text/normalizeText';
import { defineBoolean, defineInteger } from '../validation/fields';
import { pickRigComponents } from './pickRigComponents';
import type { RigComponents } from './rigComponents';
import { rigEntrySchema, type RigEntry } from './rigEntry';
import type { RigTemplate } from './rigTemplate';

/** The Rig form saves one RigEntry for each of `rodNumbers`. */
export const rigEntryFormSchema = rigEntrySchema.omit(['rodNo']).shape({
  rodNumbers: array(defineInteger(ROD_NUMBER_RANGE)).required().min(1, 'Choose at least one rod'),
  shouldCreateTemplate: defineBoolean(false),
  /** True when the components were copied from a template or an earlier entry. */
  isCopy: defineBoolean(false),
});

export type RigEntryFormValues = InferType<typeof rigEntryFormSchema>;

type RigReference = Pick<RigEntry, 'rigName' | 'rigTemplateId'>;

function createSnapshot({ rigName, rigTemplateId, ...components }: RigComponents & RigReference) {
  return { ...pickRigComponents(components), rigName, rigTemplateId, isCopy: true };
}

/** The form values that an entry copies from `template`. */
export function createTemplateSnapshot(template: RigTemplate): Partial<RigEntryFormValues> {
  return createSnapshot({ ...template, rigName: template.name, rigTemplateId: template.id });
}

/** Preselects a rod only where no other is likely, because a wrong rod would lose its rig. */
function getDefaultRodNumbers(timeline: Timeline, discipline: Discipline): number[] {
  const riggedRodNumbers = new Set(
    timeline.flatMap((entry) => (entry.kind === 'rig' ? entry.rodNo : [])),
  );
  if (riggedRodNumbers.size === 0) return [ROD_NUMBER_RANGE.min];
  return discipline === 'feeder' && riggedRodNumbers.size === 1 ? [...riggedRodNumbers] : [];
}

/** A new entry starts from `template`, or else from the current rig of rod `rodNo`. */
export function getNewRigEntryValues(
  timeline: Timeline,
  discipline: Discipline,
  rodNo: number | null,
  template: RigTemplate | null,
): Partial<RigEntryFormValues> {
  const rodNumbers = rodNo === null ? getDefaultRodNumbers(timeline, discipline) : [rodNo];
  if (template) return { ...createTemplateSnapshot(template), rodNumbers };
  const currentRig = rodNo === null ? null : getRodState(timeline, rodNo).rig;
  return { ...(currentRig && createSnapshot(currentRig)), rodNumbers };
}

/**
 * The template that a typed `rigName` refers to, or null. The name that the form opened with keeps
 * its template, even if that template has since been renamed.
 */
export function findTemplateIdByName(
  rigName: string,
  initialRig: Partial<RigReference>,
  templates: readonly RigTemplate[],
): string | null {
  const key = normalizeText(rigName);
  const isInitialName = key === normalizeText(initialRig.rigName ?? '');
  if (isInitialName && initialRig.rigTemplateId) return initialRig.rigTemplateId;
  return templates.find(({ name }) => normalizeText(name) === key)?.id ?? null;
}
