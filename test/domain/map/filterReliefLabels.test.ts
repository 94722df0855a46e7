import { filterReliefLabels } from '../../../src/domain/map/filterReliefLabels';

const markerPoints = [
  { x: 0, y: 0 },
  { x: 200, y: 0 },
  { x: 100, y: 200 },
];
const POSITIONS = { inside: { x: 100, y: 50 }, outside: { x: 10, y: 150 } };

it.each([
  ['ring', 'outside'],
  ['hotspot', 'inside'],
])('keeps a %s label %s the surveyed area', (kind, position) => {
  const labels = [{ kind, box: POSITIONS[position] }];
  expect(filterReliefLabels(labels, markerPoints)).toEqual(labels);
});

it.each([
  ['ring', 'inside'],
  ['rod', 'outside'],
])('omits a %s label %s the surveyed area', (kind, position) => {
  expect(filterReliefLabels([{ kind, box: POSITIONS[position] }], markerPoints)).toEqual([]);
});
