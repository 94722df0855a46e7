import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { getSum } from '../../domain/numbers/getSum';
import { formatCount } from '../../domain/text/formatCount';
import { combineTotals, type VenueSummary } from '../../domain/venues/venueSummary';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listVenueSummaries } from '../../services/database/venueRepository';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from '../ui/EmptyState';
import { CountStrip } from './CountStrip';
import { LOCATION_LIST_PROPS, LocationCard } from './LocationCard';

export function VenueList({ onAddVenue }: { onAddVenue: () => void }) {
  const venues = useDiaryQuery(listVenueSummaries);
  const activeVenueId = useActiveSession()?.venueId;
  return (
    <FlatList
      {...LOCATION_LIST_PROPS}
      data={venues}
      ListHeaderComponent={venues.length > 0 ? <DiaryTotals venues={venues} /> : null}
      renderItem={({ item: venue }) => (
        <LocationCard
          summary={venue}
          countText={formatCount(venue.swimCount, 'swim')}
          thumbnailSwimId={venue.thumbnailSwimId}
          hasActiveSession={venue.id === activeVenueId}
          onPress={() => router.navigate(`/venues/${venue.id}`)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<Illustration name="venues" />}
          title="No venues yet"
          hint="Add the water you fish, then map its swims cast by cast."
          action={{ label: 'Add your first venue', icon: 'plus', onPress: onAddVenue }}
        />
      }
    />
  );
}

function DiaryTotals({ venues }: { venues: readonly VenueSummary[] }) {
  const swimCount = getSum(venues.map((venue) => venue.swimCount));
  const { readingCount, hotspotCount } = combineTotals(venues);
  return (
    <CountStrip countsByNoun={{ Swim: swimCount, Reading: readingCount, Hotspot: hotspotCount }} />
  );
}
