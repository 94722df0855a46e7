import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';

import { saveRow } from '../../src/services/database/rows';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { addEntry, addSession } from '../support/factories';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { getTestTimestamp } from '../support/testTimes';

const BEST_TWO = { matchDurationMinutes: 720, matchScoring: 'best_fish', matchBestFishCount: 2 };

let services;

beforeEach(() => {
  services = createTestServices();
});

const getSession = () => listRows(services.database, 'sessions')[0];

/** The session starts at 06:00, nine hours before TEST_NOW. Returns its URL. */
function addSessionWithFish(sessionValues = {}, weightsKg = []) {
  const sessionId = addSession(services.database, sessionValues).id;
  for (const weightKg of weightsKg) addEntry(services.database, 'catch', { sessionId, weightKg });
  return `/sessions/${sessionId}`;
}

describe('match form', () => {
  it('defaults to five hours by total weight in a feeder session', async () => {
    renderApp(services, `${addSessionWithFish({ discipline: 'feeder' })}/match`);
    await pressButton('Save');
    expect(getSession()).toMatchObject({ matchDurationMinutes: 300, matchScoring: 'total_weight' });
  });

  it('saves a typed duration', async () => {
    renderApp(services, `${addSessionWithFish()}/match`);
    await enterText('Duration, h', '4');
    await enterText('Duration, min', '30');
    await pressButton('Save');
    expect(getSession().matchDurationMinutes).toBe(270);
  });

  it('saves the number of scoring fish', async () => {
    renderApp(services, `${addSessionWithFish({ discipline: 'feeder' })}/match`);
    await selectOption('Best fish');
    await pressButton('Increase fish that count');
    await pressButton('Save');
    expect(getSession()).toMatchObject({ matchScoring: 'best_fish', matchBestFishCount: 4 });
  });

  it('saves a start in the future', async () => {
    renderApp(services, `${addSessionWithFish()}/match`);
    await pressControl('switch', 'Later start');
    await pickDateTime('Match start', '2027-06-01T16:00');
    await pressButton('Save');
    expect(getSession().matchStartAt).toBe(getTestTimestamp('16:00'));
  });

  it('removes the match and keeps the weigh-in', async () => {
    renderApp(services, `${addSessionWithFish({ ...BEST_TWO, keepnetWeightKg: 9 })}/match`);
    await pressButton('Remove match');
    await pressButton('Remove');
    expect(getSession()).toMatchObject({ matchDurationMinutes: null, keepnetWeightKg: 9 });
  });
});

describe('match card', () => {
  beforeEach(() => {
    addSessionWithFish(BEST_TWO, [8, 12.5, 10]);
    renderApp(services, '/session');
  });

  it('shows the countdown', () => {
    expect(screen.getByText('03:00:00')).toBeOnTheScreen();
  });

  it('shows the running score', () => {
    expect(screen.getByLabelText('Best 2 fish: 22.5 kg')).toBeOnTheScreen();
  });

  it('shows the weight that would improve the score', () => {
    expect(screen.getByText('A fish over 10 kg improves your score')).toBeOnTheScreen();
  });
});

describe('total weight before the weigh-in', () => {
  it.each([
    [[2, 1.5], 'Total weight: 3.5 kg'],
    [[null, null], 'To weigh in: 2 fish'],
    [[2, null], 'Plus 1 to weigh in: 2 kg'],
  ])('describes the weights %j as "%s"', (weightsKg, expectedLabel) => {
    addSessionWithFish({ matchDurationMinutes: 300, matchScoring: 'total_weight' }, weightsKg);
    renderApp(services, '/session');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('weigh-in form', () => {
  async function enterKeepnetWeight(sessionUrl) {
    renderApp(services, `${sessionUrl}/weigh-in`);
    await enterText('Keepnet weight', '18,4');
  }

  it('saves a weigh-in after the session has ended', async () => {
    await enterKeepnetWeight(addSessionWithFish({ endAt: getTestTimestamp('12:00') }, [null]));
    await pressButton('Save');
    expect(getSession()).toMatchObject({ status: 'ended', keepnetWeightKg: 18.4 });
  });

  it('requires an answer when the session has singly weighed fish', async () => {
    await enterKeepnetWeight(addSessionWithFish({}, [2]));
    await pressButton('Save');
    expect(screen.getByText('Choose one, so that each fish counts once')).toBeOnTheScreen();
    expect(getSession().keepnetWeightKg).toBeNull();
  });

  it.each([
    ['Yes, in the net', '18.4 kg'],
    ['No, add them', '20.4 kg'],
  ])('previews the total for the answer "%s"', async (answer, expectedTotal) => {
    await enterKeepnetWeight(addSessionWithFish({}, [2]));
    await selectOption(answer);
    expect(screen.getByLabelText(`Session total: ${expectedTotal}`)).toBeOnTheScreen();
  });

  it('asks the question when the first fish is weighed after the weigh-in', async () => {
    addSessionWithFish({ keepnetWeightKg: 18.4 }, [null]);
    renderApp(services, `/entries/catch?entryId=${listRows(services.database, 'catches')[0].id}`);
    await enterText('Weight', '2');
    await pressButton('Save');
    expect(screen.getByText('Were your weighed fish in the net?')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('removes the weigh-in', async () => {
    renderApp(services, `${addSessionWithFish({ keepnetWeightKg: 9 })}/weigh-in`);
    await pressButton('Remove weigh-in');
    await pressButton('Remove');
    expect(getSession().keepnetWeightKg).toBeNull();
  });
});

describe.each(['match', 'weigh-in'])('unchanged %s form', (formName) => {
  const sessionFields = fc.record({
    matchStartAt: fc.constantFrom(null, '2027-06-01T08:15:42+02:00', '2027-06-01T07:00:09Z'),
    matchDurationMinutes: fc.integer({ min: 15 * 7, max: 10_080 * 7 }).map((value) => value / 7),
    matchScoring: fc.constantFrom('total_weight', 'best_fish'),
    matchBestFishCount: fc.option(fc.integer({ min: 1, max: 20 })),
    keepnetWeightKg: fc.double({ min: 1, max: 500, noNaN: true }),
    keepnetIncludesWeighedFish: fc.boolean(),
  });

  it.each(['kg', 'lb', 'lb_oz'])('alters no stored value in %s', async (weightUnit) => {
    const sessionUrl = addSessionWithFish({}, [0.75]);
    saveSettings(services.database, { weightUnit });
    renderApp(services);
    const property = fc.asyncProperty(sessionFields, async (fields) => {
      const expectedRow = saveRow(services.database, 'sessions', { ...getSession(), ...fields });
      act(() => router.navigate(`${sessionUrl}/${formName}`));
      await pressButton('Save');
      expect(screen).toHavePathname('/');
      expect(getSession()).toEqual(expectedRow);
    });
    await fc.assert(property, { seed: 2027, numRuns: 10 });
  });
});
