import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import type { Discipline } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { containsText } from '../../domain/text/normalizeText';
import type { UnitSettings } from '../../domain/units/units';
import { listRigDetails } from './describeRig';

export interface RigFilter {
  searchText: string;
  /** Null matches both disciplines. */
  discipline: Discipline | null;
}

/** Makes "popup" match "Pop-up". */
function removeHyphens(text: string): string {
  return text.replaceAll('-', '');
}

/** Every word of `searchText` must occur in the name, the note or a component as it is displayed. */
export function filterRigTemplates(
  templates: readonly RigTemplate[],
  { searchText, discipline }: RigFilter,
  unitSettings: UnitSettings,
): RigTemplate[] {
  const words = removeHyphens(searchText).split(/\s+/);
  return templates.filter((template) => {
    if (discipline !== null && template.discipline !== discipline) return false;
    const details = listRigDetails(template, unitSettings).map(({ value }) => value);
    const text = removeHyphens(joinParts([template.name, template.note, ...details]));
    return words.every((word) => containsText(text, word));
  });
}
