// Facts from the annexes of Regulation (EC) 1223/2009, as the European Commission's CosIng (CC BY 4.0) gave them in
// February 2024. Columns: entry, INCI names parted by ";", then the maximum in percent where the entry sets one.
// A range is a maximum that depends on the kind of product.

export const ANNEXES_DATE = '2024-02';
export const ANNEXES_URL = 'https://eur-lex.europa.eu/eli/reg/2009/1223/oj';

/** Entries of Annex II that labels name. */
export const ANNEX_II = `
1374 | isopropylparaben
1375 | {|sodium }isobutylparaben
1376 | phenylparaben
1377 | benzylparaben
1378 | pentylparaben
1379 | 3-benzylidene camphor
1380 | hydroxyisohexyl 3-cyclohexene carboxaldehyde
1386 | quaternium-15
1387 | chloroacetamide
1388 | cyclotetrasiloxane
1577 | formaldehyde
1666 | butylphenyl methylpropional
1670 | zinc pyrithione
1720 | pentetic acid
1721 | pentasodium pentetate
`;

/** Entries of Annex II that exempt the refined substance, which is the one that cosmetics use. */
export const ALLOWED_IF_REFINED = `
904 | petrolatum
`;

/** Annex III, apart from fragrance allergens and hair dyes. */
export const RESTRICTED = `
2a | thioglycolic acid; {ammonium|calcium|ethanolamine|magnesium|potassium|sodium} thioglycolate | 2-11
3 | oxalic acid | 5
4 | ammonia; ammonium hydroxide | 6
5 | chloramine-t | 0.2
6 | {potassium|sodium} chlorate | 3-5
11 | dichlorophen | 0.5
12 | hydrogen peroxide | 0.1-12
14 | hydroquinone | 0.02
15a | {potassium|sodium} hydroxide
15b | lithium hydroxide
15c | calcium hydroxide
17 | sodium nitrite | 0.2
18 | nitromethane | 0.3
21 | quinine | 0.2-0.5
24 | zinc {acetate|chloride|gluconate|glutamate|sulfate|lactate|pca}
25 | zinc phenolsulfonate | 6
26 | ammonium monofluorophosphate
27 | sodium monofluorophosphate
31 | sodium fluoride
32 | potassium fluoride
33 | ammonium fluoride
35 | stannous fluoride
36 | cetylamine hydrofluoride
37 | olaflur
47 | nicomethanol hydrofluoride
48 | silver nitrate | 4
49 | selenium {disulphide|sulfide} | 1
50 | aluminum zirconium {tri|tetra|penta|octa}chlorohydrex gly
51 | oxyquinoline sulfate | 0.03-0.3
52 | methyl alcohol
53 | etidronic acid; tetrasodium etidronate | 0.2-1.5
57 | strontium chloride
58 | strontium acetate
59 | talc
60 | {cocamide|lauramide} dea
61 | ethanolamine
62 | triethanolamine
65 | benzalkonium {chloride|bromide|saccharinate}
66 | polyacrylamide
93 | diaminopyrimidine oxide | 1.5
94 | benzoyl peroxide | 0.7
95 | p-hydroxyanisole | 0.02
96 | musk xylene | 0.03-1
97 | musk ketone | 0.042-1.4
98 | salicylic acid | 0.5-3
100 | triclocarban | 1.5
102 | methyl eugenol
103 | abies alba {cone oil|cone extract|leaf oil}
110 | pinus sylvestris leaf oil
123 | cupressus sempervirens {oil|leaf oil}
185 | toluene | 25
186 | diethylene glycol | 0.1
187 | butoxydiglycol | 9
188 | butoxyethanol | 2-4
197 | ethyl lauroyl arginate hcl | 0.8
257 | laureth-9 | 3-4
286 | {cetrimonium|steartrimonium} chloride | 0.5-2.5
287 | behentrimonium chloride | 3-5
297 | ethoxydiglycol | 2.6-10
306 | arachis hypogaea oil
307 | hydrolyzed wheat protein
310 | climbazole | 2
311 | trimethylbenzoyl diphenylphosphine oxide
313 | hema
314 | di-hema trimethylhexyl dicarbamate
321 | titanium dioxide
322 | dihydroxyacetone | 6.25-10
323 | methyl n-methylanthranilate | 0.1-0.2
325 | bht | 0.001-0.8
`;

