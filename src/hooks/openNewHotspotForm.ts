import { router } from 'expo-router';

import type { Hotspot } from '../domain/hotspots/hotspot';

type PrefilledValues = Partial<Pick<Hotspot, 'angleDeg' | 'wraps' | 'label' | 'type' | 'note'>>;

/** Opens the form of a new hotspot. A position outside the stored ranges is clamped there. */
export function openNewHotspotForm(swimId: string, values: PrefilledValues = {}): void {
  router.navigate({ pathname: '/hotspots/new', params: { swimId, ...values } });
}
