// Model-written and model-translated. Columns: key, then en, fr, it, de, es, pt and nl.

export const COSMETIC_ROLES = `
solvent | Solvent | Solvant | Solvente | Lösungsmittel | Disolvente | Solvente | Oplosmiddel
cleanser | Cleanses and foams | Nettoie et fait mousser | Deterge e fa schiuma | Reinigt und schäumt | Limpia y hace espuma | Limpa e faz espuma | Reinigt en schuimt
humectant | Holds moisture | Retient l’eau | Trattiene l’acqua | Bindet Feuchtigkeit | Retiene la humedad | Retém a humidade | Houdt vocht vast
emollient | Softens the skin | Assouplit la peau | Ammorbidisce la pelle | Macht die Haut geschmeidig | Suaviza la piel | Amacia a pele | Verzacht de huid
emulsifier | Mixes oil and water | Lie l’huile et l’eau | Lega olio e acqua | Verbindet Öl und Wasser | Une aceite y agua | Liga óleo e água | Mengt olie en water
thickener | Thickens | Épaissit | Addensa | Verdickt | Espesa | Espessa | Verdikt
conditioner | Conditions hair | Démêle et gaine les cheveux | Districa i capelli | Pflegt das Haar | Acondiciona el cabello | Condiciona o cabelo | Verzorgt het haar
skinCare | Skin care | Soin de la peau | Cura della pelle | Hautpflege | Cuidado de la piel | Cuidado da pele | Huidverzorging
film | Forms a film | Forme un film | Forma un film | Bildet einen Film | Forma una película | Forma uma película | Vormt een laagje
antioxidant | Antioxidant | Antioxydant | Antiossidante | Antioxidans | Antioxidante | Antioxidante | Antioxidant
chelator | Binds metals and limescale | Capte les métaux et le calcaire | Lega metalli e calcare | Bindet Metalle und Kalk | Capta metales y cal | Capta metais e calcário | Bindt metalen en kalk
ph | Adjusts pH | Ajuste le pH | Regola il pH | Stellt den pH-Wert ein | Ajusta el pH | Ajusta o pH | Regelt de pH
absorbent | Absorbs and mattifies | Absorbe et matifie | Assorbe e opacizza | Absorbiert und mattiert | Absorbe y matifica | Absorve e matifica | Absorbeert en matteert
abrasive | Polishes | Polit | Leviga | Poliert | Pule | Dá polimento | Polijst
exfoliant | Exfoliates | Exfolie | Esfolia | Peelt | Exfolia | Esfolia | Exfolieert
pearl | Makes opaque or pearly | Opacifie ou nacre | Rende opaco o perlato | Trübt oder gibt Perlglanz | Opacifica o nacara | Opacifica ou dá brilho perolado | Maakt dekkend of parelmoer
propellant | Propellant | Gaz propulseur | Propellente | Treibgas | Propelente | Propulsor | Drijfgas
deodorant | Against sweat or odour | Contre la transpiration ou les odeurs | Contro sudore o odori | Gegen Schweiß oder Geruch | Contra el sudor o el olor | Contra o suor ou o odor | Tegen zweet of geur
oralCare | Oral care | Soin bucco-dentaire | Igiene orale | Mundpflege | Higiene bucal | Higiene oral | Mondverzorging
flavour | Gives taste | Donne du goût | Dà sapore | Gibt Geschmack | Da sabor | Dá sabor | Geeft smaak
booster | Helps preservation | Aide à la conservation | Aiuta la conservazione | Unterstützt die Konservierung | Ayuda a conservar | Ajuda a conservar | Helpt conserveren
dandruff | Anti-dandruff | Antipelliculaire | Antiforfora | Gegen Schuppen | Anticaspa | Anticaspa | Antiroos
plantOil | Plant oil, butter or wax | Huile, beurre ou cire végétale | Olio, burro o cera vegetale | Pflanzenöl, -butter oder -wachs | Aceite, manteca o cera vegetal | Óleo, manteiga ou cera vegetal | Plantaardige olie, boter of was
plantExtract | Plant extract | Extrait végétal | Estratto vegetale | Pflanzenextrakt | Extracto vegetal | Extrato vegetal | Plantenextract
fragrance | Fragrance | Parfum | Profumo | Duftstoff | Perfume | Perfume | Geurstof
preservative | Preservative | Conservateur | Conservante | Konservierungsstoff | Conservante | Conservante | Conserveermiddel
colourant | Colourant | Colorant | Colorante | Farbstoff | Colorante | Corante | Kleurstof
uvFilter | UV filter | Filtre UV | Filtro UV | UV-Filter | Filtro UV | Filtro UV | Uv-filter
hairDye | Hair dye | Colorant capillaire | Tintura per capelli | Haarfarbstoff | Tinte capilar | Corante capilar | Haarkleurstof
`;

