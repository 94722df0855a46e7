import { number, object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../units/units';
import {
  defineBoolean,
  defineEnum,
  defineNumber,
  defineOptionalInteger,
  defineOptionalNumber,
  defineOptionalTimestamp,
} from '../validation/fields';
import { DEFAULT_WRAP_LENGTH_M, WRAP_LENGTH_RANGE_M } from '../venues/swim';

const APPEARANCES = ['dark', 'light', 'system'] as const;

export const MAP_VIEWS = ['3d', '2d', 'profile'] as const;
export type MapView = (typeof MAP_VIEWS)[number];

export const INTERPOLATION_METHODS = ['idw', 'kriging'] as const;
export type InterpolationMethod = (typeof INTERPOLATION_METHODS)[number];

export const DEPTH_ENTRY_MODES = ['float', 'countdown'] as const;
export const CAST_ADVANCES_WRAPS = [-2, -1, -0.5, 0.5, 1, 2];

export const SINK_RATE_RANGE_M_PER_SECOND: Range = { min: 0.1, max: 5 };
export const VERTICAL_EXAGGERATION_RANGE: Range = { min: 1, max: 20 };
const CAST_INTERVAL_RANGE_MINUTES: Range = { min: 1, max: 60 };

export const settingsSchema = object({
  weightUnit: defineEnum(WEIGHT_UNITS).default('kg'),
  lengthUnit: defineEnum(LENGTH_UNITS).default('m'),
  defaultWrapM: defineNumber(WRAP_LENGTH_RANGE_M).default(DEFAULT_WRAP_LENGTH_M),
  appearance: defineEnum(APPEARANCES).default('dark'),
  isLeftHanded: defineBoolean(false),
  initialMapView: defineEnum(MAP_VIEWS).default('3d'),
  showMarkers: defineBoolean(true),
  showContours: defineBoolean(true),
  showDepthLabels: defineBoolean(true),
  /** Null selects a factor from the size and depth range of the survey. */
  verticalExaggeration: defineOptionalNumber(VERTICAL_EXAGGERATION_RANGE),
  interpolationMethod: defineEnum(INTERPOLATION_METHODS).default('idw'),
  /** Added to the distance after each saved cast. */
  castAdvanceWraps: number().oneOf(CAST_ADVANCES_WRAPS).required().default(1),
  depthEntryMode: defineEnum(DEPTH_ENTRY_MODES).default('float'),
  /** Null until the count-down is calibrated. */
  sinkRateMPerSecond: defineOptionalNumber(SINK_RATE_RANGE_M_PER_SECOND),
  /** Null disables the cast clock's vibration. */
  castIntervalMinutes: defineOptionalInteger(CAST_INTERVAL_RANGE_MINUTES),
  lastExportAt: defineOptionalTimestamp(),
});

export type Settings = InferType<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.cast({});
