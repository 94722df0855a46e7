import type { RigComponents, RigPattern } from '../domain/rigs/rigComponents';
import type { LeadSystem, LeadType, Presentation } from '../domain/rigs/tackle';

interface TypicalComponents extends Partial<RigComponents> {
  hookPattern: string;
  hookSize: number;
  hooklink: string;
  hooklinkLengthCm: number;
  leadSystem: LeadSystem;
  leadType: LeadType;
  leadWeightG: number;
  presentation: Presentation;
}

// One line each for the hook end, the hooklink and the lead end.
// prettier-ignore
export const TYPICAL_RIG_COMPONENTS: Record<RigPattern, TypicalComponents> = {
  hair: {
    hookPattern: 'Wide gape', hookSize: 6, presentation: 'bottom_bait',
    hooklink: 'Coated braid', hooklinkLengthCm: 20, breakingStrainLb: 20,
    leadSystem: 'lead_clip', leadType: 'pear', leadWeightG: 85,
  },
  blowback: {
    hookPattern: 'Long shank', hookSize: 6, presentation: 'snowman',
    hooklink: 'Coated braid', hooklinkLengthCm: 20, breakingStrainLb: 25,
    leadSystem: 'lead_clip', leadType: 'flat_pear', leadWeightG: 85,
  },
  ronnie: {
    hookPattern: 'Curve shank', hookSize: 4, presentation: 'pop_up',
    hooklink: 'Stiff boom', hooklinkLengthCm: 18, breakingStrainLb: 25,
    leadSystem: 'lead_clip', leadType: 'pear', leadWeightG: 85,
  },
  german: {
    hookPattern: 'Curve shank', hookSize: 4, presentation: 'wafter',
    hooklink: 'Fluorocarbon', hooklinkLengthCm: 15, breakingStrainLb: 20,
    leadSystem: 'lead_clip', leadType: 'distance', leadWeightG: 85,
  },
  multi: {
    hookPattern: 'Out-turned eye', hookSize: 6, presentation: 'pop_up',
    hooklink: 'Coated braid', hooklinkLengthCm: 18, breakingStrainLb: 20,
    leadSystem: 'lead_clip', leadType: 'flat_pear', leadWeightG: 71,
  },
  hinged_stiff: {
    hookPattern: 'Out-turned eye', hookSize: 5, presentation: 'pop_up',
    hooklink: 'Stiff boom', hooklinkLengthCm: 20, breakingStrainLb: 25,
    leadSystem: 'helicopter', leadType: 'pear', leadWeightG: 85, leader: 'Lead-free leader',
  },
  chod: {
    hookPattern: 'Out-turned eye', hookSize: 5, presentation: 'pop_up',
    hooklink: 'Stiff filament', hooklinkLengthCm: 5, breakingStrainLb: 25,
    leadSystem: 'helicopter', leadType: 'pear', leadWeightG: 71, leader: 'Lead-free leader',
  },
  zig: {
    hookPattern: 'Wide gape', hookSize: 8, presentation: 'pop_up',
    hooklink: 'Zig line', hooklinkLengthCm: 183, breakingStrainLb: 12,
    leadSystem: 'lead_clip', leadType: 'distance', leadWeightG: 85,
  },
  solid_pva_bag: {
    hookPattern: 'Wide gape', hookSize: 8, presentation: 'wafter',
    hooklink: 'Soft braid', hooklinkLengthCm: 10, breakingStrainLb: 18,
    leadSystem: 'inline', leadType: 'flat_pear', leadWeightG: 71, leader: 'Lead-free leader',
  },
  method: {
    hookPattern: 'Wide gape', hookSize: 14, presentation: 'wafter',
    hooklink: 'Mono', hooklinkLengthCm: 10, hooklinkDiameterMm: 0.19,
    leadSystem: 'inline', leadType: 'method_feeder', leadWeightG: 30,
  },
  hybrid: {
    hookPattern: 'Wide gape', hookSize: 12, presentation: 'bottom_bait',
    hooklink: 'Mono', hooklinkLengthCm: 10, hooklinkDiameterMm: 0.22,
    leadSystem: 'inline', leadType: 'hybrid_feeder', leadWeightG: 36,
  },
  running_cage: {
    hookPattern: 'Fine wire', hookSize: 16, presentation: 'bottom_bait',
    hooklink: 'Mono', hooklinkLengthCm: 50, hooklinkDiameterMm: 0.13,
    leadSystem: 'running', leadType: 'cage_feeder', leadWeightG: 30,
  },
  paternoster: {
    hookPattern: 'Fine wire', hookSize: 16, presentation: 'bottom_bait',
    hooklink: 'Mono', hooklinkLengthCm: 75, hooklinkDiameterMm: 0.12,
    leadSystem: 'paternoster', leadType: 'cage_feeder', leadWeightG: 20,
  },
  helicopter_feeder: {
    hookPattern: 'Wide gape', hookSize: 14, presentation: 'bottom_bait',
    hooklink: 'Fluorocarbon', hooklinkLengthCm: 12, hooklinkDiameterMm: 0.17,
    leadSystem: 'helicopter', leadType: 'maggot_feeder', leadWeightG: 50,
  },
};
