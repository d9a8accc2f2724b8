import { NUTRIENTS, nutrition } from '@scanner/domain';

import type { ConsoleFacts, ProductFacts } from '../products/facts';
import { toFacts } from './cleaning/toFacts';
import { CELL_FACTS, factAsText } from './factText';

const EDITABLE_FIELDS = [...CELL_FACTS, 'storeUrl'] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];
export type EditableCells = Record<EditableField, string>;

export interface RefusedCell {
  field: EditableField;
  cause: string;
}

/** An amount is checked against the rest of its table, and against what the product is. */
const NUTRITION_CONTEXT = [
  ...NUTRIENTS,
  'nutritionPer',
  'serving',
  'name',
  'categories',
  'ingredients',
] as const;

const isNutrient = (field: string): boolean => NUTRIENTS.some((nutrient) => nutrient === field);

function markedIngredients({ ingredients = '', ingredientMarks = [] }: ProductFacts): string {
  const bounds = [0, ...ingredientMarks.flat()];
  return bounds.map((start, index) => ingredients.slice(start, bounds[index + 1])).join('_');
}

/** A product's facts as the cells of a spreadsheet's row, for a form to edit. */
export function cellsOf(facts: ProductFacts): EditableCells {
  const cells = Object.fromEntries(
    CELL_FACTS.map((fact) => [fact, factAsText(facts[fact])]),
  ) as EditableCells;
  return {
    ...cells,
    kind: facts.kind ?? 'food',
    nutritionPer: facts.nutritionPer ?? '100g',
    ingredients: markedIngredients(facts),
    storeUrl: facts.pageUrl ?? '',
  };
}

function readField(field: EditableField, row: EditableCells): ConsoleFacts | RefusedCell {
  const fact = field === 'storeUrl' ? 'pageUrl' : field;
  if (row[field] === '') return field === 'name' ? { field, cause: 'no name' } : { [fact]: null };
  if (field === 'nutritionPer') {
    const nutritionPer = nutrition.shape.per.safeParse(row.nutritionPer).data;
    return nutritionPer ? { nutritionPer } : { field, cause: 'nutrition_data_per: neither 100g nor 100ml' };
  }

  const causes: string[] = [];
  const fields = isNutrient(field) ? NUTRITION_CONTEXT : [field];
  const cells = Object.fromEntries(fields.map((name) => [name, row[name] || undefined]));
  const read = toFacts(cells, {
    isOpen: false,
    credit: 'maker',
    kind: row.kind === 'beauty' ? 'beauty' : undefined,
    warn: (cause) => causes.push(cause),
  });
  const value = { ...read, ...read.fallback }[fact];
  if (value === undefined) {
    const cause = causes.find((text) => text.startsWith(field)) ?? causes[0] ?? `${field}: not understood`;
    return { field, cause };
  }
  return { [fact]: value, ...(field === 'ingredients' && { ingredientMarks: read.ingredientMarks }) };
}

/** The facts that an edit changes, cleaned as an import would. An empty cell clears its fact. */
export function readConsoleEdit(
  current: ProductFacts | undefined,
  edit: Partial<EditableCells>,
): { facts: ConsoleFacts; problems: RefusedCell[] } {
  const before = cellsOf(current ?? {});
  const row = { ...before };
  for (const field of EDITABLE_FIELDS) row[field] = edit[field]?.trim() ?? before[field];

  const facts: ConsoleFacts = {};
  const problems: RefusedCell[] = [];
  for (const field of EDITABLE_FIELDS) {
    // A cell left as it was keeps following its source.
    if (row[field] === before[field] && (current || field !== 'name')) continue;
    const outcome = readField(field, row);
    if ('cause' in outcome) problems.push(outcome);
    else Object.assign(facts, outcome);
  }
  if (facts.ingredients === null) facts.ingredientMarks = null;
  return { facts, problems };
}
