import { listHullMarkers } from '../../../src/domain/map/markers';

const createMarker = (xM, yM) => ({ point: { xM, yM } });

describe('listHullMarkers', () => {
  const corners = [createMarker(0, 10), createMarker(20, 40), createMarker(-20, 40)];

  it('omits a marker inside the hull', () => {
    expect(listHullMarkers([createMarker(0, 30), ...corners])).toEqual(corners);
  });

  it('returns no marker for fewer than three', () => {
    expect(listHullMarkers(corners.slice(0, 2))).toEqual([]);
  });
});
