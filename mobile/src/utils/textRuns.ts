import type { TextRange } from '../types/contents';

export interface TextRun<Mark extends string> {
  text: string;
  mark: Mark | undefined;
}

export const overlaps = (one: TextRange, other: TextRange): boolean =>
  one.start < other.end && other.start < one.end;

/** Cuts a text wherever its mark changes. Where ranges overlap, the mark listed first wins. */
export function textRuns<Mark extends string>(text: string, marks: [Mark, TextRange[]][]): TextRun<Mark>[] {
  const edges = marks.flatMap(([, ranges]) => ranges.flatMap(({ start, end }) => [start, end]));
  const cuts = [...new Set([0, ...edges])]
    .filter((cut) => cut < text.length)
    .sort((one, other) => one - other);
  const runs: TextRun<Mark>[] = [];
  for (const [index, start] of cuts.entries()) {
    const end = cuts[index + 1] ?? text.length;
    const mark = marks.find(([, ranges]) => ranges.some((range) => overlaps(range, { start, end })))?.[0];
    const last = runs.at(-1);
    if (last && last.mark === mark) last.text += text.slice(start, end);
    else runs.push({ text: text.slice(start, end), mark });
  }
  return runs;
}
