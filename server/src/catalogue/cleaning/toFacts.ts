import { foldText, NUTRIENTS, nutriScore, type ProductKind } from '@scanner/domain';

import { openCreditOf, type ProductFacts } from '../../products/facts';
import type { ProductCells, ProductField } from '../files/productFields';
import { readDeclarations } from './allergens';
import { digitsOf } from './barcodes';
import { readCategories } from './categories';
import { readCountries } from './countries';
import { readFrontPhoto } from './frontPhoto';
import { readIngredients } from './ingredients';
import { readAdditives, readLabels } from './labels';
import { memoize } from './memoize';
import { addNutrition } from './nutrition';
import type { RowContext } from './rowContext';
import { readStoreLink } from './storeLink';
import { distinct, looseKey, plainText, readableTag, shortText, splitList } from './text';

const OPEN_PAGE = /^https?:\/\/[\w.-]*\bopen(food|beauty)facts\.org\//;
const FOOD = /^(food|aliment(s|aire|ation)?|nourriture|epicerie|boissons?|drinks?)$/;
const BEAUTY = /^(beauty|beaute|cosmetiques?|cosmetics?|hygiene)$/;
const NONE = /^(none|neant|aucune?|(aucune?|sans|no|pas d[e']) ?(additif|additive|label)s?)\.?$/;
/** Caps a sheet's size, because phones store hundreds of them. */
export const MAX_CELL_LENGTH = 20_000;
const DAY_SECONDS = 86_400;
const LATEST_TIME = Date.UTC(2100, 0) / 1000;

/** A row that was exported and then saved again as a spreadsheet is still Open Food Facts' work. */
export function comesFromOpenData({ sourcePage = '', modifiedAt }: ProductCells): boolean {
  return modifiedAt !== undefined || OPEN_PAGE.test(sourcePage);
}

function readKind(cells: ProductCells, { kind, isOpen, warn }: RowContext): ProductKind | undefined {
  const fileKind = kind ?? (OPEN_PAGE.exec(cells.sourcePage ?? '')?.[1] as ProductKind | undefined);
  // A record that was moved to Open Beauty Facts still says "food".
  if (isOpen && fileKind === 'beauty') return fileKind;
  if (cells.kind) {
    const word = looseKey(cells.kind);
    if (FOOD.test(word)) return 'food';
    if (BEAUTY.test(word)) return 'beauty';
    warn('kind: neither "food" nor "beauty"');
  }
  return fileKind;
}

function readGrade(cell: string | undefined, { warn }: RowContext): ProductFacts['nutriScore'] {
  if (!cell) return undefined;
  const letter = cell.replace(/^nutri-?score\s*|\.$/gi, '').toUpperCase();
  const grade = nutriScore.options.find((option) => option === letter);
  if (grade) return grade;
  if (/^no[tn][- ]applicable$/i.test(cell)) return 'notApplicable';
  if (plainText(cell)) warn('nutri_score: not a letter from A to E');
  return undefined;
}

const dayOfNumber = memoize((days) => new Date(Number(days) * DAY_SECONDS * 1000).toISOString().slice(0, 10));

/** Seconds or an ISO date: one of the export's scripts swaps the two columns' headings. */
function readDay(cell = ''): string | undefined {
  const isoDay = /^\d{4}-\d\d-\d\d/.exec(cell)?.[0];
  const time = isoDay ? Date.parse(isoDay) / 1000 : Number(cell) || Number(digitsOf(cell));
  return time > 0 && time < LATEST_TIME ? dayOfNumber(String(Math.floor(time / DAY_SECONDS))) : undefined;
}

const packagingPart = memoize((part) =>
  /\b(unknown|inconnu)/i.test(part) ? undefined : readableTag(part.replace(/(?<=\p{L})-(?=\p{Ll})/gu, ' ')),
);

function readPackaging(
  { packaging, packagingParts }: ProductCells,
  { isOpen }: RowContext,
): string | undefined {
  const cell = packaging ?? packagingParts;
  const isTagList = isOpen || /(^|,)[a-z]{2}:/.test(cell ?? '');
  return shortText(isTagList ? distinct(splitList(cell).map(packagingPart))?.join(', ') : cell);
}

/** Contributors type the ℮ of an estimated weight as a letter. A bare number may be a shop's stock. */
function readFormat(cells: ProductCells, { warn }: RowContext): string | undefined {
  const format = shortText(cells.format ?? cells.netWeight ?? cells.volume)?.replace(/(?<=[gl]) e$/i, '');
  if (!/^[\d.,]+$/.test(format ?? '')) return format;
  warn('format: a number without a unit');
  return undefined;
}

function readPagePath({ handle = '' }: ProductCells): string | undefined {
  return /^[^\s./\p{C}]{1,255}$/u.test(handle) ? `/products/${encodeURIComponent(handle)}` : undefined;
}

function readCount(cell: string | undefined): number | undefined {
  const digits = cell ? digitsOf(cell) : '';
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}

/** A maker's "none" empties a list. Open data's is ignored, because it often only means "not filled in". */
function noneIn(cell: string | undefined, { isOpen }: RowContext): [] | undefined {
  return !isOpen && cell && NONE.test(foldText(cell)) ? [] : undefined;
}

function addCategories(facts: ProductFacts, cell: string | undefined, { isOpen }: RowContext): void {
  const categories = readCategories(cell);
  // A maker's own words must not replace the tags that alternatives and aisles rely on.
  if (isOpen || /^[a-z]{2}:/.test(cell ?? '')) facts.categories = categories;
  else if (categories) facts.fallback = { categories };
}

/** A row without a name is still worth a sheet when it says what the product holds. */
function addFallbackName(facts: ProductFacts, { genericName }: ProductCells): void {
  if (facts.name || !(facts.ingredients || NUTRIENTS.some((nutrient) => nutrient in facts))) return;
  const name = shortText(genericName) ?? facts.brand;
  if (name) facts.fallback = { ...facts.fallback, name };
}

function dropOversized(cells: ProductCells, { warn }: RowContext): void {
  for (const field in cells) {
    if ((cells[field as ProductField]?.length ?? 0) <= MAX_CELL_LENGTH) continue;
    cells[field as ProductField] = undefined;
    warn(`a cell of more than ${MAX_CELL_LENGTH} characters`);
  }
}

/** Everything that a sheet will show of this row, ready to read. What the row lacks is undefined. */
export function toFacts(cells: ProductCells, context: RowContext): ProductFacts {
  const { isOpen, warn } = context;
  dropOversized(cells, context);
  const kind = readKind(cells, context);
  const brands = [cells.brand, ...splitList(cells.brands)]
    .map(shortText)
    .filter((brand) => brand !== undefined);
  const makerName = shortText(cells.maker ?? cells.brandOwner);
  const { ingredients, ingredientMarks } =
    readIngredients(cells.frenchIngredients, kind) ?? readIngredients(cells.ingredients, kind) ?? {};
  const { allergens, traces } = readDeclarations(cells, isOpen);

  const facts: ProductFacts = {
    name: shortText(cells.frenchName) ?? shortText(cells.name),
    kind,
    brand: brands[0],
    brandKeys: brands.length > 0 ? [...new Set(brands.map(looseKey))] : undefined,
    makerName,
    makerKey: makerName && foldText(makerName),
    packaging: readPackaging(cells, context),
    format: readFormat(cells, context),
    nutriScore: readGrade(cells.nutriScore, context),
    nova: [1, 2, 3, 4].find((group) => group === Number(cells.nova)),
    allergens,
    traces,
    // Open Beauty Facts gives food additives' numbers to ingredients such as glycerin.
    additives:
      kind === 'beauty' ? undefined : (readAdditives(cells.additives) ?? noneIn(cells.additives, context)),
    labels: noneIn(cells.labels, context) ?? readLabels(cells.labels, cells.labelTags),
    pageUrl: readStoreLink(cells.storeUrl, warn),
    pagePath: readPagePath(cells),
    countries: readCountries(cells.countries),
    popularity: readCount(cells.popularity),
    frontPhoto: isOpen ? readFrontPhoto(cells) : undefined,
    credit: isOpen ? openCreditOf(kind) : context.credit,
    updatedOn: readDay(cells.modifiedAt),
    ingredients,
    ingredientMarks,
  };
  addNutrition(facts, cells, context);
  addCategories(facts, cells.categories, context);
  addFallbackName(facts, cells);
  return facts;
}
