import type { RigComponents } from '../../domain/rigs/rigComponents';
import { isFeederType } from '../../domain/rigs/tackle';
import { joinParts } from '../../domain/text/joinParts';
import type { UnitSettings } from '../../domain/units/units';
import { formatRigComponents } from './formatRigComponents';

/** ["Size 4 · Pop-up", "Stiff boom, 18 cm"], without the lines for which `rig` has no value. */
export function listSummaryLines(rig: RigComponents, unitSettings: UnitSettings): string[] {
  const texts = formatRigComponents(rig, unitSettings);
  return [
    joinParts([texts.hookSize && `Size ${texts.hookSize}`, texts.presentation]),
    joinParts([texts.hooklink, texts.hooklinkLengthCm], ', '),
  ].filter((line) => line !== '');
}

/** Every component of `rig` that has a value, grouped into labelled rows. */
export function listRigDetails(rig: RigComponents, unitSettings: UnitSettings) {
  const texts = formatRigComponents(rig, unitSettings);
  const rows = [
    { label: 'Pattern', parts: [texts.pattern] },
    {
      label: 'Hook',
      parts: [
        texts.hookPattern,
        texts.hookSize && `size ${texts.hookSize}`,
        texts.hookBarb?.toLowerCase(),
      ],
    },
    {
      label: 'Hooklink',
      parts: [
        texts.hooklink,
        texts.hooklinkLengthCm,
        texts.breakingStrainLb,
        texts.hooklinkDiameterMm,
      ],
    },
    {
      label: isFeederType(rig.leadType) ? 'Feeder' : 'Lead',
      parts: [texts.leadSystem, joinParts([texts.leadWeightG, texts.leadType?.toLowerCase()], ' ')],
    },
    { label: 'Leader', parts: [texts.leader] },
    { label: 'Presentation', parts: [texts.presentation] },
  ];
  return rows
    .map(({ label, parts }) => ({ label, value: joinParts(parts, ', ') }))
    .filter(({ value }) => value !== '');
}
