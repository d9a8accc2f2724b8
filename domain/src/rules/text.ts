/** Text as people compare it: without case, accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** The anonymous label under which a maker sees a thread's shopper. */
export function customerTag(threadId: string): string {
  return threadId.slice(-4);
}
