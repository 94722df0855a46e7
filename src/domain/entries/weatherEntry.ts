import { object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import { defineNote, defineOptionalEnum, defineOptionalNumber } from '../validation/fields';
import { entryFields } from './entryFields';

export const WIND_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type WindDirection = (typeof WIND_DIRECTIONS)[number];

export const WIND_STRENGTHS = ['calm', 'light', 'moderate', 'strong'] as const;
export type WindStrength = (typeof WIND_STRENGTHS)[number];

export const SKY_CONDITIONS = ['clear', 'cloudy', 'rain', 'fog', 'snow'] as const;
export type SkyCondition = (typeof SKY_CONDITIONS)[number];

export const AIR_TEMPERATURE_RANGE_C: Range = { min: -40, max: 55 };
export const WATER_TEMPERATURE_RANGE_C: Range = { min: -2, max: 40 };
export const PRESSURE_RANGE_HPA: Range = { min: 900, max: 1100 };

export const weatherEntrySchema = object({
  ...entryFields,
  airTempC: defineOptionalNumber(AIR_TEMPERATURE_RANGE_C),
  waterTempC: defineOptionalNumber(WATER_TEMPERATURE_RANGE_C),
  pressureHpa: defineOptionalNumber(PRESSURE_RANGE_HPA),
  windDir: defineOptionalEnum(WIND_DIRECTIONS),
  windStrength: defineOptionalEnum(WIND_STRENGTHS),
  sky: defineOptionalEnum(SKY_CONDITIONS),
  note: defineNote(),
});

export type WeatherEntry = InferType<typeof weatherEntrySchema>;
