import { IDENTITY_ZOOM } from '../../../src/domain/map/zoom';
import { constrainPhoto, zoomPhoto } from '../../../src/domain/session/photoZoom';

describe('zoomPhoto', () => {
  it('keeps the focus stationary', () => {
    expect(zoomPhoto(IDENTITY_ZOOM, 3, { x: 50, y: -20 })).toEqual({ scale: 3, x: -100, y: 40 });
  });

  it.each([
    [0.5, 1],
    [20, 6],
  ])('clamps a scale of %d to %d', (scale, expectedScale) => {
    expect(zoomPhoto(IDENTITY_ZOOM, scale, { x: 0, y: 0 }).scale).toBe(expectedScale);
  });
});

describe('constrainPhoto', () => {
  const frame = { width: 400, height: 600 };

  it('stops the edges of a zoomed photo at the edges of the frame', () => {
    // At scale 4, a 2:1 photo measures 1600 × 800.
    expect(constrainPhoto({ scale: 4, x: 900, y: -900 }, frame, 2)).toEqual({
      scale: 4,
      x: 600,
      y: -100,
    });
  });

  it('centres the photo on an axis where it fits', () => {
    expect(constrainPhoto({ scale: 2, x: 50, y: 50 }, frame, 2)).toEqual({ scale: 2, x: 50, y: 0 });
  });
});
