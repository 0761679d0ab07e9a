/** Foods that are an allergen or an animal in themselves. The notation is in ../lexicon.ts. */
export const SOURCES = `
almond, walnut, pecan, hazelnut, cashew, pistachio, macadamia, brazil nut, pine nut, chestnut,
  candlenut, ginkgo nut, tree nut, hickory nut, pili nut, beechnut, kemiri, badam, kaju, pista,
  akhrot, chironji/charoli, mandel, amande, noisette, nocciola, marcona, marron, pinon, baru nut,
  sacha inchi: #tree nuts
peanut, arachis, goober, cacahuete/cacahuate, moongphali/mungfali, beer nut: #peanuts
nut, mixed nut: almond, walnut, pecan, hazelnut, cashew, pistachio, macadamia, brazil nut, peanut,
  #tree nuts, #peanuts
sesame seed, benne/benne seed, gingelly, goma: #sesame
soybean, soya, edamame: #soya, soybean
lupin/lupine/lupini/lupin bean/lupini bean/tremoco/altramuz: #lupin
celery, celeriac, celery seed: #celery, celery
mustard seed, mustard powder, mustard greens, mustard cress, sarson, karashi: #mustard
mustard, kasundi, mostarda: #mustard, vinegar
sulphite/sulfite/metabisulphite/metabisulfite/sulphur dioxide/sulfur dioxide/campden tablet: #sulphites
gluten, barley, rye, triticale: #gluten
wheat, durum, spelt, farro, einkorn, kamut/khorasan, freekeh, bulgur, wheat berry,
  wheatgrass: #gluten, wheat

egg, duck egg, quail egg, century egg, salted duck egg, goose egg, hen egg, albumen/albumin,
  lysozyme, tamago, oeuf, huevo: #egg, egg
milk, cream, butter, yogurt, cheese, dairy, casein/caseinate, lactose, lactalbumin, whey,
  buttermilk, kefir, curd, quark, skyr, labneh, khoya, smetana, crema, creme, sour cream,
  creme fraiche, clotted cream, half and half, malai, kaymak, smen, niter kibbeh, makhan,
  chhena/chenna, ayran, doogh, chaas, filmjolk, amasi, kashk, jameed, matsoni, tvorog/twarog, leche,
  latte, beurre, panna, yog, froyo, yakult, elmlea, lurpak, kerrygold, lactaid,
  milkfat/butterfat: #milk
goat milk, sheep milk, buffalo milk, ewe milk, camel milk, evaporated milk, condensed milk,
  powdered milk: #milk, milk
goat cheese, sheep cheese, ewe cheese, buffalo mozzarella, fromage frais, ricotta, mascarpone,
  cottage cheese, paneer, burrata, ricotta salata, stracciatella, stracchino, robiola, caciocavallo,
  provola, montasio, piave, boursin, babybel, velveeta, dairylea, laughing cow, neufchatel,
  epoisses, morbier, munster, cantal, beaufort, mimolette, tomme, port salut, saint agur, chaource,
  crottin, brillat savarin, cambozola, appenzeller, tilsit, limburger, leerdammer, maasdam,
  caerphilly, cheshire, lancashire, red fox, yarg, cabrales, mahon, idiazabal, queso, panela cheese,
  asadero, requeson, catupiry, kasseri, graviera, mizithra, manouri, anari, akkawi, nabulsi,
  shanklish, sulguni, kashkaval, bryndza, oscypek, brunost/gjetost, fromage, formaggio, cacio,
  cheesy, cheese curd, cheez, chz: #milk, cheese
parmesan, grana padano, pecorino, gorgonzola, roquefort, gruyere, comte, manchego, vacherin,
  reblochon: #milk, #rennet, cheese
rennet: #rennet
honey, honeycomb, manuka, royal jelly, beeswax, bee pollen, propolis, honeyed: #honey, honey
gelatin: #gelatine, #pork
beef gelatin/bovine gelatin: #gelatine, #beef
isinglass, fish gelatin: #gelatine, #fish
carmine/cochineal, shellac, cricket, mealworm, grasshopper/chapulin, locust: #insects

meat, offal, liver, kidney, giblet, game meat, rabbit, hare, venison, elk, reindeer, kangaroo,
  horse meat, bison, goat, lamb, frog leg, alligator, crocodile, squirrel, camel, antelope, gosht,
  carne, blood, collagen: #meat, meat
mutton, hogget, agneau, cordero: #meat, meat, lamb
poultry, turkey, duck, goose, quail, pheasant, partridge, pigeon, guinea fowl, grouse, woodcock,
  snipe, mallard, ostrich, fowl, magret, canard, foie gras, gizzard: #meat, meat, poultry
chicken, poussin, capon, hen, cockerel, rooster, pollo, poulet, murgh, coq, ayam: #meat, meat,
  poultry, chicken
beef, veal, ox, oxtail, tripe, sweetbread, tri tip, bone marrow, bresaola, pastrami, corned beef,
  biltong, wagyu, entrecote, chateaubriand, tournedos, picanha, boeuf, vitello, pastirma/basturma,
  cecina, calf, sucuk: #beef, meat, beef
pork, pig, hog, swine, boar, suckling pig, bacon, ham, cured ham, gammon, pancetta, guanciale,
  salt pork, coppa, lardo, lomo, culatello, lonza, fatback, pig trotter, ham hock, pork crackling,
  crackling, porchetta, lechon, jambon, chitterling/chitlin, tasso, kassler, caul fat, rasher,
  sparerib, cerdo, porc, salo, tocino: #pork, meat, pork

fish, anchovy, whitebait, kipper, caviar, roe, tobiko, bottarga, grey mullet, pomfret, gurnard,
  rockfish, walleye, bluefish, smelt, milkfish, hilsa, marlin, black cod, bonito, bonito flake,
  mullet, megrim, huss, shark, dogfish, sturgeon, zander, tench, wahoo, cobia, amberjack, hamachi,
  pompano, roughy, lingcod, redfish, tilefish, croaker, shad, steelhead, sockeye, coho, chinook,
  skipjack, trevally, rohu, kingklip, snoek, barracuda, wrasse, pouting, bloater, buckling, rollmop,
  boquerones, brisling, sild, smokie, finnan haddie, stockfish, lutefisk, unagi, anago, maguro,
  masago, mentaiko, tarama, lumpfish, niboshi, ikan bilis, bombay duck, elver, lamprey, pescado,
  poisson, baccala, tonno, branzini: #fish, fish
smoked salmon, gravlax: #fish, salmon
prawn, crab, lobster, crayfish, langoustine, moreton bay bug, krill, crustacean, crawdad,
  marron crayfish, barnacle, gamba, crevette, camaron, ebi, jhinga, homard, dungeness: #crustaceans
mussel, clam, cockle, oyster, scallop, squid, octopus, cuttlefish, abalone, whelk, snail, conch,
  winkle, limpet, geoduck, paua, mollusc/mollusk, moule, pulpo, coquille, conpoy, sea urchin,
  sea cucumber, jellyfish: #molluscs
shellfish, fruits de mer, frutti di mare, marisco: #crustaceans, #molluscs, prawn, crab, mussel
seafood: #fish, #crustaceans, #molluscs, prawn, mussel, squid

wine, sparkling wine, sherry, port, madeira, marsala, vermouth, dessert wine, ginger wine, cider,
  perry, sangria, claret, beaujolais, bordeaux, barolo, zinfandel, tempranillo, sauternes, moscato,
  muscat, vin santo, chenin blanc, viognier, gewurztraminer, lambrusco, lillet, dubonnet, vino,
  vin: #alcohol, #sulphites
beer, shandy: #alcohol, barley
alcohol, booze, boozy, liquor, liqueur, rice wine, mirin, brandy, brandied, whisky, rum,
  orange liqueur, coffee liqueur, vodka, gin, sloe gin, tequila, mezcal, cachaca, pisco, soju,
  shochu, baijiu, grappa, kirsch, calvados, limoncello, campari, aperol, pastis, ouzo, raki, arak,
  sambuca, absinthe, schnapps, aquavit, pimms, creme de cassis, creme de menthe, creme de cacao,
  creme de mure, bitters, chartreuse, benedictine, drambuie, galliano, chambord, midori, amaro,
  fernet, slivovitz, eau de vie, umeshu, southern comfort, jack daniels, bacardi, jagermeister,
  maraschino liqueur, hard seltzer, moonshine: #alcohol
shaoxing: #alcohol, wheat
mead: #alcohol, honey
amaretto, disaronno, creme de noyaux: #alcohol, almond
frangelico: #alcohol, hazelnut
nocino: #alcohol, walnut
irish cream, cream liqueur, amarula, rumchata: #alcohol, cream
advocaat: #alcohol, egg
`;

