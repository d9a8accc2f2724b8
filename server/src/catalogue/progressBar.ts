const BAR_WIDTH = 30;

export function progressBar(share: number): string {
  const bar = '█'.repeat(share * BAR_WIDTH).padEnd(BAR_WIDTH, '░');
  return share < 1 ? `Reading ${bar} ${Math.floor(share * 100)} %` : `Saving  ${bar}`;
}

/** Draws on standard error, and only in a terminal, so that logs hold only the final report. */
export function withStatusLine<Result>(
  work: (show: (text: string) => void) => Promise<Result>,
): Promise<Result> {
  let shown = '';
  const show = (text: string): void => {
    if (process.stderr.isTTY && text !== shown) process.stderr.write(`\r\x1b[K${(shown = text)}`);
  };
  return work(show).finally(() => show(''));
}
