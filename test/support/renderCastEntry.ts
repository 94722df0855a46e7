import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from './createTestServices';
import { addReading, addSwim } from './factories';
import { renderApp } from './renderApp';

/** Opens Cast entry on a new swim that has `readings`. */
export function renderCastEntry({ swim = {}, readings = [], settings = {} } = {}) {
  const services = createTestServices();
  const swimId = addSwim(services.database, swim).id;
  for (const values of readings) addReading(services.database, { swimId, ...values });
  saveSettings(services.database, settings);
  renderApp(services, `/swims/${swimId}/casts`);
  return { ...services, swimId };
}
