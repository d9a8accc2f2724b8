import { join } from 'node:path';

import sharp from 'sharp';

import { BRAND } from './brand';

// Everything is drawn on a square of 100 units.
const { night, plum, cream, pink, mint, sun } = BRAND;

/** A barcode's bars, as left edge and width. */
const BARS = [
  [21, 7],
  [31.5, 3],
  [38, 8],
  [49.5, 3],
  [56, 3],
  [62.5, 7],
  [73, 6],
];

const HEART = 'M50 79C33 67 21 57 21 43a15.5 15.5 0 0 1 29-8 15.5 15.5 0 0 1 29 8c0 14-12 24-29 36Z';
const APPLE =
  'M50 37c13-9 29-2 29 16 0 16-11 30-20 29-4 0-6-2-9-2s-5 2-9 2c-9 1-20-13-20-29 0-18 16-25 29-16Z';
const DROP = 'M50 14c13 14 29 27 29 43a29 27 0 0 1-58 0c0-16 16-29 29-43Z';

const scaled = (factor: number, shapes: string): string =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${shapes}</g>`;

const stroke = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const bars = (colour: string, top: number, height: number, radius: number): string =>
  BARS.map(
    ([x, width]) =>
      `<rect x="${x}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${colour}"/>`,
  ).join('');

const barsIn = (outline: string, colour: string): string =>
  `<clipPath id="outline"><path d="${outline}"/></clipPath><g clip-path="url(#outline)">${bars(colour, 0, 100, 0)}</g>`;

function viewfinder(corners: string, code: string, beam: string): string {
  const corner = stroke('M18 33v-5a10 10 0 0 1 10-10h5', corners, 5);
  return `${[0, 90, 180, 270].map((turn) => `<g transform="rotate(${turn} 50 50)">${corner}</g>`).join('')}
    <mask id="gap"><rect width="100" height="100" fill="#fff"/><rect y="45.5" width="100" height="9"/></mask>
    <g mask="url(#gap)">${scaled(0.74, bars(code, 25, 50, 1.5))}</g>
    ${stroke('M18 50h64', beam, 4.5)}`;
}

const ground = (from: string, to: string, radius: number): string =>
  `<linearGradient id="ground" x2="0.6" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
   <rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

const MARK = viewfinder(mint, cream, pink);
const SILHOUETTE = viewfinder('#fff', '#fff', '#fff');
const ROUNDED = 23;
const MAIN_LOGO = ground(plum, night, ROUNDED) + MARK;

/** Android masks an adaptive icon and a splash image to the middle two thirds. */
const SAFE_ZONE = 0.68;

const PICTURES: [file: string, pixels: number, shapes: string][] = [
  ['icon', 1024, ground(plum, night, 0) + MARK],
  ['adaptive-icon', 1024, scaled(SAFE_ZONE, MARK)],
  ['adaptive-icon-monochrome', 1024, scaled(SAFE_ZONE, SILHOUETTE)],
  ['splash', 800, MARK],
  ['notification-icon', 96, scaled(1.3, SILHOUETTE)],
  ['favicon', 96, MAIN_LOGO],
  ['logos/logo-1', 288, MAIN_LOGO],
  ['logos/logo-2', 288, ground('#ff6b9d', pink, ROUNDED) + scaled(1.12, barsIn(HEART, cream))],
  [
    'logos/logo-3',
    288,
    `${ground('#7df3d5', mint, ROUNDED)}${barsIn(APPLE, night)}<path d="M50 31c-1-10 6-16 16-15 1 10-6 16-16 15Z" fill="${pink}"/>`,
  ],
  [
    'logos/logo-4',
    288,
    ground('#ffe485', sun, ROUNDED) + barsIn(DROP, plum) + stroke('M15 58h70', pink, 4.5),
  ],
];

async function draw([file, pixels, shapes]: (typeof PICTURES)[number]): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${shapes}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (file === 'icon') picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(join(__dirname, '../assets', `${file}.png`));
}

void Promise.all(PICTURES.map(draw));
