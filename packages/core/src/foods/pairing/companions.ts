import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";
import { type Family, familyOf, type Role, rolesOf } from "./roles";

/** In a list of companions, any food of the same family. */
export const ITS_LIKE = "@like";

const LIQUIDS = "stock, tinned tomatoes, passata, coconut milk";

const ownCompanions = foodAttribute<string>([
  [
    "garlic, onion, salt, flour, sugar",
    "onion, garlic, butter, ginger, lemongrass, tomato paste, curry paste, anchovy",
  ],
  [`${LIQUIDS}, milk, salt`, "cream, yogurt, wine, beer, cider, coconut milk, canned tomato"],
]);

const BY_ROLE: [roles: Role[], companions: string][] = [
  [["softHerb"], "vinegar, lemon juice, yoghurt, breadcrumbs, flour"],
  [["nut", "bakingNut"], "oats, flour"],
  [["citrus"], "vinegar, soy sauce, parmesan, stock, water, garlic, flour, sugar, salt"],
  [["cocoa", "oats"], "flour, sugar, milk"],
  [
    ["spice", "chilli", "herb", "sweetSpice"],
    `${ITS_LIKE}, garlic, salt, flour, sugar, milk, onion`,
  ],
  [["bean", "greens", "lentil", "grain"], `${LIQUIDS}, ${ITS_LIKE}, salt`],
  [["cured", "ham"], "onion, garlic, salt"],
  [["poultry", "mince", "sausage"], `${ITS_LIKE}, onion`],
  [["driedFruit"], `${LIQUIDS}, flour, oats, salt`],
];

const BY_FAMILY: Record<Family, string> = {
  protein: ITS_LIKE,
  vegetable: `${ITS_LIKE}, onion, garlic, salt`,
  fruit: `${ITS_LIKE}, onion, garlic, milk, flour, sugar`,
  cheese: `${ITS_LIKE}, breadcrumbs, egg, cream`,
  flavouring: `soy sauce, fish sauce, ${LIQUIDS}, salt, sugar, milk, garlic`,
  pulse: "",
  carrier: "",
};

/** What a food goes into a dish beside, best first. */
export const companionsOf = (food: Food | undefined): string[] => {
  const roles = rolesOf(food);
  const companions =
    (food && ownCompanions(food)) ??
    BY_ROLE.find(([some]) => some.some((role) => roles.includes(role)))?.[1] ??
    BY_FAMILY[familyOf(roles)];
  return companions.split(", ").filter(Boolean);
};
