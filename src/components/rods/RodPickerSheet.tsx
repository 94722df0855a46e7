import { findUnusedRodNumber, listRodStates } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { getTimeline } from '../../services/database/entryRepository';
import { listHotspots } from '../../services/database/hotspotRepository';
import { IconTile } from '../ui/IconTile';
import { OptionSheet } from '../ui/OptionSheet';
import { describeRod } from './describeRod';

interface RodPickerSheetProps {
  session: Session;
  onChange: (rodNo: number) => void;
  onClose: () => void;
}

/** Offers the rods in use, each with its set-up, and the next unused rod. */
export function RodPickerSheet({ session, ...sheetProps }: RodPickerSheetProps) {
  const rods = listRodStates(useDiaryQuery(getTimeline, session.id));
  const hotspots = useDiaryQuery(listHotspots, session.swimId);
  const unusedRodNo = findUnusedRodNumber(rods);

  const options = rods.map((rod) => ({
    value: rod.rodNo,
    label: `Rod ${rod.rodNo}`,
    description: describeRod(rod, hotspots),
    leading: <IconTile icon="hook" accent={rod.castAtMs === null ? 'textMuted' : 'primary'} />,
  }));
  if (unusedRodNo !== null) {
    options.push({
      value: unusedRodNo,
      label: `Rod ${unusedRodNo}`,
      description: 'Not in use yet',
      leading: <IconTile icon="plus" accent="textMuted" />,
    });
  }

  return <OptionSheet {...sheetProps} title="Which rod?" options={options} value={undefined} />;
}
