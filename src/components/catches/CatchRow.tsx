import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { SPECIES_LABELS } from '../../data/species';
import type { Catch } from '../../domain/catches/catch';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CatchPhoto } from './CatchPhoto';

interface CatchRowProps {
  fishCatch: Pick<Catch, 'species' | 'weightKg' | 'photoPath'>;
  subtitle: string;
  /** Shown below the row, where the weight does not narrow it. */
  note?: string | null;
  isPersonalBest?: boolean;
  onPress: () => void;
}

export function CatchRow({
  fishCatch,
  subtitle,
  note,
  isPersonalBest = false,
  onPress,
}: CatchRowProps) {
  const { species, weightKg, photoPath } = fishCatch;
  const title = SPECIES_LABELS[species];
  return (
    <Card hasPadding={false} onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          photoPath === null ? (
            <IconTile icon="fish" accent="highlight" />
          ) : (
            <CatchPhoto photoPath={photoPath} label={`Photo of ${title}`} style={styles.photo} />
          )
        }
        trailing={<CatchWeight weightKg={weightKg} isPersonalBest={isPersonalBest} />}
      />
      {note ? (
        <Text variant="secondary" color="textMuted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

function CatchWeight({
  weightKg,
  isPersonalBest,
}: {
  weightKg: number | null;
  isPersonalBest: boolean;
}) {
  const weightUnit = useSetting('weightUnit');
  if (weightKg === null)
    return (
      <Text variant="secondary" color="textMuted">
        Not weighed
      </Text>
    );
  return (
    <View style={styles.weight}>
      <Row gap="xs">
        {isPersonalBest && <Icon name="trophy" size={SIZES.iconSmall} color="highlight" />}
        <Text variant="bodyStrong" color="highlight">
          {formatWeight(weightKg, weightUnit)}
        </Text>
      </Row>
      {isPersonalBest && (
        <Text variant="caption" color="highlight">
          Personal best
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADII.tile },
  // Aligned with the subtitle of ListRow.
  note: {
    marginTop: -SPACING.sm,
    marginRight: SPACING.md,
    marginBottom: SPACING.md,
    marginLeft: SIZES.tile + 2 * SPACING.md,
  },
  weight: { alignItems: 'flex-end' },
});