export const COLOUR_NAMES = `
green | Green | Vert | Verde | Grün | Verde | Verde | Groen
yellow | Yellow | Jaune | Giallo | Gelb | Amarillo | Amarelo | Geel
orange | Orange | Orange | Arancione | Orange | Naranja | Laranja | Oranje
red | Red | Rouge | Rosso | Rot | Rojo | Vermelho | Rood
brown | Brown | Brun | Marrone | Braun | Marrón | Castanho | Bruin
black | Black | Noir | Nero | Schwarz | Negro | Preto | Zwart
blue | Blue | Bleu | Blu | Blau | Azul | Azul | Blauw
violet | Violet | Violet | Viola | Violett | Violeta | Violeta | Violet
white | White | Blanc | Bianco | Weiß | Blanco | Branco | Wit
`;

export const RULE_TAGS = `
annexII | Name listed in Annex II | Nom inscrit à l’annexe II | Nome elencato nell’allegato II | Name in Anhang II gelistet | Nombre incluido en el anexo II | Nome incluído no anexo II | Naam staat in bijlage II
refined | Allowed if fully refined | Permis si entièrement raffiné | Ammesso se del tutto raffinato | Erlaubt, wenn voll raffiniert | Permitido si está bien refinado | Permitido se totalmente refinado | Toegestaan indien volledig geraffineerd
fragranceAllergen | Allergen that must be labelled | Allergène à déclarer | Allergene da indicare in etichetta | Kennzeichnungspflichtiges Allergen | Alérgeno de declaración obligatoria | Alergénio de rotulagem obrigatória | Allergeen dat vermeld moet worden
restricted | Allowed under conditions | Permis sous conditions | Ammesso a certe condizioni | Unter Auflagen erlaubt | Permitido con condiciones | Permitido sob condições | Toegestaan onder voorwaarden
hairDye | Regulated hair dye | Colorant capillaire réglementé | Tintura regolamentata | Regulierter Haarfarbstoff | Tinte capilar regulado | Corante capilar regulamentado | Gereguleerde haarkleurstof
colourant | Listed colourant | Colorant inscrit | Colorante in elenco | Gelisteter Farbstoff | Colorante de la lista | Corante da lista | Kleurstof op de lijst
uvFilter | Regulated UV filter | Filtre UV réglementé | Filtro UV regolamentato | Regulierter UV-Filter | Filtro UV regulado | Filtro UV regulamentado | Gereguleerd uv-filter
limit | Allowed up to {max} % | Permis jusqu’à {max} % | Ammesso fino a {max} % | Erlaubt bis {max} % | Permitido hasta el {max} % | Permitido até {max} % | Toegestaan tot {max} %
`;

