import type { Allergen } from '../../rules/vocabulary';
import type { WordTable } from '../text/lexicon';

/** Allergens of Regulation (EU) 1169/2011, Annex II, that come from no animal, in French, English, Italian, German, Spanish, Portuguese and Dutch. */
export const PLANT_WORDS: WordTable<Allergen> = {
  gluten: `
    gluten, blé, froment, seigle, orge, avoine, épeautre, engrain, amidonnier, kamut, khorasan, triticale, tritordeum,
    escourgeon, méteil, malt, malté, maltée, boulgour, boulghour, boulgur, bulgur, bulghur, couscous, cous cous, seitan,
    freekeh, frik, pilpil, chapelure, panure, panko, pain, biscotte, croûton, brioche, génoise, spéculoos,
    speculoos, bière, pâte {feuilletée|brisée|sablée|filo|phyllo}, feuille de brick, udon, crêpe dentelle,
    ={farine|semoule|gruau|biscuit|gaufrette|pâtes alimentaires|nouilles|spaghetti|tagliatelles|macaroni},
    farine {t|type|de gruau|graham}, =farine {blanche|mi blanche|complète|bise|de meule}, frornent,
    =semoule {fine|moyenne|complète|cuite}, {farine|semoule|amidon|son|germe} de bl, bié, blè, b1é, bl6, bled, blee, 0rge,
    wheat, wholewheat, rye, barley, oat, oatmeal, oatbran, spelt, einkorn, emmer, durum, malted, bread,
    breadcrumb, rusk, beer, ={flour|semolina|ale}, {enriched|wholemeal|plain|white|bleached|unbleached|graham} flour,
    glutine, frumento, grano, segale, orzo, avena, farro, spelta, malto, pangrattato, birra, ={semola|farina}, farina tipo,
    weizen, roggen, gerste, hafer, dinkel, malz, bier, brot, graupen, ={mehl|grieß},
    trigo, centeno, cebada, espelta, malta de, {extracto|extrato|harina|jarabe} de malta, pan rallado, cerveza, cuscús, escanda,
    centeio, cevada, aveia, pão, cerveja, cuscuz,
    tarwe, rogge, gerst, haver, brood, gort, parelgort, =bloem, triticum, hordeum, secale`,
  peanuts: `
    arachide, cacahuète, cacahouète, cacahouette, cacaouette, peanut, groundnut, {ground|monkey} nut, arachidi, arachis,
    noccioline, erdnuss, cacahuate, maní, maníes, amendoim, amendoins, pinda`,
  soybeans: `
    soja, soya, tofu, tempeh, miso, edamame, shoyu, tamari, tonyu, natto, kinako, glycine max, okara, yuba, s0ja, soj a, sofa, soia,
    soy, soybean, soyabean, ketjap, tahoe`,
  nuts: `
    fruit {à|a|de|en|} {coque|coques|coq|cogue|coquille|écale}, fruit sec à coque, autres fruits secs,
    {trace|contenir|éventuelle|possible} de fruits secs, amande, noisette, aveline, noix, cajou, anacarde, pécan,
    pacane, pistache, macadamia, noix de {cajou|pécan|pecan|pékan|macadamia|brésil|queensland|grenoble|amazonie},
    pralin, praliné, pralinée, gianduja, frangipane, massepain, nougat, nougatine, orgeat, calisson, touron, turrón, n0ix, nolx,
    nut, tree nut, treenut, almond, hazelnut, filbert, walnut, cashew, pistachio, {brazil|cashew|pecan|macadamia} nut, marzipan,
    frutta {a|con|in|da|secca a|secca con} guscio, frutta secca, mandorla, mandorle, nocciola, nocciole, noce, noci,
    anacardi, anacardio, pistacchio, pistacchi, marzapane,
    frutos {de|con} cáscara, frutos secos, almendra, avellana, nuez, nueces, anacardo, pistacho, pacana, mazapán,
    frutos de casca {rija|}, amêndoa, avelã, noz, nozes, caju, pistácio, castanha de {caju|pará|brasil|brazil},
    noot, noten, amandel`,
  celery: `céleri, célerie, celeri rave, cèleri branche, celery, celeriac, sedano, sellerie, apio, aipo, selderij, selder`,
  mustard: `moutarde, mustard, senape, senf, mostaza, mostarda, mosterd, sinapis, brassica {juncea|nigra}`,
  'sesame-seeds': `sésame, tahin, tahini, tahiné, tahina, tehina, gomasio, gomashio, sesamo, sesam, ajonjolí, gergelim`,
  'sulphur-dioxide-and-sulphites': `
    sulfite, sulphite, {anhydride|anhydrid|acide|} sulfureux, {dioxyde|bioxyde} de {soufre|souffre|sulfure}, so2, s02,
    {sulphur|sulfur} dioxide, solfiti, solfito, anidride solforosa, {biossido|diossido} di zolfo,
    dióxido de {azufre|enxofre}, {anhídrido|anidrido} sulfuroso, e {220|221|222|223|224|225|226|227|228}`,
  lupin: `lupin, lupine, lupini, lupino, altramuz, altramuces, tremoço`,
};
