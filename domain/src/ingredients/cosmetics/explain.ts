import type { Language } from '../../rules/vocabulary';
import type { Finding } from '../finding';
import { inLanguage, textLookup } from '../text/tables';
import { ANNEXES_DATE, ANNEXES_URL } from './annexes';
import { cosmeticKey, namesOfItem } from './names';
import { findPlant, findSubstance, type Rule, type RuleKind, substances } from './substances';
import { COSMETIC_ROLES, RULE_SENTENCES, RULE_TAGS } from './texts';

export type { Finding, RuleKind };

export interface CosmeticName {
  /** What "What I avoid" stores. */
  key: string;
  name: string;
  /** Model-written, and to be marked so. */
  plainName: string | null;
}

export interface CosmeticExplanation extends CosmeticName {
  /** Model-written, and to be marked so. */
  role: string | null;
  /** Most important first. Empty when the tables hold no rule, which does not mean that there is none. */
  findings: Finding<RuleKind>[];
}

const roleName = textLookup(COSMETIC_ROLES);
const ruleTag = textLookup(RULE_TAGS);
const ruleSentence = textLookup(RULE_SENTENCES);

const CAPITALS =
  /\b(?:ci|peg|ppg|edta|bh[at]|dmdm|[dmt]ea|mipa|pca|pvp|v[pa]|hc|hema|paba|se|np|ap|eop)\b|\b[a-z]/g;
const displayName = (key: string): string => key.replace(CAPITALS, (letters) => letters.toUpperCase());

function toFinding(
  { kind, wording = kind, annex, entry, maximum }: Rule,
  language: Language,
): Finding<RuleKind> {
  const amount = (language === 'en' ? maximum : maximum?.replaceAll('.', ','))?.replace('-', '–') ?? '';
  const limit = maximum && ruleSentence(maximum.includes('-') ? 'limits' : 'limit', language);
  return {
    kind,
    tone: ['annexII', 'fragranceAllergen', 'hairDye'].includes(wording) ? 'caution' : 'neutral',
    tag: ruleTag(maximum ? 'limit' : wording, language)?.replace('{max}', amount) ?? null,
    text: [ruleSentence(wording, language), limit?.replace('{max}', amount)].filter(Boolean).join(' '),
    source: `${ruleSentence('source', language)} ${annex}/${entry}`,
    date: ANNEXES_DATE,
    url: ANNEXES_URL,
  };
}

/** "Parfum (Linalool, Citral)" is one item, whose allergens would otherwise go unmarked. */
function findingsInBrackets(item: string, ownKey: string, language: Language): Finding<RuleKind>[] {
  const others = new Set(namesOfItem(item).flatMap((name) => findSubstance(name) ?? []));
  return [...others]
    .filter(({ key }) => key !== ownKey)
    .flatMap(({ key, rules }) =>
      rules
        .filter(({ kind }) => kind === 'fragranceAllergen' || kind === 'annexII')
        .map((rule) => toFinding(rule, language))
        .map((finding) => ({ ...finding, text: `${displayName(key)}. ${finding.text}` })),
    );
}

/** Explains one item of a cosmetic's list, written as on the label. */
export function explainCosmetic(item: string, language: Language): CosmeticExplanation {
  const substance = findSubstance(item);
  const { plainNames, role } = (substance?.plainNames ? substance : findPlant(item)) ?? {};
  const rules = substance?.rules ?? [];
  const key = substance?.key ?? cosmeticKey(item);
  return {
    key,
    name: displayName(key),
    plainName: plainNames ? inLanguage(plainNames, language) : null,
    role: roleName(role ?? rules.find((rule) => rule.role)?.role ?? '', language),
    findings: [...rules.map((rule) => toFinding(rule, language)), ...findingsInBrackets(item, key, language)],
  };
}

/** Every ingredient that the tables name, in alphabetical order. */
export function listCosmetics(language: Language): CosmeticName[] {
  return [...substances().values()]
    .map(({ key, plainNames }) => ({
      key,
      name: displayName(key),
      plainName: plainNames ? inLanguage(plainNames, language) : null,
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}
