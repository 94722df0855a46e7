import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { openEntryForm } from '../../hooks/openEntryForm';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listRigCatches } from '../../services/database/rigRepository';
import { CatchRow } from '../catches/CatchRow';
import { IconTile } from '../ui/IconTile';
import { Column, layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

const PAGE_SIZE = 50;

interface RigCatchListProps {
  rigTemplateId: string;
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

export function RigCatchList({ rigTemplateId, header }: RigCatchListProps) {
  const now = useCurrentTimestamp();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const catches = useDiaryQuery(listRigCatches, rigTemplateId, maxCount);
  return (
    <FlatList
      testID="rig-catches"
      data={catches}
      renderItem={({ item }) => (
        <CatchRow
          fishCatch={item}
          subtitle={joinParts([formatDate(item.at, now), item.venueName])}
          onPress={() => openEntryForm('catch', { entryId: item.id })}
        />
      )}
      onEndReached={() => setMaxCount(catches.length + PAGE_SIZE)}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <SectionHeader title="Catches" />
        </Column>
      }
      ListEmptyComponent={
        <RowGroup>
          <ListRow
            title="No fish on this rig yet"
            subtitle="Put it on a rod during a session, and its catches appear here."
            leading={<IconTile icon="fish" accent="textMuted" />}
          />
        </RowGroup>
      }
      contentContainerStyle={layoutStyles.scrollContent}
    />
  );
}
