import { formatDirection, formatDistance } from '../../domain/geometry/formatPosition';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import { joinParts } from '../../domain/text/joinParts';
import { useRow } from '../../hooks/useRow';
import { useSetting } from '../../hooks/useSetting';

/** The returned function gives what a cast to a hotspot needs: "Clip 17.25 wraps · 10° left". */
export function useDescribeCastTarget(swimId: string): (hotspot: Hotspot) => string {
  const swim = useRow('swims', swimId);
  const lengthUnit = useSetting('lengthUnit');
  return ({ wraps, rodClipWraps, angleDeg, landmark }) => {
    const distance = swim && formatDistance(rodClipWraps ?? wraps, swim, lengthUnit);
    const labelledDistance = joinParts([rodClipWraps !== null && 'Clip', distance], ' ');
    return joinParts([labelledDistance, formatDirection(angleDeg), landmark]);
  };
}
