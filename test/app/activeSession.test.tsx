import { screen } from '@testing-library/react-native';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { addEntry, addHotspot, addSession } from '../support/factories';
import { advanceTimers, enterText, pressButton, selectOption } from '../support/interactions';
import { listRerenderedTexts } from '../support/listRerenderedTexts';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

const TALLIED_FISH = { kind: 'catch', species: 'bream', isTallied: true, rodNo: 1 };
const CAST = { kind: 'rod', type: 'cast' };

let services;

beforeEach(() => {
  services = createTestServices();
});

/** The swim has one hotspot, with the id `bar`. */
function renderSession(entries = [], sessionValues = {}) {
  const { id: sessionId, swimId } = addSession(services.database, { id: 'trip', ...sessionValues });
  addHotspot(services.database, { id: 'bar', swimId });
  for (const { kind, ...values } of entries) {
    addEntry(services.database, kind, { sessionId, ...values });
  }
  renderApp(services, '/session');
}

describe('the hero', () => {
  it('shows the fish count, total weight and heaviest fish', () => {
    renderSession([
      { kind: 'catch', weightKg: 12.5 },
      { kind: 'catch', weightKg: 8 },
    ]);
    const stats = screen.getAllByLabelText(/^(Fish|Total|Heaviest): /);
    expect(stats.map(({ props }) => props['aria-label'])).toEqual([
      'Fish: 2',
      'Total: 20.5 kg',
      'Heaviest: 12.5 kg',
    ]);
  });

  it('shows the latest pressure with its trend arrow', () => {
    renderSession([
      { kind: 'weather', pressureHpa: 1012, at: '2027-06-01T06:00:00+02:00' },
      { kind: 'weather', pressureHpa: 1008 },
    ]);
    expect(screen.getByText(/^1008 ↘/)).toBeOnTheScreen();
  });

  it('opens the map of the swim', async () => {
    renderSession();
    await pressButton('Open the map of Peg 4, North Lake');
    expect(screen).toHavePathname(`/swims/${listRows(services.database, 'swims')[0].id}`);
  });

  it('switches to feeder, which adds the cast clock', async () => {
    renderSession();
    await pressButton('Style of fishing: Carp');
    await selectOption('Feeder');
    expect(screen.getByRole('button', { name: /^Cast: / })).toBeOnTheScreen();
  });
});

describe('the timer', () => {
  it('re-renders only itself on a tick', async () => {
    renderSession([{ kind: 'catch' }, { kind: 'feeding' }]);
    services.clock.setTimestamp('2027-06-01T15:00:01+02:00');
    expect(await listRerenderedTexts(() => advanceTimers(1000))).toEqual(['09:00:01']);
  });

  it('counts the time during which the app was closed, after a restart', () => {
    renderSession();
    screen.unmount();
    services.clock.setTimestamp('2027-06-01T20:30:00+02:00');
    renderApp(services, '/session');
    expect(screen.getByRole('timer')).toHaveTextContent('14:30:00');
  });

  it('continues past 24 hours on a week-long trip', () => {
    renderSession([], { startAt: '2027-05-25T14:00:00+02:00' });
    expect(screen.getByRole('timer')).toHaveTextContent('169:00:00');
  });

  it('counts the extra hour of a clock change', () => {
    services.clock.setTimestamp('2027-10-31T08:00:00Z');
    renderSession([], { startAt: '2027-10-30T20:00:00+01:00' });
    expect(screen.getByRole('timer')).toHaveTextContent('13:00:00');
  });
});

