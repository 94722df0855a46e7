import { getThumbnailCompression } from '../../../src/domain/map/getThumbnailViewport';

// At this aspect ratio, an uncompressed crop is a fifth as high as the grid is wide.
const size = { width: 330, height: 100 };

it.each([
  ['a wide fan', 120, 90, 1],
  ['a long cast line', 10, 50, 10],
  ['a short cast line', 10, 10, 4.5],
])('compresses the thumbnail of %s, %d × %d m, by %d', (_, widthM, heightM, expectedFactor) => {
  const grid = { minXM: 0, maxXM: widthM, minYM: 0, maxYM: heightM };
  expect(getThumbnailCompression(grid, size)).toBeCloseTo(expectedFactor);
});
