import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share dialog, and none opens it long after the tap. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'shared';
    if (!(await setStringAsync(message))) throw error;
    return 'copied';
  }
  return 'shared';
}

export function shareCsv(fileName: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
