import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useStartSession } from '../../hooks/useStartSession';
import { Button } from '../ui/Button';
import { layoutStyles, Row } from '../ui/layout';

export function SwimActions({ swimId }: { swimId: string }) {
  const startSession = useStartSession();
  const isFishingHere = useActiveSession()?.swimId === swimId;
  return (
    <Row style={styles.actions}>
      <Button
        label={isFishingHere ? 'Back to session' : 'Start session here'}
        variant="secondary"
        onPress={() => startSession(swimId)}
        style={layoutStyles.fill}
      />
      <Button
        label="Log casts"
        icon="plus"
        onPress={() => router.navigate(`/swims/${swimId}/casts`)}
        style={layoutStyles.fill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
