import type { StyleProp, ViewStyle } from 'react-native';

import type { BedSampler } from '../../domain/hotspots/createBedSampler';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import { countHotspotCatches } from '../../services/database/hotspotRepository';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { describePosition } from './describeHotspot';
import { HOTSPOT_ICONS } from './hotspotIcons';

interface HotspotRowProps {
  hotspot: Hotspot;
  swim: Swim;
  sampleBed: BedSampler;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function HotspotRow({ hotspot, swim, sampleBed, style, onPress }: HotspotRowProps) {
  const lengthUnit = useSetting('lengthUnit');
  const catchCount = useDiaryQuery(countHotspotCatches, hotspot.id);
  const bed = sampleBed(hotspot);
  return (
    <Card hasPadding={false} style={style}>
      <ListRow
        testID={`hotspot-row-${hotspot.label}`}
        title={hotspot.label}
        subtitle={describePosition(hotspot, bed, swim, lengthUnit)}
        numberOfLines={1}
        leading={<IconTile icon={HOTSPOT_ICONS[hotspot.type]} accent="hotspot" />}
        trailing={catchCount > 0 ? <Badge label={`${catchCount} fish`} /> : null}
        onPress={onPress}
      />
    </Card>
  );
}
