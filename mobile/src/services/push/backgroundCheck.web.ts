/** A closed page runs nothing. */
export function checkRecallsInBackground(_check: () => Promise<void>): void {}
