import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getWallClockTime, type WallClockTime } from '../../domain/time/timestamp';
import type { DateTimePickerProps } from '../Services';

/** In UTC every wall-clock time exists exactly once, whatever the device's clock changes are. */
const PICKER_TIME_ZONE = 'UTC';

function convertToDate(wallClockTime: WallClockTime): Date {
  return new Date(`${wallClockTime}:00Z`);
}

/** Resolves to null when the dialog is dismissed. */
function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined mode, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(async () => {
    let date = await openAndroidDialog('date', convertToDate(value));
    if (date && mode === 'datetime') date = await openAndroidDialog('time', date);
    if (date) onChange(getWallClockTime(date.toISOString()));
    onClose();
  });
  useEffect(() => {
    void openDialogs();
  }, []);
  return null;
}

function IosDateTimePicker({
  accessibilityLabel,
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      mode={mode}
      value={convertToDate(value)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(getWallClockTime(date.toISOString()))}
      style={styles.wheels}
    />
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
