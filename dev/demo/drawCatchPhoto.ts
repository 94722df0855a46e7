import type { Random } from './createRandom';

/** An SVG of a carp on an unhooking mat, in place of a photograph. */
export function drawCatchPhoto(random: Random): string {
  const hue = random.getInteger(26, 44);
  const scales = Array.from({ length: 45 }, (_, index) => {
    const rowIndex = index % 5;
    const x = 128 + Math.floor(index / 5) * 19 + (rowIndex % 2) * 9;
    return random.getNumber(0, 1) < 0.7 ? `M${x} ${104 + rowIndex * 18}q11 8 0 17` : '';
  });
  const body =
    'M52 156C70 118 118 92 178 94S282 128 314 138V166C280 174 240 210 170 210S72 190 52 166Z';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <linearGradient id="flank" x2="0" y2="1">
      <stop stop-color="hsl(${hue} 35% 18%)"/><stop offset=".55" stop-color="hsl(${hue} 62% 46%)"/>
      <stop offset="1" stop-color="hsl(${hue} 75% 76%)"/>
    </linearGradient>
    <clipPath id="body"><path d="${body}"/></clipPath>
    <rect width="400" height="300" fill="hsl(${random.getInteger(80, 120)} 32% 27%)"/>
    <g transform="rotate(${random.getInteger(-9, 9)} 200 150)">
      <rect x="18" y="46" width="364" height="212" rx="44" fill="#1F2A22" stroke="#35443A" stroke-width="14"/>
      <path fill="hsl(${hue - 12} 42% 32%)" d="M160 98L178 66Q200 90 268 106L272 126ZM306 140Q334 112 362 108Q342 152 362 196Q332 192 306 164ZM168 204L204 232L202 202ZM250 190L286 210L280 174Z"/>
      <path d="${body}" fill="url(#flank)"/>
      <path d="${scales.join('')}M104 116q24 40 0 78" clip-path="url(#body)" fill="none" stroke="#2B1B08" stroke-opacity=".45" stroke-width="2"/>
      <path d="M114 184q34 2 42 34q-34-4-42-34" fill="hsl(${hue - 12} 48% 38%)"/>
      <circle cx="80" cy="146" r="7" fill="#E3C977"/><circle cx="80" cy="146" r="4" fill="#120C04"/>
    </g>
  </svg>`;
}
