import { type Bearing, descriptorNamed } from "./language/descriptors";
import type { Shelf } from "./tables";
import { type Food, foodNamed } from "./vocabulary";
import { wordSet } from "./word-set";

/** Where a shelf's foods are usually sold so, the word is mild: dried oregano is oregano. */
const USUAL_STATES: Partial<Record<Shelf, ReadonlySet<string>>> = {
  herb: wordSet("dried"),
  spice: wordSet("dried ground powdered"),
  pulse: wordSet("dried canned jarred cooked"),
  grain: wordSet("dried"),
  seafood: wordSet("canned wild"),
  nut: wordSet("roasted"),
};

const CUTS = "piece chunk slice strip cube half wedge round ring shaving";
/** Last words that name a piece of the food, not another food. Lime leaves are not limes. */
const PIECES: Partial<Record<Shelf, ReadonlySet<string>>> = {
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
const ANY_PIECE = new Set(Object.values(PIECES).flatMap((pieces) => [...pieces]));
const PIECES_OF_UNLISTED = wordSet(`${CUTS} leaf sprig stalk fillet floret`);

/** Words of different groups on one line rule each other out. */
const OPPOSITES = [
  "dried ground powdered powder | frozen | canned jarred | fresh sprig leaf",
  "ground powdered powder | whole seed pod stick quill berry blade",
  "whole | fillet steak loin portion piece chunk slice ring wedge segment floret tail claw meat",
  "salted | unsalted nosalt",
  "fullfat | lowfat reducedfat nonfat fatfree",
  "raw uncooked | cooked",
  "smooth creamy | crunchy chunky",
].map((line) => line.split(" | ").map(wordSet));

export const isPieceOf = (word: string, shelf: Shelf | undefined): boolean =>
  (shelf ? PIECES[shelf] : PIECES_OF_UNLISTED)?.has(word) ?? false;

export const isPiece = (word: string): boolean => ANY_PIECE.has(word);

export const isTrait = (word: string): boolean => descriptorNamed(word)?.bearing !== undefined;

/** An unknown word before one of these is likelier another plant than a brand: romero pepper. */
const OFTEN_BORROWED = wordSet("pepper flour milk cream sugar egg chestnut");
/** These stay what they are whatever they are made from: damson jam is jam. */
const ANY_FLAVOUR = wordSet("jam marmalade chutney honey stock vinegar sausage mushroom pesto");
const TOOL_SIZE = /^(\d|(cm|inch|quart|litre|liter|hole)$)/;

export const bearingOf = (trait: string, food: Food | undefined): Bearing => {
  const shelf = food?.shelf;
  const bearing = descriptorNamed(trait)?.bearing;
  if (bearing === "mild" || isPieceOf(trait, shelf)) return "mild";
  if (shelf === "tool") return TOOL_SIZE.test(trait) ? "mild" : "narrowing";
  if (shelf && USUAL_STATES[shelf]?.has(trait)) return "mild";
  if (shelf === "meat" && trait === "minced") return "changing";
  if (bearing) return bearing;
  if (OFTEN_BORROWED.has(food?.id ?? "")) return "changing";
  if (foodNamed([trait])) return ANY_FLAVOUR.has(food?.id ?? "") ? "narrowing" : "changing";
  // Any other word is something done to the food, or else a variety or a brand.
  return /^.{4,}(ed|ly)$/.test(trait) ? "mild" : "narrowing";
};

export const areOpposed = (some: string[], others: string[]): boolean =>
  OPPOSITES.some((groups) => {
    const groupOf = (traits: string[]): ReadonlySet<string> | undefined =>
      groups.find((group) => traits.some((trait) => group.has(trait)));
    const [one, other] = [groupOf(some), groupOf(others)];
    return one !== undefined && other !== undefined && one !== other;
  });
