import { normName } from "../norm-name";
import { wordsOf } from "../words";
import type { Role } from "./roles";

/** What a general name means in each part that it can play: "pork" is mince in a dumpling. */
const CUTS: Record<string, Partial<Record<Role, string>>> = {
  chicken: { poultry: "chicken breast", bird: "whole chicken", mince: "chicken mince" },
  turkey: { poultry: "turkey breast", mince: "turkey mince" },
  beef: {
    steak: "sirloin steak",
    stewingMeat: "stewing beef",
    joint: "beef topside",
    mince: "beef mince",
  },
  steak: { steak: "sirloin steak", stewingMeat: "stewing beef", mince: "beef mince" },
  lamb: {
    steak: "lamb leg steaks",
    stewingMeat: "lamb shoulder",
    joint: "leg of lamb",
    mince: "lamb mince",
  },
  pork: {
    chop: "pork loin steaks",
    stewingMeat: "pork shoulder",
    joint: "pork shoulder",
    mince: "pork mince",
  },
  fish: { fish: "white fish fillets" },
  tuna: { tinnedFish: "tinned tuna" },
  crab: { tinnedFish: "cooked crab meat" },
  dal: { lentil: "red lentils" },
  sausage: { mince: "sausage meat" },
  lentil: { lentil: "red lentils" },
  bean: { bean: "cannellini beans" },
};

const cutsByName = new Map(Object.entries(CUTS));

/** The cut for the first of these parts that a general name can play. */
export const cutFor = (name: string, roles: readonly Role[]): string | undefined =>
  roles.map((role) => cutsByName.get(normName(name))?.[role]).find(Boolean);

/** What a dish is made of when its name does not say: meatballs, wedges, a crumble. */
export const USUAL_FOOD: Partial<Record<Role, string>> = {
  poultry: "chicken",
  bird: "chicken",
  mince: "beef",
  steak: "beef",
  stewingMeat: "beef",
  joint: "beef",
  sausage: "sausages",
  fish: "fish",
  prawn: "prawns",
  shellfish: "mussels",
  tofu: "tofu",
  bean: "black beans",
  lentil: "lentils",
  bread: "bread",
  egg: "eggs",
  grain: "quinoa",
  root: "potatoes",
  soupVegetable: "carrots",
  quickVegetable: "peas",
  roastingVegetable: "courgettes",
  saladVegetable: "tomatoes",
  fritterVegetable: "courgettes",
  greens: "spinach",
  bakingFruit: "apples",
  softFruit: "strawberries",
  driedFruit: "raisins",
  citrus: "lemon",
  cocoa: "dark chocolate",
  sweetSpice: "cinnamon",
};

/** What "vegetable" stands for, by the part that it has to play. */
export const MIXED_VEGETABLES: Partial<Record<Role, string[]>> = {
  soupVegetable: ["carrots", "leeks", "potatoes"],
  quickVegetable: ["red pepper", "broccoli"],
  roastingVegetable: ["courgettes", "red pepper"],
  root: ["carrots", "potatoes"],
  fritterVegetable: ["carrots", "courgettes"],
  saladVegetable: ["cucumber", "red pepper"],
  greens: ["cabbage", "mushrooms"],
};

const IN_A_TITLE = new Map([
  ["pepper", "red pepper"],
  ["roasted red pepper", "red peppers"],
  ["roasted pepper", "red peppers"],
  ["sesame", "sesame seeds"],
  ["vongole", "clams"],
  ["wing", "chicken wings"],
  ["coconut", "coconut milk"],
  ["vanilla", "vanilla extract"],
  ["chana", "chickpeas"],
  ["banger", "sausages"],
  ["toast", "bread"],
  ["coffee", "instant coffee"],
]);

/** The food that a dish's name means by a word: the pepper of "sausage and pepper bake" is no spice. */
export const meantInTitle = (name: string): string =>
  IN_A_TITLE.get(wordsOf(name).join(" ")) ?? name;

const CUT_OF = /\b(leg|shoulder|rack|loin|fillet|breast|belly) of (\w+)/i;
const ROAST = /\b(roast(?:ed)?) (?=chicken)/i;

/** A title with its meat as the tables name it raw: a leg of lamb is a lamb leg, and roast chicken is yet to be roasted. */
export const withMeatRaw = (title: string): string =>
  title.replace(CUT_OF, "$2 $1").replace(ROAST, "$1, ");
