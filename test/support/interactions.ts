import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control and waits for the validation and saving that it starts. */
export async function pressControl(role, name) {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
    await jest.advanceTimersByTimeAsync(0);
  });
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const openTab = (name) => pressControl('tab', name);

export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
  await act(async () => fireEvent(input, 'blur'));
}

export async function pickDateTime(label, wallClockTime) {
  await pressButton(new RegExp(`^${label}: `));
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(`${label} picker`), wallClockTime),
  );
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
