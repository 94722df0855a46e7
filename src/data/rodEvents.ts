import type { RodEventType } from '../domain/rods/rodEvent';

export const ROD_EVENT_LABELS: Record<RodEventType, string> = {
  cast: 'Cast',
  retrieve: 'Reeled in',
  lost_fish: 'Lost fish',
};
