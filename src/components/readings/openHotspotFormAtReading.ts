import { router } from 'expo-router';

import type { Reading } from '../../domain/readings/reading';

export function openHotspotFormAtReading({ swimId, angleDeg, wraps }: Reading): void {
  router.navigate({ pathname: '/hotspots/new', params: { swimId, angleDeg, wraps } });
}
