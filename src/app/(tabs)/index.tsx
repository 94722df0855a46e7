import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { layoutStyles } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { TabScreen } from '../../components/ui/Screen';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listVenues } from '../../services/database/venueRepository';

export default function VenuesRoute() {
  const venues = useDiaryQuery(listVenues);
  const openVenueForm = () => router.navigate('/venues/new');
  return (
    <TabScreen
      title="Venues"
      headerAction={
        <IconButton icon="plus" label="Add venue" color="primary" onPress={openVenueForm} />
      }
    >
      <FlatList
        data={venues}
        contentContainerStyle={layoutStyles.scrollContent}
        renderItem={({ item }) => (
          <RowGroup>
            <ListRow title={item.name} subtitle={item.notes} leading={<IconTile icon="waves" />} />
          </RowGroup>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="waves"
            title="No venues yet"
            hint="Add the water you fish, then map its swims cast by cast."
            action={{ label: 'Add your first venue', icon: 'plus', onPress: openVenueForm }}
          />
        }
      />
    </TabScreen>
  );
}
