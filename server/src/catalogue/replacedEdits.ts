import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { CELL_FACTS } from './factText';
import { MAX_PLACES, type Problem } from './problemCounter';

/** The facts typed in the console that a maker's staged rows would replace. An old file must not undo a correction unseen. */
export function findReplacedEdits(db: Db): Promise<Problem[]> {
  return rowsOf(
    db,
    sql`select fact as cause, count(*)::int as count, (array_agg(s.line order by s.line))[1:${MAX_PLACES}] as places
      from staged_products s join products p on p.barcode = s.barcode,
        unnest(string_to_array(${[...CELL_FACTS, 'pageUrl'].join()}, ',')) fact
      where not p.console_authors -> fact ? 'fromFile' and p.console_facts -> fact <> s.facts -> fact
      group by fact order by fact`,
  );
}
