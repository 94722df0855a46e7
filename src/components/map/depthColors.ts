import { DEPTH_RAMP } from '../../constants/theme';

/** The red, green and blue of a `#RRGGBB` colour, each from 0 to 1. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map((startIndex) => parseInt(color.slice(startIndex, startIndex + 2), 16) / 255);
}

/** The colour of DEPTH_RAMP at `fraction`, from 0 (shallowest) to 1 (deepest). */
function getRampColor(fraction: number): string {
  const position = fraction * (DEPTH_RAMP.length - 1);
  const start = parseColor(DEPTH_RAMP[Math.floor(position)]);
  const end = parseColor(DEPTH_RAMP[Math.ceil(position)]);
  const channels = start.map((value, index) =>
    Math.round(255 * (value + (end[index] - value) * (position % 1))),
  );
  return `rgb(${channels.join(',')})`;
}

export function getBandColor(bandIndex: number, bandCount: number): string {
  return getRampColor((bandIndex + 0.5) / bandCount);
}
