import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { formatCount } from '../../domain/text/formatCount';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import { countReadings, findLastReading } from '../../services/database/readingRepository';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { CastOptionsSheet } from './CastOptionsSheet';
import { CastPanel } from './CastPanel';
import { CastPreview } from './CastPreview';
import { LastReadingLine } from './LastReadingLine';
import { useCastEntry } from './useCastEntry';

export function CastEntry({ swim }: { swim: Swim }) {
  // On Android, releasing the wake lock rejects when the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { draft, redoCount, updateDraft, saveDraft, undoLastReading, redoReading } =
    useCastEntry(swim);
  const readingCount = useDiaryQuery(countReadings, swim.id);
  const lastReading = useDiaryQuery(findLastReading, swim.id);
  const isLeftHanded = useSetting('isLeftHanded');
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  return (
    <StackScreen
      title="Log casts"
      subtitle={`${swim.name} · ${formatCount(readingCount, 'reading')}`}
      headerAction={
        <IconButton
          icon="tune-variant"
          label="Cast options"
          onPress={() => setIsOptionsSheetOpen(true)}
        />
      }
    >
      <View style={layoutStyles.fill}>
        <CastPreview
          swim={swim}
          lastReadingId={lastReading?.id}
          angleDeg={draft.angleDeg}
          wraps={draft.wraps}
        />
        {redoCount > 0 && (
          <Button
            label={redoCount === 1 ? 'Redo' : `Redo (${redoCount})`}
            icon="redo"
            variant="secondary"
            onPress={redoReading}
            style={[styles.redo, isLeftHanded ? styles.atLeftEdge : styles.atRightEdge]}
          />
        )}
      </View>
      <LastReadingLine reading={lastReading} swim={swim} />
      <CastPanel swim={swim} draft={draft} onChange={updateDraft}>
        <Row style={isLeftHanded && styles.mirrored}>
          <Button
            label="Undo"
            icon="undo"
            variant="secondary"
            disabled={lastReading === null}
            onPress={undoLastReading}
            style={styles.undo}
          />
          <Button label="Save & next" onPress={saveDraft} style={layoutStyles.fill} />
        </Row>
      </CastPanel>
      {isOptionsSheetOpen && (
        <CastOptionsSheet swim={swim} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  redo: { position: 'absolute', bottom: 0 },
  atLeftEdge: { left: GUTTER },
  atRightEdge: { right: GUTTER },
  undo: { paddingHorizontal: SPACING.xl },
  mirrored: { flexDirection: 'row-reverse' },
});
