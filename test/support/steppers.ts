import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';

export function getStepperText(label) {
  return screen.getByRole('adjustable', { name: label }).props['aria-valuetext'];
}

/** A negative `stepCount` presses the decrease button. */
export async function pressStepper(label, stepCount) {
  const buttonName = `${stepCount > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`;
  for (let index = 0; index < Math.abs(stepCount); index++) await pressButton(buttonName);
}
