import { lazy } from '../../caching';
import { findPhrases, indexPhrases } from '../text/phrases';
import type { Word } from '../text/words';
import { TRACE_CUES } from './traceWords';

const cueIndex = lazy(() => indexPhrases([TRACE_CUES]));

const SENTENCE_END = /[.!]|\n\s*\n/;
const ABBREVIATIONS = new Set(['ev', 'event', 'evtl', 'incl', 'inkl', 'st', 'u', 'a']);

function bracketsOpened(gap: string): number {
  let opened = 0;
  for (const character of gap) {
    if (character === '(' || character === '[') opened++;
    if (character === ')' || character === ']') opened--;
  }
  return opened;
}

/** For each word, whether it is in a warning about traces. One lasts to the end of its sentence or of its bracket. */
export function markTraces(words: Word[]): boolean[] {
  const cues = new Map(findPhrases(cueIndex(), words).map(({ first, meaning }) => [first, meaning]));
  if (cues.size === 0) return words.map(() => false);
  let isTrace = false;
  let depth = 0;
  return words.map(({ gap }, at) => {
    if (isTrace) {
      depth += bracketsOpened(gap);
      const endsSentence = SENTENCE_END.test(gap) && !ABBREVIATIONS.has(words[at - 1]?.folded ?? '');
      if (depth < 0 || endsSentence || (cues.get(at) === 'closes' && depth === 0)) isTrace = false;
    }
    if (!isTrace && cues.get(at) === 'opens') {
      isTrace = true;
      depth = 0;
    }
    return isTrace;
  });
}
