import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";

const PROTEINS = [
  "bird",
  "poultry",
  "bonyPoultry",
  "mince",
  "sausage",
  "steak",
  "chop",
  "stewingMeat",
  "joint",
  "cured",
  "ham",
  "fish",
  "tinnedFish",
  "prawn",
  "shellfish",
  "tofu",
] as const;

/** What a technique is built on: there is no pilaf without rice. */
const CARRIERS = [
  "egg",
  "pasta",
  "noodle",
  "rice",
  "risottoRice",
  "grain",
  "fineGrain",
  "oats",
  "bread",
  "wrap",
] as const;

/** What is added by the spoon or the handful, and never takes a main food's weight. */
const FLAVOURINGS = [
  "citrus",
  "cocoa",
  "sweetSpice",
  "nut",
  "bakingNut",
  "potHerb",
  "dressing",
  "herb",
  "softHerb",
  "spice",
  "chilli",
] as const;

/** A part that a food can play in a dish. Foods with one role cook alike, so one can take another's place. */
export type Role =
  | (typeof PROTEINS)[number]
  | (typeof CARRIERS)[number]
  | (typeof FLAVOURINGS)[number]
  | "bean"
  | "lentil"
  | "greens"
  | "quickVegetable"
  | "roastingVegetable"
  | "soupVegetable"
  | "fritterVegetable"
  | "saladVegetable"
  | "root"
  | "tomato"
  | "meltingCheese"
  | "crumblyCheese"
  | "softCheese"
  | "bakingFruit"
  | "softFruit"
  | "driedFruit";

const rolesByKind = foodAttribute<Role[]>([
  [["poultry", "bird"], "chicken, duck"],
  [["poultry", "bird", "mince"], "turkey"],
  [["bird"], "whole chicken, whole turkey, whole duck, goose, guinea fowl, poussin, pheasant"],
  [["poultry"], "chicken breast, chicken thigh, chicken tender, turkey breast, turkey thigh"],
  [["bonyPoultry"], "chicken leg, drumstick, chicken wing, rabbit"],
  [["stewingMeat", "steak", "joint", "mince"], "beef, lamb, venison, mutton, goat, veal"],
  [["chop", "stewingMeat", "joint", "mince"], "pork"],
  [
    ["stewingMeat"],
    "stewing beef, beef shin, short rib, beef cheek, oxtail, lamb shank, lamb neck, pork cheek, veal shank",
  ],
  [
    ["joint", "stewingMeat"],
    "brisket, pork shoulder, pork belly, lamb shoulder, lamb leg, pork leg",
  ],
  [["joint"], "topside, silverside, prime rib, pork loin, gammon, pork rib"],
  [["steak"], "steak, lamb chop, lamb rump, duck breast"],
  [["chop"], "pork chop, pork tenderloin, veal escalope, veal chop"],
  [["mince"], "mince, sausage meat"],
  [["sausage"], "sausage, smoked sausage"],
  [["cured"], "bacon, pancetta, guanciale, chorizo, lap cheong"],
  [
    ["ham", "cured"],
    "ham, cured ham, salami, pepperoni, pastrami, mortadella, corned beef, cooked chicken",
  ],
  [["ham", "tinnedFish"], "smoked salmon"],
  [["fish"], "fish"],
  [["tinnedFish"], "tuna, sardine, crab"],
  [["prawn"], "prawn, scallop, squid"],
  [["shellfish"], "mussel, clam, cockle"],
  [["tofu"], "tofu, tempeh, seitan, quorn, paneer, halloumi"],
  [["egg"], "egg"],
  [["pasta"], "pasta"],
  [[], "lasagne, silken tofu, aquafaba, spring onion, garlic"],
  [["noodle"], "noodle"],
  [["rice"], "rice"],
  [["risottoRice"], "risotto rice, paella rice"],
  [["grain"], "quinoa, pearl couscous, bulgur, freekeh, farro, barley, millet, buckwheat"],
  [["fineGrain"], "couscous"],
  [["oats"], "oat"],
  [["bread"], "bread, brioche, challah, bagel"],
  [["wrap"], "tortilla, lavash"],
  [["bean"], "bean, chickpea, broad bean"],
  [["lentil"], "lentil, dal, split pea"],
  [["greens"], "greens, spinach, kale, chard, bok choy, choy sum, gai lan, napa cabbage"],
  [["greens", "saladVegetable"], "cabbage"],
  [
    ["saladVegetable"],
    "lettuce, salad leaf, watercress, cucumber, radish, avocado, radicchio, endive, kohlrabi, artichoke",
  ],
  [["saladVegetable", "soupVegetable"], "celery"],
  [["saladVegetable", "soupVegetable", "tomato"], "tomato"],
  [
    ["quickVegetable"],
    "green bean, runner bean, mangetout, sugar snap, baby corn, bean sprout, okra, edamame, samphire",
  ],
  [["quickVegetable", "soupVegetable"], "leek, mushroom, asparagus, mixed vegetable"],
  [["quickVegetable", "soupVegetable", "fritterVegetable"], "pea, corn, broccoli"],
  [["quickVegetable", "roastingVegetable", "soupVegetable", "fritterVegetable"], "courgette"],
  [
    ["quickVegetable", "roastingVegetable", "saladVegetable", "soupVegetable"],
    "bell pepper, fennel",
  ],
  [["roastingVegetable"], "aubergine, brussels sprout, marrow"],
  [["roastingVegetable", "soupVegetable"], "cauliflower, squash"],
  [["root", "soupVegetable"], "potato, swede, turnip, celeriac, jerusalem artichoke, yam"],
  [["root", "soupVegetable", "fritterVegetable"], "sweet potato, parsnip, beetroot"],
  [["root", "soupVegetable", "fritterVegetable", "saladVegetable"], "carrot"],
  [["quickVegetable", "roastingVegetable", "soupVegetable"], "vegetable"],
  [["meltingCheese"], "cheese"],
  [["crumblyCheese"], "feta, goat cheese, blue cheese, cotija, queso fresco"],
  [["softCheese"], "soft cheese, ricotta, mascarpone, creme fraiche"],
  [["bakingFruit"], "apple, pear, rhubarb, gooseberry, quince, greengage, damson"],
  [["bakingFruit", "softFruit"], "stone fruit, fig, cherry, pineapple"],
  [["softFruit"], "berry, banana, mango, blackcurrant, redcurrant, passion fruit, kiwi"],
  [["saladVegetable"], "melon, watermelon"],
  [["driedFruit"], "dried fruit, date"],
  [["citrus"], "lemon, lime, orange, grapefruit"],
  [["cocoa"], "cocoa, chocolate, chocolate chip"],
  [["sweetSpice"], "cinnamon, cardamom, nutmeg, vanilla, ground ginger, mixed spice"],
  [["nut", "bakingNut"], "nut, pumpkin seed, sunflower seed, desiccated coconut"],
  [["nut"], "peanut, cashew, pine nut, sesame seed"],
  [["potHerb"], "bay leaf"],
  [["dressing"], "pesto, tahini, mustard, fish sauce, oyster sauce, hoisin, gochujang"],
  [["herb", "softHerb"], "basil, parsley, dill, chive, chervil"],
  [["softHerb"], "coriander, mint, thai basil"],
  [["herb"], "herb, herbes de provence, italian seasoning"],
  [
    ["spice"],
    `cumin, chilli powder, paprika, smoked paprika, turmeric, ground coriander, curry powder, garam masala, sumac,
    zaatar, ras el hanout, five spice, cajun seasoning, harissa`,
  ],
  [["chilli", "spice"], "chilli flake, chilli, cayenne"],
  [["chilli"], "ginger, sriracha"],
]);

