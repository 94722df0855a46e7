import type { BottomType } from '../domain/readings/reading';
import type { RigPattern } from '../domain/rigs/rigComponents';
import type { Discipline } from '../domain/session/session';

interface RigPatternGuide {
  label: string;
  discipline: Discipline;
  /** The suitable bottom types. The diagram shows the first. */
  bottoms: readonly BottomType[];
  description: string;
}

export const RIG_PATTERN_GUIDES: Record<RigPattern, RigPatternGuide> = {
  hair: {
    label: 'Hair rig',
    discipline: 'carp',
    bottoms: ['sand', 'gravel', 'clay'],
    description:
      'The bait sits on a short hair behind a bare hook, which suits fish that feed confidently on boilies or particles. Use it on clean sand, gravel or clay, where nothing can mask the point.',
  },
  blowback: {
    label: 'Blowback',
    discipline: 'carp',
    bottoms: ['gravel', 'clay', 'sand', 'rock'],
    description:
      'The hair slides on a ring, so a wary carp blows the bait out and leaves the hook behind. Fish it with a bottom bait or a snowman on firm ground: gravel, clay, sand or rock.',
  },
  ronnie: {
    label: 'Ronnie',
    discipline: 'carp',
    bottoms: ['gravel', 'clay', 'sand', 'silt'],
    description:
      'A low pop-up on a hook that spins freely and resets itself after a fish or a bird has moved it. The stiff boom needs a fairly clear spot of gravel, clay, sand or firm silt.',
  },
  german: {
    label: 'German',
    discipline: 'carp',
    bottoms: ['clay', 'gravel', 'sand'],
    description:
      'A wafter slides on the shank and hides a hook that lies flat, with no hair to tangle on a long cast. Choose it over a baited spot on clean clay, gravel or sand.',
  },
  multi: {
    label: 'Multi rig',
    discipline: 'carp',
    bottoms: ['silt', 'clay', 'gravel', 'rock'],
    description:
      'The hook is looped on, so you can change a blunt one or reset the height of the pop-up without tying a new rig. It settles well on light silt and clay, and saves time where gravel or rock turns points.',
  },
  hinged_stiff: {
    label: 'Hinged stiff',
    discipline: 'carp',
    bottoms: ['silt', 'clay', 'gravel'],
    description:
      'A curved stiff section turns on the end of a boom and holds a pop-up high, for big fish moving between scattered boilies. It stands clear of light debris on firm silt, clay or gravel.',
  },
  chod: {
    label: 'Chod',
    discipline: 'carp',
    bottoms: ['weed', 'silt'],
    description:
      'A short curved link slides up the leader and stays on top however deep the lead sinks. Cast it at showing fish over weed, leaves or soft silt, when you cannot find a clear spot.',
  },
  zig: {
    label: 'Zig',
    discipline: 'carp',
    bottoms: ['silt', 'clay', 'gravel', 'sand', 'rock'],
    description:
      'Foam on a long, fine hooklink reaches carp that cruise in mid-water on bright days and in early spring. Start at two thirds of the depth, over any bottom that is free of tall weed.',
  },
  solid_pva_bag: {
    label: 'Solid PVA bag',
    discipline: 'carp',
    bottoms: ['silt', 'weed', 'clay', 'gravel', 'sand'],
    description:
      'Lead, short braid and hookbait fly inside a bag of pellets that melts into one tangle-free mouthful. The bag protects the point, so it works in silt and low weed as well as on clean ground.',
  },
  method: {
    label: 'Method feeder',
    discipline: 'feeder',
    bottoms: ['clay', 'sand', 'gravel'],
    description:
      'Pellets or groundbait are moulded round a flat frame with the hookbait on top, for quick bites from carp, F1s and bream. It needs a level bed of clay, sand or fine gravel.',
  },
  hybrid: {
    label: 'Hybrid feeder',
    discipline: 'feeder',
    bottoms: ['silt', 'clay', 'sand', 'gravel'],
    description:
      'Low walls shield the pellets and hookbait on a hard cast and on the way down through deep water. The solid base keeps the feed in one tight pile on light silt, clay, sand or gravel.',
  },
  running_cage: {
    label: 'Running cage',
    discipline: 'feeder',
    bottoms: ['gravel', 'sand', 'clay'],
    description:
      'The line runs freely past a cage of groundbait, so shy roach and bream show on the tip before they feel the weight. Use it to build a swim on firm gravel, sand or clay.',
  },
  paternoster: {
    label: 'Paternoster',
    discipline: 'feeder',
    bottoms: ['silt', 'weed', 'clay', 'rock'],
    description:
      'The feeder hangs on a link of its own, which leaves a direct line from hook to tip for delicate bites. It can sink into silt or low weed, or drop between rocks, without pulling the bait in after it.',
  },
  helicopter_feeder: {
    label: 'Helicopter feeder',
    discipline: 'feeder',
    bottoms: ['gravel', 'silt', 'sand', 'clay'],
    description:
      'The hooklink spins between two beads above the feeder, so it casts far without tangling and tench or roach hook themselves. Set the beads low on gravel, sand or clay, and higher over silt.',
  },
};
