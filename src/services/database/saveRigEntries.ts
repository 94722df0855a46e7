import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import { pickRigComponents } from '../../domain/rigs/pickRigComponents';
import type { RigEntryFormValues } from '../../domain/rigs/rigEntryForm';
import type { Discipline } from '../../domain/session/session';
import type { Services } from '../Services';
import { saveEntry } from './entryRepository';
import { findRow, saveRow } from './rows';

/** Saves one entry for each rod, and a template if the form asks for one. Call it in a transaction. */
export function saveRigEntries(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  { rodNumbers, shouldCreateTemplate, ...entry }: RigEntryFormValues,
  sessionDiscipline: Discipline,
): void {
  function createTemplate() {
    return saveRow(database, 'rigTemplates', {
      ...pickRigComponents(entry),
      id: createId(),
      name: entry.rigName,
      discipline: entry.pattern ? RIG_PATTERN_GUIDES[entry.pattern].discipline : sessionDiscipline,
      createdAt: clock.getTimestamp(),
    });
  }

  // The template can have been deleted while the form was open.
  const template = findRow(database, 'rigTemplates', entry.rigTemplateId);
  const rigTemplateId = template?.id ?? (shouldCreateTemplate ? createTemplate().id : null);
  rodNumbers.forEach((rodNo, index) => {
    const id = index === 0 ? entry.id : createId();
    saveEntry(database, 'rig', { ...entry, id, rodNo, rigTemplateId });
  });
}
