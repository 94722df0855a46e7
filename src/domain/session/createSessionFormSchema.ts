import { object, string, type InferType } from 'yup';

import type { Timeline } from '../entries/timeline';
import type { Timestamp } from '../time/timestamp';
import { defineEnum, defineOptionalTimestamp, defineTimestamp } from '../validation/fields';
import { DISCIPLINES, type Session } from './session';
import { getEndTimeError, getStartTimeError } from './sessionTimes';

/** The editable fields of a session whose entries are `timeline`. */
export function createSessionFormSchema(
  status: Session['status'],
  timeline: Timeline,
  getNow: () => Timestamp,
) {
  return object({
    swimId: string().required('Choose the swim you fished'),
    discipline: defineEnum(DISCIPLINES),
    startAt: defineTimestamp().test('startTime', (startAt, { createError }) => {
      const message = getStartTimeError(startAt, timeline, getNow());
      return message === null || createError({ message });
    }),
    endAt: defineOptionalTimestamp().test('endTime', (endAt, { createError, parent }) => {
      if (status === 'active') return true;
      const message = getEndTimeError({ startAt: parent.startAt, endAt }, timeline, getNow());
      return message === null || createError({ message });
    }),
  });
}

export type SessionFormValues = InferType<ReturnType<typeof createSessionFormSchema>>;
