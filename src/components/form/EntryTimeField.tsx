import { useFormState, type FieldValues } from 'react-hook-form';

import { snapToSessionStart } from '../../domain/entries/entryTime';
import type { Session } from '../../domain/session/session';
import type { Timestamp } from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useServices } from '../../hooks/useServices';
import { applyDeviceUtcOffset } from '../../services/applyDeviceUtcOffset';
import type { BoundFieldProps } from './BoundFieldProps';
import { DateTimeField } from './DateTimeField';

interface EntryTimeFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values, Timestamp | null>,
  'label'
> {
  session: Session | null;
}

/** The `at` field of a form created by `useEntryForm`. */
export function EntryTimeField<Values extends FieldValues>({
  session,
  ...props
}: EntryTimeFieldProps<Values>) {
  const { clock } = useServices();
  const now = useCurrentTimestamp();
  const isNewEntry = useFormState({ control: props.control }).defaultValues?.sequence === 0;

  function adjustTime(at: Timestamp): Timestamp {
    if (session === null) return at;
    // A session across a clock change has two offsets; its time zone decides between them.
    const isInDeviceTimeZone = [session.startAt, session.endAt ?? session.startAt].every(
      (time) => applyDeviceUtcOffset(clock, time) === time,
    );
    return snapToSessionStart(
      isNewEntry && isInDeviceTimeZone ? applyDeviceUtcOffset(clock, at) : at,
      session,
    );
  }

  return (
    <DateTimeField
      {...props}
      label="Time"
      initialPickerTime={session?.startAt ?? now}
      adjustTime={adjustTime}
    />
  );
}
