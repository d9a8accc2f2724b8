/** Each additive's main function. "100-169" is every number from 100 to 169; the first row that holds a number wins. */
export const ADDITIVE_ROLES = `
vitaminOrColour | 101
colour | 100-180
gas | 290 938-949
acid | 260 270 296 297 330 334 338 355 363 507 513
preservative | 200-259 267 280-285 1105
antioxidant | 300-321 392 512 586
raisingAgent | 336 450 500 503 541
sweetener | 420 421 950-969
humectant | 422 1103
gellingAgent | 406 418 440
emulsifier | 322 431-436 442 =470 470a 471-495
antiCaking | 470b 530 534-538 551-559 570
sequestrant | 385 576 577
stabiliser | 353 444 445 451 452 456 499 579 585 1201 1202
carrier | 459 468 1505-1521
thickener | 400-469 1210 1404-1452
firmingAgent | 509 511 516 520-523
flavourEnhancer | 508 620-650
acidityRegulator | 261-263 325-380 501-529 574-578 927b
antiFoaming | 900
glazingAgent | 901-914 1203-1209
flourTreatment | 920
foamingAgent | 999
bulkingAgent | 1200
`;

/** What each additive is made of, in the same notation. */
export const ADDITIVE_SOURCES = `
insect | 120 904
bees | 901
egg | 1105
caramel | 150
dye | 102 104 110 122-133 142 151 155 180
plantOrSynthetic | =160 160a 160d
plant | 100 140 153 160b 160c 161b 162 163 306 334 392 426 440 499 902 903 957 =960 960a 999
seaweed | 400-407
gum | 410-414 416 417 425 427
fermentation | 234 235 246 267 270 330 415 418 574 575 620-635 960b 1103 1204
sulphite | 220-228
curing | 249-252
vitamin | 101 300-302 307-309
lecithin | 322
phosphate | 338-343 450-452
polyol | 420 421 953 964-968
intense | 950-952 954 955 959 961 962 969
cellulose | 460-469
fat | 422 431-436 470-475 477 481-495 570
starch | 1404-1452
aluminium | 173 520-523 541 554 555
mineral | 170-175 500-504 508-511 514-517 524-530 551-553
organicSalt | 202 203 211-213 261-263 281-283 325-327 331-333 335-337 350-352 354 356 357 380 576-579 585
synthetic | 160e 161g 200 210 214-219 239 242 243 310-312 319-321 385 586 900 907 914 1201-1203 1205-1210 1505-1521
`;

/** How labels name a function, beside the names that the app shows. */
export const ROLE_SYNONYMS = {
  colour: 'color, colouring, coloring',
  antioxidant: 'antioxygène, anti {oxydant|oxygène}',
  raisingAgent: 'poudre levante, agent {levant|de levée}, leavening, baking powder',
  stabiliser: 'stabilizer, stabilisateur, stabilisatoren, stabilizzanti',
  emulsifier: 'emulgatoren, emulsionanti',
  antiCaking: 'anti agglomérant',
  acidityRegulator: "régulateur d'acidité",
};
