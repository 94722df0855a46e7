import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { addVenue } from '../support/factories';
import { pressButton } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
  addVenue(services.database);
  jest.spyOn(console, 'warn').mockImplementation();
});

it('leads from an unknown route to the Venues tab', async () => {
  renderApp(services, '/no-such-route');
  await pressButton('Go to venues');
  expect(screen.getByText('North Lake')).toBeOnTheScreen();
});

it('retries a database that failed to open', async () => {
  jest.spyOn(services.database, 'getAllSync').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  renderApp(services);
  expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByText('North Lake')).toBeOnTheScreen();
});

it('asks for an update and keeps the rows when user_version is newer', () => {
  services.database.execSync('PRAGMA user_version = 2');
  renderApp(services);
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(listRows(services.database, 'venues')).toHaveLength(1);
});

it('recovers from a render error through the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  renderApp(services);
  const createId = jest.spyOn(services, 'createId').mockImplementation(() => {
    throw new Error('createId failed');
  });
  await pressButton('Add venue');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  createId.mockRestore();
  await pressButton('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
