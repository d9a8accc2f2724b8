import { foldText } from '../../rules/text';
import type { Span } from '../text/words';

export interface CosmeticList {
  /** The part of a kit, such as "Révélateur", or "+/-" before the colourants that depend on the shade. */
  title: string | null;
  items: Span[];
}

export interface CosmeticLabel {
  /** Empty when the text is no list. */
  lists: CosmeticList[];
  /** Directions, footnotes and formula codes. */
  notes: string[];
}

const HEADING =
  /^[^:,]{0,40}?\b(?:ingr[ée]di[eë]nt\w*|inci|composition|inhaltsstoffe)\b(?:[^:,]{0,60}:|(?<=^\w+\S*)\s)/i;
const TITLE = /^(?:([^:\d(]{2,60}|[^:]{2,40}[ )]\d?)\s*:(?!\d)|(\+\/-))/;
const SHADES =
  /\[\s*(?=\+\/-|may contain|peut contenir)([^[\]]*)\]|\(\s*(?=\+\/-|may contain|peut contenir)([^()]{20,})\)/gi;
const FORMULA_CODE =
  /[([]?\b(?:f[.,]? ?i[.,]? ?l\b\.? ?|pr-)?[a-z]?\d{5,}\/\d+[)\]]?$|[([](?:f\.?i\.?l|pr-)[^)\]]*[)\]]$/i;
const FOOTNOTE =
  /[*°]{1,4}\s*(?:ingr[ée]di|issu|from|certifi|organic|naturellement|naturally|composant|produit|transform|\d+ ?%)/i;
const PROSE =
  /\b(appliquer|appliquez|masser|massez|rincer|rincez|eviter|evitez|utiliser|conserver|tenir|agiter|laisser|usage|ne pas|issus?|issues?|agriculture|sont|contact|apply|rinse|avoid|keep|farming|du total|of the)\b/;
/** A full stop in "0.5%", "F.I.L" or "Alcohol Denat., Aqua" ends nothing. */
const SENTENCE_END = /(?<!\b(?:[a-z]|no|var|ssp|spp|ext|vit))\.(?=\s+[^\s,;]|[*°]|\s*$)/gi;
/** Not the comma of "1,2-Hexanediol", "N,N-Bis" or "0,5 %". In "CI 77891,1,2-Hexanediol" the first one separates. */
const COMMA = /(?<!(?:^|\D)\d{1,2}'?|\b[NO]'?),|,(?!\d|[NO]'?[-,])|[;•·●|]/gi;
const DASH_OR_LINE = /\s[-–]\s|\r?\n/g;
const MAX_NAME_WORDS = 14;

function trimmed(text: string, start: number, end: number): Span {
  const piece = text.slice(start, end);
  const from = start + piece.length - piece.trimStart().length;
  const word = piece.trim();
  return { word, start: from, end: from + word.length };
}

/** The stretches inside brackets. Labels are copied by hand, and a bracket left open must not swallow the list. */
function bracketRanges(text: string): [number, number][] {
  const ranges: [number, number][] = [];
  const open: number[] = [];
  for (const { index, 0: bracket } of text.matchAll(/[()[\]]/g)) {
    if ('(['.includes(bracket)) open.push(index);
    else ranges.push([open.pop() ?? index, index]);
  }
  return ranges;
}

function splitAt(text: string, { word, start, end }: Span, separator: RegExp): Span[] {
  const brackets = bracketRanges(word);
  const pieces: Span[] = [];
  let from = start;
  for (const { index, 0: match } of word.matchAll(separator)) {
    if (brackets.some(([open, close]) => open < index && index < close)) continue;
    pieces.push(trimmed(text, from, start + index));
    from = start + index + match.length;
  }
  return [...pieces, trimmed(text, from, end)].filter((piece) => piece.word !== '');
}

/** Where a sentence stops being ingredients. */
function noteOffset(sentence: string): number {
  const offsets = [sentence.search(FOOTNOTE), sentence.search(FORMULA_CODE)];
  return Math.min(sentence.length, ...offsets.filter((offset) => offset >= 0));
}

const isProse = ({ word }: Span): boolean => PROSE.test(foldText(word));
const oneLine = (words: string): string => words.replace(/\s+/g, ' ').trim();

/** A cosmetic's ingredients in label order, apart from whatever else was copied with them. */
export function splitCosmetics(label: string): CosmeticLabel {
  // Replaced character for character, so that positions stay those of the label.
  const text = label.replace(SHADES, (shades) => `;${shades.slice(1, -1)} `);
  const whole = trimmed(text, 0, text.length);
  const separator =
    splitAt(text, whole, DASH_OR_LINE).length > 2 * (splitAt(text, whole, COMMA).length - 1)
      ? DASH_OR_LINE
      : null;
  const lists: CosmeticList[] = [{ title: null, items: [] }];
  const notes: string[] = [];

  for (const sentence of splitAt(text, whole, SENTENCE_END)) {
    const listEnd = sentence.start + noteOffset(sentence.word);
    const pieces = splitAt(text, trimmed(text, sentence.start, listEnd), COMMA).flatMap((piece) =>
      separator ? splitAt(text, piece, separator) : piece,
    );
    // Prose ends the list only when it opens the sentence: "Aloe issu de…" may sit among ingredients.
    const startsAsProse = pieces[0] !== undefined && isProse(pieces[0]);
    for (const piece of startsAsProse ? [] : pieces) {
      const heading = HEADING.exec(piece.word);
      const title = heading ? null : TITLE.exec(piece.word);
      if (title) lists.push({ title: oneLine(title[1] ?? title[0]), items: [] });
      const item = trimmed(text, piece.start + ((heading ?? title)?.[0].length ?? 0), piece.end);
      if (/[^\s*°.-]/.test(item.word))
        lists[lists.length - 1]?.items.push({ ...item, word: oneLine(item.word) });
    }
    const note = oneLine(text.slice(startsAsProse ? sentence.start : listEnd, sentence.end));
    if (note) notes.push(note);
  }

  const items = lists.flatMap((list) => list.items);
  const runOn = items.filter(({ word }) => word.split(' ').length > MAX_NAME_WORDS);
  const isList = runOn.reduce((length, { word }) => length + word.length, 0) < text.length / 3;
  return isList && items.length > 0
    ? { lists: lists.filter((list) => list.items.length > 0), notes }
    : { lists: [], notes: [] };
}
