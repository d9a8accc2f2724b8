import { phone } from '../phone';

export async function setStringAsync(text) {
  phone.clipboard = text;
  return true;
}
