import type { AccentName } from '../../constants/theme';
import type { SetupDimension } from '../../domain/analysis/catchSelection';

interface SetupPresentation {
  accent: AccentName;
  /** What to log when no catch has a value. */
  countHint: string;
  /** What to log when no rod has fished with a value. */
  rateHint: string;
}

export const SETUP_PRESENTATIONS: Record<SetupDimension, SetupPresentation> = {
  bait: {
    accent: 'primary',
    countHint: 'Add the bait when you log a catch to see which one works.',
    rateHint: 'Give each rod its bait and log its casts to see which bait catches fastest.',
  },
  rig: {
    accent: 'primary',
    countHint: 'Add the rig when you log a catch, or put one on each rod, to see what lands fish.',
    rateHint: 'Give each rod its rig and log its casts to see which rig catches fastest.',
  },
  hotspot: {
    accent: 'hotspot',
    countHint: 'Mark hotspots on the swim map, then choose one when you log a catch.',
    rateHint: 'Cast your rods to hotspots to see which spot catches fastest.',
  },
};
