import { checkDigit } from '@scanner/domain';

/** About the official feed in 2026: 19,000 notices and 47 MB. */
export const FULL_FEED_NOTICES = 19_000;

export function recalledBarcode(notice: number, product = 0): string {
  const body = `9528${String(notice).padStart(7, '0')}${product}`;
  return `${body}${checkDigit(body)}`;
}

/** None has an end date, as in recent weeks. Two in five name no barcode, and the others one to three. */
export function generatedNotice(index: number): Record<string, unknown> {
  const products = Array.from({ length: 1 + (index % 3) }, (_, product) => {
    const code = index % 5 < 3 ? recalledBarcode(index, product) : '';
    return `${code}$l${(index * 7919 + product) % 1_000_003}$date limite de consommation$2027-02-1${index % 10}$`;
  });
  return {
    numero_fiche: `2026-${index}`,
    numero_version: 1,
    categorie_produit: 'alimentation',
    libelle: `terrine de campagne recette ${(index * 104_729).toString(36)}`,
    marque_produit: `maison ${(index % 4000).toString(36)}`,
    identification_produits: products.join('|').split('$').filter(Boolean),
    motif_rappel: 'présence de listeria détectée lors d’un autocontrôle',
    risques_encourus: 'listeria monocytogenes (agent responsable de la listériose)',
    preconisations_sanitaires: 'en cas de fièvre, consulter un médecin. '.repeat(42),
    conduites_a_tenir_par_le_consommateur: 'ne plus consommer|rapporter le produit au point de vente',
    distributeurs: `épicerie ${index % 900}, halles ${index % 70}`,
    zone_geographique_de_vente: 'france entière',
    date_publication: new Date(Date.UTC(2021, 3) + index * 9_000_000).toISOString(),
    lien_vers_la_fiche_rappel: `https://rappel.example/fiche/${index}`,
  };
}

export const fullFeed = (notices = FULL_FEED_NOTICES): string =>
  JSON.stringify(Array.from({ length: notices }, (_, index) => generatedNotice(index)));
