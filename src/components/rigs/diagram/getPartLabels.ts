import type { PartName } from '../../../domain/rigs/diagram/layOutRig';
import { resolveRigParts, type DrawableRig } from '../../../domain/rigs/diagram/resolveRigParts';
import { isFeederType } from '../../../domain/rigs/tackle';
import { joinParts } from '../../../domain/text/joinParts';
import type { UnitSettings } from '../../../domain/units/units';
import { formatRigComponents } from '../formatRigComponents';

const NO_BREAK_SPACE = '\u00A0';

export interface PartLabel {
  title: string;
  /** Empty when the rig has no value for it. */
  detail: string;
}

/** States only what `rig` records: a part without a value gets its generic name. */
export function getPartLabels(
  rig: DrawableRig,
  unitSettings: UnitSettings,
): Record<PartName, PartLabel> {
  const texts = formatRigComponents(rig, unitSettings);
  const [leadTitle, leadQualifier] = isFeederType(resolveRigParts(rig).leadType)
    ? [texts.leadType ?? 'Feeder', texts.leadSystem]
    : [texts.leadSystem ?? 'Lead', texts.leadType];
  const hooklinkQuantities = [
    texts.hooklinkLengthCm,
    texts.breakingStrainLb ?? texts.hooklinkDiameterMm,
  ];
  return {
    leader: { title: texts.leader ?? '', detail: '' },
    lead: {
      title: leadTitle,
      detail: joinParts([texts.leadWeightG, leadQualifier?.toLowerCase()], ' '),
    },
    hooklink: {
      title: texts.hooklink ?? 'Hooklink',
      detail: joinParts(hooklinkQuantities.map((text) => text?.replace(' ', NO_BREAK_SPACE))),
    },
    hook: {
      title: texts.hookPattern ?? 'Hook',
      detail: texts.hookSize ? `size ${texts.hookSize}` : '',
    },
    bait: { title: texts.presentation ?? 'Hookbait', detail: '' },
  };
}
