import { around, circle, line, moved, path, rect } from './svg';

const GREEN = '#4f9d5d';
const LEAF = path('M0-6C0-10 3-12 7-11C7-7 4-5 0-6Z', GREEN);
const CELL = path('M0-5.2 4.5-2.6V2.6L0 5.2-4.5 2.6V-2.6Z', '#eeae25');
const GLINT = line('M-5 0Q-5-3-2.5-4', '#fff8', 1.3);

const dots = (places: number[][], radius: number, fill: string): string =>
  places.map(([x = 0, y = 0]) => circle(x, y, radius, fill)).join('');

/** Grains on both sides of a stem. */
function sprig(fill: string, stem: string): string {
  const grain = path('M0 0C0-3 2-5 5-5C5-2 3 0 0 0Z', fill);
  const pairs = [-3, 1.5, 6].map((y) => moved(`translate(0 ${y})`, grain + moved('scale(-1 1)', grain)));
  return line('M0-5V11', stem, 1) + pairs.join('') + moved('translate(0 -5) rotate(-45)', grain);
}

/** What a label shows, about 22 units across and centred on the origin. */
export const MOTIFS = {
  apple: path('M0-5C5-9 10-5 9 2C8 8 4 11 0 9C-4 11-8 8-9 2C-10-5-5-9 0-5Z', '#d8402f') + LEAF + GLINT,
  apricot: circle(0, 2, 8.5, '#f58f2c') + line('M0-6Q5 2 1 10', '#dd6f1c', 1) + LEAF + GLINT,
  biscuit:
    around(12, circle(0, 8, 2.4, '#dfa04a')) +
    circle(0, 0, 8.5, '#dfa04a') +
    around(6, circle(0, 4.5, 1, '#8a5524')) +
    circle(0, 0, 1, '#8a5524'),
  chocolate: moved(
    'rotate(-10)',
    rect(-9, -9, 18, 18, 2, '#4a2c20') + around(4, rect(1, 1, 6.5, 6.5, 1, '#744632')),
  ),
  comb: moved('translate(0 1)', around(3, moved('translate(0 -5.8)', CELL))),
  drop: path('M0-11C4-5 8-1 8 3A8 7.5 0 0 1-8 3C-8-1-4-5 0-11Z', '#6db1e6') + moved('translate(0 4)', GLINT),
  fish:
    path('M-12 0C-7-7 2-7 7-1L12-5V5L7 1C2 7-7 7-12 0Z', '#3d8fb3') +
    circle(-7, -1, 1, '#fff') +
    line('M-3-3Q-1 0-3 3', '#fff9', 1),
  flower: around(6, circle(0, 6, 4.2, '#ea6f92')) + circle(0, 0, 3.8, '#ffd23f'),
  grapes:
    dots(
      [
        [-6, -3],
        [0, -3],
        [6, -3],
        [-3, 2.3],
        [3, 2.3],
        [0, 7.6],
      ],
      3.1,
      '#74305f',
    ) + LEAF,
  lavender: sprig('#8468c9', GREEN),
  leaf: path('M-8 8C-11-3-2-10 9-9C10 2 3 11-8 8Z', GREEN) + line('M-9 9 4-4M-3 3V-2M0 0H5', '#e4f3d4', 1),
  lemon: moved('rotate(-20)', path('M-11 0C-7-10 7-10 11 0C7 10-7 10-11 0Z', '#f5cb2c') + LEAF + GLINT),
  nut: moved(
    'rotate(20)',
    path('M0-11C6-6 8 0 7 4C5 12-5 12-7 4C-8 0-6-6 0-11Z', '#b4713a') +
      line('M0-5V7M-3.5-1V5M3.5-1V5', '#8a5024', 0.9),
  ),
  strawberry:
    path('M0 11C-6 8-10 1-8-4C-6-8 6-8 8-4C10 1 6 8 0 11Z', '#df3450') +
    path('M0-3-3-5-7-6-3-8 0-11 3-8 7-6 3-5Z', GREEN) +
    dots(
      [
        [-4, 0],
        [0, 1],
        [4, 0],
        [-2, 5],
        [2, 5],
      ],
      0.7,
      '#ffe9a8',
    ),
  sun: circle(0, 0, 5.8, '#ffab1f') + around(10, line('M0 8V10.5', '#ffab1f', 1.7)),
  tomato:
    circle(0, 1, 9, '#df3f2b') +
    moved('translate(0 -6) scale(1 .65)', around(5, path('M-1.8 0 0 6.5 1.8 0Z', GREEN))) +
    moved('translate(-1 2)', GLINT),
  wheat: sprig('#dfa63a', '#b47f24'),
};

export type Motif = keyof typeof MOTIFS;
