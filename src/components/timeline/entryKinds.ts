import type { AccentName } from '../../constants/theme';
import type { EntryKind } from '../../domain/entries/timeline';
import type { IconName } from '../ui/Icon';

interface EntryKindAppearance {
  label: string;
  /** What the angler calls one entry: "catch". */
  noun: string;
  icon: IconName;
  accent: AccentName;
}

export const ENTRY_KIND_APPEARANCES: Record<EntryKind, EntryKindAppearance> = {
  feeding: { label: 'Feeding', noun: 'feeding', icon: 'grain', accent: 'primary' },
  rig: { label: 'Rig', noun: 'rig entry', icon: 'hook', accent: 'primary' },
  bait: { label: 'Bait', noun: 'bait', icon: 'circle-double', accent: 'primary' },
  catch: { label: 'Catch', noun: 'catch', icon: 'fish', accent: 'highlight' },
  weather: {
    label: 'Weather',
    noun: 'weather note',
    icon: 'weather-partly-cloudy',
    accent: 'textMuted',
  },
  idea: { label: 'Idea', noun: 'idea', icon: 'lightbulb-outline', accent: 'primary' },
  rod: {
    label: 'Cast or lost fish',
    noun: 'rod entry',
    icon: 'arrow-top-right',
    accent: 'textMuted',
  },
};
