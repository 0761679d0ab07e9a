import { type DishId, GARNISH_OF_ANY_DISH, usualFoodsOf } from "../foods";
import { PAINT } from "./colours";
import type { Form } from "./dish";
import * as bowls from "./forms/bowls";
import * as breads from "./forms/breads";
import * as cakes from "./forms/cakes";
import * as glasses from "./forms/glasses";
import * as handhelds from "./forms/handhelds";
import * as mains from "./forms/mains";
import * as pans from "./forms/pans";
import * as plates from "./forms/plates";
import * as platters from "./forms/platters";
import type { Taste } from "./looks";
import { mapRows } from "./map-rows";
import type { Colour } from "./svg";

/** A kind of dish, and how it is served. */
export type Kind = {
  form: Form;
  colour: Colour;
  /** The foods that it is drawn with when the recipe names too few. */
  usual: string;
  /** Whether the title's leading food recolours it, as beetroot does a soup but not a dal. */
  tinted?: boolean;
  /** Absent when the title's foods decide. */
  taste?: Taste;
  /** "Roasted chicken soup" is a soup, and "roasted chicken" a plate of chicken. */
  rank: "dish" | "main food" | "hint";
};

const group = <Id extends DishId>(
  traits: Partial<Kind>,
  rows: Record<Id, [form: Form, colour: Colour]>,
): Record<Id, Kind> =>
  mapRows(rows, ([form, colour], id) => ({
    rank: "dish",
    ...traits,
    form,
    colour,
    usual: usualFoodsOf(id),
  }));

const BROTH = "#e9b455";

/** For a dish that is known only by what is in it. */
export const PLATEFUL: Kind = {
  form: plates.heap,
  colour: PAINT.dough,
  usual: GARNISH_OF_ANY_DISH,
  rank: "hint",
};

/** For a dish of which nothing is known. */
export const COVERED_DISH: Kind = {
  form: platters.cloche,
  colour: PAINT.steel,
  usual: "",
  rank: "hint",
};

