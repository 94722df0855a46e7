import { StyleSheet, View } from 'react-native';

import type { PolarPosition } from '../../domain/geometry/position';
import { formatLength } from '../../domain/units/formatLength';
import type { Swim } from '../../domain/venues/swim';
import { openNewHotspotForm } from '../../hooks/openNewHotspotForm';
import { useSetting } from '../../hooks/useSetting';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function ReadingPositionCard({ swim, position }: { swim: Swim; position: PolarPosition }) {
  const lengthUnit = useSetting('lengthUnit');
  const distanceText = formatLength(position.wraps * swim.wrapLengthM, lengthUnit);
  return (
    <Card>
      <Row style={styles.row}>
        <View accessible role="group" aria-label={`${distanceText} from the swim`}>
          <Text variant="stat">{distanceText}</Text>
          <Text variant="secondary" color="textMuted">
            from the swim
          </Text>
        </View>
        <Button
          label="Mark as hotspot"
          icon="map-marker-plus"
          variant="secondary"
          isCompact
          onPress={() => openNewHotspotForm(swim.id, position)}
          style={layoutStyles.shrink}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
