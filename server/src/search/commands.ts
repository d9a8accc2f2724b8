import type { Db } from '../database/database';
import { updateSearchIndex } from './indexing';

/** The last step of an import, after its report. The products are already stored. */
export async function indexForSearch(db: Db): Promise<void> {
  if (process.stderr.isTTY)
    console.error('Indexing for search. If you stop this, the server will finish it.');
  await updateSearchIndex(db);
}
