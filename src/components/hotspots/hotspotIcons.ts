import type { HotspotType } from '../../domain/hotspots/hotspot';
import type { IconName } from '../ui/Icon';

export const HOTSPOT_ICONS: Record<HotspotType, IconName> = {
  feeding: 'fish',
  feature: 'terrain',
  snag: 'alert',
  other: 'flag-variant',
};
