import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ROD_NUMBERS } from '../../domain/entries/entryFields';
import { ENTRY_TABLE_NAMES, type EntryKind, type EntryOfKind } from '../../domain/entries/timeline';
import type { SessionWithLocation } from '../../domain/session/session';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useRetainedRow } from '../../hooks/useRetainedRow';
import { useRow } from '../../hooks/useRow';
import { findSession } from '../../services/database/sessionRepository';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DeferredContent } from '../ui/DeferredContent';
import { FormSkeleton } from '../ui/FormSkeleton';
import { getEntryFormHeader } from './getEntryFormHeader';

export interface EntryFormProps<Kind extends EntryKind> {
  session: SessionWithLocation;
  /** Null for a new entry. */
  entry: EntryOfKind<Kind> | null;
  /** The rod to preselect for a new entry. */
  rodNo: number | null;
}

interface EntryRouteProps<Kind extends EntryKind> {
  kind: Kind;
  renderForm: (props: EntryFormProps<Kind>) => ReactNode;
}

/** Resolves the parameters of `openEntryForm` for a form whose entry requires a session. */
export function EntryRoute<Kind extends EntryKind>({ kind, renderForm }: EntryRouteProps<Kind>) {
  const params = useLocalSearchParams<{ entryId?: string; sessionId?: string; rodNo?: string }>();
  const entry = useRetainedRow(useRow(ENTRY_TABLE_NAMES[kind], params.entryId));
  const session = useDiaryQuery(findSession, entry?.sessionId ?? params.sessionId);
  if (!session) return <NotFoundScreen />;
  const rodNo = ROD_NUMBERS.find((candidate) => String(candidate) === params.rodNo) ?? null;
  const header = getEntryFormHeader(kind, entry === null, session);
  return (
    <DeferredContent fallback={<FormSkeleton {...header} />}>
      {renderForm({ session, entry, rodNo })}
    </DeferredContent>
  );
}
