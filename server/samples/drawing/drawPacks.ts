import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { MOTIFS } from './motifs';
import { type Pack, PACKS } from './packs';
import { PAPER, SHAPES } from './shapes';
import { circle, moved, rect } from './svg';

const PIXELS = 600;
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
);
/** The mean width of a letter, as a share of the font size. */
const LETTER_WIDTH = 0.54;

function packSvg([shape, motif, word, body, accent]: Pack): string {
  const { draw, label, footprint } = SHAPES[shape];
  const [top, width, height] = label;
  const fontSize = Math.min(7, (width - 5) / (word.length * LETTER_WIDTH));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="0 0 100 100">
    ${rect(0, 0, 100, 100, 0, '#fff') + rect(0, 0, 100, 100, 0, `${body}38`) + circle(50, 52, 42, '#fff7')}
    <ellipse cx="50" cy="86" rx="${footprint / 2 + 6}" ry="2.6" fill="#0002"/>
    ${draw(body, accent) + rect(50 - width / 2, top, width, height, 3.5, PAPER)}
    ${moved(`translate(50 ${top + height * 0.38}) scale(${Math.min(height / 40, width / 30)})`, MOTIFS[motif])}
    <text x="50" y="${top + height * 0.87}" font-family="Fredoka" font-weight="600" font-size="${fontSize}"
      text-anchor="middle" fill="#241933">${word}</text>
  </svg>`;
}

// Setting any text in a font file makes that font known to the SVG renderer too.
await sharp({ text: { text: 'a', fontfile: FONT_FILE } }).toBuffer();

for (const [barcode, pack] of Object.entries(PACKS)) {
  const file = fileURLToPath(new URL(`../photos/${barcode}.png`, import.meta.url));
  await sharp(Buffer.from(packSvg(pack)))
    .png({ palette: true, dither: 0 })
    .toFile(file);
}
