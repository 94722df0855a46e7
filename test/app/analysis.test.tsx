import { screen } from '@testing-library/react-native';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { openAnalysis, pressAndLoad } from '../support/analysisScreen';
import { createAnalysisDiary } from '../support/createAnalysisDiary';
import { createTestServices } from '../support/createTestServices';
import { addSwim, addVenue } from '../support/factories';
import { pickDateTime, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let services, addTimedSession, addTwoSessions;

beforeEach(() => {
  services = createTestServices();
  ({ addTimedSession, addTwoSessions } = createAnalysisDiary(services.database));
});

async function selectFilter(title, option) {
  await pressButton(new RegExp(`^${title}: `));
  await pressAndLoad('radio', option);
}

describe('overview', () => {
  it('charts both baits and names the one with more catches (acceptance check 9)', async () => {
    addTwoSessions();
    await openAnalysis(services);
    expect(screen.getByLabelText('Boilie: 3 fish')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tiger nut: 2 fish')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best bait: Boilie, 3 of 5 fish')).toBeOnTheScreen();
  });

  it('opens with a loading state before the figures are computed', () => {
    addTwoSessions();
    renderApp(services, '/analysis');
    expect(screen.getByText('Reading your diary…')).toBeOnTheScreen();
  });

  it('shows the empty state when nothing has been caught', async () => {
    await openAnalysis(services);
    expect(screen.getByText('No catches in this period')).toBeOnTheScreen();
  });

  it('shows an only fish of 6 oz as the heaviest', async () => {
    saveSettings(services.database, { weightUnit: 'lb_oz' });
    addTimedSession(0, 8).logCatches(1, { species: 'roach', weightKg: 0.17 });
    await openAnalysis(services);
    expect(screen.getByLabelText('Heaviest: 6 oz')).toBeOnTheScreen();
  });

  it('names all tied baits', async () => {
    addTwoSessions().second.logCatches(1, { bait: 'Tiger nut' });
    await openAnalysis(services);
    expect(
      screen.getByLabelText('Best bait: Boilie, Tiger nut, 3 of 6 fish each'),
    ).toBeOnTheScreen();
  });

  it('says what to log for each chart without data', async () => {
    addTimedSession(0, 8).logCatches(1);
    await openAnalysis(services);
    for (const hint of [/^Add the bait/, /^Mark hotspots/, /^Log the air pressure/]) {
      expect(screen.getByText(hint)).toBeOnTheScreen();
    }
  });

  it('pages back to the sessions before the latest twelve', async () => {
    for (let day = 0; day < 13; day++) addTimedSession(day * 24, day * 24 + 8).logCatches(1);
    await openAnalysis(services);
    expect(screen.getByText('2 May – 13 May 2027')).toBeOnTheScreen();
    await pressButton('Earlier sessions');
    expect(screen.getByText('1 May – 12 May 2027')).toBeOnTheScreen();
  });

  it('shows the baits after the first six on request', async () => {
    const session = addTimedSession(0, 8);
    for (const letter of 'ABCDEFGH') session.logCatches(1, { bait: `Bait ${letter}` });
    await openAnalysis(services);
    await pressButton('Show 2 more');
    expect(screen.getByLabelText('Bait H: 1 fish')).toBeOnTheScreen();
  });

  it.each([
    [4, 12, 'Corn: 3.3 fish per 10 rod-hours, 4 fish in 12 rod-hours · small sample'],
    [5, 96, 'Corn: 0.52 fish per 10 rod-hours, 5 fish in 96 rod-hours'],
  ])(
    'shows the rate and sample of %d fish in %d rod-hours',
    async (fishCount, hours, expectedLabel) => {
      const session = addTimedSession(0, hours);
      session.logEntry('bait', 0, { rodNo: 1, bait: 'Corn' });
      session.logEntry('rod', 0, { rodNo: 1 });
      session.logCatches(fishCount, { rodNo: 1 });
      await openAnalysis(services);
      await pressAndLoad('radio', 'Per 10 rod-hours by bait');
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('shows the fish per hour of a pressure trend', async () => {
    const { first } = addTwoSessions();
    first.logEntry('weather', 6, { pressureHpa: 1012 });
    first.logEntry('weather', 9, { pressureHpa: 1010 });
    await openAnalysis(services);
    expect(
      screen.getByLabelText(/^Falling: 0.50 fish per hour, 3 fish in 6 hours/),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 catches had no pressure data.')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('filters by venue', async () => {
    const venue = addVenue(services.database, { name: 'Mill Pit' });
    addTwoSessions({ swimId: addSwim(services.database, { venueId: venue.id }).id });
    await openAnalysis(services);
    await selectFilter('Venue', 'Mill Pit');
    expect(screen.getByLabelText('Best bait: Tiger nut, 2 of 2 fish')).toBeOnTheScreen();
  });

  it('filters by discipline when the diary has both', async () => {
    addTwoSessions({ discipline: 'feeder' });
    await openAnalysis(services);
    await selectFilter('Style', 'Feeder');
    expect(screen.getByLabelText('Fish: 2')).toBeOnTheScreen();
  });

  it('has no discipline filter when the diary has one discipline', async () => {
    addTwoSessions();
    await openAnalysis(services);
    expect(screen.queryByLabelText(/^Style: /)).toBeNull();
  });

  it('filters by custom dates', async () => {
    addTwoSessions();
    await openAnalysis(services);
    await selectFilter('Period', 'Choose dates…');
    await pickDateTime('First day', '2027-05-03T12:00');
    await pressAndLoad('button', 'Show these dates');
    expect(screen.getByLabelText('Fish: 2')).toBeOnTheScreen();
  });

  it('rejects a last day before the first', async () => {
    await openAnalysis(services);
    await selectFilter('Period', 'Choose dates…');
    await pickDateTime('Last day', '2027-05-03T12:00');
    expect(screen.getByText('The last day cannot be before the first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });

  it('clears the filters from an empty period', async () => {
    addTwoSessions();
    await openAnalysis(services);
    await selectFilter('Period', 'Today');
    await pressAndLoad('button', 'Clear filters');
    expect(screen.getByLabelText('Fish: 5')).toBeOnTheScreen();
  });
});
