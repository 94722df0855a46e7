import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type AccentName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';

export interface BackupIllustrationProps {
  direction: 'export' | 'import';
  status: 'idle' | 'succeeded' | 'failed';
}

const STATUS_ICONS: Record<BackupIllustrationProps['status'], IconName> = {
  idle: 'arrow-right',
  succeeded: 'check-bold',
  failed: 'close-thick',
};

/** The phone and the archive, from source to destination, with the status between them. */
export function BackupIllustration({ direction, status }: BackupIllustrationProps) {
  const { colors } = useTheme();
  const accent = status === 'failed' ? 'danger' : 'primary';
  const accentStyle = { backgroundColor: colors[accent] };
  const phone = <Endpoint icon="cellphone" accent="primary" />;
  const archive = (
    <Endpoint icon="folder-zip-outline" accent={status === 'failed' ? 'danger' : 'highlight'} />
  );
  const dot = <View style={[styles.dot, accentStyle]} />;
  return (
    <Row aria-hidden>
      {direction === 'export' ? phone : archive}
      {dot}
      {dot}
      <View style={[styles.status, accentStyle]}>
        <Icon name={STATUS_ICONS[status]} color="background" />
      </View>
      {dot}
      {dot}
      {direction === 'export' ? archive : phone}
    </Row>
  );
}

function Endpoint({ icon, accent }: { icon: IconName; accent: AccentName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.endpoint, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Icon name={icon} size={SIZES.tile} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  endpoint: { padding: SPACING.lg, borderRadius: RADII.card },
  dot: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADII.pill },
  status: { padding: SPACING.sm, borderRadius: RADII.pill },
});
