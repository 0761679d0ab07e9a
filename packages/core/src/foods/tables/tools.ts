import { wordSet } from "../word-set";

/** Too vague to list, but a name that ends in one is a tool: egg slicer, gravy boat. */
export const TOOL_ENDINGS = wordSet(`
  slicer cutter chopper shredder crusher stoner pitter corer opener squeezer beater grinder mill press
  maker machine cooker fryer roller scraper tester server stand rack tray dish plate platter board
  basket boat jug mug mold lid mat cloth brush scoop spoon fork pick set stone iron timer torch
`);

export const TOOLS = `
pan > frying _/skillet/fry _, sauce _, saute _
frying pan/skillet > cast iron _/cast iron pan, nonstick pan, omelet pan, crepe pan
pot > saucepan, stockpot/soup pot/pasta pot, dutch oven/casserole pot/cocotte/flameproof casserole
saucepan > milk pan
wok/kadai/karahi, griddle/griddle pan/grill pan, paella pan, tawa/comal, tagine/tagine pot, double boiler/bain marie
baking tray/baking sheet/sheet pan/cookie sheet/oven tray/rimmed baking sheet/sheet tray
baking dish/ovenproof dish/casserole dish/oven dish/gratin dish, pie dish/pie plate/pie tin/pie pan, ramekin
tin/pan: roasting _/roasting tray/roasting dish, loaf _/bread _, muffin _/cupcake _/muffin tray, baking _,
  tart _/flan _/quiche _, bundt _, swiss roll _/jelly roll _, brownie _
cake tin/cake pan > springform/springform tin/springform pan, sandwich tin, *round _, square _
bowl > *mixing _, salad _, serving _
knife > *chefs _/cooks _/kitchen _, paring _, bread _/serrated _, carving _, boning _, filleting _, cleaver, santoku
chopping board/cutting board, peeler/vegetable peeler/potato peeler, scissors/kitchen scissors/kitchen shears
grater > *box _/cheese _, microplane/zester
sieve/strainer/fine mesh sieve/fine mesh strainer/sifter/flour sifter, colander, chinois, salad spinner
whisk > *balloon _/wire _/hand _
mixer/electric mixer > stand mixer/food mixer/kitchenaid, hand mixer/electric whisk/electric beater/hand beater/electric hand whisk
blender > *jug _/stand _/liquidiser, stick _/immersion _/hand _
spatula > rubber _/silicone _, fish slice/turner/egg flip
palette knife/offset spatula, wooden spoon, slotted spoon, ladle, tongs, skimmer, masher/potato masher,
  ricer/potato ricer, rolling pin, pastry brush/basting brush, pastry cutter/pastry blender,
  cookie cutter/biscuit cutter, bench scraper/dough scraper, piping bag/pastry bag, piping nozzle/piping tip,
  wire rack/cooling rack, mortar and pestle/pestle and mortar/mortar/molcajete, mandoline, spiralizer,
  garlic press/garlic crusher, juicer/citrus juicer/lemon squeezer/reamer, can opener/tin opener, corkscrew,
  bottle opener, ice cream scoop, melon baller, apple corer, cherry pitter, meat mallet/meat tenderizer,
  pizza stone/baking stone, pizza cutter, pizza peel, banneton/proofing basket/proving basket, funnel,
  measuring cup/measuring jug, measuring spoon, scales/kitchen scales/weighing scales/digital scales,
  skewer, toothpick/cocktail stick, chopstick, cocktail shaker, sushi mat/bamboo mat, tortilla press,
  blowtorch/kitchen torch, food mill/mouli, nutcracker, baster, pudding basin, baking bean/pie weight,
  mason jar/jam jar/kilner jar, oven glove/oven mitt, ice cube tray, dough hook, egg timer/kitchen timer
thermometer > meat _/probe _/instant read _, sugar _/candy _/jam _
steamer > bamboo _, _ basket
oven, hob/stove/stovetop/cooktop, grill/broiler, barbecue grill/charcoal grill/gas grill,
  microwave/microwave oven, toaster, toaster oven, kettle, food processor, slow cooker/crock pot,
  pressure cooker/instant pot/multicooker, rice cooker, air fryer, deep fryer/deep fat fryer, smoker,
  sous vide/immersion circulator, waffle iron/waffle maker, sandwich press/panini press/toastie maker,
  bread machine/bread maker, ice cream maker/ice cream machine, pasta machine/pasta maker, dehydrator,
  spice grinder/coffee grinder, pepper mill/pepper grinder, meat grinder/mincer, moka pot,
  french press/cafetiere, coffee maker/coffee machine/espresso machine
baking paper/parchment paper/parchment/baking parchment/greaseproof paper, wax paper/waxed paper,
  foil/aluminum foil/tin foil/kitchen foil/alfoil, cling film/plastic wrap/cling wrap/glad wrap/saran wrap,
  kitchen paper/paper towel/kitchen roll, tea towel/dish towel/kitchen towel, muslin/cheesecloth,
  kitchen string/kitchen twine/butchers twine, muffin case/cupcake liner/paper case/cupcake case/muffin liner,
  freezer bag/zip lock bag/ziploc bag, baking mat/silicone mat/silpat
`;
