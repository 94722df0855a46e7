import type { RigTemplate } from '../../src/domain/rigs/rigTemplate';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { DiaryBuilder } from './createDiaryBuilder';

// prettier-ignore
const DEMO_RIG_TEMPLATES: Partial<RigTemplate>[] = [
  { id: 'winter-ronnie', name: 'Winter Ronnie', pattern: 'ronnie', hookPattern: 'Curve shank', hookSize: 4, hookBarb: 'barbless', hooklink: 'Stiff boom', hooklinkLengthCm: 18, breakingStrainLb: 25, leadSystem: 'lead_clip', leadType: 'pear', leadWeightG: 85, presentation: 'pop_up', note: 'Putty mid-boom. Best over clean gravel.' },
  { id: 'blowback', name: 'Blowback', pattern: 'blowback', hookPattern: 'Wide gape', hookSize: 6, hooklink: 'Coated braid', hooklinkLengthCm: 20, breakingStrainLb: 20, leadSystem: 'lead_clip', leadType: 'flat_pear', leadWeightG: 100, presentation: 'bottom_bait' },
  { id: 'silt-chod', name: 'Silt chod', pattern: 'chod', hookPattern: 'Out-turned eye', hookSize: 4, hooklink: 'Stiff filament', hooklinkLengthCm: 6, breakingStrainLb: 25, leadSystem: 'helicopter', leadType: 'distance', leadWeightG: 57, leader: 'Lead-free, 1 m', presentation: 'pop_up' },
  { id: 'bream-cage', name: 'Bream cage', discipline: 'feeder', pattern: 'running_cage', hookSize: 16, hooklink: 'Mono', hooklinkLengthCm: 50, hooklinkDiameterMm: 0.13, leadSystem: 'running', leadType: 'cage_feeder', leadWeightG: 30, presentation: 'bottom_bait' },
];

export function addDemoRigTemplates({ addRow }: DiaryBuilder, createdAt: Timestamp): void {
  for (const template of DEMO_RIG_TEMPLATES) addRow('rigTemplates', { ...template, createdAt });
}
