import type { DataCredit, ProductKind } from '@scanner/domain';

/** What holds for every row of a file. */
export interface FileContext {
  /** For rows that do not say. */
  kind?: ProductKind;
  /** For rows that are not open data. */
  credit: DataCredit;
  /** A nutrient's heading that says "100 g" or "100 ml". */
  per100Heading?: string;
}

export interface RowContext extends FileContext {
  isOpen: boolean;
  /** Told why a cell is left out. */
  warn: (cause: string) => void;
}
