import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { SPACING } from '../../constants/theme';
import { Illustration } from '../illustrations/Illustration';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

export function AppIdentity() {
  return (
    <Column gap="md" style={styles.container}>
      <Illustration name="readings" />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          Markerline
        </Text>
        <Text color="textMuted" align="center">{`Carp & feeder diary · Version ${version}`}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
