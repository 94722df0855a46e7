import { ROD_EVENT_LABELS } from '../../data/rodEvents';
import { getRodNumber } from '../../domain/rods/getRodState';
import type { EntryItem } from '../../domain/session/buildTimelineItems';
import { joinParts } from '../../domain/text/joinParts';
import { formatClockTime } from '../../domain/time/formatTime';
import { formatWeight } from '../../domain/units/formatWeight';
import type { UnitSettings } from '../../domain/units/units';
import { describeFish } from '../catches/describeFish';
import { describeBait, describeFeeding, describeWeather } from '../entries/describeEntries';
import { describeRigEntry } from '../rigs/describeRigEntry';

interface EntryDescription {
  title: string;
  /** The time, the rod and the other facts, in one line. */
  subtitle: string;
  /** The angler's free text, which can be long. */
  note: string | null;
}

function describeContent(
  { entry, hotspotLabel, previousRigEntry, pressureTrend, isRecast }: EntryItem,
  unitSettings: UnitSettings,
): { title: string; details: (string | null | false)[] } {
  switch (entry.kind) {
    case 'catch':
      return {
        title: describeFish(entry, unitSettings.weightUnit),
        details: [entry.released ? 'released' : 'not released'],
      };
    case 'feeding': {
      const quantity =
        entry.quantityKg !== null && formatWeight(entry.quantityKg, unitSettings.weightUnit);
      return { title: describeFeeding(entry), details: [hotspotLabel, quantity] };
    }
    case 'rig':
      return {
        title: entry.rigName,
        details: [describeRigEntry(entry, previousRigEntry, unitSettings)],
      };
    case 'bait':
      return { title: describeBait(entry), details: [] };
    case 'weather': {
      // The pressure is the last detail, so its trend follows it.
      const { title, details } = describeWeather(entry);
      return { title, details: [joinParts([joinParts(details), pressureTrend], ', ')] };
    }
    case 'idea':
      return { title: entry.text, details: [] };
    case 'rod':
      return { title: isRecast ? 'Recast' : ROD_EVENT_LABELS[entry.type], details: [hotspotLabel] };
  }
}

export function describeEntryItem(item: EntryItem, unitSettings: UnitSettings): EntryDescription {
  const { entry } = item;
  const { title, details } = describeContent(item, unitSettings);
  const rodNo = getRodNumber(entry);
  return {
    title,
    subtitle: joinParts([formatClockTime(entry.at), rodNo !== null && `Rod ${rodNo}`, ...details]),
    note: 'note' in entry ? entry.note : null,
  };
}
