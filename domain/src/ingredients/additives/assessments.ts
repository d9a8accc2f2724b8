/**
 * EFSA's opinions, as the additives taxonomy of Open Food Facts' contributors records them (ODbL).
 * Columns: the opinion's number in the EFSA Journal, its date, then numbers of additives by conclusion.
 * "exceeded": the average intake of some age group is above the acceptable one. "exceededByHighConsumers": only a
 * high intake is. "withinLimit": neither is. "assessed": no conclusion on intake is recorded.
 */
export const EFSA_OPINIONS = `
2019.5751 | 2019-07 | assessed 507-509 511
2019.5674 | 2019-06-12 | exceeded 338-341 343 450-452
2019.5621 | 2019-03-08 | assessed 243
2018.5296 | 2018-06-20 | assessed 418
2018.5293 | 2018-06-22 | assessed 1521
2018.5238 | 2018-04-26 | exceeded 407
2018.5235 | 2018-04-05 | withinLimit 1520
2018.5087 | 2018-01-05 | exceeded 473
2017.5049 | 2017-11-10 | assessed 400-404
2017.4910 | 2017-07-12 | exceeded 620-625
2017.4909 | 2017-07-14 | assessed 415
2017.4863 | 2017-06-28 | assessed 417
2017.4789 | 2017-06-09 | assessed 413
2017.4788 | 2017-05-05 | exceeded 491-495
2017.4787 | 2017-06-15 | exceeded 251 252
2017.4786 | 2017-06-15 | exceeded 249 250
2017.4646 | 2017-01-20 | assessed 410
2016.4628 | 2016-12-07 | exceeded 459
2016.4598 | 2016-12-19 | assessed 416
2016.4544 | 2016-08-24 | assessed 160b
2016.4490 | 2016-05-27 | assessed 1205
2016.4489 | 2016-05-25 | assessed 444
2016.4438 | 2016-04-14 | exceeded 220-228
2016.4437 | 2016-04-05 | assessed 950
2016.4434 | 2016-03-18 | assessed 160a
2016.4433 | 2016-03-31 | exceeded 210-213
2016.4364 | 2016-01-21 | assessed 174
2016.4363 | 2016-01-12 | assessed 319
2016.4362 | 2016-01-20 | assessed 175
2016.4361 | 2016-01-19 | assessed 955
2016.4360 | 2016-01-20 | withinLimit 315 316
2015.4320 | 2015-12-10 | assessed 160c
2015.4319 | 2015-12-10 | assessed 242
2015.4318 | 2015-12-09 | assessed 162
2015.4317 | 2015-12-08 | assessed 172
2015.4290 | 2015-11-12 | assessed 957
2015.4289 | 2015-11-18 | assessed 304
2015.4288 | 2015-11-18 | assessed 120
2015.4248 | 2015-10-01 | assessed 311
2015.4247 | 2015-09-30 | assessed 306-309
2015.4152 | 2015-07-17 | exceededByHighConsumers 432-436
2015.4151 | 2015-06-30 | assessed 141
2015.4146 | 2015-06-30 | exceededByHighConsumers 960
2015.4145 | 2015-07-02 | assessed 914
2015.4144 | 2015-06-30 | exceeded 200 202 | assessed 203
2015.4090 | 2015-05-07 | assessed 392
2015.4089 | 2015-05-07 | assessed 140
2015.4088 | 2015-05-05 | assessed 464
2015.4087 | 2015-05-06 | assessed 300-302
2015.4086 | 2015-05-05 | assessed 312
2015.4007 | 2015-02-13 | withinLimit 129
2015.3960 | 2015-01-09 | withinLimit 151
2014.3779 | 2014-07-22 | assessed 280-283
2014.3768 | 2014-07-25 | withinLimit 132
2014.3765 | 2014-07-15 | assessed 110
2014.3719 | 2014-05-28 | exceeded 155
2014.3696 | 2014-06-05 | assessed 239
2014.3643 | 2014-04-24 | assessed 586
2014.3642 | 2014-04-24 | assessed 310
2014.3492 | 2014-01-22 | assessed 160d 160e
2013.3496 | 2013-12-10 | withinLimit 951
2013.3407 | 2013-10-24 | assessed 284 285
2013.3357 | 2013-10-22 | assessed 101
2013.3146 | 2013-04-04 | assessed 905
2013.3145 | 2013-04-23 | assessed 163
2013.3144 | 2013-05-13 | exceeded 481 482
2013.2818 | 2013-03-01 | exceededByHighConsumers 131
2012.3030 | 2012-12-03 | withinLimit 150a 150d | exceededByHighConsumers 150c
2012.2946 | 2012-11-16 | assessed 902
2012.2880 | 2012-10-04 | assessed 903
2012.2759 | 2012-07-24 | assessed 320
2012.2592 | 2012-04-27 | assessed 153
2012.2588 | 2012-03-07 | assessed 321
2011.2318 | 2011-07-26 | withinLimit 170
2011.2004 | 2011-03-08 | withinLimit 150b
2011.1854 | 2011-01-27 | assessed 127
2010.1853 | 2010-11-22 | exceededByHighConsumers 133
2010.1852 | 2010-10-22 | assessed 161g
2010.1851 | 2010-11-22 | exceededByHighConsumers 142
2010.1679 | 2010-09-06 | assessed 100
2010.1678 | 2010-07-28 | assessed 161b
2010.1649 | 2010-07-26 | withinLimit 123
2010.1586 | 2010-05-07 | assessed 180
2009.1412 | 2009-12-14 | assessed 235
2009.1332 | 2009-11-12 | withinLimit 122
2009.1331 | 2009-11-12 | assessed 102
2009.1329 | 2009-11-12 | assessed 104
2009.1328 | 2009-11-12 | assessed 124
2007.615 | 2007-12-20 | assessed 901
2006.354 | 2006-05-18 | assessed 965
2006.314 | 2006-03-15 | assessed 234
2004.106 | 2004-11-23 | assessed 474
2004.83 | 2004-09-28 | assessed 214
`;

