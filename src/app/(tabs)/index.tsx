import { router } from 'expo-router';

import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/Screen';
import { VenueList } from '../../components/venues/VenueList';

export default function VenuesRoute() {
  const openVenueForm = () => router.navigate('/venues/new');
  return (
    <TabScreen
      title="Venues"
      headerAction={
        <IconButton icon="plus" label="Add venue" color="primary" onPress={openVenueForm} />
      }
    >
      <VenueList onAddVenue={openVenueForm} />
    </TabScreen>
  );
}
