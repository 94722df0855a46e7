import type { HotspotType } from '../domain/hotspots/hotspot';
import type { BottomType } from '../domain/readings/reading';
import type { Discipline } from '../domain/session/session';
import type { MapView } from '../domain/settings/settings';

export const BOTTOM_LABELS: Record<BottomType, string> = {
  silt: 'Silt',
  clay: 'Clay',
  gravel: 'Gravel',
  sand: 'Sand',
  weed: 'Weed',
  rock: 'Rock',
};

export const HOTSPOT_TYPE_LABELS: Record<HotspotType, string> = {
  feeding: 'Feeding zone',
  feature: 'Feature',
  snag: 'Snag',
  other: 'Other',
};

export const DISCIPLINE_LABELS: Record<Discipline, string> = { carp: 'Carp', feeder: 'Feeder' };

export const MAP_VIEW_LABELS: Record<MapView, string> = {
  '3d': '3D',
  '2d': '2D',
  profile: 'Profile',
};
