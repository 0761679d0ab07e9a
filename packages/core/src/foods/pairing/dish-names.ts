/**
 * What dishes are called, by the techniques that make them, likeliest first.
 *
 *     pasta + tomato     "pasta" is the dish, and "tomato" is said anywhere in the title
 *     chilli$            only as the last word: beef chilli, not chilli beef
 *     !microwave         decides the technique wherever it stands
 *     ?roast             decides it only when nothing else does
 *     ~@greens$          and this only when not even one of those does
 *     none: souffle      sounds like a technique that it is not
 *     @softFruit         any food with that role
 */
export const DISH_NAMES = `
blended soup, chunky soup, pulse soup, noodle soup, broth, chowder: soup
blended soup: potage
pulse soup: soup + @lentil
roast soup: soup + roasted, soup + roast
chunky soup: hearty soup, caldo, sopa, soup + chunky
cold soup: soup + chilled, soup + cold
chowder: chowder
broth: broth, consomme, soup + clear, soup + sour
noodle soup: noodle soup, soup + @noodle
rice soup: congee, jook, arroz caldo
stew: stew, casserole, hotpot, hot pot, daube, ?stewed, ?slow cooked, ?one pot
stew with dumplings: and dumpling, !stew + dumpling, !casserole + dumpling
wine braise: shank$, short rib$, oxtail$, cheek$, ?@stewingMeat + red wine
steamed fish: steamed @fish
poached: poached @fish, poached @poultry
braise, stew: braise, provencal$, ?braised
slow cooker: !slow cooker + stew, !slow cooker + casserole, !slow cooker + chilli, !slow cooker + curry, ?slow cooker, ?crockpot
simmered mince, stew: mince$, one pot$
pressure cooker: !pressure cooker + stew, !instant pot + stew
slow cooker joint: !slow cooker + brisket, !slow cooker + roast
simmered beans: ?@bean$
curry: curry, masala, bhuna, dhansak, dopiaza
coconut curry, curry: curry + coconut, curry + goan, curry + kerala, curry + keralan, curry + sri lankan
dry curry: sabzi, bharta
dal: dal, sambar, khichdi, lentil curry, lentil stew
steamed shellfish: ?@shellfish
mash: mash, puree, ?mashed
boiled: steamed @quickVegetable$, steamed @greens$, boiled @quickVegetable$, buttered @quickVegetable$, buttered @greens$
white sauce: white sauce, bechamel, parsley sauce
pilaf: pilaf, pilau, pulao, plov, arroz, @rice$
steamed rice: steamed @rice$, boiled @rice$, plain @rice$, @citrus @rice$, @spice @rice$
sweet rice: sticky rice + @softFruit
rice balls: risotto ball
risotto: risotto, orzotto
fried rice: fried @rice, @rice + stir fry
rice bowl: @rice bowl, donburi
grain salad: @grain, salad + @grain, salad + @rice, buddha bowl, grain bowl
soaked grain: @fineGrain, salad + @fineGrain
porridge: porridge, oatmeal
soaked oats: overnight @oats, muesli
baked oats: baked @oats
granola: granola
rice pudding: @rice pudding
tossed pasta: @pasta
tomato pasta: @pasta + tomato, @pasta + @mince, @pasta + @sausage, @pasta + ragu, marinara, pomodoro
creamy pasta: @pasta + creamy, @pasta + cream
one-pot pasta: !one pot + @pasta, !one pan + @pasta, orzo$
gnocchi: gnocchi
gnocchi in sauce: gnocchi + tomato, gnocchi bake, gnocchi + baked
filled pasta: ravioli, agnolotti
pasta bake: @pasta bake, @pasta + baked, @pasta gratin, @pasta cheese, @pasta and cheese, @noodle casserole
pasta salad: salad + @pasta
dressed noodles: @noodle + cold
fried noodles: @noodle, stir fry + @noodle, chow fun
dumplings: dumpling, gyoza, potsticker, wonton, momo, mandu, jiaozi
stir-fry: stir fry, stirfry, ?stir fried
glazed: ?glazed, ?sticky, ?@poultry + honey, ?@fish + honey, ?@prawn + honey, ?@chop + honey, ?@fish + miso, ?@poultry + miso, ?@poultry + soy, ?@fish + soy, ?@tofu
pan sauce: !cream sauce + @poultry, !cream sauce + @chop, !cream sauce + @fish, ?@poultry + creamy, ?@chop + creamy, ?@fish + creamy,
  ?@prawn + creamy, ?@poultry + mushroom sauce, ?@chop + mushroom sauce, ?@steak + mushroom sauce, ?@chop + mustard sauce, ?creamed, ?@quickVegetable + creamy
pan-fried, saute: ?pan fried, ?seared, ?fried, ?blackened, ?skillet, ?@steak, ?@chop, ?@poultry, ?@fish, ?@prawn, ?@sausage
saute, pan-fried: saute, ?sauteed, ?garlicky, ?wilted, ~@greens$, ~@quickVegetable$
crumbed: schnitzel, katsu, milanese, goujon, nugget, escalope, ?breaded, ?crumbed
battered: tempura, ?@fish + chip, ?battered, ?deep fried
burger: burger, cheeseburger, hamburger, patty, slider, rissole
meatballs: meatball, albondiga, polpette
baked mince: meat loaf, meatloaf
potato cakes: fishcake, fish cake, @fish cake, @tinnedFish cake, crab cake, potato cake, croquette, tikki, @fish patty, @tinnedFish patty
fritters: fritter, jeon, pancake + @fritterVegetable, pancake + kimchi
hash: hash
grill: skewer, kebab, kabob
grilled whole, traybake: ?grilled, ?chargrilled, ?griddled, ?charred, ?broiled, ?barbecue, ?bbq, ?jerk
grilled cobs: !on the cob, corn cob, grilled corn$
grilled toast: cheese on toast
tacos: taco, tostada
burrito: burrito
rolled bake: enchilada
toasted sandwich: quesadilla
toastie: toastie, panini, melt, grilled cheese, sandwich + grilled cheese, sandwich + toasted
sandwich: sandwich, sub, baguette$
filled roll: hoagie, @steak sandwich
hot toast, topped toast: toast, crostini, tartine
wrap: wrap, pinwheel
rice paper rolls: summer roll, rice paper roll, fresh spring roll
omelette: omelette, omelet
frittata: frittata, kuku
baked egg cups: egg muffin, egg cup, egg bite, mini frittata
fried eggs: fried egg$, @cured and egg$
souffle: souffle + @meltingCheese, souffle + @crumblyCheese
scramble: scramble, scrambled egg, scrambled @tofu
poached eggs: poached egg
eggs in sauce: egg + poached in, skillet egg, baked egg, egg in purgatory
pancakes: pancake, pikelet, drop scone, hotcake, blini
waffles: waffle
crepes: crepe, pancake + thin
eggy bread: french toast, eggy bread, pain perdu
roast, traybake: roast$, roast dinner, ?roast, ?roasted, ~@joint$
slow roast: pulled lamb, pulled beef, !slow roast, !slow roasted, brisket
traybake: traybake, tray bake, sheet pan, bake$, ?baked, en papillote, ?@bonyPoultry, ~@root$, ~@roastingVegetable$
sticky bake: wing$
oven chips: wedge, chip$, fry$
air-fried: !air fryer, !air fried, !airfryer
air-fried chips: !air fryer + wedge, !air fryer + chip, !air fryer + fry
gratin: gratin, @roastingVegetable cheese$, @quickVegetable cheese$
stuffed: !stuffed
glazed joint: glazed ham$, glazed gammon$, roast ham$, baked ham$, roast gammon$
baked cheese: baked @meltingCheese$, baked @crumblyCheese$, baked @softCheese$
fanned roast: !hasselback
slow loaf: !no knead + bread, !no knead + loaf
unbaked dough: pizza dough, pizza base
open burrito: burrito bowl, taco bowl
baked whole: jacket potato, baked potato, baked sweet potato
topped pie: pie + mash
pie, sweet tart: pie
parcels: hand pie
pastry parcel: en croute, turnover
open tart: galette, tart + puff
savoury tart: quiche
open tart, savoury tart, sweet tart: tart
baked batter: yorkshire pudding, popover, dutch baby
salad: salad
roast salad: salad + roasted, salad + roast, salad + beetroot, salad + squash, salad + sweet potato, salad + aubergine
bound salad: @poultry mayonnaise, @poultry mayo
slaw: slaw, remoulade
fruit salad: fruit salad
dip: dip, pate, spread
stirred dip: dip + yoghurt, dip + yogurt
blended sauce: dressing
pickle: pickle, ?pickled
chutney: chutney, relish
smoothie: smoothie, lassi, milkshake, shake
drink: cooler, punch, iced tea, agua fresca, cordial
yeast loaf: bread, bloomer, white loaf, sandwich loaf, bread loaf
yeast rolls: bread roll, dinner roll, bap, burger bun
yeast slab: fougasse, ciabatta
pizza: pizza
folded pizza: calzone, stromboli
fried dough: doughnut, donut, beignet
sweet dough: bun, brioche, babka, challah
flatbread: flatbread, pita, pita bread
quick bread: soda bread, damper
scones: scone, rock cake, buttermilk biscuit
loaf cake, eggless cake: loaf, loaf cake, banana cake, banana bread, bread + banana, @softFruit bread, @bakingFruit bread,
  zucchini bread, courgette bread, tea bread, cake + @fritterVegetable
soaked cake, eggless cake: drizzle, cake + drizzle, loaf + drizzle, cake + syrup, revani
cake, loaf cake, eggless cake: cake, sponge, torte, gateau
filled cake, eggless cake: layer cake, sandwich cake, birthday cake
upturned cake: !upside down
flourless cake: !flourless + cake, !flourless + torte
upturned tart: tarte tatin, tatin
filo roll: strudel
twice baked: biscotti, cantucci
boiled cream: posset
caramel: caramel sauce$, toffee sauce$, butterscotch sauce$, salted caramel$
butter sauce: hollandaise$, hollandaise sauce$
muffins: muffin
iced cakes, eggless cake: cupcake, fairy cake
brownies: brownie
cookies, shortbread: cookie, biscuit
shortbread: shortbread, sable, shortbread cookie, shortbread biscuit
oat bars: flapjack, @oats bar, granola bar
topped bars: @citrus bar, @citrus square, @citrus slice
fridge cake: fridge cake
fudge: fudge$
microwave sponge: cake + microwave, sponge + microwave, mug cake
crumble: crumble, crisp$, betty
cobbler: cobbler
baked fruit: baked @bakingFruit$, baked @softFruit$, roasted @bakingFruit$, roast @bakingFruit$
stewed fruit: compote, poached @bakingFruit, stewed @bakingFruit, apple sauce, applesauce, cranberry sauce, coulis
jam: jam, marmalade
custard: custard, pudding, blancmange, creme patissiere
baked custard: custard + baked, creme caramel, flan, pot de creme
bread pudding: bread pudding, bread and butter pudding
curd: curd
whipped: fool, syllabub, parfait
mousse: mousse, chocolate pot
set cream: panna cotta, jelly
cheesecake: cheesecake
trifle: trifle
meringue: meringue
topped meringue: pavlova
frozen: ice cream, gelato, semifreddo, kulfi
water ice: sorbet, granita
none: souffle, ceviche, tartare, carpaccio, sushi, poke, gravlax, jerky, confit, stock, ?poached, ?steamed, ?smoked, ?cured
`;
