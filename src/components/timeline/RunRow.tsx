import type { RunItem } from '../../domain/session/buildTimelineItems';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { formatClockTime } from '../../domain/time/formatTime';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { describeSpeciesCounts } from './describeSpeciesCounts';

export function RunRow({ item, onPress }: { item: RunItem; onPress: () => void }) {
  const { fishCount, recastCount, speciesCounts, isExpanded } = item;
  const clockTimes = new Set([item.startAt, item.endAt].map(formatClockTime));
  return (
    <Card hasPadding={false}>
      <ListRow
        aria-expanded={isExpanded}
        title={joinParts(
          [
            fishCount > 0 && `${fishCount} fish`,
            recastCount > 0 && formatCount(recastCount, 'recast'),
          ],
          ', ',
        )}
        subtitle={joinParts([[...clockTimes].join('–'), describeSpeciesCounts(speciesCounts)])}
        leading={
          fishCount > 0 ? (
            <IconTile icon="tally-mark-5" accent="highlight" />
          ) : (
            <IconTile icon="refresh" accent="textMuted" />
          )
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={onPress}
      />
    </Card>
  );
}
