import { namesIn } from "../attributes/attribute";
import { findFoods, type Mention } from "../mentions";
import { endsText, phraseTable, rowFinder } from "./phrases";

/** What a dish cannot be made without, where its name does not say. Of "a/b", either will do. */
const ESSENTIALS: [dishes: string, foods: string][] = [
  [
    "omelet/omelette, frittata, quiche, souffle, benedict, scramble, egg foo yung, tamagoyaki, kuku",
    "egg/tofu/gram flour",
  ],
  [
    "shakshuka, menemen, huevos rancheros",
    "egg, tomato/canned tomato/passata/salsa/spinach/marinara",
  ],
  ["carbonara", "pasta/noodle/gnocchi, egg"],
  ["meringue, pavlova, macaron", "egg/egg white/aquafaba, sugar/icing sugar"],
  [
    "french toast, eggy bread, bread pudding, bread and butter pudding",
    "bread/brioche/challah/croissant/panettone",
  ],
  [
    "tiramisu",
    "coffee/instant coffee/espresso powder/matcha, mascarpone/cream cheese/ricotta/cream/cashew",
  ],
  ["cheesecake", "cream cheese/ricotta/mascarpone/quark/cottage cheese/cashew/tofu/yogurt"],
  ["panna cotta", "gelatin/agar"],
  ["custard, creme brulee/caramel, flan", "egg/custard powder/cornstarch"],
  [
    "curry, masala, korma, vindaloo",
    "curry powder/curry paste/garam masala/cumin/turmeric/ground coriander/chilli powder/cardamom/chilli/curry leaf/mustard seed",
  ],
  ["guacamole", "avocado"],
  ["hummus, falafel, chana masala?, chole", "chickpea/bean/broad bean/lentil"],
  [
    "risotto, paella, biryani, pilaf/pilau/pulao, congee, jambalaya, sushi, kedgeree, jollof, nasi goreng, bibimbap, arancini",
    "rice/sticky rice/wild rice/barley/orzo/quinoa/bulgur/farro/millet/freekeh/cauliflower",
  ],
  ["dal/dhal/daal/dahl, mujadara, sambar", "lentil/dal/split pea/mung bean/chickpea"],
  [
    "lasagna/lasagne, macaroni, cacio e pepe, aglio e olio, pastitsio",
    "pasta/noodle/gnocchi/courgette/aubergine",
  ],
  ["mac/macaroni and/n? cheese", "pasta/cauliflower, cheese/cashew/nutritional yeast"],
  ["pad thai, pad see ew, ramen, chow/lo mein, pho, laksa, yakisoba, japchae", "noodle/pasta"],
  [
    "gazpacho, caprese, marinara, arrabbiata, puttanesca, panzanella",
    "tomato/canned tomato/passata/tomato sauce/watermelon/cucumber",
  ],
  [
    "porridge, flapjack, granola, muesli, bircher",
    "oat/rice/millet/quinoa/buckwheat/polenta/flour/nut",
  ],
  ["coleslaw, sauerkraut, colcannon, okonomiyaki", "cabbage/napa cabbage/kale/coleslaw mix"],
  ["ratatouille, moussaka, baba ghanoush/ganoush, caponata, baingan bharta", "eggplant"],
  [
    "rosti, latke, hash brown, dauphinoise, aloo gobi?, cottage/shepherds pie, patatas bravas, colcannon",
    "potato/sweet potato/celeriac/cauliflower",
  ],
  [
    "brownie, ganache",
    "chocolate/white chocolate/cocoa/chocolate chip/unsweetened chocolate/nutella/cake mix",
  ],
  ["tzatziki, raita, lassi", "yogurt/kefir/buttermilk"],
  [
    "pancake, waffle, crepe",
    "flour/self raising flour/oat/egg/pancake mix/gram flour/rice/rice flour/buckwheat flour",
  ],
  [
    "taco, quesadilla, burrito, enchilada, fajita",
    "tortilla/taco shell/masa/flour/lettuce/flatbread/tostada",
  ],
  [
    "sandwich, toastie, bruschetta, crostini, panini",
    "bread/bread roll/burger bun/brioche/bagel/flatbread/croissant/focaccia/english muffin/flour",
  ],
  [
    "dumpling, gyoza, potsticker, wonton",
    "flour/self raising flour/dumpling wrapper/wonton wrapper/rice paper/rice flour/potato/pastry/gyoza/bread",
  ],
  [
    "crumble, cobbler",
    "flour/self raising flour/oat/ground almond/cake mix/breadcrumb/tofu, butter/margarine/vegan butter/oil/cream",
  ],
  ["greek salad", "tomato, cucumber, feta/tofu"],
  ["tabbouleh", "parsley"],
  ["borscht", "beetroot/sorrel"],
  ["toad in the hole", "sausage, flour/self raising flour, egg"],
];

