export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const circle = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const path = (outline: string, fill: string): string => `<path d="${outline}" fill="${fill}"/>`;

export const line = (outline: string, colour: string, width: number): string =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

export const moved = (transform: string, shapes: string): string =>
  `<g transform="${transform}">${shapes}</g>`;

/** Copies of `shapes`, evenly turned about the origin. */
export const around = (count: number, shapes: string): string =>
  Array.from({ length: count }, (_, index) => moved(`rotate(${(index * 360) / count})`, shapes)).join('');
