import { type Food, foodNamed, keyOf } from "../vocabulary";
import { namesIn } from "./attribute";
import { DISHES } from "./tables/dishes";
import { MADE } from "./tables/made";
import { REGIONAL } from "./tables/regional";
import { LOOKALIKES, SOURCES } from "./tables/sources";
import { STAND_IN_WORDS } from "./tables/stand-ins";

/** A food of the vocabulary, or one that is known only for what is in it, such as a dish or a brand. */
export type Known = {
  id: string;
  names: string[];
  food?: Food;
  /** Its own row in the tables, if it has one. */
  madeWith?: string[];
  /** Something that a recipe makes, more often than something that it lists. */
  isDish: boolean;
};

type Lexicon = { byKey: Map<string, Known>; byFood: Map<Food, Known> };

const knownFood = ({ byFood }: Lexicon, food: Food): Known => {
  const known = byFood.get(food) ?? { id: food.id, names: food.names, food, isDish: false };
  byFood.set(food, known);
  return known;
};

const find = (lexicon: Lexicon, key: string): Known | undefined => {
  const food = foodNamed([key]);
  return food ? knownFood(lexicon, food) : lexicon.byKey.get(key);
};

/**
 * Reads rows of what foods are usually made with. A later row for a food replaces an earlier one.
 *
 *     almond, walnut: #tree nuts     the foods are this content in themselves
 *     pesto: pine nut, parmesan      it has all that those have
 *     satay/sate: peanut             two names for a food that the vocabulary lacks
 *     stock cube: celery, ?          makers differ, so it may have more
 *     nutmeg: -                      nothing, whatever it sounds like
 */
const readTables = (): Lexicon => {
  const lexicon: Lexicon = { byKey: new Map(), byFood: new Map() };
  for (const table of [LOOKALIKES, STAND_IN_WORDS, DISHES, REGIONAL, MADE, SOURCES]) {
    for (const row of table.replaceAll(",\n", ",").trim().split("\n")) {
      const [entries = "", madeWith = ""] = row.split(": ");
      for (const entry of namesIn(entries)) {
        const names = entry.split("/");
        const keys = names.map(keyOf);
        const [id = ""] = keys;
        const known = find(lexicon, id) ?? { id, names, isDish: table === DISHES };
        known.madeWith = madeWith === "-" ? [] : namesIn(madeWith);
        for (const key of keys) lexicon.byKey.set(key, known);
      }
    }
  }
  return lexicon;
};

let lexicon: Lexicon | undefined;

const theLexicon = (): Lexicon => {
  lexicon ??= readTables();
  return lexicon;
};

/** What these respelled, singular words name, whatever their spacing. */
export const knownAs = (words: string[]): Known | undefined => find(theLexicon(), words.join(""));

/** The same for a name as the tables spell it, which must be in them. */
export const knownNamed = (name: string): Known => {
  const known = knownAs([keyOf(name)]);
  if (!known) throw new Error(`"${name}" is not in the food tables`);
  return known;
};

export const knownFor = (food: Food): Known => knownFood(theLexicon(), food);

/** Everything with a row of its own. */
export const allWithRows = (): Known[] => [...new Set(theLexicon().byKey.values())];
