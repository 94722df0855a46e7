import type { PartName } from '../../../domain/rigs/diagram/layOutRig';
import type { RigComponents } from '../../../domain/rigs/rigComponents';
import { isFeederType } from '../../../domain/rigs/tackle';
import { joinParts } from '../../../domain/text/joinParts';
import type { UnitSettings } from '../../../domain/units/units';
import { formatRigComponents } from '../formatRigComponents';

export interface PartLabel {
  title: string;
  /** Empty when the rig has no value for it. */
  detail: string;
}

/** States only what `rig` records: a part without a value gets its generic name. */
export function getPartLabels(
  rig: RigComponents,
  unitSettings: UnitSettings,
): Record<PartName, PartLabel> {
  const texts = formatRigComponents(rig, unitSettings);
  const lead = isFeederType(rig.leadType)
    ? {
        title: texts.leadType,
        detail: joinParts([texts.leadWeightG, texts.leadSystem?.toLowerCase()], ' '),
      }
    : {
        title: texts.leadSystem,
        detail: joinParts([texts.leadWeightG, texts.leadType?.toLowerCase()], ' '),
      };
  return {
    leader: { title: texts.leader ?? '', detail: '' },
    lead: { title: lead.title ?? 'Weight', detail: lead.detail },
    hooklink: {
      title: texts.hooklink ?? 'Hooklink',
      detail: joinParts([
        texts.hooklinkLengthCm,
        texts.breakingStrainLb ?? texts.hooklinkDiameterMm,
      ]),
    },
    hook: {
      title: texts.hookPattern ?? 'Hook',
      detail: texts.hookSize ? `size ${texts.hookSize}` : '',
    },
    bait: { title: texts.presentation ?? 'Hookbait', detail: '' },
  };
}
