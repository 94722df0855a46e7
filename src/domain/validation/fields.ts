import { boolean, number, string } from 'yup';

import type { Range } from '../numbers/range';
import { isTimestamp } from '../time/timestamp';

// Field builders for the entity schemas. An absent optional value is null, as in SQLite.
// Forms show the messages to the angler.

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export function defineId() {
  return string().required();
}

export function defineOptionalId() {
  return string().min(1).nullable().default(null);
}

function defineTrimmedText(maxLength: number) {
  return string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export function defineText(requiredMessage: string, maxLength = MAX_NAME_LENGTH) {
  return defineTrimmedText(maxLength).required(requiredMessage);
}

export function defineOptionalText(maxLength = MAX_NAME_LENGTH) {
  return defineTrimmedText(maxLength)
    .transform((text: string | null) => (text === '' ? null : text))
    .nullable()
    .default(null);
}

export function defineNote() {
  return defineOptionalText(MAX_NOTE_LENGTH);
}

function defineBoundedNumber(range: Range) {
  return number().typeError('Enter one number').min(range.min).max(range.max);
}

export function defineNumber(range: Range) {
  return defineBoundedNumber(range).required('Enter a number');
}

export function defineOptionalNumber(range: Range) {
  return defineBoundedNumber(range).nullable().default(null);
}

const INTEGER_MESSAGE = 'Enter a whole number';

export function defineInteger(range: Range) {
  return defineNumber(range).integer(INTEGER_MESSAGE);
}

export function defineOptionalInteger(range: Range) {
  return defineOptionalNumber(range).integer(INTEGER_MESSAGE);
}

export function defineEnum<Value extends string>(values: readonly Value[]) {
  return string().oneOf(values).required('Choose one');
}

export function defineOptionalEnum<Value extends string>(values: readonly Value[]) {
  return string().oneOf(values).nullable().default(null);
}

export function defineBoolean(defaultValue: boolean) {
  return boolean().required().default(defaultValue);
}

function defineTimestampFormat() {
  return string().test(
    'timestamp',
    'This is not a valid date and time',
    (text) => text === null || text === undefined || isTimestamp(text),
  );
}

export function defineTimestamp() {
  return defineTimestampFormat().required('Choose the time');
}

export function defineOptionalTimestamp() {
  return defineTimestampFormat().nullable().default(null);
}
