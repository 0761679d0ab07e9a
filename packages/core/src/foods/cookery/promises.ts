import { phraseFinder, rowFinder } from "./phrases";

/** A word that promises a taste, a texture or a way of cooking, and what in a recipe keeps the promise. */
const PROMISES: [words: string, keptBy: string][] = [
  [
    "tangy, tang, sour, sharp, zingy",
    "vinegar, vinaigrette, lemon, lime, tamarind, yoghurt, yogurt, feta, tomato, mustard, rhubarb",
  ],
  ["zesty, zest, citrusy, citrus", "lemon, lime, orange, grapefruit"],
  [
    "spicy, fiery, kick",
    "chilli, cayenne, jalapeno, harissa, sriracha, gochujang, curry, hot sauce, chorizo",
  ],
  ["smoky, smokiness", "smoked, chipotle, bacon, chorizo, charred"],
  [
    "creamy, creaminess",
    `cream, milk, creme fraiche, yoghurt, yogurt, mayonnaise, cheese, cheddar, mozzarella, ricotta, mascarpone,
    avocado, tahini, blend, mash, creamy`,
  ],
  ["cheesy", "cheese, cheddar, mozzarella, parmesan, gruyere, feta"],
  ["crispy, crisp", "crisp, crispy, air fryer, lettuce, cucumber, celery, radish"],
  ["runny, gooey, molten", "runny, gooey, molten"],
  ["caramelised, caramelized", "caramel, caramelised"],
  ["grilled, chargrilled, charred, barbecued", "grill, griddle, barbecue, charred"],
  ["roasted, baked", "oven, air fryer"],
  ["steamed", "steam, steamer"],
  ["poached", "poach"],
  ["toasted", "toast, toasted"],
  ["marinated", "marinate, marinade"],
  ["layer, layered", "layer"],
];

const findPromises = rowFinder(PROMISES.map(([words, keptBy]) => [words, phraseFinder(keptBy)]));

/** Whether a recipe's text bears out what is said of it: nothing is tangy without an acid. */
export const keepsPromises = (said: string, recipe: string): boolean =>
  findPromises(said).every(({ value: findKeepers }) => findKeepers(recipe).length > 0);
