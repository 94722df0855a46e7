import { FEED_CAST_NOUNS, FEEDING_METHOD_LABELS } from '../../data/feedingMethods';
import { SKY_LABELS, WIND_STRENGTH_LABELS } from '../../data/weather';
import type { BaitEntry } from '../../domain/entries/baitEntry';
import type { FeedingEntry } from '../../domain/entries/feedingEntry';
import type { WeatherEntry } from '../../domain/entries/weatherEntry';
import { formatDecimal } from '../../domain/numbers/formatDecimal';
import { formatCount } from '../../domain/text/formatCount';

/** A capital after the first letter indicates a brand name, such as "CC Moore", which is kept. */
function removeSentenceCase(text: string): string {
  const remainder = text.slice(1);
  return remainder === remainder.toLowerCase() ? text.toLowerCase() : text;
}

function joinPhrases(phrases: readonly (string | null)[]): string {
  return phrases
    .filter((phrase) => phrase !== null)
    .map((phrase, index) => (index === 0 ? phrase : removeSentenceCase(phrase)))
    .join(', ');
}

/** "12 spombs, hemp and corn", or "Spomb, hemp and corn" without a count. */
export function describeFeeding({ method, feedCastCount, baitDesc }: FeedingEntry): string {
  const { singular, plural } = FEED_CAST_NOUNS[method];
  const methodPhrase =
    feedCastCount === null
      ? FEEDING_METHOD_LABELS[method]
      : formatCount(feedCastCount, singular, plural);
  return joinPhrases([methodPhrase, baitDesc]);
}

/** "Boilie, 15 mm, squid" */
export function describeBait({ bait, size, flavour }: BaitEntry): string {
  return joinPhrases([bait, size, flavour]);
}

function describeWind({ windDir, windStrength }: WeatherEntry): string | null {
  if (windDir !== null) return `${windDir} ${windStrength ?? 'wind'}`;
  if (windStrength === null) return null;
  const label = WIND_STRENGTH_LABELS[windStrength];
  return windStrength === 'calm' ? label : `${label} wind`;
}

/** "SW moderate, cloudy" and ["11 °C", "water 9 °C", "1008 hPa"]. The note is not included. */
export function describeWeather(entry: WeatherEntry): { title: string; details: string[] } {
  const { sky, airTempC, waterTempC, pressureHpa } = entry;
  const details = [
    airTempC !== null && `${formatDecimal(airTempC, 1)} °C`,
    waterTempC !== null && `water ${formatDecimal(waterTempC, 1)} °C`,
    pressureHpa !== null && `${formatDecimal(pressureHpa, 1)} hPa`,
  ];
  return {
    title: joinPhrases([describeWind(entry), sky && SKY_LABELS[sky]]) || 'Weather',
    details: details.filter((detail) => detail !== false),
  };
}
