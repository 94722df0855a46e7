import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatMagnitude } from '../../domain/units/formatQuantity';
import { LENGTH_DISPLAY_UNITS } from '../../domain/units/units';
import { swimSchema, type Swim } from '../../domain/venues/swim';
import { getConversionError, getFurthestWraps } from '../../domain/venues/wrapLengthChange';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';
import {
  getSwimPositions,
  saveSwimKeepingDistances,
} from '../../services/database/venueRepository';
import type { WrapLengthSheetProps } from './WrapLengthSheet';

/**
 * The form of an existing swim. `wrapLengthPrompt` is set while a submit waits for the choice
 * between keeping the stored wrap counts and keeping the distances.
 */
export function useEditSwimForm(swim: Swim) {
  const services = useServices();
  const { writeDiary } = useStores();
  const displayUnit = LENGTH_DISPLAY_UNITS[useSetting('lengthUnit')];
  const [wrapLengthPrompt, setWrapLengthPrompt] = useState<WrapLengthSheetProps | null>(null);
  const form = useDiaryForm({ schema: swimSchema, initialValues: swim, onSave: saveKeepingWraps });
  const oldWrapLengthM = swim.wrapLengthM;

  function saveKeepingWraps(values: Swim) {
    writeDiary((database) => saveRow(database, 'swims', values));
  }

  function saveKeepingDistances(values: Swim) {
    writeDiary((database) => saveSwimKeepingDistances(database, values, oldWrapLengthM));
  }

  function submitValues(values: Swim) {
    // Retyping the displayed 11.81 ft must not turn 3.6 m into 3.5997 m.
    if (
      formatMagnitude(values.wrapLengthM, displayUnit) ===
      formatMagnitude(oldWrapLengthM, displayUnit)
    ) {
      return form.commitAndLeave('saving', () =>
        saveKeepingWraps({ ...values, wrapLengthM: oldWrapLengthM }),
      );
    }

    const positions = getSwimPositions(services.database, swim.id);
    const furthestWraps = getFurthestWraps(positions);
    if (furthestWraps === null) return form.submitForm();

    const change = { oldWrapLengthM, newWrapLengthM: values.wrapLengthM };
    const conversionError = getConversionError(positions, change);
    const commitKeepingDistances = () =>
      form.commitAndLeave('saving', () => saveKeepingDistances(values));
    if (swim.distanceMode === 'wraps') {
      return setWrapLengthPrompt({
        change,
        furthestWraps,
        conversionError,
        onKeepWraps: form.submitForm,
        onKeepDistances: commitKeepingDistances,
        onClose: () => setWrapLengthPrompt(null),
      });
    }
    if (conversionError !== null) return form.setError('wrapLengthM', { message: conversionError });
    return commitKeepingDistances();
  }

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit(submitValues)();
  }

  return { form: { ...form, submitForm }, wrapLengthPrompt };
}
