import { string, type AnyObjectSchema, type ObjectSchema } from 'yup';

import { getCurrentEntryTime, getEntryTimeError } from '../domain/entries/entryTime';
import type { Session } from '../domain/session/session';
import type { Timestamp } from '../domain/time/timestamp';
import { useDiaryForm, type DiaryForm, type DiaryFormOptions } from './useDiaryForm';
import { useServices } from './useServices';

interface EntryValues {
  id: string;
  sessionId: string | null;
  at: Timestamp;
}

/**
 * `useDiaryForm` for a timeline entry: supplies `id`, `sessionId` and `at` for a new entry, and
 * validates `at` against `session`. In an ended session `at` starts empty, so the form asks for it.
 */
export function useEntryForm<Values extends EntryValues>(
  session: Session | null,
  { schema, initialValues, ...options }: DiaryFormOptions<Values>,
): DiaryForm<Values> {
  const { clock, createId } = useServices();

  function getInitialTime() {
    if (session === null) return clock.getTimestamp();
    return session.status === 'active' ? getCurrentEntryTime(session, clock.getTimestamp()) : null;
  }

  // Nullable, so that an empty time also gets the message that names the allowed range.
  const timeField = string()
    .nullable()
    .test('entryTime', (at, context) => {
      const message = getEntryTimeError(at ?? '', session, clock.getTimestamp());
      return message === null || context.createError({ message });
    });
  const formSchema: AnyObjectSchema = schema.shape({ at: timeField });

  return useDiaryForm<Values>({
    ...options,
    schema: formSchema as ObjectSchema<Values>,
    initialValues: {
      id: createId(),
      sessionId: session?.id,
      at: getInitialTime(),
      ...initialValues,
    },
  });
}
