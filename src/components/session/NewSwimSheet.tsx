import { router } from 'expo-router';

import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listVenues } from '../../services/database/venueRepository';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export interface NewSwimSheetProps {
  /** The swim form returns to the current screen instead of opening the new swim's map. */
  shouldNavigateBack?: boolean;
  onClose: () => void;
}

/** Leads to the swim form of a chosen venue, or to the venue form. */
export function NewSwimSheet({ shouldNavigateBack = false, onClose }: NewSwimSheetProps) {
  const venues = useDiaryQuery(listVenues);
  const hasVenues = venues.length > 0;
  return (
    <Sheet
      title="Add a swim"
      onClose={onClose}
      footer={
        <Button
          label="New venue"
          icon="plus"
          variant={hasVenues ? 'secondary' : 'primary'}
          onPress={() => router.navigate('/venues/new')}
          style={layoutStyles.fill}
        />
      }
    >
      <Text color="textMuted">
        {hasVenues
          ? 'Which venue is the swim on?'
          : 'A session belongs to a swim. Add the venue first, then the swim you fish from.'}
      </Text>
      {hasVenues && (
        <RowGroup>
          {venues.map(({ id, name }) => (
            <ListRow
              key={id}
              aria-label={`New swim at ${name}`}
              title={name}
              leading={<IconTile icon="waves" />}
              onPress={() =>
                router.navigate({
                  pathname: '/swims/new',
                  params: { venueId: id, shouldNavigateBack: String(shouldNavigateBack) },
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
