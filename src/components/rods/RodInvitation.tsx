import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Session } from '../../domain/session/session';
import { formatCount } from '../../domain/text/formatCount';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useRodActions } from '../../hooks/useRodActions';
import { listPreviousRodSetups } from '../../services/database/rodRepository';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

/** The empty state of RodPanel. */
export function RodInvitation({ session, onAddRod }: { session: Session; onAddRod: () => void }) {
  const { copyRodSetups } = useRodActions();
  const previousSetups = useDiaryQuery(listPreviousRodSetups, session);
  const hasPreviousSetups = previousSetups.length > 0;
  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow
        title="Get your rods out"
        subtitle={
          hasPreviousSetups
            ? `You last fished this swim with ${formatCount(previousSetups.length, 'rod')}. Cast the same set-up, or start afresh.`
            : 'A rod remembers its rig, bait and spot, and fills them in when you catch.'
        }
        leading={<IconTile icon="hook" />}
      />
      <Row style={styles.buttons}>
        <Button
          label="Set up a rod"
          variant="secondary"
          isCompact
          onPress={onAddRod}
          style={styles.button}
        />
        {hasPreviousSetups && (
          <Button
            label="Same as last time"
            isCompact
            onPress={() => copyRodSetups(session, previousSetups)}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  buttons: { flexWrap: 'wrap', padding: SPACING.md, paddingTop: SPACING.xs },
  button: { flexGrow: 1 },
});
