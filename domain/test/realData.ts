import { existsSync, readFileSync } from 'node:fs';

const DATA = new URL('../../../shared/data/', import.meta.url);

/** The public files are not part of the project. Tests that need them skip where they are absent. */
export const hasRealData = existsSync(DATA);

export const readData = (path: string): string => readFileSync(new URL(path, DATA), 'utf8');

export interface ParsedIngredient {
  id: string;
  text: string;
  ingredients?: ParsedIngredient[];
}

export interface RealProduct {
  code: string;
  ingredients_text?: string;
  ingredients?: ParsedIngredient[];
}

export function readProducts(file: string): RealProduct[] {
  return readData(`products/${file}`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export interface TaxonomyEntry {
  parents: TaxonomyEntry[];
  /** By language. */
  names: Record<string, string[]>;
  properties: Record<string, string>;
}

const toId = (language: string, name: string): string =>
  `${language}:${name
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')}`;

/** One of Open Food Facts' taxonomies. */
export function readTaxonomy(...files: string[]) {
  const byId = new Map<string, TaxonomyEntry>();
  const blocks = files.flatMap((file) => readData(`reference/${file}`).split(/\n\s*\n/));
  const entries = blocks.map((block) => {
    const entry: TaxonomyEntry = { parents: [], names: {}, properties: {} };
    for (const [, key = '', value = ''] of block.matchAll(/^(\w{4,}):en: ?(.*)/gm))
      entry.properties[key] = value.trim();
    for (const [, language = '', list = ''] of block.matchAll(/^([a-z]{2}): ?(.*)/gm)) {
      const names = list.split(', ').map((name) => name.trim());
      entry.names[language] = names;
      for (const id of names.map((name) => toId(language, name))) if (!byId.has(id)) byId.set(id, entry);
    }
    return entry;
  });
  const find = (tag: string) => byId.get(toId(tag.slice(0, 2), tag.slice(3)));
  entries.forEach((entry, at) => {
    entry.parents = [...(blocks[at] ?? '').matchAll(/^< ?(.*)/gm)].flatMap(([, tag = '']) => find(tag) ?? []);
  });
  return { entries, find };
}

/** The values of a property on an entry, or else on its nearest ancestors that have it. */
export function inherited(entry: TaxonomyEntry | undefined, property: string): string[] {
  if (!entry) return [];
  const own = entry.properties[property];
  if (own) return own.split(',').map((value) => value.trim().replace(/^en: ?/, ''));
  return entry.parents.filter((parent) => parent !== entry).flatMap((parent) => inherited(parent, property));
}

export const flatten = (ingredients: ParsedIngredient[] = []): ParsedIngredient[] =>
  ingredients.flatMap((ingredient) => [ingredient, ...flatten(ingredient.ingredients)]);