export const KINDS: Record<DishId, Kind> = {
  ...group(
    { taste: "savoury", tinted: true },
    {
      soup: [bowls.soup, BROTH],
      curry: [bowls.curry, PAINT.curry],
      dip: [bowls.dip, PAINT.cream],
      spaghetti: [plates.spaghetti, PAINT.tomato],
      pasta: [plates.shortPasta, PAINT.tomato],
      risotto: [plates.risotto, "#f3d691"],
      toast: [plates.toast, PAINT.butter],
      sandwich: [handhelds.sandwich, "#ee9a94"],
      sushi: [platters.sushi, PAINT.salmon],
    },
  ),
  ...group(
    { taste: "savoury" },
    {
      gazpacho: [bowls.smoothSoup, PAINT.tomato],
      borscht: [bowls.smoothSoup, PAINT.beet],
      broth: [bowls.chunkySoup, BROTH],
      misoSoup: [bowls.chunkySoup, BROTH],
      minestrone: [bowls.chunkySoup, "#e4683a"],
      chowder: [bowls.chunkySoup, PAINT.cream],
      dal: [bowls.chunkySoup, "#f3b234"],
      chilli: [bowls.chunkySoup, "#c24a2a"],
      butterChicken: [bowls.curry, PAINT.orange],
      stew: [bowls.pot, "#b85f2c"],
      ratatouille: [bowls.pot, PAINT.tomato],
      ramen: [bowls.noodles, PAINT.toast],
      noodle: [bowls.noodles, PAINT.crust],
      friedRice: [bowls.riceBowl, "#f5cd6b"],
      potatoSalad: [bowls.riceBowl, PAINT.cream],
      fishAndChip: [mains.fillet, PAINT.toast],
      eggSalad: [plates.heap, PAINT.sprout],
      cauliflowerSteak: [pans.tray, PAINT.crust],
      chickenParmesan: [mains.steak, PAINT.toast],
      jollof: [bowls.riceBowl, "#ee8b47"],
      bowl: [bowls.riceBowl, PAINT.china],
      bibimbap: [bowls.riceBowl, PAINT.china],
      guacamole: [bowls.dip, PAINT.lime],
      hummus: [bowls.dip, "#eed19a"],
      tzatziki: [bowls.dip, PAINT.milk],
      carbonara: [plates.spaghetti, PAINT.butter],
      bolognese: [plates.spaghetti, "#b5452a"],
      macAndCheese: [plates.shortPasta, PAINT.curry],
      omelette: [plates.omelette, PAINT.yolk],
      scrambledEgg: [plates.risotto, "#fbcf4f"],
      meatball: [plates.meatballs, PAINT.tomato],
      fritter: [mains.patties, PAINT.toast],
      dumpling: [plates.dumplings, PAINT.cream],
      skewer: [plates.skewers, PAINT.crust],
      shakshuka: [pans.eggsInSauce, PAINT.tomato],
      paella: [pans.skillet, PAINT.yolk],
      frittata: [pans.skillet, PAINT.butter],
      stirFry: [pans.stirFry, PAINT.crust],
      roastedVegetable: [pans.tray, PAINT.crust],
      chickenTraybake: [pans.chickenTray, PAINT.crust],
      gratin: [pans.gratin, PAINT.cream],
      casserole: [pans.casserole, PAINT.tomato],
      pizza: [breads.pizza, PAINT.tomato],
      margherita: [breads.pizza, PAINT.tomato],
      quiche: [breads.tart, PAINT.butter],
      flatbread: [breads.flatbread, PAINT.cream],
      burger: [handhelds.burger, PAINT.beef],
      taco: [handhelds.taco, PAINT.roast],
      nacho: [bowls.dip, PAINT.yolk],
      wrap: [handhelds.wrap, PAINT.crust],
      springRoll: [platters.rolls, PAINT.orange],
      fries: [handhelds.fries, PAINT.yolk],
      bakedPotato: [platters.jacket, PAINT.crust],
      stuffedPepper: [platters.stuffed, PAINT.tomato],
      roastChicken: [platters.roastBird, "#d98a3c"],
      lasagne: [platters.layered, "#c9452c"],
    },
  ),
  ...group(
    { taste: "sweet", tinted: true },
    {
      iceCream: [glasses.scoops, PAINT.cream],
      crumble: [pans.crumble, PAINT.cherry],
      cake: [cakes.cakeSlice, PAINT.dough],
      cheesecake: [cakes.cheesecake, PAINT.cherry],
      cupcake: [cakes.cupcake, PAINT.pink],
      mugCake: [glasses.mug, PAINT.roast],
      bar: [cakes.squares, PAINT.toast],
      doughnut: [cakes.ring, PAINT.pink],
      smoothie: [glasses.glass, PAINT.pink],
      jam: [glasses.jar, PAINT.cherry],
      mousse: [glasses.coupe, PAINT.cream],
      flan: [glasses.moulded, PAINT.roast],
    },
  ),
  ...group(
    { taste: "sweet" },
    {
      porridge: [bowls.porridge, PAINT.cream],
      fruitSalad: [bowls.porridge, PAINT.butter],
      pancake: [cakes.pancakes, PAINT.toast],
      waffle: [plates.waffle, PAINT.toast],
      frenchToast: [plates.toast, PAINT.toast],
      muffin: [cakes.muffin, "#ecb666"],
      cookie: [cakes.cookies, "#ecb666"],
      brownie: [cakes.squares, "#63361f"],
      energyBall: [plates.meatballs, PAINT.cream],
      tiramisu: [cakes.tiramisu, PAINT.beef],
      cinnamonRoll: [breads.spiral, PAINT.toast],
      bananaBread: [breads.loaf, PAINT.dough],
      lemonade: [glasses.glass, "#f8ea94"],
    },
  ),
  ...group(
    { tinted: true },
    {
      pie: [breads.pie, PAINT.roast],
      pumpkinPie: [breads.tart, PAINT.butter],
    },
  ),
  ...group(
    {},
    {
      tart: [breads.tart, PAINT.cream],
      salad: [bowls.salad, PAINT.sprout],
      bread: [breads.loaf, PAINT.milk],
      meatloaf: [breads.loaf, PAINT.roast],
      sourdough: [breads.roundLoaf, PAINT.toast],
      bun: [breads.buns, PAINT.toast],
    },
  ),
  ...group(
    { taste: "savoury", rank: "main food" },
    {
      salmon: [mains.fillet, PAINT.salmon],
      cod: [mains.fillet, PAINT.dough],
      fish: [mains.wholeFish, PAINT.steel],
      steak: [mains.steak, "#96482a"],
      pork: [mains.steak, "#d68a45"],
      rib: [mains.ribs, "#963a22"],
      sausage: [mains.sausages, PAINT.roast],
      chicken: [mains.chicken, "#d98a3c"],
      egg: [pans.fryUp, PAINT.yolk],
      rice: [bowls.riceBowl, PAINT.china],
    },
  ),
  ...group(
    { rank: "hint", tinted: true },
    {
      sauce: [glasses.jar, PAINT.tomato],
      tea: [glasses.mug, PAINT.crust],
      roasted: [pans.tray, PAINT.crust],
      skillet: [pans.skillet, PAINT.dough],
      braised: [bowls.pot, PAINT.crust],
      yogurt: [bowls.porridge, PAINT.milk],
    },
  ),
};
