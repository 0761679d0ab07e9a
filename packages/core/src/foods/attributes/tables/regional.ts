/** Regional foods, other languages' names that turn up in English recipes, and brands. */
const ANIMALS = `
lap yuk/lap yok/larou, bak kwa/bakkwa, rousong, moo yor, naem/nem chua, gio lua, siu yuk, jinhua,
  chicharo, morcela, alheira, farinheira, presunto, lacon, morcon, panceta, ventreche, ventricina,
  sopressa, spianata, salame, salamino, salsicce, ciccioli, capocollo, gabagool, porcetta,
  rosette de lyon, morteau, diot, crepinette, jambonneau, petit sale, schinken, leberkase,
  leberwurst, blutwurst, teewurst, bierwurst, kransky, krakowska, kaszanka, boczek, kolbasz,
  szalonna, slanina, medister, falukorv, prinskorv, rookworst, braunschweiger, taylor ham,
  pork roll, hot link, kolbassa, streaky, picnic shoulder, peameal, fat back, hog jowl, bacon bit,
  peperami, slim jim, little smokie, vienna sausage, cocktail sausage, polony: pork
flanken, denver steak, tomahawk, eye of round, round steak, swiss steak, cube steak, london broil,
  featherblade, cote de boeuf, bistecca, tagliata, arrachera, tasajo, carne seca, charqui, suadero,
  lengua, cabeza, smoked meat, bully beef, droewors, kobe, angus, manzo, ternera, rindfleisch,
  gyutan, chadolbaegi, bo kho: beef
barnsley chop, scrag end, cabrito, chevon, kid goat, agnello, kuzu eti, pinnekjott, kavurma,
  awarma: #meat, meat
fryer chicken, silkie, supreme of chicken, confit de canard, gesier, turducken,
  peking duck: poultry
emu, donkey, sheep, animal fat, soup bone, stock bone, sausage casing, natural casing: #meat, meat
capelin, conger, grenadier, scad, burbot, cusk, dentex, sheepshead, pangas: fish
crab substitute: crab stick
lardy cake, hot water crust: lard, wheat
alici, acciughe, anchois, merluza, dorada, lubina, loup de mer, rouget, rascasse, cabillaud, saumon,
  thon, salmone, atun, mojama, ventresca, sardinha, matjes, surstromming, sable fish, whitefish,
  escolar, opah, hapuka, tarakihi, blue eye, mulloway, jewfish, gemfish, dory, garfish, rock salmon,
  sand dab, corvina, drum fish, mako, porgy, scup, tautog, bangus, galunggong, tinapa, tuyo, daing,
  dilis, sanma, hirame, madai, otoro, chutoro, shirasu, jako, iriko, myeolchi, hwangtae, kazunoko,
  tarako, hanpen, satsuma age, eomuk/odeng, prahok, padaek, mam nem, shottsuru, ishiri,
  maldive fish, umbalakada, surmai, bhetki, katla, ilish, bangda, pabda, kapenta, omena, dagaa,
  hamour, fesikh, lakerda, hamsi, cod liver oil, fumet, coalfish: fish
gamberi/gamberetti/gamberoni, langostino, carabinero, cigala, ecrevisse, aragosta, granchio,
  centolla, cangrejo, udang, chingri, sakura ebi, hae bee/hebi, tomalley, balmain bug, scampo,
  nephrops, mam tom, mam ruoc, cincalok, petis, ngapi, shito: #crustaceans
calamar/calamaretti, chipiron, seppia, polpo, tako, ika, ojingeo, sotong, cozze, mejillon, almeja,
  palourde, berberecho, navaja, huitre, ostra, vieira, capesante, hotate, asari, bulot, scungilli,
  lambi, steamer clam, tuatua, nero di seppia: #molluscs
`;

const DAIRY = `
grana, padano, reggiano, locatelli, sbrinz, fiore sardo, ossau iraty, tete de moine,
  mont dor: parmesan
cathedral city, pilgrims choice, cracker barrel cheese, tillamook, kraft single, cheestring,
  primula, philly, kiri, tartare cheese, rondele, le roule, president brie, castello, bleu,
  fourme dambert, cashel blue, shropshire blue, maytag, valdeon, saint marcellin, saint nectaire,
  saint felicien, saint andre, pont leveque, livarot, maroilles, langres, coulommiers, valencay,
  selles sur cher, bucheron, rocamadour, cancoillotte, abondance, bergkase, butterkase, harzer,
  esrom, danbo, vasterbotten, prastost, kefalograviera, anthotyro, beyaz peynir, kasar, lor cheese,
  jibneh, domiati, telemea, urda, cascaval, imeruli, chechil, tetilla, zamorano, majorero, garrotxa,
  serra da estrela, queijo, coalho, chihuahua cheese, quesillo, crescenza, squacquerone,
  castelmagno, ragusano, primo sale, caciotta, ciliegine, stinking bishop, tunworth, sage derby,
  crowdie, caboc, humboldt fog, pepperjack, cheddar jack, mozz, kase, kaas, amul: cheese
dudh/doodh, makkhan, basundi, mattha, kumis, laban, leben, viili, ymer, ryazhenka, prostokvasha,
  schmand, sahne, mantequilla, lait, yaourt, kajmak/qaymar, ashta/qishta, samneh/samna, ghi,
  curd cheese, eagle brand, nido, coffeemate, reddi wip, squirty cream, half n half, chobani, fage,
  actimel, activia, danone, yoplait, anchor butter, clover spread, flora buttery, land o lakes,
  beurre manie: #milk
petit suisse, faisselle, picodon, salers, fontal, sainte maure: cheese
cornetto, haagen dazs, ben and jerry, viennetta, choc ice, soft serve, spumoni, cassata: ice cream
`;

