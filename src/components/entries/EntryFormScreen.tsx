import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { ENTRY_TABLE_NAMES, type EntryKind } from '../../domain/entries/timeline';
import type { SessionWithLocation } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { EntryTimeField } from '../form/EntryTimeField';
import { FormScreen } from '../ui/FormScreen';

interface EntryFormScreenProps<Values extends { at: Timestamp }> {
  form: DiaryForm<Values>;
  kind: EntryKind;
  /** What the angler calls the entry: "catch". */
  noun: string;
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
  noun,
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
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      subtitle={joinParts([session?.venueName, session?.swimName])}
      headerAction={
        !isNew && (
          <DeleteRowButton
            form={form}
            tableName={ENTRY_TABLE_NAMES[kind]}
            id={entryId}
            noun={noun}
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
