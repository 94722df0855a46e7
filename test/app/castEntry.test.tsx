import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addMilliseconds } from '../../src/domain/time/timestamp';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { fillDisk } from '../support/fillDisk';
import { advanceTimers, pressButton, selectOption } from '../support/interactions';
import { layOutView } from '../support/layOutView';
import { listRows } from '../support/listRows';
import { renderCastEntry } from '../support/renderCastEntry';
import { getStepperText, pressStepper } from '../support/steppers';

jest.mock('expo-keep-awake');

const LAST_READING = { angleDeg: 15, wraps: 17, depthM: 3.1, bottom: 'clay' };

function createReadings(readingCount) {
  return Array.from({ length: readingCount }, (_, index) => ({
    angleDeg: 5 * Math.floor(index / 50),
    wraps: 1 + (index % 50),
  }));
}

function getControlTexts() {
  const bottomLabel = screen.getByRole('radio', { checked: true }).props.accessibilityLabel;
  return [...['Direction', 'Distance', 'Depth'].map(getStepperText), bottomLabel];
}

it('keeps the screen awake while it is open', () => {
  useKeepAwake.mockClear();
  renderCastEntry();
  expect(useKeepAwake).toHaveBeenCalled();
});

describe('Save & next', () => {
  it('saves, advances one wrap and shows a toast (acceptance check 3)', async () => {
    const { database } = renderCastEntry();
    await pressStepper('Depth', 4);
    await selectOption('Gravel');
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toMatchObject([
      { angleDeg: 0, wraps: 10, depthM: 2.4, bottom: 'gravel' },
    ]);
    expect(getStepperText('Distance')).toBe('11 wraps · 39.6 m');
    expect(screen.getByText('Reading saved')).toBeOnTheScreen();
  });

  it('adds the reading to the top view', async () => {
    renderCastEntry({ readings: [LAST_READING] });
    await advanceTimers(100);
    await layOutView('top-view-preview');
    await pressButton('Save & next');
    await advanceTimers(100);
    expect(screen.getByLabelText(/^Top view of Peg 4: 2 readings/)).toBeOnTheScreen();
  });

  it('resumes after the last reading of the swim', () => {
    renderCastEntry({ readings: [{ wraps: 30 }, LAST_READING] });
    expect(getControlTexts()).toEqual(['15° right', '18 wraps · 64.8 m', '3.1 m', 'Clay']);
  });

  it('saves a cast 0.3 m deeper than the last in four presses', async () => {
    const { database } = renderCastEntry({ readings: [LAST_READING] });
    await pressStepper('Depth', 3);
    await pressButton('Save & next');
    expect(listRows(database, 'readings')[1]).toMatchObject({
      ...LAST_READING,
      wraps: 18,
      depthM: 3.4,
    });
  });

  it('saves one row for two presses that precede the next render', async () => {
    const { database } = renderCastEntry();
    const button = screen.getByRole('button', { name: 'Save & next' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listRows(database, 'readings')).toHaveLength(1);
  });

  it.each([
    [0, 1],
    [1000, 2],
  ])('for two presses %d ms apart, has a row count of %d', async (intervalMs, expectedRowCount) => {
    const { database, clock } = renderCastEntry();
    await pressButton('Save & next');
    clock.setTimestamp(addMilliseconds(clock.getTimestamp(), intervalMs));
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toHaveLength(expectedRowCount);
  });

  it('ignores a press immediately after the screen opens', async () => {
    const { database } = renderCastEntry({ elapsedMs: 0 });
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toEqual([]);
  });

  it('shows the hint when the advance is clamped', async () => {
    renderCastEntry({ readings: [{ wraps: 59 }] });
    await pressButton('Save & next');
    expect(screen.getByText('Maximum distance')).toBeOnTheScreen();
  });

  it('accepts the 500th reading and refuses the 501st', async () => {
    const { database } = renderCastEntry({ readings: createReadings(499) });
    await pressButton('Save & next');
    await pressStepper('Depth', 1);
    await pressButton('Save & next');
    expect(listRows(database, 'readings')).toHaveLength(500);
    expect(screen.getByText(/A swim holds at most 500 readings/)).toBeOnTheScreen();
  });

  it('keeps the values when the save fails', async () => {
    const { database } = renderCastEntry();
    await pressStepper('Depth', 1);
    fillDisk(database);
    await pressButton('Save & next');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getControlTexts()).toEqual(['0° ahead', '10 wraps · 36.0 m', '2.1 m', 'Silt']);
  });
});