/** The hair dyes of Annex III that labels name most. */
export const HAIR_DYES = `
8a | p-phenylenediamine{| hcl| sulfate}
9a | toluene-2,5-diamine{| sulfate}
9b | 2,6-dihydroxyethylaminotoluene
16 | 1-naphthol
22 | resorcinol
198 | n,n-bis(2-hydroxyethyl)-p-phenylenediamine sulfate
199 | 4-chlororesorcinol
203 | 6-methoxy-2-methylamino-3-aminopyridine hcl
205 | 4-hydroxypropylamino-3-nitrophenol
206 | hydroxyethyl-p-phenylenediamine sulfate
209 | 6-hydroxyindole
211 | 2-amino-3-hydroxypyridine
215 | 4-amino-3-nitrophenol
216 | 2,7-naphthalenediol
217 | m-aminophenol{| hcl| sulfate}
223 | p-methylaminophenol{| sulfate}
225 | hc blue no. 12
228 | phenyl methyl pyrazolone
229 | 2-methyl-5-hydroxyethylaminophenol
230 | hydroxybenzomorpholine
238 | 1,5-naphthalenediol
239 | hydroxypropyl bis(n-hydroxyethyl-p-phenylenediamine) hcl
241 | 4-amino-2-hydroxytoluene
242 | 2,4-diaminophenoxyethanol {hcl|sulfate}
243 | 2-methylresorcinol
244 | 4-amino-m-cresol
245 | 2-amino-4-hydroxyethylaminoanisole{| sulfate}
246 | hydroxyethyl-3,4-methylenedioxyaniline hcl
247 | hc blue no. 2
248 | 3-nitro-p-hydroxyethylaminophenol
252 | 2-amino-6-chloro-4-nitrophenol
253 | hc yellow no. 4
255 | hc yellow no. 2
258 | hc red no. 1
262 | basic yellow 57
265 | disperse violet 1
266 | hc red no. 3
267 | basic red 76
269 | basic red 51
272 | p-aminophenol
273 | 1-hydroxyethyl 4,5-diamino pyrazole sulfate
275 | basic yellow 87
276 | basic orange 31
278 | basic violet 2
280 | picramic acid; sodium picramate
283 | 5-amino-6-chloro-o-cresol
285 | 2,6-diaminopyridine
289 | hc blue no. 15
291 | acid violet 43
292 | 2-methoxymethyl-p-phenylenediamine{| sulfate}
304 | basic brown 17
305 | basic blue 124
320 | indigofera tinctoria leaf{| powder| extract}
`;

/** Annex IV. Columns: the colour, then each entry with its Colour Index number. */
export const COLOURANTS = `
green | 1 10006, 2 10020, 61 42053, 64 42100, 65 42170, 70 44090, 87 59040, 91 61565, 92 61570, 107 74260, 116 75810, 129 77288, 130 77289, 131 77346
yellow | 3 10316, 4 11680, 5 11710, 15 12700, 16 13015, 31 15985, 40 18690, 42 18820, 43 18965, 44 19140, 45 20040, 47 21100, 48 21108, 49 21230, 74 45350, 81 47000, 82 47005, 108 75100, 110 75125, 112 75135, 114 75300, 136 77492
orange | 6 11725, 7 11920, 17 14270, 21 15510, 30 15980, 34 16230, 54 40215, 55 40800, 56 40820, 57 40825, 58 40850, 75 45370, 77 45396, 97 71105, 109 75120, 111 75130, 134 77489
red | 8 12010, 9 12085, 10 12120, 11 12370, 12 12420, 14 12490, 18 14700, 19 14720, 20 14815, 22 15525, 23 15580, 24 15620, 25 15630, 26 15800, 27 15850, 28 15865, 29 15880, 32 16035, 33 16185, 35 16255, 36 16290, 37 17200, 38 18050, 39 18130, 41 18736, 50 24790, 51 26100, 71 45100, 73 45220, 76 45380, 78 45405, 79 45410, 80 45430, 86 58000, 100 73360, 103 73915, 115 75470, 121 77015, 135 77491, 141 77745
brown | 13 12480, 132 77400, 133 77480
black | 46 20470, 52 27755, 53 28440, 84 50420, 126 77266, 127 77267, 128 77268, 137 77499
blue | 59 42045, 60 42051, 62 42080, 63 42090, 68 42735, 69 44045, 93 61585, 94 62045, 95 69800, 96 69825, 98 73000, 99 73015, 104 74100, 105 74160, 106 74180, 120 77007, 138 77510
violet | 66 42510, 67 42520, 72 45190, 83 50325, 85 51319, 88 60724, 89 60725, 90 60730, 101 73385, 102 73900, 140 77742
white | 113 75170, 117 77000, 118 77002, 119 77004, 122 77120, 123 77163, 124 77220, 125 77231, 139 77713, 142 77820, 143 77891, 144 77947
`;

export const NAMED_COLOURANTS = `
143 | titanium dioxide
144 | zinc oxide
145 | lactoflavin; riboflavin
146 | caramel
147 | capsanthin; capsorubin
148 | beetroot red
149 | anthocyanins
150 | {aluminum|zinc|magnesium|calcium} stearate
151 | bromothymol blue
152 | bromocresol green
153 | acid red 195
`;

