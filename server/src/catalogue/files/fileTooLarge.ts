import { OperatorError } from '../../operatorError';

export const MEGABYTE = 1024 * 1024;

export class FileTooLarge extends OperatorError {
  constructor(excess: string) {
    super(`The file is too large: ${excess}. Split it, and try again. Nothing was imported.`);
  }
}

export const tooManyBytes = (limit: number): FileTooLarge =>
  new FileTooLarge(`it holds more than ${Math.ceil(limit / MEGABYTE)} MB once unpacked`);

export const tooManyRows = (limit: number): FileTooLarge =>
  new FileTooLarge(`it has more than ${limit.toLocaleString('en')} rows`);