/** What is bought as a rule, but is made from these when it is the dish itself. Any one will do. */
const HOME_MADE: [dishes: string, foods: string][] = [
  ["jerky, biltong, pastrami, corned beef, bresaola", "beef/venison/turkey"],
  ["gravlax, gravadlax, lox, smoked salmon", "salmon/trout"],
  [
    "bacon, ham, pancetta, sausage, chorizo, salami, pulled pork, carnita, pate",
    "pork/beef/chicken/turkey/lamb/liver/mince",
  ],
  [
    "meatball, burger, hamburger, patty, meatloaf, kofta/kofte/kefta",
    "mince/beef/pork/lamb/veal/chicken/turkey/sausage",
  ],
  ["fishcake, fish cake/finger/stick/ball", "fish/smoked salmon"],
  ["dal, dal makhani", "lentil/split pea"],
  ["pickle, gherkin", "cucumber"],
  ["kimchi, sauerkraut", "cabbage/napa cabbage/radish"],
  ["fry, hash brown, tater tot", "potato/sweet potato"],
];

/** Forms of a food that go by another name. */
const OTHER_FORMS: [food: string, forms: string][] = [
  ["tomato", "canned tomato/passata/marinara/tomato paste/tomato sauce/sundried tomato"],
  ["pork", "sausage/bacon/ham/gammon/chorizo/ground pork"],
  ["beef", "mince/oxtail/meatball"],
  ["chicken", "ground chicken/poussin"],
  ["apple", "applesauce/cider/apple juice"],
  ["corn", "cornmeal/polenta/masa harina"],
  ["chickpea", "gram flour"],
  ["sweet potato", "yam"],
  ["ginger", "ground ginger/ginger beer/mixed spice"],
  ["almond", "ground almond/marzipan/almond extract"],
  ["peanut", "peanut butter"],
  ["sesame", "sesame oil/tahini"],
  ["garlic", "garlic powder"],
  ["coconut", "coconut milk/coconut cream/desiccated coconut"],
  ["rice", "cauliflower rice/rice noodle/rice flour"],
];

const foodsOf = (choices: string): Mention[] => findFoods(choices.replaceAll("/", ", "));

/** Reads rows by the name that a text ends in: "jambalaya biscuits" are biscuits, and no jambalaya. */
const byEnding = (rows: [string, string][]): ((text: string) => Mention[][]) => {
  const find = rowFinder(rows);
  return (text) =>
    find(text)
      .filter(({ phrases }) => phrases.some((name) => endsText(text, name)))
      .flatMap(({ value }) => namesIn(value).map(foodsOf));
};

/** Each entry is a need of the dish, which any one of its foods meets. */
export const essentialsOf = byEnding(ESSENTIALS);

const sources = byEnding(HOME_MADE);
export const sourcesOf = (dish: string): Mention[] => sources(dish).flat();

const forms = byEnding(OTHER_FORMS);
export const otherFormsOf = (food: string): Mention[] => forms(food).flat();

