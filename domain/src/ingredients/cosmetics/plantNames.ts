// Model-written and model-translated. Columns: how INCI names start, parted by ";", then en, fr, it, de, es, pt and nl.

export const PLANTS = `
prunus amygdalus dulcis | Sweet almond | Amande douce | Mandorla dolce | Süßmandel | Almendra dulce | Amêndoa doce | Zoete amandel
prunus armeniaca | Apricot | Abricot | Albicocca | Aprikose | Albaricoque | Alperce | Abrikoos
prunus persica | Peach | Pêche | Pesca | Pfirsich | Melocotón | Pêssego | Perzik
prunus cerasus; prunus avium | Cherry | Cerise | Ciliegia | Kirsche | Cereza | Cereja | Kers
butyrospermum | Shea | Karité | Karité | Shea | Karité | Karité | Karité
cocos | Coconut | Noix de coco | Cocco | Kokos | Coco | Coco | Kokos
aloe | Aloe vera
argania | Argan | Argan | Argan | Argan | Argán | Argão | Argan
simmondsia | Jojoba
helianthus | Sunflower | Tournesol | Girasole | Sonnenblume | Girasol | Girassol | Zonnebloem
olea | Olive | Olive | Oliva | Olive | Oliva | Azeitona | Olijf
ricinus | Castor bean | Ricin | Ricino | Rizinus | Ricino | Rícino | Wonderboom
glycine soja; glycine max | Soya | Soja | Soia | Soja | Soja | Soja | Soja
persea | Avocado | Avocat | Avocado | Avocado | Aguacate | Abacate | Avocado
theobroma cacao | Cocoa | Cacao | Cacao | Kakao | Cacao | Cacau | Cacao
macadamia | Macadamia
corylus | Hazelnut | Noisette | Nocciola | Haselnuss | Avellana | Avelã | Hazelnoot
juglans | Walnut | Noix | Noce | Walnuss | Nuez | Noz | Walnoot
arachis | Peanut | Arachide | Arachide | Erdnuss | Cacahuete | Amendoim | Pinda
sesamum | Sesame | Sésame | Sesamo | Sesam | Sésamo | Sésamo | Sesam
triticum | Wheat | Blé | Frumento | Weizen | Trigo | Trigo | Tarwe
avena | Oat | Avoine | Avena | Hafer | Avena | Aveia | Haver
hordeum | Barley | Orge | Orzo | Gerste | Cebada | Cevada | Gerst
oryza | Rice | Riz | Riso | Reis | Arroz | Arroz | Rijst
zea mays | Maize | Maïs | Mais | Mais | Maíz | Milho | Maïs
elaeis | Oil palm | Palmier à huile | Palma da olio | Ölpalme | Palma aceitera | Palmeira-de-óleo | Oliepalm
brassica campestris; canola | Rapeseed | Colza | Colza | Raps | Colza | Colza | Koolzaad
carthamus | Safflower | Carthame | Cartamo | Färberdistel | Cártamo | Cártamo | Saffloer
linum | Flax | Lin | Lino | Lein | Lino | Linho | Vlas
cannabis | Hemp | Chanvre | Canapa | Hanf | Cáñamo | Cânhamo | Hennep
vitis | Grape | Raisin | Uva | Traube | Uva | Uva | Druif
mangifera | Mango | Mangue | Mango | Mango | Mango | Manga | Mango
punica | Pomegranate | Grenade | Melograno | Granatapfel | Granada | Romã | Granaatappel
pyrus malus; malus | Apple | Pomme | Mela | Apfel | Manzana | Maçã | Appel
rubus idaeus | Raspberry | Framboise | Lampone | Himbeere | Frambuesa | Framboesa | Framboos
cucumis sativus | Cucumber | Concombre | Cetriolo | Gurke | Pepino | Pepino | Komkommer
camellia sinensis | Tea | Thé | Tè | Tee | Té | Chá | Thee
camellia oleifera; camellia japonica | Camellia | Camélia | Camelia | Kamelie | Camelia | Camélia | Camelia
calendula | Marigold | Souci | Calendula | Ringelblume | Caléndula | Calêndula | Goudsbloem
centaurea cyanus | Cornflower | Bleuet | Fiordaliso | Kornblume | Aciano | Centáurea | Korenbloem
centella | Gotu kola
hamamelis | Witch hazel | Hamamélis | Amamelide | Zaubernuss | Hamamelis | Hamamélis | Toverhazelaar
glycyrrhiza | Liquorice | Réglisse | Liquirizia | Süßholz | Regaliz | Alcaçuz | Zoethout
urtica | Nettle | Ortie | Ortica | Brennnessel | Ortiga | Urtiga | Brandnetel
tilia | Linden | Tilleul | Tiglio | Linde | Tilo | Tília | Linde
oenothera | Evening primrose | Onagre | Enotera | Nachtkerze | Onagra | Onagra | Teunisbloem
rosa canina; rosa rubiginosa | Wild rose | Églantier | Rosa selvatica | Wildrose | Rosal silvestre | Roseira-brava | Wilde roos
copernicia | Carnauba
euphorbia cerifera; candelilla | Candelilla
chondrus; laminaria; fucus | Seaweed | Algue | Alga | Alge | Alga | Alga | Zeewier
gardenia taitensis; gardenia tahitensis | Tiaré
vanilla | Vanilla | Vanille | Vaniglia | Vanille | Vainilla | Baunilha | Vanille
`;

