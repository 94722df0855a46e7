import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import { findLastReading } from '../../services/database/readingRepository';
import { Button } from '../ui/Button';
import { layoutStyles, Row } from '../ui/layout';
import { CastPanel } from './CastPanel';
import { CastPreview } from './CastPreview';
import { LastReadingLine } from './LastReadingLine';
import { useCastEntry } from './useCastEntry';

/** Holds the draft below the header, so that a step or a save does not render the header again. */
export function CastEntryContent({ swim }: { swim: Swim }) {
  const { draft, redoCount, updateDraft, saveDraft, undoLastReading, redoReading } =
    useCastEntry(swim);
  const lastReading = useDiaryQuery(findLastReading, swim.id);
  const isLeftHanded = useSetting('isLeftHanded');
  // Mounting the Redo button must not delay the result of Undo.
  const shownRedoCount = useDeferredValue(redoCount);

  return (
    <>
      <View style={layoutStyles.fill}>
        <CastPreview
          swim={swim}
          lastReadingId={lastReading?.id}
          angleDeg={draft.angleDeg}
          wraps={draft.wraps}
        />
        {shownRedoCount > 0 && (
          <Button
            label={shownRedoCount === 1 ? 'Redo' : `Redo (${shownRedoCount})`}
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
    </>
  );
}

const styles = StyleSheet.create({
  redo: { position: 'absolute', bottom: 0 },
  atLeftEdge: { left: GUTTER },
  atRightEdge: { right: GUTTER },
  undo: { paddingHorizontal: SPACING.xl },
  mirrored: { flexDirection: 'row-reverse' },
});
