import { cachedByWord, lazy } from '../../caching';
import type { Language } from '../../rules/vocabulary';
import type { Finding } from '../finding';
import { rowsOf, textLookup, withCapital } from '../text/tables';
import { AUTHORISATION, EFSA_OPINIONS, LATER_EFSA_OPINIONS, OTHER_ASSESSMENTS } from './assessments';
import { additiveNames } from './catalogue';
import { additiveCode } from './codes';
import { ADDITIVE_ROLES, ADDITIVE_SOURCES } from './roles';
import { FINDING_SENTENCES, FINDING_TAGS, ROLE_NAMES, ROLE_SENTENCES, SOURCE_SENTENCES } from './texts';

export type { Finding };
export { statedRoles } from './statedRoles';

export interface AdditiveExplanation {
  code: string;
  name: string;
  /** Such as "Raising agent": the function that the label states, or else its main one. */
  role: string;
  explanation: string;
  /** Most important first. */
  findings: Finding[];
}

type Assessment = Pick<Finding, 'kind' | 'source' | 'date' | 'url'>;

const CAUTIONS = [
  'withdrawn',
  'genotoxicity',
  'exceeded',
  'colorectalCancer',
  'childAttention',
  'exceededByHighConsumers',
];

const namesIn = cachedByWord((language) => additiveNames(language as Language));
const roles = lazy(() => rowsOf(ADDITIVE_ROLES));
const sources = lazy(() => rowsOf(ADDITIVE_SOURCES));
const opinions = lazy(() => rowsOf(LATER_EFSA_OPINIONS + EFSA_OPINIONS));
const roleName = textLookup(ROLE_NAMES);
const roleSentence = textLookup(ROLE_SENTENCES);
const sourceSentence = textLookup(SOURCE_SENTENCES);
const findingTag = textLookup(FINDING_TAGS);
const findingSentence = textLookup(FINDING_SENTENCES);

const numberOf = (code: string): number => parseInt(code.slice(1), 10);

/** "150" and "140-155" hold E150 and E150d. "150d" and "=150" hold only that code. */
function holds(numbers: string, code: string): boolean {
  return numbers.split(/\s+/).some((entry) => {
    const [from = NaN, to = from] = entry.split('-').map(Number);
    return `E${entry.replace('=', '')}` === code || (from <= numberOf(code) && numberOf(code) <= to);
  });
}

function rowHolding(rows: Map<string, string[]>, code: string): string {
  return [...rows].find(([, [numbers = '']]) => holds(numbers, code))?.[0] ?? '';
}

/** Newest first. */
const efsaAssessments = cachedByWord((code): Assessment[] =>
  [...opinions()].flatMap(([number, [date = '', ...conclusions]]) => {
    const kind = conclusions.find((conclusion) => holds(conclusion, code))?.split(' ')[0];
    return kind ? { kind, source: 'EFSA', date, url: `https://doi.org/10.2903/j.efsa.${number}` } : [];
  }),
);

function findingsOn(code: string, language: Language): Finding[] {
  const efsa = efsaAssessments(code);
  const superseded = efsa.slice(1);
  const assessments = [...efsa, ...OTHER_ASSESSMENTS.filter(({ numbers }) => holds(numbers, code))];
  if (!assessments.some(({ kind }) => kind === 'withdrawn')) assessments.push(AUTHORISATION);

  const rank = ({ kind, tone, tag }: Finding): number =>
    tone === 'caution' ? CAUTIONS.indexOf(kind) : CAUTIONS.length + (tag ? 0 : 1);
  return assessments
    .map((assessment): Finding => {
      const { kind, source, date, url } = assessment;
      const isCurrent = !superseded.includes(assessment);
      const tone = isCurrent && CAUTIONS.includes(kind) ? 'caution' : 'neutral';
      const tag = isCurrent ? findingTag(kind, language) : null;
      return { kind, tone, tag, text: findingSentence(kind, language) ?? '', source, date, url };
    })
    .sort((a, b) => rank(a) - rank(b));
}

/** Null for a number that is not, and was not lately, authorised in the EU. */
export function explainAdditive(
  written: string,
  language: Language,
  statedRole?: string,
): AdditiveExplanation | null {
  const code = additiveCode(written);
  const name = namesIn(language).get(code);
  if (!name) return null;
  const role = statedRole ?? rowHolding(roles(), code);
  const sentences = [sourceSentence(rowHolding(sources(), code), language), roleSentence(role, language)];
  return {
    code,
    name: withCapital(name),
    role: roleName(role, language) ?? '',
    explanation: sentences.filter(Boolean).join(' '),
    findings: findingsOn(code, language),
  };
}

/** In the order of their numbers. */
export function listAdditives(language: Language): { code: string; name: string }[] {
  return [...namesIn(language)]
    .map(([code, name]) => ({ code, name: withCapital(name) }))
    .sort((a, b) => numberOf(a.code) - numberOf(b.code) || (a.code < b.code ? -1 : 1));
}
