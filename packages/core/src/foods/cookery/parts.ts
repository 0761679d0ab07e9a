import { foodAttribute, namesIn } from "../attributes/attribute";
import type { Food } from "../vocabulary";

/** A test for these foods and their kinds. A name after a minus is left out, with its own kinds. */
export const foodGroup = (list: string): ((food: Food | undefined) => boolean) => {
  const isIn = foodAttribute(
    namesIn(list).map((name) => [!name.startsWith("-"), name.replace(/^-/, "")]),
  );
  return (food) => food !== undefined && (isIn(food) ?? false);
};

const STOCK = "stock, stock cube";
const SALT = "salt, celery salt, garlic salt, onion salt, seasoned salt";
const OIL = "oil, cooking spray";
const FAT = `${OIL}, butter, margarine, vegan butter, lard, suet, shortening, dripping, duck fat, goose fat,
  schmaltz, bacon fat`;
const FLOUR = `flour, self raising flour, wholemeal flour, cake flour, pastry flour, rye flour, spelt flour,
  buckwheat flour, gluten free flour, chickpea flour, semolina flour, cake mix, pancake mix`;
const SWEETENER = `sugar, icing sugar, coconut sugar, palm sugar, jam sugar, jaggery, honey, molasses, sweetener,
  maple syrup, golden syrup, agave syrup, corn syrup, rice syrup, date syrup, condensed milk`;
const LIQUID = `@drink, -instant coffee, -espresso powder, -matcha, stock, milk, plant milk, goat milk,
  evaporated milk, buttermilk, kefir, cream, half and half, coconut milk, coconut cream, orange juice, passata,
  canned tomato, tomato sauce, marinara, enchilada sauce, tomato soup, cream of mushroom soup,
  cream of chicken soup, bechamel`;

