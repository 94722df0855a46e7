import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { formatDate, formatDayAndTime } from '../../domain/time/formatTime';
import type { WallClockTime } from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../../services/Services';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Card } from '../ui/Card';

interface DateTimeInputProps {
  /** The accessibility label. */
  label: string;
  mode: DateTimePickerProps['mode'];
  value: WallClockTime | null;
  /** Where the picker opens while `value` is null. */
  initialPickerValue: WallClockTime;
  onChange: (value: WallClockTime) => void;
}

/** A row that shows a wall-clock time and opens the platform picker. */
export function DateTimeInput({
  label,
  mode,
  value,
  initialPickerValue,
  onChange,
}: DateTimeInputProps) {
  const { DateTimePicker } = useServices();
  const now = useCurrentTimestamp();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function formatValue(): string {
    if (mode === 'date') return value === null ? 'Choose a date' : formatDate(value);
    return value === null ? 'Choose a time' : formatDayAndTime(value, now);
  }

  return (
    <Card hasPadding={false}>
      <ListRow
        aria-label={`${label}: ${formatValue()}`}
        aria-expanded={isOpen}
        title={formatValue()}
        leading={
          <IconTile
            icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            accent="textMuted"
          />
        }
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={() => {
          Keyboard.dismiss();
          // The iOS wheels emit no change until they are turned, so the shown value is adopted.
          if (value === null && Platform.OS === 'ios') onChange(initialPickerValue);
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DateTimePicker
          accessibilityLabel={`${label} picker`}
          mode={mode}
          value={value ?? initialPickerValue}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
