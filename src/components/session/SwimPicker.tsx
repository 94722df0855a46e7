import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listSwimChoices, type SwimChoice } from '../../services/database/sessionRepository';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { NewSwimSheet, type NewSwimSheetProps } from './NewSwimSheet';

/** A sheet is not virtualised, so it shows swims in pages. */
const SWIM_PAGE_SIZE = 12;

interface SwimPickerProps extends NewSwimSheetProps {
  title: string;
  onPick: (swimId: string) => void;
}

/** A sheet of swims, the last fished first. It reopens after a venue or swim form that it led to. */
export function SwimPicker(props: SwimPickerProps) {
  return useIsFocused() && <SwimSheet {...props} />;
}

function SwimSheet({ title, shouldNavigateBack, onPick, onClose }: SwimPickerProps) {
  const swims = useDiaryQuery(listSwimChoices);
  const [isAddingSwim, setIsAddingSwim] = useState(swims.length === 0);
  const [shownCount, setShownCount] = useState(SWIM_PAGE_SIZE);
  if (isAddingSwim)
    return <NewSwimSheet shouldNavigateBack={shouldNavigateBack} onClose={onClose} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="New swim"
          icon="plus"
          variant="secondary"
          onPress={() => setIsAddingSwim(true)}
          style={layoutStyles.fill}
        />
      }
    >
      <RowGroup>
        {swims.slice(0, shownCount).map((swim, index) => (
          <SwimRow
            key={swim.id}
            swim={swim}
            isFirst={index === 0}
            onPress={() => {
              onClose();
              onPick(swim.id);
            }}
          />
        ))}
      </RowGroup>
      {swims.length > shownCount && (
        <Button
          label="Show more swims"
          variant="text"
          isCompact
          onPress={() => setShownCount(shownCount + SWIM_PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

interface SwimRowProps {
  swim: SwimChoice;
  isFirst: boolean;
  onPress: () => void;
}

function SwimRow({ swim, isFirst, onPress }: SwimRowProps) {
  const now = useCurrentTimestamp();
  const lastDate = swim.lastStartAt && formatDate(swim.lastStartAt, now);
  return (
    <ListRow
      aria-label={`${swim.name}, ${swim.venueName}`}
      title={swim.name}
      subtitle={joinParts([swim.venueName, lastDate && `fished ${lastDate}`])}
      leading={<IconTile icon="map-marker-outline" accent={isFirst ? 'primary' : 'textMuted'} />}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
