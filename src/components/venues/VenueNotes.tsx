import { useState } from 'react';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 200;

/** Long `notes` start collapsed, so that the swims below them stay in view. */
export function VenueNotes({ notes }: { notes: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  if (!isLong) {
    return (
      <Card>
        <Text>{notes}</Text>
      </Card>
    );
  }
  return (
    <Card onPress={() => setIsExpanded(!isExpanded)}>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{notes}</Text>
      <Text variant="secondaryStrong" color="primary">
        {isExpanded ? 'Show less' : 'Show all notes'}
      </Text>
    </Card>
  );
}
