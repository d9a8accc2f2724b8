import { toBarcodeKey } from '@scanner/domain';

const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;
/** Shorter numbers are more likely a shop's own references than codes that lost their zeros. */
const LOST_ITS_ZEROS = /^\d{7,11}$/;

/** Undoes what spreadsheets do to a long number: `="…"`, a leading apostrophe, grouping, ",00". */
export function digitsOf(cell: string): string {
  return cell.replace(/[.,]00?$/, '').replace(/^[="']+|"$|[\s-]|[.,](?=\d{3}(\D|$))/g, '');
}

export function isScientific(cell: string): boolean {
  return SCIENTIFIC.test(cell);
}

export function readBarcode(cell: string | undefined): { barcode: string } | { fault: string } {
  if (!cell) return { fault: 'no barcode' };
  if (isScientific(cell)) {
    return {
      fault:
        'barcode in scientific notation, which has lost digits: format the column as text and type it again',
    };
  }
  const digits = digitsOf(cell);
  const barcode = toBarcodeKey(LOST_ITS_ZEROS.test(digits) ? digits.padStart(12, '0') : digits);
  if (barcode) return { barcode };
  return {
    fault: /^(\d{8}|\d{12,14})$/.test(digits)
      ? 'barcode with a wrong check digit'
      : 'barcode that is not 8, 12, 13 or 14 digits',
  };
}
