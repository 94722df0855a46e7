import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import { DISCIPLINES } from '../session/session';
import { createUniqueName } from '../text/createUniqueName';
import { getPatternComponents } from './getPatternComponents';
import { pickRigComponents } from './pickRigComponents';
import { RIG_PATTERNS } from './rigComponents';
import type { RigTemplate } from './rigTemplate';

export type NewTemplateParameters = { originalId?: string; pattern?: string; discipline?: string };

/** A new template copies `originalId`, or starts from `pattern`, or has only a `discipline`. */
export function getNewTemplateValues(
  parameters: NewTemplateParameters,
  templates: readonly RigTemplate[],
): Partial<RigTemplate> {
  const existingNames = templates.map(({ name }) => name);
  const original = templates.find(({ id }) => id === parameters.originalId);
  if (original) {
    const { discipline, note } = original;
    const name = createUniqueName(original.name, existingNames);
    return { ...pickRigComponents(original), name, discipline, note };
  }
  const pattern = RIG_PATTERNS.find((candidate) => candidate === parameters.pattern);
  if (pattern) {
    const { label, discipline } = RIG_PATTERN_GUIDES[pattern];
    const name = createUniqueName(label, existingNames);
    return { ...getPatternComponents(pattern), name, discipline };
  }
  return { discipline: DISCIPLINES.find((candidate) => candidate === parameters.discipline) };
}
