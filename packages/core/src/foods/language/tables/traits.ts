import type { Shelf } from "../../tables";
import { wordSet } from "../../word-set";

/** Where a shelf's foods are usually sold so, the word is mild: dried oregano is oregano. */
export const USUAL_STATES: Partial<Record<Shelf, ReadonlySet<string>>> = {
  herb: wordSet("dried"),
  spice: wordSet("dried ground powdered"),
  pulse: wordSet("dried canned jarred cooked"),
  grain: wordSet("dried"),
  seafood: wordSet("canned wild"),
  nut: wordSet("roasted"),
};

const CUTS = "piece chunk slice strip cube half wedge round ring shaving";
/** Last words that name a piece of the food, not another food. Lime leaves are not limes. */
export const PIECES: Partial<Record<Shelf, ReadonlySet<string>>> = {
  herb: wordSet("leaf sprig stalk stem frond tip bunch root"),
  spice: wordSet("seed pod stick quill thread strand berry blade powder"),
  leaf: wordSet(`${CUTS} leaf head heart stalk bunch greens`),
  vegetable: wordSet(
    `${CUTS} floret spear stalk stick rib baton bulb head root cap flesh ribbon matchstick tip top white greens`,
  ),
  fruit: wordSet(`${CUTS} segment flesh pulp fruit cheek wheel quarter`),
  meat: wordSet(`${CUTS} fillet meat rasher link joint portion`),
  seafood: wordSet(`${CUTS} fillet steak loin meat tail portion tube side tentacle claw`),
  nut: wordSet("half piece kernel nut"),
  dairy: wordSet(`${CUTS} ball block stick crumble`),
  grain: wordSet("slice cube sheet loaf"),
  pantry: wordSet("piece chunk slice square bar block sheet"),
};
export const PIECES_OF_UNLISTED = wordSet(`${CUTS} leaf sprig stalk fillet floret`);

/** Words of different groups on one line rule each other out. */
export const OPPOSITES = [
  "dried ground powdered powder | frozen | canned jarred | fresh sprig leaf",
  "ground powdered powder | whole seed pod stick quill berry blade",
  "whole | fillet steak loin portion piece chunk slice ring wedge segment floret tail claw meat",
  "salted | unsalted nosalt",
  "fullfat | lowfat reducedfat nonfat fatfree",
  "raw uncooked | cooked",
  "smooth creamy | crunchy chunky",
].map((line) => line.split(" | ").map(wordSet));

/** An unknown word before one of these is likelier another plant than a brand: romero pepper. */
export const OFTEN_BORROWED = wordSet("pepper flour milk cream sugar egg chestnut");
/** These stay what they are whatever they are made from: damson jam is jam. */
export const ANY_FLAVOUR = wordSet(
  "jam marmalade chutney honey stock vinegar sausage mushroom pesto",
);

/** Things made from a food, and named after it. */
export const PRODUCTS = wordSet(`
  oil jam jelly preserve marmalade curd chutney stock broth milk juice zest flour sauce syrup vinegar
  extract essence paste butter puree powder liqueur brandy cordial tea soup yogurt yoghurt fat seed
  spice seasoning salt wine meal sausage burger meatball mince chop biscuit cookie cracker cake
  muffin bread bun roll pie
`);
/** Not raw, but as often a flavour as a food. */
export const FLAVOURS = wordSet("chocolate coffee vanilla caramel toffee cheese rice wheat");
