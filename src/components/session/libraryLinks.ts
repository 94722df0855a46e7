import type { MenuLink } from './SessionMenu';

/** The screens that the Session tab leads to whether or not a session is active. */
export const LIBRARY_LINKS: readonly MenuLink[] = [
  { label: 'Rig box', description: 'Your rigs and their records', icon: 'hook', path: '/rigs' },
  {
    label: 'Ideas',
    description: 'From this trip and every other',
    icon: 'lightbulb-outline',
    path: '/ideas',
  },
];
