import { checkDigit, toBarcodeKey } from '@scanner/domain';

/** The default products by their 14-digit keys. Routes and builders take any spelling. */
export const [A, B, C] = ['9521234000013', '9521234000020', '9521234000037'].map(toBarcodeKey);

/** The key of as many other valid codes as a test needs. The catalogue lacks them until they are added. */
export function barcodeNumber(number) {
  const body = `9529${String(number).padStart(8, '0')}`;
  return toBarcodeKey(body + checkDigit(body));
}

/** A verified food with only a name, unless `fields` say more. */
export const aProduct = (barcode, fields = {}) => ({
  barcode: toBarcodeKey(barcode),
  name: `Product ${barcode}`,
  kind: 'food',
  status: 'verified',
  source: 'provider',
  brand: '',
  makerName: '',
  makerId: null,
  maker: null,
  makerKey: null,
  storeUrl: null,
  makerStoreUrl: null,
  format: '',
  packaging: '',
  photoUrl: null,
  thumbnailUrl: null,
  aisle: null,
  photoCredit: null,
  categories: [],
  nutriScore: null,
  nutriScoreApplies: fields.kind !== 'beauty',
  nova: null,
  scoreAvg: null,
  voteCount: 0,
  ingredients: null,
  ingredientMarks: [],
  allergens: [],
  traces: [],
  ingredientsReadable: false,
  declaresNoAllergens: false,
  declaresNoTraces: false,
  namedAllergens: [],
  namedTraces: [],
  allergenWords: [],
  additiveWords: [],
  additives: [],
  labels: [],
  nutrition: null,
  serving: null,
  credits: ['sample'],
  dataUpdatedOn: null,
  ...fields,
});

/** A recall with no end. The backend works out `active` from `endDate`. */
export const aRecall = (barcode, fields = {}) => ({
  id: `recall-${barcode}`,
  barcodes: [toBarcodeKey(barcode)],
  title: 'Lot rappelé',
  reason: 'Présence de Listeria',
  risk: 'Listeria monocytogenes',
  startDate: '2026-12-01',
  endDate: null,
  sheetUrl: 'https://rappels.example/fiche/1',
  active: true,
  lots: [{ barcode: null, lot: 'A17', dateKind: null, from: null, to: null }],
  advice: ['Ne plus consommer'],
  healthAdvice: null,
  compensation: null,
  contact: null,
  ...fields,
});

export const defaultProducts = () => [
  aProduct(A, {
    name: 'Miel de lavande',
    makerName: 'Rucher des Collines',
    format: '250 g',
    packaging: 'Pot en verre',
    photoUrl: `/photos/${A}/a1.jpg`,
    nutriScore: 'B',
    scoreAvg: 4.2,
    voteCount: 17,
    ingredients: 'Miel de lavande',
    storeUrl: 'https://miel.example/boutique',
    makerStoreUrl: 'https://miel.example/boutique',
  }),
  aProduct(B, {
    name: 'Sablés au beurre',
    makerName: 'Biscuiterie du Port',
    format: '150 g',
    photoUrl: `/photos/${B}/b2.jpg`,
    nutriScore: 'E',
    ingredients: 'Farine de blé, beurre, sucre',
    ingredientMarks: [[10, 13]],
    allergens: ['gluten', 'milk'],
  }),
  aProduct(C, {
    name: 'Shampoing doux',
    kind: 'beauty',
    makerName: 'Savonnerie des Prés',
    format: '200 ml',
    ingredients: 'Aqua, 1,2-Hexanediol, Parfum (Linalool, Citral)',
  }),
];
