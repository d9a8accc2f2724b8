/** expo-web-browser would open a small popup that can reach back into the app. */
export function openInBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}
