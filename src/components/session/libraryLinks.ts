import type { MenuLink } from './SessionMenu';

/** The screens that the Session tab leads to whether or not a session is active. */
export const LIBRARY_LINKS: readonly MenuLink[] = [
  { label: 'Rig box', icon: 'hook', path: '/rigs' },
  { label: 'Ideas', icon: 'lightbulb-outline', path: '/ideas' },
];
