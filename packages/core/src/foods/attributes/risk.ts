import type { Food } from "../vocabulary";
import { foodAttribute } from "./attribute";

/** What a raw animal food is, as far as cooking it safely goes. A raw sausage is mince. */
export type Risk =
  "poultry" | "mince" | "offal" | "game" | "pork" | "red meat" | "fish" | "shellfish" | "egg";

/**
 * The risk of a food as it is usually sold, or none where that is cooked, cured or only for the
 * stockpot. Words beside it ("cooked", "tinned") are the caller's to weigh.
 */
export const riskOf: (food: Food) => Risk | undefined = foodAttribute<Risk | undefined>([
  [
    "poultry",
    `chicken, turkey, duck, goose, quail, pheasant, partridge, pigeon, guinea fowl, poussin, grouse,
    capon, woodcock, snipe, mallard, poultry, chicken wing, turkey wing, duck wing, chicken liver,
    duck liver, chicken heart, chicken gizzard, chicken feet, giblet, chicken nugget, chicken kiev,
    chicken sausage, turkey sausage, duck sausage, ground chicken, ground turkey, ground duck,
    chicken burger, turkey burger, chicken meatball, turkey meatball`,
  ],
  ["mince", "mince, sausage, meatball, burger patty, lamb burger, pork burger, kofta, haggis"],
  [
    "offal",
    "offal, liver, kidney, lamb kidney, tripe, ox tongue, sweetbread, ox heart, lamb heart",
  ],
  ["game", "game meat, rabbit, hare, boar"],
  ["pork", "pork, gammon, ham hock, pig trotter, suckling pig"],
  [
    "red meat",
    `meat, beef, lamb, veal, mutton, hogget, goat, venison, bison, kangaroo, elk, reindeer, ostrich,
    horse meat, oxtail, tri tip, lamb saddle`,
  ],
  ["fish", "@seafood, fish"],
  [
    "shellfish",
    `shellfish, squid, octopus, cuttlefish, abalone, whelk, snail, conch, winkle, moreton bay bug,
    brown shrimp`,
  ],
  ["egg", "egg, quail egg"],
  [
    undefined,
    `cooked chicken, anchovy, smoked salmon, gravlax, crab stick, caviar, bottarga, roe, salmon roe,
    tobiko, sea urchin, squid ink, bonito flake, dried shrimp, fish bone`,
  ],
]);

/** Flesh of any kind, raw or not. Stock, lard and eggs are not. */
export const isAnimal = ({ shelf }: Food): boolean => shelf === "meat" || shelf === "seafood";
