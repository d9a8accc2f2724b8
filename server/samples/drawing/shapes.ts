import { line, path, rect } from './svg';

export const PAPER = '#fffaf0';
const SHADE = '#0002';
const shine = (x: number, top: number, bottom: number): string =>
  line(`M${x} ${top}V${bottom}`, '#fff5', 1.6);

interface Container {
  /** On a square of 100 units, standing on y = 86. */
  draw(body: string, accent: string): string;
  label: [top: number, width: number, height: number];
  footprint: number;
}

export const SHAPES = {
  bag: {
    draw: (body, accent) =>
      path('M28 18H72C71 38 78 62 75 82Q74 86 70 86H30Q26 86 25 82C22 62 29 38 28 18Z', body) +
      rect(26.5, 14, 47, 8, 1.5, accent) +
      line('M30 18H70', SHADE, 0.8) +
      shine(31, 28, 34),
    label: [36, 36, 39],
    footprint: 52,
  },
  bar: {
    draw: (body, accent) =>
      rect(14, 38, 72, 48, 5, body) + rect(21, 38, 4, 48, 0, accent) + rect(75, 38, 4, 48, 0, accent),
    label: [44, 42, 36],
    footprint: 72,
  },
  bottle: {
    draw: (body, accent) =>
      path('M45 14H55V29C55 37 65 38 65 48V82Q65 86 61 86H39Q35 86 35 82V48C35 38 45 37 45 29Z', body) +
      rect(44.2, 10, 11.6, 12, 1.5, accent) +
      line('M39.5 46Q40 42 44 39', '#fff5', 1.6),
    label: [51, 26, 29],
    footprint: 32,
  },
  box: {
    draw: (body, accent) =>
      rect(25, 14, 50, 72, 3, body) +
      path('M25 24V17Q25 14 28 14H72Q75 14 75 17V24Z', accent) +
      rect(25, 79, 50, 2, 0, accent),
    label: [31, 38, 42],
    footprint: 52,
  },
  carton: {
    draw: (body, accent) =>
      path('M31 32 36 18H64L69 32Z', accent) +
      rect(36, 13, 28, 6, 1, body) +
      path('M31 32H69V83Q69 86 66 86H34Q31 86 31 83Z', body) +
      rect(45, 22, 10, 6, 3, PAPER),
    label: [41, 30, 36],
    footprint: 40,
  },
  flask: {
    draw: (body, accent) =>
      rect(42, 12, 16, 14, 2.5, accent) + rect(31, 25, 38, 61, 10, body) + shine(36, 33, 38),
    label: [43, 29, 33],
    footprint: 38,
  },
  jar: {
    draw: (body, accent) =>
      rect(31, 25, 38, 8, 0, body) +
      rect(31, 25, 38, 8, 0, SHADE) +
      rect(25, 30, 50, 56, 10, body) +
      rect(28, 17, 44, 10, 3, accent) +
      shine(29, 40, 62),
    label: [41, 35, 36],
    footprint: 50,
  },
  pot: {
    draw: (body, accent) =>
      path('M22 38H78L73 81Q72 86 67 86H33Q28 86 27 81Z', body) +
      rect(19, 28, 62, 11, 3.5, accent) +
      shine(29, 45, 56),
    label: [46, 33, 33],
    footprint: 50,
  },
  pump: {
    draw: (body, accent) =>
      line('M50 26V13H39L36 15', accent, 3.6) +
      rect(43, 22, 14, 9, 2, accent) +
      rect(31, 30, 38, 56, 8, body) +
      shine(35.5, 37, 41),
    label: [45, 29, 33],
    footprint: 38,
  },
  tin: {
    draw: (body, accent) =>
      rect(16, 36, 68, 50, 9, body) +
      rect(14, 30, 72, 10, 4, accent) +
      rect(16, 40, 68, 2, 0, SHADE) +
      shine(22, 49, 70),
    label: [46, 44, 34],
    footprint: 68,
  },
  tube: {
    draw: (body, accent) =>
      rect(38, 73, 24, 13, 2.5, accent) +
      path('M29 17H71L64 72Q63 75 60 75H40Q37 75 36 72Z', body) +
      rect(28.5, 12, 43, 6, 1, accent),
    label: [28, 26, 34],
    footprint: 28,
  },
} satisfies Record<string, Container>;

export type Shape = keyof typeof SHAPES;
