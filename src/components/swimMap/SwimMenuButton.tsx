import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export function SwimMenuButton({ swimId }: { swimId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-horizontal" label="Swim menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="This swim"
          actions={[
            {
              label: 'Readings',
              description: 'Every cast, by direction',
              icon: 'format-list-bulleted',
              onPress: () => router.navigate(`/swims/${swimId}/readings`),
            },
            {
              label: 'Find features',
              description: 'Bars, holes and hard patches',
              icon: 'radar',
              onPress: () => router.navigate(`/swims/${swimId}/features`),
            },
            {
              label: 'Edit swim',
              description: 'Name, landmark, wrap length',
              icon: 'pencil-outline',
              onPress: () => router.navigate(`/swims/${swimId}/edit`),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
