import { addMilliseconds } from '../../src/domain/time/timestamp';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from './createTestServices';
import { addReading, addSwim } from './factories';
import { renderApp } from './renderApp';

/** Opens Cast entry on a new swim that has `readings`, then advances the clock by `elapsedMs`. */
export function renderCastEntry({
  swim = {},
  readings = [],
  settings = {},
  elapsedMs = 1000,
} = {}) {
  const services = createTestServices();
  const swimId = addSwim(services.database, swim).id;
  for (const values of readings) addReading(services.database, { swimId, ...values });
  saveSettings(services.database, settings);
  renderApp(services, `/swims/${swimId}/casts`);
  services.clock.setTimestamp(addMilliseconds(services.clock.getTimestamp(), elapsedMs));
  return { ...services, swimId };
}
