import { readStoreUrl, STORE_URL_PROBLEMS } from '@scanner/domain';

export function readStoreLink(cell: string | undefined, warn: (cause: string) => void): string | undefined {
  if (!cell) return undefined;
  const link = readStoreUrl(cell);
  if (link.ok) return link.url;
  warn(`store_url: ${STORE_URL_PROBLEMS[link.problem]}`);
  return undefined;
}
