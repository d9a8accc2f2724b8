/**
 * The fragrance allergens that Regulation (EC) 1223/2009, Annex III, has labelled, with those added in 2023.
 * Facts from the European Commission's CosIng (CC BY 4.0), February 2024. Columns: entry, INCI names parted by ";".
 */
export const FRAGRANCE_ALLERGENS = `
45 | benzyl alcohol
46 | 6-methyl coumarin; 6-methylcoumarin
67 | amyl cinnamal
69 | cinnamyl alcohol
70 | citral; geranial; neral
71 | eugenol
72 | hydroxycitronellal
73 | isoeugenol
74 | amylcinnamyl alcohol
75 | benzyl salicylate
76 | cinnamal
77 | coumarin
78 | geraniol
80 | anise alcohol
81 | benzyl cinnamate
82 | farnesol
84 | linalool
85 | benzyl benzoate
86 | citronellol
87 | hexyl cinnamal
88 | limonene
89 | methyl 2-octynoate
90 | alpha-isomethyl ionone
91 | evernia prunastri extract
92 | evernia furfuracea extract
109 | pinus mugo {leaf oil|twig leaf extract|twig oil|}
114 | pinus pumila {needle extract|twig leaf extract|twig leaf oil|}
122 | cedrus atlantica {bark extract|bark oil|bark water|leaf extract|wood extract|wood oil|oil/extract}
124 | turpentine
131 | alpha-terpinene
133 | terpinolene
154 | myroxylon pereirae {oil|resin|resin extract|oil/extract}; myroxylon balsamum pereirae balsam {extract|oil}
157 | {alpha|delta|cis-beta|trans-beta}-damascone; damascenone; rose ketones
175 | 3-propylidenephthalide
196 | lippia citriodora absolute
324 | methyl salicylate
327 | acetyl cedrene
328 | amyl salicylate
329 | anethole
330 | benzaldehyde
331 | camphor
332 | beta-caryophyllene
333 | carvone
334 | dimethyl phenethyl acetate
335 | hexadecanolactone
336 | hexamethylindanopyran
337 | linalyl acetate
338 | menthol
339 | trimethylcyclopentenyl methylisopentenol
340 | salicylaldehyde
341 | santalol
342 | sclareol
343 | terpineol
344 | tetramethyl acetyloctahydronaphthalenes
345 | trimethylbenzenepropanol
346 | vanillin
347 | cananga odorata {flower extract|flower oil|oil/extract}
348 | cinnamomum cassia leaf oil
349 | cinnamomum zeylanicum bark oil
350 | citrus aurantium {amara |dulcis |}flower oil
351 | citrus {aurantium amara|aurantium dulcis|sinensis|aurantium} peel oil
352 | citrus aurantium bergamia {peel|fruit} oil
353 | citrus limon peel oil
354 | cymbopogon {schoenanthus|flexuosus|citratus leaf} oil; lemongrass oil
355 | eucalyptus globulus {leaf |leaf/twig |}oil
356 | eugenia caryophyllus {leaf |flower |stem |bud |}oil
357 | jasminum {grandiflorum flower extract|officinale oil|officinale flower extract}; jasmine oil/extract
358 | juniperus virginiana {|wood }oil
359 | laurus nobilis leaf oil
360 | lavandula hybrida {oil|extract|flower extract}; lavandula {intermedia|angustifolia} {oil|flower/leaf/stem extract}; lavandula intermedia flower/leaf/stem oil; lavandula oil/extract
361 | mentha piperita oil
362 | mentha viridis leaf oil
363 | narcissus {poeticus |pseudonarcissus flower |jonquilla |tazetta |}extract
364 | pelargonium graveolens flower oil
365 | pogostemon cablin oil
366 | rosa {damascena|alba|centifolia} flower {oil|extract}; rosa {canina|gallica|moschata|rugosa} flower oil; rose flower oil/extract
367 | santalum album oil
368 | eugenyl acetate
369 | geranyl acetate
370 | isoeugenyl acetate
371 | pinene
`;

/** Labelled as allergens until they moved to Annex II. Older packs still name them. */
export const FORMER_FRAGRANCE_ALLERGENS =
  'butylphenyl methylpropional, hydroxyisohexyl 3-cyclohexene carboxaldehyde';

export const FRAGRANCE_SPELLINGS =
  'linalol, coumarine, alcool benzylique, {benzoate|salicylate} de benzyle, isomethyl ionone, hexylcinnamal';
