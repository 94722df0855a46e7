import type { TimelineEntry } from '../../domain/entries/timeline';
import type { EntryItem } from '../../domain/session/buildTimelineItems';
import { joinParts } from '../../domain/text/joinParts';
import { useUnitSettings } from '../../hooks/useSetting';
import { CatchRow } from '../catches/CatchRow';
import { ROD_EVENT_ICONS } from '../rods/rodEventIcons';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { describeEntryItem } from './describeEntryItem';
import { ENTRY_KIND_APPEARANCES } from './entryKinds';

const MAX_LINE_COUNT = 3;
const MAX_NOTE_PREVIEW_LENGTH = 48;

function getNotePreview(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('');
  return characters.length > MAX_NOTE_PREVIEW_LENGTH ? `${preview.trimEnd()}…` : preview;
}

export function EntryRow({ item, onPress }: { item: EntryItem; onPress: () => void }) {
  const { entry, isPersonalBest } = item;
  const { title, subtitle, note } = describeEntryItem(item, useUnitSettings());
  const notePreview = note && getNotePreview(note);
  if (entry.kind === 'catch') {
    return (
      <CatchRow
        fishCatch={entry}
        subtitle={subtitle}
        note={notePreview}
        isPersonalBest={isPersonalBest}
        onPress={onPress}
      />
    );
  }
  return (
    <Card hasPadding={false}>
      <ListRow
        title={title}
        subtitle={joinParts([subtitle, notePreview], '\n')}
        leading={<EntryTile entry={entry} />}
        trailing={null}
        numberOfLines={MAX_LINE_COUNT}
        onPress={onPress}
      />
    </Card>
  );
}

function EntryTile({ entry }: { entry: TimelineEntry }) {
  const { icon, accent } = ENTRY_KIND_APPEARANCES[entry.kind];
  if (entry.kind !== 'rod') return <IconTile icon={icon} accent={accent} />;
  const isLostFish = entry.type === 'lost_fish';
  return <IconTile icon={ROD_EVENT_ICONS[entry.type]} accent={isLostFish ? 'danger' : accent} />;
}
