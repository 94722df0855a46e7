export const FISH_CARE_SECTIONS = [
  {
    title: 'Before you cast',
    tips: [
      {
        icon: 'hook',
        title: 'Fish a safe rig',
        advice:
          'The lead must come free if the line breaks. Follow the venue’s rules on hooks and leaders.',
      },
      {
        icon: 'checkbox-marked-circle-outline',
        title: 'Have everything ready',
        advice: 'Set out the mat, sling, zeroed scales, forceps and a bucket of lake water.',
      },
    ],
  },
  {
    title: 'On the bank',
    tips: [
      {
        icon: 'water-outline',
        title: 'Keep it wet',
        advice:
          'Wet your hands, mat and sling. Check that the fins lie flat before you lift the net.',
      },
      {
        icon: 'medical-bag',
        title: 'Unhook gently',
        advice: 'Ease the hook out the way it went in, and treat any marks with fish antiseptic.',
      },
      {
        icon: 'camera-outline',
        title: 'Stay low, be quick',
        advice: 'Kneel and hold the fish over the mat. Never stand up with it.',
      },
    ],
  },
  {
    title: 'Putting it back',
    tips: [
      {
        icon: 'fish',
        title: 'Let it recover',
        advice:
          'Carry it in the sling and hold it upright in the water until it swims off strongly.',
      },
      {
        icon: 'thermometer',
        title: 'Mind the heat',
        advice: 'Warm water holds less oxygen. Unhook in the net, and leave spawning fish alone.',
      },
      {
        icon: 'notebook-outline',
        title: 'Fish first, diary second',
        advice: 'Log the catch once it is back. You can correct the time afterwards.',
      },
    ],
  },
] as const;
