import type { Lexicon } from '../text/lexicon';

/** "maybePork" is meat whose animal is not named, and "maybeAnimal" may be of plant origin as well. */
export type Origin =
  'pork' | 'maybePork' | 'meat' | 'maybeMeat' | 'animal' | 'maybeAnimal' | 'palm' | 'maybePalm' | 'alcohol';

const OTHER_ANIMALS =
  '{bœuf|veau|volaille|poulet|dinde|canard|oie|agneau|mouton|poisson|saumon|thon|sardine|maquereau}';
const CUTS =
  '{jambon|lardon|bacon|saucisse|saucisson|chorizo|salami|mortadelle|rillettes|gélatine|boyau|boyau naturel|collagène}';

export const FOOD_ORIGINS: Lexicon<Origin> = {
  phrases: [
    {
      pork: `
        porc, porcin, porcine, porcelet, cochon, sanglier, jambon, jambonneau, lard, lardon, bacon, couenne, saindoux, barde,
        pancetta, coppa, speck, guanciale, andouille, andouillette, chorizo, mortadelle, rosette de lyon, gélatine {de porc|porcine},
        pork, pig, ham, gammon, maiale, suino, suina, prosciutto, strutto, lardo, mortadella,
        cerdo, porcino, jamón, tocino, panceta, porco, presunto, toucinho, fiambre, banha, chouriço, spek`,
      maybePork: `
        gélatine, gelatin, gelatina, e {428|441|542}, saucisse, chipolata, knack, cervelas, saucisson, salami, salame, pepperoni, boudin, rillettes, charcuterie,
        boyau, boyaux, collagène, collagen, {graisse|gras|protéine} {animale|animal}, animal fat, sausage, salsiccia, salchicha`,
      meat: `
        viande, bœuf, bovin, bovine, veau, agneau, mouton, chevreau, cheval, lapin, lièvre, gibier, cerf, biche, chevreuil, bison,
        volaille, poulet, coq, chapon, dinde, dindonneau, canard, oie, pintade, faisan, pigeon, autruche, grenouille, merguez,
        {viande|bouillon|graisse|chair} de {poule|caille}, ={poule|cailles}, foie, gésier, abats, tripes, rognon, suif, magret,
        steak haché, paleron, entrecôte, taureau, renne, kangourou, sang, =os, gélatine non porcine,
        ${CUTS} de ${OTHER_ANIMALS}, {gélatine|collagène} {bovine|bovin|halal|marin}, {beef|bovine|fish} {gelatin|gelatine|collagen},
        {turkey|chicken|beef} {ham|bacon|sausage},
        meat, beef, veal, lamb, mutton, venison, rabbit, poultry, chicken, turkey, duck, goose, liver, tallow,
        carne, carni, manzo, bovino, vitello, agnello, pollo, tacchino, anatra, coniglio, bresaola,
        vom rind, kalb, lamm, huhn, pute, =ente, ternera, vacuno, buey, cordero, pavo, pato, conejo, frango, vitela, borrego, kip, rund, eend`,
      maybeMeat: 'présure, rennet, caglio, cuajo, coalho, lab, stremsel',
      animal: `
        miel, gelée royale, propolis, lanoline, insecte, grillon, criquet, ver de farine, acheta, tenebrio,
        honey, royal jelly, miele, mel, chicken egg`,
      palm: 'palme, palmiste, palm, palma, palmisto, palmisti, elaeis, dendê',
      maybePalm:
        '={huile|graisse|matière grasse} végétale {|hydrogénée|non hydrogénée}, =vegetable {oil|fat}, =margarine',
      alcohol: `
        alcool, éthanol, vin, bière, cidre, champagne, crémant, rhum, cognac, armagnac, calvados, kirsch, whisky, whiskey, vodka,
        gin, tequila, brandy, liqueur, eau de vie, porto, madère, marsala, xérès, vermouth, pastis, saké, mirin, amaretto, cointreau,
        grand marnier, triple sec, curaçao, limoncello, sauternes, monbazillac, riesling, muscadet, pommeau, pineau, marc de {champagne|bourgogne},
        alcohol, wine, beer, rum, sherry, alcol, vino, birra, liquore, grappa, alkohol, wein, bier, cerveza, licor, ron, jerez, vinho, cerveja, aguardente, wijn`,
      lookAlike: `
        vinaigre {|balsamique|blanc} {de|} {alcool|vin|cidre|xérès|champagne|bière}, {wine|spirit|sherry|alcohol} vinegar,
        aceto di {vino|alcol}, vinagre de {vino|vinho|alcohol|álcool|jerez}, levure de bière, lievito di birra, levadura de cerveza,
        liqueur de cacao, sugar alcohol, alcool {benzylique|polyvinylique}, {sucre|sirop|sève} de palme, palm {sugar|heart}, heart of palm,
        cœur de bœuf, pied de mouton, {gélatine|boyau|présure|viande} {végétale|végétal|végétarienne}, œuf de {canard|cane|oie},
        présure microbienne, {microbial|vegetarian} rennet,
        caglio microbico, mikrobielles lab, lamb s lettuce, coconut meat, pigeon pea`,
    },
  ],
  stems: {
    pork: 'schwein, schinken, speck, varken, ^spek, {achter|schouder|been}ham',
    maybePork: 'gelatine, wurst, worst',
    meat: 'fleisch, ^rinder, hahnchen, huhner, geflugel, ^puten, vlees, ^kippen, ^runder, kalkoen',
    animal: 'honig, honing',
    palm: '^palm{ol|fett|kern|vet|pit|stearin}',
    alcohol: '{weiss|rot|brannt}wein, weinbrand, likor, likeur, alkohol',
    lookAlike:
      'fruchtfleisch, vruchtvlees, fleischtomate, huhnerei, huhnervollei, kippenei, {weiss|rot|brannt}weinessig, alkoholessig, honigmelone',
  },
};

export const BEAUTY_ORIGINS: Lexicon<Origin> = {
  phrases: [
    {
      pork: 'lard, lardate, adeps suillus, porcine',
      maybePork: 'gelatin, collagen, elastin, placental',
      meat: 'tallow, tallowate, adeps bovis, {mink|emu} oil, {marine|fish} collagen',
      animal: `
        cera {alba|flava}, beeswax, cire d'abeille, mel, honey, miel, propolis, royal jelly, lanolin, lanoline, keratin, silk, serica, sericin,
        carmine, 75470, shellac, pearl, cholesterol, guanine`,
      maybeAnimal: 'squalene, squalane, stearic acid',
      palm: 'palm, palme, palmate, elaeis {|guineensis}, palm kernelate',
      maybePalm: 'palmitate, palmitic acid',
      lookAlike: 'synthetic beeswax, vegetable {collagen|keratin}',
    },
  ],
};

/** In a cosmetic only these are drinking alcohol: cetearyl alcohol is a wax. */
export const COSMETIC_ALCOHOLS = ['alcohol', 'alcohol denat'];

const FATTY_ADDITIVES = `
  E304 E422 E431 E432 E433 E434 E435 E436 E470 E470a E470b E471 E472 E472a E472b E472c E472d E472e E472f E473 E474 E475
  E477 E479b E481 E482 E483 E491 E492 E493 E494 E495 E570`;

export const ADDITIVE_ORIGINS: Partial<Record<Origin, string>> = {
  animal: 'E120 E901 E904 E966',
  maybeAnimal: `E627 E631 E635 E640 E920 ${FATTY_ADDITIVES}`,
  maybePalm: FATTY_ADDITIVES,
};
