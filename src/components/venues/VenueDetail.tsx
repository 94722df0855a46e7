import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { formatCount } from '../../domain/text/formatCount';
import type { Venue } from '../../domain/venues/venue';
import { combineTotals, type SwimSummary } from '../../domain/venues/venueSummary';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listSwimSummaries } from '../../services/database/venueRepository';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, layoutStyles } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { CountStrip } from './CountStrip';
import { LOCATION_LIST_PROPS, LocationCard } from './LocationCard';
import { VenueNotes } from './VenueNotes';

export function VenueDetail({ venue }: { venue: Venue }) {
  const swims = useDiaryQuery(listSwimSummaries, venue.id);
  const activeSwimId = useActiveSession()?.swimId;
  return (
    <StackScreen
      title={venue.name}
      subtitle={swims.length > 0 ? formatCount(swims.length, 'swim') : undefined}
      headerAction={
        <IconButton
          icon="pencil-outline"
          label="Edit venue"
          onPress={() => router.navigate(`/venues/${venue.id}/edit`)}
        />
      }
      footer={
        <Button
          label="New swim"
          icon="plus"
          onPress={() => router.navigate({ pathname: '/swims/new', params: { venueId: venue.id } })}
          style={layoutStyles.fill}
        />
      }
    >
      <FlatList
        {...LOCATION_LIST_PROPS}
        data={swims}
        ListHeaderComponent={
          <Column gap="md">
            {swims.length > 0 && <VenueTotals swims={swims} />}
            {venue.notes !== null && <VenueNotes notes={venue.notes} />}
            {swims.length > 0 && <SectionHeader title="Swims" />}
          </Column>
        }
        renderItem={({ item: swim }) => (
          <LocationCard
            summary={swim}
            countText={formatCount(swim.readingCount, 'reading')}
            thumbnailSwimId={swim.id}
            hasActiveSession={swim.id === activeSwimId}
            onPress={() => router.navigate(`/swims/${swim.id}`)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<Illustration name="swims" />}
            title="No swims yet"
            hint="Add the peg you fish from. Each swim gets its own map of the lake bed."
          />
        }
      />
    </StackScreen>
  );
}

function VenueTotals({ swims }: { swims: readonly SwimSummary[] }) {
  const { sessionCount, readingCount, hotspotCount } = combineTotals(swims);
  return (
    <CountStrip
      countsByNoun={{ Session: sessionCount, Reading: readingCount, Hotspot: hotspotCount }}
    />
  );
}
