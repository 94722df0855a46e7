import type { Timeline } from '../../domain/entries/timeline';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import { getFeedTotals, type FeedTotal } from '../../domain/session/getFeedTotals';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { HOTSPOT_ICONS } from '../hotspots/hotspotIcons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface FeedTotalsProps {
  timeline: Timeline;
  hotspots: readonly Hotspot[];
}

/** Renders nothing when `timeline` has no feeding. */
export function FeedTotals({ timeline, hotspots }: FeedTotalsProps) {
  const totals = getFeedTotals(timeline);
  if (totals.length === 0) return null;
  return (
    <>
      <SectionHeader title="Feed per hotspot" />
      <RowGroup>
        {totals.map((total) => (
          <FeedTotalRow
            key={String(total.hotspotId)}
            total={total}
            hotspot={hotspots.find(({ id }) => id === total.hotspotId)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function FeedTotalRow({ total, hotspot }: { total: FeedTotal; hotspot: Hotspot | undefined }) {
  const weightUnit = useSetting('weightUnit');
  return (
    <ListRow
      title={hotspot?.label ?? 'No hotspot'}
      subtitle={joinParts([
        formatCount(total.feedingCount, 'feeding'),
        total.feedCastCount > 0 && formatCount(total.feedCastCount, 'load'),
        total.unweighedFeedingCount > 0 && `${total.unweighedFeedingCount} not weighed`,
      ])}
      leading={
        hotspot ? (
          <IconTile icon={HOTSPOT_ICONS[hotspot.type]} accent="hotspot" />
        ) : (
          <IconTile icon="grain" accent="textMuted" />
        )
      }
      trailing={
        total.quantityKg > 0 && (
          <Text variant="bodyStrong">{formatWeight(total.quantityKg, weightUnit)}</Text>
        )
      }
    />
  );
}
