import type { HookBarb, LeadSystem, LeadType, Presentation } from '../domain/rigs/tackle';

export const HOOK_BARB_LABELS: Record<HookBarb, string> = {
  barbed: 'Barbed',
  micro_barbed: 'Micro-barbed',
  barbless: 'Barbless',
};

export const LEAD_SYSTEM_LABELS: Record<LeadSystem, string> = {
  lead_clip: 'Lead clip',
  helicopter: 'Helicopter',
  inline: 'Inline',
  running: 'Running',
  paternoster: 'Paternoster',
};

export const LEAD_TYPE_LABELS: Record<LeadType, string> = {
  pear: 'Pear',
  flat_pear: 'Flat pear',
  distance: 'Distance',
  gripper: 'Gripper',
  method_feeder: 'Method feeder',
  hybrid_feeder: 'Hybrid feeder',
  cage_feeder: 'Cage feeder',
  maggot_feeder: 'Maggot feeder',
};

export const PRESENTATION_LABELS: Record<Presentation, string> = {
  bottom_bait: 'Bottom bait',
  wafter: 'Wafter',
  pop_up: 'Pop-up',
  snowman: 'Snowman',
};
