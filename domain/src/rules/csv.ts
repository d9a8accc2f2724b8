const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run a cell that starts like a formula; the apostrophe keeps it as text. */
function cell(value: string | number): string {
  const text = /^\s*[=+\-@]/.test(String(value)) ? `'${value}` : String(value);
  return `"${text.replace(/"/g, '""')}"`;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function toCsv(rows: (string | number)[][], separator: ',' | ';'): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(cell).join(separator)}\r\n`).join('');
}
