import type { OnProgress } from './files/lines';
import { MAX_PLACES, type Problem } from './tally';

const BAR_WIDTH = 30;

/** Other people's text must not move the cursor, recolour the terminal or reverse the line. */
export function inert(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, '\ufffd');
}

export function print(lines: string[]): void {
  console.log(lines.map(inert).join('\n'));
}

export const formatCount = (count: number): string => count.toLocaleString('en');

export function totalOf(problems: Problem<unknown>[]): number {
  return problems.reduce((total, { count }) => total + count, 0);
}

export function problemLines(
  title: string,
  problems: Problem<number | string>[],
  shown = MAX_PLACES,
): string[] {
  const lines = problems.map(({ cause, count, places }) => {
    const noun = typeof places[0] === 'string' ? '' : count === 1 ? 'line ' : 'lines ';
    const where = `${noun}${places.slice(0, shown).join(', ')}${count > shown ? ', …' : ''}`;
    return `  ${formatCount(count)} × ${cause} (${where})`;
  });
  return lines.length > 0 ? [`${title}:`, ...lines] : [];
}

export function unusedColumnLines(headings: string[]): string[] {
  return headings.length > 0 ? [`Columns not used: ${headings.join(', ')}`] : [];
}

/** Columns padded to their widest cell. */
export function tableLines(rows: string[][]): string[] {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

/** Draws on standard error, and only for a person: a log gets the closing report alone. */
export async function withProgressBar<Result>(
  work: (onProgress?: OnProgress) => Promise<Result>,
): Promise<Result> {
  if (!process.stderr.isTTY) return work();
  let drawn = '';
  const draw = (text: string): void => {
    if (text !== drawn) process.stderr.write(`\r\x1b[K${(drawn = text)}`);
  };
  return work((share) => {
    const bar = '█'.repeat(share * BAR_WIDTH).padEnd(BAR_WIDTH, '░');
    draw(share < 1 ? `Reading ${bar} ${Math.floor(share * 100)} %` : `Saving  ${bar}`);
  }).finally(() => draw(''));
}
