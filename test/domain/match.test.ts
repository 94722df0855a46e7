import { DURATION_NOTATION } from '../../src/domain/match/durationNotation';
import { getMatchProgress } from '../../src/domain/match/getMatchProgress';
import { getMatchScore } from '../../src/domain/match/getMatchScore';
import { createMatchSchema, getMatch } from '../../src/domain/match/match';
import { createWeighInSchema, isKeepnetQuestionDue } from '../../src/domain/match/weighIn';
import { createTimeline } from '../support/factories';
import { getTestInstantMs, getTestTimestamp } from '../support/testTimes';

/** A match from 08:00 to 13:00. */
const SESSION = {
  status: 'active',
  startAt: getTestTimestamp('06:00'),
  endAt: null,
  matchStartAt: getTestTimestamp('08:00'),
  matchDurationMinutes: 300,
  matchScoring: 'total_weight',
  matchBestFishCount: null,
  keepnetWeightKg: null,
  keepnetIncludesWeighedFish: false,
};
const BEST_THREE = { matchScoring: 'best_fish', matchBestFishCount: 3 };

describe('getMatch', () => {
  it('returns null without matchDurationMinutes', () => {
    expect(getMatch({ ...SESSION, matchDurationMinutes: null })).toBeNull();
  });

  it('starts with the session when matchStartAt is null', () => {
    expect(getMatch({ ...SESSION, matchStartAt: null })).toMatchObject({
      startAt: getTestTimestamp('06:00'),
      endAt: getTestTimestamp('11:00'),
    });
  });
});

describe('getMatchProgress', () => {
  const match = getMatch(SESSION);

  it.each([
    ['07:30', { phase: 'pending', remainingMs: 30 * 60_000, elapsedFraction: 0 }],
    ['08:00', { phase: 'running', remainingMs: 300 * 60_000, elapsedFraction: 0 }],
    ['12:00', { phase: 'running', remainingMs: 60 * 60_000, elapsedFraction: 0.8 }],
    ['13:00', { phase: 'finished', remainingMs: 0, elapsedFraction: 1 }],
  ])('gives the phase and remaining time at %s', (time, expectedProgress) => {
    expect(getMatchProgress(match, SESSION, getTestInstantMs(time))).toEqual(expectedProgress);
  });

  it('rounds the final fraction of a second up', () => {
    const nowMs = getTestInstantMs('13:00') - 200;
    expect(getMatchProgress(match, SESSION, nowMs).remainingMs).toBe(1000);
  });

  it('is finished once the session has ended', () => {
    const { phase } = getMatchProgress(match, { status: 'ended' }, getTestInstantMs('10:00'));
    expect(phase).toBe('finished');
  });
});

describe('getMatchScore', () => {
  function getScore(sessionValues, weightsKg, otherEntries = []) {
    const session = { ...SESSION, ...sessionValues };
    const catches = weightsKg.map((weightKg) => ({ kind: 'catch', weightKg }));
    return getMatchScore(getMatch(session), session, createTimeline([...catches, ...otherEntries]));
  }

  it('sums the weighed fish before the weigh-in', () => {
    expect(getScore({}, [2, 1.5, null]).scoreKg).toBe(3.5);
  });

  it.each([
    [true, 20],
    [false, 23.5],
  ])('counts each fish once when keepnetIncludesWeighedFish is %s', (isIncluded, expectedKg) => {
    const weighIn = { keepnetWeightKg: 20, keepnetIncludesWeighedFish: isIncluded };
    expect(getScore(weighIn, [2, 1.5]).scoreKg).toBe(expectedKg);
  });

  it('counts unweighed fish but no lost fish', () => {
    expect(getScore({}, [2, null], [{ kind: 'rod', type: 'lost_fish' }]).fishCount).toBe(2);
  });

  it('sums the heaviest N fish', () => {
    expect(getScore(BEST_THREE, [9, 14, 8, 11, null]).scoreKg).toBe(34);
  });

  it('gives the lightest scoring fish as thresholdKg', () => {
    expect(getScore(BEST_THREE, [9, 14, 8, 11]).thresholdKg).toBe(9);
  });

  it('has no thresholdKg with fewer than N weighed fish', () => {
    expect(getScore(BEST_THREE, [9, 14, null]).thresholdKg).toBeNull();
  });

  it('never scores the keepnet as a fish', () => {
    expect(getScore({ ...BEST_THREE, keepnetWeightKg: 40 }, [9]).bestWeightsKg).toEqual([9]);
  });

  it.each([
    ['07:59', { scoreKg: 0, excludedFishCount: 1 }],
    ['08:00', { scoreKg: 2, excludedFishCount: 0 }],
    ['13:00', { scoreKg: 2, excludedFishCount: 0 }],
    ['13:01', { scoreKg: 0, excludedFishCount: 1 }],
  ])('scores a fish at %s by the match period', (time, expectedScore) => {
    const fishCatch = { kind: 'catch', weightKg: 2, at: getTestTimestamp(time) };
    expect(getScore({}, [], [fishCatch])).toMatchObject(expectedScore);
  });
});

