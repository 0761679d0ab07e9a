/**
 * What dishes are called, by the techniques that make them, likeliest first.
 *
 *     pasta + tomato     "pasta" is the dish, and "tomato" is said anywhere in the title
 *     chilli$            only as the last word: beef chilli, not chilli beef
 *     !microwave         decides the technique wherever it stands
 *     ?roast             decides it only when nothing else does
 *     none: meat loaf    sounds like a technique that it is not
 *     @softFruit         any food with that role
 */
export const DISH_NAMES = `
blended soup, chunky soup, noodle soup, broth: soup
blended soup: bisque, veloute, vichyssoise, potage, soup + creamy, soup + cream
chunky soup: hearty soup, minestrone, borscht, harira, ribollita, mulligatawny, scotch broth, pozole, caldo, sopa
chowder: chowder, cullen skink
broth: broth, consomme, soup + miso, soup + clear, soup + sour, egg drop soup, tom yum, tom kha, jjigae
noodle soup: noodle soup, soup + @noodle, ramen, pho, laksa
stew: stew, casserole, hotpot, hot pot, tagine, goulash, bourguignon, cassoulet, coq au vin, cacciatore, chasseur, fricassee,
  daube, osso buco, adobo$, gumbo, ratatouille, caponata, bouillabaisse, cioppino, stroganoff, paprikash, feijoada, birria,
  braise, ?braised, ?stewed, ?slow cooked, ?slow cooker, ?one pot
simmered mince, stew: chilli$, keema, picadillo, sloppy joe, mince$, one pot$, mapo tofu, ragu$, bolognese sauce
curry: curry, korma, masala, vindaloo, jalfrezi, madras, rogan josh, balti, bhuna, dhansak, rendang, massaman, saag, palak paneer,
  aloo gobi, butter chicken, makhani, rajma, chole, sabzi
dal: dal, sambar, khichdi, lentil curry, lentil stew
steamed shellfish: moule, mariniere, ?@shellfish
mash: mash, colcannon, champ, puree, ?mashed
pilaf: pilaf, pilau, pulao, plov, biryani, jollof, paella, jambalaya, kedgeree, arroz, mujadara, @rice$, rice and pea
risotto: risotto, orzotto
fried rice: fried @rice, nasi goreng, @rice + stir fry, @rice bowl, bibimbap, donburi
grain salad: @grain, tabbouleh, salad + @grain, salad + @rice, salad + @lentil, buddha bowl, grain bowl
porridge: porridge, oatmeal
soaked oats: overnight @oats, bircher, chia pudding, muesli
granola: granola
rice pudding: @rice pudding, kheer, arroz con leche
tossed pasta: @pasta, carbonara, aglio e olio, cacio e pepe, primavera, vongole
tomato pasta: @pasta + tomato, @pasta + @mince, @pasta + @sausage, @pasta + ragu, @pasta + meatball, bolognese, arrabbiata, puttanesca,
  amatriciana, marinara, pomodoro, alla norma
creamy pasta: @pasta + creamy, @pasta + cream, alfredo
pasta bake: @pasta bake, @pasta + baked, @pasta gratin, macaroni cheese, @pasta cheese, @pasta and cheese, mac and cheese, mac n cheese, @noodle casserole
layered bake: lasagne, moussaka, pastitsio, cannelloni, parmigiana
pasta salad: salad + @pasta, salad + @noodle
fried noodles: @noodle, stir fry + @noodle, pad thai, pad see ew, chow mein, lo mein, yakisoba, mee goreng, japchae, pancit, chow fun
dumplings: dumpling, gyoza, potsticker, wonton, momo, mandu, jiaozi
stir-fry: stir fry, stirfry, kung pao, teriyaki, bulgogi, sweet and sour, chop suey, pad kra pao, lomo saltado, larb, ?stir fried
pan-fried, saute: piccata, saltimbocca, meuniere, ?pan fried, ?seared, ?fried, ?glazed, ?blackened, ?skillet, ?@steak, ?@chop
saute, pan-fried: saute, ?sauteed, ?garlicky, ?wilted
crumbed: schnitzel, katsu, tonkatsu, milanese, goujon, nugget, fish finger, escalope, ?breaded, ?crumbed
battered: tempura, fish and chip, karaage, onion ring, ?battered, ?deep fried
burger: burger, patty, slider, rissole, falafel
meatballs: meatball, kofta, kofte, albondiga, polpette
potato cakes: fishcake, @fish cake, @tinnedFish cake, crab cake, potato cake, croquette, tikki
fritters: fritter, pakora, bhaji, latke, rosti, okonomiyaki, jeon, hash brown, pancake + @fritterVegetable
hash: hash, bubble and squeak
grill: skewer, kebab, souvlaki, satay, yakitori, tikka$, shawarma, tandoori, ?grilled, ?barbecue, ?jerk
tacos: taco, fajita, burrito, tostada
toasted sandwich: quesadilla, toastie, panini, melt, grilled cheese, croque monsieur
sandwich: sandwich, blt, sub, baguette$, bruschetta, crostini
wrap, tacos: wrap, pinwheel
omelette: omelette, omelet
frittata: frittata, spanish omelette, spanish tortilla, tortilla espanola, kuku, egg muffin
scramble: scramble, scrambled egg, bhurji, akuri
eggs in sauce: egg + poached in, skillet egg, baked egg, shakshuka, menemen, huevo ranchero, egg in purgatory
pancakes: pancake, waffle, pikelet, drop scone, hotcake, blini
crepes: crepe, pancake + thin
eggy bread: french toast, eggy bread, pain perdu
roast, traybake: ?roast, ?roasted
slow roast: pulled pork, pulled lamb, pulled beef, carnitas, pot roast, rib$, !slow roast, !slow roasted, brisket
traybake: traybake, tray bake, sheet pan, wedge, chip$, bake$, ?baked, en papillote
air-fried: !air fryer, !air fried, !airfryer
gratin: gratin, dauphinoise, boulangere, cauliflower cheese, scalloped potato
stuffed: !stuffed
baked whole: jacket potato, baked potato, baked sweet potato
topped pie: shepherd pie, cottage pie, fish pie, pie + mash, cumberland pie
pie, sweet tart: pie
pie: pasty, turnover, galette, strudel, wellington, empanada, samosa, sausage roll
savoury tart: quiche
savoury tart, sweet tart, pie: tart
baked batter: yorkshire pudding, toad in the hole, popover, dutch baby
salad: salad, slaw, coleslaw, panzanella, fattoush, caprese, salsa, pico de gallo, kachumber
dip: dip, hummus, guacamole, tzatziki, raita, baba ganoush, pate, spread
blended sauce: pesto$, chimichurri, salsa verde, tapenade, dressing, vinaigrette, gazpacho
pickle: pickle, ?pickled
smoothie: smoothie, lassi, milkshake, shake
drink: lemonade, limeade, cooler, punch, iced tea, agua fresca, cordial
yeast loaf: bread, bloomer, bread roll, dinner roll, bagel, white loaf, wholemeal loaf, sandwich loaf, bread loaf
yeast slab: focaccia, fougasse, ciabatta
pizza: pizza, calzone
sweet dough: bun, cinnamon roll, brioche, babka, challah
flatbread: flatbread, chapati, roti, naan, paratha, pita
quick bread: soda bread, damper, cornbread, corn bread
scones: scone, rock cake
loaf cake, eggless cake: loaf, loaf cake, pound cake, madeira cake, carrot cake, banana cake, gingerbread, parkin,
  banana bread, @softFruit bread, @bakingFruit bread, pumpkin bread, zucchini bread, courgette bread, tea bread
soaked cake, eggless cake: drizzle, cake + drizzle, loaf + drizzle, cake + syrup, revani
cake, loaf cake, eggless cake: cake, sponge, torte, gateau, sticky toffee pudding
muffins, eggless cake: muffin, cupcake, fairy cake
brownies, eggless cake: brownie, blondie
cookies, shortbread: cookie, biscuit, snickerdoodle
shortbread: shortbread, sable
oat bars: flapjack, @oats bar, granola bar
microwave sponge: cake + microwave, sponge + microwave, brownie + microwave, mug cake, mug brownie
crumble: crumble, crisp$, cobbler, betty
baked fruit: baked @bakingFruit$, baked @softFruit$, roasted @bakingFruit$, roast @bakingFruit$
stewed fruit: compote, poached @bakingFruit, stewed @bakingFruit, apple sauce, applesauce, coulis
jam: jam, marmalade, chutney
custard: custard, pudding, blancmange, creme patissiere
baked custard: custard + baked, creme brulee, creme caramel, flan, pot de creme, clafoutis
bread pudding: bread pudding, bread and butter pudding
curd: curd
whipped: fool, eton mess, syllabub, cranachan, parfait
mousse: mousse, chocolate pot
set cream: panna cotta, jelly
cheesecake: cheesecake
layered pudding: trifle, tiramisu
meringue: meringue, pavlova
none: garlic bread, onion soup, @sausage and mash, enchilada, meat loaf
frozen: ice cream, gelato, semifreddo, kulfi
`;
