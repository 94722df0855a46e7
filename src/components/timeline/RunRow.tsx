import { SPECIES_LABELS } from '../../data/species';
import type { RunItem } from '../../domain/session/buildTimelineItems';
import type { SpeciesCount } from '../../domain/session/countSpecies';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { formatClockTime } from '../../domain/time/formatTime';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** "12 bream" or "3 F1" */
function describeSpeciesCount({ species, fishCount }: SpeciesCount): string {
  const label = SPECIES_LABELS[species];
  return `${fishCount} ${species === 'f1' ? label : label.toLowerCase()}`;
}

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
        subtitle={joinParts([
          [...clockTimes].join('–'),
          speciesCounts.map(describeSpeciesCount).join(', '),
        ])}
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
