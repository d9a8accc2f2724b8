import type { OnProgress } from './files/lines';

const BAR_WIDTH = 30;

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
