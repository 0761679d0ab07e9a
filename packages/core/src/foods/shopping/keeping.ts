import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";
import { aisleOf } from "./aisles";

const MONTHS = Number.POSITIVE_INFINITY;

/** Days from the shop, kept where it usually is. They prompt a look, and are no safety advice. */
const days = foodAttribute<number>([
  [2, "@seafood, mince, liver, kidney, sweetbread, giblet, baguette, croissant, courgette flower"],
  [3, "chicken, turkey, duck, cooked chicken, bean sprout, alfalfa, pea shoot, whipped cream"],
  [
    4,
    `@meat, berry, fig, watercress, basil, ciabatta, focaccia, soda bread, guacamole, pico de gallo,
    raita, coleslaw, burrata, pizza dough`,
  ],
  [
    5,
    `@leaf, sausage, ham, pate, asparagus, avocado, banana, stone fruit, cherry, okra, samphire,
    corn on the cob, bread, bread roll, burger bun, hot dog bun, brioche bun, bagel, challah, cornbread,
    banana bread, english muffin, crumpet, flatbread, hummus, tzatziki, baba ganoush, custard, coleslaw mix`,
  ],
  [
    7,
    `@herb, @vegetable, @fruit, lettuce, kale, milk, goat milk, cream, half and half, ricotta, cottage cheese,
    mozzarella, brioche, smoked salmon, gravlax, kipper, fish cake, falafel, ravioli, tortellini, pastrami,
    mortadella, wonton wrapper, dumpling wrapper`,
  ],
  [
    10,
    `bacon, gammon, black pudding, frankfurter, turkey bacon, bell pepper, tomato, courgette, spring onion, leek,
    cauliflower, radish, fennel, brussels sprout, pear, grape, kiwi, passion fruit, buttermilk, mascarpone,
    clotted cream, pastry, orange juice, crab stick`,
  ],
  [
    14,
    `@dairy, thyme, rosemary, sage, lemongrass, curry leaf, makrut lime leaf, cabbage, napa cabbage, celery,
    chilli, kohlrabi, daikon, galangal, cured ham, smoked sausage, pancetta, tortilla, fresh yeast`,
  ],
  [
    21,
    `cheese, cream cheese, citrus, pomegranate, cranberry, carrot, parsnip, turnip, swede, celeriac, beetroot,
    sweet potato, yam, ginger, turmeric root, quail egg, plant milk, chorizo, guanciale, gnocchi`,
  ],
  [
    30,
    "egg, apple, quince, potato, onion, shallot, coconut, hard cheese, salami, pepperoni, nduja",
  ],
  [
    60,
    "butter, margarine, vegan butter, parmesan, pecorino, grana padano, halloumi, garlic, winter squash",
  ],
  [
    MONTHS,
    `@spice, @nut, @pulse, @grain, @pantry, @drink, @tool, bay leaf, oregano, marjoram, mixed herb,
    herbes de provence, bouquet garni, italian seasoning, lavender, fenugreek leaf, hibiscus, chamomile,
    dried chilli, chipotle, seaweed, wood ear, porcini, pea, edamame, corn, mixed vegetable, bamboo shoot,
    water chestnut, heart of palm, artichoke heart, horseradish, wasabi, corn husk, vine leaf, tamarind, date,
    dried fruit, goji berry, barberry, desiccated coconut, coconut flake, ackee, tuna, anchovy, sardine,
    salt cod, bonito flake, dried shrimp, squid ink, bottarga, fish finger, chicken nugget, spam, corned beef,
    jerky, biltong, lap cheong, clarified butter, evaporated milk, condensed milk, powdered milk, ice cream,
    sorbet, frozen yogurt, textured vegetable protein, yuba, century egg, breadcrumb`,
  ],
]);

/** How long a food keeps in its usual state. Undefined for one that keeps for months. */
export const keepsDays = (food: Food): number | undefined => {
  const found = days(food);
  return found === MONTHS ? undefined : found;
};

const staple = foodAttribute<boolean>([
  [
    true,
    `@spice, bay leaf, oregano, marjoram, mixed herb, herbes de provence, italian seasoning, dried chilli,
    oil, sesame oil, chilli oil, truffle oil, walnut oil, cooking spray, ghee, vinegar, balsamic glaze, flour,
    self raising flour, wholemeal flour, cornstarch, arrowroot, sugar, icing sugar, sweetener, honey,
    maple syrup, golden syrup, agave syrup, molasses, cocoa, baking powder, baking soda, cream of tartar,
    xanthan gum, yeast, yeast extract, nutritional yeast, vanilla extract, vanilla paste, almond extract,
    food coloring, rose water, stock cube, gravy granule, soy sauce, fish sauce, oyster sauce, hoisin,
    hot sauce, sweet chilli sauce, worcestershire, brown sauce, ketchup, mayonnaise, mustard, miso,
    tomato paste, harissa, gochujang, tahini, mirin, shaoxing, sesame seed, tea, coffee, instant coffee`,
  ],
  [
    false,
    "fresh yeast, turmeric root, chicken stock, vegetable stock, beef stock, fish stock, stock",
  ],
]);

/** Kept in the cupboard and used a little at a time, so that one dinner seldom finishes it. */
export const isStaple = (food: Food): boolean => staple(food) ?? false;

const packed = foodAttribute<boolean>([
  [
    true,
    `corn, baby corn, pea, bamboo shoot, water chestnut, heart of palm, artichoke heart, chipotle, piquillo,
    horseradish, wasabi, tamarind, ackee, tuna, anchovy, sardine, roe, salmon roe, caviar`,
  ],
]);

/** Produce and fish that comes in a tin or a jar without anyone saying so. */
export const isUsuallyPacked = (food: Food): boolean => packed(food) ?? false;

/** Whether a food serves as well from the freezer. Chicken does, and strawberries do not. */
export const freezesWell = (food: Food): boolean => aisleOf(food) !== "Fruit and veg";

/** What an empty kitchen offers to tick. */
export const COMMON_STAPLES =
  `salt, black pepper, olive oil, vegetable oil, plain flour, sugar, butter,
  eggs, milk, onions, garlic, rice, pasta, tinned tomatoes, stock cubes, soy sauce, vinegar, honey, mustard,
  baking powder, paprika, ground cumin, ground cinnamon, dried oregano, chilli flakes, saucepan,
  frying pan, baking tray, mixing bowl, knife, chopping board, oven`.split(/,\s+/);
