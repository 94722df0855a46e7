import type { Timeline } from '../entries/timeline';
import { weatherEntrySchema, type WeatherEntry } from '../entries/weatherEntry';
import { getInstantMs, type Timestamp } from '../time/timestamp';

export function hasObservation({
  airTempC,
  waterTempC,
  pressureHpa,
  windDir,
  windStrength,
  sky,
  note,
}: WeatherEntry): boolean {
  return [airTempC, waterTempC, pressureHpa, windDir, windStrength, sky, note].some(
    (value) => value !== null,
  );
}

/** Rejects an empty entry, with the error on `sky`, the form's first field. */
export const weatherFormSchema = weatherEntrySchema.test(
  'hasObservation',
  (entry, context) =>
    hasObservation(entry) ||
    context.createError({ path: 'sky', message: 'Note at least one thing about the weather' }),
);

/** The other weather entries at or before `at`, newest first; none while `at` is null. */
export function listEarlierWeather(
  timeline: Timeline,
  { id, at }: { id: string; at: Timestamp | null },
): WeatherEntry[] {
  if (at === null) return [];
  return timeline
    .filter((entry) => entry.kind === 'weather')
    .filter((entry) => entry.id !== id && getInstantMs(entry.at) <= getInstantMs(at))
    .reverse();
}

interface WeatherObservation<Value> {
  value: Value;
  at: Timestamp;
}

/** The first value of `name` in `earlierEntries`; an entry may record only some of the fields. */
export function findObservation<Name extends keyof WeatherEntry>(
  earlierEntries: readonly WeatherEntry[],
  name: Name,
): WeatherObservation<NonNullable<WeatherEntry[Name]>> | null {
  for (const entry of earlierEntries) {
    const value = entry[name];
    if (value !== null) return { value, at: entry.at };
  }
  return null;
}
