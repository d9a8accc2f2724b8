import { createLineIndex, LIMITS, mergeEntries } from '@scanner/domain';

import type { Db } from '../database/database';
import { entryRow, listFull, readEntries, removalRow, writeRows } from '../lists/rows';
import { copyFor, type Member } from './members';

/** Gives everyone the household's entries and the joiner's, each once. */
export async function mergeLists(
  tx: Db,
  now: Date,
  { inviter, joiner, everyone }: { inviter: Member; joiner: Member; everyone: Member[] },
): Promise<void> {
  const merged = new Map(
    (await readEntries(tx, inviter.userId, 'repurchase')).map((entry) => [entry.key, entry]),
  );
  const lines = createLineIndex(merged.values());
  const replacedKeys = new Map<string, string>();

  for (const own of await readEntries(tx, joiner.userId, 'repurchase')) {
    const entry = copyFor(inviter, own, joiner);
    const duplicate = merged.get(entry.text === null ? entry.key : (lines.find(entry.text)?.key ?? ''));
    if (duplicate) {
      merged.set(duplicate.key, mergeEntries(duplicate, entry));
      replacedKeys.set(entry.key, duplicate.key);
    } else {
      // A former member can come back with a line that either side has reworded since.
      const added = merged.has(entry.key) ? { ...entry, key: crypto.randomUUID() } : entry;
      merged.set(added.key, added);
      lines.add(added);
    }
  }
  if (merged.size > LIMITS.listItems) throw listFull();

  for (const member of everyone) {
    const rows = [...merged.values()].map((entry) => entryRow(copyFor(member, entry, inviter)));
    await writeRows(tx, now, member.userId, rows);
  }
  const replaced = [...replacedKeys].filter(([key]) => !merged.has(key));
  await writeRows(
    tx,
    now,
    joiner.userId,
    replaced.map(([key, mergedInto]) => removalRow({ list: 'repurchase', key }, now, mergedInto)),
  );
}
