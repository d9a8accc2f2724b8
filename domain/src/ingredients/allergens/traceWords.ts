export const TRACE_CUES = {
  /** What follows may be present by accident. */
  opens: `
    trace, {peut|peuvent|pouvant|pourrait|peu|peux} {|aussi|également|éventuellement|en} {contenir|conten|comporter},
    susceptible de contenir, présence {possible|éventuelle|fortuite|accidentelle}, contenir,
    {être|été|entrer|entré} en contact avec, contamination {croisée|possible},
    {atelier|usine|site|ligne|établissement|environnement|locaux} {qui|utilisant|où|traitant|manipulant|transformant|fabriquant|employant|travaillant},
    dans {un|des|nos} {atelier|établissement}, dans une usine, sur {une|des} {ligne|chaîne},
    {may|can|might|could} {|also} contain, may be present, {facility|factory|workshop|bakery|equipment|premises|line|site|environment} {that|which|handling|where|with},
    in a {facility|factory}, shared equipment, not suitable for,
    tracce, traccia, {può|possono|potrebbe} {|anche} contenere, in uno stabilimento,
    spuren, kann, können, in einem betrieb,
    traza, {puede|pueden} contener, en una {fábrica|planta|línea|instalación},
    vestígio, traço, {pode|podem} conter, numa {fábrica|unidade|linha},
    sporen, kan, in een {fabriek|bedrijf|omgeving}`,
  /** What follows is in the recipe again: these words have no place in a warning about traces. */
  closes: `
    ingrédient, ingredienti, ingrediente, ingrediënten, zutaten, contient, contains, contiene, contém, enthält, bevat,
    arête, noyau, noyaux, trace {element|mineral},
    sucre, sel, eau, émulsifiant, arôme, conservateur, sugar, salt, water, emulsifier, zucchero, zucker, salz, azúcar, açúcar, suiker, zout`,
};
