import { type AttributeRow, foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";

/** Stops a part or a kind from inheriting a weight that is not its own. */
const UNKNOWN = 0;

/** Grams in one. For a part, such as juice, it is what one of the whole gives. */
const ONE: AttributeRow<number>[] = [
  [0.2, "bay leaf, clove, cardamom, curry leaf, makrut lime leaf, juniper, peppercorn"],
  [1, "star anise, almond, hazelnut, cashew, pistachio, peanut, blueberry, caper, dried chilli"],
  [3, "cinnamon, vanilla pod, lime zest, olive, raspberry, pecan, walnut, tea, anchovy, nori"],
  [
    5,
    "nutmeg, lemon zest, grape, blackberry, cherry, green bean, mangetout, sugar snap, birds eye chilli",
  ],
  [8, "orange zest, prune, dried apricot, date, marshmallow, okra, cracker, amaretti, ladyfinger"],
  [
    10,
    `stock cube, quail egg, chestnut, kumquat, habanero, scotch bonnet, oreo, pearl onion, wonton wrapper,
    rice paper, poppadom`,
  ],
  [
    15,
    `chilli, spring onion, cherry tomato, grape tomato, strawberry, radish, brussels sprout, prawn, clam,
    biscuit, cured ham, lemongrass, asparagus`,
  ],
  [18, "egg yolk, mushroom, medjool, mussel, lychee"],
  [25, "bacon, ham, scallop, meatball, fish finger, pickle, passion fruit, chipolata"],
  [35, "lime juice, egg white, shallot, apricot, corn tortilla, mandarin juice"],
  [45, "garlic, new potato, fig, celery, tortilla, frankfurter, tomatillo, ginger, crumpet"],
  [
    55,
    "lemon juice, egg, sausage, bread roll, burger bun, hot dog bun, brioche bun, english muffin, croissant, pita",
  ],
  [65, "lime, plum, kiwi, mandarin, oyster, sardine, plum tomato"],
  [80, "orange juice, carrot, portobello, chicken wing, bagel, flatbread, persian cucumber"],
  [100, "lemon, tomato, pomegranate seed, chicken drumstick, bok choy, endive, burger patty"],
  [
    120,
    "banana, beetroot, parsnip, turnip, chicken thigh, mozzarella, burrata, little gem, lamb chop",
  ],
  [140, "@seafood, onion, peach, nectarine, persimmon, naan, poblano"],
  [
    160,
    `potato, apple, pear, bell pepper, avocado, orange, leek, chicken breast, corn on the cob, pork chop,
    grapefruit juice`,
  ],
  [
    200,
    "courgette, sweet potato, steak, duck breast, duck leg, chicken leg, chorizo, feta, halloumi",
  ],
  [
    250,
    "fennel, baking potato, cooking apple, plantain, beef tomato, baguette, ciabatta, radicchio",
  ],
  [300, "aubergine, cucumber, mango, pomegranate, grapefruit, broccoli, artichoke, kohlrabi, tofu"],
  [400, "lettuce, lamb shank, pork tenderloin, daikon, papaya, lobster"],
  [500, "stock, chicken stock, vegetable stock, beef stock, fish stock"],
  // What no one counts but by the pack: "spaghetti x3".
  [200, "butter, cream, cream cheese"],
  [400, "canned tomato, coconut milk, baked bean, passata"],
  [500, "long pasta, rice, oat, flour, milk, plant milk"],
  [600, "cauliflower, celeriac, swede, bread, romanesco, coconut"],
  [900, "cabbage, napa cabbage, winter squash, pineapple, melon, marrow"],
  [1500, "chicken, duck, pumpkin, rabbit, lamb shoulder"],
  [2000, "lamb leg, pork shoulder, watermelon"],
  [
    UNKNOWN,
    "mince, liver, cooked chicken, chicken tender, toast, fresh breadcrumb, celery leaf, fennel frond",
  ],
];

/** Grams in a cup of 237 ml, as the food is usually measured: chopped, grated or poured. */
const CUP: AttributeRow<number>[] = [
  [30, "@herb, @leaf, cornflake, popcorn, seaweed, rice krispie"],
  [
    60,
    "panko, fresh breadcrumb, marshmallow, crouton, instant coffee, tea, coconut flake, nutritional yeast",
  ],
  [
    85,
    `oat, cocoa, mushroom, cabbage, napa cabbage, broccoli, leek, aubergine, desiccated coconut, coffee,
    flaked almond, chilli flake, noodle`,
  ],
  [
    100,
    `pasta, cereal, parmesan, pecorino, grana padano, ground almond, walnut, pecan, spring onion, cauliflower,
    celery, bean sprout, lemon zest, lime zest, orange zest, biscuit`,
  ],
  [115, "@spice, cheese, breadcrumb, icing sugar, apple, rye flour, chickpea flour, powdered milk"],
  [
    125,
    "flour, self raising flour, wholemeal flour, cake flour, spelt flour, cornstarch, carrot, courgette",
  ],
  [140, "@nut, @meat, @seafood, berry, feta, olive, caper, yeast, gelatin"],
  [155, "@vegetable, @fruit, polenta, rice flour"],
  [
    170,
    "chocolate, chocolate chip, white chocolate, white chocolate chip, couscous, quinoa, bulgur, semolina",
  ],
  [190, "@pulse, rice, sticky rice, wild rice, barley, farro, millet, orzo, baking powder"],
  [205, "sugar, coconut sugar, lard, shortening"],
  [220, "oil, sesame oil, butter, margarine, vegan butter, mince, mayonnaise, baking soda"],
  [
    245,
    `@dairy, @drink, @pantry, cream cheese, lemon juice, lime juice, orange juice, grapefruit juice,
    mandarin juice, stock, chicken stock, vegetable stock, beef stock, fish stock`,
  ],
  [280, "salt, miso, tomato paste"],
  [
    330,
    "honey, maple syrup, golden syrup, agave syrup, corn syrup, molasses, jam, marmalade, condensed milk",
  ],
];

/** Grams in a small pack of it, where the label is not given. */
const PACK: AttributeRow<number>[] = [
  [1, "saffron"],
  [7, "yeast, gelatin"],
  [20, "@herb, seaweed"],
  [35, "@spice, vanilla, almond extract, food coloring, anchovy"],
  [
    100,
    "rocket, watercress, salad leaf, @nut, chocolate, stock cube, cured ham, smoked salmon, baking powder, baking soda, caper",
  ],
  [
    150,
    "@leaf, spinach, @dairy, @seafood, berry, ham, hot sauce, tomato paste, soy sauce, fish sauce, cocoa, mustard",
  ],
  [250, "@vegetable, @fruit, @meat, @pantry, @grain, @drink, butter, margarine, salt, cream"],
  [330, "egg, beer, tofu, pastry, vinegar, honey"],
  [
    400,
    "@pulse, canned tomato, coconut milk, baked bean, condensed milk, evaporated milk, mince, bread",
  ],
  [
    500,
    "pasta, rice, oat, flour, self raising flour, sugar, oil, passata, stock, milk, onion, carrot, apple",
  ],
  [750, "wine, sparkling wine, potato"],
  [1000, "plant milk, orange juice, apple juice"],
];

const BY_UNIT: Record<string, AttributeRow<number>[]> = {
  clove: [[4, "garlic"]],
  stick: [
    [113, "butter, margarine"],
    [45, "celery, rhubarb"],
    [15, "lemongrass"],
    [3, "cinnamon"],
  ],
  slice: [
    [35, "@grain"],
    [20, "@meat, @dairy, @seafood, @vegetable"],
    [10, "@fruit, salami, pepperoni, chorizo, ginger"],
  ],
  bunch: [
    [30, "@herb"],
    [100, "spring onion, watercress, rocket"],
    [250, "@leaf, @vegetable, @fruit"],
  ],
  head: [[450, "celery"]],
  sprig: [[1, "@herb"]],
  leaf: [
    [0.3, "@herb"],
    [15, "@leaf"],
    [2, "gelatin"],
  ],
  sheet: [
    [20, "pasta, filo"],
    [280, "pastry"],
    [2, "gelatin, seaweed"],
  ],
  handful: [
    [12, "@herb"],
    [30, "@leaf, @nut, @dairy, @grain, @pantry"],
    [70, "@vegetable, @fruit, @pulse"],
  ],
  knob: [[20, "@dairy, ginger, galangal"]],
  thumb: [[20, "ginger, galangal, turmeric root"]],
  cm: [[6, "ginger, galangal, turmeric root, cinnamon"]],
};

/** Units that weigh about the same whatever they hold. */
const ANY_FOOD = new Map(
  Object.entries({
    pinch: 0.4,
    drop: 0.1,
    dash: 1,
    splash: 15,
    spoonful: 15,
    dollop: 25,
    shot: 35,
  }),
);

const weightsOf = (rows: AttributeRow<number>[]): ((food: Food) => number | undefined) => {
  const read = foodAttribute(rows);
  return (food) => read(food) || undefined;
};

export const gramsInOne = weightsOf(ONE);
export const gramsInCup = weightsOf(CUP);
export const gramsInPack = weightsOf(PACK);

const pieces = new Map(Object.entries(BY_UNIT).map(([unit, rows]) => [unit, weightsOf(rows)]));

/** Grams in one clove, slice or bunch. */
export const gramsInPiece = (food: Food, unit: string): number | undefined =>
  ANY_FOOD.get(unit) ?? pieces.get(unit)?.(food);
