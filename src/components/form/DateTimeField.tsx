import { useController, type FieldValues } from 'react-hook-form';

import {
  getWallClockTime,
  replaceWallClockTime,
  type Timestamp,
  type WallClockTime,
} from '../../domain/time/timestamp';
import { Field } from '../ui/Field';
import type { BoundFieldProps } from './BoundFieldProps';
import { DateTimeInput } from './DateTimeInput';

interface DateTimeFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  Timestamp | null
> {
  /** Gives the picker's first position and the UTC offset while the value is null. */
  initialPickerTime: Timestamp;
  /** Maps the picked timestamp to the one to store. */
  adjustTime?: (timestamp: Timestamp) => Timestamp;
}

/** Edits the wall-clock time of a timestamp and keeps its UTC offset. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  initialPickerTime,
  adjustTime,
}: DateTimeFieldProps<Values>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const timestamp: Timestamp | null = value;
  const wallClockTime = timestamp === null ? null : getWallClockTime(timestamp);

  function changeTime(nextWallClockTime: WallClockTime) {
    // Confirming the same minute must not reset the stored seconds.
    if (nextWallClockTime === wallClockTime) return;
    const nextTimestamp = replaceWallClockTime(timestamp ?? initialPickerTime, nextWallClockTime);
    onChange(adjustTime ? adjustTime(nextTimestamp) : nextTimestamp);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput
        label={label}
        mode="datetime"
        value={wallClockTime}
        initialPickerValue={getWallClockTime(initialPickerTime)}
        onChange={changeTime}
      />
    </Field>
  );
}
