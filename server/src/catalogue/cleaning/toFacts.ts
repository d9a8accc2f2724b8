import { type DataCredit, foldText, nutriScore, type ProductKind } from '@scanner/domain';

import type { ProductFacts } from '../../products/facts';
import type { ProductCells, ProductField } from '../files/productFields';
import { readDeclarations } from './allergens';
import { digitsOf } from './barcodes';
import { readIngredients } from './ingredients';
import { readAdditives, readLabels } from './labels';
import { memoize } from './memoize';
import { isSoldByVolume, readAmounts } from './nutrition';
import { readStoreLink } from './storeLink';
import { distinct, looseKey, plainText, readableTag, shortText, splitList } from './text';

const OPEN_PAGE = /^https?:\/\/[\w.-]*\bopen(food|beauty)facts\.org\//;
const FOOD = /^(food|aliment(s|aire|ation)?|nourriture|epicerie|boissons?|drinks?)$/;
const BEAUTY = /^(beauty|beaute|cosmetiques?|cosmetics?|hygiene)$/;
/** Phones keep every sheet that they have seen. */
export const MAX_CELL_LENGTH = 20_000;
const DAY_SECONDS = 86_400;
const LATEST_TIME = Date.UTC(2100, 0) / 1000;

export interface RowContext {
  isOpen: boolean;
  /** For rows that do not say. */
  kind?: ProductKind;
  /** For rows that are not open data. */
  credit: DataCredit;
  /** Told why a cell is left out. */
  warn: (cause: string) => void;
}

/** A row that was exported and then saved again as a spreadsheet is still Open Food Facts' work. */
export function comesFromOpenData({ sourcePage = '', modifiedAt }: ProductCells): boolean {
  return modifiedAt !== undefined || OPEN_PAGE.test(sourcePage);
}

function readKind(cells: ProductCells, { kind, warn }: RowContext): ProductKind | undefined {
  if (cells.kind) {
    const word = looseKey(cells.kind);
    if (FOOD.test(word)) return 'food';
    if (BEAUTY.test(word)) return 'beauty';
    warn('kind: neither "food" nor "beauty"');
  }
  return kind ?? (OPEN_PAGE.exec(cells.sourcePage ?? '')?.[1] as ProductKind | undefined);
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

function readDay(seconds = ''): string | undefined {
  const time = Number(seconds) || Number(digitsOf(seconds));
  return time > 0 && time < LATEST_TIME ? dayOfNumber(String(Math.floor(time / DAY_SECONDS))) : undefined;
}

function readNutrition(cells: ProductCells, { isOpen, warn }: RowContext): ProductFacts {
  const facts: ProductFacts = readAmounts(cells, warn);
  if (Object.keys(facts).length === 0) return facts;
  const isLiquid = cells.nutritionPer
    ? /ml$/i.test(cells.nutritionPer)
    : isOpen && isSoldByVolume(cells.format);
  facts.nutritionPer = isLiquid ? '100ml' : '100g';
  return facts;
}

const packagingPart = memoize((part) =>
  /\b(unknown|inconnu)/i.test(part) ? undefined : readableTag(part.replace(/(?<=\p{L})-(?=\p{Ll})/gu, ' ')),
);

function readPackaging(cell: string | undefined, { isOpen }: RowContext): string | undefined {
  const isTagList = isOpen || /(^|,)[a-z]{2}:/.test(cell ?? '');
  return shortText(isTagList ? distinct(splitList(cell).map(packagingPart))?.join(', ') : cell);
}

/** Contributors leave out the unit, and type the ℮ of an estimated weight as a letter. */
function readFormat(cell: string | undefined, { isOpen }: RowContext): string | undefined {
  const format = shortText(cell)?.replace(/(?<=[gl]) e$/i, '');
  return isOpen && /^[\d.,]+$/.test(format ?? '') ? undefined : format;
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
  const openCredit = kind === 'beauty' ? 'openBeautyFacts' : 'openFoodFacts';
  const { ingredients, ingredientMarks } = readIngredients(cells.ingredients);

  const facts: ProductFacts = {
    name: shortText(cells.name),
    kind,
    brand: brands[0],
    brandKeys: brands.length > 0 ? [...new Set(brands.map(looseKey))] : undefined,
    makerName,
    makerKey: makerName && foldText(makerName),
    packaging: readPackaging(cells.packaging, context),
    format: readFormat(cells.format, context),
    nutriScore: readGrade(cells.nutriScore, context),
    nova: [1, 2, 3, 4].find((group) => group === Number(cells.nova)),
    ...readDeclarations(cells, isOpen),
    // Open Beauty Facts gives food additives' numbers to ingredients such as glycerin.
    additives: kind === 'beauty' ? undefined : readAdditives(cells.additives),
    labels: readLabels(cells.labels, cells.labelTags),
    pageUrl: readStoreLink(cells.storeUrl, warn),
    credit: isOpen ? openCredit : context.credit,
    updatedOn: readDay(cells.modifiedAt),
    ingredients,
    ingredientMarks,
  };
  return Object.assign(facts, readNutrition(cells, context));
}
