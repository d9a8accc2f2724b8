export const MEDALS = [
  { level: 'bronze', threshold: 10 },
  { level: 'silver', threshold: 50 },
  { level: 'gold', threshold: 200 },
  { level: 'platinum', threshold: 500 },
] as const;

export type Medal = (typeof MEDALS)[number];

export function earnedMedal(scanCount: number): Medal | null {
  return MEDALS.filter((medal) => scanCount >= medal.threshold).at(-1) ?? null;
}

export function nextMedal(scanCount: number): Medal | null {
  return MEDALS.find((medal) => scanCount < medal.threshold) ?? null;
}
