import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Session } from '../../domain/session/session';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import { useRodActions } from '../../hooks/useRodActions';
import { HOTSPOT_ICONS } from '../hotspots/hotspotIcons';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { useDescribeCastTarget } from './useDescribeCastTarget';

interface CastTargetSheetProps {
  session: Session;
  rodNo: number;
  hotspots: readonly Hotspot[];
  onClose: () => void;
}

/** A rod's hotspot is that of its latest cast, so a change of hotspot logs a cast. */
export function CastTargetSheet({ session, rodNo, hotspots, onClose }: CastTargetSheetProps) {
  const { swimId } = session;
  const { logRodEvent } = useRodActions();
  const describeCastTarget = useDescribeCastTarget(swimId);
  const castRod = (hotspot: Hotspot | null) =>
    logRodEvent(session, { type: 'cast', rodNo, hotspot });

  const hotspotActions = hotspots.map((hotspot): SheetAction => ({
    label: hotspot.label,
    description: describeCastTarget(hotspot),
    icon: HOTSPOT_ICONS[hotspot.type],
    accent: 'hotspot',
    onPress: () => castRod(hotspot),
  }));

  return (
    <ActionSheet
      title={`Cast rod ${rodNo} to`}
      onClose={onClose}
      actions={[
        ...hotspotActions,
        {
          label: 'An unmarked spot',
          icon: 'map-marker-off-outline',
          accent: 'textMuted',
          onPress: () => castRod(null),
        },
        {
          label: 'Mark a new hotspot',
          icon: 'map-marker-plus-outline',
          onPress: () => openNewHotspotForm(swimId),
        },
      ]}
    />
  );
}
