import { act, renderHook } from '@testing-library/react-native';

import { useDeferredComputation } from '../../src/hooks/useDeferredComputation';
import { advanceTimers } from '../support/interactions';

/** Each of the 10 steps takes 10 ms of the fake clock. */
function createComputation(result, onStep = () => {}) {
  return function* () {
    for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
      jest.setSystemTime(Date.now() + 10);
      onStep();
      yield;
    }
    return result;
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('lets other tasks run between time slices', async () => {
  const events = [];
  const startComputation = createComputation('done', () => {
    if (events.push('step') === 1) setTimeout(() => events.push('tap'), 0);
  });
  renderHook(() => useDeferredComputation(startComputation));
  await act(() => jest.runAllTimersAsync());
  expect(events.indexOf('tap')).toBe(2);
});

it('keeps the previous result until the next one is ready', async () => {
  const { result, rerender } = renderHook(useDeferredComputation, {
    initialProps: createComputation('first'),
  });
  await advanceTimers(100);
  rerender(createComputation('second'));
  expect(result.current).toEqual({ result: 'first', isPending: true });
  await advanceTimers(100);
  expect(result.current).toEqual({ result: 'second', isPending: false });
});
