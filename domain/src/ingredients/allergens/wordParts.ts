import type { Allergen } from '../../rules/vocabulary';
import type { WordTable } from '../text/lexicon';

/** Parts of German and Dutch compounds, and of words that a scan of the label ran together. */
export const ALLERGEN_STEMS: WordTable<Allergen> = {
  gluten: `
    gluten, weizen, roggen, gerste, hafer, dinkel, malz, grunkern, einkorn, {weiss|graham}mehl, paniermehl, semmel, hafer{milch|sahne}, tarwe,
    rogge, gerst, haver, havermelk, ^spelt, ^mout{extract|meel|stroop|azijn}, paneermeel, wheat, barley, ^oatfl,
    deble$, ^deble, ^ble{dur|complet|tendre|entier|malte}, froment, seigle, avoine, epeautre, ^dorge$`,
  milk: `
    milch, sahne, rahm, kase, molke, butter, joghurt, jogurt, quark, laktose, lactose, melk, boter, kaas, ^room,
    {slag|zure|kook|koffie}room, ^wei{poeder|eiwit|permeaat|product|proteine}, yoghurt, kwark, milk, cheese, ^whey,
    ^lait, {de|au|du|petit}lait, beurre, fromage, lactoser, casein, ^cremefraiche, emmental, mozzarel`,
  eggs: `
    oeuf, vollei, huhnerei, eigelb, eiklar, ^eier, {enten|wachtel}eier, ^eimasse, ^eipulver, eidotter, {trocken|frisch|flussig|freiland|wachtel}ei,
    eigeel, eidooier, ^eipoeder, {kippen|kippe|kip|scharrel|heel|uitloop|kwartel|eenden}ei, ^egg{white|yolk|nog}`,
  nuts: `
    nuss, mandel, schalenfr{u|ue}cht, schalenobst, pistazie, cashew, pekan, pecan, macadamia, marzipan, nougat,
    {mandel|nuss|cashew}{milch|butter}, noot, noten, amandel, amandelmelk, schaalvrucht, pistache, marsepein,
    noisette, ^amande, ^damande, acoque$, hazelnut, almond`,
  peanuts: `erdnuss, erdnussbutter, pinda, pindakaas, {aard|pinda}{noot|noten}, arachide, cacahuete, peanut, peanutbutter`,
  soybeans: `soja, soja{milch|melk|sahne|joghurt}, ^soya, soymilk, tofu, edamame, bohnenquark`,
  fish: `
    fisch, lachs, ^hering, {brat|matjes|bismarck|salz}hering, forelle, makrele, sardelle, sardine, kabeljau, dorsch, barsch, ^vis{olie|saus|filet|gelatine|bouillon|extract|eiwit|poeder},
    {wit|kool|schel|stok|zwaard|zee|water}vis, ansjovis, anchovis, hecht, heilbutt, flunder, sprotte, saibling, seezunge,
    seeteufel, wittling, pangasius, tilapia, baars, {milk|butter}fish, zalm, tonijn, haring, makreel, forel, fish, poisson, saumon`,
  crustaceans: `krebs, krustentier, schalentier, languste, langoest, garnele, krabbe, ^hummer, schaaldier, garnaal, garnalen, kreeft, crustace, crevette`,
  molluscs: `
    weichtier, muschel, auster, tintenfisch, kalmar, weekdier, schelpdier, mossel, ^oester, inktvi, mollusque`,
  celery: `sellerie, selder, celeri`,
  mustard: `senf, mosterd, moutarde, mustard`,
  'sesame-seeds': `sesam`,
  'sulphur-dioxide-and-sulphites': `sulfit, sulphit, solfit, sulfiet, schwefeldioxid, geschwefelt, zwaveldioxide`,
  lupin: `lupine`,
  lookAlike: `
    buchweizen, buckwheat, {reis|mais}malz, schafer, milchs{a|ae}ure, milchsauer, melkzu{ur|re}, {kokos|kokosnuss|reis|erdmandel}milch,
    {kakao|kokos|shea|karite|illipe|cocoa}butter, butter{nut|nuss|fly|head|bohne|pilz}, {kokos|rijst}melk, {cacao|shea|karite}boter, boterham,
    {leber|fleisch}kase, {kokos|muskat|kola|shea|tiger}nuss, erdmandel, {kokos|muskaat}{noot|noten}, nootmuska, genuss,
    laitue, laitance, laiteu, laiton, beurredecacao, boeuf, eierschwamm, flachs, austern{pilz|seitling}, oesterzwam,
    spezifisch, pazifisch, ungeschwefelt, galactose, galaktose, sharing, {ammon|ammonium}sulfit, sulfietammoniak,
    {hulsen|huelsen|linsen|erbsen|eisen|rosen|kosen|hasen|basen}f, rahmen, schmalz, magerst, kummelk, knoten, prunuss,
    joghurtkultur, yoghurtcultu, milchling, milkcap, melkzwam, boterboon, jellyfish`,
};

/** Words long enough to be recognised with one wrong letter. Real words that close to them are listed as look-alikes. */
export const OFTEN_MISSPELT: WordTable<Allergen> = {
  gluten: 'gluten, froment, seigle, avoine, epeautre, chapelure',
  milk: 'lactose, lactoserum, beurre, babeurre, fromage, emmental, mozzarella, mascarpone, parmesan, caseinate, yaourt',
  nuts: 'noisette, amande, pistache, macadamia, hazelnut',
  peanuts: 'arachide, cacahuete',
  fish: 'poisson, cabillaud, maquereau',
  crustaceans: 'crustace, crevette',
  molluscs: 'mollusque',
  celery: 'celeri',
  mustard: 'moutarde',
  'sesame-seeds': 'sesame',
  'sulphur-dioxide-and-sulphites': 'sulfite, sulphite, disulfite, metabisulfite',
};
