import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

import { DeviceDateTimePicker } from '../../../src/services/device/DeviceDateTimePicker';

// 01:30 on this date does not exist in Britain, where the clocks go forward.
const VALUE = '2027-03-28T01:30';

async function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DeviceDateTimePicker
      accessibilityLabel="Time picker"
      mode="datetime"
      value={VALUE}
      colorScheme="dark"
      {...callbacks}
    />,
  );
  await act(async () => {});
  return callbacks;
}

if (Platform.OS === 'ios') {
  it('reports the wall-clock time of the wheels', async () => {
    const { onChange } = await renderPicker();
    fireEvent(screen.getByLabelText('Time picker'), 'change', {
      nativeEvent: { timestamp: Date.UTC(2027, 2, 28, 1, 45), utcOffset: 0 },
    });
    expect(onChange).toHaveBeenCalledWith('2027-03-28T01:45');
  });
} else {
  const dateDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker');
  const timeDialog = TurboModuleRegistry.getEnforcing('RNCTimePicker');

  beforeEach(() => {
    dateDialog.open.mockImplementation(async ({ value }) => ({
      action: 'dateSetAction',
      timestamp: new Date(value).setUTCDate(27),
    }));
  });

  it('combines the date dialog and the time dialog', async () => {
    timeDialog.open.mockImplementation(async ({ value }) => ({
      action: 'timeSetAction',
      timestamp: new Date(value).setUTCHours(22, 5),
    }));
    const { onChange } = await renderPicker();
    expect(onChange.mock.calls).toEqual([['2027-03-27T22:05']]);
  });

  it('closes without a change when the time dialog is dismissed', async () => {
    timeDialog.open.mockResolvedValue({ action: 'dismissedAction' });
    const { onChange, onClose } = await renderPicker();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
}
