/** What bought foods are usually made with. The notation is in ../lexicon.ts. */
const GRAINS = `
flour, self raising flour, wholemeal flour, cake flour, pastry flour, semolina, semolina flour,
  couscous, pearl couscous, wheat germ, wheat bran, matzo, matzo meal, farina, cream of wheat,
  fregola, moghrabieh, maftoul, dalia, trahana, wholemeal, wholewheat, graham flour, roux, rusk,
  floured, seitan, vital wheat gluten, mock duck: wheat
oat, oat bran, porridge, groat, ready brek: gluten, oat
malt, malted, malt extract, malt vinegar, maltose, brewers yeast, yeast extract, barley water,
  mugicha: barley
rye bread, pumpernickel, crispbread, ryvita, kvass: rye, wheat
pasta, noodle, cannelloni, vermicelli, somen, udon, soba, ramen, hokkien noodle, manicotti,
  radiatori, campanelle, mafaldine, strozzapreti, pici, bigoli, garganelli, pastina, stelline,
  acini di pepe, anelli, lumache, rotelle, tortiglioni, mezze maniche, malloreddus, pizzoccheri,
  fideo, fideua, seviyan, kishimen, kalguksu, misua, orzo, conchiglioni, macaroni, lasagne: wheat
egg pasta, egg noodle, fresh pasta, tagliatelle, pappardelle, tagliolini, spatzle, lokshen,
  wonton wrapper, wonton noodle, yakisoba noodle, lo mein noodle, chow mein noodle, gnocchi: wheat,
  egg
ravioli, tortelloni, agnolotti, cappelletti, mezzelune, pierogi, varenyky, gnudi: wheat, egg,
  cheese
tortellini: wheat, egg, cheese, pork
instant noodle, pot noodle: wheat, soya, ?
bread, breadcrumb, breaded, crumbed, crouton, bread roll, bun, bap, bagel, focaccia, breadstick,
  pizza base, pizza dough, sourdough starter, flatbread, tortilla, dumpling wrapper,
  spring roll wrapper, filo, kataifi, brik pastry, warka, pretzel, bao, mantou, crostini,
  bruschetta, melba toast, bloomer, batard, boule, ficelle, fougasse, bolillo, telera, hoagie,
  sub roll, kaiser roll, bialy, khobz, markook, sangak, barbari, taftan, pide, yufka, piadina,
  puri/poori, phulka, bhatura, pav, lefse, bannock, damper, farl, barm, stottie, taralli,
  pangrattato, migas, injera, cracker, saltine, water biscuit, cream cracker, matzo ball, pita chip,
  bagel chip, mandarin pancake, chinese pancake, strudel pastry, rye cracker, oyster cracker: wheat
burger bun, hot dog bun, simit, kaak, sesame bagel: wheat, sesame
naan, kulcha, paratha, soda bread, english muffin, crumpet, pikelet, milk bread, shokupan,
  garlic bread, ritz/ritz cracker, roti canai, parotta: wheat, butter, milk
brioche, brioche bun, croissant, pain au chocolat, pain aux raisins, danish pastry, panettone,
  pandoro, hot cross bun, teacake, cornbread, banana bread, cinnamon roll, concha, babka,
  kouign amann, choux, pate sucree, pate sablee, sweet pastry, yorkshire pudding, popover, blini,
  malt loaf, barmbrack, bara brith, kugelhopf: wheat, butter, egg, milk
challah, pandesal: wheat, egg
pastry, pastry case, pie shell, tart shell, tart case, vol au vent, pate brisee, rough puff,
  crescent roll: wheat, butter
corn tortilla, taco shell, tostada, tortilla chip, arepa, masa harina, cornstarch, polenta, grits,
  hominy, popcorn: corn
poppadom: lentil
cereal: wheat, ?
cornflake, rice krispie, frosted flake, coco pop, special k: barley
weetabix, bran flake, shredded wheat, shreddies, cheerio, all bran, grape nut: wheat, barley
granola, muesli, granola bar, cereal bar, energy bar, trail mix: oat, wheat, nut, honey, raisin
stuffing, stuffing mix, batter mix, tempura flour, bisquick, pancake mix, cake mix, brownie mix,
  shake n bake: wheat, ?
oatcake: oat
bombay mix, chevdo/chivda, namkeen: peanut, cashew, chickpea, ?
rice cracker, senbei: rice, soy sauce
prawn cracker, krupuk/kerupuk: prawn
crispy onion: onion, wheat
tenkasu, tempura, battered: wheat, egg
`;

