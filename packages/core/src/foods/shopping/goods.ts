import { type Amount, findUnit } from "../../units";
import { foodAttribute } from "../attributes/attribute";
import { type Description, describeName, listedFood } from "../describe";
import { wordSet } from "../word-set";
import { isPlural, wordsOf } from "../words";
import { type Aisle, aisleOf } from "./aisles";
import { isStaple, keepsDays } from "./keeping";

const TINNED = wordSet("can canned jar jarred bottle pickled preserved");
const DRIED = wordSet("dried sundried freezedried dehydrated powdered powder candied instant tsp");
const LEFT_OVER = wordSet("cooked leftover");
const LEFTOVERS_KEEP_DAYS = 3;

/** Where a thing is found, and for how many days it keeps unless that is months. */
export type Goods = { aisle: Aisle; keeps?: number };

const driedAisle = (usual: Aisle, shelf: string): Aisle => {
  if (shelf === "herb") return "Herbs and spices";
  if (shelf === "fruit") return "Nuts and snacks";
  if (shelf === "pulse" || shelf === "vegetable") return "Pasta, rice and grains";
  return usual;
};

/** A food in the state that its words give it: frozen spinach is neither with the veg nor wilting. */
export const goodsOf = ({ food, traits }: Description, form: string): Goods => {
  const states = [...traits, ...form.split(" ")];
  const isIn = (set: ReadonlySet<string>): boolean => states.some((state) => set.has(state));
  if (states.includes("frozen")) return { aisle: "Frozen" };
  if (!food) return { aisle: isIn(TINNED) ? "Tins and jars" : "Other" };
  const aisle = aisleOf(food);
  if (isIn(TINNED)) return { aisle: food.shelf === "herb" ? "Herbs and spices" : "Tins and jars" };
  if (isIn(DRIED) || (food.shelf === "herb" && states.includes("ground"))) {
    // A teaspoon of garlic or of lemon zest is still bought with the vegetables.
    const isFresh = form === "tsp" && (food.shelf !== "herb" || traits.includes("fresh"));
    if (!isFresh) return { aisle: driedAisle(aisle, food.shelf) };
  }
  if (isIn(LEFT_OVER) && food.shelf !== "meat") return { aisle, keeps: LEFTOVERS_KEEP_DAYS };
  const keeps = keepsDays(food);
  if (keeps || !traits.includes("fresh")) return { aisle, keeps };
  if (food.shelf === "seafood") return { aisle: "Meat and fish", keeps: 2 };
  return food.shelf === "herb" || food.shelf === "vegetable"
    ? { aisle: "Fruit and veg", keeps: 7 }
    : { aisle };
};

/** Bought by the jar or the bunch, however little a recipe takes. */
export const isSeasoning = ({ food }: Description): boolean =>
  !food || isStaple(food) || food.shelf === "herb" || food.shelf === "pantry";

const NOT_FOR_EATING = wordSet(`
  dog cat pet bird fishing plant baby bath body face hand hair shaving sun dishwasher washing laundry
  cleaning engine motor essential massage epsom shea night eye foot nappy diaper lip
`);

/** Whether a name is plainly a food: "oat milk" is, and "bath salts" and "coconut shampoo" are not. */
export const isPlainlyFood = (name: string): boolean => {
  const { food } = describeName(name);
  if (!food || food.shelf === "tool") return false;
  if (listedFood(name) || aisleOf(food) === "Fruit and veg") return true;
  return !wordsOf(name).some((word) => NOT_FOR_EATING.has(word));
};

const SPOONS = wordSet("tsp tbsp dessertspoon pinch dash drop splash spoonful");

export const isSpoon = (unit: string | undefined): boolean =>
  SPOONS.has(findUnit(unit)?.name ?? "");

/** A teaspoon of thyme comes from the spice rack, and a bunch from the greengrocer. */
export const isFromSpiceRack = (name: string, unit: string | undefined): boolean => {
  if (unit === undefined || findUnit(unit)?.name !== "tsp") return false;
  const { food, traits } = describeName(name);
  return food?.shelf === "herb" && traits.length === 0;
};

/** A name, with what its amount implies: "1 chicken" is whole, and a bunch of thyme is fresh. */
export const describeAmountOf = (name: string, amount: Amount | undefined): Description => {
  const plain = describeName(name);
  if (!amount || plain.traits.length > 0) return plain;
  const shelf = plain.food?.shelf;
  if (shelf === "herb") {
    return amount.unit && !isSpoon(amount.unit) ? { ...plain, traits: ["fresh"] } : plain;
  }
  if (amount.unit) return plain;
  if (shelf !== "meat") return { ...plain, traits: ["whole"] };
  return listedFood(`whole ${name}`) ? describeName(`whole ${name}`) : plain;
};

const PEPPER = /^(?:(?:large|medium|small|fresh) )?pepper(s?)$/i;
/** By the teaspoon, these vegetables are spices. */
const SPICES = new Map([
  ["fennel", "fennel seeds"],
  ["red pepper", "ground red pepper"],
]);
const POURED = wordSet("l ml carton bottle");

/** What an amount makes of a name: two peppers are not pepper, and a litre of apple is juice. */
export const nameByAmount = (name: string, { quantity, unit }: Amount): string | undefined => {
  const pepper = PEPPER.exec(name);
  if (pepper && (pepper[1] || (quantity && !unit))) return `bell pepper${pepper[1]}`;
  const measure = findUnit(unit)?.name ?? "";
  if (measure === "tsp") return SPICES.get(name.toLowerCase());
  const isPoured = POURED.has(measure) && !isPlural(name);
  return isPoured && listedFood(`${name} juice`) ? `${name} juice` : undefined;
};

const soldAs = foodAttribute([
  ["eggs", "egg yolk, egg white, egg wash"],
  ["lemons", "lemon zest"],
  ["limes", "lime zest"],
  ["oranges", "orange zest"],
]);

/** What one buys for a part that no shop sells: eggs, for yolks. */
export const wholeSoldFor = (name: string): string | undefined => {
  const food = listedFood(name);
  return food && soldAs(food);
};
