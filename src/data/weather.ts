import type { SkyCondition, WindDirection, WindStrength } from '../domain/entries/weatherEntry';

export const WIND_DIRECTION_LABELS: Record<WindDirection, string> = {
  N: 'North',
  NE: 'North-east',
  E: 'East',
  SE: 'South-east',
  S: 'South',
  SW: 'South-west',
  W: 'West',
  NW: 'North-west',
};

export const WIND_STRENGTH_LABELS: Record<WindStrength, string> = {
  calm: 'Calm',
  light: 'Light',
  moderate: 'Moderate',
  strong: 'Strong',
};

export const SKY_LABELS: Record<SkyCondition, string> = {
  clear: 'Clear',
  cloudy: 'Cloudy',
  rain: 'Rain',
  fog: 'Fog',
  snow: 'Snow',
};