/** Later opinions that revise a conclusion and that the taxonomy lacks, in the same columns. */
export const LATER_EFSA_OPINIONS = `
2023.8430 | 2023-12 | exceededByHighConsumers 968
2021.6585 | 2021-05-06 | genotoxicity 171
2019.5625 | 2019-03 | withinLimit 200 202
`;

const EUR_LEX = 'https://eur-lex.europa.eu/eli/reg';

export interface OtherAssessment {
  kind: string;
  numbers: string;
  source: string;
  date: string;
  url: string;
}

const regulation = (year: number, number: number): Omit<OtherAssessment, 'kind' | 'numbers'> => ({
  source: `EUR-Lex ${year < 2015 ? `${number}/${year}` : `${year}/${number}`}`,
  date: String(year),
  url: `${EUR_LEX}/${year}/${number}/oj`,
});

export const OTHER_ASSESSMENTS: OtherAssessment[] = [
  { kind: 'withdrawn', numbers: '171', ...regulation(2022, 63) },
  { kind: 'withdrawn', numbers: '483', ...regulation(2023, 2379) },
  { kind: 'withdrawn', numbers: '203', ...regulation(2018, 98) },
  { kind: 'withdrawn', numbers: '311 312', ...regulation(2018, 1481) },
  {
    kind: 'colorectalCancer',
    numbers: '249-252',
    source: 'ANSES',
    date: '2022-07',
    url: 'https://www.anses.fr/en/news/reducing-dietary-exposure-nitrites-and-nitrates',
  },
  { kind: 'childAttention', numbers: '102 104 110 122 124 129', ...regulation(2008, 1333) },
  { kind: 'sulphites', numbers: '220-228', ...regulation(2011, 1169) },
  { kind: 'phenylalanine', numbers: '951 962', ...regulation(2011, 1169) },
  { kind: 'laxative', numbers: '420 421 953 964-968', ...regulation(2011, 1169) },
  {
    kind: 'ofInterest',
    numbers: `
      100 104 110 124 129 141 150 160a 160b 160e 161b 170-172 174 180 210-213 220-228 243 249 250 321 334-341 343 354 =407
      432-436 450-452 460 472e 473-475 481-483 491-495 520-523 535-538 541 551 554 555 620-625 950 955 960`,
    source: 'ANSES, Oqali',
    date: '2019',
    url: 'https://www.anses.fr/fr/content/rapport-oqali-bilan-et-%C3%A9volution-de-lutilisation-des-additifs-dans-les-produits-transform%C3%A9s',
  },
];

export const AUTHORISATION = { kind: 'authorised', ...regulation(2008, 1333) };
