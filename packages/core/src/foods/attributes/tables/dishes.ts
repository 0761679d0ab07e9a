/** What dishes are usually made with, for judging a title or a card. The notation is in ../lexicon.ts. */
const BAKING = `
cake, cupcake, muffin, sponge, sponge cake, victoria sponge, madeira cake, pound cake, bundt,
  gateau, torte, traybake cake, roulade, swiss roll, brownie, blondie, pancake, crepe, galette,
  waffle, scone, donut, beignet, churro, madeleine, eclair, profiterole, cream puff, canele,
  clafoutis, dutch baby, french toast, eggy bread, pain perdu, bread pudding,
  bread and butter pudding, sticky toffee pudding, lamington, gingerbread, parkin, snickerdoodle,
  whoopie pie, shortcake, tres leches, red velvet, black forest, sachertorte, cannoli, zeppole,
  bomboloni, dorayaki, taiyaki, castella, poffertjes, kaiserschmarrn, rugelach, hamantaschen,
  welsh cake, rock cake, drop scone, hotcake, griddle cake, baked alaska, cheesecake, custard tart,
  pastel de nata, egg tart, key lime pie, pumpkin pie, lemon tart, lemon bar, tarte au citron,
  gougere: wheat, egg, butter, milk
cookie dough, biscuit dough: wheat, butter, egg
pie, tart, tartlet, tarte, tatin, crumble, cobbler, turnover, strudel, palmier, mille feuille,
  crostata, streusel, pasty, banoffee, millionaires shortbread, eccles cake, chelsea bun, tiffin,
  fridge cake, pithivier: wheat, butter
flapjack: oat, butter
bakewell, battenberg, galette des rois, paris brest, linzer, tarta de santiago, torta caprese,
  simnel, opera cake, bienenstich, kransekake, mazarin, bear claw, dundee cake, basbousa,
  joconde: almond, wheat, egg, butter
carrot cake, hummingbird cake, fruit cake, christmas cake, christmas pudding, mince pie, panforte,
  mooncake: nut, wheat, egg, butter
rocky road, smore: marshmallow, chocolate, biscuit, nut
tiramisu, trifle, rum baba, savarin, charlotte russe: ladyfinger, cream, egg, alcohol
zabaglione/zabaione/sabayon: egg, marsala
pavlova, eton mess, mousse, semifreddo, creme brulee, creme caramel, crema catalana, flan,
  pot de creme, ile flottante, floating island, leche flan, natilla: egg, cream, milk
souffle: egg, milk, butter, wheat
panna cotta, bavarois, blancmange: cream, gelatin
posset, fool, parfait, syllabub, cranachan, sundae, affogato, rice pudding, arroz con leche,
  muhallebi, lassi, cappuccino, mocha, flat white, macchiato, frappe, rasgulla, shrikhand, sandesh,
  peda, mishti doi, knickerbocker glory, banana split: milk, cream
kheer, payasam, phirni, barfi/burfi, halwa, laddu/ladoo, rasmalai, rabri, falooda, kaju katli,
  sheer khurma, om ali: milk, ghee, almond, cashew, pistachio
gulab jamun, jalebi, malpua: wheat, milk, ghee
bircher, overnight oat: oat, milk, yogurt
dough, batter, sandwich, sarnie, butty, roll, wrap, panini, dumpling, fritter, pretzel bite,
  burrito, fajita, empanada, samosa, spring roll, banh mi, panzanella, fattoush, tabbouleh/tabouli,
  ribollita, pappa al pomodoro, gazpacho, salmorejo, upma, manakish, knish: wheat
toastie, grilled cheese, quesadilla, pizza, margherita, calzone, stromboli, pizzetta, rarebit,
  khachapuri, gozleme, borek/burek, tiropita, chimichanga, lasagne bake, pasta bake,
  cauliflower cheese, macaroni and cheese, fondue, cacio e pepe: wheat, cheese
`;

