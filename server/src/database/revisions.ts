/** A replayed or late request, which must change nothing. One without a revision always applies. */
export function isOutdated(revision: number | undefined, stored: number | undefined): boolean {
  return revision !== undefined && stored !== undefined && revision <= stored;
}
