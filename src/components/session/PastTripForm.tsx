import { router } from 'expo-router';
import { useState } from 'react';

import { createSessionFormSchema } from '../../domain/session/createSessionFormSchema';
import type { Timestamp } from '../../domain/time/timestamp';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { applyDeviceUtcOffset } from '../../services/applyDeviceUtcOffset';
import { saveRow } from '../../services/database/rows';
import { findLatestSession, getDefaultDiscipline } from '../../services/database/sessionRepository';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { SessionFields } from './SessionFields';
import { SwimField } from './SwimField';

export function PastTripForm() {
  const { clock, createId } = useServices();
  const { writeDiary } = useStores();
  const [id] = useState(createId);
  const swimId = useDiaryQuery(findLatestSession)?.swimId;
  const discipline = useDiaryQuery(getDefaultDiscipline);
  const form = useDiaryForm({
    schema: createSessionFormSchema('ended', [], clock.getTimestamp),
    initialValues: { swimId, discipline },
    onSave: (values) =>
      writeDiary((database) => saveRow(database, 'sessions', { ...values, id, status: 'ended' })),
    onSaved: () => router.replace(`/sessions/${id}`),
  });
  const adjustTime = (timestamp: Timestamp) => applyDeviceUtcOffset(clock, timestamp);
  return (
    <FormScreen form={form} title="Add a past trip">
      <SwimField control={form.control} name="swimId" label="Swim" />
      <SessionFields
        control={form.control}
        hasEnd
        adjustStartTime={adjustTime}
        adjustEndTime={adjustTime}
      />
      <Notice icon="notebook-outline" message="Save the trip, then add its catches." />
    </FormScreen>
  );
}
