import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { openDatabaseSync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';

import { createDeviceDatabase } from '../../src/services/device/createDeviceDatabase';
import { openTestDatabase } from '../support/createTestDatabase';
import { advanceTimers, enterText, pressButton } from '../support/interactions';
import { listRows } from '../support/listRows';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Metro provides require.context. Each Jest module has its own require, which inherits from here.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('src/app');
  try {
    jest.requireActual('../../index');
  } finally {
    delete requirePrototype.context;
  }
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getRootComponent();
}

it('starts from the phone entry and saves a venue through expo-sqlite', async () => {
  jest.useFakeTimers();
  const connection = openTestDatabase();
  openDatabaseSync.mockReturnValue(connection);
  const Root = loadRootComponent();

  render(<Root />);
  await advanceTimers(100);
  await pressButton('Add your first venue');
  await enterText('Name', 'North Lake');
  await pressButton('Save');

  expect(screen.getByText('North Lake')).toBeOnTheScreen();
  expect(listRows(connection, 'venues')).toMatchObject([{ name: 'North Lake' }]);
});

it('opens the device database again after a failure', () => {
  openDatabaseSync.mockReturnValue(openTestDatabase()).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const database = createDeviceDatabase();
  expect(() => database.execSync('SELECT 1')).toThrow('unable to open');
  expect(database.getAllSync('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});