const MAINS = `
omelet, frittata, shakshuka, menemen, tamagoyaki, scramble, tortilla espanola, spanish tortilla,
  kuku, foo yung, chawanmushi, huevos rancheros, bhurji, akuri, avgolemono, omurice, fried rice,
  latke, matzo brei, piperade, cilbir: egg
quiche, spanakopita, strata, kugel, croquette, croqueta, arancini, schnitzel coating: egg, wheat,
  cheese, milk
quiche lorraine, croque monsieur, croque madame, eggs benedict, flammkuchen, tarte flambee,
  monte cristo: ham, wheat, cheese, egg
carbonara: pasta, egg, guanciale, pecorino
amatriciana, gricia: pasta, guanciale, pecorino
puttanesca, nicoise, pissaladiere, janssons temptation: anchovy, olive
bolognese/bolognese sauce/bolognaise, ragu/ragout, spag bol, sloppy joe, picadillo, con carne,
  chilli con carne: beef, onion, tomato, celery
moussaka, pastitsio: lamb, beef, bechamel, egg, cheese
hotpot, irish stew, scotch broth, rogan josh, keema, nihari, haleem, kleftiko,
  navarin, mansaf, harira, cawl, kibbeh, lahmacun, shawarma, kebab, kabob, bobotie: lamb
risotto, gratin, dauphinoise, parmigiana, aligot, saganaki, caprese, greek salad, nachos, enchilada,
  pupusa, elote, esquites, poutine, chile relleno, pao de queijo, mash, mashed potato, colcannon,
  champ, duchess potato: cheese, butter
shepherds pie: lamb, mash
cottage pie: beef, mash
tartiflette, cobb salad, wedge salad: bacon, cheese
stroganoff, beef wellington, wellington, cheeseburger, cheesesteak, reuben, salisbury steak: beef,
  wheat, cream
bourguignon, daube, carbonnade, sauerbraten, stifado, osso bucco: beef, wine
coq au vin: chicken, bacon, wine
goulash, pot roast, pho, bulgogi, galbi/kalbi, rendang, ropa vieja, barbacoa, birria, carne asada,
  churrasco, gyudon, sukiyaki, carpaccio, steak tartare, lomo saltado, pot au feu, cholent,
  tafelspitz, blanquette, milanesa, machaca, stovies, scouse: beef
schnitzel, cordon bleu, katsu, tonkatsu, katsudon, milanese, piccata: meat, wheat, egg
saltimbocca: veal, prosciutto, wine
cassoulet, feijoada, fabada, cocido, choucroute, bigos, pozole, al pastor, cochinita, sisig, lumpia,
  vindaloo, souvlaki, caldo verde, coddle, hoppin john, full english, fry up, pigs in blankets,
  devils on horseback, bun cha, larb/laab, lechon kawali, tamale, menudo, mofongo, tourtiere,
  samgyeopsal, bossam, tonkotsu, moo shu: pork
blt, club sandwich, cubano, muffuletta, sausage roll, toad in the hole, scotch egg, pork pie,
  corn dog, currywurst, egg roll: pork, wheat, egg
cacciatore, chasseur, fricassee, paprikash, yakitori, karaage, oyakodon, tinga, cock a leekie,
  doro wat, yassa, coronation chicken: chicken
satay/sate, gado gado, kare kare, maafe/mafe, groundnut stew, suya, bang bang, rojak, nasi lemak,
  ketoprak, som tam, thai peanut: peanut
pad thai, massaman, panang: peanut, fish sauce, prawn
kung pao/kung po/gong bao, dan dan: peanut, soy sauce, sesame
korma/kurma, pasanda, shahi, mughlai, navratan, malai kofta, makhani, butter chicken: cashew,
  almond, cream
butter chicken: chicken, butter, cream, cashew
peshwari: almond, coconut, wheat, butter
tikka, tikka masala, tandoori, kadhi, biryani, saag paneer, dahi vada: yogurt
fesenjan, satsivi, pkhali, waldorf, charoset/haroset, circassian chicken, chiles en nogada,
  kozinaki: walnut
waldorf: walnut, celery, mayonnaise
amandine/almondine, ajo blanco, trapanese, bastilla/pastilla: almond
mapo tofu, agedashi, sundubu, hiyayakko, miso soup: tofu, soy sauce
chow mein, lo mein, yakisoba, yaki udon, mee goreng, pancit, japchae, bibimbap, general tso,
  chop suey, jajangmyeon: soy sauce, sesame
okonomiyaki, pajeon, takoyaki: wheat, egg, seafood
nasi goreng, laksa, tom yum, tom kha, char kway teow, singapore noodle, thai green curry,
  thai red curry, pad see ew, pad kra pao, khao soi, banh xeo: prawn, fish sauce
paella, bouillabaisse, cioppino, zarzuela, fritto misto, cataplana, moqueca, marinara mix,
  surf and turf: seafood
gumbo, jambalaya, etouffee: prawn, sausage, celery
bisque, thermidor, newburg: lobster, cream, brandy
chowder: clam, cream, wheat
mariniere, oysters rockefeller: mussel, wine, butter
sushi, sashimi, nigiri, poke, ceviche, crudo, tiradito, escabeche, brandade, meuniere,
  california roll: fish
kedgeree, cullen skink, fish pie, coulibiac: fish, milk, egg
fish and chips: fish, wheat
minestrone, pasta e fagioli: pasta, celery, tomato, onion
french onion soup: onion, beef, bread, cheese
vichyssoise, cream soup: cream
potato salad, egg salad, russian salad, olivier salad, slaw, devilled egg: mayonnaise
ratatouille, caponata: aubergine, tomato, onion, bell pepper
mojito, margarita, martini, daiquiri, negroni, mimosa, bellini, caipirinha, pina colada,
  bloody mary, cosmopolitan, manhattan, julep, toddy, mai tai, moscow mule, gimlet, sidecar, glogg,
  gluhwein, flambe, kir: alcohol
rib, terrine: pork
wing, thigh, breast: chicken
cutlet, escalope, tenderloin, shank, loin: meat
brittle, nutty: nut
buttery: butter
eggy: egg
garlicky: garlic
lemony: lemon
adobo, patty, soup, stew, curry, salad, casserole, smoothie, taco, pilaf, pudding, dessert: -
`;

export const DISHES = BAKING + MAINS;
