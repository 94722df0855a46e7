import { SKY_LABELS } from '../../data/weather';
import { WIND_STRENGTHS, type WeatherEntry } from '../../domain/entries/weatherEntry';
import { formatDecimal } from '../../domain/numbers/formatDecimal';
import { joinParts } from '../../domain/text/joinParts';

/** Returns '' for an empty list. */
function joinDistinct(texts: readonly string[], separator: string): string {
  return [...new Set(texts)].join(separator);
}

/** The first and the last of `texts`, or one text when they are equal; '' for an empty list. */
function joinEndpoints(texts: readonly string[]): string {
  return joinDistinct([...texts.slice(0, 1), ...texts.slice(-1)], ' to ');
}

function formatEndpoints(values: readonly number[]): string {
  return joinEndpoints(values.map((value) => formatDecimal(value, 1)));
}

function formatExtent(values: readonly number[]): string {
  return formatEndpoints([...values].sort((a, b) => a - b));
}

/** "W, SW, light to moderate"; '' when `entries` record no wind. */
function describeWinds(entries: readonly WeatherEntry[]): string {
  const directions = entries.flatMap(({ windDir }) => windDir ?? []);
  const strengths = WIND_STRENGTHS.filter((strength) =>
    entries.some(({ windStrength }) => windStrength === strength),
  );
  return joinParts([joinDistinct(directions, ', '), joinEndpoints(strengths)], ', ');
}

/** One line for each kind of observation in `entries`, which are a session's, oldest first. */
export function describeConditions(entries: readonly WeatherEntry[]): string[] {
  const skies = joinDistinct(
    entries.flatMap(({ sky }) => (sky ? SKY_LABELS[sky] : [])),
    ', ',
  );
  const winds = describeWinds(entries);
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
