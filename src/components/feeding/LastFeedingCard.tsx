import type { FeedingEntry } from '../../domain/entries/feedingEntry';
import { joinParts } from '../../domain/text/joinParts';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { formatWeight } from '../../domain/units/formatWeight';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useRow } from '../../hooks/useRow';
import { useSetting } from '../../hooks/useSetting';
import { describeFeeding } from '../entries/describeEntries';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function LastFeedingCard({
  feeding,
  onRepeat,
}: {
  feeding: FeedingEntry;
  onRepeat: () => void;
}) {
  const now = useCurrentTimestamp();
  const weightUnit = useSetting('weightUnit');
  const hotspot = useRow('hotspots', feeding.hotspotId);
  return (
    <Field label="Last feeding">
      <RowGroup>
        <ListRow
          title={describeFeeding(feeding)}
          subtitle={joinParts([
            formatDayAndTime(feeding.at, now),
            feeding.quantityKg !== null && formatWeight(feeding.quantityKg, weightUnit),
            hotspot?.label,
          ])}
          leading={<IconTile icon="grain" />}
          numberOfLines={2}
        />
        <Button label="Same again" icon="repeat" variant="text" isCompact onPress={onRepeat} />
      </RowGroup>
    </Field>
  );
}
