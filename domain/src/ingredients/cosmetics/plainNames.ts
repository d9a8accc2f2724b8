/**
 * Common cosmetic ingredients in plain words. Model-written and model-translated: no authority is their source.
 * Columns: INCI names parted by ";", the function, then the plain name in en, fr, it, de, es, pt and nl.
 */
export const PLAIN_NAMES = `
aqua | solvent | Water | Eau | Acqua | Wasser | Agua | Água | Water
maris aqua | solvent | Sea water | Eau de mer | Acqua di mare | Meerwasser | Agua de mar | Água do mar | Zeewater
alcohol; alcohol denat | solvent | Ethanol | Éthanol | Etanolo | Ethanol | Etanol | Etanol | Ethanol
isopropyl alcohol; t-butyl alcohol | solvent | Volatile alcohol | Alcool volatil | Alcol volatile | Flüchtiger Alkohol | Alcohol volátil | Álcool volátil | Vluchtige alcohol
{ethyl|butyl} acetate; acetone | solvent | Nail varnish solvent | Solvant de vernis | Solvente per smalto | Nagellack-Lösemittel | Disolvente de esmalte | Solvente de verniz | Oplosmiddel voor nagellak
propylene carbonate; ethoxydiglycol; dimethyl isosorbide; triacetin | solvent | Synthetic solvent | Solvant de synthèse | Solvente di sintesi | Synthetisches Lösemittel | Disolvente sintético | Solvente sintético | Synthetisch oplosmiddel
parfum | fragrance | Blend of scents | Mélange parfumant | Miscela profumata | Duftmischung | Mezcla aromática | Mistura perfumada | Geurmengsel
aroma | flavour | Flavouring | Arôme | Aroma | Aroma | Aroma | Aroma | Aroma
limonene; citral | fragrance | Citrus scent | Odeur d’agrumes | Odore di agrumi | Zitrusduft | Olor a cítricos | Aroma cítrico | Citrusgeur
linalool; linalyl acetate | fragrance | Lavender scent | Odeur de lavande | Odore di lavanda | Lavendelduft | Olor a lavanda | Aroma de alfazema | Lavendelgeur
geraniol; citronellol; geranyl acetate | fragrance | Rose scent | Odeur de rose | Odore di rosa | Rosenduft | Olor a rosa | Aroma de rosa | Rozengeur
{hexyl|amyl} cinnamal; benzyl salicylate; hydroxycitronellal; alpha-isomethyl ionone; farnesol; butylphenyl methylpropional; hydroxyisohexyl 3-cyclohexene carboxaldehyde | fragrance | Floral scent | Odeur florale | Odore floreale | Blütenduft | Olor floral | Aroma floral | Bloemengeur
coumarin; vanillin; benzyl benzoate | fragrance | Sweet scent | Odeur douce | Odore dolce | Süßer Duft | Olor dulce | Aroma doce | Zoete geur
eugenol; isoeugenol; cinnamal; cinnamyl alcohol | fragrance | Spicy scent | Odeur épicée | Odore speziato | Würziger Duft | Olor especiado | Aroma de especiarias | Kruidige geur
menthol | fragrance | Cooling mint compound | Composé frais de la menthe | Composto fresco della menta | Kühlender Minzstoff | Compuesto fresco de la menta | Composto fresco da menta | Verkoelende stof uit munt
glycerin | humectant | Glycerine | Glycérine | Glicerina | Glyzerin | Glicerina | Glicerina | Glycerine
{propylene|butylene|pentylene|dipropylene|hexylene} glycol; propanediol; methylpropanediol | humectant | Glycol | Glycol | Glicole | Glykol | Glicol | Glicol | Glycol
peg-{6|8|12|32} | humectant | Polyethylene glycol | Polyéthylène glycol | Polietilenglicole | Polyethylenglykol | Polietilenglicol | Polietilenoglicol | Polyethyleenglycol
sorbitol; xylitol; mannitol; maltitol | humectant | Sugar alcohol | Polyol | Poliolo | Zuckeralkohol | Polialcohol | Poliol | Suikeralcohol
glucose; fructose; sucrose; trehalose; rhamnose; lactose | humectant | Sugar | Sucre | Zucchero | Zucker | Azúcar | Açúcar | Suiker
xylitylglucoside; anhydroxylitol; inulin; fructooligosaccharides; saccharide isomerate; biosaccharide gum-1; gluconolactone | humectant | Sugar derivative | Dérivé de sucre | Derivato dello zucchero | Zuckerabkömmling | Derivado del azúcar | Derivado de açúcar | Suikerderivaat
sodium hyaluronate; {|hydrolyzed }hyaluronic acid | humectant | Hyaluronic acid | Acide hyaluronique | Acido ialuronico | Hyaluronsäure | Ácido hialurónico | Ácido hialurónico | Hyaluronzuur
urea; hydroxyethyl urea | humectant | Urea | Urée | Urea | Harnstoff | Urea | Ureia | Ureum
sodium {pca|lactate} | humectant | Salt also found in skin | Sel présent aussi dans la peau | Sale presente anche nella pelle | Auch hauteigenes Salz | Sal presente también en la piel | Sal presente também na pele | Zout dat ook in de huid zit
betaine | humectant | Compound found in beet | Composé de la betterave | Composto della barbabietola | Stoff aus der Zuckerrübe | Compuesto de la remolacha | Composto da beterraba | Stof uit suikerbiet
mel{| extract} | humectant | Honey | Miel | Miele | Honig | Miel | Mel | Honing
arginine; glycine; serine; alanine; proline; lysine; histidine; threonine; glutamic acid | skinCare | Amino acid | Acide aminé | Amminoacido | Aminosäure | Aminoácido | Aminoácido | Aminozuur
{sodium|ammonium} {laureth|lauryl} sulfate; sodium {coco-sulfate|myreth sulfate}; {magnesium laureth|tea-lauryl} sulfate | cleanser | Sulphate detergent | Tensioactif sulfaté | Tensioattivo solfato | Sulfat-Tensid | Tensioactivo sulfatado | Tensioativo sulfatado | Wasactief sulfaat
{cocamidopropyl |coco-|lauryl }betaine; cocamidopropyl hydroxysultaine; sodium {coco|lauro}amphoacetate; disodium cocoamphodiacetate; cocamide {mea|dea|mipa} | cleanser | Foaming agent from coconut or palm fat | Agent moussant tiré du coco ou du palmiste | Schiumogeno da cocco o palmisto | Schaumbildner aus Kokos- oder Palmkernfett | Espumante de coco o palmiste | Espumante de coco ou palmiste | Schuimmiddel uit kokos- of palmpitvet
{coco-|decyl |lauryl |caprylyl/capryl }glucoside | cleanser | Sugar-based detergent | Tensioactif dérivé du sucre | Tensioattivo da zucchero | Zuckertensid | Tensioactivo de azúcar | Tensioativo de açúcar | Wasactieve stof uit suiker
{sodium|disodium} cocoyl glutamate; sodium lauroyl {glutamate|sarcosinate}; sodium {cocoyl glycinate|methyl cocoyl taurate} | cleanser | Amino-acid detergent | Tensioactif d’acide aminé | Tensioattivo da amminoacidi | Aminosäure-Tensid | Tensioactivo de aminoácido | Tensioativo de aminoácido | Wasactieve stof uit aminozuur
sodium {cocoyl|lauroyl|lauroyl methyl} isethionate; disodium {laureth|lauryl} sulfosuccinate; sodium {c14-16 olefin sulfonate|lauryl sulfoacetate|xylenesulfonate|isethionate} | cleanser | Sulphonate detergent | Tensioactif sulfoné | Tensioattivo solfonato | Sulfonat-Tensid | Tensioactivo sulfonado | Tensioativo sulfonado | Wasactief sulfonaat
sodium {palmate|palm kernelate} | cleanser | Palm soap | Savon de palme | Sapone di palma | Palmölseife | Jabón de palma | Sabão de palma | Palmzeep
{sodium|potassium} cocoate | cleanser | Coconut soap | Savon de coco | Sapone di cocco | Kokosseife | Jabón de coco | Sabão de coco | Kokoszeep
{sodium|potassium} olivate | cleanser | Olive soap | Savon d’olive | Sapone di oliva | Olivenölseife | Jabón de oliva | Sabão de azeite | Olijfzeep
sodium tallowate | cleanser | Soap of animal fat | Savon de graisse animale | Sapone di grasso animale | Seife aus Tierfett | Jabón de grasa animal | Sabão de gordura animal | Zeep van dierlijk vet
sodium {stearate|laurate|shea butterate|sunflowerseedate} | cleanser | Soap | Savon | Sapone | Seife | Jabón | Sabão | Zeep
poloxamer {124|184|188|407} | cleanser | Synthetic detergent | Tensioactif de synthèse | Tensioattivo di sintesi | Synthetisches Tensid | Tensioactivo sintético | Tensioativo sintético | Synthetische wasactieve stof
{cetearyl|cetyl|stearyl|behenyl|myristyl|arachidyl} alcohol; octyldodecanol | emollient | Fatty alcohol, not ethanol | Alcool gras, distinct de l’éthanol | Alcol grasso, non etanolo | Fettalkohol, kein Ethanol | Alcohol graso, no etanol | Álcool gordo, não etanol | Vetalcohol, geen ethanol
{stearic|palmitic|myristic|lauric|oleic|coconut|palm|palm kernel} acid | emulsifier | Fatty acid | Acide gras | Acido grasso | Fettsäure | Ácido graso | Ácido gordo | Vetzuur
caprylic/capric triglyceride; coco-caprylate{|/caprate}; dicaprylyl {ether|carbonate}; cocoglycerides | emollient | Light oil from coconut or palm | Huile légère de coco ou de palmiste | Olio leggero da cocco o palmisto | Leichtes Öl aus Kokos oder Palmkern | Aceite ligero de coco o palmiste | Óleo leve de coco ou palmiste | Lichte olie uit kokos of palmpit
isopropyl {myristate|palmitate|isostearate}; ethylhexyl {palmitate|stearate}; cetyl {palmitate|esters}; {cetearyl|isononyl} isononanoate; cetearyl ethylhexanoate; myristyl myristate; decyl oleate; c12-15 alkyl benzoate; diisopropyl {sebacate|adipate}; dibutyl adipate; diisostearyl malate; triethylhexanoin; isoamyl laurate | emollient | Oily ester | Ester huileux | Estere oleoso | Esteröl | Éster oleoso | Éster oleoso | Esterolie
hydrogenated {vegetable oil|castor oil|coco-glycerides|palm glycerides|palm glycerides citrate} | emollient | Hardened plant fat | Graisse végétale hydrogénée | Grasso vegetale idrogenato | Gehärtetes Pflanzenfett | Grasa vegetal hidrogenada | Gordura vegetal hidrogenada | Gehard plantaardig vet
olus oil | emollient | Vegetable oil | Huile végétale | Olio vegetale | Pflanzenöl | Aceite vegetal | Óleo vegetal | Plantaardige olie
squalane; squalene | emollient | Oil close to the skin’s own | Huile proche du sébum | Olio simile al sebo | Hautähnliches Öl | Aceite similar al sebo | Óleo semelhante ao sebo | Olie die op huidvet lijkt
paraffinum liquidum | emollient | Mineral oil | Huile minérale | Olio minerale | Mineralöl | Aceite mineral | Óleo mineral | Minerale olie
petrolatum | emollient | Petroleum jelly | Vaseline | Vaselina | Vaseline | Vaselina | Vaselina | Vaseline
paraffin; cera microcristallina; ozokerite; ceresin; synthetic wax | thickener | Mineral or synthetic wax | Cire minérale ou de synthèse | Cera minerale o sintetica | Mineral- oder Kunstwachs | Cera mineral o sintética | Cera mineral ou sintética | Minerale of synthetische was
isododecane; isohexadecane; {|hydrogenated }polyisobutene; polybutene; hydrogenated polydecene; c13-14 isoparaffin; c15-19 alkane; undecane; tridecane | emollient | Hydrocarbon oil | Huile d’hydrocarbures | Olio di idrocarburi | Kohlenwasserstofföl | Aceite de hidrocarburos | Óleo de hidrocarbonetos | Koolwaterstofolie
ppg-{15 stearyl|14 butyl} ether | emollient | Synthetic oil | Huile de synthèse | Olio sintetico | Synthetisches Öl | Aceite sintético | Óleo sintético | Synthetische olie
dimethicone{| crosspolymer|/vinyl dimethicone crosspolymer}; dimethiconol; phenyl trimethicone; caprylyl methicone; triethoxycaprylylsilane; polymethylsilsesquioxane; trimethylsiloxysilicate | film | Silicone | Silicone | Silicone | Silikon | Silicona | Silicone | Siliconen
cyclo{pentasiloxane|hexasiloxane|tetrasiloxane|methicone} | emollient | Volatile silicone | Silicone volatil | Silicone volatile | Flüchtiges Silikon | Silicona volátil | Silicone volátil | Vluchtige siliconen
amodimethicone; bis-aminopropyl dimethicone | conditioner | Silicone for hair | Silicone capillaire | Silicone per capelli | Haarsilikon | Silicona capilar | Silicone capilar | Siliconen voor haar
peg-{10|12} dimethicone; cetyl peg/ppg-10/1 dimethicone | emulsifier | Silicone with PEG | Silicone à PEG | Silicone con PEG | Silikon mit PEG | Silicona con PEG | Silicone com PEG | Siliconen met PEG
cera alba | emollient | Beeswax | Cire d’abeille | Cera d’api | Bienenwachs | Cera de abejas | Cera de abelha | Bijenwas
lanolin{| alcohol} | emollient | Wool wax | Cire de laine | Cera di lana | Wollwachs | Cera de lana | Cera de lã | Wolvet
glyceryl {stearate|stearate se|stearate citrate|oleate|caprylate|laurate}; polyglyceryl-3 {diisostearate|caprylate|methylglucose distearate|polyricinoleate}; polyglyceryl-4 {caprate|laurate|isostearate}; polyglyceryl-10 laurate | emulsifier | Ester of glycerine and fat | Ester de glycérine et de corps gras | Estere di glicerina e grassi | Ester aus Glyzerin und Fett | Éster de glicerina y grasa | Éster de glicerina e gordura | Ester van glycerine en vet
peg-{40|100} stearate; peg-{40|60} hydrogenated castor oil; peg-7 glyceryl cocoate; peg-6 caprylic/capric glycerides; peg-90 glyceryl isostearate; ceteareth-{12|20|25|33}; steareth-{2|20|21}; laureth-{2|3|4|7|9|23}; trideceth-{6|9|10|12}; ppg-5-ceteth-20; polysorbate {20|60|80} | emulsifier | Fat joined to PEG | Corps gras lié à un PEG | Grasso legato a PEG | Fett mit PEG | Grasa unida a PEG | Gordura ligada a PEG | Vet met PEG
peg-{150 distearate|120 methyl glucose dioleate|200 hydrogenated glyceryl palmate|55 propylene glycol oleate} | thickener | PEG thickener | Épaississant à PEG | Addensante con PEG | PEG-Verdicker | Espesante con PEG | Espessante com PEG | Verdikker met PEG
sorbitan {stearate|oleate|olivate|isostearate|laurate|caprylate}; {cetearyl|arachidyl} glucoside; sucrose stearate | emulsifier | Compound of sugar and fat | Composé de sucre et de corps gras | Composto di zucchero e grassi | Verbindung aus Zucker und Fett | Compuesto de azúcar y grasa | Composto de açúcar e gordura | Verbinding van suiker en vet
sodium stearoyl {glutamate|lactylate}; potassium cetyl phosphate; sodium cetearyl sulfate | emulsifier | Salt of a fatty compound | Sel d’un corps gras | Sale di un composto grasso | Salz einer Fettverbindung | Sal de un compuesto graso | Sal de um composto gordo | Zout van een vetverbinding
{|hydrogenated }lecithin | emulsifier | Lecithin, often from soya | Lécithine, souvent de soja | Lecitina, spesso di soia | Lecithin, oft aus Soja | Lecitina, a menudo de soja | Lecitina, muitas vezes de soja | Lecithine, vaak uit soja
glycol {distearate|stearate} | pearl | Pearly wax | Cire nacrante | Cera perlante | Perlglanzwachs | Cera nacarante | Cera perolizante | Parelmoerwas
mica; synthetic fluorphlogopite; tin oxide; calcium aluminum borosilicate; boron nitride | pearl | Shimmering mineral | Minéral nacré | Minerale perlato | Schimmerndes Mineral | Mineral nacarado | Mineral perolado | Glanzend mineraal
{xanthan|sclerotium|gellan} gum | thickener | Gum made by fermentation | Gomme de fermentation | Gomma da fermentazione | Gummi aus Fermentation | Goma de fermentación | Goma de fermentação | Gom uit fermentatie
acacia senegal gum; hydroxypropyl guar | thickener | Plant gum | Gomme végétale | Gomma vegetale | Pflanzengummi | Goma vegetal | Goma vegetal | Plantaardige gom
carrageenan; algin | thickener | Seaweed gel | Gel d’algues | Gel di alghe | Algengel | Gel de algas | Gel de algas | Zeewiergel
cellulose{| gum}; hydroxyethylcellulose; hydroxypropyl methylcellulose; microcrystalline cellulose | thickener | Made from plant fibre | Dérivé de fibres végétales | Derivato di fibre vegetali | Aus Pflanzenfasern | Derivado de fibra vegetal | Derivado de fibra vegetal | Uit plantenvezels
carbomer; acrylates/c10-30 alkyl acrylate crosspolymer; sodium polyacrylate; polyacrylamide; polyacrylate crosspolymer-6; ammonium {acryloyldimethyltaurate/vp copolymer|polyacryloyldimethyl taurate}; hydroxyethyl acrylate/sodium acryloyldimethyl taurate copolymer | thickener | Synthetic gelling polymer | Polymère gélifiant de synthèse | Polimero gelificante sintetico | Synthetischer Gelbildner | Polímero gelificante sintético | Polímero gelificante sintético | Synthetische gelvormer
{acrylates|styrene/acrylates|vp/va|vp/eicosene|pvm/ma} copolymer; pvp; polyvinyl alcohol; nitrocellulose | film | Man-made polymer | Polymère artificiel | Polimero artificiale | Künstliches Polymer | Polímero artificial | Polímero artificial | Kunstmatig polymeer
polyethylene; nylon-12; polymethyl methacrylate | thickener | Plastic powder or wax | Poudre ou cire de plastique | Polvere o cera di plastica | Kunststoffpulver oder -wachs | Polvo o cera de plástico | Pó ou cera de plástico | Kunststofpoeder of -was
sodium chloride; maris sal | thickener | Salt | Sel | Sale | Salz | Sal | Sal | Zout
magnesium {sulfate|chloride}; sodium sulfate | thickener | Mineral salt | Sel minéral | Sale minerale | Mineralsalz | Sal mineral | Sal mineral | Mineraal zout
polyquaternium-{4|6|7|10|11|22|37|39} | conditioner | Antistatic polymer | Polymère antistatique | Polimero antistatico | Antistatisches Polymer | Polímero antiestático | Polímero antiestático | Antistatisch polymeer
{|hydroxypropyl }guar hydroxypropyltrimonium chloride | conditioner | Modified guar gum | Gomme de guar modifiée | Gomma di guar modificata | Modifiziertes Guargummi | Goma guar modificada | Goma de guar modificada | Gemodificeerde guargom
{behentrimonium|cetrimonium} chloride; {behentrimonium|distearoylethyl hydroxyethylmonium} methosulfate; stearamidopropyl dimethylamine | conditioner | Antistatic softener | Assouplissant antistatique | Ammorbidente antistatico | Antistatischer Weichmacher | Suavizante antiestático | Amaciador antiestático | Antistatische verzachter
{|hydrolyzed }keratin | conditioner | Protein of wool or feathers | Protéine de laine ou de plumes | Proteina di lana o piume | Protein aus Wolle oder Federn | Proteína de lana o plumas | Proteína de lã ou penas | Eiwit uit wol of veren
hydrolyzed wheat protein | conditioner | Wheat protein | Protéine de blé | Proteina di frumento | Weizenprotein | Proteína de trigo | Proteína de trigo | Tarwe-eiwit
hydrolyzed {soy|rice|corn|vegetable} protein | conditioner | Plant protein | Protéine végétale | Proteina vegetale | Pflanzenprotein | Proteína vegetal | Proteína vegetal | Plantaardig eiwit
hydrolyzed silk | conditioner | Silk protein | Protéine de soie | Proteina della seta | Seidenprotein | Proteína de seda | Proteína de seda | Zijde-eiwit
{|hydrolyzed |soluble }collagen | skinCare | Animal protein | Protéine animale | Proteina animale | Tierisches Protein | Proteína animal | Proteína animal | Dierlijk eiwit
tocopherol; tocopheryl acetate | antioxidant | Vitamin E | Vitamine E | Vitamina E | Vitamin E | Vitamina E | Vitamina E | Vitamine E
{|3-o-ethyl }ascorbic acid; ascorbyl {palmitate|glucoside}; sodium ascorbyl phosphate | antioxidant | Vitamin C | Vitamine C | Vitamina C | Vitamin C | Vitamina C | Vitamina C | Vitamine C
bht; bha; pentaerythrityl tetra-di-t-butyl hydroxyhydrocinnamate; hydroxyacetophenone | antioxidant | Synthetic antioxidant | Antioxydant de synthèse | Antiossidante di sintesi | Synthetisches Antioxidans | Antioxidante sintético | Antioxidante sintético | Synthetische antioxidant
retinol; retinyl {palmitate|acetate} | skinCare | Vitamin A | Vitamine A | Vitamina A | Vitamin A | Vitamina A | Vitamina A | Vitamine A
niacinamide | skinCare | Vitamin B3 | Vitamine B3 | Vitamina B3 | Vitamin B3 | Vitamina B3 | Vitamina B3 | Vitamine B3
panthenol | skinCare | Provitamin B5 | Provitamine B5 | Provitamina B5 | Provitamin B5 | Provitamina B5 | Provitamina B5 | Provitamine B5
biotin; pyridoxine hcl | conditioner | B vitamin | Vitamine du groupe B | Vitamina del gruppo B | B-Vitamin | Vitamina del grupo B | Vitamina do grupo B | B-vitamine
allantoin; bisabolol; dipotassium glycyrrhizate | skinCare | Soothing agent | Agent apaisant | Agente lenitivo | Beruhigender Stoff | Agente calmante | Agente calmante | Kalmerende stof
caffeine | skinCare | Caffeine | Caféine | Caffeina | Koffein | Cafeína | Cafeína | Cafeïne
adenosine; creatine; ubiquinone | skinCare | Compound also found in cells | Composé présent aussi dans les cellules | Composto presente anche nelle cellule | Auch zelleigener Stoff | Compuesto presente también en las células | Composto presente também nas células | Stof die ook in cellen zit
ceramide {np|ap|eop}; cholesterol; phytosphingosine | skinCare | Lipid of the skin’s barrier | Lipide de la barrière cutanée | Lipide della barriera cutanea | Lipid der Hautbarriere | Lípido de la barrera cutánea | Lípido da barreira cutânea | Vetstof van de huidbarrière
palmitoyl {tripeptide-1|tetrapeptide-7}; acetyl hexapeptide-8 | skinCare | Synthetic peptide | Peptide de synthèse | Peptide di sintesi | Synthetisches Peptid | Péptido sintético | Péptido sintético | Synthetisch peptide
zinc {pca|gluconate|sulfate|citrate} | skinCare | Zinc salt | Sel de zinc | Sale di zinco | Zinksalz | Sal de zinc | Sal de zinco | Zinkzout
{glycolic|mandelic|malic} acid | exfoliant | Fruit acid (AHA) | Acide de fruit (AHA) | Acido della frutta (AHA) | Fruchtsäure (AHA) | Ácido frutal (AHA) | Ácido de fruta (AHA) | Fruitzuur (AHA)
salicylic acid | exfoliant | Salicylic acid | Acide salicylique | Acido salicilico | Salicylsäure | Ácido salicílico | Ácido salicílico | Salicylzuur
citric acid; sodium citrate | ph | Acid of lemons, or its salt | Acide du citron, ou son sel | Acido del limone, o il suo sale | Zitronensäure oder ihr Salz | Ácido del limón, o su sal | Ácido do limão, ou o seu sal | Citroenzuur of het zout ervan
lactic acid | ph | Acid made by fermentation | Acide de fermentation | Acido da fermentazione | Milchsäure | Ácido de fermentación | Ácido de fermentação | Melkzuur
acetic acid; sodium acetate | ph | Acid of vinegar, or its salt | Acide du vinaigre, ou son sel | Acido dell’aceto, o il suo sale | Essigsäure oder ihr Salz | Ácido del vinagre, o su sal | Ácido do vinagre, ou o seu sal | Azijnzuur of het zout ervan
{sodium|potassium} hydroxide | ph | Lye | Soude ou potasse | Soda o potassa | Lauge | Sosa o potasa | Soda ou potassa | Loog
triethanolamine; ethanolamine; aminomethyl propanol; tromethamine; ammonia; ammonium hydroxide | ph | Alkali | Base alcaline | Base alcalina | Base | Base alcalina | Base alcalina | Base
{sodium|disodium|potassium} phosphate; phosphoric acid | ph | Phosphate | Phosphate | Fosfato | Phosphat | Fosfato | Fosfato | Fosfaat
sodium bicarbonate | deodorant | Baking soda | Bicarbonate de soude | Bicarbonato | Natron | Bicarbonato | Bicarbonato | Zuiveringszout
{|disodium |trisodium |tetrasodium }edta | chelator | EDTA
tetrasodium {glutamate diacetate|etidronate}; etidronic acid; trisodium ethylenediamine disuccinate; {sodium|calcium} gluconate; sodium phytate; phytic acid | chelator | Water softener | Adoucisseur d’eau | Addolcitore dell’acqua | Wasserenthärter | Ablandador del agua | Amaciador da água | Waterontharder
phenoxyethanol | preservative | Glycol ether | Éther de glycol | Etere glicolico | Glykolether | Éter de glicol | Éter de glicol | Glycolether
sodium benzoate; potassium sorbate; {benzoic|sorbic} acid | preservative | Preservative also used in food | Conservateur aussi alimentaire | Conservante anche alimentare | Auch in Lebensmitteln verwendet | Conservante también alimentario | Conservante também alimentar | Ook in voeding gebruikt
benzyl alcohol | preservative | Aromatic alcohol | Alcool aromatique | Alcol aromatico | Aromatischer Alkohol | Alcohol aromático | Álcool aromático | Aromatische alcohol
{methyl|ethyl|propyl|butyl}paraben | preservative | Paraben | Parabène | Parabene | Paraben | Parabeno | Parabeno | Parabeen
methyl{|chloro}isothiazolinone | preservative | Isothiazolinone | Isothiazolinone | Isotiazolinone | Isothiazolinon | Isotiazolinona | Isotiazolinona | Isothiazolinon
dmdm hydantoin; {imidazolidinyl|diazolidinyl} urea | preservative | Formaldehyde releaser | Libérateur de formaldéhyde | Cessore di formaldeide | Formaldehydabspalter | Liberador de formaldehído | Libertador de formaldeído | Formaldehydedonor
dehydroacetic acid; sodium dehydroacetate; formic acid | preservative | Organic acid, or its salt | Acide organique, ou son sel | Acido organico, o il suo sale | Organische Säure oder ihr Salz | Ácido orgánico, o su sal | Ácido orgânico, ou o seu sal | Organisch zuur of het zout ervan
ethylhexylglycerin; caprylyl glycol; 1,2-hexanediol; {levulinic|p-anisic|caprylhydroxamic} acid; sodium {levulinate|anisate}; phenethyl alcohol | booster | Slows microbes | Freine les microbes | Frena i microbi | Hemmt Keime | Frena los microbios | Trava os micróbios | Remt microben
piroctone olamine; zinc pyrithione; climbazole; selenium sulfide | dandruff | Antifungal | Antifongique | Antimicotico | Pilzhemmer | Antifúngico | Antifúngico | Schimmelremmer
kaolin; bentonite; illite; montmorillonite; {|disteardimonium |stearalkonium }hectorite; magnesium aluminum silicate | absorbent | Clay | Argile | Argilla | Tonerde | Arcilla | Argila | Klei
talc; silica; perlite; alumina; aluminum hydroxide | absorbent | Mineral powder | Poudre minérale | Polvere minerale | Mineralpulver | Polvo mineral | Pó mineral | Mineraal poeder
maltodextrin; tapioca starch; aluminum starch octenylsuccinate; hydroxypropyl starch phosphate | absorbent | Starch, or made from it | Amidon ou dérivé | Amido o derivato | Stärke oder Stärkeprodukt | Almidón o derivado | Amido ou derivado | Zetmeel of derivaat
charcoal powder | absorbent | Charcoal | Charbon | Carbone | Kohle | Carbón | Carvão | Houtskool
hydrated silica | abrasive | Silica | Silice | Silice | Kieselsäure | Sílice | Sílica | Kiezelzuur
calcium carbonate | abrasive | Chalk | Craie | Calcare | Kreide | Creta | Cré | Krijt
sodium {fluoride|monofluorophosphate}; stannous fluoride; olaflur | oralCare | Fluoride | Fluor | Fluoro | Fluorid | Flúor | Flúor | Fluoride
{tetrasodium|tetrapotassium} pyrophosphate | oralCare | Anti-tartar salt | Sel antitartre | Sale antitartaro | Salz gegen Zahnstein | Sal antisarro | Sal antitártaro | Zout tegen tandsteen
sodium saccharin; sucralose | flavour | Sweetener | Édulcorant | Edulcorante | Süßstoff | Edulcorante | Edulcorante | Zoetstof
aluminum {chlorohydrate|sesquichlorohydrate|zirconium tetrachlorohydrex gly}; {potassium|ammonium} alum | deodorant | Aluminium salt | Sel d’aluminium | Sale di alluminio | Aluminiumsalz | Sal de aluminio | Sal de alumínio | Aluminiumzout
triethyl citrate; zinc ricinoleate | deodorant | Odour neutraliser | Neutralisant d’odeurs | Neutralizzante di odori | Geruchshemmer | Neutralizador de olores | Neutralizador de odores | Geurremmer
butane; isobutane; propane; dimethyl ether | propellant | Flammable gas | Gaz inflammable | Gas infiammabile | Brennbares Gas | Gas inflamable | Gás inflamável | Brandbaar gas
hydrogen peroxide | hairDye | Peroxide bleach | Eau oxygénée | Acqua ossigenata | Wasserstoffperoxid | Agua oxigenada | Água oxigenada | Waterstofperoxide
dihydroxyacetone | skinCare | Self-tanner | Autobronzant | Autoabbronzante | Selbstbräuner | Autobronceador | Autobronzeador | Zelfbruiner
titanium dioxide; ci 77891 | colourant | Titanium white | Blanc de titane | Bianco di titanio | Titanweiß | Blanco de titanio | Branco de titânio | Titaanwit
zinc oxide | uvFilter | Zinc white | Blanc de zinc | Bianco di zinco | Zinkweiß | Blanco de zinc | Branco de zinco | Zinkwit
ci {77491|77492|77499}; iron oxides | colourant | Iron oxide | Oxyde de fer | Ossido di ferro | Eisenoxid | Óxido de hierro | Óxido de ferro | IJzeroxide
ci 75470 | colourant | Carmine, from insects | Carmin, tiré d’insectes | Carminio, da insetti | Karmin, aus Insekten | Carmín, de insectos | Carmim, de insetos | Karmijn, uit insecten
octocrylene; homosalate; benzophenone-{3|4}; butyl methoxydibenzoylmethane; ethylhexyl {methoxycinnamate|salicylate|triazone}; bis-ethylhexyloxyphenol methoxyphenyl triazine; diethylamino hydroxybenzoyl hexyl benzoate | uvFilter | Synthetic sun filter | Filtre solaire de synthèse | Filtro solare sintetico | Synthetischer Lichtschutz | Filtro solar sintético | Filtro solar sintético | Synthetisch zonnefilter
`;
