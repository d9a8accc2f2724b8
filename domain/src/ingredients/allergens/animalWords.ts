import type { Allergen } from '../../rules/vocabulary';
import type { WordTable } from '../text/lexicon';

const CHEESES = `
  abondance, appenzeller, asiago, banon, beaufort, brie, brillat savarin, brocciu, brousse, burrata, cabécou,
  caciocavallo, camembert, cancoillotte, cantal, chabichou, chaource, chavignol, cheddar, chester, comté,
  coulommiers, crottin, édam, emmental, emmenthal, emmentaler, époisses, faisselle, feta, fontal, fontina, fourme,
  gorgonzola, gouda, grana, gruyère, halloumi, havarti, laguiole, leerdammer, livarot, maasdam, maasdamer,
  manchego, maroilles, mascarpone, mimolette, mont d'or, morbier, mozzarella, munster, neufchâtel, ossau iraty,
  paneer, parmesan, parmesano, parmigiano, pecorino, pélardon, picodon, pont l'évêque, provolone, raclette,
  reblochon, red leicester, ricotta, rocamadour, roquefort, {saint|st} {nectaire|marcellin|félicien|paulin|môret},
  sainte maure, scamorza, stilton, stracchino, stracciatella, taleggio, tilsit, tomme, tome, vacherin,
  ={bleu|chèvre|chèvre frais}, bleu de {auvergne|causses|gex|bresse|vercors|brebis}, {bûche|bûchette} de chèvre`;

const FISH = `
  aiglefin, églefin, anchois, anchoïade, anguille, barbue, baudroie, bonite, boutargue, poutargue, brochet,
  cabillaud, capelan, carpe, carrelet, caviar, chinchard, colin, congre, daurade, dorade, éperlan, espadon,
  esturgeon, flétan, grenadier de, grondin, haddock, hareng, hoki, limande, lingue, listao, lotte, lompe, lump,
  maquereau, maquereaux, marlin, merlan, merlu, mérou, morue, mulet, omble, panga, pangasius, perche, pilchard,
  plie, raie, rascasse, requin, rouget, roussette, sandre, sardine, sardinelle, saumon, saumonette, sébaste, sole,
  silure, sprat, tacaud, thon, albacore, germon, tilapia, truite, turbot, vivaneau, surimi, tarama, nuoc mam,
  lieu {noir|jaune}, loup de {mer|atlantique}, {filet|chair|pavé|dos} de {bar|lieu|loup|julienne|saint pierre},
  ={bar|lieu|loup|saint pierre}, katsuobushi, gadus, thunnus, katsuwonus, salmo, oncorhynchus, theragra,
  merluccius, scomber, clupea, engraulis, pollachius`;

/** Allergens of Regulation (EU) 1169/2011, Annex II, that come from animals, in the app's seven languages. */
export const ANIMAL_WORDS: WordTable<Allergen> = {
  milk: `
    lait, laitier, laitière, laitage, lacté, lactée, lactose, lactosérum, lactoprotéine, lactalbumine,
    lactoglobuline, lactoferrine, babeurre, beurre, beurre noisette, crème, chantilly, fromage, fromager,
    fromagère, caséine, caséinate, yaourt, yogourt, yoghourt, kéfir, skyr, ghee, béchamel, petit suisse,
    {protéine|matière grasse} lactique, iait, lalt, 1ait, la1t, laît, ${CHEESES},
    milk, dairy, butter, buttermilk, butterfat, butteroil, cream, cheese, whey, curd, casein, yogurt, yoghurt,
    latte, lattosio, latticini, latticello, burro, panna, formaggio, formaggi, caseina, caseinato, =crema,
    milch, sahne, rahm, käse, molke, quark, schmand, obers, topfen,
    leche, lácteo, láctea, lactosa, lactosuero, mantequilla, nata, queso, yogur, requesón, cuajada,
    leite, leitelho, manteiga, queijo, iogurte, requeijão, laticínio,
    melk, boter, room, kaas, wei, kwark, zuivel`,
  eggs: `
    œuf, ovoproduit, ovalbumine, albumine, albumen, lysozyme, e 1105, mayonnaise, meringue, ceuf, 0euf, euf, uf, ouef,
    oeut, qeuf, {jaune|blanc} de {ouf|oef|oeu|cuf}, egg, yolk, uovo, uova, tuorlo, tuorli, albume, lisozima, maionese,
    ei, eier, eiern, lysozym, huevo, yema, mayonesa, ovo, eieren`,
  fish: `
    poisson, ${FISH},
    œuf de {lump|lompe|poisson|saumon|truite|cabillaud|morue|capelan|hareng|esturgeon|mulet|brochet|colin|lieu},
    fish, fish egg, anchovy, anchovies, cod, coley, hake, halibut, herring, kipper, mackerel, plaice, pollock,
    pollack, salmon, sea {bass|bream}, trout, tuna, skipjack, whiting, eel, carp, bonito, roe, snapper,
    pesce, pesci, acciuga, acciughe, alici, aringa, baccalà, branzino, spigola, merluzzo, nasello, orata, salmone,
    sardina, sgombro, sgombri, tonno, tonnetto, trota, bottarga, uova di {pesce|lompo|salmone},
    fisch, aal, karpfen, zander, scholle,
    pescado, anchoa, arenque, atún, bacalao, boquerones, caballa, lubina, merluza, trucha, abadejo, pez espada,
    peixe, anchova, atum, bacalhau, cavala, pescada, salmão, sardinha, truta, carapau, vis, paling, schol`,
  crustaceans: `
    crustacé, crevette, gambas, crabe, homard, langouste, langoustine, écrevisse, étrille, krill, scampi,
    ={tourteau|tourteaux}, {chair|pince} de {tourteau|tourteaux}, {araignée|cigale} de mer, penaeus, litopenaeus, pandalus,
    crustacean, crustacea, shrimp, prawn, crab, crabmeat, lobster, crayfish, crawfish,
    crostacei, gambero, gamberi, gamberetti, gamberetto, gamberoni, mazzancolle, granchio, aragosta, astice,
    crustáceo, langostino, camarón, camarones, cangrejo, langosta, bogavante, cigala,
    camarão, camarões, caranguejo, lagosta, lagostim, krab,
    fruit de mer, shellfish, seafood, frutti di mare, meeresfrüchte, marisco, zeevruchten, schaal en {schelpdieren|weekdieren}`,
  molluscs: `
    mollusque, coquillage, moule, huître, palourde, praire, bulot, bigorneau, bigorneaux, buccin, ormeau, ormeaux,
    telline, pétoncle, {noix de|noix|coquille|} {saint|st} jacques, noix de pétoncle, amande de mer, ={coques|couteaux},
    calmar, calamar, encornet, seiche, supion, poulpe, pieuvre, escargot, mytilus, pecten, chlamys, zygochlamys, loligo,
    mollusc, mollusk, mussel, oyster, clam, cockle, scallop, squid, cuttlefish, octopus, snail, whelk, abalone,
    molluschi, cozze, vongole, ostrica, ostriche, capesante, calamari, calamaro, totano, totani, seppia, seppie, polpo,
    molusco, mejillón, mejillones, almeja, berberecho, ostra, vieira, calamares, chipirones, sepia, pulpo, pota,
    mexilhão, mexilhões, amêijoa, berbigão, lula, polvo cozido, =polvo,
    fruit de mer, shellfish, seafood, frutti di mare, meeresfrüchte, marisco, zeevruchten, schaal en {schelpdieren|weekdieren}`,
};