/** The part that a food plays in a dish. */
const PARTS = {
  salt: SALT,
  /** So many good recipes leave these off the list that a step may take them for granted. */
  seasoning: "salt, pepper",
  oil: OIL,
  fat: FAT,
  flour: FLOUR,
  sweetener: SWEETENER,
  egg: "egg",
  stock: STOCK,
  yeast: "yeast, sourdough starter",
  bakingPowder: "baking powder",
  bakingSoda: "baking soda",
  raising:
    "baking powder, baking soda, self raising flour, cake mix, pancake mix, yeast, sourdough starter",
  /** Bought in place of flour and yeast. */
  readyDough:
    "pizza dough, pizza base, bread, bread roll, flatbread, tortilla, pastry, brioche, bagel",
  /** What a grain can be cooked in. */
  liquid: LIQUID,
  /** What wets flour. */
  moist: `${LIQUID}, ${FAT}, @dairy, -hard cheese, -powdered milk, @fruit, -dried fruit, -desiccated coconut,
    @vegetable, honey, maple syrup, golden syrup, agave syrup, molasses, apple sauce, pumpkin puree, nut butter,
    tahini, mayonnaise, aquafaba, sourdough starter, chocolate, nutella`,
  /** Its weight is not all liquid. */
  pulp: "passata, canned tomato, tomato sauce, marinara",
  /** Gives off liquid enough to cook in. */
  juicy: "tomato, yogurt, sour cream, creme fraiche, salsa, cucumber, melon, watermelon",
  sweet: `${SWEETENER}, chocolate, white chocolate, chocolate chip, white chocolate chip, nutella, jam, marmalade, caramel,
    dulce de leche, marzipan, date, dried fruit, banana, cake mix, ice cream, biscuit, marshmallow, icing`,
  /** It has no place in a pudding. */
  clashesWithSweet: `@meat, @seafood, onion, spring onion, shallot, leek, garlic, celery, cabbage, broccoli, cauliflower, kale,
    mushroom, bell pepper, aubergine, canned tomato, tomato paste, stock, stock cube, fish sauce, oyster sauce,
    worcestershire, mustard, ketchup, curry paste, pasta, olive, caper`,
  inASauce: "cornstarch, garlic, ginger, chilli, citrus, @drink",
  /** Drinks up what it is cooked in. */
  thirsty: "lentil, dal, split pea, oat, barley, polenta",
  drained: "pasta, potato, sweet potato",
  /** Fries in the fat that it gives off. */
  fatty:
    "bacon, pancetta, guanciale, chorizo, sausage, mince, duck, pork belly, halloumi, coconut milk, coconut cream, sesame oil, chilli oil",
  setting: "gelatin, agar",
  /** Softened in hot water, and not boiled. */
  steepedGrain: "couscous, bulgur, rice noodle, glass noodle",
  /** Sold cured or smoked, and still raw. */
  curedRaw: "bacon, gammon, ham hock",
  /** What a bake stands or falls by. */
  structure: `${FLOUR}, ${FAT}, -cooking spray, sugar, egg, milk, plant milk, buttermilk, yogurt, baking powder, baking soda,
    yeast, cocoa`,
  /** Poured away from a pickle, a cure or a confit. */
  steeping: `${SALT}, ${FAT}, sugar, vinegar, baking soda`,
  /** Taken to be cooked, unless a line or a step says that they are dried. */
  usuallyTinned: "@pulse, -lentil, -dal, -split pea, -mung bean",
  /** Made to look like meat or rice, and then named so. */
  imitates:
    "@pulse, cauliflower, tofu, tempeh, seitan, mushroom, cabbage, carrot, aubergine, courgette, jackfruit, chocolate",
  /** Shaped by the cook as often as bought. */
  shaped: "meatball, burger patty, fish cake, fish finger, fish ball, kofta",
  rice: "rice, sticky rice",
  /** Boiled in plenty of water and drained, unless the dish soaks the water up. */
  starch: `pasta, noodle, rice, sticky rice, wild rice, black rice, red rice, quinoa, barley, farro, freekeh,
    pearl couscous, ravioli, tortellini, gnocchi, -lasagne, -shirataki`,
  /** What a meal is built on. */
  main: `@meat, @seafood, @pulse, egg, tofu, tempeh, seitan, paneer, halloumi, quorn, pasta, noodle, rice, potato,
    sweet potato, -anchovy`,
  savoury: "@meat, @seafood, @pulse, @vegetable, @leaf, -ginger, pasta, noodle, tofu, stock",
  /** A dish named after one of these is made from it. Bread, jam or stock may be what it makes. */
  namesake: `@meat, @seafood, @vegetable, @leaf, @fruit, @pulse, @nut, @herb, rice, pasta, noodle, couscous,
    quinoa, bulgur, barley, gnocchi, oat, egg, tofu, tempeh, feta, halloumi, paneer, mozzarella, cheddar, miso,
    tahini, peanut butter`,
  /** No step makes these, whatever it says. */
  alwaysBought: `rice, pasta, noodle, oat, quinoa, couscous, ${FLOUR}, cornstarch, tapioca flour, potato starch,
    sugar, icing sugar, honey, oil, sesame oil, vinegar, miso, chocolate, cocoa, peanut butter, coconut milk,
    soy sauce, fish sauce, oyster sauce, worcestershire, hoisin, hot sauce, mustard, baking powder, baking soda,
    yeast, vanilla, almond extract, olive, caper, canned tomato, tomato paste`,
  /** Put together from other foods, as a sauce or a pastry is. */
  compound: "@grain, @pantry, chilli, dal, lemonade, coffee, tea, yogurt, crema",
  /** Drawn from whatever is simmered. */
  givenOff: "bacon fat, duck fat, goose fat, schmaltz, dripping, egg wash",
  /** Often wanted twice in one recipe, as for a filling and its topping. */
  usedTwice: `${FAT}, ${FLOUR}, ${SWEETENER}, @dairy, chocolate, vanilla`,
  /** Elsewhere one thing goes by many names, but carrots and onions are plainly two foods. */
  plainlyNamed: "@vegetable, @fruit, @herb, @nut, egg",
  /** Sour enough to make a preserve safe. */
  acid: "vinegar, lemon, lime, citric acid, verjuice, tamarind",
  /** Botulism grows in these wherever there is no air. */
  lowAcid: "@vegetable, @leaf, @herb, @pulse, @meat, @seafood, -dried chilli, -tomato, egg, stock",
  /** Raw or barely simmered, their lectin poisons. */
  toxicBean: "bean, broad bean, soybean, -mung bean, -adzuki",
  poisonLeaved: "rhubarb",
  /** A tool that gives heat. */
  cooker: `oven, hob, grill, barbecue grill, microwave, toaster, toaster oven, slow cooker, pressure cooker,
    rice cooker, air fryer, deep fryer, smoker, sous vide, waffle iron, sandwich press, steamer, griddle,
    bread machine`,
  /** It cooks to a clock of its own. */
  ownClock: "pressure cooker, rice cooker, microwave, sous vide, deep fryer, bread machine",
  /** "Roast" in one of these needs no oven. */
  notAnOven: `air fryer, slow cooker, pressure cooker, microwave, bread machine, waffle iron, barbecue grill,
    smoker, steamer`,
  oven: "oven, toaster oven",
  slowCooker: "slow cooker",
  metal: "foil",
};

export type CookingPart = keyof typeof PARTS;

export const ALL_PARTS = Object.keys(PARTS) as CookingPart[];

const GROUPS = new Map(ALL_PARTS.map((part) => [part, foodGroup(PARTS[part])]));

export const playsPart = (food: Food | undefined, part: CookingPart): boolean =>
  GROUPS.get(part)?.(food) ?? false;
