import { router } from 'expo-router';
import { useState } from 'react';

import type { Session } from '../../domain/session/session';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export interface MenuLink extends Omit<SheetAction, 'onPress'> {
  path: string;
}

function listSessionLinks(session: Session): MenuLink[] {
  return [
    {
      label: 'Edit session',
      description: 'Correct the times, or delete it',
      icon: 'pencil-outline',
      path: `/sessions/${session.id}/edit`,
    },
    {
      label: 'Match',
      description: 'Duration and scoring',
      icon: 'trophy-outline',
      accent: 'highlight',
      path: `/sessions/${session.id}/match`,
    },
    {
      label: 'Weigh-in',
      description: 'The weight of your keepnet',
      icon: 'scale',
      accent: 'highlight',
      path: `/sessions/${session.id}/weigh-in`,
    },
  ];
}

interface SessionMenuProps {
  session: Session;
  /** Listed after the session's own links. */
  extraLinks?: readonly MenuLink[];
}

export function SessionMenu({ session, extraLinks = [] }: SessionMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-horizontal" label="Session menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Session menu"
          actions={[...listSessionLinks(session), ...extraLinks].map(({ path, ...action }) => ({
            ...action,
            onPress: () => router.navigate(path),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
