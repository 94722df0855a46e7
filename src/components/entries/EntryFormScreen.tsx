import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { ENTRY_TABLE_NAMES, type EntryKind } from '../../domain/entries/timeline';
import type { SessionWithLocation } from '../../domain/session/session';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { EntryTimeField } from '../form/EntryTimeField';
import { ENTRY_KIND_APPEARANCES } from '../timeline/entryKinds';
import { FormScreen } from '../ui/FormScreen';
import { getEntryFormHeader } from './getEntryFormHeader';

interface EntryFormScreenProps<Values extends { at: Timestamp }> {
  form: DiaryForm<Values>;
  kind: EntryKind;
  session: SessionWithLocation | null;
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** Leaves the form after the delete; the default navigates back. */
  onDeleted?: () => void;
  children: ReactNode;
}

/** The FormScreen of a `useEntryForm` form, with its title, Delete button and Time field. */
export function EntryFormScreen<Values extends { at: Timestamp }>({
  form,
  kind,
  session,
  entryId,
  onDeleted,
  children,
}: EntryFormScreenProps<Values>) {
  const isNew = entryId === undefined;
  // Such an entry has no default time, so the form asks for it first.
  const isTimeFirst = isNew && session?.status === 'ended';
  const timeField = (
    <EntryTimeField
      control={form.control}
      name={'at' as FieldPathByValue<Values, Timestamp | null>}
      session={session}
    />
  );
  return (
    <FormScreen
      form={form}
      {...getEntryFormHeader(kind, isNew, session)}
      headerAction={
        !isNew && (
          <DeleteRowButton
            form={form}
            tableName={ENTRY_TABLE_NAMES[kind]}
            id={entryId}
            noun={ENTRY_KIND_APPEARANCES[kind].noun}
            onDeleted={onDeleted}
          />
        )
      }
    >
      {isTimeFirst && timeField}
      {children}
      {!isTimeFirst && timeField}
    </FormScreen>
  );
}
