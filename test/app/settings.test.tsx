import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { getSettings, saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addSession } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('Settings', () => {
  it('shows a 12.5 kg catch as 27.6 lb after switching to lb (acceptance check 8)', async () => {
    addEntry(services.database, 'catch', { weightKg: 12.5 });
    renderApp(services, '/session');

    await openTab('Settings');
    await pressButton('Weight: kg');
    await selectOption(/Pounds, as in/);
    await openTab('Session');

    expect(screen.getByRole('button', { name: /Mirror carp/ })).toHaveTextContent(/27\.6 lb/);
  });

  it.each([
    ['Depth and distance: m', /Feet/, { lengthUnit: 'ft' }],
    ['Appearance: Dark', /Follows your phone/, { appearance: 'system' }],
    ['Map opens in: 3D', /From above/, { initialMapView: '2d' }],
  ])('saves a choice in the row "%s"', async (rowName, optionName, expectedSettings) => {
    renderApp(services, '/settings');
    await pressButton(rowName);
    await selectOption(optionName);
    expect(getSettings(services.database)).toMatchObject(expectedSettings);
  });

  it('applies the light appearance at once', async () => {
    renderApp(services, '/settings');
    await pressButton('Appearance: Dark');
    await selectOption(/Light/);
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#0A1A2A' });
  });

  it('saves the left-handed layout', async () => {
    renderApp(services, '/settings');
    await pressControl('switch', 'Left-handed layout');
    expect(getSettings(services.database).isLeftHanded).toBe(true);
  });

  it('saves a default wrap length typed with a decimal comma', async () => {
    renderApp(services, '/settings');
    await pressButton('Default wrap length: 3.6 m');
    await enterText('Wrap length', '3,9');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Default wrap length: 3.9 m' })).toBeOnTheScreen();
  });

  it('keeps the old value and shows the error when a save fails', async () => {
    renderApp(services, '/settings');
    fillDisk(services.database);
    await pressControl('switch', 'Left-handed layout');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Left-handed layout' })).not.toBeChecked();
  });

  it('counts every session before the first export', () => {
    addSession(services.database);
    renderApp(services, '/settings');
    expect(screen.getByText('1 session is only on this phone')).toBeOnTheScreen();
  });

  it('shows the date of the last export and the number of newer sessions', () => {
    for (const day of ['01', '15', '22']) {
      addSession(services.database, {
        startAt: `2027-05-${day}T06:00:00Z`,
        endAt: `2027-05-${day}T18:00:00Z`,
      });
    }
    saveSettings(services.database, { lastExportAt: '2027-05-10T20:00:00+02:00' });
    renderApp(services, '/settings');
    expect(screen.getByText('10 May 2027')).toBeOnTheScreen();
    expect(screen.getByText('2 sessions are newer')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version of package.json', async () => {
    renderApp(services, '/settings');
    await pressButton(/About Markerline/);
    expect(screen.getByText(`Version ${version}`, { exact: false })).toBeOnTheScreen();
  });

  it('states that the app sends nothing', () => {
    renderApp(services, '/about');
    expect(screen.getByText(/Markerline itself sends nothing anywhere/)).toBeOnTheScreen();
  });

  it('opens the fish care advice', async () => {
    renderApp(services, '/about');
    await pressButton(/Fish care/);
    expect(screen.getByText('Keep it wet')).toBeOnTheScreen();
  });

  it('opens the licence text of a library', async () => {
    renderApp(services, '/about');
    await pressButton(/Open-source licences/);
    await pressButton('@expo/vector-icons, MIT');
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