export const RULE_SENTENCES = `
annexII | This name is in the EU’s list of substances that cosmetics may not contain. An entry can have exceptions, and this ingredient list may be older than the rule: check the pack. | Ce nom figure dans la liste européenne des substances que les cosmétiques ne peuvent pas contenir. Une entrée peut avoir des exceptions, et cette composition peut être antérieure à la règle : vérifiez l’emballage. | Questo nome è nell’elenco UE delle sostanze che i cosmetici non possono contenere. Una voce può avere eccezioni e questa lista può precedere la norma: controlla la confezione. | Dieser Name steht auf der EU-Liste der Stoffe, die Kosmetika nicht enthalten dürfen. Es kann Ausnahmen geben, und diese Zutatenliste kann älter sein als die Regel: Packung prüfen. | Este nombre figura en la lista de la UE de sustancias que los cosméticos no pueden contener. Puede haber excepciones, y esta composición puede ser anterior a la norma: comprueba el envase. | Este nome consta da lista da UE de substâncias que os cosméticos não podem conter. Pode haver exceções, e esta composição pode ser anterior à regra: verifique a embalagem. | Deze naam staat op de EU-lijst van stoffen die cosmetica niet mogen bevatten. Er kunnen uitzonderingen zijn en deze ingrediëntenlijst kan ouder zijn dan de regel: controleer de verpakking.
refined | It is allowed when its whole refining history is known and what it is made from is shown not to be carcinogenic. | Il est permis si tout son raffinage est connu et s’il est établi que sa matière d’origine n’est pas cancérogène. | È ammesso se l’intera raffinazione è nota ed è dimostrato che la materia d’origine non è cancerogena. | Erlaubt, wenn die gesamte Raffination bekannt und der Ausgangsstoff nachweislich nicht krebserzeugend ist. | Se permite si se conoce todo su refinado y se demuestra que su materia de origen no es cancerígena. | É permitido se toda a refinação for conhecida e se provar que a matéria de origem não é cancerígena. | Toegestaan als de hele raffinage bekend is en de grondstof aantoonbaar niet kankerverwekkend is.
fragranceAllergen | It can cause skin allergy in sensitised people. The label must name it above 0.001 % in leave-on products and 0.01 % in rinse-off ones. | Peut causer une allergie cutanée chez les personnes sensibilisées. L’étiquette doit le nommer au-delà de 0,001 % dans un produit sans rinçage et de 0,01 % dans un produit rincé. | Può causare allergia cutanea nelle persone sensibilizzate. Va indicato oltre lo 0,001 % nei prodotti senza risciacquo e lo 0,01 % in quelli da risciacquare. | Kann bei Sensibilisierten Hautallergien auslösen. Anzugeben über 0,001 % in Produkten, die auf der Haut bleiben, und über 0,01 % in abwaschbaren. | Puede causar alergia cutánea en personas sensibilizadas. Debe indicarse por encima del 0,001 % en productos sin aclarado y del 0,01 % en los que se aclaran. | Pode causar alergia cutânea em pessoas sensibilizadas. Deve ser indicado acima de 0,001 % em produtos não enxaguados e de 0,01 % nos enxaguados. | Kan bij gevoelige mensen huidallergie geven. Moet vermeld worden boven 0,001 % in producten die op de huid blijven en 0,01 % in producten die worden afgespoeld.
restricted | The EU sets conditions on its use, such as kinds of product, amounts, purity or warnings. | L’UE encadre son usage : types de produit, doses, pureté ou avertissements. | L’UE ne regola l’uso: tipi di prodotto, dosi, purezza o avvertenze. | Die EU regelt den Einsatz: Produktarten, Mengen, Reinheit oder Warnhinweise. | La UE regula su uso: tipos de producto, dosis, pureza o advertencias. | A UE regula o seu uso: tipos de produto, doses, pureza ou avisos. | De EU stelt voorwaarden aan het gebruik: soorten product, hoeveelheden, zuiverheid of waarschuwingen.
hairDye | The EU sets conditions on its use in hair dyes, which can cause severe allergic reactions. | L’UE encadre son usage dans les colorations, qui peuvent causer de fortes réactions allergiques. | L’UE ne regola l’uso nelle tinture, che possono causare gravi reazioni allergiche. | Die EU regelt den Einsatz in Haarfarben, die schwere allergische Reaktionen auslösen können. | La UE regula su uso en tintes, que pueden causar reacciones alérgicas graves. | A UE regula o seu uso em tintas capilares, que podem causar reações alérgicas graves. | De EU stelt voorwaarden aan het gebruik in haarverf, die ernstige allergische reacties kan geven.
colourant | It is on the EU’s list of cosmetic colourants, some of which are limited to certain products. | Figure sur la liste européenne des colorants cosmétiques, dont certains sont réservés à certains produits. | È nell’elenco UE dei coloranti cosmetici, alcuni limitati a certi prodotti. | Steht auf der EU-Liste der Kosmetikfarbstoffe; manche sind auf bestimmte Produkte beschränkt. | Figura en la lista de colorantes cosméticos de la UE, algunos limitados a ciertos productos. | Consta da lista de corantes cosméticos da UE, alguns limitados a certos produtos. | Staat op de EU-lijst van cosmetische kleurstoffen, waarvan sommige alleen in bepaalde producten mogen.
preservative | It is on the EU’s list of cosmetic preservatives. | Figure sur la liste européenne des conservateurs cosmétiques. | È nell’elenco UE dei conservanti cosmetici. | Steht auf der EU-Liste der Konservierungsstoffe für Kosmetik. | Figura en la lista de conservantes cosméticos de la UE. | Consta da lista de conservantes cosméticos da UE. | Staat op de EU-lijst van cosmetische conserveermiddelen.
uvFilter | It is on the EU’s list of UV filters. | Figure sur la liste européenne des filtres UV. | È nell’elenco UE dei filtri UV. | Steht auf der EU-Liste der UV-Filter. | Figura en la lista de filtros UV de la UE. | Consta da lista de filtros UV da UE. | Staat op de EU-lijst van uv-filters.
limit | For this use, the maximum is {max} %. | Pour cet usage, le maximum est de {max} %. | Per questo uso il massimo è {max} %. | Für diesen Zweck gelten höchstens {max} %. | Para este uso, el máximo es del {max} %. | Para este uso, o máximo é de {max} %. | Voor dit gebruik is het maximum {max} %.
limits | For this use, the maximum is {max} %, depending on the kind of product. | Pour cet usage, le maximum est de {max} % selon le type de produit. | Per questo uso il massimo è {max} %, secondo il tipo di prodotto. | Für diesen Zweck gelten je nach Produktart höchstens {max} %. | Para este uso, el máximo es del {max} % según el tipo de producto. | Para este uso, o máximo é de {max} %, conforme o tipo de produto. | Voor dit gebruik is het maximum {max} %, afhankelijk van het soort product.
source | Regulation (EC) 1223/2009, Annex | Règlement (CE) 1223/2009, annexe | Regolamento (CE) 1223/2009, allegato | Verordnung (EG) 1223/2009, Anhang | Reglamento (CE) 1223/2009, anexo | Regulamento (CE) 1223/2009, anexo | Verordening (EG) 1223/2009, bijlage
`;
