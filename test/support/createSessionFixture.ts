import { createTestServices } from './createTestServices';
import { addEntry, addSession } from './factories';

/** Test services with one session, and `addSessionEntry` bound to it. */
export function createSessionFixture(sessionValues = {}) {
  const services = createTestServices();
  const { database } = services;
  const { id: sessionId, swimId } = addSession(database, sessionValues);
  const addSessionEntry = (kind, values = {}) => addEntry(database, kind, { sessionId, ...values });
  return { services, database, sessionId, swimId, addSessionEntry };
}
