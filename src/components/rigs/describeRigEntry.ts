import type { RigComponents } from '../../domain/rigs/rigComponents';
import type { RigEntry } from '../../domain/rigs/rigEntry';
import { joinParts } from '../../domain/text/joinParts';
import { normalizeText } from '../../domain/text/normalizeText';
import type { UnitSettings } from '../../domain/units/units';
import { listSummaryLines } from './describeRig';
import { formatRigComponents } from './formatRigComponents';

/** A different rig with more changed components than this is described by its name alone. */
const MAX_VARIANT_CHANGE_COUNT = 2;

const CHANGE_LABELS: [name: keyof RigComponents, label: string][] = [
  ['pattern', 'Pattern'],
  ['hooklink', 'Hooklink'],
  ['hooklinkLengthCm', 'Hooklink'],
  ['breakingStrainLb', 'Breaking strain'],
  ['hooklinkDiameterMm', 'Diameter'],
  ['hookPattern', 'Hook'],
  ['hookSize', 'Hook size'],
  ['hookBarb', 'Barb'],
  ['presentation', 'Presentation'],
  ['leadSystem', 'Lead system'],
  ['leadType', 'Lead or feeder'],
  ['leadWeightG', 'Weight'],
  ['leader', 'Leader'],
];

function listChanges(previous: RigEntry, entry: RigEntry, unitSettings: UnitSettings): string[] {
  const previousTexts = formatRigComponents(previous, unitSettings);
  const texts = formatRigComponents(entry, unitSettings);
  return CHANGE_LABELS.flatMap(([name, label]) => {
    const previousText = previousTexts[name];
    const text = texts[name];
    if (normalizeText(previousText ?? '') === normalizeText(text ?? '')) return [];
    if (previousText === null) return `${label} now ${text}`;
    if (text === null) return `${label} ${previousText} → not set`;
    // Two numbers share one unit symbol: "20 → 12 cm".
    const isNumeric = typeof entry[name] === 'number';
    return `${label} ${isNumeric ? parseFloat(previousText) : previousText} → ${text}`;
  });
}

function isSameRig(previous: RigEntry, entry: RigEntry): boolean {
  if (entry.rigTemplateId !== null && entry.rigTemplateId === previous.rigTemplateId) return true;
  return normalizeText(entry.rigName) === normalizeText(previous.rigName);
}

/**
 * What changed since `previous`, the preceding rig entry of the same rod: "Hooklink 20 → 12 cm".
 * Without a change it returns a summary, which is empty for an entry that has only a name.
 */
export function describeRigEntry(
  entry: RigEntry,
  previous: RigEntry | null,
  unitSettings: UnitSettings,
): string {
  const summary = joinParts(listSummaryLines(entry, unitSettings));
  if (previous === null) return summary;
  const changes = listChanges(previous, entry, unitSettings);
  if (isSameRig(previous, entry)) return joinParts(changes) || summary;
  const nameChange = `${previous.rigName} → ${entry.rigName}`;
  return changes.length > MAX_VARIANT_CHANGE_COUNT
    ? nameChange
    : joinParts([nameChange, ...changes]);
}
