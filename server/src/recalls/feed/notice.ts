import { api, foldText, parisDay, printedBarcode, type Recall, searchWords } from '@scanner/domain';
import { z } from 'zod';

import type { RecallNotice } from '../tables';
import { barcodesInText } from './barcodes';
import { dayOrNull, type ProductsQuality, readIdentification } from './identification';
import {
  brandWording,
  listItems,
  nameWording,
  oneLine,
  properNames,
  sentences,
  titleWording,
} from './wording';

export const PRODUCTS_COLUMN = 'identification_produits';
/** PostgreSQL refuses a search entry of over 1 MB. */
const MOST_SEARCH_WORDS = 3000;

export interface FeedEntry {
  version: number;
  /** Without a publication date, a notice starts on the day that it is first stored. */
  notice: Omit<RecallNotice, 'startDate'> & { startDate: string | null };
  products: ProductsQuality;
  searchWords: string[];
  badCodes: number;
  /** Publication or end dates that are given but are not ISO 8601. Guessing one could end a recall early. */
  badDates: number;
}

// Any field can be null, and a recall with a strange field is still a recall.
const text = z
  .union([
    z.string(),
    z.number().transform(String),
    z.array(z.string()).transform((items) => items.join('|')),
  ])
  .nullish()
  .catch(null)
  .transform((value) => value?.trim().normalize() ?? '');

const feedRecord = z.object({
  numero_fiche: api.getRecall.params.shape.id.min(1),
  numero_version: text.transform(Number).pipe(z.int32()).catch(0),
  libelle: text,
  marque_produit: text,
  modeles_ou_references: text,
  categorie_produit: text,
  [PRODUCTS_COLUMN]: z.unknown().optional(),
  conditionnements: text,
  informations_complementaires: text,
  informations_complementaires_publiques: text,
  distributeurs: text,
  zone_geographique_de_vente: text,
  date_debut_commercialisation: text,
  date_date_fin_commercialisation: text,
  motif_rappel: text,
  risques_encourus: text,
  conduites_a_tenir_par_le_consommateur: text,
  preconisations_sanitaires: text,
  modalites_de_compensation: text,
  numero_contact: text,
  date_publication: text,
  date_de_fin_de_la_procedure_de_rappel: text,
  lien_vers_la_fiche_rappel: text,
});

const instantWithZone = z.iso.datetime({ offset: true });

function dayInParis(date: string): string | null {
  return dayOrNull(instantWithZone.safeParse(date).success ? parisDay(new Date(date)) : date);
}

/** Phones open this address, so no other scheme is passed on. */
function httpsOrEmpty(address: string): string {
  const url = URL.parse(address);
  return url?.protocol === 'https:' && url.username === '' && url.password === '' ? url.href : '';
}

function categoryOf(label: string): Recall['category'] {
  if (label === '') return null;
  const folded = foldText(label);
  if (folded.startsWith('alimentation')) return 'food';
  return /beaute|cosmetique/.test(folded) ? 'beauty' : 'other';
}

/** A RappelConso record as a notice ready to show, or null when it has no `numero_fiche`. */
export function readNotice(value: unknown): FeedEntry | null {
  const { data: record } = feedRecord.safeParse(value);
  if (record === undefined) return null;

  const { badCodes, quality, lots, ...named } = readIdentification(record[PRODUCTS_COLUMN]);
  const descriptions = [record.libelle, record.modeles_ou_references];
  const remarks = [
    record.conditionnements,
    record.informations_complementaires,
    record.informations_complementaires_publiques,
  ];
  const isLot = (key: string): boolean =>
    lots.some(({ barcode, lot }) => barcode !== null && lot?.includes(printedBarcode(key)));
  const elsewhere = [...descriptions, ...remarks].flatMap(barcodesInText).filter((key) => !isLot(key));
  const barcodes = [...new Set([...named.barcodes, ...elsewhere])];
  const sale = [record.marque_produit, record.distributeurs, record.zone_geographique_de_vente];
  const name = record.libelle || record.modeles_ou_references;
  const dates = [record.date_publication, record.date_de_fin_de_la_procedure_de_rappel];
  const days = dates.map(dayInParis);
  const [startDate = null, endDate = null] = days;
  return {
    version: record.numero_version,
    products: quality,
    searchWords: searchWords([...sale, ...descriptions].join(' ')).slice(0, MOST_SEARCH_WORDS),
    badCodes,
    badDates: dates.filter(Boolean).length - days.filter(Boolean).length,
    notice: {
      id: record.numero_fiche,
      barcodes,
      lots,
      title: titleWording(name, record.marque_produit) || record.numero_fiche,
      productName: nameWording(name),
      brand: brandWording(record.marque_produit),
      category: categoryOf(record.categorie_produit),
      reason: sentences(record.motif_rappel),
      risk: sentences(record.risques_encourus),
      startDate,
      endDate,
      sheetUrl: httpsOrEmpty(record.lien_vers_la_fiche_rappel),
      advice: listItems(record.conduites_a_tenir_par_le_consommateur).map(sentences),
      healthAdvice: sentences(record.preconisations_sanitaires) || null,
      compensation: sentences(record.modalites_de_compensation) || null,
      contact: oneLine(record.numero_contact) || null,
      shops: properNames(record.distributeurs) || null,
      places: sentences(record.zone_geographique_de_vente) || null,
      soldFrom: dayInParis(record.date_debut_commercialisation),
      soldUntil: dayInParis(record.date_date_fin_commercialisation),
    },
  };
}
