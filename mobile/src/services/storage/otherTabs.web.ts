/** Tabs share storage but not memory. The browser tells each one which keys the others change. */
export function watchOtherTabs(onChange: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => key !== null && onChange(key));
}
