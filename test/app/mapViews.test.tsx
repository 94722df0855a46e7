import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PerspectiveCamera } from 'three';

import { createTestServices } from '../support/createTestServices';
import { addReading, addSwim } from '../support/factories';
import { advanceTimers, pressButton, selectOption } from '../support/interactions';
import { layOutView } from '../support/layOutView';
import { renderApp } from '../support/renderApp';

let mockRoot;

// Jest has no GL. This Canvas renders the scene as host elements and supplies a real camera.
jest.mock('@react-three/fiber/native', () => {
  const { useEffect } = jest.requireActual('react');
  return {
    Canvas({ children, onCreated }) {
      useEffect(() => onCreated(mockRoot), [onCreated]);
      return children;
    },
  };
});

// The router's test helper mocks Reanimated without reactions, which the rotation needs.
jest.dontMock('react-native-reanimated');

async function openMap(readingCount) {
  mockRoot = { camera: new PerspectiveCamera(), invalidate: jest.fn(), gl: { debug: {} } };
  const services = createTestServices();
  const swimId = addSwim(services.database).id;
  for (let index = 0; index < readingCount; index++)
    addReading(services.database, { swimId, wraps: 10 + index, depthM: 2 + index });
  renderApp(services, `/swims/${swimId}`);
  await layOutView('relief-view');
}

function findElements(attach) {
  return screen.UNSAFE_queryAllByProps({ attach });
}

it('acceptance check 5: builds a depth-coloured mesh from 3 readings', async () => {
  await openMap(3);
  expect(findElements('index')[0].props.args[0]).toHaveLength(39 * 39 * 6);
  expect(screen.getByTestId('depth-scale')).toHaveTextContent('2.0 m4.0 m');
});

it.each([2, 3])(
  'shows no loading state once a map of %i readings is built',
  async (readingCount) => {
    await openMap(readingCount);
    expect(screen.queryByText('Building the relief…')).toBeNull();
  },
);

it('acceptance check 5: rotates the camera on a drag', async () => {
  await openMap(3);
  expect(mockRoot.camera.position.x).toBeGreaterThan(0);
  act(() =>
    fireGestureHandler(getByGestureTestId('map-rotate'), [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: 120 },
    ]),
  );
  await advanceTimers(1000);
  expect(mockRoot.camera.position.x).toBeLessThan(0);
});

it('draws only the markers with 2 readings', async () => {
  await openMap(2);
  expect(findElements('attributes-position').map(({ props }) => props.args[0].length)).toEqual([6]);
});

it('requests no frame while idle', async () => {
  await openMap(3);
  await advanceTimers(1000);
  mockRoot.invalidate.mockClear();
  await advanceTimers(5000);
  expect(mockRoot.invalidate).not.toHaveBeenCalled();
});

it('unmounts the GL scene while another screen is focused', async () => {
  await openMap(3);
  await pressButton('Log casts');
  expect(findElements('index')).toEqual([]);
});

it('falls back to the 2D view when a shader fails to compile', async () => {
  await openMap(3);
  act(() => mockRoot.gl.debug.onShaderError());
  expect(screen.getByText('3D could not start, so this is the 2D map')).toBeOnTheScreen();
});

it('draws one band per 0.2 m in the 2D view', async () => {
  await openMap(3);
  await selectOption('2D');
  await layOutView('top-view');
  expect(screen.getAllByTestId('depth-band', { includeHiddenElements: true })).toHaveLength(10);
});
