import { useFormContext } from 'react-hook-form';

import {
  HOOK_BARB_LABELS,
  LEAD_SYSTEM_LABELS,
  LEAD_TYPE_LABELS,
  PRESENTATION_LABELS,
} from '../../../data/rigLabels';
import {
  HOOK_BARBS,
  LEAD_SYSTEMS,
  LEAD_TYPES,
  PRESENTATIONS,
  type RigComponents,
} from '../../../domain/rigs/rigComponents';
import { ChipField } from '../../form/ChipField';
import { createOptions, type Option } from '../../ui/options';

type ChoiceComponentName = 'hookBarb' | 'presentation' | 'leadSystem' | 'leadType';

const FIELD_DEFINITIONS: Record<ChoiceComponentName, { label: string; options: Option<string>[] }> =
  {
    hookBarb: { label: 'Barb', options: createOptions(HOOK_BARBS, HOOK_BARB_LABELS) },
    presentation: {
      label: 'Presentation',
      options: createOptions(PRESENTATIONS, PRESENTATION_LABELS),
    },
    leadSystem: { label: 'Lead system', options: createOptions(LEAD_SYSTEMS, LEAD_SYSTEM_LABELS) },
    leadType: { label: 'Lead or feeder', options: createOptions(LEAD_TYPES, LEAD_TYPE_LABELS) },
  };

export function RigChoiceField({ name }: { name: ChoiceComponentName }) {
  const { control } = useFormContext<RigComponents>();
  return <ChipField {...FIELD_DEFINITIONS[name]} control={control} name={name} isOptional />;
}
