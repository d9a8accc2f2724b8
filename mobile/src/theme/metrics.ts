import { Platform, type TextStyle } from 'react-native';

export const RADIUS = { card: 20, row: 16, input: 14, bar: 28, pill: 999 };
export const SPACE = { screen: 20, cards: 14, rows: 10, inCard: 16 };
export const TOUCH_TARGET = 44;
/** Keeps lines readable in a desktop browser or on a tablet. */
export const COLUMN_WIDTH = 640;

const BOLD = 'Fredoka_700Bold';
const SEMIBOLD = 'Fredoka_600SemiBold';
const MONO = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TYPE = {
  figure: { fontFamily: BOLD, fontSize: 36 },
  title: { fontFamily: BOLD, fontSize: 26 },
  heading: { fontFamily: BOLD, fontSize: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 16 },
  barLabel: { fontFamily: SEMIBOLD, fontSize: 12 },
  body: { fontSize: 15, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  code: { fontFamily: MONO, fontSize: 13 },
  tag: { fontFamily: MONO, fontSize: 12, letterSpacing: 0.5, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
