const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run a cell that starts like a formula; the apostrophe keeps it as text. */
function cell(value: string | number): string {
  const text = /^\s*[=+\-@]/.test(String(value)) ? `'${value}` : String(value);
  return `"${text.replace(/"/g, '""')}"`;
}

/** With the mark by which Excel recognises UTF-8. */
export function toCsv(rows: (string | number)[][], separator: ',' | ';'): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(cell).join(separator)}\r\n`).join('');
}
