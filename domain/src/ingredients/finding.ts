/** What an authority or a regulation says of an additive or a cosmetic ingredient, in the reader's language. */
export interface Finding<Kind extends string = string> {
  kind: Kind;
  tone: 'caution' | 'neutral';
  /** A few words for a chip. Null when the finding belongs only in the full explanation. */
  tag: string | null;
  text: string;
  source: string;
  /** A day, a month or a year: "2017-06-15", "2024-02" or "2019". */
  date: string;
  url: string;
}
