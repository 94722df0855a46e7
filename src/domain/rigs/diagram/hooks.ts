import type { HookBarb } from '../tackle';
import {
  fillPath,
  ORIGIN,
  strokePath,
  transformFigures,
  transformVector,
  type Figure,
  type Transform,
  type Vector,
} from './figure';
import { createEllipsePath } from './paths';
import type { HookShapeName } from './resolveRigParts';

/** The shank starts at the origin and extends along +x; the gape opens towards +y. */
export interface HookShape {
  wirePath: string;
  /** The part of the shank that a knot or shrink tube covers. */
  knotPath: string;
  /** The direction in which the eye leaves the shank. */
  eyeAngleDeg: number;
  /** The base and direction of the point. */
  point: Transform;
  /** Where a hair or ring leaves the shank, opposite the point. */
  shank: Vector;
  /** The farthest point of the bend. */
  bend: Vector;
}

export const HOOK_SHAPES: Record<HookShapeName, HookShape> = {
  wide_gape: {
    wirePath: 'M0 0H26C35 0 40 5 40 11.5C40 18 34 22.4 27 21.6',
    knotPath: 'M2 0H12',
    eyeAngleDeg: 158,
    point: { x: 27, y: 21.6, angleDeg: 190 },
    shank: { x: 21, y: 0 },
    bend: { x: 40, y: 11 },
  },
  curve_shank: {
    wirePath: 'M0 0C7 -5 18 -7 28 -5.4C37 -4 42 2 41.4 8C41 15 35 18.6 28 17.6',
    knotPath: 'M1.5 -1Q6 -3.8 11 -4.8',
    eyeAngleDeg: 142,
    point: { x: 28, y: 17.6, angleDeg: 189 },
    shank: { x: 23, y: -6 },
    bend: { x: 41, y: 8 },
  },
  long_shank: {
    wirePath: 'M0 0H37C44 0 48 4 48 9.5C48 15 44 19 37 19',
    knotPath: 'M2 0H12',
    eyeAngleDeg: 164,
    point: { x: 37, y: 19, angleDeg: 180 },
    shank: { x: 31, y: 0 },
    bend: { x: 48, y: 9 },
  },
  out_turned_eye: {
    wirePath: 'M0 0H27C35 0 40 5 40 11C40 17 35 22 28 22',
    knotPath: 'M2 0H12',
    eyeAngleDeg: 212,
    point: { x: 28, y: 22, angleDeg: 183 },
    shank: { x: 20, y: 0 },
    bend: { x: 40, y: 11 },
  },
};

const POINT_PATH = 'M0 -1.25Q9 -1.4 16 0.6Q8 1 0 1.25Z';
const BARB_PATHS: Record<HookBarb, string> = {
  barbed: 'M10 0.6L2.5 5L4.5 0.6Z',
  micro_barbed: 'M9.5 0.6L4.5 3.2L5.5 0.6Z',
  barbless: '',
};

export function drawHook(shape: HookShape, barb: HookBarb | null): Figure[] {
  const eyeCentre = transformVector({ x: 2.8, y: 0 }, { ...ORIGIN, angleDeg: shape.eyeAngleDeg });
  return [
    strokePath(shape.wirePath, 'steel', 2.5),
    strokePath(createEllipsePath(eyeCentre, 2.6), 'steel', 1.6),
    transformFigures([fillPath(POINT_PATH + BARB_PATHS[barb ?? 'barbless'], 'steel')], shape.point),
  ];
}
