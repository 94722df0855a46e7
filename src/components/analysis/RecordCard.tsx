import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { SPECIES_LABELS } from '../../data/species';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import type { WeighedCatch } from '../../services/database/catchListRepository';
import { CatchPhoto } from '../catches/CatchPhoto';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const PHOTO_ASPECT_RATIO = 16 / 9;

interface RecordCardProps {
  record: WeighedCatch;
  /** A featured card takes the full width; the others share a row in pairs. */
  isFeatured: boolean;
  onPress: () => void;
}

export function RecordCard({ record, isFeatured, onPress }: RecordCardProps) {
  const { colors } = useTheme();
  const speciesName = SPECIES_LABELS[record.species];
  const weight = formatWeight(record.weightKg, useSetting('weightUnit'));
  const date = formatDate(record.at);
  return (
    <Card
      hasPadding={false}
      aria-label={`${speciesName}: ${weight}, ${date}, ${record.venueName}`}
      onPress={onPress}
      style={styles.card}
    >
      {record.photoPath === null && !isFeatured && (
        <View style={[styles.photo, styles.placeholder, { backgroundColor: colors.surfaceRaised }]}>
          <Icon name="fish" size={SIZES.tile} color="textMuted" />
          <Text variant="caption" color="textMuted">
            No photo
          </Text>
        </View>
      )}
      {record.photoPath !== null && (
        <CatchPhoto
          photoPath={record.photoPath}
          label={`Photo of ${speciesName}`}
          hasMissingCaption
          style={styles.photo}
        />
      )}
      <Row style={isFeatured ? styles.featuredTexts : styles.texts}>
        <View style={layoutStyles.fill}>
          <Text variant="label" color="textMuted">
            {speciesName}
          </Text>
          <Text variant={isFeatured ? 'value' : 'stat'} color="highlight">
            {weight}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {isFeatured
              ? joinParts([date, record.venueName, record.bait])
              : `${date}\n${record.venueName}`}
          </Text>
        </View>
        {isFeatured && <Icon name="trophy" size={SIZES.tile} color="highlight" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  texts: { padding: SPACING.md },
  featuredTexts: { padding: SPACING.lg },
});
