import fc from 'fast-check';

import {
  COMPACT_DIAGRAM_FORMAT,
  DIAGRAM_FORMAT,
  drawRig,
} from '../../../src/domain/rigs/diagram/drawRig';
import { LABEL_WIDTH, layOutLabels } from '../../../src/domain/rigs/diagram/layOutLabels';
import { resolveRigParts } from '../../../src/domain/rigs/diagram/resolveRigParts';
import { getPatternComponents } from '../../../src/domain/rigs/getPatternComponents';
import { pickRigComponents } from '../../../src/domain/rigs/pickRigComponents';
import {
  HOOK_BARBS,
  LEAD_SYSTEMS,
  LEAD_TYPES,
  PRESENTATIONS,
  RIG_PATTERNS,
} from '../../../src/domain/rigs/rigComponents';
import { rigComponentsArbitrary } from '../../support/rigComponentsArbitrary';

const TOLERANCE = 1e-9;

function drawPattern(pattern, changes = {}) {
  return drawRig({ ...getPatternComponents(pattern), ...changes }, DIAGRAM_FORMAT);
}

function countDistinctDrawings(drawings) {
  return new Set(drawings.map(({ layout }) => JSON.stringify(layout.figures))).size;
}

function assertForAnyDrawing(assertDrawing) {
  const formatArbitrary = fc.constantFrom(DIAGRAM_FORMAT, COMPACT_DIAGRAM_FORMAT);
  const property = fc.property(rigComponentsArbitrary, formatArbitrary, (rig, format) =>
    assertDrawing(drawRig(rig, format)),
  );
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

describe('drawRig', () => {
  it('draws the fourteen patterns differently', () => {
    expect(countDistinctDrawings(RIG_PATTERNS.map((pattern) => drawPattern(pattern)))).toBe(14);
  });

  it.each([
    ['leadSystem', LEAD_SYSTEMS],
    ['leadType', LEAD_TYPES],
    ['leadWeightG', [57, 113]],
    ['leader', [null, 'Rig tubing']],
    ['hooklink', ['Soft braid', 'Mono', 'Fluorocarbon']],
    ['hooklinkLengthCm', [12, 20]],
    ['hookPattern', ['Wide gape', 'CURVE', 'longshank', 'Out turned']],
    ['hookSize', [4, 8]],
    ['hookBarb', HOOK_BARBS],
    ['presentation', PRESENTATIONS],
  ])('draws each %s differently', (name, values) => {
    const drawings = values.map((value) => drawPattern('hair', { [name]: value }));
    expect(countDistinctDrawings(drawings)).toBe(values.length);
  });

  it('stands a chod on the leader, between the rod and the lead', () => {
    const { leader, bait, lead } = drawPattern('chod').layout.anchors;
    expect(bait.x).toBeGreaterThan(leader.x);
    expect(bait.x).toBeLessThan(lead.x);
    expect(bait.y).toBeLessThan(leader.y);
  });

  it('lifts the hook of a zig above the bait of every other pattern', () => {
    const baitYValues = RIG_PATTERNS.filter((pattern) => pattern !== 'zig').map(
      (pattern) => drawPattern(pattern).layout.anchors.bait.y,
    );
    expect(drawPattern('zig').layout.anchors.hook.y).toBeLessThan(Math.min(...baitYValues));
  });

  it.each(['method', 'hybrid'])('folds the hooklink back over a %s feeder', (pattern) => {
    const { bait, hooklink, lead } = drawPattern(pattern).layout.anchors;
    expect(bait.x).toBeLessThan(hooklink.x);
    expect(bait.y).toBeLessThan(lead.y);
  });

  it('extends a long hooklink away from a method feeder', () => {
    const { bait, hooklink } = drawPattern('method', { hooklinkLengthCm: 50 }).layout.anchors;
    expect(bait.x).toBeGreaterThan(hooklink.x);
  });

  it.each([NaN, 0, -5, 1e9])('has finite coordinates while the fields hold %d', (value) => {
    const drawing = drawPattern('zig', {
      hookSize: value,
      hooklinkLengthCm: value,
      leadWeightG: value,
    });
    // JSON has null in place of a non-finite number.
    expect(JSON.stringify(drawing)).not.toMatch(/NaN|Infinity|null/);
  });

  it('keeps every part of any rig inside the view', () => {
    assertForAnyDrawing(({ viewBox, layout }) => {
      const { x, y, width, height } = viewBox;
      const outsideAnchors = Object.values(layout.anchors).filter(
        (anchor) =>
          !(anchor.x > x && anchor.x < x + width && anchor.y > y && anchor.y < y + height),
      );
      expect(outsideAnchors).toEqual([]);
    });
  });
});

describe('layOutLabels', () => {
  it.each(['top', 'bottom'])('fits the %s labels of any rig without overlap', (row) => {
    assertForAnyDrawing((drawing) => {
      const margins = layOutLabels(drawing, row, true).map(({ marginLeft }) => marginLeft);
      const rowWidth = margins.reduce((width, margin) => width + margin + LABEL_WIDTH, 0);
      expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
      expect(rowWidth).toBeLessThan(1 + TOLERANCE);
    });
  });
});

describe('resolveRigParts', () => {
  it.each([
    ['carp', 'pear'],
    ['feeder', 'cage_feeder'],
  ])('gives a %s rig without components a %s', (discipline, expectedLeadType) => {
    expect(resolveRigParts({ ...pickRigComponents({}), discipline }).leadType).toBe(
      expectedLeadType,
    );
  });
});
