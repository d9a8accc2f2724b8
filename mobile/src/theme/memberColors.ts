import type { MemberColour } from '@scanner/domain';

/** Fills under `onFill`, in both themes. */
export const MEMBER_FILLS: Record<MemberColour, string> = {
  green: '#7be07b',
  pink: '#ff8fc0',
  yellow: '#ffd23f',
  blue: '#6cb8ff',
  orange: '#ffa24d',
  purple: '#c3a0ff',
  red: '#ff6b6b',
  grey: '#c9cedb',
};
