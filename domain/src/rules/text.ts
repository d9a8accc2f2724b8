const PLAIN_SPELLINGS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', '’': "'" };

/** Text as people compare it: without case, accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[œæß’]/g, (character) => PLAIN_SPELLINGS[character] ?? '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** The anonymous label under which a maker sees a thread's shopper. */
export function customerTag(threadId: string): string {
  return threadId.slice(-4);
}
