import { findReliefFeatures } from '../../../src/domain/relief/findReliefFeatures';

/** Five cast lines with the same `depthsM`, two wraps apart from 5 wraps. */
function findRidges(depthsM) {
  const readings = [-30, -15, 0, 15, 30].flatMap((angleDeg) =>
    depthsM.map((depthM, index) => ({ angleDeg, wraps: 5 + 2 * index, depthM, bottom: 'silt' })),
  );
  return findReliefFeatures(readings, 3.6).filter(({ type }) => type === 'ridge');
}

it('finds one ridge where every cast line crosses a channel and ends on a shoal', () => {
  expect(findRidges([2.8, 3.6, 4.3, 4.6, 4.2, 2.6, 1.6, 1.2])).toMatchObject([
    { angleDeg: 0, wraps: 19, heightM: expect.closeTo(3.4) },
  ]);
});

it('finds no ridge where the far side of a channel is as deep as the near side', () => {
  expect(findRidges([2.8, 3.6, 4.3, 4.6, 4.2, 3.5, 2.9, 2.7])).toEqual([]);
});