/** Plants whose oil is an essential oil, used for its scent. */
export const SCENTED_PLANTS = `
lavandula | Lavender | Lavande | Lavanda | Lavendel | Lavanda | Alfazema | Lavendel
rosmarinus | Rosemary | Romarin | Rosmarino | Rosmarin | Romero | Alecrim | Rozemarijn
mentha | Mint | Menthe | Menta | Minze | Menta | Hortelã | Munt
salvia officinalis; salvia sclarea | Sage | Sauge | Salvia | Salbei | Salvia | Sálvia | Salie
thymus | Thyme | Thym | Timo | Thymian | Tomillo | Tomilho | Tijm
chamomilla; matricaria; anthemis | Chamomile | Camomille | Camomilla | Kamille | Manzanilla | Camomila | Kamille
rosa damascena; rosa centifolia; rosa gallica | Rose | Rose | Rosa | Rose | Rosa | Rosa | Roos
citrus limon; citrus medica limonum | Lemon | Citron | Limone | Zitrone | Limón | Limão | Citroen
citrus aurantium bergamia | Bergamot | Bergamote | Bergamotto | Bergamotte | Bergamota | Bergamota | Bergamot
citrus aurantium; citrus sinensis | Orange | Orange | Arancia | Orange | Naranja | Laranja | Sinaasappel
citrus nobilis; citrus reticulata | Mandarin | Mandarine | Mandarino | Mandarine | Mandarina | Tangerina | Mandarijn
citrus paradisi; citrus grandis | Grapefruit | Pamplemousse | Pompelmo | Grapefruit | Pomelo | Toranja | Grapefruit
eucalyptus | Eucalyptus | Eucalyptus | Eucalipto | Eukalyptus | Eucalipto | Eucalipto | Eucalyptus
melaleuca alternifolia | Tea tree | Arbre à thé | Albero del tè | Teebaum | Árbol del té | Árvore-do-chá | Theeboom
pelargonium | Geranium | Géranium | Geranio | Geranie | Geranio | Gerânio | Geranium
cananga | Ylang-ylang
pogostemon | Patchouli
jasminum | Jasmine | Jasmin | Gelsomino | Jasmin | Jazmín | Jasmim | Jasmijn
pinus | Pine | Pin | Pino | Kiefer | Pino | Pinheiro | Den
zingiber | Ginger | Gingembre | Zenzero | Ingwer | Jengibre | Gengibre | Gember
`;
