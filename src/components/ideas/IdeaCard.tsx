import { memo } from 'react';
import { View } from 'react-native';

import type { IdeaWithLocation } from '../../domain/entries/searchIdeas';
import { joinParts } from '../../domain/text/joinParts';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { openEntryForm } from '../../hooks/openEntryForm';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 6;

export const IdeaCard = memo(function IdeaCard({ idea }: { idea: IdeaWithLocation }) {
  const now = useCurrentTimestamp();
  return (
    <Card onPress={() => openEntryForm('idea', { entryId: idea.id })}>
      <Row gap="md">
        <IconTile icon="lightbulb-outline" />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {joinParts([idea.venueName, idea.swimName]) || 'General idea'}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatDayAndTime(idea.at, now)}
          </Text>
        </View>
      </Row>
      <Text numberOfLines={MAX_LINE_COUNT}>{idea.text}</Text>
    </Card>
  );
});
