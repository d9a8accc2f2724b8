export interface TextRun {
  text: string;
  isMarked: boolean;
}

/** The text cut at its marks, so that allergens can be set in bold. */
export function markedRuns(text: string, marks: number[][]): TextRun[] {
  const cuts = [0, ...marks.flat(), text.length];
  return cuts
    .slice(1)
    .map((end, index) => ({ text: text.slice(cuts[index], end), isMarked: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}

/** Labels are copied by hand, and a bracket left open would swallow the rest of the list. */
function unclosedBrackets(text: string): number[] {
  const open: number[] = [];
  for (let at = 0; at < text.length; at++) {
    if ('(['.includes(text.charAt(at))) open.push(at);
    if (')]'.includes(text.charAt(at))) open.pop();
  }
  return open;
}

/** A cosmetic's ingredients, in order. A comma inside brackets, or between digits as in 1,2-Hexanediol, separates nothing. */
export function splitIngredients(text: string): string[] {
  const items = [''];
  const unclosed = new Set(unclosedBrackets(text));
  let depth = 0;
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    if ('(['.includes(character) && !unclosed.has(at)) depth++;
    if (')]'.includes(character)) depth = Math.max(depth - 1, 0);
    // "CI 77891,1,2-Hexanediol": only a number of one or two digits is a position in a name, or a decimal.
    const isInName =
      character === ',' &&
      /(^|\D)\d{1,2}$/.test(text.slice(Math.max(at - 3, 0), at)) &&
      /\d/.test(text.charAt(at + 1));
    if (depth === 0 && ',;•·●\n'.includes(character) && !isInName) items.push('');
    else items[items.length - 1] += character;
  }
  return items.map((item) => item.trim().replace(/\.$/, '')).filter(Boolean);
}
