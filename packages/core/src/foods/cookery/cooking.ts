import { foodAttribute } from "../attributes/attribute";
import type { Risk } from "../attributes/risk";
import type { Food } from "../vocabulary";

/** Minutes on the hob. Under `least` the food is still raw, and `usual` cooks it. */
export type CookingTime = readonly [least: number, usual: number];

/** For a food that is not eaten raw. Flesh goes by its cut, and a pulse's time is for the dried one. */
export const cookingTimeOf: (food: Food) => CookingTime | undefined = foodAttribute<
  CookingTime | undefined
>([
  [
    [0, 0],
    "flour, self raising flour, wholemeal flour, pastry, pizza dough, egg, bacon, elderberry, fiddlehead, morel",
  ],
  [[1, 4], "noodle, gnocchi, ravioli, tortellini, angel hair"],
  [[4, 10], "aubergine, plantain, polenta, lasagne"],
  [[5, 10], "pasta"],
  [[8, 15], "potato, sweet potato, winter squash, swede, parsnip, yam, quinoa, pearl couscous"],
  [[9, 15], "rice, sticky rice"],
  [[10, 20], "red lentil, cassava, taro"],
  [[15, 25], "lentil, dal, mung bean, farro, freekeh"],
  [[20, 30], "brown rice, black rice, red rice, wild rice, barley"],
  [[30, 45], "split pea, black eyed pea, adzuki"],
  [[45, 75], "@pulse"],
  [
    [45, 100],
    "stewing beef, brisket, beef shin, short rib, beef cheek, oxtail, lamb shank, veal shank, ham hock",
  ],
  [undefined, "aquafaba, rice noodle, glass noodle, shirataki"],
]);

/** For a food that long cooking ruins: the minutes that it needs, and the most that it stands. */
export const mostMinutesOf: (food: Food) => readonly [usual: number, most: number] | undefined =
  foodAttribute<readonly [number, number]>([
    [[4, 14], "prawn, scallop"],
    [[10, 24], "pasta"],
    [[15, 35], "fish"],
    [[25, 55], "chicken breast"],
  ]);

/** How thick a piece of flesh is, which decides how long heat takes to reach its middle. */
export type Cut = "whole" | "loaf" | "boned" | "portion" | "small";

export const cutOf: (food: Food) => Cut | undefined = foodAttribute<Cut>([
  [
    "whole",
    `whole chicken, whole turkey, whole duck, goose, capon, turkey crown, turkey leg, guinea fowl, suckling pig`,
  ],
  [
    "boned",
    `chicken leg, chicken drumstick, duck leg, turkey thigh, turkey wing, poussin, pheasant, mallard, rabbit, hare,
    pork rib, chicken kiev`,
  ],
  [
    "portion",
    `@meat, chicken breast, chicken thigh, turkey breast, duck breast, sausage, meatball, burger patty`,
  ],
  ["small", "mince, liver, kidney, chicken cutlet, chicken tender, chicken heart, sausage meat"],
]);

export const CUT_TIMES: Record<Cut, CookingTime> = {
  whole: [45, 80],
  loaf: [35, 55],
  boned: [18, 30],
  portion: [7, 14],
  small: [3, 7],
};

/** A whole bird in the oven: these minutes for each kilogram, and 20 more. */
export const ROASTING_MINUTES_PER_KG = 40;

/** `simmered` is the minutes in liquid that leave no doubt. */
export type SafeHeat = { what: string; celsius: number; fahrenheit: number; simmered: number };

/** The USDA's safe minimum internal temperatures, strictest first, for what is not eaten rare. */
export const SAFE_HEATS = new Map<Risk | undefined, SafeHeat>([
  ["poultry", { what: "Poultry", celsius: 74, fahrenheit: 165, simmered: 30 }],
  ["mince", { what: "Minced meat", celsius: 71, fahrenheit: 160, simmered: 15 }],
  ["offal", { what: "Offal", celsius: 71, fahrenheit: 160, simmered: 30 }],
  ["game", { what: "Game", celsius: 71, fahrenheit: 160, simmered: 30 }],
  ["pork", { what: "Pork", celsius: 63, fahrenheit: 145, simmered: 30 }],
]);
