import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { RodState } from '../../domain/rods/getRodState';
import { joinParts } from '../../domain/text/joinParts';

export function findRodHotspot(rod: RodState, hotspots: readonly Hotspot[]): Hotspot | null {
  return hotspots.find(({ id }) => id === rod.hotspotId) ?? null;
}

export function describeRodLocation(rod: RodState, hotspot: Hotspot | null): string {
  if (rod.castAtMs === null) return rod.isAwaitingRecast ? 'Had a take' : 'Not cast';
  return hotspot?.label ?? 'Fishing';
}

/** "Gravel bar · Ronnie · Pink pop-up" */
export function describeRod(rod: RodState, hotspots: readonly Hotspot[]): string {
  const location = describeRodLocation(rod, findRodHotspot(rod, hotspots));
  return joinParts([location, rod.rig?.rigName, rod.bait?.bait]);
}
