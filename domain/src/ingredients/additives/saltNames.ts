/** Columns: key, then the name in en, fr, it, de, es, pt and nl. */
export const CATIONS = `
Na | sodium | sodium | sodio | Natrium | sodio | sódio | natrium
K | potassium | potassium | potassio | Kalium | potasio | potássio | kalium
Ca | calcium | calcium | calcio | Calcium | calcio | cálcio | calcium
Mg | magnesium | magnésium | magnesio | Magnesium | magnesio | magnésio | magnesium
NH4 | ammonium | ammonium | ammonio | Ammonium | amonio | amónio | ammonium
`;

/** How a folded word for each of them starts, once "mono", "di" or "tri" is taken off. */
export const CATION_SPELLINGS = {
  Na: 'sodium|sodique|sodio|sodic[oa]?$|soude|soda$|natrium|^na$',
  K: 'potass?ium|potassique|potass?io|potass?ic[oa]?$|potasse|kalium',
  Ca: 'calcium|calcique|calcio|calcic[oa]|kalzium',
  Mg: 'magnesium|magnesique|magnesio|magnesic[oa]',
  NH4: 'amm?onium|amm?onio|amm?onic[oa]|ammoniaque',
};

/** Columns: key, the E number of each salt, other names, then the name in en, fr, it, de, es, pt and nl. */
export const ANIONS = `
sorbate | K 202, Ca 203 | | sorbate | sorbate | sorbato | sorbat | sorbato | sorbato | sorbaat
benzoate | Na 211, K 212, Ca 213 | | benzoate | benzoate | benzoato | benzoat | benzoato | benzoato | benzoaat
sulphite | Na 221, Ca 226 | | sulphite | sulfite | solfito | sulfit | sulfito | sulfito | sulfiet
bisulphite | Na 222, Ca 227, K 228 | bisulfite, hydrogénosulfite, sulfito ácido | hydrogen sulphite | sulfite acide | bisolfito | hydrogensulfit | bisulfito | hidrogenossulfito | waterstofsulfiet
metabisulphite | Na 223, K 224 | pyrosulfite, méta bisulfite, métadisulfite, metabisulfiet, disolfito | metabisulphite | disulfite | metabisolfito | metabisulfit | metabisulfito | metabissulfito | disulfiet
nitrite | K 249, Na 250 | | nitrite | nitrite | nitrito | nitrit | nitrito | nitrito | nitriet
nitrate | Na 251, K 252 | | nitrate | nitrate | nitrato | nitrat | nitrato | nitrato | nitraat
acetate | K 261, Na 262, Ca 263 | diacétate, acétate acide | acetate | acétate | acetato | acetat | acetato | acetato | acetaat
propionate | Na 281, Ca 282, K 283 | propanoate | propionate | propionate | propionato | propionat | propionato | propionato | propionaat
tetraborate | Na 285 | | tetraborate | tétraborate | tetraborato | tetraborat | tetraborato | tetraborato | tetraboraat
ascorbate | Na 301, Ca 302 | | ascorbate | ascorbate | ascorbato | ascorbat | ascorbato | ascorbato | ascorbaat
erythorbate | Na 316 | isoascorbate, érythrobate | erythorbate | érythorbate | eritorbato | isoascorbat | eritorbato | eritorbato | erythorbaat
lactate | Na 325, K 326, Ca 327 | | lactate | lactate | lattato | lactat | lactato | lactato | lactaat
citrate | Na 331, K 332, Ca 333, Mg 345, NH4 380 | | citrate | citrate | citrato | citrat | citrato | citrato | citraat
phosphate | Na 339, K 340, Ca 341, Mg 343 | {ortho|mono|hydrogéno|dihydrogéno|hydrogen|dihydrogen}phosphate, phosphate acide | phosphate | phosphate | fosfato | phosphat | fosfato | fosfato | fosfaat
malate | Na 350, K 351, Ca 352 | malate acide, hydrogen malate | malate | malate | malato | malat | malato | malato | malaat
tartrate | Na 335, K 336, Ca 354 | bitartrate, tartrate acide | tartrate | tartrate | tartrato | tartrat | tartrato | tartarato | tartraat
adipate | Na 356, K 357 | | adipate | adipate | adipato | adipat | adipato | adipato | adipaat
alginate | Na 401, K 402, NH4 403, Ca 404 | | alginate | alginate | alginato | alginat | alginato | alginato | alginaat
carbonate | Ca 170, Na 500, K 501, NH4 503, Mg 504 | {bi|sesqui|hydrogéno|hydrogen|idrogeno|waterstof}carbonate, carbonate acide, {acid|hydrogen|bi} carbonate | carbonate | carbonate | carbonato | carbonat | carbonato | carbonato | carbonaat
chloride | K 508, Ca 509, Mg 511 | | chloride | chlorure | cloruro | chlorid | cloruro | cloreto | chloride
sulphate | Na 514, K 515, Ca 516, NH4 517 | | sulphate | sulfate | solfato | sulfat | sulfato | sulfato | sulfaat
hydroxide | Na 524, K 525, Ca 526, NH4 527, Mg 528 | | hydroxide | hydroxyde | idrossido | hydroxid | hidróxido | hidróxido | hydroxide
oxide | Ca 529, Mg 530 | | oxide | oxyde | ossido | oxid | óxido | óxido | oxide
ferrocyanide | Na 535, K 536, Ca 538 | hexacyanoferrate | ferrocyanide | ferrocyanure | ferrocianuro | ferrocyanid | ferrocianuro | ferrocianeto | ferrocyanide
silicate | Ca 552, Mg 553a | trisilicate | silicate | silicate | silicato | silicat | silicato | silicato | silicaat
gluconate | Na 576, K 577, Ca 578 | | gluconate | gluconate | gluconato | gluconat | gluconato | gluconato | gluconaat
glutamate | Na 621, K 622, Ca 623, NH4 624, Mg 625 | {mono|di}glutamate | glutamate | glutamate | glutammato | glutamat | glutamato | glutamato | glutamaat
guanylate | Na 627, K 628, Ca 629 | | guanylate | guanylate | guanilato | guanylat | guanilato | guanilato | guanylaat
inosinate | Na 631, K 632, Ca 633 | | inosinate | inosinate | inosinato | inosinat | inosinato | inosinato | inosinaat
ribonucleotides | Ca 634, Na 635 | | ribonucleotides | ribonucléotides | ribonucleotidi | ribonucleotide | ribonucleótidos | ribonucleótidos | ribonucleotiden
lactylate | Na 481, Ca 482 | stéaroyllactylate, stéaryl lactylate | stearoyl-2-lactylate | stéaroyl-2-lactylate | stearoil-2-lattilato | stearoyl-2-lactylat | estearoil-2-lactilato | estearoil-2-lactilato | stearoyl-2-lactylaat
`;