const DISH_KINDS = {
  /** Holds a food's name, and need not hold the food. */
  figureOfSpeech: `chilli, chicken fried steak, steak fry/chip, wiener, mince pie, welsh rabbit, bombay duck,
    egg roll/cream, crabapple, crab apple, date night, texas/cowboy caviar, fish fragrant, duck fat, hot dog,
    beef tomato, oyster mushroom, monkey bread, tiger bread`,
  /** What "cauliflower steak" and "lentil meatballs" only look like. */
  likeness:
    "steak, rice, wing, bacon, lox, caviar, scallop, meatball, sausage, salami, mince, pulled pork, carnita, noodle, burger",
  /** It says nothing of the dish. */
  filler: "recipe, from scratch, at home, for two/one/four",
  /** Made for the food in its name, and not of it: steak seasoning, apple dip. */
  accompaniment:
    "seasoning, sauce, brine, syrup, rub, marinade, dressing, dip, glaze, gravy, spice mix/blend?, batter, stuffing",
  /** Made by the batch, whatever number of servings stands above it. */
  batch: `jam, jelly, marmalade, chutney, preserve, relish, cordial, syrup, rub, seasoning, spice mix/blend, extract,
    stock, broth, kimchi, sauerkraut, paste, powder, oil, frosting, icing, buttercream, fudge, granola, sauce`,
  /** Fills a tin, and feeds more than sit down to it. */
  baked:
    "cake, loaf, bread, cookie, biscuit, brownie, muffin, cupcake, bar, bun, roll, pie, tart, cheesecake, scone",
  /** Sweet, unless its name holds a savoury food. */
  sweet: `cake, cupcake, brownie, blondie, cookie, shortbread, flapjack, granola, crumble, cobbler, cheesecake, sponge,
    mousse, meringue, pavlova, trifle, tiramisu, fudge, sorbet, ice cream, panna cotta, rice pudding, fool, posset`,
  fromThePot:
    "soup, chowder, bisque, broth, stew, curry, dal/dhal/daal/dahl, porridge, tagine, goulash, chilli, congee",
  /** It readies a food that is cooked some other time. */
  preparation: "marinade, rub, brine, seasoning",
  set: "mousse, cheesecake, panna cotta, jelly, posset, tiramisu, sorbet, ice cream, granita, semifreddo, fudge",
  ovenDish:
    "bake, baked, gratin, pie, lasagna/lasagne, crumble, tart, quiche, dauphinoise, moussaka, granola",
  /** Its salt, sugar, soda or fat is poured away. */
  steeped: `brine, brined, cure, cured, pickle, pickled, preserved, fermented, gravlax, corned, confit, kimchi,
    sauerkraut, salt baked/crusted, pretzel, bagel, playdough`,
  deepFried: `fried, fry, fritter, tempura, doughnut, donut, falafel, pakora, bhaji, chip, katsu, schnitzel, churro,
    croquette, samosa, spring roll, battered, karaage, oil, confit`,
  fermented: "fermented, ferment, lacto, kimchi, sauerkraut, kraut, kvass",
  rawFlesh: `tartare, tartar, carpaccio, nayyeh, kitfo, mett, yukhoe, ceviche, sushi, sashimi, poke, crudo, gravlax,
    gravadlax, lox, cured, tiradito, aguachile, kinilaw, oyster, jerky, biltong, maki, nigiri`,
  rawEgg: `carbonara, mousse, tiramisu, mayonnaise, aioli, dressing, caesar, sour, fizz, flip, cocktail, eggnog, icing,
    frosting, ice cream, semifreddo, parfait, hollandaise, bearnaise, tartare, marzipan, gohan, sauce`,
  unbaked:
    "no bake/cook, nobake, raw, fridge, icebox, refrigerator, overnight oat, dough, pastry, crust, batter, starter, mix",
  /** Made some other way than its base. */
  otherMethod: `microwave, air fryer/fried, slow cooker, crockpot, crock pot, instant pot, pressure cooker, stovetop,
    skillet, steamed, fried, grilled, no yeast, yeast free, unleavened, flourless, quick, cheat, leftover, keto, instant`,
};

export type DishKind = keyof typeof DISH_KINDS;

export const findDishKind = phraseTable(DISH_KINDS);

/** Whether a title says so anywhere. */
export const dishSays = (title: string, kind: DishKind): boolean =>
  findDishKind(title, kind).length > 0;

/** Whether the dish itself is one: "apple dip" is a dip, but "dip and crackers" is not. */
export const dishIs = (dish: string, kind: DishKind): boolean =>
  findDishKind(dish, kind).some((name) => endsText(dish, name));
