import { useWatch, type Control } from 'react-hook-form';

import type { SessionFormValues } from '../../domain/session/createSessionFormSchema';
import { getSessionDurationMs } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/formatDuration';
import {
  addMilliseconds,
  getInstantMs,
  getLocalDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  replaceWallClockTime,
  type Timestamp,
} from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { ChipField } from '../form/ChipField';
import { DateTimeField } from '../form/DateTimeField';
import { DISCIPLINE_OPTIONS } from './disciplineOptions';

// Where the pickers open while their fields are empty.
const SUGGESTED_START_TIME = '07:00';
const SUGGESTED_DURATION_MS = 10 * MS_PER_HOUR;

interface SessionFieldsProps {
  control: Control<SessionFormValues>;
  hasEnd: boolean;
  adjustStartTime?: (startAt: Timestamp) => Timestamp;
  adjustEndTime: (endAt: Timestamp) => Timestamp;
}

export function SessionFields({
  control,
  hasEnd,
  adjustStartTime,
  adjustEndTime,
}: SessionFieldsProps) {
  const now = useCurrentTimestamp();
  const { startAt, endAt } = useWatch({ control });
  const yesterday = addMilliseconds(now, -MS_PER_DAY);
  const suggestedStartAt = replaceWallClockTime(
    yesterday,
    `${getLocalDate(yesterday)}T${SUGGESTED_START_TIME}`,
  );
  const durationMs =
    startAt && endAt ? getSessionDurationMs({ startAt, endAt }, getInstantMs(now)) : 0;
  return (
    <>
      <DateTimeField
        control={control}
        name="startAt"
        label="Start"
        hint={hasEnd ? null : 'Forgot to start on time? Move the start back.'}
        initialPickerTime={suggestedStartAt}
        adjustTime={adjustStartTime}
      />
      {hasEnd && (
        <DateTimeField
          control={control}
          name="endAt"
          label="End"
          hint={durationMs > 0 ? `${formatDuration(durationMs)} on the bank` : null}
          initialPickerTime={addMilliseconds(startAt ?? suggestedStartAt, SUGGESTED_DURATION_MS)}
          adjustTime={adjustEndTime}
        />
      )}
      <ChipField
        control={control}
        name="discipline"
        label="Style of fishing"
        options={DISCIPLINE_OPTIONS}
      />
    </>
  );
}
