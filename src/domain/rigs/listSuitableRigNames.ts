import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import type { BottomType } from '../readings/reading';
import type { Discipline } from '../session/session';
import { deduplicateTexts } from '../text/normalizeText';
import { RIG_PATTERNS } from './rigComponents';
import type { RigTemplate } from './rigTemplate';

/**
 * The names of the `templates` whose pattern suits `bottom`, then of the suitable built-in patterns
 * that no template uses. A non-null `discipline` excludes the rigs of the other discipline.
 */
export function listSuitableRigNames(
  bottom: BottomType,
  templates: readonly RigTemplate[],
  discipline: Discipline | null,
): string[] {
  const unusedPatterns = RIG_PATTERNS.filter((pattern) =>
    templates.every((template) => template.pattern !== pattern),
  ).map((pattern) => {
    const guide = RIG_PATTERN_GUIDES[pattern];
    return { pattern, name: guide.label, discipline: guide.discipline };
  });
  const names = [...templates, ...unusedPatterns]
    .filter((rig) => discipline === null || rig.discipline === discipline)
    .filter(
      ({ pattern }) => pattern !== null && RIG_PATTERN_GUIDES[pattern].bottoms.includes(bottom),
    )
    .map(({ name }) => name);
  return deduplicateTexts(names);
}
