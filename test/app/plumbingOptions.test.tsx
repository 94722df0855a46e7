import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getSettings } from '../../src/services/database/settingsRepository';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderCastEntry } from '../support/renderCastEntry';
import { getStepperText, pressStepper } from '../support/steppers';

const CALIBRATED = { settings: { depthEntryMode: 'countdown', sinkRateMPerSecond: 1.5 } };

async function selectCastOption(name) {
  await pressButton('Cast options');
  await selectOption(name);
}

async function holdCountdown(durationMs, finalState = State.END) {
  const events = [State.BEGAN, State.ACTIVE, finalState].map((state) => ({
    state,
    duration: durationMs,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('countdown-hold'), events));
}

describe('advance', () => {
  it('stores the chosen advance', async () => {
    const { database } = renderCastEntry();
    await selectCastOption('−2 wraps');
    expect(getSettings(database).castAdvanceWraps).toBe(-2);
  });

  it('moves towards the bank with a negative advance', async () => {
    renderCastEntry({ settings: { castAdvanceWraps: -0.5 } });
    await pressButton('Save & next');
    expect(getStepperText('Distance')).toBe('9.5 wraps · 34.2 m');
  });
});

describe('distance mode', () => {
  it('is stored on the swim', async () => {
    const { database } = renderCastEntry();
    await selectCastOption('Metres');
    expect(listRows(database, 'swims')).toMatchObject([{ distanceMode: 'length' }]);
  });

  it('shows the hint at a maximum distance that is displayed rounded', async () => {
    const swim = { distanceMode: 'length', wrapLengthM: 3.0504 };
    renderCastEntry({ swim, readings: [{ wraps: 59.5 }] });
    await pressStepper('Distance', 4);
    expect(screen.getByText('Maximum distance')).toBeOnTheScreen();
  });

  it('stores 30.5 m as wraps', async () => {
    const { database } = renderCastEntry({ swim: { distanceMode: 'length', wrapLengthM: 2 } });
    await pressStepper('Distance', 1);
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toMatchObject([{ wraps: 15.25 }]);
    expect(screen.getByText('Last: 0° ahead · 30.5 m · 2.0 m · silt')).toBeOnTheScreen();
  });
});

describe('calibration', () => {
  it('replaces the count-down button until there is a sink rate', async () => {
    renderCastEntry({ settings: { depthEntryMode: 'countdown' } });
    await pressButton('Calibrate the count-down');
    expect(screen.getByLabelText('Sink rate')).toHaveDisplayValue('');
  });

  it('derives the sink rate from a known depth and a timed cast', async () => {
    const { database } = renderCastEntry();
    await selectCastOption('Count-down');
    await enterText('Known depth', '2,5');
    await holdCountdown(2000);
    await pressButton('Save');
    expect(getSettings(database)).toMatchObject({
      depthEntryMode: 'countdown',
      sinkRateMPerSecond: 1.25,
    });
  });

  it('converts a sink rate typed in feet per second', async () => {
    const { database } = renderCastEntry({ settings: { lengthUnit: 'ft' } });
    await selectCastOption('Count-down');
    await enterText('Sink rate', '3');
    await pressButton('Save');
    expect(getSettings(database).sinkRateMPerSecond).toBeCloseTo(0.9144, 6);
  });

  it('requires a sink rate', async () => {
    renderCastEntry();
    await selectCastOption('Count-down');
    await pressButton('Save');
    expect(screen.getByText('Time a cast to a known depth, or type the rate')).toBeOnTheScreen();
  });

  it('rejects a calibration outside the range of sink rates', async () => {
    const { database } = renderCastEntry();
    await selectCastOption('Count-down');
    await holdCountdown(1000);
    await enterText('Known depth', '8');
    await pressButton('Save');
    expect(screen.getByText('8 m/s is over the maximum of 5 m/s')).toBeOnTheScreen();
    expect(getSettings(database).sinkRateMPerSecond).toBeNull();
  });
});

describe('count-down', () => {
  it('converts the hold to an approximate depth', async () => {
    renderCastEntry(CALIBRATED);
    await holdCountdown(3000);
    expect(getStepperText('Depth')).toBe('≈ 4.5 m');
  });

  it('ignores a cancelled hold', async () => {
    renderCastEntry(CALIBRATED);
    await holdCountdown(3000, State.CANCELLED);
    expect(getStepperText('Depth')).toBe('2.0 m');
  });

  it('ignores a tap', async () => {
    renderCastEntry(CALIBRATED);
    await holdCountdown(0);
    expect(getStepperText('Depth')).toBe('2.0 m');
  });

  it('shows the hint when the depth is clamped', async () => {
    renderCastEntry(CALIBRATED);
    await holdCountdown(25_000);
    expect(screen.getByText('Maximum depth')).toBeOnTheScreen();
  });

  it('keeps sinkDurationSeconds with an adjusted depth', async () => {
    const { database } = renderCastEntry(CALIBRATED);
    await holdCountdown(3000);
    await pressStepper('Depth', -1);
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toMatchObject([{ depthM: 4.4, sinkDurationSeconds: 3 }]);
    expect(screen.getByText('Last: 0° ahead · 10 wraps · ≈ 4.4 m · silt')).toBeOnTheScreen();
  });

  it('treats a depth stepped in float mode as measured', async () => {
    renderCastEntry({ readings: [{ sinkDurationSeconds: 2 }] });
    await pressButton('Undo');
    await pressStepper('Depth', 1);
    expect(getStepperText('Depth')).toBe('2.5 m');
  });
});
