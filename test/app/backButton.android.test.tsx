import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createTestServices } from '../support/createTestServices';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  renderApp(createTestServices());
  await pressButton('Add venue');
  await enterText('Name', 'North Lake');
});

it('asks before leaving a changed form', async () => {
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes a sheet and keeps the screen beneath it', async () => {
  await pressButton('Back');
  await pressHardwareBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North Lake');
});
