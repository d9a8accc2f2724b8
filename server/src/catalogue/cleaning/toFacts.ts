import { type DataCredit, foldText, nutriScore, type ProductKind } from '@scanner/domain';

import type { ProductFacts } from '../../products/facts';
import type { ProductCells } from '../files/productFields';
import { readAllergens, readTraces } from './allergens';
import { readIngredients } from './ingredients';
import { readAdditives, readLabels } from './labels';
import { isSoldByVolume, readAmounts } from './nutrition';
import { readStoreLink } from './storeLink';
import { distinct, looseKey, plainText, readableTag, shortText, splitList } from './text';

const OPEN_PAGE = /^https?:\/\/[\w.-]*\bopen(food|beauty)facts\.org\//;
const FOOD = /^(food|aliment(s|aire|ation)?|nourriture|epicerie|boissons?|drinks?)$/;
const BEAUTY = /^(beauty|beaute|cosmetiques?|cosmetics?|hygiene)$/;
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
    const word = foldText(cells.kind);
    if (FOOD.test(word)) return 'food';
    if (BEAUTY.test(word)) return 'beauty';
    warn('kind: neither "food" nor "beauty"');
  }
  return kind ?? (OPEN_PAGE.exec(cells.sourcePage ?? '')?.[1] as ProductKind | undefined);
}

function readGrade(cell: string | undefined, { warn }: RowContext): ProductFacts['nutriScore'] {
  if (!cell) return undefined;
  const letter = cell.replace(/^nutri-?score\s*/i, '').toUpperCase();
  const grade = nutriScore.options.find((option) => option === letter);
  if (grade) return grade;
  if (/^no[tn][- ]applicable$/i.test(cell)) return 'notApplicable';
  if (plainText(cell)) warn('nutri_score: not a letter from A to E');
  return undefined;
}

function readDay(seconds: string | undefined): string | undefined {
  const time = Number(seconds);
  return time > 0 && time < LATEST_TIME ? new Date(time * 1000).toISOString().slice(0, 10) : undefined;
}

function readNutrition(cells: ProductCells, { isOpen, warn }: RowContext): ProductFacts {
  const amounts = readAmounts(cells, (nutrient) => warn(`${nutrient}: not a possible amount in 100 g`));
  if (Object.keys(amounts).length === 0) return {};
  const isLiquid = cells.nutritionPer
    ? /ml$/i.test(cells.nutritionPer)
    : isOpen && isSoldByVolume(cells.format);
  return { ...amounts, nutritionPer: isLiquid ? '100ml' : '100g' };
}

function readPackaging(cell: string | undefined, { isOpen }: RowContext): string | undefined {
  const isTagList = isOpen || /(^|,)[a-z]{2}:/.test(cell ?? '');
  if (!isTagList) return shortText(cell);
  const parts = splitList(cell).map((part) => readableTag(part.replace(/(?<=\p{L})-(?=\p{Ll})/gu, ' ')));
  return shortText(distinct(parts.filter((part) => !/\b(unknown|inconnu)/i.test(part ?? ''))).join(', '));
}

const unlessEmpty = (items: string[]): string[] | undefined => (items.length > 0 ? items : undefined);

/** Everything that a sheet will show of this row, ready to read. What the row lacks is undefined. */
export function toFacts(cells: ProductCells, context: RowContext): ProductFacts {
  const { isOpen, warn } = context;
  const kind = readKind(cells, context);
  const brands = distinct([cells.brand, ...splitList(cells.brands)].map(shortText));
  const makerName = shortText(cells.maker ?? cells.brandOwner);
  const openCredit = kind === 'beauty' ? 'openBeautyFacts' : 'openFoodFacts';

  return {
    name: shortText(cells.name),
    kind,
    brand: brands[0],
    brandKeys: unlessEmpty(brands.map(looseKey)),
    makerName,
    makerKey: makerName && foldText(makerName),
    packaging: readPackaging(cells.packaging, context),
    format: shortText(cells.format),
    nutriScore: readGrade(cells.nutriScore, context),
    nova: [1, 2, 3, 4].find((group) => group === Number(cells.nova)),
    allergens: unlessEmpty(readAllergens(cells.allergens, cells.allergenTags)),
    traces: unlessEmpty(readTraces(cells.traces, cells.traceTags)),
    additives: unlessEmpty(readAdditives(cells.additives)),
    labels: unlessEmpty(readLabels(cells.labels, cells.labelTags)),
    pageUrl: readStoreLink(cells.storeUrl, warn),
    credit: isOpen ? openCredit : context.credit,
    updatedOn: readDay(cells.modifiedAt),
    ...readIngredients(cells.ingredients),
    ...readNutrition(cells, context),
  };
}
