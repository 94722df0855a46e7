import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Stepper } from '../../src/components/ui/Stepper';
import { advanceTimers, pressButton } from '../support/interactions';

function ControlledStepper({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper
      label="Distance"
      value={value}
      range={{ min: 0.5, max: 60 }}
      step={0.5}
      valueText={String(value)}
      unitText="wraps"
      onChange={setValue}
    />
  );
}

function getValue() {
  return parseFloat(screen.getByRole('adjustable').props['aria-valuetext']);
}

/** Advances frame by frame, so that React renders between repeats. Returns the change of value. */
async function measureChange(durationMs) {
  const startValue = getValue();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) await advanceTimers(20);
  return getValue() - startValue;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('moves one step per tap', async () => {
  render(<ControlledStepper initialValue={10} />);
  await pressButton('Increase distance');
  expect(getValue()).toBe(10.5);
});

it('clamps at a limit and shows the hint', async () => {
  render(<ControlledStepper initialValue={60} />);
  await pressButton('Increase distance');
  expect(getValue()).toBe(60);
  expect(screen.getByText('Maximum distance')).toBeOnTheScreen();
});

it('repeats at an increasing rate while held', async () => {
  render(<ControlledStepper initialValue={1} />);
  fireEvent(screen.getByLabelText('Increase distance'), 'longPress');
  const initialChange = await measureChange(1000);
  expect(await measureChange(1000)).toBeGreaterThan(2 * initialChange);
});

it('stops repeating on release', async () => {
  render(<ControlledStepper initialValue={1} />);
  fireEvent(screen.getByLabelText('Increase distance'), 'longPress');
  fireEvent(screen.getByLabelText('Increase distance'), 'pressOut');
  expect(await measureChange(500)).toBe(0);
});

it.each([
  [25, 11],
  [240, 60],
  [-240, 0.5],
])('scrubs by %d dp from 10 to %d', (translationX, expectedValue) => {
  render(<ControlledStepper initialValue={10} />);
  act(() =>
    fireGestureHandler(getByGestureTestId('scrub-Distance'), [
      { translationX: 0 },
      { translationX },
    ]),
  );
  expect(getValue()).toBe(expectedValue);
});

it('steps on an accessibility action', () => {
  render(<ControlledStepper initialValue={10} />);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(getValue()).toBe(9.5);
});
