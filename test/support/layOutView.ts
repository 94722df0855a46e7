import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './interactions';

export const VIEW_SIZE = { width: 360, height: 456 };

/** Jest has no layout engine: gives a view VIEW_SIZE, then runs its deferred computations. */
export async function layOutView(testId) {
  const view = screen.getByTestId(testId, { includeHiddenElements: true });
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } } });
  await advanceTimers(100);
}
