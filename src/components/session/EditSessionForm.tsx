import type { Timeline } from '../../domain/entries/timeline';
import { createSessionFormSchema } from '../../domain/session/createSessionFormSchema';
import { listPhotographedCatches } from '../../domain/session/listPhotographedCatches';
import type { SessionWithLocation } from '../../domain/session/session';
import { getValidMatchStartAt, snapToLastEntry } from '../../domain/session/sessionTimes';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { openSessionTab } from '../../hooks/openSessionTab';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimeline } from '../../services/database/entryRepository';
import { saveRow } from '../../services/database/rows';
import { DeleteRowButton } from '../form/DeleteRowButton';
import { FormScreen } from '../ui/FormScreen';
import { SessionFields } from './SessionFields';

function getDeleteMessage(timeline: Timeline): string {
  if (timeline.length === 0) return 'It has no entries. This cannot be undone.';
  const photoCount = listPhotographedCatches(timeline).length;
  const contents = joinParts(
    [
      formatCount(timeline.length, 'entry', 'entries'),
      photoCount > 0 && formatCount(photoCount, 'photo'),
    ],
    ' and ',
  );
  return `Its ${contents} will be deleted too. This cannot be undone.`;
}

export function EditSessionForm({ session }: { session: SessionWithLocation }) {
  const { clock } = useServices();
  const { writeDiary } = useStores();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const form = useDiaryForm({
    schema: createSessionFormSchema(session.status, timeline, clock.getTimestamp),
    initialValues: session,
    onSave(values) {
      const editedSession = { ...session, ...values };
      const matchStartAt = getValidMatchStartAt(editedSession);
      writeDiary((database) => saveRow(database, 'sessions', { ...editedSession, matchStartAt }));
    },
  });
  return (
    <FormScreen
      form={form}
      title="Edit session"
      subtitle={joinParts([session.venueName, session.swimName])}
      headerAction={
        <DeleteRowButton
          form={form}
          tableName="sessions"
          id={session.id}
          noun="session"
          getMessage={() => getDeleteMessage(timeline)}
          onDeleted={openSessionTab}
        />
      }
    >
      <SessionFields
        control={form.control}
        hasEnd={session.status === 'ended'}
        adjustEndTime={(endAt) => snapToLastEntry(endAt, timeline)}
      />
    </FormScreen>
  );
}
