/** A phone runs one copy of the app. */
export function watchOtherTabs(_onChange: (key: string) => void): void {}