export const rolesOf = (food: Food | undefined): readonly Role[] =>
  (food && rolesByKind(food)) ?? [];

export const isProtein = (role: Role): boolean => PROTEINS.some((protein) => protein === role);

const READY_TO_EAT: readonly Role[] = ["ham", "tinnedFish"];

/** Whether a food is meat, fish or the like that cannot go to the table as it comes. */
export const needsHeat = (roles: readonly Role[]): boolean =>
  roles.some(isProtein) && !roles.some((role) => READY_TO_EAT.includes(role));

export const isCarrier = (role: Role): boolean => CARRIERS.some((carrier) => carrier === role);

export const isFlavouring = (role: Role): boolean =>
  FLAVOURINGS.some((flavouring) => flavouring === role);

export const isStarchy = (role: Role): boolean =>
  role !== "egg" && (isCarrier(role) || ["root", "bean", "lentil"].includes(role));

export type Family =
  "protein" | "carrier" | "flavouring" | "cheese" | "pulse" | "fruit" | "vegetable";

const OTHER_FAMILIES: Partial<Record<Role, Family>> = {
  meltingCheese: "cheese",
  crumblyCheese: "cheese",
  softCheese: "cheese",
  bean: "pulse",
  lentil: "pulse",
  bakingFruit: "fruit",
  softFruit: "fruit",
  driedFruit: "flavouring",
};

/** Looser than a role: foods of one family go into a dish at about the same point. */
export const familyOf = ([role]: readonly Role[]): Family => {
  if (!role || isFlavouring(role)) return "flavouring";
  if (isProtein(role)) return "protein";
  return isCarrier(role) ? "carrier" : (OTHER_FAMILIES[role] ?? "vegetable");
};

/** The longest that a food can be fried or simmered, if it soon spoils. */
export const mostMinutesFor = (roles: readonly Role[]): number | undefined =>
  roles.includes("prawn") ? 3 : undefined;
