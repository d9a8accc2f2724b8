/** Other people's text must not move the cursor, recolour the terminal or reverse the line. */
function stripControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, '\ufffd');
}

export function print(lines: string[]): void {
  console.log(lines.map(stripControlCharacters).join('\n'));
}

export const formatCount = (count: number): string => count.toLocaleString('en');

export function countLine(title: string, counts: Record<string, number>): string {
  const parts = Object.entries(counts).map(([outcome, count]) => `${formatCount(count)} ${outcome}`);
  return `${title}: ${parts.join(', ')}.`;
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