/** Foods that only sound like another, or differ from the rest of their kind. */
export const LOOKALIKES = `
water chestnut, tiger nut, nutmeg, butternut squash, coconut, lotus seed, fox nut/makhana, corn nut,
  kola nut, chestnut mushroom, oyster mushroom, king oyster mushroom, maitake, chicken of the woods,
  lobster mushroom, beefsteak fungus, beef tomato, lambs lettuce, lambs quarter, butterhead,
  butter bean, kidney bean, cannellini, borlotti, custard apple, crab apple, honeydew, honeycrisp,
  honeysuckle, honeybush, honeynut squash, buttercup squash, blood orange, spaghetti squash,
  moringa, pigeon pea, toor dal, eggplant, breadfruit, cream of tartar, cream soda, cocoa butter,
  shea butter, buckwheat, ginger ale, ginger beer, root beer, coffee bean, vanilla pod, tonka bean,
  samphire, grape tomato, cherry tomato, plum tomato, banana shallot, banana pepper, grapefruit,
  pineapple, egg tomato, oyster plant, oyster leaf, duck potato, milk thistle, celtuce, locust bean,
  lemongrass, lemon balm, lemon verbena, lemon thyme, lemon myrtle, sugar snap, jicama, nigella,
  rose apple, physalis, jujube, jerusalem artichoke, sweet potato, pepper, white pepper, cayenne,
  tamarillo, bitter melon, winter melon, marrow, courgette, coconut meat, pudding rice, paella rice,
  risotto rice, sushi rice, curry leaf, vietnamese mint, sichuan pepper, salad leaf, water spinach,
  napa cabbage, mixed spice, pumpkin spice, apple pie spice, gingerbread spice, cauliflower rice,
  blue corn, swiss chard, chard, blue agave, crema di balsamico, pot liquor, cooking liquor,
  clam shell, lemon sole, cocoa, jam sugar, icing sugar, tapioca boba, liquid smoke, sorrel, borage,
  okra, rice paper, rice cake, shirataki, glass noodle, poha: -
lemon sole: fish
cherry tomato, plum tomato, grape tomato, beef tomato, egg tomato: tomato
chicken of the woods, lobster mushroom, beefsteak fungus: mushroom
bourbon vanilla: vanilla
rice bran oil, rice bran, flat rice noodle, rice milk: rice
gluten free flour, raisin, currant, prune, dried cranberry, dried fig, dried cherry, hemp milk,
  tandoori masala, fenugreek: -
scotch bonnet: chilli
olive oil: -
cream sherry: sherry
cream ale: ale
cream style corn: corn
manzanilla olive, nicoise olive: olive
pickled ginger: ginger
coleslaw mix: cabbage, carrot
sour cherry: cherry
oat milk: oat
almond milk, almond butter: almond
cashew milk, cashew butter: cashew
hazelnut milk, hazelnut butter: hazelnut
peanut butter: peanut
brown butter: butter
crab meat: crab
lobster meat: lobster
ribeye, stewing beef, ground beef, short rib: beef
lamb rump: lamb
prosciutto, black forest ham: ham
devon cream, devon custard: cream
pleasant, peasant, selfish, standoffish, unicorn, abundance, founder, special, tandoor, thermador, surgeon, wafer thin,
  hamper, nutshell, nutrition, buttercup, butterfly: -
`;
