/** The colours of what the system shows before the app's theme exists: icons and the splash screen. */
export const BRAND = {
  night: '#1b1330',
  plum: '#3d2a6b',
  cream: '#fff6e9',
  pink: '#ff3e7f',
  mint: '#2fe6b8',
  sun: '#ffd23f',
};
