/** Columns: the INCI name, then other names that labels give the same ingredient. */
export const COSMETIC_SYNONYMS = `
aqua | water, eau, purified water
parfum | fragrance, perfume
glycerin | glycerine, glycerol
paraffinum liquidum | mineral oil, huile minérale
petrolatum | vaseline
cera alba | beeswax, cire d'abeille
cera microcristallina | microcrystalline wax
mel | honey, miel
maris sal | sea salt
maris aqua | sea water
alcohol denat | alcool dénaturé, denatured alcohol, sd alcohol 40, sd alcohol 40-b
alcohol | ethanol, alcool
bht | butylated hydroxytoluene
limonene | d-limonene
benzophenone-3 | oxybenzone
butyl methoxydibenzoylmethane | avobenzone
ethylhexyl methoxycinnamate | octinoxate
ethylhexyl salicylate | octisalate
butylphenyl methylpropional | lilial
2-bromo-2-nitropropane-1,3-diol | bronopol
ci 14700 | red 4
ci 15510 | orange 4
ci 15850 | red 6, red 7
ci 15985 | yellow 6
ci 16035 | red 40
ci 17200 | red 33
ci 19140 | yellow 5
ci 42053 | green 3
ci 42090 | blue 1
ci 45380 | red 21, red 22
ci 45410 | red 27, red 28
ci 47005 | yellow 10
ci 60730 | ext. violet 2
ci 61570 | green 5
ci 73360 | red 30
ci 75470 | carmine
ci 77007 | ultramarines
`;
