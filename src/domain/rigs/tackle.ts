import type { HOOK_BARBS, LEAD_SYSTEMS, LEAD_TYPES, PRESENTATIONS } from './rigComponents';

export type HookBarb = (typeof HOOK_BARBS)[number];
export type LeadSystem = (typeof LEAD_SYSTEMS)[number];
export type LeadType = (typeof LEAD_TYPES)[number];
export type FeederType = Extract<LeadType, `${string}_feeder`>;
export type Presentation = (typeof PRESENTATIONS)[number];

export function isFeederType(leadType: LeadType | null): leadType is FeederType {
  return leadType !== null && leadType.endsWith('_feeder');
}