const SWEETS = `
biscuit: wheat, butter, egg, ?
digestive, shortbread, gingersnap, graham cracker, wafer, vanilla wafer, rich tea, custard cream,
  bourbon biscuit, marie biscuit, petit beurre, hobnob, tim tam, ice cream cone, waffle cone,
  brandy snap, anzac biscuit, stroopwafel, fig roll, jammie dodger, animal cracker, alfajor: wheat,
  butter, ?
oreo, speculoos, cookie butter, lotus biscuit: wheat, soya
ladyfinger, trifle sponge, jaffa cake, fortune cookie, genoise, pavesini: wheat, egg
amaretti, macaron, ratafia, ricciarelli, calisson, dacquoise: almond, egg
macaroon: almond, coconut, egg
biscotti, cantucci/cantuccini, florentine, financier, friand, lebkuchen, stollen, tuile,
  polvoron: almond, wheat, egg, butter
marzipan, orgeat, persipan, almond extract, dragee, sugared almond, amlou: almond
frangipane, almond cream, creme damande: almond, butter, egg, wheat
praline, pralin, nougatine, croquant, krokant, chikki, nut roast, nut loaf: nut
nougat, turron, torrone: almond, pistachio, hazelnut, egg, honey
nutella, gianduja/gianduia, nocciolata, baci, kinder bueno, ferrero rocher/ferrero: hazelnut, milk,
  chocolate, soya
pistachio cream, hazelnut cream: milk, pistachio, hazelnut
snickers, reeses, butterfinger, peanut butter cup, baby ruth, payday: peanut, milk, chocolate, soya
toblerone, daim, almond joy, heath bar, skor: almond, milk, chocolate, soya
bamba, kuli kuli, pb2: peanut
kitkat, twix, malteser, whopper, mars bar, milky way, pocky: milk, wheat, barley, chocolate, soya
chocolate, chocolate chip, milk chocolate, white chocolate, white chocolate chip,
  drinking chocolate, chocolate milk, couverture, candy melt, smartie, crunchie, rolo, aero, galaxy,
  cadbury, hershey, lindt, mini egg, creme egg, chocolate egg, easter egg: milk, cocoa, soya,
  chocolate, ?
dark chocolate, unsweetened chocolate: cocoa, soya, ?
dark chocolate chip: dark chocolate
buttered: butter
ganache, chocolate truffle: cream, chocolate
caramel, toffee, butterscotch, fudge, dulce de leche, cajeta, manjar, buttercream, icing,
  brigadeiro: butter, milk, sugar
royal icing, meringue, meringue nest, meringue powder, marshmallow fluff/marshmallow creme: egg,
  sugar
marshmallow, jelly, gummy bear, gummy, wine gum, haribo, jelly baby, candy corn, aspic: gelatin,
  sugar
jelly bean, sprinkles, candy, fondant, food coloring, edible glitter: ?
redcurrant jelly, grape jelly, apple jelly, mint jelly, quince jelly, pepper jelly, cranberry jelly,
  grass jelly: sugar
licorice: wheat
halva, sesame snap, pasteli, gajak: sesame
baklava, kunafa/knafeh/kunefe, maamoul: pistachio, walnut, almond, wheat, butter, honey
turkish delight, mochi: sugar, ?
mincemeat: raisin, suet, almond, brandy
lemon curd, lime curd, orange curd, passion fruit curd, fruit curd: egg, butter, sugar
kaya: egg, coconut
custard, creme patissiere/pastry cream/creme pat, creme diplomat, eggnog, ice cream: milk, cream,
  egg, sugar
frozen yogurt, sherbet, cool whip, whipped topping, dream topping, angel delight,
  coffee creamer/creamer, coffee mate, milkshake, pudding mix, instant pudding, protein powder,
  margarine: milk
kulfi, thandai: milk, pistachio, almond
malted milk powder, horlicks, ovaltine, milo: milk, barley
custard powder: corn
dried apricot, dried fruit, sultana, mixed peel, glace cherry, maraschino cherry, dried mango,
  dried apple: #sulphites
`;

