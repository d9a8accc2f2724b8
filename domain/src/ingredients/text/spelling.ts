/** Whether one letter added, dropped or changed, or two swapped, is all that separates two words. */
export function isOneEditApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const rest = a[at] === b[at + 1] && a[at + 1] === b[at] ? at + 2 : at + 1;
  return a.slice(rest) === b.slice(rest);
}
