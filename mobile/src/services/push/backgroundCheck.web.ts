/** Browsers have no background task for a closed page. */
export function checkRecallsInBackground(_check: () => Promise<void>): void {}
