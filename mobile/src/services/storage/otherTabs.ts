/** A phone runs one copy of the app. */
export function watchOtherTabs(_onChange: (key: string) => void): void {}

export const oneTabAtATime = <Result>(_name: string, task: () => Promise<Result>): Promise<Result> => task();
