import { convertToPoint, type Point } from '../../src/domain/geometry/position';
import type { Hotspot } from '../../src/domain/hotspots/hotspot';
import type { BottomType } from '../../src/domain/readings/reading';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { Swim } from '../../src/domain/venues/swim';
import type { DiaryBuilder } from './createDiaryBuilder';
import type { Random } from './createRandom';

/** A Gaussian rise (positive `heightM`) or hollow, centred on a hotspot. */
interface BedFeature {
  hotspot: Pick<Hotspot, 'angleDeg' | 'wraps'> & Partial<Hotspot>;
  heightM: number;
  radiusXM: number;
  radiusYM: number;
  bottom: BottomType;
}

// prettier-ignore
const DEMO_SWIMS: { swim: Partial<Swim>; maxWraps: number; features: BedFeature[] }[] = [
  {
    swim: { id: 'peg-4', venueId: 'north-lake', name: 'Peg 4', landmark: 'Far bank oak' },
    maxWraps: 25,
    features: [
      { hotspot: { id: 'gravel-bar', label: 'Gravel bar', type: 'feeding', angleDeg: -10, wraps: 17, landmark: 'The pylon; its red light at night', rodClipWraps: 17.25, spodClipWraps: 17, note: 'Two rods fit on top. Best on a south-westerly.' }, heightM: 1.9, radiusXM: 30, radiusYM: 9, bottom: 'gravel' },
      { hotspot: { id: 'silt-hole', label: 'Silt hole', type: 'feature', angleDeg: 20, wraps: 12.5 }, heightM: -1.8, radiusXM: 11, radiusYM: 10, bottom: 'silt' },
      { hotspot: { label: 'Sunken tree', type: 'snag', angleDeg: -28, wraps: 9 }, heightM: 0.3, radiusXM: 5, radiusYM: 5, bottom: 'rock' },
    ],
  },
  {
    swim: { id: 'the-point', venueId: 'north-lake', name: 'The Point', landmark: 'Church spire' },
    maxWraps: 21,
    features: [
      { hotspot: { label: 'Plateau', type: 'feeding', angleDeg: 10, wraps: 15 }, heightM: 1.5, radiusXM: 15, radiusYM: 12, bottom: 'sand' },
      { hotspot: { label: 'Gully', type: 'feature', angleDeg: -20, wraps: 13 }, heightM: -1.3, radiusXM: 8, radiusYM: 18, bottom: 'silt' },
    ],
  },
  {
    swim: { id: 'dam-wall', venueId: 'mill-pit', name: 'Dam wall', landmark: 'Boathouse', wrapLengthM: 2, distanceMode: 'length' },
    maxWraps: 27,
    features: [
      { hotspot: { label: 'Bream line', type: 'feeding', angleDeg: 0, wraps: 21 }, heightM: -1.1, radiusXM: 14, radiusYM: 6, bottom: 'silt' },
      { hotspot: { label: 'Near shelf', type: 'feature', angleDeg: 10, wraps: 13 }, heightM: 1, radiusXM: 9, radiusYM: 5, bottom: 'gravel' },
    ],
  },
];

function sampleBed(point: Point, features: BedFeature[], wrapLengthM: number) {
  let depthM = 0.8 + point.yM * 0.04;
  let bottom: BottomType = depthM > 3.2 ? 'silt' : 'clay';
  if (depthM < 1.6) bottom = 'weed';
  for (const feature of features) {
    const centre = convertToPoint(feature.hotspot, wrapLengthM);
    const offsetXM = point.xM - centre.xM;
    const offsetYM = point.yM - centre.yM - 0.3 * offsetXM;
    const weight = Math.exp(
      -((offsetXM / feature.radiusXM) ** 2) - (offsetYM / feature.radiusYM) ** 2,
    );
    depthM -= weight * feature.heightM;
    if (weight > 0.5) bottom = feature.bottom;
  }
  return { depthM, bottom };
}

export function addDemoVenues(
  { addRow }: DiaryBuilder,
  random: Random,
  createdAt: Timestamp,
): void {
  addRow('venues', {
    id: 'north-lake',
    name: 'North Lake',
    notes: '22-acre gravel pit. Three rods, barbless hooks only.',
    createdAt,
  });
  addRow('venues', {
    id: 'mill-pit',
    name: 'Mill Pit',
    notes: 'Club matches on Sundays.',
    createdAt,
  });

  for (const { swim, maxWraps, features } of DEMO_SWIMS) {
    const { id: swimId, wrapLengthM } = addRow('swims', { ...swim, createdAt });
    for (const { hotspot } of features) addRow('hotspots', { ...hotspot, swimId });
    for (const angleDeg of [-30, -20, -10, 0, 30, 20, 10]) {
      for (let wraps = 5; wraps <= maxWraps; wraps += 2) {
        const { depthM, bottom } = sampleBed(
          convertToPoint({ angleDeg, wraps }, wrapLengthM),
          features,
          wrapLengthM,
        );
        const measuredDepthM = Number((depthM + random.getNumber(-0.05, 0.05)).toFixed(1));
        addRow('readings', { swimId, angleDeg, wraps, depthM: measuredDepthM, bottom, createdAt });
      }
    }
  }
  addRow('swims', { id: 'reed-bay', venueId: 'north-lake', name: 'Reed bay', createdAt });
}
