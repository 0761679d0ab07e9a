import { capitalised, findFoods, isCarrier, isFlavouring } from "../foods";
import { nameForCount } from "../lines";
import { isMeatOrFish, type Provision } from "./provisions";
import type { Wish } from "./wish";

const MOST_NAMED = 2;

/** The foods that a title names. Rice in a pilaf goes without saying, and a flavouring is for the description. */
export const namedInTitle = (foods: readonly Provision[]): Provision[] =>
  foods
    .filter(({ roles }, place) =>
      place === 0
        ? !roles.includes("bread")
        : !roles.some((role) => isCarrier(role) || isFlavouring(role)),
    )
    .slice(0, MOST_NAMED);

/** "Leek and potato soup", "Baked cod with tomatoes". */
export const titleOf = (as: string, foods: readonly Provision[]): string => {
  const names = namedInTitle(foods).map(({ name }) =>
    (findFoods(name).at(-1)?.name ?? name).toLowerCase(),
  );
  const named = as.endsWith("…")
    ? names.join(" with ")
    : names.map((name) => nameForCount(name, 1)).join(" and ");
  return capitalised((as.includes("…") ? as.replace("…", () => named) : `${named} ${as}`).trim());
};

/** A cook who names a dish is offered just that, and then the same with each of these main foods. */
export const versionsOf = ({ title, foods }: Wish, mains: readonly Provision[]): string[] => {
  if (!title) return [];
  const others = foods.length > 0 ? [] : [...new Set(mains)].filter(isMeatOrFish);
  return [title, ...others.map((main) => titleOf(title.toLowerCase(), [main]))];
};
