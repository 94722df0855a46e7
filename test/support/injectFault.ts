import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import { createStores } from '../../src/store/createStores';

const OPERATION_NAMES_BY_SERVICE = {
  database: ['execSync', 'runSync', 'getAllSync'],
  archiver: ['zipDirectory', 'listEntries', 'unzipArchive'],
  fileStore: [
    'createDirectory',
    'listDirectory',
    'deleteDirectory',
    'copyFile',
    'moveFile',
    'deleteFile',
    'readText',
    'appendText',
  ],
};

/** `error` fails one operation. `crash` also fails every later one, as a killed process would. */
export const FAULT_MODES = ['error', 'crash'];

/** Makes the file or database operation of `services` at the zero-based `faultIndex` fail. */
export function injectFault(services, faultIndex, faultMode = 'error') {
  const spies = [];
  let operationCount = 0;

  for (const [serviceName, operationNames] of Object.entries(OPERATION_NAMES_BY_SERVICE)) {
    const service = services[serviceName];
    for (const operationName of operationNames) {
      const runOperation = service[operationName].bind(service);
      const spy = jest.spyOn(service, operationName).mockImplementation((...parameters) => {
        const index = operationCount++;
        const isFaulty = faultMode === 'crash' ? index >= faultIndex : index === faultIndex;
        if (!isFaulty) return runOperation(...parameters);
        const error = new Error(`Injected fault in ${serviceName}.${operationName} at ${index}`);
        if (serviceName === 'database') throw error;
        return Promise.reject(error);
      });
      spies.push(spy);
    }
  }

  return {
    hasTriggered: () => operationCount > faultIndex,
    removeFault: () => spies.forEach((spy) => spy.mockRestore()),
  };
}

/** Does what a new process does: SQLite rolls back an open transaction, then the app starts. */
async function restartApp(services) {
  // A savepoint opens a transaction when none is open, so that ROLLBACK is always valid.
  services.database.execSync('SAVEPOINT restart; ROLLBACK');
  migrateDatabase(services.database);
  await createStores(services).photoStore.deleteUnreferencedPhotos();
}

/**
 * Fails each operation of `runScenario(services, stores)` in turn, on new services from
 * `createServices()`, and restarts the app. Returns the restarted services of every run; the last
 * run is the one that completed without a fault.
 */
export async function runWithEachFault(createServices, runScenario, faultMode = 'error') {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const restartedServices = [];
  for (let faultIndex = 0, hasTriggered = true; hasTriggered; faultIndex++) {
    const services = await createServices();
    const stores = createStores(services);
    const fault = injectFault(services, faultIndex, faultMode);
    try {
      await runScenario(services, stores);
    } catch (error) {
      if (!fault.hasTriggered()) throw error;
    }
    hasTriggered = fault.hasTriggered();
    fault.removeFault();
    await restartApp(services);
    restartedServices.push(services);
  }
  warnSpy.mockRestore();
  return restartedServices;
}