const SAUCES = `
soy sauce, sweet soy sauce, teriyaki sauce, teriyaki, black bean sauce, yellow bean sauce,
  sweet bean sauce, tianmianjiang, chunjang, doubanjiang, gochujang, doenjang, maggi seasoning,
  stir fry sauce, dumpling sauce, yakitori sauce, tare, unagi sauce, eel sauce,
  golden mountain sauce, seasoning sauce, tonkatsu sauce, katsu sauce, taucheo, ganjang: soya,
  wheat
hoisin, char siu sauce, ssamjang, bulgogi sauce, chu hou paste: soya, wheat, sesame, garlic
tamari, liquid aminos, tofu, tempeh, natto, yuba, textured vegetable protein, fermented black bean,
  fermented tofu, soy milk, soy flour, soy yogurt, soy cream, soy cheese, soy butter, soy protein,
  soy bean, soy nut, soy curl, soy chunk, soy oil, soy sausage, soy burger, soyrizo, lecithin,
  soy lecithin, okara, kinako, aburaage, inari, wowbutter, tofu puff: soya
miso: soya, barley
ponzu, mentsuyu, tsuyu, tentsuyu, okonomiyaki sauce, yakisoba sauce, takoyaki sauce: soy sauce,
  fish
dashi, hondashi: bonito flake
kombu dashi, shiitake dashi, mushroom dashi: kombu
furikake: sesame, fish, nori
fish sauce, garum, colatura, patis, nuoc cham, nam jim, prik nam pla, pla ra, budu, aekjeot,
  anchovy paste, gentlemans relish, patum peperium, anchoiade, bagna cauda: anchovy
worcestershire, lea and perrins, worcester: anchovy, barley, onion, garlic
oyster sauce: oyster, wheat, soya
xo sauce: scallop, prawn, ham, soy sauce
shacha sauce/sha cha: fish, prawn, soya, peanut
shrimp paste, terasi/trassi, kapi, bagoong, saeujeot, hae ko, balachaung, nam prik, nam prik pao,
  sambal belacan: prawn
curry paste: chilli, garlic, onion, ?
red curry paste, green curry paste, yellow curry paste, thai curry paste, tom yum paste,
  rendang paste: prawn, chilli, garlic, shallot, ?
massaman curry paste, panang curry paste, massaman paste, panang paste, pad thai sauce: prawn,
  fish sauce, peanut, chilli, garlic
laksa paste: prawn, candlenut, chilli, garlic
korma curry paste, korma sauce, pasanda paste: almond, cashew, cream, onion, garlic
curry roux, curry block, golden curry: wheat, soya, ?
kimchi: cabbage, fish sauce, prawn, chilli, garlic
satay sauce, bumbu kacang, pecel: peanut, soy sauce
chilli crisp, lao gan ma: chilli, soya, peanut, sesame
salsa macha: chilli, peanut, sesame, garlic
mole paste, mole, pipian: almond, peanut, sesame, chilli, chocolate, wheat
pesto: pine nut, cashew, parmesan, basil, garlic
red pesto, pesto rosso: pine nut, cashew, almond, parmesan, tomato, garlic
pistou: basil, garlic, parmesan
romesco, picada: almond, hazelnut, bread, bell pepper, tomato, garlic
muhammara, tarator, skordalia, salsa di noci, nogada, bazhe: walnut, bread, garlic
dukkah: hazelnut, almond, pistachio, sesame
suya spice, yaji: peanut, chilli
zaatar, gomasio, shichimi, everything bagel seasoning, til ladoo, tahini, sesame oil, goma dare: sesame
hummus: chickpea, tahini, garlic
baba ganoush, moutabal/mutabal: aubergine, tahini, garlic
falafel: chickpea, onion, garlic, ?
mayonnaise, kewpie, miracle whip, hellmanns, salad cream, tartar sauce, remoulade, gribiche,
  coleslaw, fry sauce, burger sauce, thousand island, marie rose, russian dressing, louis dressing,
  yum yum sauce, rouille: egg, mustard
aioli/alioli: egg, garlic, mustard
vegenaise/veganaise: soya, mustard
hollandaise, bearnaise, mousseline, choron, maltaise: egg, butter
caesar dressing, caesar, green goddess: egg, anchovy, parmesan, mustard, garlic
tonnato: tuna, anchovy, egg
ranch dressing, ranch, blue cheese dressing: buttermilk, egg, mustard, garlic
vinaigrette, french dressing, italian dressing: mustard, vinegar, ?
piccalilli, chow chow relish: mustard, wheat
amba, lime pickle, mango pickle, achar, panch phoron, pickling spice, curry powder, sambar powder,
  vadouvan, bread and butter pickle: mustard seed
old bay: celery, mustard seed
ketchup, cocktail sauce, bloody mary mix, v8: tomato, celery, vinegar
barbecue sauce, steak sauce: tomato, mustard, ?
brown sauce, branston pickle: barley, rye, tomato, onion
bechamel, veloute, soubise, parsley sauce, bread sauce, cream of mushroom soup,
  condensed soup: milk, butter, wheat
cream of mushroom soup: milk, butter, wheat, mushroom
cream of chicken soup: milk, butter, wheat, chicken
mornay, cheese sauce: milk, butter, wheat, cheese
alfredo, queso dip: cream, butter, parmesan
beurre blanc, vodka sauce, brandy butter, peppercorn sauce: butter, cream, alcohol
buffalo sauce: chilli, butter
horseradish sauce: horseradish, cream, egg, mustard
tzatziki, raita, cacik, mast o khiar: yogurt, cucumber, garlic
taramasalata: roe, bread
tapenade: olive, anchovy, caper
salsa verde: parsley, anchovy, caper, mustard, garlic
salsa, pico de gallo, pizza sauce, marinara, tomato sauce, enchilada sauce, arrabbiata, napoletana,
  sugo, pomodoro: tomato, onion, garlic
guacamole: avocado, onion, coriander, chilli
chimichurri, gremolata, persillade, toum, chermoula: parsley, garlic
harissa, zhoug, sambal, sriracha, peri peri sauce, sweet chilli sauce, adjika, adobo sauce: chilli,
  garlic
hot sauce, chilli flake, chilli powder, cayenne, gochugaru, aleppo pepper, chipotle, dried chilli,
  tajin, yuzu kosho: chilli
ajvar, pimento, piquillo, roasted red pepper: bell pepper
sofrito, mirepoix, holy trinity: onion, celery, carrot
passata, canned tomato, baked bean: tomato
duxelles: mushroom, shallot, butter
stock, stock cube, vegetable stock cube: celery, ?
chicken stock cube: chicken, stock cube
beef stock cube: beef, stock cube
fish stock cube: fish, stock cube
bone stock, consomme, demi glace, jus, bovril, oxo, dripping, suet, atora: beef
suet, atora: beef, wheat
gravy, gravy granule, bisto: meat, wheat, soya, ?
lard, manteca, strutto, schmalz: pork
schmaltz: chicken
chicken salt: salt, ?
poultry seasoning, adobo seasoning, tomato soup, steak seasoning, taco seasoning, fajita seasoning,
  barbecue rub, seasoning, spice mix, spice blend, rub, sauce, dressing, marinade, paste, dip,
  spread, topping, filling, condiment, relish, chutney, potato chip, french fry, hash brown, snack,
  asafoetida, plant milk, vegan butter, vegan cheese, shortening, cooking spray: ?
wine vinegar, red wine vinegar, white wine vinegar, champagne vinegar, sherry vinegar, balsamic,
  balsamic glaze, cider vinegar, verjuice: #sulphites
rice vinegar, white vinegar: -
black vinegar: wheat
clam juice, clamato: clam
refried bean: pinto bean, lard
quorn, mycoprotein: egg, barley
apple butter, pumpkin butter, coconut butter, coconut milk, coconut cream, creamed coconut,
  cream of coconut, coconut yogurt, coconut milk powder, condensed coconut milk,
  coconut condensed milk, coconut whipping cream: coconut
apple butter: apple
pumpkin butter: pumpkin
almond yogurt, almond cheese: almond
nut butter, nut meat: nut
sunbutter: sunflower seed
`;

