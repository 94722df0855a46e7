import { SKY_LABELS } from '../../data/weather';
import type { WeatherEntry } from '../../domain/entries/weatherEntry';
import { formatDecimal } from '../../domain/numbers/formatDecimal';

/** Returns '' for an empty list. */
function joinDistinct(texts: readonly string[], separator: string): string {
  return [...new Set(texts)].join(separator);
}

/** The first and the last of `values`, or one number when they are equal; '' for an empty list. */
function formatEndpoints(values: readonly number[]): string {
  const endpoints = [...values.slice(0, 1), ...values.slice(-1)];
  return joinDistinct(
    endpoints.map((value) => formatDecimal(value, 1)),
    ' to ',
  );
}

function formatExtent(values: readonly number[]): string {
  return formatEndpoints([...values].sort((a, b) => a - b));
}

/** One line for each kind of observation in `entries`, which are a session's, oldest first. */
export function describeConditions(entries: readonly WeatherEntry[]): string[] {
  const skies = joinDistinct(
    entries.flatMap(({ sky }) => (sky ? SKY_LABELS[sky] : [])),
    ', ',
  );
  const winds = joinDistinct(
    [
      ...entries.flatMap(({ windDir }) => windDir ?? []),
      ...entries.flatMap(({ windStrength }) => windStrength ?? []),
    ],
    ', ',
  );
  const air = formatExtent(entries.flatMap(({ airTempC }) => airTempC ?? []));
  const water = formatExtent(entries.flatMap(({ waterTempC }) => waterTempC ?? []));
  const pressure = formatEndpoints(entries.flatMap(({ pressureHpa }) => pressureHpa ?? []));
  return [
    skies.charAt(0) + skies.slice(1).toLowerCase(),
    winds && `Wind ${winds}`,
    air && `Air ${air} °C`,
    water && `Water ${water} °C`,
    pressure && `${pressure} hPa`,
  ].filter(Boolean);
}
