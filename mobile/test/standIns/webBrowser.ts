import { phone } from '../phone';

export async function openBrowserAsync(url) {
  phone.openedPages.push(url);
  return { type: 'opened' };
}
