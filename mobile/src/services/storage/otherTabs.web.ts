/** Tabs share storage but not memory. The browser tells each one which keys the others change. */
export function watchOtherTabs(onChange: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => key !== null && onChange(key));
}

/** For making what must exist only once. Browsers give no locks to a page served over plain http from another machine. */
export const oneTabAtATime = <Result>(name: string, task: () => Promise<Result>): Promise<Result> =>
  isSecureContext ? navigator.locks.request(name, task) : task();