const MEATS = `
sausage, sausage meat, black pudding, white pudding, hogs pudding, boudin, scrapple, saveloy,
  faggot, haslet: pork, wheat, #sulphites
smoked sausage, salami, pepperoni, nduja, soppressata, linguica, cotechino, liverwurst, bologna,
  spam, frankfurter, saucisson, salchichon, fuet, sobrasada, chourico, chistorra, butifarra,
  kabanos, cabanossi, knackwurst, bockwurst, wurst, mettwurst, landjager, cervelat, finocchiona,
  zampone, andouillette, brawn, head cheese, rillettes, charcuterie, cold cut, deli meat,
  lunch meat, salumi, sai ua, cha lua, pork floss, pork scratching/scratching, carnitas, pulled pork,
  baby back: pork
chorizo: pork, paprika, garlic
mortadella: pork, pistachio
lap cheong, char siu, chashu: pork, soy sauce
pate, liver parfait: pork, liver, butter
mince, burger, hamburger, burger patty, jerky, steak: beef
meatball, meatloaf, polpette, albondiga, frikadelle, rissole: beef, pork, breadcrumb, egg
kofta, merguez, doner, gyro, seekh: lamb, beef
boerewors: beef, pork
haggis: lamb, liver, suet, oat
chicken nugget, nugget, goujon, chicken kiev, chicken finger, popcorn chicken: chicken, wheat, egg,
  milk
drumette: chicken
crab stick, kamaboko, narutomaki, chikuwa, seafood stick: fish, crab, wheat, egg
fish finger, fish cake, fish ball, gefilte fish: fish, wheat, egg
scampi: langoustine, wheat
gyoza, wonton, dim sum, siu mai/shumai, jiaozi, mandu, momo, xiao long bao, pelmeni: wheat, pork,
  soy sauce, sesame
har gow: prawn, wheat
`;

export const MADE = [GRAINS, SWEETS, SAUCES, MEATS].join("");
