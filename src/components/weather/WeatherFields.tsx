import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Timeline } from '../../domain/entries/timeline';
import {
  AIR_TEMPERATURE_RANGE_C,
  WATER_TEMPERATURE_RANGE_C,
  type WeatherEntry,
} from '../../domain/entries/weatherEntry';
import { joinParts } from '../../domain/text/joinParts';
import { formatClockTime, formatDate } from '../../domain/time/formatTime';
import { getInstantMs, MS_PER_DAY } from '../../domain/time/timestamp';
import { createPlainNotation } from '../../domain/units/numberNotation';
import { findObservation, listEarlierWeather } from '../../domain/weather/weatherFormRules';
import { NumberField } from '../form/NumberField';
import { Field } from '../ui/Field';
import { layoutStyles, Row } from '../ui/layout';
import { PressureField } from './PressureField';
import { SkyField } from './SkyField';
import { WindCompass } from './WindCompass';
import { WindStrengthField } from './WindStrengthField';

const TEMPERATURE_NOTATION = createPlainNotation('°C');
const TEMPERATURE_FIELDS = [
  { name: 'airTempC', label: 'Air temperature', range: AIR_TEMPERATURE_RANGE_C },
  { name: 'waterTempC', label: 'Water temperature', range: WATER_TEMPERATURE_RANGE_C },
] as const;

/** Each field starts empty, and its hint gives the session's previous value for comparison. */
export function WeatherFields({
  control,
  timeline,
}: {
  control: Control<WeatherEntry>;
  timeline: Timeline;
}) {
  const [id, at] = useWatch({ control, name: ['id', 'at'] });
  const { field: windDirField } = useController({ control, name: 'windDir' });
  const earlierEntries = listEarlierWeather(timeline, { id, at });

  function describePrevious(name: keyof WeatherEntry, symbol?: string): string | null {
    const previous = findObservation(earlierEntries, name);
    if (!previous) return null;
    const isWithinDay = getInstantMs(at) - getInstantMs(previous.at) < MS_PER_DAY;
    const time = isWithinDay
      ? `at ${formatClockTime(previous.at)}`
      : `on ${formatDate(previous.at, at)}`;
    return joinParts([`Was ${previous.value}`, symbol, time], ' ');
  }

  return (
    <>
      <SkyField control={control} hint={describePrevious('sky')} />
      <Row style={styles.columns}>
        <Field label="Wind from" hint={describePrevious('windDir')}>
          <WindCompass
            value={windDirField.value}
            previousValue={findObservation(earlierEntries, 'windDir')?.value}
            onChange={windDirField.onChange}
          />
        </Field>
        <View style={layoutStyles.fill}>
          <WindStrengthField control={control} hint={describePrevious('windStrength')} />
        </View>
      </Row>
      <PressureField
        control={control}
        hint={describePrevious('pressureHpa', 'hPa')}
        previousPressureHpa={findObservation(earlierEntries, 'pressureHpa')?.value}
      />
      {TEMPERATURE_FIELDS.map((field) => (
        <NumberField
          key={field.name}
          {...field}
          control={control}
          hint={describePrevious(field.name, '°C')}
          notation={TEMPERATURE_NOTATION}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
