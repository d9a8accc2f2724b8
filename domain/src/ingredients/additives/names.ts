/**
 * The additives of Regulation (EC) 1333/2008, Annex II, part B, and a few withdrawn ones that old labels name.
 * Simple salts are in saltNames.ts. Columns: code, then the name in en, fr, it, de, es, pt and nl (model-translated).
 */
export const ADDITIVE_NAMES = `
E100 | curcumin | curcumine | curcumina | Kurkumin | curcumina | curcumina | curcumine
E101 | riboflavin | riboflavine | riboflavina | Riboflavin | riboflavina | riboflavina | riboflavine
E102 | tartrazine | tartrazine | tartrazina | Tartrazin | tartrazina | tartarazina | tartrazine
E104 | quinoline yellow | jaune de quinoléine | giallo di chinolina | Chinolingelb | amarillo de quinoleína | amarelo de quinoleína | chinolinegeel
E110 | sunset yellow | jaune orangé S | giallo tramonto | Gelborange S | amarillo ocaso | amarelo-sol | zonnegeel
E120 | carmines | carmins | carminio | Karmin | carmines | carminas | karmijn
E122 | azorubine | azorubine | azorubina | Azorubin | azorrubina | azorubina | azorubine
E123 | amaranth | amarante | amaranto | Amaranth | amaranto | amarante | amarant
E124 | ponceau 4R
E127 | erythrosine | érythrosine | eritrosina | Erythrosin | eritrosina | eritrosina | erytrosine
E129 | allura red | rouge allura | rosso allura | Allurarot | rojo allura | vermelho allura | allurarood
E131 | patent blue V | bleu patenté V | blu patentato V | Patentblau V | azul patente V | azul patenteado V | patentblauw V
E132 | indigotine | indigotine | indigotina | Indigotin | indigotina | indigotina | indigotine
E133 | brilliant blue | bleu brillant | blu brillante | Brillantblau | azul brillante | azul brilhante | briljantblauw
E140 | chlorophylls | chlorophylles | clorofille | Chlorophylle | clorofilas | clorofilas | chlorofylen
E141 | copper complexes of chlorophylls | complexes cuivriques de chlorophylles | complessi rameici delle clorofille | Kupferkomplexe der Chlorophylle | complejos cúpricos de clorofilas | complexos cúpricos de clorofilas | kopercomplexen van chlorofylen
E142 | green S | vert S | verde S | Grün S | verde S | verde S | groen S
E150 | caramel colour | colorant caramel | colorante caramello | Zuckerkulör | colorante caramelo | corante caramelo | karamelkleurstof
E150a | plain caramel | caramel ordinaire | caramello semplice | einfache Zuckerkulör | caramelo natural | caramelo simples | gewone karamel
E150b | caustic sulphite caramel | caramel de sulfite caustique | caramello solfito-caustico | Sulfitlaugen-Zuckerkulör | caramelo de sulfito cáustico | caramelo sulfítico cáustico | alkali-sulfietkaramel
E150c | ammonia caramel | caramel ammoniacal | caramello ammoniacale | Ammoniak-Zuckerkulör | caramelo amónico | caramelo de amónia | ammoniakkaramel
E150d | sulphite ammonia caramel | caramel au sulfite d'ammonium | caramello solfito-ammoniacale | Ammonsulfit-Zuckerkulör | caramelo de sulfito amónico | caramelo sulfítico de amónia | sulfietammoniakkaramel
E151 | brilliant black | noir brillant | nero brillante | Brillantschwarz | negro brillante | negro brilhante | briljantzwart
E153 | vegetable carbon | charbon végétal | carbone vegetale | Pflanzenkohle | carbón vegetal | carvão vegetal | plantaardige koolstof
E155 | brown HT | brun HT | bruno HT | Braun HT | marrón HT | castanho HT | bruin HT
E160 | carotenoids | caroténoïdes | carotenoidi | Carotinoide | carotenoides | carotenoides | carotenoïden
E160a | carotenes | carotènes | caroteni | Carotin | carotenos | carotenos | caroteen
E160b | annatto | rocou | annatto | Annatto | achiote | anato | annatto
E160c | paprika extract | extrait de paprika | estratto di paprica | Paprikaextrakt | extracto de pimentón | extrato de pimentão | paprika-extract
E160d | lycopene | lycopène | licopene | Lycopin | licopeno | licopeno | lycopeen
E160e | apocarotenal | apocaroténal | apocarotenale | Apocarotinal | apocarotenal | apocarotenal | apocarotenal
E161b | lutein | lutéine | luteina | Lutein | luteína | luteína | luteïne
E161g | canthaxanthin | canthaxanthine | cantaxantina | Canthaxanthin | cantaxantina | cantaxantina | canthaxanthine
E162 | beetroot red | rouge de betterave | rosso di barbabietola | Beetenrot | rojo de remolacha | vermelho de beterraba | bietenrood
E163 | anthocyanins | anthocyanes | antociani | Anthocyane | antocianinas | antocianinas | anthocyanen
E171 | titanium dioxide | dioxyde de titane | biossido di titanio | Titandioxid | dióxido de titanio | dióxido de titânio | titaandioxide
E172 | iron oxides | oxydes de fer | ossidi di ferro | Eisenoxide | óxidos de hierro | óxidos de ferro | ijzeroxiden
E173 | aluminium | aluminium | alluminio | Aluminium | aluminio | alumínio | aluminium
E174 | silver | argent | argento | Silber | plata | prata | zilver
E175 | gold | or | oro | Gold | oro | ouro | goud
E180 | litholrubine BK | lithol-rubine BK | litolrubino BK | Litholrubin BK | litolrubina BK | litolrubina BK | litholrubine BK
E200 | sorbic acid | acide sorbique | acido sorbico | Sorbinsäure | ácido sórbico | ácido sórbico | sorbinezuur
E210 | benzoic acid | acide benzoïque | acido benzoico | Benzoesäure | ácido benzoico | ácido benzoico | benzoëzuur
E214 | ethylparaben | éthylparabène | etilparabene | Ethylparaben | etilparabeno | etilparabeno | ethylparabeen
E215 | sodium ethylparaben | éthylparabène sodique | etilparabene sodico | Natriumethylparaben | etilparabeno sódico | etilparabeno de sódio | natriumethylparabeen
E218 | methylparaben | méthylparabène | metilparabene | Methylparaben | metilparabeno | metilparabeno | methylparabeen
E219 | sodium methylparaben | méthylparabène sodique | metilparabene sodico | Natriummethylparaben | metilparabeno sódico | metilparabeno de sódio | natriummethylparabeen
E220 | sulphur dioxide | anhydride sulfureux | anidride solforosa | Schwefeldioxid | dióxido de azufre | dióxido de enxofre | zwaveldioxide
E234 | nisin | nisine | nisina | Nisin | nisina | nisina | nisine
E235 | natamycin | natamycine | natamicina | Natamycin | natamicina | natamicina | natamycine
E239 | hexamethylene tetramine | hexaméthylènetétramine | esametilentetramina | Hexamethylentetramin | hexametilentetramina | hexametilenotetramina | hexamethyleentetramine
E242 | dimethyl dicarbonate | dicarbonate de diméthyle | dimetildicarbonato | Dimethyldicarbonat | dicarbonato de dimetilo | dicarbonato dimetílico | dimethyldicarbonaat
E243 | ethyl lauroyl arginate | éthyl lauroyl arginate | etil lauroil arginato | Ethyllaurylarginat | etil lauroil arginato | arginato de etil-lauroílo | ethyllauroylarginaat
E246 | glycolipids | glycolipides | glicolipidi | Glykolipide | glicolípidos | glicolípidos | glycolipiden
E260 | acetic acid | acide acétique | acido acetico | Essigsäure | ácido acético | ácido acético | azijnzuur
E267 | buffered vinegar | vinaigre tamponné | aceto tamponato | gepufferter Essig | vinagre tamponado | vinagre tamponado | gebufferde azijn
E270 | lactic acid | acide lactique | acido lattico | Milchsäure | ácido láctico | ácido lático | melkzuur
E280 | propionic acid | acide propionique | acido propionico | Propionsäure | ácido propiónico | ácido propiónico | propionzuur
E284 | boric acid | acide borique | acido borico | Borsäure | ácido bórico | ácido bórico | boorzuur
E290 | carbon dioxide | dioxyde de carbone | anidride carbonica | Kohlendioxid | dióxido de carbono | dióxido de carbono | koolstofdioxide
E296 | malic acid | acide malique | acido malico | Äpfelsäure | ácido málico | ácido málico | appelzuur
E297 | fumaric acid | acide fumarique | acido fumarico | Fumarsäure | ácido fumárico | ácido fumárico | fumaarzuur
E300 | ascorbic acid | acide ascorbique | acido ascorbico | Ascorbinsäure | ácido ascórbico | ácido ascórbico | ascorbinezuur
E304 | fatty acid esters of ascorbic acid | esters d'acides gras de l'acide ascorbique | esteri dell'acido ascorbico con acidi grassi | Fettsäureester der Ascorbinsäure | ésteres de ácidos grasos del ácido ascórbico | ésteres de ácidos gordos do ácido ascórbico | vetzuuresters van ascorbinezuur
E306 | tocopherol-rich extract | extrait riche en tocophérols | estratto ricco in tocoferolo | stark tocopherolhaltige Extrakte | extracto rico en tocoferoles | extrato rico em tocoferóis | tocoferolrijk extract
E307 | alpha-tocopherol | alpha-tocophérol | alfa-tocoferolo | Alpha-Tocopherol | alfa-tocoferol | alfa-tocoferol | alfa-tocoferol
E308 | gamma-tocopherol | gamma-tocophérol | gamma-tocoferolo | Gamma-Tocopherol | gamma-tocoferol | gama-tocoferol | gamma-tocoferol
E309 | delta-tocopherol | delta-tocophérol | delta-tocoferolo | Delta-Tocopherol | delta-tocoferol | delta-tocoferol | delta-tocoferol
E310 | propyl gallate | gallate de propyle | gallato di propile | Propylgallat | galato de propilo | galato de propilo | propylgallaat
E311 | octyl gallate | gallate d'octyle | gallato di ottile | Octylgallat | galato de octilo | galato de octilo | octylgallaat
E312 | dodecyl gallate | gallate de dodécyle | gallato di dodecile | Dodecylgallat | galato de dodecilo | galato de dodecilo | dodecylgallaat
E315 | erythorbic acid | acide érythorbique | acido eritorbico | Isoascorbinsäure | ácido eritórbico | ácido eritórbico | erythorbinezuur
E319 | TBHQ | BHQT | TBHQ | TBHQ | TBHQ | TBHQ | TBHQ
E320 | butylated hydroxyanisole | butylhydroxyanisol | butilidrossianisolo | Butylhydroxyanisol | butilhidroxianisol | butil-hidroxianisolo | butylhydroxyanisool
E321 | butylated hydroxytoluene | butylhydroxytoluène | butilidrossitoluene | Butylhydroxytoluol | butilhidroxitolueno | butil-hidroxitolueno | butylhydroxytolueen
E322 | lecithins | lécithines | lecitine | Lecithine | lecitinas | lecitinas | lecithinen
E322a | oat lecithin | lécithine d'avoine | lecitina di avena | Haferlecithin | lecitina de avena | lecitina de aveia | haverlecithine
E330 | citric acid | acide citrique | acido citrico | Citronensäure | ácido cítrico | ácido cítrico | citroenzuur
E334 | tartaric acid | acide tartrique | acido tartarico | Weinsäure | ácido tartárico | ácido tartárico | wijnsteenzuur
E337 | sodium potassium tartrate | tartrate double de sodium et de potassium | tartrato di sodio e di potassio | Kaliumnatriumtartrat | tartrato doble de sodio y potasio | tartarato de sódio e potássio | kaliumnatriumtartraat
E338 | phosphoric acid | acide phosphorique | acido fosforico | Phosphorsäure | ácido fosfórico | ácido fosfórico | fosforzuur
E353 | metatartaric acid | acide métatartrique | acido metatartarico | Metaweinsäure | ácido metatartárico | ácido metatartárico | metawijnsteenzuur
E355 | adipic acid | acide adipique | acido adipico | Adipinsäure | ácido adípico | ácido adípico | adipinezuur
E363 | succinic acid | acide succinique | acido succinico | Bernsteinsäure | ácido succínico | ácido succínico | barnsteenzuur
E385 | calcium disodium EDTA | EDTA de calcium disodique | EDTA di calcio disodico | Calciumdinatrium-EDTA | EDTA de calcio y disodio | EDTA de cálcio dissódico | calciumdinatrium-EDTA
E392 | rosemary extracts | extraits de romarin | estratti di rosmarino | Rosmarinextrakt | extractos de romero | extratos de alecrim | rozemarijnextract
E400 | alginic acid | acide alginique | acido alginico | Alginsäure | ácido algínico | ácido algínico | alginezuur
E405 | propylene glycol alginate | alginate de propylène glycol | alginato di glicole propilenico | Propylenglycolalginat | alginato de propilenglicol | alginato de propilenoglicol | propyleenglycolalginaat
E406 | agar | agar-agar | agar-agar | Agar-Agar | agar | ágar-ágar | agar-agar
E407 | carrageenan | carraghénanes | carragenina | Carrageen | carragenanos | carragenina | carrageen
E407a | processed Eucheuma seaweed | algues Eucheuma transformées | alghe Eucheuma trasformate | verarbeitete Eucheuma-Algen | algas Eucheuma transformadas | algas Eucheuma transformadas | verwerkt Eucheuma-wier
E410 | locust bean gum | farine de graines de caroube | farina di semi di carrube | Johannisbrotkernmehl | goma garrofín | farinha de sementes de alfarroba | johannesbroodpitmeel
E412 | guar gum | gomme guar | gomma di guar | Guarkernmehl | goma guar | goma de guar | guarpitmeel
E413 | tragacanth | gomme adragante | gomma adragante | Traganth | goma tragacanto | goma adragante | tragant
E414 | gum arabic | gomme arabique | gomma arabica | Gummi arabicum | goma arábiga | goma arábica | Arabische gom
E415 | xanthan gum | gomme xanthane | gomma di xantano | Xanthan | goma xantana | goma xantana | xanthaangom
E416 | karaya gum | gomme karaya | gomma di karaya | Karayagummi | goma karaya | goma karaya | karayagom
E417 | tara gum | gomme tara | gomma di tara | Tarakernmehl | goma tara | goma de tara | taragom
E418 | gellan gum | gomme gellane | gomma di gellano | Gellan | goma gellan | goma gelana | gellangom
E420 | sorbitol | sorbitol | sorbitolo | Sorbit | sorbitol | sorbitol | sorbitol
E421 | mannitol | mannitol | mannitolo | Mannit | manitol | manitol | mannitol
E422 | glycerol | glycérol | glicerolo | Glycerin | glicerol | glicerol | glycerol
E423 | modified gum arabic | gomme arabique modifiée | gomma arabica modificata | modifiziertes Gummi arabicum | goma arábiga modificada | goma arábica modificada | gemodificeerde Arabische gom
E425 | konjac gum | gomme de konjac | gomma di konjac | Konjakgummi | goma konjac | goma de konjac | konjacgom
E426 | soybean hemicellulose | hémicellulose de soja | emicellulosa di soia | Sojabohnen-Polyose | hemicelulosa de soja | hemicelulose de soja | hemicellulose van soja
E427 | cassia gum | gomme cassia | gomma cassia | Cassiagummi | goma cassia | goma de cássia | cassiagom
E431 | polyoxyethylene stearate | stéarate de polyoxyéthylène | stearato di poliossietilene | Polyoxyethylenstearat | estearato de polioxietileno | estearato de polioxietileno | polyoxyethyleenstearaat
E432 | polysorbate 20 | polysorbate 20 | polisorbato 20 | Polysorbat 20 | polisorbato 20 | polissorbato 20 | polysorbaat 20
E433 | polysorbate 80 | polysorbate 80 | polisorbato 80 | Polysorbat 80 | polisorbato 80 | polissorbato 80 | polysorbaat 80
E434 | polysorbate 40 | polysorbate 40 | polisorbato 40 | Polysorbat 40 | polisorbato 40 | polissorbato 40 | polysorbaat 40
E435 | polysorbate 60 | polysorbate 60 | polisorbato 60 | Polysorbat 60 | polisorbato 60 | polissorbato 60 | polysorbaat 60
E436 | polysorbate 65 | polysorbate 65 | polisorbato 65 | Polysorbat 65 | polisorbato 65 | polissorbato 65 | polysorbaat 65
E440 | pectins | pectines | pectine | Pektine | pectinas | pectinas | pectinen
E442 | ammonium phosphatides | phosphatides d'ammonium | fosfatidi di ammonio | Ammoniumphosphatide | fosfátidos de amonio | fosfatídeos de amónio | ammoniumfosfatiden
E444 | sucrose acetate isobutyrate | acétate isobutyrate de saccharose | acetato isobutirrato di saccarosio | Saccharoseacetatisobutyrat | acetato isobutirato de sacarosa | acetoisobutirato de sacarose | sucroseacetaatisobutyraat
E445 | glycerol esters of wood rosins | esters glycériques de résine de bois | esteri della glicerina della resina del legno | Glycerinester aus Wurzelharz | ésteres glicéridos de colofonia de madera | ésteres de glicerol de colofónia | glycerolesters van houthars
E450 | diphosphates | diphosphates | difosfati | Diphosphate | difosfatos | difosfatos | difosfaten
E451 | triphosphates | triphosphates | trifosfati | Triphosphate | trifosfatos | trifosfatos | trifosfaten
E452 | polyphosphates | polyphosphates | polifosfati | Polyphosphate | polifosfatos | polifosfatos | polyfosfaten
E456 | potassium polyaspartate | polyaspartate de potassium | poliaspartato di potassio | Kaliumpolyaspartat | poliaspartato de potasio | poliaspartato de potássio | kaliumpolyaspartaat
E459 | beta-cyclodextrin | bêta-cyclodextrine | beta-ciclodestrina | Beta-Cyclodextrin | beta-ciclodextrina | beta-ciclodextrina | bèta-cyclodextrine
E460 | cellulose | cellulose | cellulosa | Cellulose | celulosa | celulose | cellulose
E461 | methyl cellulose | méthylcellulose | metilcellulosa | Methylcellulose | metilcelulosa | metilcelulose | methylcellulose
E462 | ethyl cellulose | éthylcellulose | etilcellulosa | Ethylcellulose | etilcelulosa | etilcelulose | ethylcellulose
E463 | hydroxypropyl cellulose | hydroxypropylcellulose | idrossipropilcellulosa | Hydroxypropylcellulose | hidroxipropilcelulosa | hidroxipropilcelulose | hydroxypropylcellulose
E463a | low-substituted hydroxypropyl cellulose | hydroxypropylcellulose faiblement substituée | idrossipropilcellulosa a bassa sostituzione | niedrig substituierte Hydroxypropylcellulose | hidroxipropilcelulosa de baja sustitución | hidroxipropilcelulose de baixa substituição | laaggesubstitueerde hydroxypropylcellulose
E464 | hydroxypropyl methyl cellulose | hydroxypropylméthylcellulose | idrossipropilmetilcellulosa | Hydroxypropylmethylcellulose | hidroxipropilmetilcelulosa | hidroxipropilmetilcelulose | hydroxypropylmethylcellulose
E465 | ethyl methyl cellulose | méthyléthylcellulose | etilmetilcellulosa | Ethylmethylcellulose | etilmetilcelulosa | etilmetilcelulose | ethylmethylcellulose
E466 | carboxymethyl cellulose | carboxyméthylcellulose | carbossimetilcellulosa | Carboxymethylcellulose | carboximetilcelulosa | carboximetilcelulose | carboxymethylcellulose
E468 | cross-linked cellulose gum | gomme de cellulose réticulée | gomma di cellulosa reticolata | vernetzte Carboxymethylcellulose | goma de celulosa entrelazada | goma de celulose reticulada | vernette cellulosegom
E469 | hydrolysed cellulose gum | gomme de cellulose hydrolysée | gomma di cellulosa idrolizzata | hydrolysierte Carboxymethylcellulose | goma de celulosa hidrolizada | goma de celulose hidrolisada | gehydrolyseerde cellulosegom
E470 | salts of fatty acids | sels d'acides gras | sali degli acidi grassi | Salze von Speisefettsäuren | sales de ácidos grasos | sais de ácidos gordos | zouten van vetzuren
E470a | sodium, potassium and calcium salts of fatty acids | sels de sodium, de potassium et de calcium d'acides gras | sali di sodio, potassio e calcio degli acidi grassi | Natrium-, Kalium- und Calciumsalze von Speisefettsäuren | sales de sodio, potasio y calcio de ácidos grasos | sais de sódio, potássio e cálcio de ácidos gordos | natrium-, kalium- en calciumzouten van vetzuren
E470b | magnesium salts of fatty acids | sels de magnésium d'acides gras | sali di magnesio degli acidi grassi | Magnesiumsalze von Speisefettsäuren | sales magnésicas de ácidos grasos | sais de magnésio de ácidos gordos | magnesiumzouten van vetzuren
E471 | mono- and diglycerides of fatty acids | mono- et diglycérides d'acides gras | mono- e digliceridi degli acidi grassi | Mono- und Diglyceride von Speisefettsäuren | mono- y diglicéridos de ácidos grasos | mono- e diglicéridos de ácidos gordos | mono- en diglyceriden van vetzuren
E472 | esters of mono- and diglycerides | esters des mono- et diglycérides | esteri di mono- e digliceridi | Ester von Mono- und Diglyceriden | ésteres de mono- y diglicéridos | ésteres de mono- e diglicéridos | esters van mono- en diglyceriden
E472a | acetic acid esters of mono- and diglycerides | esters acétiques des mono- et diglycérides | esteri acetici di mono- e digliceridi | Essigsäureester von Mono- und Diglyceriden | ésteres acéticos de mono- y diglicéridos | ésteres acéticos de mono- e diglicéridos | azijnzuuresters van mono- en diglyceriden
E472b | lactic acid esters of mono- and diglycerides | esters lactiques des mono- et diglycérides | esteri lattici di mono- e digliceridi | Milchsäureester von Mono- und Diglyceriden | ésteres lácticos de mono- y diglicéridos | ésteres láticos de mono- e diglicéridos | melkzuuresters van mono- en diglyceriden
E472c | citric acid esters of mono- and diglycerides | esters citriques des mono- et diglycérides | esteri citrici di mono- e digliceridi | Citronensäureester von Mono- und Diglyceriden | ésteres cítricos de mono- y diglicéridos | ésteres cítricos de mono- e diglicéridos | citroenzuuresters van mono- en diglyceriden
E472d | tartaric acid esters of mono- and diglycerides | esters tartriques des mono- et diglycérides | esteri tartarici di mono- e digliceridi | Weinsäureester von Mono- und Diglyceriden | ésteres tartáricos de mono- y diglicéridos | ésteres tartáricos de mono- e diglicéridos | wijnsteenzuuresters van mono- en diglyceriden
E472e | diacetyl tartaric acid esters of mono- and diglycerides | esters diacétyltartriques des mono- et diglycérides | esteri diacetiltartarici di mono- e digliceridi | Diacetylweinsäureester von Mono- und Diglyceriden | ésteres diacetiltartáricos de mono- y diglicéridos | ésteres diacetiltartáricos de mono- e diglicéridos | diacetylwijnsteenzuuresters van mono- en diglyceriden
E472f | mixed acetic and tartaric acid esters of mono- and diglycerides | esters mixtes acétiques et tartriques des mono- et diglycérides | esteri misti acetici e tartarici di mono- e digliceridi | gemischte Essig- und Weinsäureester von Mono- und Diglyceriden | ésteres mixtos acéticos y tartáricos de mono- y diglicéridos | ésteres mistos acéticos e tartáricos de mono- e diglicéridos | gemengde azijn- en wijnsteenzuuresters van mono- en diglyceriden
E473 | sucrose esters of fatty acids | sucroesters d'acides gras | esteri di saccarosio degli acidi grassi | Zuckerester von Speisefettsäuren | sucroésteres de ácidos grasos | ésteres de sacarose de ácidos gordos | sucrose-esters van vetzuren
E474 | sucroglycerides | sucroglycérides | sucrogliceridi | Zuckerglyceride | sucroglicéridos | sacaridoglicéridos | sucroglyceriden
E475 | polyglycerol esters of fatty acids | esters polyglycériques d'acides gras | esteri poliglicerici degli acidi grassi | Polyglycerinester von Speisefettsäuren | ésteres poliglicéridos de ácidos grasos | ésteres de poliglicerol de ácidos gordos | polyglycerolesters van vetzuren
E476 | polyglycerol polyricinoleate | polyricinoléate de polyglycérol | poliricinoleato di poliglicerolo | Polyglycerin-Polyricinoleat | polirricinoleato de poliglicerol | polirricinoleato de poliglicerol | polyglycerolpolyricinoleaat
E477 | propylene glycol esters of fatty acids | esters de propylène glycol d'acides gras | esteri di glicole propilenico degli acidi grassi | Propylenglycolester von Speisefettsäuren | ésteres de propilenglicol de ácidos grasos | ésteres de propilenoglicol de ácidos gordos | propyleenglycolesters van vetzuren
E479b | thermally oxidised soya bean oil | huile de soja oxydée par chauffage | olio di soia ossidato termicamente | thermooxidiertes Sojaöl | aceite de soja oxidado térmicamente | óleo de soja oxidado termicamente | thermisch geoxideerde sojaolie
E483 | stearyl tartrate | tartrate de stéaryle | tartrato di stearile | Stearyltartrat | tartrato de estearilo | tartarato de estearilo | stearyltartraat
E491 | sorbitan monostearate | monostéarate de sorbitane | monostearato di sorbitano | Sorbitanmonostearat | monoestearato de sorbitano | monoestearato de sorbitano | sorbitaanmonostearaat
E492 | sorbitan tristearate | tristéarate de sorbitane | tristearato di sorbitano | Sorbitantristearat | triestearato de sorbitano | triestearato de sorbitano | sorbitaantristearaat
E493 | sorbitan monolaurate | monolaurate de sorbitane | monolaurato di sorbitano | Sorbitanmonolaurat | monolaurato de sorbitano | monolaurato de sorbitano | sorbitaanmonolauraat
E494 | sorbitan monooleate | monooléate de sorbitane | monooleato di sorbitano | Sorbitanmonooleat | monooleato de sorbitano | mono-oleato de sorbitano | sorbitaanmono-oleaat
E495 | sorbitan monopalmitate | monopalmitate de sorbitane | monopalmitato di sorbitano | Sorbitanmonopalmitat | monopalmitato de sorbitano | monopalmitato de sorbitano | sorbitaanmonopalmitaat
E499 | stigmasterol-rich plant sterols | phytostérols riches en stigmastérol | fitosteroli ricchi di stigmasterolo | stigmasterinreiche Phytosterine | fitosteroles ricos en estigmasterol | fitoesteróis ricos em estigmasterol | stigmasterolrijke plantensterolen
E507 | hydrochloric acid | acide chlorhydrique | acido cloridrico | Salzsäure | ácido clorhídrico | ácido clorídrico | zoutzuur
E512 | stannous chloride | chlorure d'étain | cloruro stannoso | Zinnchlorid | cloruro de estaño | cloreto estanoso | tinchloride
E513 | sulphuric acid | acide sulfurique | acido solforico | Schwefelsäure | ácido sulfúrico | ácido sulfúrico | zwavelzuur
E520 | aluminium sulphate | sulfate d'aluminium | solfato di alluminio | Aluminiumsulfat | sulfato de aluminio | sulfato de alumínio | aluminiumsulfaat
E521 | aluminium sodium sulphate | sulfate d'aluminium sodique | solfato di alluminio e sodio | Aluminiumnatriumsulfat | sulfato de aluminio y sodio | sulfato de alumínio e sódio | aluminiumnatriumsulfaat
E522 | aluminium potassium sulphate | sulfate d'aluminium potassique | solfato di alluminio e potassio | Aluminiumkaliumsulfat | sulfato de aluminio y potasio | sulfato de alumínio e potássio | aluminiumkaliumsulfaat
E523 | aluminium ammonium sulphate | sulfate d'aluminium ammonique | solfato di alluminio e ammonio | Aluminiumammoniumsulfat | sulfato de aluminio y amonio | sulfato de alumínio e amónio | aluminiumammoniumsulfaat
E534 | iron tartrate | tartrate de fer | tartrato di ferro | Eisentartrat | tartrato de hierro | tartarato de ferro | ijzertartraat
E541 | sodium aluminium phosphate | phosphate d'aluminium sodique | fosfato di alluminio e sodio | Natriumaluminiumphosphat | fosfato de aluminio y sodio | fosfato de alumínio e sódio | natriumaluminiumfosfaat
E551 | silicon dioxide | dioxyde de silicium | biossido di silicio | Siliciumdioxid | dióxido de silicio | dióxido de silício | siliciumdioxide
E554 | sodium aluminium silicate | silicate alumino-sodique | silicato di alluminio e sodio | Natriumaluminiumsilicat | silicato de aluminio y sodio | silicato de alumínio e sódio | natriumaluminiumsilicaat
E555 | potassium aluminium silicate | silicate alumino-potassique | silicato di alluminio e potassio | Kaliumaluminiumsilicat | silicato de aluminio y potasio | silicato de alumínio e potássio | kaliumaluminiumsilicaat
E553b | talc | talc | talco | Talkum | talco | talco | talk
E570 | fatty acids | acides gras | acidi grassi | Fettsäuren | ácidos grasos | ácidos gordos | vetzuren
E574 | gluconic acid | acide gluconique | acido gluconico | Gluconsäure | ácido glucónico | ácido glucónico | gluconzuur
E575 | glucono-delta-lactone | glucono-delta-lactone | gluconodeltalattone | Glucono-delta-lacton | glucono-delta-lactona | glucono-delta-lactona | glucono-delta-lacton
E579 | ferrous gluconate | gluconate ferreux | gluconato ferroso | Eisengluconat | gluconato ferroso | gluconato ferroso | ijzergluconaat
E585 | ferrous lactate | lactate ferreux | lattato ferroso | Eisenlactat | lactato ferroso | lactato ferroso | ijzerlactaat
E586 | 4-hexylresorcinol | 4-hexylrésorcinol | 4-esilresorcinolo | 4-Hexylresorcin | 4-hexilresorcinol | 4-hexilresorcinol | 4-hexylresorcinol
E620 | glutamic acid | acide glutamique | acido glutammico | Glutaminsäure | ácido glutámico | ácido glutâmico | glutaminezuur
E626 | guanylic acid | acide guanylique | acido guanilico | Guanylsäure | ácido guanílico | ácido guanílico | guanylzuur
E630 | inosinic acid | acide inosinique | acido inosinico | Inosinsäure | ácido inosínico | ácido inosínico | inosinezuur
E640 | glycine | glycine | glicina | Glycin | glicina | glicina | glycine
E641 | leucine | leucine | leucina | Leucin | leucina | leucina | leucine
E650 | zinc acetate | acétate de zinc | acetato di zinco | Zinkacetat | acetato de zinc | acetato de zinco | zinkacetaat
E900 | dimethyl polysiloxane | diméthylpolysiloxane | dimetilpolisilossano | Dimethylpolysiloxan | dimetilpolisiloxano | dimetilpolissiloxano | dimethylpolysiloxaan
E901 | beeswax | cire d'abeille | cera d'api | Bienenwachs | cera de abejas | cera de abelhas | bijenwas
E902 | candelilla wax | cire de candelilla | cera di candelilla | Candelillawachs | cera candelilla | cera de candelilha | candelillawas
E903 | carnauba wax | cire de carnauba | cera di carnauba | Carnaubawachs | cera carnauba | cera de carnaúba | carnaubawas
E904 | shellac | gomme-laque | gommalacca | Schellack | goma laca | goma-laca | schellak
E905 | microcrystalline wax | cire microcristalline | cera microcristallina | mikrokristallines Wachs | cera microcristalina | cera microcristalina | microkristallijne was
E907 | hydrogenated poly-1-decene | poly-1-décène hydrogéné | poli-1-decene idrogenato | hydriertes Poly-1-decen | poli-1-deceno hidrogenado | poli-1-deceno hidrogenado | gehydrogeneerd poly-1-deceen
E914 | oxidised polyethylene wax | cire de polyéthylène oxydée | cera polietilenica ossidata | Polyethylenwachsoxidate | cera de polietileno oxidada | cera de polietileno oxidada | geoxideerde polyethyleenwas
E920 | L-cysteine | L-cystéine | L-cisteina | L-Cystein | L-cisteína | L-cisteína | L-cysteïne
E927b | carbamide | carbamide | carbammide | Carbamid | carbamida | carbamida | carbamide
E938 | argon | argon | argon | Argon | argón | árgon | argon
E939 | helium | hélium | elio | Helium | helio | hélio | helium
E941 | nitrogen | azote | azoto | Stickstoff | nitrógeno | azoto | stikstof
E942 | nitrous oxide | protoxyde d'azote | protossido di azoto | Distickstoffmonoxid | óxido nitroso | óxido nitroso | distikstofoxide
E943a | butane | butane | butano | Butan | butano | butano | butaan
E943b | isobutane | isobutane | isobutano | Isobutan | isobutano | isobutano | isobutaan
E944 | propane | propane | propano | Propan | propano | propano | propaan
E948 | oxygen | oxygène | ossigeno | Sauerstoff | oxígeno | oxigénio | zuurstof
E949 | hydrogen | hydrogène | idrogeno | Wasserstoff | hidrógeno | hidrogénio | waterstof
E950 | acesulfame K | acésulfame K | acesulfame K | Acesulfam K | acesulfamo K | acessulfame K | acesulfaam-K
E951 | aspartame | aspartame | aspartame | Aspartam | aspartamo | aspartame | aspartaam
E952 | cyclamates | cyclamates | ciclamati | Cyclamat | ciclamatos | ciclamatos | cyclamaten
E953 | isomalt | isomalt | isomalto | Isomalt | isomalt | isomalte | isomalt
E954 | saccharin | saccharine | saccarina | Saccharin | sacarina | sacarina | sacharine
E955 | sucralose | sucralose | sucralosio | Sucralose | sucralosa | sucralose | sucralose
E957 | thaumatin | thaumatine | taumatina | Thaumatin | taumatina | taumatina | thaumatine
E959 | neohesperidine DC | néohespéridine DC | neoesperidina DC | Neohesperidin DC | neohesperidina DC | neo-hesperidina DC | neohesperidine-DC
E960 | steviol glycosides | glycosides de stéviol | glicosidi steviolici | Steviolglycoside | glucósidos de esteviol | glicosídeos de esteviol | steviolglycosiden
E960a | steviol glycosides from stevia | glycosides de stéviol issus de stévia | glicosidi steviolici da stevia | Steviolglycoside aus Stevia | glucósidos de esteviol de estevia | glicosídeos de esteviol de estévia | steviolglycosiden uit stevia
E960b | steviol glycosides from fermentation | glycosides de stéviol issus de fermentation | glicosidi steviolici da fermentazione | Steviolglycoside aus Fermentation | glucósidos de esteviol de fermentación | glicosídeos de esteviol de fermentação | steviolglycosiden uit fermentatie
E960c | enzymatically produced steviol glycosides | glycosides de stéviol produits par voie enzymatique | glicosidi steviolici prodotti enzimaticamente | enzymatisch hergestellte Steviolglycoside | glucósidos de esteviol producidos enzimáticamente | glicosídeos de esteviol produzidos enzimaticamente | enzymatisch geproduceerde steviolglycosiden
E960d | glucosylated steviol glycosides | glycosides de stéviol glucosylés | glicosidi steviolici glucosilati | glucosylierte Steviolglycoside | glucósidos de esteviol glucosilados | glicosídeos de esteviol glicosilados | geglucosyleerde steviolglycosiden
E961 | neotame | néotame | neotame | Neotam | neotamo | neotame | neotaam
E962 | salt of aspartame-acesulfame | sel d'aspartame-acésulfame | sale di aspartame-acesulfame | Aspartam-Acesulfamsalz | sal de aspartamo y acesulfamo | sal de aspartame-acessulfame | aspartaam-acesulfaamzout
E964 | polyglycitol syrup | sirop de polyglycitol | sciroppo di poliglicitolo | Polyglycitolsirup | jarabe de poliglicitol | xarope de poliglicitol | polyglycitolstroop
E965 | maltitol | maltitol | maltitolo | Maltit | maltitol | maltitol | maltitol
E966 | lactitol | lactitol | lattitolo | Lactit | lactitol | lactitol | lactitol
E967 | xylitol | xylitol | xilitolo | Xylit | xilitol | xilitol | xylitol
E968 | erythritol | érythritol | eritritolo | Erythrit | eritritol | eritritol | erytritol
E969 | advantame | advantame | advantame | Advantam | advantamo | advantame | advantaam
E999 | quillaia extract | extrait de quillaia | estratto di quillaia | Quillajaextrakt | extracto de quilaya | extrato de quilaia | quillaja-extract
E1103 | invertase | invertase | invertasi | Invertase | invertasa | invertase | invertase
E1105 | lysozyme | lysozyme | lisozima | Lysozym | lisozima | lisozima | lysozym
E1200 | polydextrose | polydextrose | polidestrosio | Polydextrose | polidextrosa | polidextrose | polydextrose
E1201 | polyvinylpyrrolidone | polyvinylpyrrolidone | polivinilpirrolidone | Polyvinylpyrrolidon | polivinilpirrolidona | polivinilpirrolidona | polyvinylpyrrolidon
E1202 | polyvinylpolypyrrolidone | polyvinylpolypyrrolidone | polivinilpolipirrolidone | Polyvinylpolypyrrolidon | polivinilpolipirrolidona | polivinilpolipirrolidona | polyvinylpolypyrrolidon
E1203 | polyvinyl alcohol | alcool polyvinylique | alcol polivinilico | Polyvinylalkohol | alcohol polivinílico | álcool polivinílico | polyvinylalcohol
E1204 | pullulan | pullulane | pullulano | Pullulan | pululano | pululana | pullulan
E1205 | basic methacrylate copolymer | copolymère méthacrylate basique | copolimero di metacrilato basico | basisches Methacrylat-Copolymer | copolímero de metacrilato básico | copolímero de metacrilato básico | basisch methacrylaatcopolymeer
E1206 | neutral methacrylate copolymer | copolymère de méthacrylate neutre | copolimero di metacrilato neutro | neutrales Methacrylat-Copolymer | copolímero de metacrilato neutro | copolímero de metacrilato neutro | neutraal methacrylaatcopolymeer
E1207 | anionic methacrylate copolymer | copolymère de méthacrylate anionique | copolimero di metacrilato anionico | anionisches Methacrylat-Copolymer | copolímero de metacrilato aniónico | copolímero de metacrilato aniónico | anionisch methacrylaatcopolymeer
E1208 | polyvinylpyrrolidone-vinyl acetate copolymer | copolymère d'acétate de vinyle et de polyvinylpyrrolidone | copolimero di polivinilpirrolidone vinilacetato | Polyvinylpyrrolidon-Vinylacetat-Copolymer | copolímero de acetato de vinilo y polivinilpirrolidona | copolímero de acetato de vinilo e polivinilpirrolidona | polyvinylpyrrolidon-vinylacetaatcopolymeer
E1209 | PVA-PEG graft copolymer | copolymère greffé PVA-PEG | copolimero a innesto PVA-PEG | PVA-PEG-Pfropfcopolymer | copolímero de injerto PVA-PEG | copolímero de enxerto PVA-PEG | PVA-PEG-entcopolymeer
E1210 | carbomer | carbomère | carbomer | Carbomer | carbómero | carbómero | carbomeer
E1404 | oxidised starch | amidon oxydé | amido ossidato | oxidierte Stärke | almidón oxidado | amido oxidado | geoxideerd zetmeel
E1410 | monostarch phosphate | phosphate de monoamidon | fosfato di monoamido | Monostärkephosphat | fosfato de monoalmidón | fosfato de monoamido | monozetmeelfosfaat
E1412 | distarch phosphate | phosphate de diamidon | fosfato di diamido | Distärkephosphat | fosfato de dialmidón | fosfato de diamido | dizetmeelfosfaat
E1413 | phosphated distarch phosphate | phosphate de diamidon phosphaté | fosfato di diamido fosfatato | phosphatiertes Distärkephosphat | fosfato de dialmidón fosfatado | fosfato de diamido fosfatado | gefosfateerd dizetmeelfosfaat
E1414 | acetylated distarch phosphate | phosphate de diamidon acétylé | fosfato di diamido acetilato | acetyliertes Distärkephosphat | fosfato de dialmidón acetilado | fosfato de diamido acetilado | geacetyleerd dizetmeelfosfaat
E1420 | acetylated starch | amidon acétylé | amido acetilato | acetylierte Stärke | almidón acetilado | amido acetilado | geacetyleerd zetmeel
E1422 | acetylated distarch adipate | adipate de diamidon acétylé | adipato di diamido acetilato | acetyliertes Distärkeadipat | adipato de dialmidón acetilado | adipato de diamido acetilado | geacetyleerd dizetmeeladipaat
E1440 | hydroxypropyl starch | amidon hydroxypropylé | amido idrossipropilato | Hydroxypropylstärke | hidroxipropil almidón | hidroxipropilamido | hydroxypropylzetmeel
E1442 | hydroxypropyl distarch phosphate | phosphate de diamidon hydroxypropylé | fosfato di diamido idrossipropilato | Hydroxypropyldistärkephosphat | fosfato de dialmidón hidroxipropilado | fosfato de diamido hidroxipropilado | hydroxypropyldizetmeelfosfaat
E1450 | starch sodium octenyl succinate | octényle succinate d'amidon sodique | ottenilsuccinato di amido e sodio | Stärkenatriumoctenylsuccinat | octenil succinato sódico de almidón | octenilsuccinato de amido sódico | zetmeelnatriumoctenylsuccinaat
E1451 | acetylated oxidised starch | amidon oxydé acétylé | amido acetilato ossidato | acetylierte oxidierte Stärke | almidón oxidado acetilado | amido oxidado acetilado | geacetyleerd geoxideerd zetmeel
E1452 | starch aluminium octenyl succinate | octényl succinate d'amidon d'aluminium | ottenilsuccinato di amido e alluminio | Stärkealuminiumoctenylsuccinat | octenil succinato alumínico de almidón | octenilsuccinato de amido alumínico | zetmeelaluminiumoctenylsuccinaat
E1505 | triethyl citrate | citrate de triéthyle | citrato di trietile | Triethylcitrat | citrato de trietilo | citrato trietílico | triëthylcitraat
E1517 | diacetin | diacétine | diacetina | Diacetin | diacetina | diacetina | diacetine
E1518 | triacetin | triacétine | triacetina | Triacetin | triacetina | triacetina | triacetine
E1519 | benzyl alcohol | alcool benzylique | alcol benzilico | Benzylalkohol | alcohol bencílico | álcool benzílico | benzylalcohol
E1520 | propylene glycol | propylène glycol | glicole propilenico | Propylenglycol | propilenglicol | propilenoglicol | propyleenglycol
E1521 | polyethylene glycol | polyéthylène glycol | polietilenglicole | Polyethylenglycol | polietilenglicol | polietilenoglicol | polyethyleenglycol
`;
