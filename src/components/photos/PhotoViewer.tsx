import { useState } from 'react';
import { View } from 'react-native';

import type { PhotographedCatch } from '../../domain/session/listPhotographedCatches';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSetting } from '../../hooks/useSetting';
import { describeFish } from '../catches/describeFish';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  /** Not empty. */
  catches: readonly PhotographedCatch[];
  /** The first catch is shown when this names none. */
  initialCatchId: string | undefined;
}

export function PhotoViewer({ catches, initialCatchId }: PhotoViewerProps) {
  const now = useCurrentTimestamp();
  const weightUnit = useSetting('weightUnit');
  const { size, onLayout } = useLayoutSize();
  const [catchId, setCatchId] = useState(initialCatchId);
  const fishCatch = catches.find(({ id }) => id === catchId) ?? catches[0];
  const index = catches.indexOf(fishCatch);
  const title = describeFish(fishCatch, weightUnit);

  function showAdjacentPhoto(indexStep: number) {
    const adjacentCatch = catches[index + indexStep];
    if (adjacentCatch) setCatchId(adjacentCatch.id);
  }

  return (
    <StackScreen
      title={title}
      subtitle={formatDayAndTime(fishCatch.at, now)}
      footer={
        <>
          <IconButton
            icon="arrow-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <View style={layoutStyles.fill}>
            <Text variant="bodyStrong" align="center">
              {`${index + 1} of ${catches.length}`}
            </Text>
            <Text variant="secondary" color="textMuted" align="center">
              Pinch or double-tap to zoom
            </Text>
          </View>
          <IconButton
            icon="arrow-right"
            label="Next photo"
            disabled={index === catches.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </>
      }
    >
      <View testID="photo-frame" onLayout={onLayout} style={layoutStyles.fill}>
        {size && (
          <ZoomablePhoto
            key={fishCatch.id}
            photoPath={fishCatch.photoPath}
            label={title}
            frame={size}
            onSwipe={showAdjacentPhoto}
          />
        )}
      </View>
    </StackScreen>
  );
}
