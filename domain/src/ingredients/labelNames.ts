import type { Language } from '../rules/vocabulary';
import { textLookup } from './text/tables';

/** Frequent labels that open data names in English, by Open Food Facts' tag. Model-translated. */
export const LABEL_NAMES = `
no additives | No additives | Sans additifs | Senza additivi | Ohne Zusatzstoffe | Sin aditivos | Sem aditivos | Zonder additieven
no flavors | No flavourings | Sans arômes | Senza aromi | Ohne Aromen | Sin aromas | Sem aromas | Zonder aroma’s
no artificial flavors | No artificial flavourings | Sans arômes artificiels | Senza aromi artificiali | Ohne künstliche Aromen | Sin aromas artificiales | Sem aromas artificiais | Zonder kunstmatige aroma’s
natural flavors | Natural flavourings | Arômes naturels | Aromi naturali | Natürliche Aromen | Aromas naturales | Aromas naturais | Natuurlijke aroma’s
no artificial colors | No artificial colours | Sans colorants artificiels | Senza coloranti artificiali | Ohne künstliche Farbstoffe | Sin colorantes artificiales | Sem corantes artificiais | Zonder kunstmatige kleurstoffen
no dyes or preservatives | No colours or preservatives | Sans colorants ni conservateurs | Senza coloranti né conservanti | Ohne Farb- und Konservierungsstoffe | Sin colorantes ni conservantes | Sem corantes nem conservantes | Zonder kleurstoffen of conserveermiddelen
no hydrogenated fats | No hydrogenated fats | Sans graisses hydrogénées | Senza grassi idrogenati | Ohne gehärtete Fette | Sin grasas hidrogenadas | Sem gorduras hidrogenadas | Zonder geharde vetten
without sweeteners | No sweeteners | Sans édulcorants | Senza edulcoranti | Ohne Süßungsmittel | Sin edulcorantes | Sem edulcorantes | Zonder zoetstoffen
with sweeteners | With sweeteners | Avec édulcorants | Con edulcoranti | Mit Süßungsmitteln | Con edulcorantes | Com edulcorantes | Met zoetstoffen
no milk | No milk | Sans lait | Senza latte | Ohne Milch | Sin leche | Sem leite | Zonder melk
no soy | No soy | Sans soja | Senza soia | Ohne Soja | Sin soja | Sem soja | Zonder soja
no eggs | No eggs | Sans œufs | Senza uova | Ohne Ei | Sin huevo | Sem ovos | Zonder ei
no sugar | No sugar | Sans sucres | Senza zuccheri | Zuckerfrei | Sin azúcares | Sem açúcares | Suikervrij
low sugar | Low sugar | Faible teneur en sucres | Pochi zuccheri | Zuckerarm | Bajo en azúcares | Baixo teor de açúcares | Suikerarm
reduced sugar | Reduced sugar | Allégé en sucres | Meno zuccheri | Zuckerreduziert | Reducido en azúcares | Teor de açúcares reduzido | Minder suiker
low fat | Low fat | Faible teneur en gras | Pochi grassi | Fettarm | Bajo en grasas | Baixo teor de gordura | Vetarm
reduced fat | Reduced fat | Allégé en gras | Meno grassi | Fettreduziert | Reducido en grasas | Teor de gordura reduzido | Minder vet
low salt | Low salt | Pauvre en sel | Poco sale | Salzarm | Bajo en sal | Baixo teor de sal | Zoutarm
no added salt | No added salt | Sans sel ajouté | Senza sale aggiunto | Ohne Salzzusatz | Sin sal añadida | Sem sal adicionado | Zonder toegevoegd zout
source of fibre | Source of fibre | Source de fibres | Fonte di fibre | Ballaststoffquelle | Fuente de fibra | Fonte de fibra | Bron van vezels
high fibres | High in fibre | Riche en fibres | Ricco di fibre | Ballaststoffreich | Rico en fibra | Rico em fibra | Vezelrijk
source of proteins | Source of protein | Source de protéines | Fonte di proteine | Proteinquelle | Fuente de proteínas | Fonte de proteína | Bron van eiwitten
high proteins | High in protein | Riche en protéines | Ricco di proteine | Proteinreich | Rico en proteínas | Rico em proteína | Eiwitrijk
calcium source | Source of calcium | Source de calcium | Fonte di calcio | Calciumquelle | Fuente de calcio | Fonte de cálcio | Bron van calcium
magnesium source | Source of magnesium | Source de magnésium | Fonte di magnesio | Magnesiumquelle | Fuente de magnesio | Fonte de magnésio | Bron van magnesium
high in omega 3 | High in omega-3 | Riche en oméga 3 | Ricco di omega 3 | Reich an Omega-3 | Rico en omega 3 | Rico em ómega 3 | Rijk aan omega 3
100% vegetable | 100 % plant-based | 100 % végétal | 100 % vegetale | 100 % pflanzlich | 100 % vegetal | 100 % vegetal | 100 % plantaardig
100% natural | 100 % natural | 100 % naturel | 100 % naturale | 100 % natürlich | 100 % natural | 100 % natural | 100 % natuurlijk
pure butter | All butter | Pur beurre | Puro burro | Mit reiner Butter | Pura mantequilla | Pura manteiga | Roomboter
pure cocoa butter | Pure cocoa butter | Pur beurre de cacao | Puro burro di cacao | Reine Kakaobutter | Pura manteca de cacao | Pura manteiga de cacau | Zuivere cacaoboter
free range | Free range | Plein air | Allevamento all’aperto | Freilandhaltung | Cría al aire libre | Criação ao ar livre | Vrije uitloop
free range eggs | Free-range eggs | Œufs de plein air | Uova da allevamento all’aperto | Freilandeier | Huevos camperos | Ovos de galinhas ao ar livre | Vrije-uitloopeieren
sustainable farming | Sustainable farming | Agriculture durable | Agricoltura sostenibile | Nachhaltige Landwirtschaft | Agricultura sostenible | Agricultura sustentável | Duurzame landbouw
sustainable fishery | Sustainable fishing | Pêche durable | Pesca sostenibile | Nachhaltige Fischerei | Pesca sostenible | Pesca sustentável | Duurzame visserij
sustainable palm oil | Sustainable palm oil | Huile de palme durable | Olio di palma sostenibile | Nachhaltiges Palmöl | Aceite de palma sostenible | Óleo de palma sustentável | Duurzame palmolie
pdo | PDO | AOP | DOP | g.U. | DOP | DOP | BOB
pgi | PGI | IGP | IGP | g.g.A. | IGP | IGP | BGA
ble francais | French wheat | Blé français | Grano francese | Französischer Weizen | Trigo francés | Trigo francês | Franse tarwe
farine de ble francais | French wheat flour | Farine de blé français | Farina di grano francese | Französisches Weizenmehl | Harina de trigo francés | Farinha de trigo francês | Franse tarwebloem
french milk | French milk | Lait français | Latte francese | Französische Milch | Leche francesa | Leite francês | Franse melk
french meat | French meat | Viande française | Carne francese | Französisches Fleisch | Carne francesa | Carne francesa | Frans vlees
french pork | French pork | Porc français | Maiale francese | Französisches Schweinefleisch | Cerdo francés | Porco francês | Frans varkensvlees
french eggs | French eggs | Œufs de France | Uova francesi | Französische Eier | Huevos franceses | Ovos franceses | Franse eieren
produced in brittany | Produit en Bretagne
made in belgium | Made in Belgium | Fabriqué en Belgique | Prodotto in Belgio | Hergestellt in Belgien | Hecho en Bélgica | Fabricado na Bélgica | Gemaakt in België
made in germany | Made in Germany | Fabriqué en Allemagne | Prodotto in Germania | Hergestellt in Deutschland | Hecho en Alemania | Fabricado na Alemanha | Gemaakt in Duitsland
made in italy | Made in Italy | Fabriqué en Italie | Prodotto in Italia | Hergestellt in Italien | Hecho en Italia | Fabricado em Itália | Gemaakt in Italië
made in spain | Made in Spain | Fabriqué en Espagne | Prodotto in Spagna | Hergestellt in Spanien | Hecho en España | Fabricado em Espanha | Gemaakt in Spanje
made in swiss | Made in Switzerland | Fabriqué en Suisse | Prodotto in Svizzera | Hergestellt in der Schweiz | Hecho en Suiza | Fabricado na Suíça | Gemaakt in Zwitserland
made in the eu | Made in the EU | Fabriqué dans l’UE | Prodotto nell’UE | Hergestellt in der EU | Hecho en la UE | Fabricado na UE | Gemaakt in de EU
kosher | Kosher | Casher | Kosher | Koscher | Kosher | Kosher | Koosjer
certified b corporation | B Corp
certified by ecocert | Ecocert
roundtable on sustainable palm oil | RSPO
sustainable seafood msc | MSC
utz certified | UTZ
utz certified cocoa | UTZ
`;

const lookUp = textLookup(LABEL_NAMES);

/** A label that the table lacks stays as its source wrote it. */
export const labelName = (label: string, language: Language): string =>
  lookUp(label.toLowerCase(), language) ?? label;
