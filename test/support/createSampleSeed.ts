import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import type { RigComponents } from '../../src/domain/rigs/rigComponents';

const RIG_COMPONENTS: RigComponents = {
  pattern: 'ronnie',
  hookPattern: 'Curve shank',
  hookSize: 4,
  hookBarb: 'micro_barbed',
  hooklink: 'Stiff boom',
  hooklinkLengthCm: 18,
  breakingStrainLb: 25,
  hooklinkDiameterMm: 0.45,
  leadSystem: 'lead_clip',
  leadType: 'pear',
  leadWeightG: 85,
  leader: 'Fluorocarbon',
  presentation: 'pop_up',
};

/** A small diary with a row in every table, two photos, and settings that are not the defaults. */
export function createSampleSeed() {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const createdAt = '2026-05-01T06:00:00+02:00';
  const at = '2026-05-01T09:00:00+02:00';

  const venueId = addRow('venues', { name: 'Étang "Озеро" 🎣', notes: 'Gate\nB', createdAt }).id;
  const swimId = addRow('swims', { venueId, name: 'Peg 4', landmark: 'Oak', createdAt }).id;
  const position = { swimId, angleDeg: -10, wraps: 17.5 };
  addRow('readings', { ...position, depthM: 2.4, bottom: 'gravel', createdAt });
  const hotspotId = addRow('hotspots', { ...position, label: 'Gravel bar', type: 'feeding' }).id;
  const rigTemplateId = addRow('rigTemplates', { ...RIG_COMPONENTS, name: 'Ronnie', createdAt }).id;
  const endAt = '2026-05-02T06:00:00+02:00';
  const sessionId = addRow('sessions', { swimId, startAt: createdAt, endAt, status: 'ended' }).id;
  addRow('sessions', { swimId, startAt: '2026-06-01T06:00:00+01:00', status: 'active' });

  const entry = { sessionId, at };
  const rodEntry = { ...entry, rodNo: 1 };
  addEntry('feeding', { ...entry, hotspotId, method: 'spomb', baitDesc: 'Hemp', quantityKg: 2.5 });
  addEntry('rig', { ...rodEntry, ...RIG_COMPONENTS, rigName: 'Ronnie', rigTemplateId });
  addEntry('bait', { ...rodEntry, bait: 'Boilie', size: '15 mm', flavour: 'Squid' });
  addEntry('rod', { ...rodEntry, type: 'cast', hotspotId });
  addEntry('weather', { ...entry, airTempC: -1.5, pressureHpa: 1008, windDir: 'SW', sky: 'fog' });
  addEntry('catch', {
    ...rodEntry,
    species: 'mirror',
    weightKg: 12.5,
    hotspotId,
    rigTemplateId,
    photoPath: 'mirror.svg',
  });
  addEntry('catch', { ...entry, species: 'tench', photoPath: 'tench.svg', released: false });
  addEntry('idea', { at, text: 'Try the margin' });

  return {
    diary,
    settings: { weightUnit: 'lb_oz', isLeftHanded: true } as const,
    photos: { 'mirror.svg': '<svg id="mirror"/>', 'tench.svg': '<svg id="tench"/>' },
  };
}
