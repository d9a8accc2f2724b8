import { LIMITS } from '../rules/limits';
import { foldText } from '../rules/text';

const UNITS =
  'kg|kilos?|chil[io]|quilos?|g|gr|grammes?|grams?|gramm|grammi|gramos|gramas|mg|l|litres?|liters?|litri|litros?|cl|dl|ml|lb|oz';
const MEASURE = `\\d+(?:[.,/]\\d+)? ?(?:${UNITS})\\.?`;
const LEADING_MEASURE = new RegExp(`^(${MEASURE}) (?:(?:de|of|di) |d['’])?(\\p{L}.*)$`, 'iu');
const TRAILING_MEASURE = new RegExp(`^(.*\\p{L}{3}),? (${MEASURE})$`, 'iu');

/** After a number, these make it a measure or part of a name: "2 kg", "4 épices", "7 up". */
const NOT_COUNTED = new RegExp(
  `^(?:${UNITS}|up|epices|baies|quarts|saisons|spices?|stagioni|en 1|in 1)(?:$|[ .])`,
);

const COUNTED_LINES = [
  /^(?<count>\d+) ?[x×*] (?<text>\p{L}.*)$/iu,
  /^[x×](?<count>\d+) (?<text>\p{L}.*)$/iu,
  /^(?<text>.+?)(?: [x*]| ?×) ?(?<count>\d+)$/iu,
  /^(?<text>.+) (?<count>\d+) ?[x×]$/iu,
];
const NUMBER_FIRST = /^(?<count>\d+) (?<text>\p{L}{2}.*)$/u;

/** "3 citrons" and "yaourts x4" give a quantity. Any other number stays in the text. */
export function readTypedLine(typed: string): { text: string; quantity?: number } {
  const line = typed.replace(/\s+/g, ' ').trim();
  const numberFirst = NUMBER_FIRST.exec(line)?.groups;
  const { count, text } =
    COUNTED_LINES.map((pattern) => pattern.exec(line)?.groups).find(Boolean) ??
    (numberFirst?.text && !NOT_COUNTED.test(foldText(numberFirst.text)) ? numberFirst : {});
  const quantity = Number(count);
  return text && quantity >= 1 && quantity <= LIMITS.quantity ? { text, quantity } : { text: line };
}

/** The lines of a pasted list, without their bullets, numbering or checkboxes. */
export function splitPastedLines(pasted: string): string[] {
  return pasted
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.replace(/^\s*(?:(?:[-*–]|\d+[.)])\s+|[•◦☐]\s*|\[[ xX]?\]\s*)*/, '').trim())
    .filter(Boolean);
}

/** "2 kg de pommes" as a row shows it: "pommes", over "2 kg". */
export function splitMeasure(text: string): { name: string; measure: string } {
  const [, leading, rest] = LEADING_MEASURE.exec(text) ?? [];
  if (leading && rest) return { name: rest, measure: leading };
  const [, name = text, measure = ''] = TRAILING_MEASURE.exec(text) ?? [];
  return { name, measure };
}
