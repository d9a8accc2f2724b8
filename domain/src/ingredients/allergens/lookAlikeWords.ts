import type { Allergen } from '../../rules/vocabulary';
import type { WordTable } from '../text/lexicon';

const FRENCH = '{lait|crème|beurre|yaourt} de';
const ENGLISH = '{milk|cream|butter|yogurt}';
const ITALIAN = '{latte|burro|panna} di';
const IBERIAN = '{leche|mantequilla|nata|leite|manteiga|creme} de';

/** Phrases that hold one allergen's name and mean another, or none. */
export const LOOK_ALIKE_WORDS: WordTable<Allergen> = {
  nuts: `
    ${FRENCH} {amande|noisette|noix|cajou|noix de cajou|pistache|macadamia}, {almond|hazelnut|cashew|nut} ${ENGLISH},
    {nugat|nougat|haselnuss|mandel} creme,
    ${ITALIAN} {mandorla|mandorle|nocciola|nocciole|anacardi}, ${IBERIAN} {almendra|avellana|amêndoa|avelã|caju}`,
  peanuts: `
    ${FRENCH} {cacahuète|cacahouète|arachide}, peanut ${ENGLISH}, ${ITALIAN} arachidi, ${IBERIAN} {cacahuete|maní|amendoim}`,
  soybeans: `${FRENCH} {soja|soya}, {soy|soya} ${ENGLISH}, bean curd, ${ITALIAN} soia, ${IBERIAN} soja`,
  gluten: `${FRENCH} {avoine|épeautre|orge|blé}, oat ${ENGLISH}, ${ITALIAN} avena, ${IBERIAN} {avena|aveia}`,
  'sesame-seeds': `${FRENCH} sésame, sesame butter, grano de sésamo`,
  mustard: 'grano de mostaza',
  lookAlike: `
    ${FRENCH} {coco|noix de coco|cacao|cacoa|caco|karité|riz|chanvre|millet|quinoa|sarrasin|maïs|pois|mangue|illipé|sal|kokum},
    beurre {cacao|de de cacao|végétal|karité}, {lait|crème} {coco|végétal|végétale}, haricot beurre, poire beurre,
    franche comté, {beurré|beurrée} {de anjou|hardy},
    crème de {cassis|marron|châtaigne|tartre|mûre|framboise|pêche|menthe|pruneau|pruneaux|balsamique|vinaigre|artichaut},
    crème balsamique, kéfir de fruit, {cochon|agneau|veau} de lait, lait de {chaux|magnésie},
    crème de céréale, cereal cream, fromage de tête, pain de viande, crab apple, œuf en {chocolat|sucre},
    {dans|département} {le|du} cantal,
    {coconut|cocoa|cacao|shea|rice|hemp|mango|plant|vegetable} ${ENGLISH}, butter {bean|lettuce}, cream of tartar,
    {ferment|ferment vivant|ferment lactique|culture} de {yaourt|kéfir}, {yogurt|yoghurt|kefir} {culture|ferment},
    {fermento|cultivo|fermenti} de {yogur|yogurt|iogurte},
    milk thistle, room temperature, ${ITALIAN} {cocco|cacao|riso|karitè}, ${IBERIAN} {coco|cacao|cacau|arroz|karité},
    {kakao|kokos} {butter|milch}, {cacao|kokos} {boter|melk},

    noix {de|} {coco|muscade|kola|cola|karité}, noix de {jambon|veau|épaule|porc|bœuf|palme|pin}, pomme noisette,
    noix {avec|sans|et} corail, amande de {abricot|noyau|noyaux|karité|palme},
    {pine|nutmeg|tiger|kola|cola|shea|coco|butter} nut, {noce|noci} {di cocco|moscata}, {nuez|noz} {de coco|moscada},
    {muskat|kokos} {nuss|noot}, noot muskaat,

    blé {noir|de inde}, grano {saraceno|turco}, {en|de} grano {largo|redondo|medio}, en grano,
    grano de {café|cacao|pimienta|maíz|pepe|arroz|quinoa}, trigo {sarraceno|mourisco|negro}, buck wheat,
    malt de {riz|maïs|sorgho|sarrasin|millet}, {riz|maïs|sarrasin|millet|sorgho} malté, {rice|corn} malt, malto di {riso|mais},
    malto {dextrine|dextrin}, {chapelure|couscous} de {riz|maïs|pois}, pain de {singe|sucre}, {arbre|fruit} à pain,
    {ginger|root} beer, levure de bière, lievito di birra, levadura de cerveza, levedura de cerveja, beer yeast,

    caviar de {aubergine|tomate|légume|poivron}, citron caviar, al sole, oyster mushroom, {seta|cogumelo|champiñón} {de|} ostra,
    pleurote en {forme de|} huître, austern seitling, groseille à {maquereau|maquereaux},
    {un|le|au|en|du} moule à, {un|le|au|en} moule, moule à {la louche|gâteau|cake|tarte}, egg plant, yema de espárrago,
    lacto ovo, ovo lacto,

    caramel {au|de|} sulfite, {sulphite|sulfite} ammonia caramel, caustic {sulphite|sulfite} caramel,
    caramelo {de|} sulfito, caramello solfito, {ammonsulfit|sulfitlaugen} zuckerkulör,

    boisson, poison, moisson, sulfate, sulphate, sulfide, sulphide, lactase, lactone, amende, amante, mande, amanda,
    outarde, routarde, formage, forment, leurre, bourre, sigle, seille, brevette, gluteo, pistacia`,
};

/** Words that only their accent tells from an allergen's name. */
export const ACCENTED_LOOK_ALIKES = new Set(['moulé', 'moulés', 'plié', 'pliés', 'perché', 'tomé']);

export const FLOURS = new Set('farine semoule flour semolina farina semola mehl bloem'.split(' '));
export const OTHER_FLOUR_SOURCES = new Set(
  'riz mais sarrasin millet quinoa sorgho chataigne pois lentilles rice corn maize buckwheat riso reis rijst'.split(
    ' ',
  ),
);
