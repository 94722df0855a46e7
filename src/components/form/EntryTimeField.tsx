import type { FieldValues } from 'react-hook-form';

import { snapToSessionStart } from '../../domain/entries/entryTime';
import type { Session } from '../../domain/session/session';
import type { Timestamp } from '../../domain/time/timestamp';
import { useServices } from '../../hooks/useServices';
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
  return (
    <DateTimeField
      {...props}
      label="Time"
      initialPickerTime={session?.startAt ?? clock.getTimestamp()}
      adjustTime={(at) => (session ? snapToSessionStart(at, session) : at)}
    />
  );
}
