import { useState } from 'react';

import type { StepResult } from '../../domain/numbers/applySteps';
import { getNextCast, type NextCast } from '../../domain/readings/nextCast';
import { MAX_READINGS_PER_SWIM, type Reading } from '../../domain/readings/reading';
import type { Swim } from '../../domain/venues/swim';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useToast } from '../../hooks/useToast';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { countReadings, findLastReading } from '../../services/database/readingRepository';
import { deleteRow, saveRow } from '../../services/database/rows';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const READING_LIMIT_MESSAGE = `A swim holds at most ${MAX_READINGS_PER_SWIM} readings. Delete one, or add a new swim.`;

/** The unsaved values of the controls. */
export interface CastDraft extends NextCast {
  /** The id of the future reading, so that saving one draft twice writes one row. */
  id: string;
  /** The note of an undone reading, kept for when it is corrected and saved again. */
  note: string | null;
  /** The end of DEPTH_RANGE_M that a count-down was clamped to, or null. */
  depthLimit: StepResult['limit'];
}

export function useCastEntry(swim: Swim) {
  const { database, clock, createId } = useServices();
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();
  const lengthUnit = useSetting('lengthUnit');
  const castAdvanceWraps = useSetting('castAdvanceWraps');
  const { startGuard, cancelGuard, isGuardActive } = useDoubleTapGuard();

  function createDraft(values: Reading | NextCast): CastDraft {
    return { distanceLimit: null, depthLimit: null, note: null, ...values, id: createId() };
  }

  function createDraftAfter(reading: Reading | null): CastDraft {
    return createDraft(getNextCast(reading, swim, { lengthUnit, castAdvanceWraps }));
  }

  const [draft, setDraft] = useState(() => createDraftAfter(findLastReading(database, swim.id)));
  const [redoStack, setRedoStack] = useState<readonly Reading[]>([]);

  function updateDraft(changes: Partial<CastDraft>) {
    cancelGuard();
    setDraft((current) => ({ ...current, ...changes }));
  }

  // The toast keeps this function across renders, so it reads the database rather than state.
  function undoLastReading() {
    const reading = findLastReading(database, swim.id);
    if (!reading || !tryWriteDiary(() => deleteRow(database, 'readings', reading.id))) return;
    cancelGuard();
    setDraft(createDraft(reading));
    setRedoStack((readings) => [...readings, reading]);
    showToast({ message: 'Reading removed', isOverTitle: true });
  }

  /** Returns false, and leaves the draft unchanged, when the swim is full or the write fails. */
  function tryAppendReading(reading: Reading): boolean {
    if (countReadings(database, swim.id) >= MAX_READINGS_PER_SWIM) {
      showToast({ message: READING_LIMIT_MESSAGE, isError: true });
      return false;
    }
    if (!tryWriteDiary(() => saveRow(database, 'readings', reading))) return false;
    setDraft(createDraftAfter(reading));
    startGuard();
    return true;
  }

  function saveDraft() {
    if (isGuardActive()) return;
    const reading = { ...draft, swimId: swim.id, createdAt: clock.getTimestamp() };
    if (tryAppendReading(reading))
      showToast({ message: 'Reading saved', isOverTitle: true, onUndo: undoLastReading });
  }

  function redoReading() {
    const reading = redoStack.at(-1);
    if (!reading || !tryAppendReading(reading)) return;
    setRedoStack(redoStack.slice(0, -1));
    showToast({ message: 'Reading restored', isOverTitle: true });
  }

  return {
    draft,
    redoCount: redoStack.length,
    updateDraft,
    saveDraft,
    undoLastReading,
    redoReading,
  };
}
