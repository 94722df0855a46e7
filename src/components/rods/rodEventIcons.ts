import type { RodEventType } from '../../domain/rods/rodEvent';
import type { IconName } from '../ui/Icon';

export const ROD_EVENT_ICONS: Record<RodEventType, IconName> = {
  cast: 'arrow-top-right',
  retrieve: 'arrow-bottom-left',
  lost_fish: 'fish-off',
};