describe('steppers', () => {
  it('clamps at a limit and shows the hint', async () => {
    renderCastEntry({ readings: [{ angleDeg: -85 }] });
    await pressStepper('Direction', -2);
    expect(getStepperText('Direction')).toBe('90° left');
    expect(screen.getByText('Minimum direction')).toBeOnTheScreen();
  });

  it('reaches the end of the range in one hold', async () => {
    renderCastEntry();
    fireEvent(screen.getByRole('button', { name: 'Increase direction' }), 'longPress');
    for (let index = 0; index < 40; index++) await advanceTimers(40);
    expect(getStepperText('Direction')).toBe('90° right');
  });

  it('reaches the end of the range in one drag', async () => {
    renderCastEntry();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('scrub-Depth'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { translationX: 240 },
      ]),
    );
    expect(getStepperText('Depth')).toBe('30.0 m');
  });

  it('steps from the displayed 3.0 m when the depth is 2.97 m', async () => {
    renderCastEntry({ readings: [{ depthM: 2.97 }] });
    await pressStepper('Depth', 1);
    expect(getStepperText('Depth')).toBe('3.1 m');
  });

  it('enters exactly 8 ft in steps of half a foot', async () => {
    const { database } = renderCastEntry({ settings: { lengthUnit: 'ft' } });
    await pressStepper('Depth', 4);
    await pressButton('Save & next');
    expect(listRows(database, 'readings')[0].depthM).toBeCloseTo(8 * 0.3048, 6);
    expect(screen.getByText('Last: 0° ahead · 10 wraps · 8 ft · silt')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('leaves 3 of 4 readings (acceptance check 6)', async () => {
    const { database } = renderCastEntry({ readings: createReadings(4) });
    await pressButton('Undo');
    expect(listRows(database, 'readings').map(({ wraps }) => wraps)).toEqual([1, 2, 3]);
    expect(screen.getByText('Peg 4 · 3 readings')).toBeOnTheScreen();
  });

  it('puts the values of the removed reading into the controls', async () => {
    renderCastEntry({ readings: [LAST_READING] });
    await pressStepper('Direction', 1);
    await pressStepper('Depth', 1);
    await selectOption('Rock');
    await pressButton('Undo');
    expect(getControlTexts()).toEqual(['15° right', '17 wraps · 61.2 m', '3.1 m', 'Clay']);
  });

  it('removes the reading just saved from the toast', async () => {
    const { database } = renderCastEntry({ readings: [LAST_READING] });
    await pressButton('Save & next');
    await pressButton('Undo: Reading saved');
    expect(listRows(database, 'readings')).toMatchObject([LAST_READING]);
  });

  it('is disabled without readings', () => {
    renderCastEntry();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('keeps the note for the corrected reading only', async () => {
    const { database } = renderCastEntry({ readings: [{ note: 'Firm drop' }] });
    await pressButton('Undo');
    await pressButton('Save & next');
    await pressStepper('Depth', 1);
    await pressButton('Save & next');
    expect(listRows(database, 'readings').map(({ note }) => note)).toEqual(['Firm drop', null]);
  });
});

describe('Redo', () => {
  it('restores the whole rows in their order', async () => {
    const readings = [{ note: 'Firm drop' }, { ...LAST_READING, sinkDurationSeconds: 2.6 }];
    const { database } = renderCastEntry({ readings });
    const expectedRows = listRows(database, 'readings');
    await pressButton('Undo');
    await pressButton('Undo');
    await pressButton('Redo (2)');
    await pressButton('Redo');
    expect(listRows(database, 'readings')).toEqual(expectedRows);
  });

  it('remains available after another save', async () => {
    const { database } = renderCastEntry({ readings: [LAST_READING] });
    await pressButton('Undo');
    await pressStepper('Distance', 1);
    await pressButton('Save & next');
    await pressButton('Redo');
    expect(listRows(database, 'readings').map(({ wraps }) => wraps)).toEqual([17.5, 17]);
  });

  it('does not exceed 500 readings', async () => {
    const { database } = renderCastEntry({ readings: createReadings(500) });
    await pressButton('Undo');
    await pressButton('Save & next');
    await pressButton('Redo');
    expect(listRows(database, 'readings')).toHaveLength(500);
  });
});

describe('the "Last:" line', () => {
  it('saves a hotspot at the last reading and returns to Cast entry', async () => {
    const { database, swimId } = renderCastEntry({ readings: [LAST_READING] });
    await pressButton('Last: 15° right · 17 wraps · 3.1 m · clay. Mark as hotspot');
    await pressButton('Save');
    expect(listRows(database, 'hotspots')).toMatchObject([{ swimId, angleDeg: 15, wraps: 17 }]);
    expect(screen).toHavePathname(`/swims/${swimId}/casts`);
  });
});
