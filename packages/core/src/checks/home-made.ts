import { findFoods, type Mention, wordsOf } from "../foods";

/** Bought as a rule, but made from these when they are the dish itself. */
const HOME_MADE: [RegExp, string][] = [
  [/\b(?:jerky|biltong|pastrami|corned beef|bresaola)$/, "beef, venison, turkey"],
  [/\b(?:gravlax|gravadlax|lox|smoked salmon)$/, "salmon, trout"],
  [
    /\b(?:bacon|ham|pancetta|sausage|chorizo|salami|meatball|pulled pork|carnita|pate)$/,
    "pork, beef, chicken, turkey, lamb, liver",
  ],
  [/\b(?:pickle|gherkin)$/, "cucumber"],
  [/\b(?:kimchi|sauerkraut)$/, "cabbage, radish"],
  [/\b(?:fry|hash brown|tater tot)$/, "potato, sweet potato"],
];

/** What the dish of this title is made from, if it is such a thing. Any one of the foods will do. */
export const sourcesOf = (title: string): Mention[] => {
  const dish = wordsOf(title)
    .join(" ")
    .replace(/ (?:recipe|from scratch|at home)$/, "");
  return findFoods(HOME_MADE.find(([name]) => name.test(dish))?.[1] ?? "");
};

const SHAPED = / ?(?:ball|cake|finger|nugget|burger|patty|loaf|goujon|kiev|schnitzel)$/;

/** What a meatball or a fishcake is shaped from, wherever it is named. Any one of the foods will do. */
export const shapedFrom = ({ name, shelf }: Pick<Mention, "name" | "shelf">): Mention[] => {
  const food = wordsOf(name).join(" ");
  if ((shelf !== "meat" && shelf !== "seafood") || !SHAPED.test(food)) return [];
  const named = findFoods(food.replace(SHAPED, "")).filter(({ normName }) => normName !== "meat");
  return named.length > 0
    ? named
    : findFoods("mince, beef, pork, lamb, veal, chicken, turkey, sausage");
};