describe('the timeline', () => {
  it.each([
    ['catch', { rodNo: 1 }, 'Mirror carp', '09:00 · Rod 1 · released'],
    ['feeding', { hotspotId: 'bar', quantityKg: 2.5 }, 'Spomb', '09:00 · Gravel bar · 2.5 kg'],
    ['rig', {}, 'Ronnie', '09:00 · Rod 1'],
    ['bait', { rodNo: 2, size: '15 mm' }, 'Boilie, 15 mm', '09:00 · Rod 2'],
    ['weather', { sky: 'rain', airTempC: -2 }, 'Rain', '09:00 · -2 °C'],
    ['idea', {}, 'Try the margin', '09:00'],
    ['rod', { type: 'lost_fish', note: 'Hook pull' }, 'Lost fish', '09:00 · Rod 1 Hook pull'],
  ])('shows a row for kind %s', (kind, values, expectedTitle, expectedSubtitle) => {
    renderSession([{ kind, ...values }]);
    const row = screen.getByRole('button', { name: expectedSubtitle });
    expect(row).toHaveTextContent(expectedTitle, { exact: false });
  });

  it('shows the note of a catch in its row', () => {
    renderSession([{ kind: 'catch', note: 'Slow take' }]);
    expect(screen.getByRole('button', { name: 'Slow take' })).toHaveTextContent(/Mirror carp/);
  });

  it('shows what changed on a rig', () => {
    renderSession([20, 12].map((hooklinkLengthCm) => ({ kind: 'rig', hooklinkLengthCm })));
    expect(screen.getByText('09:00 · Rod 1 · Hooklink 20 → 12 cm')).toBeOnTheScreen();
  });

  it('marks only the personal best', () => {
    renderSession([12.5, 8].map((weightKg) => ({ kind: 'catch', weightKg })));
    expect(screen.getByRole('button', { name: 'Personal best' })).toHaveTextContent(/12.5 kg/);
  });

  it('shows feed in the weight unit', () => {
    saveSettings(services.database, { weightUnit: 'lb' });
    renderSession([{ kind: 'feeding', quantityKg: 2.5 }]);
    expect(screen.getByText('09:00 · 5.5 lb')).toBeOnTheScreen();
  });

  it('groups a week-long trip by day, newest first', () => {
    const dates = ['2027-05-25', '2027-05-31', '2027-06-01'];
    const entries = dates.map((date) => ({ kind: 'idea', at: `${date}T09:00:00+02:00` }));
    renderSession(entries, { startAt: '2027-05-25T06:00:00+02:00' });
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings.slice(-3)).toEqual(['Today', 'Yesterday', 'Tue 25 May']);
  });

  it('changes Today to Yesterday at midnight', async () => {
    renderSession([{ kind: 'idea' }]);
    services.clock.setTimestamp('2027-06-02T00:00:00+02:00');
    await advanceTimers(60_000);
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long timeline', () => {
    renderSession(Array(100).fill({ kind: 'idea' }));
    expect(screen.getAllByText('Try the margin').length).toBeLessThan(20);
  });

  it('edits an entry on a tap, and shows the change', async () => {
    renderSession([{ kind: 'catch', weightKg: 12.5 }]);
    await pressButton('Mirror carp');
    await enterText('Weight', '13');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Mirror carp' })).toHaveTextContent(/13 kg/);
  });

  it('shows a gallery photo when the camera is denied (acceptance check 7)', async () => {
    services.photoPicker.statusBySource.camera = 'denied';
    renderSession();
    await pressButton('Add catch');
    await pressButton('Camera');
    expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
    await pressButton('Gallery');
    await selectOption('Mirror carp');
    await enterText('Weight', '12.5');
    await pressButton('Save');

    const row = screen.getByRole('button', { name: '15:00 · released' });
    expect(row).toHaveTextContent(/12.5 kg/);
    expect(row).toContainElement(screen.getByRole('img', { name: 'Photo of Mirror carp' }));
  });
});

describe('a feeder session', () => {
  it('expands a run into its entries', async () => {
    renderSession([CAST, TALLIED_FISH, CAST, TALLIED_FISH], { discipline: 'feeder' });
    expect(screen.queryByText('Not weighed')).toBeNull();
    await pressButton('2 fish, 1 recast');
    expect(screen.getAllByText('Not weighed')).toHaveLength(2);
  });

  it('re-renders one timeline row on a tally tap, with 80 fish and 80 recasts', async () => {
    const run = Array(40).fill([TALLIED_FISH, CAST]).flat();
    renderSession([CAST, ...run, { kind: 'feeding' }, ...run], { discipline: 'feeder' });
    const texts = await listRerenderedTexts(() => pressButton(/^Tally bream/i));
    expect(texts.filter((text) => text.startsWith('09:00'))).toEqual(['09:00–15:00 · 41 bream']);
  });
});

describe('navigation', () => {
  it.each(['feeding', 'rig', 'bait', 'weather', 'idea', 'catch'])(
    'opens the %s form from its quick-add button',
    async (kind) => {
      renderSession();
      await pressButton(`Add ${kind}`);
      expect(screen).toHavePathnameWithParams(`/entries/${kind}?sessionId=trip`);
    },
  );

  it.each([
    ['Edit session', '/sessions/trip/edit'],
    ['Match', '/sessions/trip/match'],
    ['Weigh-in', '/sessions/trip/weigh-in'],
    ['Rig box', '/rigs'],
    ['Ideas', '/ideas'],
    ['Totals and photos', '/sessions/trip'],
    ['Past sessions', '/sessions'],
  ])('opens "%s" from the menu', async (label, expectedPathname) => {
    renderSession();
    await pressButton('Session menu');
    await pressButton(label);
    expect(screen).toHavePathname(expectedPathname);
  });
});
