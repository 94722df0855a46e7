import type { Session } from '../../domain/session/session';
import { useStores } from '../../hooks/useStores';
import { saveRow } from '../../services/database/rows';

/** The returned function commits `fields` and keeps the other values of `session`. */
export function useSaveSessionFields(session: Session): (fields: Partial<Session>) => void {
  const { writeDiary } = useStores();
  return (fields) =>
    writeDiary((database) => saveRow(database, 'sessions', { ...session, ...fields }));
}