/** Annex V. */
export const PRESERVATIVES = `
1 | benzoic acid; sodium benzoate | 0.5-2.5
1a | {ammonium|butyl|calcium|ethyl|isobutyl|isopropyl|magnesium|mea|methyl|phenyl|potassium|propyl} benzoate | 0.5
2 | propionic acid; {ammonium|calcium|magnesium|potassium|sodium} propionate | 2
3 | salicylic acid; {calcium|magnesium|mea|sodium|potassium|tea} salicylate | 0.5
4 | sorbic acid; {calcium|sodium|potassium} sorbate | 0.6
7 | o-phenylphenol | 0.15-0.2
9 | {sodium|ammonium} {sulfite|bisulfite}; potassium {sulfite|hydrogen sulfite}; {sodium|potassium} metabisulfite | 0.2
11 | chlorobutanol | 0.5
12 | {|sodium |potassium }{methyl|ethyl}paraben; {sodium|potassium|calcium} paraben; 4-hydroxybenzoic acid | 0.4
12a | {|sodium |potassium }{butyl|propyl}paraben | 0.14
13 | dehydroacetic acid; sodium dehydroacetate | 0.6
14 | formic acid; sodium formate | 0.5
15 | dibromohexamidine isethionate | 0.1
16 | thimerosal | 0.007
17 | phenyl mercuric {acetate|benzoate} | 0.007
18 | undecylenic acid; {potassium|sodium|calcium|mea|tea} undecylenate | 0.2
19 | hexetidine | 0.1
20 | 5-bromo-5-nitro-1,3-dioxane | 0.1
21 | 2-bromo-2-nitropropane-1,3-diol | 0.1
22 | dichlorobenzyl alcohol | 0.15
23 | triclocarban | 0.2
24 | p-chloro-m-cresol | 0.2
25 | triclosan | 0.2-0.3
26 | chloroxylenol | 0.5
27 | imidazolidinyl urea | 0.6
28 | polyaminopropyl biguanide | 0.1
29 | phenoxyethanol | 1
30 | methenamine | 0.15
32 | climbazole | 0.2-0.5
33 | dmdm hydantoin | 0.6
34 | benzyl alcohol | 1
35 | piroctone olamine | 0.5-1
37 | bromochlorophene | 0.1
38 | o-cymen-5-ol | 0.1
39 | methylchloroisothiazolinone | 0.0015
42 | chlorhexidine{| diacetate| digluconate| dihydrochloride} | 0.3
43 | phenoxyisopropanol | 1
44 | behentrimonium chloride; {cetrimonium|laurtrimonium|steartrimonium} {bromide|chloride} | 0.1
45 | dimethyl oxazolidine | 0.1
46 | diazolidinyl urea | 0.5
47 | hexamidine{| diisethionate| diparaben| paraben} | 0.1
48 | glutaral | 0.1
49 | 7-ethylbicyclooxazolidine | 0.3
50 | chlorphenesin | 0.3
51 | sodium hydroxymethylglycinate | 0.5
52 | silver chloride | 0.004
53 | benzethonium chloride | 0.1
54 | benzalkonium {chloride|bromide|saccharinate} | 0.1
55 | benzylhemiformal | 0.15
56 | iodopropynyl butylcarbamate | 0.0075-0.02
57 | methylisothiazolinone | 0.0015
58 | ethyl lauroyl arginate hcl | 0.15-0.4
59 | silver citrate | 0.2
60 | hydroxyethoxyphenyl butanone | 0.7
`;

/** Annex VI. */
export const UV_FILTERS = `
2 | camphor benzalkonium methosulfate | 6
3 | homosalate | 7.34
4 | benzophenone-3 | 0.5-6
6 | phenylbenzimidazole sulfonic acid | 8
7 | terephthalylidene dicamphor sulfonic acid | 10
8 | butyl methoxydibenzoylmethane | 5
9 | benzylidene camphor sulfonic acid | 6
10 | octocrylene | 9-10
11 | polyacrylamidomethyl benzylidene camphor | 6
12 | ethylhexyl methoxycinnamate | 10
13 | peg-25 paba | 10
14 | isoamyl p-methoxycinnamate | 10
15 | ethylhexyl triazone | 5
16 | drometrizole trisiloxane | 15
17 | diethylhexyl butamido triazone | 10
18 | 4-methylbenzylidene camphor
20 | ethylhexyl salicylate | 5
21 | ethylhexyl dimethyl paba | 8
22 | benzophenone-{4|5} | 5
23 | methylene bis-benzotriazolyl tetramethylbutylphenol | 10
24 | disodium phenyl dibenzimidazole tetrasulfonate | 10
25 | bis-ethylhexyloxyphenol methoxyphenyl triazine | 10
26 | polysilicone-15 | 10
27 | titanium dioxide | 25
28 | diethylamino hydroxybenzoyl hexyl benzoate | 10
29 | tris-biphenyl triazine | 10
30 | zinc oxide | 25
31 | phenylene bis-diphenyltriazine | 5
32 | methoxypropylamino cyclohexenylidene ethoxyethylcyanoacetate | 3
33 | bis-(diethylaminohydroxybenzoyl benzoyl) piperazine | 10
`;
