import { wordSet } from "../../word-set";

/** Parts of a dish. Alone on a line, each heads the lines below it. */
export const COMPONENT_WORDS = wordSet(`assembly base batter brine buttercream cake coating crumble
  crust dough dressing filling frosting ganache garnish garnishes glaze icing ingredients marinade
  optional pastry rub salad sauce seasoning seasonings spices streusel topping toppings`);

/** What a recipe makes on the way. No one shops for these, nor for a "lemon glaze". */
export const MADE_THINGS = wordSet(`ball batter biscuit brine brownie bun burger buttercream cake
  caramel cookie crumble crust curd curry custard dip dough dressing dripping dumpling fat filling
  fritter frosting ganache glaze gravy grease icing loaf marinade meatball meringue muffin pancake
  pastry patty pie puree roll roux rub salad sandwich sauce slurry soup spread stew stuffing syrup
  toast topping vinaigrette wrap`);

/** Alone, these point back at foods already named. */
export const VAGUE_FOODS = wordSet(`chip core crumb flake fruit green greens heart herb juice leaf
  meat paste peel powder seasoning seed shell skin spice sprinkle veg vegetable veggie zest`);

/** What is shared out a spoonful at a time, so that an amount of it is for one piece. */
export const PORTIONED = wordSet("batter dough filling mixture stuffing");

/** Of these, any amount is for one piece. */
export const SPOONED_OUT = wordSet("batter dough");

/** What a mixture is shaped or shared into. There are more of them for more people. */
export const SHAPED = wordSet(`ball patty burger meatball kofta kebab skewer cake fishcake fritter
  bun roll round disc disk piece portion serving mound dumpling cookie biscuit pancake parcel well increment
  muffin cupcake scone`);

/** What one person is served in. */
export const SERVING_WARE = wordSet(
  "bowl plate glass ramekin cup mug jug jar dish container case liner",
);

/** A measure before one of these is its size: a 2 litre dish, a 12-hole tin. */
export const VESSELS = wordSet(`pan saucepan skillet tin dish tray sheet pot bowl basin jug mold
  casserole oven cooker ramekin measure scoop ladle cutter capacity hole`);

/** A food before one of these only says which: "rice mixture", "cake tin", "walnut-sized". */
export const NAMED_AFTER_A_FOOD =
  wordSet(`size sized like free style coloring colored coloured shape
  shaped lined mixture mix paste substitute pan tin tray dish bowl knife spoon cutter board bag sheet
  container setting filter cloth bottle jar glass mold cooker grinder mill thermometer hook paddle stone
  solid wood pellet shaker wheel beater roaster rack maker press scoop brown layer side flavor flavour`);

/** What a tin or a board is greased or dusted with. */
export const GREASES =
  "butter, margarine, oil, lard, shortening, cooking spray, flour, cornmeal, semolina";

/** What is greased or dusted, and is no food. */
export const GREASED = wordSet("dish tin pan tray sheet surface board hand ramekin");

/** What is measured in a jug, where all else is weighed. */
export const POURED = `@drink, milk, buttermilk, plant milk, evaporated milk, cream, coconut milk, coconut cream,
  stock, oil, sesame oil, vinegar, soy sauce, fish sauce, maple syrup, lemon juice, lime juice, orange juice,
  grapefruit juice, kefir, passata, barbecue sauce, marinara, tomato sauce, enchilada sauce, hot sauce`;

/** On a shelf or of a kind that is poured, but weighed. */
export const NOT_POURED = "coffee bean, ground coffee, instant coffee, stock cube";
