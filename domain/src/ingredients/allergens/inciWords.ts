import type { Allergen } from '../../rules/vocabulary';
import type { WordTable } from '../text/lexicon';

/** Food allergens as cosmetics name them. "Butter", "crème" and a bare "lait" are textures there. */
export const INCI_ALLERGEN_WORDS: WordTable<Allergen> = {
  gluten: `
    triticum {|vulgare|aestivum|durum|spelta}, hordeum {|vulgare|distichon}, secale {|cereale}, avena {|sativa},
    wheat, barley, rye, oat, oatmeal, gluten, malt, blé, orge, seigle, avoine, weizen, hafer, trigo, frumento, tarwe, haver`,
  nuts: `
    prunus {amygdalus|amygdalus dulcis|amygdalus amara|dulcis}, amygdalus, corylus {|avellana|americana},
    juglans {|regia|nigra}, anacardium {|occidentale}, macadamia {|ternifolia|integrifolia}, pistacia vera,
    bertholletia {|excelsa}, carya {illinoinensis|illinoensis}, {sweet|} almond, almondate, hazelnut, walnut, cashew,
    pistachio, brazil nut, amande {|douce}, noisette, pistache, {huile|brou|coque} de noix, mandorle, almendra, amêndoa`,
  peanuts: `arachis {|hypogaea}, peanut, peanutate, arachide, cacahuète`,
  soybeans: `glycine {soja|max}, soy, soya, soybean, soja, soia, soyate`,
  milk: `
    lac, lactis {proteinum|lipida|serum}, milk, whey, lactose, casein, caseinate, yogurt, yoghurt, colostrum, butyrum,
    buttermilk, lactoferrin, lactoperoxidase, lactoglobulin, lait {|frais|entier} de {ânesse|chèvre|jument|vache|brebis|chamelle},
    protéine de lait, yaourt`,
  eggs: `ovum, ovi, egg, albumen, lysozyme, œuf`,
  fish: `piscum, pisces, gadi {iecur|lecur}, salmo, fish, salmon {|egg}, cod liver, caviar, poisson`,
  crustaceans: `chitosan, chitin, krill, shrimp, crab`,
  molluscs: `ostrea, oyster, snail, helix aspersa, mytilus, escargot`,
  celery: `apium graveolens, celery, céleri`,
  mustard: `brassica {alba|nigra|juncea}, sinapis {|alba}, mustard, moutarde`,
  'sesame-seeds': `sesamum {|indicum}, sésame`,
  'sulphur-dioxide-and-sulphites': `{|bi|di|metabi}{sulfite|sulphite}`,
  lupin: `lupinus {|albus|luteus}, lupin, lupine`,
  lookAlike: `{coconut|rice|body|cleansing} milk, milk thistle, crab apple`,
};

export const INCI_PLANT_MILKS: WordTable<Allergen> = {
  nuts: '{sweet|} almond milk',
  gluten: 'oat milk',
  soybeans: '{soy|soya|soybean} milk',
};

export const INCI_ALLERGEN_STEMS: WordTable<Allergen> = {
  gluten: '^wheat, ^weizen, ^tarwe',
  nuts: '^almond, ^mandelol, ^amandel',
  soybeans: '^soy{a|e|t|m}, ^soja',
  'sesame-seeds': '^sesam',
};
