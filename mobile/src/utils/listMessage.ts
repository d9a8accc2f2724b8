/** Messaging apps fold or cut longer texts. */
const LONGEST_PREVIEW = 600;

interface ListMessage {
  title: string;
  lines: string[];
  url?: string;
  andMore: (count: number) => string;
}

/** The link comes first, then as many lines as stay readable. Without a link, the text is the whole list. */
export function listMessage({ title, lines, url, andMore }: ListMessage): string {
  if (!url) return [title, ...lines].join('\n• ');
  let length = 0;
  const shown = lines.filter((line) => (length += line.length) <= LONGEST_PREVIEW);
  const preview = [`${title}\n${url}`, ...shown].join('\n• ');
  return shown.length < lines.length ? `${preview}\n${andMore(lines.length - shown.length)}` : preview;
}
