import { toBarcodeKey } from '@scanner/domain';
import { expect, test } from 'vitest';

import { feedRecord } from '../../../test/feed';
import { A, B } from '../../../test/server';
import { readIdentification } from './identification';
import { readNotice } from './notice';
import { lotWording, sentences, titleWording } from './wording';

const USE_BY = 'date limite de consommation';
const SHORT = '00000095212340';
const lot = (barcode, lot, dateKind = null, from = null, to = null) => ({ barcode, lot, dateKind, from, to });
const noticeWith = (fields) => readNotice(feedRecord('2027-01-0001', [A], fields)).notice;

test.each([
  [`9521234000013$a17$${USE_BY}$2027-02-01$`, [A], [lot(A, 'A17', 'useBy', '2027-02-01')]],
  [`$a17$${USE_BY}$2027-02-01$`, [], [lot(null, 'A17', 'useBy', '2027-02-01')]],
  [`9521234000013$$${USE_BY}$2027-02-01$`, [A], [lot(A, null, 'useBy', '2027-02-01')]],
  ['9521234000013$$non concerné$$', [A], []],
  ['$245$non concerné$$|$246$non concerné$$', [], [lot(null, '245'), lot(null, '246')]],
  [
    '9521234000013$tous les lots$date de durabilité minimale$2027-02-01$2027-02-04|95212340$7$non concerné$$',
    [A, SHORT],
    [lot(A, 'Tous les lots', 'bestBefore', '2027-02-01', '2027-02-04'), lot(SHORT, '7')],
  ],
  ['9521234000013$1$$$|9521234000013$2$$$|9521234000013$1$$$', [A], [lot(A, '1'), lot(A, '2')]],
  ['9521234000013 et 9521234000020$1$$$', [A, B], [lot(A, '1'), lot(B, '1')]],
  // Padded, this lot would pass the check digit.
  ['$12345006784$non concerné$$', [], [lot(null, '12345006784')]],
  ['012345006784$1$$$', ['00012345006784'], [lot('00012345006784', '1')]],
  ['19521234000010$1$$$', ['19521234000010', A], [lot('19521234000010', '1'), lot(A, '1')]],
  [`9521234000013$1$${USE_BY}$2027-02-30$`, [A], [lot(A, '1')]],
])('both shapes of %s agree', (text, barcodes, lots) => {
  const expected = { barcodes, lots, badCodes: 0, quality: 'understood' };
  expect(readIdentification(text)).toEqual(expected);
  expect(readIdentification(text.split('$').filter(Boolean))).toEqual(expected);
});

test('a bad code is counted, and its lot is kept', () => {
  expect(readIdentification(['9521234000014', 'a17', 'non concerné', '|9521234000020', 'b2'])).toEqual({
    barcodes: [B],
    lots: [lot(null, 'A17'), lot(B, 'B2')],
    badCodes: 1,
    quality: 'partial',
  });
});

test('dates in another format are reported, and the barcode keeps its lot', () => {
  expect(readIdentification(['9521234000013', 'a17', USE_BY, '01/02/2027'])).toMatchObject({
    lots: [lot(A, 'A17')],
    quality: 'unknownShape',
  });
});

test('a lot that looks like a barcode stays a lot when its place is known', () => {
  expect(readIdentification('$95212340$non concerné$$').barcodes).toEqual([]);
});

test.each([
  ['26160-dl', '26160-DL'],
  ['l 69026025', 'L 69026025'],
  ['abcd', 'ABCD'],
  ['lot 250b et 251b', 'Lot 250B et 251B'],
  ['lots commençant par : l pl0029', 'Lots commençant par : L PL0029'],
  ['voir la liste en pièce jointe', 'Voir la liste en pièce jointe'],
  ['tous', 'Tous'],
])('the lot %s reads %s', (given, shown) => expect(lotWording(given)).toBe(shown));

