export interface Palette {
  ground: string;
  card: string;
  /** A field or a button that lies on a card or over the camera. */
  raised: string;
  hairline: string;
  blurTint: string;
  scrim: string;
  text: string;
  muted: string;
  /** Fills, all under `onFill` text. */
  action: string;
  selected: string;
  highlight: string;
  onFill: string;
  /** Accents dark or light enough to be text. */
  good: string;
  caution: string;
  danger: string;
  recall: string;
  onRecall: string;
}

const FILLS = {
  action: '#ff3e7f',
  selected: '#2fe6b8',
  highlight: '#ffd23f',
  onFill: '#241933',
  recall: '#c22a2a',
  onRecall: '#ffffff',
  scrim: 'rgba(12,8,24,0.64)',
};

export const PALETTES: Record<'dark' | 'light', Palette> = {
  dark: {
    ...FILLS,
    ground: '#1b1330',
    card: '#241a3d',
    raised: '#2e2349',
    hairline: 'rgba(255,255,255,0.09)',
    blurTint: 'rgba(42,31,70,0.9)',
    text: '#fff6e9',
    muted: '#b9b0c4',
    good: '#2fe6b8',
    caution: '#ffd23f',
    danger: '#ff6b6b',
  },
  light: {
    ...FILLS,
    ground: '#fdf8f0',
    card: '#ffffff',
    raised: '#f5efe6',
    hairline: 'rgba(36,25,51,0.10)',
    blurTint: 'rgba(255,255,255,0.94)',
    text: '#241933',
    muted: '#655b73',
    good: '#08755c',
    caution: '#7d5d00',
    danger: '#c22a2a',
  },
};

export const MEDAL_COLORS = { bronze: '#e39a5c', silver: '#c9cedb', gold: '#ffd23f', platinum: '#b8f1ff' };

export type Tone = keyof Palette;

/** The colour at low opacity, as a background for text of that colour. */
export const translucent = (color: string): string => `${color}17`;
