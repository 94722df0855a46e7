import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openAnalysis, pressAndLoad, runDeferredQueries } from '../support/analysisScreen';
import { createAnalysisDiary } from '../support/createAnalysisDiary';
import { createTestServices } from '../support/createTestServices';
import { addHotspot } from '../support/factories';
import { pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let services, swim, addTimedSession, addTwoSessions;

beforeEach(() => {
  services = createTestServices();
  ({ swim, addTimedSession, addTwoSessions } = createAnalysisDiary(services.database));
});

it('updates the figures after a catch is logged', async () => {
  const session = addTimedSession(0, null);
  session.logCatches(1);
  await openAnalysis(services);
  await act(async () => router.navigate(`/entries/catch?sessionId=${session.id}`));
  await selectOption(/^Mirror/);
  await pressAndLoad('button', /^Save/);
  expect(screen.getByLabelText('Fish: 2')).toBeOnTheScreen();
});

describe('catch lists', () => {
  it.each(['Corn', '50%50 "mix" & C++ #1?'])('lists the catches of the bar "%s"', async (bait) => {
    addTwoSessions().first.logCatches(1, { bait, species: 'tench' });
    await openAnalysis(services);
    await pressAndLoad('button', `${bait}: 1 fish`);
    expect(screen.getByLabelText('Fish: 1')).toBeOnTheScreen();
    expect(screen.getByText('Tench')).toBeOnTheScreen();
  });

  it('lists the catches of a column from its screen reader action', async () => {
    addTwoSessions();
    await openAnalysis(services);
    await pressAndLoad('radio', 'Patterns');
    const chart = screen.getByRole('img', { name: /^Bite times/ });
    act(() => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: '7' } }));
    await runDeferredQueries();
    expect(screen.getByRole('heading', { name: '07:00–08:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Fish: 5')).toBeOnTheScreen();
  });

  it('opens the session of a catch listed from a record', async () => {
    const { second } = addTwoSessions();
    second.logCatches(1, { species: 'tench', weightKg: 3 });
    await openAnalysis(services);
    await pressAndLoad('radio', 'Records');
    await pressAndLoad('button', 'Tench: 3 kg, 3 May 2027, North Lake');
    await pressButton(/3 May 2027, 07:00/);
    expect(screen).toHavePathname(`/sessions/${second.id}`);
  });

  it.each(['catches', 'catches?request=%7Bbroken', 'compare?leftId=a&rightId=b'])(
    'shows the not-found screen for /findings/%s',
    (path) => {
      renderApp(services, `/findings/${path}`);
      expect(screen.getByText('Not found')).toBeOnTheScreen();
    },
  );
});

describe('comparison', () => {
  it('shows the latest two sessions side by side', async () => {
    const { first } = addTwoSessions();
    first.logEntry('feeding', 6, { quantityKg: 2.5 });
    first.logEntry('rig', 6, { rigName: 'Chod' });
    first.logEntry('rod', 6, { hotspotId: addHotspot(services.database, { swimId: swim.id }).id });
    first.logEntry('weather', 6, { airTempC: 14, pressureHpa: 1012, sky: 'rain' });
    first.logEntry('weather', 9, { airTempC: -2, pressureHpa: 1008, windDir: 'SW' });
    await openAnalysis(services);
    await pressButton('Compare sessions');
    for (const label of [
      'Duration: 12 h against 6 h',
      'Fish: 3 against 2',
      'Weight: 30 kg against 14 kg',
      'Feed: 2.5 kg against –',
      'Baits, second session: Tiger nut, 2 fish',
      'Rigs, first session: Chod, 0 fish; Not recorded, 3 fish',
      'Spots, first session: Gravel bar, 0 fish; Not recorded, 3 fish',
      'Weather, first session: Rain; Wind SW; Air -2 to 14 °C; 1012 to 1008 hPa',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the wind strengths of a session as a range', async () => {
    const { first } = addTwoSessions();
    first.logEntry('weather', 6, { windDir: 'W', windStrength: 'strong' });
    first.logEntry('weather', 7, { windStrength: 'light' });
    first.logEntry('weather', 8, { windStrength: 'moderate' });
    await openAnalysis(services);
    await pressButton('Compare sessions');
    expect(screen.getByText('Wind W, light to strong')).toBeOnTheScreen();
  });

  it('replaces one side with a chosen session', async () => {
    addTwoSessions();
    addTimedSession(100, 104);
    await openAnalysis(services);
    await pressButton('Compare sessions');
    await pressButton('Change session: 3 May 2027, Peg 4');
    await pressAndLoad('radio', /1 May 2027/);
    expect(screen.getByLabelText('Fish: 3 against 0')).toBeOnTheScreen();
  });
});