test.each([
  ['sablés', 'biscuiterie de la côte', 'Sablés – Biscuiterie de la Côte'],
  ['sablés exemple 200g', 'exemple', 'Sablés exemple 200g'],
  ['crème élodie', 'elodie', 'Crème élodie'],
  ['miel', "l'abeille d'or", "Miel – L'Abeille d'Or"],
  ['bière', '1515', 'Bière – 1515'],
  ['sucre', 'u', 'Sucre – U'],
  ['épices', 'sans marque', 'Épices'],
  ['épices', '-', 'Épices'],
  ['', 'la ruche', 'La Ruche'],
])('%s of %s is titled %s', (name, brand, title) => expect(titleWording(name, brand)).toBe(title));

test('sentences start with a capital, and abbreviations end none', () => {
  expect(sentences('présence de e. coli.  à jeter¤ ¤voir cf. affiche¤')).toBe(
    'Présence de e. coli. À jeter\nVoir cf. affiche',
  );
});

test('a notice is ready to show', () => {
  expect(
    noticeWith({
      risques_encourus: 'asphyxie |étouffement',
      conduites_a_tenir_par_le_consommateur: 'ne plus consommer|détruire le produit',
      modalites_de_compensation: 'remboursement|échange',
      date_publication: '2027-01-04T23:30:00+00:00',
    }),
  ).toMatchObject({
    title: 'Sablés au beurre – Maison Exemple',
    reason: 'Présence de listeria',
    risk: 'Asphyxie, étouffement',
    advice: ['Ne plus consommer', 'Détruire le produit'],
    compensation: 'Remboursement, échange',
    healthAdvice: null,
    startDate: '2027-01-05',
    sheetUrl: 'https://rappel.example/fiche/1',
  });
});

test.each(['http://rappel.example/1', 'javascript:alert(1)', 'https://a@rappel.example', 'fiche', null])(
  'the sheet address %s is dropped',
  (address) => expect(noticeWith({ lien_vers_la_fiche_rappel: address }).sheetUrl).toBe(''),
);

test('decomposed accents read as any others', () => {
  const identification_produits = ['9521234000013', 'a17', 'non concerné'.normalize('NFD')];
  expect(noticeWith({ identification_produits }).lots).toEqual([lot(A, 'A17')]);
});

test.each([
  ['pot de 320 g\t9521234000013', [A]],
  ['ean : 95212340, 9521234000020', [SHORT, B]],
  ['code-barres 9 521234 000013', [A]],
  ['ean13: 9521234000013', [A]],
  ['lot n° 9521234000013', []],
  ['numéro de série 9521234000013', []],
  ['modèle 95212340', []],
  ['réf. x9521234000013', []],
  ['9521234000014', []],
])('the description "%s" names %j', (modeles_ou_references, barcodes) => {
  expect(noticeWith({ modeles_ou_references, identification_produits: null }).barcodes).toEqual(barcodes);
});

test('a 13-digit lot beside a barcode is a lot, also where the description repeats it', () => {
  const fields = {
    identification_produits: '9521234000013$2612345678905$$$',
    modeles_ou_references: '2612345678905',
  };
  expect(toBarcodeKey('2612345678905')).not.toBeNull();
  expect(noticeWith(fields).barcodes).toEqual([A]);
});

test('a notice says where and when its product was sold', () => {
  expect(
    noticeWith({
      categorie_produit: 'hygiène-beauté',
      distributeurs: 'épicerie du port¤halles de niort',
      zone_geographique_de_vente: 'france entière',
      date_debut_commercialisation: '2026-12-01',
      date_date_fin_commercialisation: '2027-01-03',
    }),
  ).toMatchObject({
    category: 'beauty',
    shops: 'Épicerie du Port, Halles de Niort',
    places: 'France entière',
    soldFrom: '2026-12-01',
    soldUntil: '2027-01-03',
  });
});

test('only the id is required', () => {
  expect(readNotice({ numero_fiche: 'sr/00842/26' })).toMatchObject({
    version: 0,
    notice: { title: 'sr/00842/26', barcodes: [], endDate: null },
  });
  expect(readNotice({ libelle: 'sablés' })).toBeNull();
});
