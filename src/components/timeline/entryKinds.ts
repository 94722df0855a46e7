import type { AccentName } from '../../constants/theme';
import type { EntryKind } from '../../domain/entries/timeline';
import type { IconName } from '../ui/Icon';

interface EntryKindAppearance {
  label: string;
  icon: IconName;
  accent: AccentName;
}

export const ENTRY_KIND_APPEARANCES: Record<EntryKind, EntryKindAppearance> = {
  feeding: { label: 'Feeding', icon: 'grain', accent: 'primary' },
  rig: { label: 'Rig', icon: 'hook', accent: 'primary' },
  bait: { label: 'Bait', icon: 'circle-double', accent: 'primary' },
  catch: { label: 'Catch', icon: 'fish', accent: 'highlight' },
  weather: { label: 'Weather', icon: 'weather-partly-cloudy', accent: 'textMuted' },
  idea: { label: 'Idea', icon: 'lightbulb-outline', accent: 'primary' },
  rod: { label: 'Cast or lost fish', icon: 'arrow-top-right', accent: 'textMuted' },
};
