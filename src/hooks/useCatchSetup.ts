import { useEffect, useState } from 'react';

import type { Catch } from '../domain/catches/catch';
import {
  findRigTemplateId,
  getSetupAtTime,
  listOverriddenFields,
  type SetupFieldName,
} from '../domain/catches/catchSetupRules';
import type { Timeline } from '../domain/entries/timeline';
import { listRigTemplateNames } from '../services/database/suggestionRepository';
import type { DiaryForm } from './useDiaryForm';
import { useDiaryQuery } from './useDiaryQuery';

const SET_VALUE_OPTIONS = { shouldDirty: true };

/**
 * Keeps the hotspot, bait and rig of `form` equal to the rod's set-up when the rod or the time
 * changes, except for fields that the angler has overridden here or in `initialCatch`.
 */
export function useCatchSetup(
  { getValues, setValue, subscribe }: DiaryForm<Catch>,
  timeline: Timeline,
  initialCatch: Catch | null,
) {
  const rigTemplates = useDiaryQuery(listRigTemplateNames);
  const [overriddenFields] = useState(
    () => new Set(initialCatch && listOverriddenFields(timeline, initialCatch)),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name !== 'rodNo' && name !== 'at') return;
          const { hotspotId, bait, rig, rigTemplateId } = getSetupAtTime(timeline, values);
          if (!overriddenFields.has('hotspotId'))
            setValue('hotspotId', hotspotId, SET_VALUE_OPTIONS);
          if (!overriddenFields.has('bait')) setValue('bait', bait, SET_VALUE_OPTIONS);
          if (!overriddenFields.has('rig')) {
            setValue('rig', rig, SET_VALUE_OPTIONS);
            setValue('rigTemplateId', rigTemplateId, SET_VALUE_OPTIONS);
          }
        },
      }),
    [overriddenFields, setValue, subscribe, timeline],
  );

  function overrideField(name: SetupFieldName) {
    overriddenFields.add(name);
  }

  function overrideRig(rig: string | null) {
    overrideField('rig');
    const candidates = [
      getSetupAtTime(timeline, getValues()),
      ...(initialCatch ? [initialCatch] : []),
      ...rigTemplates,
    ];
    setValue('rigTemplateId', findRigTemplateId(rig, candidates), SET_VALUE_OPTIONS);
  }

  return { overrideField, overrideRig };
}
