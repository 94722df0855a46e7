import { createElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/Services';

/** A text input that takes a WallClockTime. A host element keeps React Native out of Node tests. */
export function FakeDateTimePicker({
  accessibilityLabel,
  value,
  onChange,
  onClose,
}: DateTimePickerProps) {
  function onChangeText(text: string) {
    onChange(text);
    onClose();
  }
  return createElement('TextInput', { accessibilityLabel, value, onChangeText });
}
