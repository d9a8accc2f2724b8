import { toBarcodeKey } from '@scanner/domain';
import { InvalidArgumentError } from 'commander';

import { countryCode } from './cleaning/countries';

function refuse(reason: string): never {
  throw new InvalidArgumentError(reason);
}

export function parseBarcode(typed: string): string {
  return toBarcodeKey(typed) ?? refuse('A barcode has 8, 12, 13 or 14 digits, and a valid check digit.');
}

export function parseCount(typed: string): number {
  return /^[1-9]\d{0,8}$/.test(typed) ? Number(typed) : refuse('It must be a whole number above 0.');
}

export function parseCountries(typed: string): string[] {
  return typed
    .split(',')
    .map((name) => countryCode(name) ?? refuse('Give two-letter codes, such as fr or fr,be.'));
}