describe('createMatchSchema', () => {
  const schema = createMatchSchema({ ...SESSION, endAt: getTestTimestamp('14:00') });

  it.each([
    [{ matchStartAt: getTestTimestamp('05:59') }, 'The match cannot start before the session'],
    [{ matchStartAt: getTestTimestamp('14:01') }, 'cannot start after the session has ended'],
    [{ matchDurationMinutes: null }, 'Enter how long the match lasts'],
  ])('rejects %j', (values, expectedMessage) => {
    expect(() => schema.validateSync({ ...SESSION, ...values })).toThrow(expectedMessage);
  });
});

describe('createWeighInSchema', () => {
  const isValid = (weighedFishKg, keepnetWeightKg, keepnetIncludesWeighedFish) =>
    createWeighInSchema(weighedFishKg).isValidSync({ keepnetWeightKg, keepnetIncludesWeighedFish });

  it.each([
    [500, true],
    [500.01, false],
  ])('validates %d kg against the maximum', (weightKg, expectedValidity) => {
    expect(isValid(0, weightKg, false)).toBe(expectedValidity);
  });

  it('rejects a net that is lighter than the weighed fish in it', () => {
    expect(isValid(5, 4, true)).toBe(false);
  });

  it('accepts a net that is lighter than the weighed fish outside it', () => {
    expect(isValid(5, 4, false)).toBe(true);
  });

  it('accepts a net that holds exactly the weighed fish, despite rounding error', () => {
    expect(isValid(0.1 + 0.2, 0.3, true)).toBe(true);
  });
});

describe('isKeepnetQuestionDue', () => {
  it.each([
    { keepnetWeightKg: 18, earlierWeightKg: null, weightKg: 2, isDue: true },
    { keepnetWeightKg: 18, earlierWeightKg: 1, weightKg: 2, isDue: false },
    { keepnetWeightKg: 18, earlierWeightKg: null, weightKg: null, isDue: false },
    { keepnetWeightKg: null, earlierWeightKg: null, weightKg: 2, isDue: false },
  ])('evaluates %j', ({ keepnetWeightKg, earlierWeightKg, weightKg, isDue }) => {
    const timeline = createTimeline([{ kind: 'catch', weightKg: earlierWeightKg }]);
    expect(isKeepnetQuestionDue({ keepnetWeightKg }, timeline, weightKg)).toBe(isDue);
  });
});

describe('DURATION_NOTATION', () => {
  it.each([
    [['5', ''], 300],
    [['4', '30'], 270],
    [[' 4,5 ', ' '], 270],
    [['', '90'], 90],
    [['', ' '], null],
    [['five', ''], NaN],
    [['5', '-10'], NaN],
  ])('parses %j as %s', (texts, expectedMinutes) => {
    expect(DURATION_NOTATION.parseTexts(texts)).toBe(expectedMinutes);
  });
});
