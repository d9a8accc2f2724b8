import { createHash } from 'node:crypto';

import { Markup } from './markup';

/** The app's palette and shapes. System fonts only, so that the page costs one request. */
const CSS = `
:root {
  color-scheme: dark light;
  --ground: #1b1330; --card: #241a3d; --hairline: #ffffff17; --text: #fff6e9; --quiet: #b9b0c4;
  --good: #2fe6b8; --caution: #ffd23f; --danger: #ff5a5a;
}
@media (prefers-color-scheme: light) {
  :root {
    --ground: #fdf8f0; --card: #ffffff; --hairline: #2419331a; --text: #241933; --quiet: #655b73;
    --good: #08755c; --caution: #7d5d00; --danger: #c22a2a;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
body, main, ul, footer { display: flex; flex-direction: column; gap: 14px; }
body { max-width: 34rem; margin: auto; padding: 20px; }
h1, h2, strong, .button, .grade { font-family: ui-rounded, system-ui, sans-serif; font-weight: 700; line-height: 1.25; }
h1 { font-size: 1.45rem; margin-bottom: 4px; }
h2 { font-size: 1.05rem; margin-bottom: 4px; }
a { color: inherit; }
ul { gap: 10px; padding: 0; list-style: none; }
header, code { color: var(--quiet); font: 0.8rem ui-monospace, monospace; letter-spacing: 0.06em; text-transform: uppercase; }
footer { gap: 4px; color: var(--quiet); font-size: 0.85rem; text-align: center; }
.card, li { background: var(--card); border: 1px solid var(--hairline); border-radius: 20px; padding: 16px; }
li { display: grid; gap: 10px; border-radius: 16px; padding: 10px 12px; }
li p { font-size: 0.9rem; }
.row { display: flex; align-items: center; gap: 12px; }
.row > div { flex: 1; min-width: 0; }
img { flex: none; width: 52px; height: 52px; border-radius: 12px; background: #ffffff; object-fit: contain; }
.card img { width: 104px; height: 104px; border-radius: 16px; }
.quiet { color: var(--quiet); }
.caution { color: var(--caution); }
.quantity { flex: none; }
.grade { flex: none; display: grid; place-items: center; width: 2.4em; height: 2.4em; border: 2px solid; border-radius: 50%; }
.grade-A, .grade-B { color: var(--good); }
.grade-C { color: var(--caution); }
.grade-D, .grade-E { color: var(--danger); }
.recall { background: #c22a2a; color: #ffffff; border-radius: 20px; padding: 14px 16px; }
li .recall { border-radius: 12px; padding: 10px 12px; }
.recall a { display: inline-flex; align-items: center; min-height: 44px; font-weight: 600; }
.button {
  display: grid; place-items: center; min-height: 50px; padding: 8px 20px; text-align: center; text-decoration: none;
  border: 1px solid var(--quiet); border-radius: 25px;
}
.button:active { opacity: 0.8; }
.main { position: sticky; bottom: 14px; background: #ff3e7f; border-color: #ff3e7f; color: #241933; }
`;

export const STYLE = new Markup(`<style>${CSS}</style>`);
export const STYLE_HASH = `sha256-${createHash('sha256').update(CSS).digest('base64')}`;
