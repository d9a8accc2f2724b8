/** Common words of ingredient lists. They show that a text is one, and in a language that the tables cover. */
export const EVERYDAY_WORDS = {
  food: `
    sucre sel eau huile farine lait arôme naturel naturelle amidon sirop poudre jus extrait acide blé beurre crème œuf
    levure vinaigre épice poivre ail oignon échalote tomate pomme terre carotte riz maïs cacao chocolat vanille miel café
    thé vert verte noir noire blanc blanche rouge jaune entier entière complet complète frais fraîche sec sèche séché
    séchée cuit cuite cru fumé moulu grillé grillée concentré purée pulpe graine grain feuille fleur fruit légume plante
    viande porc bœuf veau agneau poulet dinde canard lapin jambon foie filet poisson thon saumon sardine maquereau truite
    cabillaud colin crevette moule huître fromage ferment présure olive vierge tournesol colza palme coco noix noisette
    amande pistache cajou arachide cacahuète sésame lin chia courge courgette aubergine poivron piment poireau épinard
    haricot lentille pois chiche fève flageolet chou choux brocoli champignon betterave céleri navet radis artichaut
    asperge salade laitue mâche roquette endive concombre cornichon potiron patate avocat citron orange pamplemousse
    clémentine mandarine fraise framboise myrtille cassis mûre cerise abricot pêche poire prune pruneau pruneaux raisin
    figue datte banane ananas mangue kiwi melon marron châtaigne avoine orge seigle épeautre sarrasin quinoa millet
    semoule flocon son fécule pâte pain moutarde persil basilic thym laurier romarin origan ciboulette menthe verveine
    tilleul camomille cannelle cumin curcuma gingembre muscade coriandre safran girofle algue canne érable agave vin
    bière houblon rhum minérale source gazeuse biologique agriculture issu pur pure végétale conservateur colorant
    émulsifiant antioxydant épaississant acidifiant édulcorant pasteurisé écrémé vache chèvre brebis poule qualité
    supérieure dur arabica robusta rooibos basmati pignon soluble fibre chicorée achicoria cicoria chicory fenouil anis
    aneth estragon sauge cerfeuil oseille cresson blette panais topinambour potimarron cèpe girolle morille truffe câpre
    rhubarbe groseille mirabelle quetsche coing grenade litchi papaye goyave pastèque canneberge baie genièvre cardamome
    curry réglisse hibiscus jasmin spiruline chanvre pavot sorgho manioc tapioca cassonade graisse gésier magret cuisse
    pintade caille hareng anchois dorade merlu crabe calamar gelée

    sugar salt water oil flour milk flavouring flavour flavor natural starch syrup powder juice acid wheat butter cream
    egg yeast vinegar spice pepper garlic onion tomato tomatoes apple potato potatoes carrot rice corn maize cocoa
    chocolate vanilla honey coffee tea green black white whole wholegrain dried roasted seed leaves vegetable meat pork
    beef chicken fish tuna salmon cheese sunflower rapeseed coconut almond peanut hazelnut walnut cashew bean pea lentil
    chickpea lemon strawberries oat barley rye soy soya organic spring virgin preservative emulsifier colour
    mint peppermint spearmint chamomile ginger cinnamon turmeric basil parsley thyme rosemary oregano herb mushroom
    spinach mango pineapple banana peach pear apricot cherries blueberries raspberries cranberries grape plum fig

    zucchero sale acqua olio farina latte aromi naturale amido sciroppo polvere succo estratto acido grano frumento
    semola duro burro uova lievito aceto spezie pepe aglio cipolla pomodoro pomodori riso miele caffè carne suino tonno
    formaggio caglio oliva girasole mandorle nocciole fagioli ceci limone basilico integrale biologico

    zucker salz speisesalz meersalz wasser mineralwasser öl mehl weizenmehl milch vollmilch stärke glukosesirup weizen
    hartweizengrieß sahne eier hefe essig gewürze pfeffer knoblauch zwiebeln tomaten äpfel apfelsaft kartoffeln reis
    honig kaffee tee schweinefleisch käse sonnenblumenöl rapsöl olivenöl mandeln haselnüsse haferflocken kakaobutter
    kakaomasse magermilchpulver vollmilchpulver natürliches säuerungsmittel citronensäure und aus

    azúcar sal agua aceite harina leche almidón jarabe polvo zumo extracto trigo mantequilla huevo levadura vinagre
    especia pimienta ajo cebolla manzana patata arroz maíz cerdo pollo atún queso girasol almendra garbanzo avena virgen

    açúcar óleo azeite farinha leite xarope sumo extrato manteiga ovo levedura especiaria pimenta alho cebola maçã
    batata milho cacau porco frango atum queijo girassol amêndoa feijão aveia

    suiker zout zeezout tarwebloem bloem melk zetmeel glucosestroop tarwe boter eieren gist azijn specerijen kruiden
    knoflook appel aardappelen rijst honing koffie thee varkensvlees kaas zonnebloemolie raapolie olijfolie cacaoboter
    havervlokken pinda natuurlijk voedingszuur plantaardige magere volle`,

  beauty: `
    aqua parfum fragrance glycerin sodium potassium alcohol extract cera oil butter glycol sulfate chloride oxide dioxide
    stearate benzoate acetate tocopherol dimethicone paraffinum petrolatum talc mica silica kaolin alum butane linalool
    limonene citric leaf flower kernel prunus butyrospermum cocos argania simmondsia aloe olea ricinus lanolin`,

  /** Staples of languages that the tables do not cover, but that share words such as "salt" with those that they do. */
  foreign: `
    cukier woda mąka mleko mleka olej pszenna tłuszcz kwas cukr cukor voda mouka múka mléko mlieko sůl šećer mlijeko brašno
    sladkor socker vatten mjölk vetemjöl olja sukker vand vann mælk hvedemel hvetemel smør fløde grädde sokeri vesi suola
    maito víz liszt búzaliszt tej zahăr apă sare făină lapte ulei şeker tuz süt yağı cukrus druska vanduo cukurs suhkur
    aigua llet blat gula garam susu`,
};
