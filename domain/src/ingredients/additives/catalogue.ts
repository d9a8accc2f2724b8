import { lazy } from '../../caching';
import { type Language } from '../../rules/vocabulary';
import { entriesOf, inLanguage, rowsOf } from '../text/tables';
import { ADDITIVE_NAMES } from './names';
import { ANIONS, CATIONS } from './saltNames';

export interface Anion {
  /** In each language. */
  names: string[];
  synonyms: string;
  codeByCation: Map<string, string>;
}

export const namesByCode = lazy(() => rowsOf(ADDITIVE_NAMES));

export const anions = lazy(() => {
  const entries = [...rowsOf(ANIONS)].map(([key, [salts = '', synonyms = '', ...names]]): [string, Anion] => {
    const pairs = entriesOf(salts).map((salt) => salt.split(' '));
    return [
      key,
      {
        names,
        synonyms,
        codeByCation: new Map(pairs.map(([cation = '', number]) => [cation, `E${number}`])),
      },
    ];
  });
  return new Map(entries);
});

const SALT_NAME: Record<Language, (anion: string, cation: string) => string> = {
  en: (anion, cation) => `${cation} ${anion}`,
  fr: (anion, cation) => `${anion} ${cation.startsWith('a') ? "d'" : 'de '}${cation}`,
  it: (anion, cation) => `${anion} di ${cation}`,
  de: (anion, cation) => cation + anion,
  es: (anion, cation) => `${anion} de ${cation}`,
  pt: (anion, cation) => `${anion} de ${cation}`,
  nl: (anion, cation) => cation + anion,
};

/** Every additive's name in one language, by its code. */
export function additiveNames(language: Language): Map<string, string> {
  const names = new Map([...namesByCode()].map(([code, cells]) => [code, inLanguage(cells, language)]));
  const cations = rowsOf(CATIONS);
  for (const anion of anions().values()) {
    for (const [cation, code] of anion.codeByCation) {
      const cationName = inLanguage(cations.get(cation) ?? [], language);
      names.set(code, SALT_NAME[language](inLanguage(anion.names, language), cationName));
    }
  }
  return names;
}