const NUTS = `
gianduiotto/gianduiotti, nocilla, nutino, hanuta, toffifee, mozartkugel, cremino, filbert paste,
  nussecke: hazelnut, milk, chocolate
almendra, mandorla/mandorle, mandelmassa, marzapane, massepain, mazapan, pasta reale,
  horchata de almendra, ghoriba, sohan, tant pour tant, jordan almond, badami, bitter almond, noyau,
  crema di mandorle, nougat de montelimar, mandelbrot, kourabiedes, panellet, sharbat badam: almond
apricot kernel: almond
avellana, haselnuss, nocciole, findik: hazelnut
noix, noce/noci, nuez/nueces, nuss, ceviz, walnuss, churchkhela, potica, melomakarona,
  karydopita: walnut, #tree nuts
pistache, pistacchio, pistacho, fistik, dubai chocolate: pistachio
anacardo, cajou, caju, kasoy: cashew
castagna, castana, mont blanc, castagnaccio: chestnut
pignolia, pignon, snobar, pecan sandie: #tree nuts
erdnuss, pindakaas, pinda, arachide, amendoim, pacoca, kacang, shengdana, mani tostado, skippy, jif,
  sun pat, nutter butter, cracker jack, goober pea, nkate, dau phong: peanut
nutty bar, nakd, larabar, kind bar, clif bar, protein bar, picnic bar, turtle candy, quality street,
  celebrations chocolate, crunchy nut: nut, milk, ?
ajonjoli, sesamo, susam, simsim, zhima, neri goma, gingili, tahin, tehina/tchina, til seed, til oil,
  tilkut, rewri, helva, halawa: sesame
`;

const GRAINS = `
puff sheet, rolled puff, butter puff, jus rol, pillsbury, phyllo cup, feuillete, feuilletine,
  pate feuilletee, pasta frolla, sfoglia, malsouka, sfogliatella: wheat, butter
farine, harina de trigo, mehl, semola, manitoba, suji, gehun, irmik, smeed, burgul, frikeh, kuskus,
  cuscus, tarhana, maftool, hovis, warburtons, wonder bread, sliced pan, pain de mie,
  pain de campagne, pan de cristal, pane carasau, pugliese, michetta, broa, brot, brotchen,
  vollkornbrot, knackebrod, rugbrod, lepinja, somun, laffa, saj, shrak, lagana, bazlama, msemen,
  baghrir, khubz, kubaneh, roomali, thepla, khakhra, mathri, luchi, bakarkhani, youtiao, shaobing,
  bing bread, hotteok, cob loaf, cottage loaf, tiger bread, texas toast, sandwich thin, triscuit,
  wheat thin, cheez it, tuc, jacobs, twiglet, carrs, zwieback, biscotte, friselle, tarallo, paxo,
  stove top stuffing, gnocchetti, fregula, busiate, lorighittas, lasagnette, lasagnotte, reginette,
  fusilloni, pennette, tubetti, anelletti, maccheroni, maltagliati, corzetti, calamarata, chitarra,
  tonnarelli, scialatielli, stringozzi, spirali, gigli, cellentani, tortiglione, sedani, hilopites,
  kritharaki, csipetke, nokedli, kluski, farfel, reshteh, lamian, yi mein, mee pok, mee sua,
  hiyamugi, chukamen, jjolmyeon, ramyun/ramyeon, indomie, maggi noodle: wheat
oatly, oatibix, haferflocken, avena, skirlie: oat
tsampa, talbina, bere meal, barleycup, postum, malta drink, orzotto: barley
`;

const OTHERS = `
soia, mukimame: soya
doufu, dubu, tahu, tokwa, tau kwa, tau pok, taho, douhua, koyadofu, ganmodoki, atsuage, fuzhu, furu,
  nam yue, cheonggukjang, tamari soy, kinema, nutrela, meal maker, sojaschnetzel, soja, alpro: soya
kikkoman, toyo, kecap, kecap asin, si ew, nuoc tuong, usukuchi, koikuchi, shiro shoyu: soy sauce
colmans, grey poupon, maille, moutarde, senf, senape, mostaza, shorshe, rai seed, dijonnaise,
  savora, cumberland sauce, sauce robert: mustard
apio, sedano, celeri, sellerie, vegeta, aromat, knorr, kallo: celery
eierlikor, ovos moles, yema, fios de ovos, balut, pidan, ajitama, onsen egg, uovo/uova, egg beater,
  dukes mayonnaise, best foods, baconnaise, salsa golf, andalouse, samurai sauce, comeback sauce,
  sponge drop: egg
michiu, huadiao, huangjiu, cheongju, makgeolli, awamori, arrack, feni, pulque, aguardiente, orujo,
  marc de bourgogne, tsipouro, metaxa, palinka, rakija, genever, jenever, akvavit, applejack,
  everclear, strega, cynar, averna, ricard, anisette, kummel, maraschino liquor, smirnoff, jameson,
  hennessy, courvoisier, captain morgan, martini rosso, noilly prat, cinzano, crabbies, scrumpy,
  strongbow, vinsanto: alcohol
heineken, budweiser, corona beer, peroni, stella artois, hefeweizen, witbier, saison, bock, kolsch,
  dunkel, tripel, dubbel, lambic, biere, cerveza: beer
`;

export const REGIONAL = [ANIMALS, DAIRY, NUTS, GRAINS, OTHERS].join("");
