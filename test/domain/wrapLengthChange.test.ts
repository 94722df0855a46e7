import { convertPositions, getConversionError } from '../../src/domain/venues/wrapLengthChange';

const SHORTER = { oldWrapLengthM: 3.6, newWrapLengthM: 3 };
const HOTSPOT = { label: 'Bar', wraps: 15, rodClipWraps: 20, spodClipWraps: null };

describe('convertPositions', () => {
  it('keeps the distance of a reading', () => {
    const { readings } = convertPositions({ readings: [{ wraps: 10 }], hotspots: [] }, SHORTER);
    expect(readings).toEqual([{ wraps: 12 }]);
  });

  it('converts the position and the present clip distances of a hotspot', () => {
    const { hotspots } = convertPositions({ readings: [], hotspots: [HOTSPOT] }, SHORTER);
    expect(hotspots).toEqual([{ label: 'Bar', wraps: 18, rodClipWraps: 24, spodClipWraps: null }]);
  });
});

describe('getConversionError', () => {
  it('accepts a result on the limit despite binary rounding', () => {
    const change = { oldWrapLengthM: 4.4, newWrapLengthM: 3.3 };
    expect(getConversionError({ readings: [{ wraps: 45 }], hotspots: [] }, change)).toBeNull();
  });

  it('reports the furthest reading over the maximum', () => {
    expect(
      getConversionError({ readings: [{ wraps: 51 }, { wraps: 55 }], hotspots: [] }, SHORTER),
    ).toBe('A reading would be at 66 wraps, over the maximum of 60.');
  });

  it('reports a hotspot under the minimum', () => {
    const positions = { readings: [], hotspots: [{ ...HOTSPOT, wraps: 0.5 }] };
    expect(getConversionError(positions, { oldWrapLengthM: 2, newWrapLengthM: 4 })).toBe(
      '“Bar” would be at 0.25 wraps, under the minimum of 0.5.',
    );
  });

  it('reports a clip distance over its own maximum', () => {
    const positions = { readings: [], hotspots: [{ ...HOTSPOT, spodClipWraps: 60 }] };
    expect(getConversionError(positions, SHORTER)).toBe(
      'The spod clip for “Bar” would be at 72 wraps, over the maximum of 70.',
    );
  });
});
