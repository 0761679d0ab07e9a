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

type Row = [words: string, form: Form, colour: Colour, usual: string];

const group = (traits: Partial<Kind>, rows: Row[]): [string, Kind][] =>
  rows.map(([words, form, colour, usual]) => [
    words,
    { rank: "dish", ...traits, form, colour, usual },
  ]);

const BROTH = "#e9b455";

/** For a dish that is known only by what is in it. */
export const PLATEFUL: Kind = {
  form: plates.heap,
  colour: PAINT.dough,
  usual: "parsley",
  rank: "hint",
};

/** For a dish of which nothing is known. */
export const COVERED_DISH: Kind = {
  form: platters.cloche,
  colour: PAINT.steel,
  usual: "",
  rank: "hint",
};

export const listKinds = (): [words: string, kind: Kind][] => [
  ...group({ taste: "savoury", tinted: true }, [
    ["soup, bisque, potage", bowls.soup, BROTH, "parsley"],
    [
      "curry, masala, korma, vindaloo, rendang, rogan josh, saag, palak",
      bowls.curry,
      PAINT.curry,
      "chilli, coriander",
    ],
    ["dip, spread, pate, salsa", bowls.dip, PAINT.cream, "parsley"],
    [
      "spaghetti, linguine, tagliatelle, fettuccine, pappardelle, bucatini, cacio e pepe",
      plates.spaghetti,
      PAINT.tomato,
      "basil, parmesan",
    ],
    [
      "pasta, penne, rigatoni, fusilli, macaroni, mac, orzo, farfalle, orecchiette, tortellini, ravioli",
      plates.shortPasta,
      PAINT.tomato,
      "basil",
    ],
    [
      "risotto, polenta, grits, mash, mashed potato",
      plates.risotto,
      "#f3d691",
      "parsley, parmesan",
    ],
    ["toast, bruschetta, crostini, tartine, rarebit", plates.toast, PAINT.butter, "tomato, chive"],
    [
      "sandwich, panini, blt, sub, melt, toastie, grilled cheese, banh mi, bagel, croque",
      handhelds.sandwich,
      "#ee9a94",
      "",
    ],
    ["sushi, maki, kimbap, california roll, sushi roll", platters.sushi, PAINT.salmon, ""],
  ]),
  ...group({ taste: "savoury" }, [
    ["gazpacho", bowls.smoothSoup, PAINT.tomato, "basil"],
    ["borscht", bowls.smoothSoup, PAINT.beet, "dill"],
    [
      "broth, noodle soup, chicken soup, vegetable soup, wonton soup",
      bowls.chunkySoup,
      BROTH,
      "carrot, scallion",
    ],
    ["miso soup", bowls.chunkySoup, BROTH, "tofu, nori, scallion"],
    [
      "minestrone, tom yum, pozole, bouillabaisse, cioppino, bean soup, jjigae",
      bowls.chunkySoup,
      "#e4683a",
      "white bean, carrot, basil",
    ],
    ["chowder, congee", bowls.chunkySoup, PAINT.cream, "corn, potato, chive"],
    ["dal, dhal, daal, dahl, sambar", bowls.chunkySoup, "#f3b234", "lentil, chilli, coriander"],
    [
      "chilli, chili, con carne, mapo",
      bowls.chunkySoup,
      "#c24a2a",
      "kidney bean, coriander, cheddar",
    ],
    ["butter chicken", bowls.curry, PAINT.orange, "chicken, coriander"],
    [
      "stew, goulash, bourguignon, tagine, gumbo, hotpot, hot pot, cassoulet, coq au vin, pot roast, stroganoff, adobo, feijoada",
      bowls.pot,
      "#b85f2c",
      "carrot, potato, parsley",
    ],
    ["ratatouille, caponata", bowls.pot, PAINT.tomato, "aubergine, courgette, basil"],
    [
      "ramen, pho, laksa, udon, soba",
      bowls.noodles,
      PAINT.toast,
      "boiled egg, bok choy, mushroom, scallion",
    ],
    [
      "noodle, pad thai, chow mein, lo mein, yakisoba, japchae, pad see ew",
      bowls.noodles,
      PAINT.crust,
      "lime, carrot, peanut, scallion",
    ],
    [
      "fried rice, biryani, pilaf, pilau, nasi goreng, kedgeree, couscous",
      bowls.riceBowl,
      "#f5cd6b",
      "pea, carrot, scallion",
    ],
    [
      "potato salad, pasta salad, bean salad, lentil salad, quinoa salad",
      bowls.riceBowl,
      PAINT.cream,
      "chive",
    ],
    ["fish and chip", mains.fillet, PAINT.toast, "potato, pea, lemon"],
    [
      "egg salad, deviled egg, devilled egg, boiled egg",
      plates.heap,
      PAINT.sprout,
      "boiled egg, paprika",
    ],
    ["cauliflower steak, cabbage steak, tofu steak", pans.tray, PAINT.crust, "lemon, thyme"],
    ["chicken parmesan, chicken milanese", mains.steak, PAINT.toast, "tomato, basil"],
    ["jollof, jambalaya", bowls.riceBowl, "#ee8b47", "chilli, pea, parsley"],
    ["bowl, poke, donburi", bowls.riceBowl, PAINT.china, "avocado, carrot, edamame, scallion"],
    ["bibimbap", bowls.riceBowl, PAINT.china, "fried egg, spinach, carrot, mushroom"],
    ["guacamole", bowls.dip, PAINT.lime, "avocado, coriander, paprika"],
    ["hummus, houmous, baba ganoush", bowls.dip, "#eed19a", "lemon, paprika, parsley"],
    ["tzatziki, raita", bowls.dip, PAINT.milk, "cucumber, dill"],
    ["carbonara", plates.spaghetti, PAINT.butter, "bacon, parmesan"],
    ["bolognese, ragu", plates.spaghetti, "#b5452a", "beef, basil, parmesan"],
    [
      "mac and cheese, mac n cheese, macaroni cheese, macaroni and cheese",
      plates.shortPasta,
      PAINT.curry,
      "chive",
    ],
    ["omelette, omelet", plates.omelette, PAINT.yolk, "tomato, chive"],
    ["scrambled egg, scramble", plates.risotto, "#fbcf4f", "chive"],
    ["meatball, kofta", plates.meatballs, PAINT.tomato, "basil, parmesan"],
    [
      "fritter, patty, fish cake, fishcake, crab cake, latke, falafel, croquette, nugget, pakora, bhaji, rosti, hash brown, arancini",
      mains.patties,
      PAINT.toast,
      "lemon, parsley",
    ],
    [
      "dumpling, gyoza, potsticker, wonton, pierogi, momo, empanada, samosa, pasty, bao",
      plates.dumplings,
      PAINT.cream,
      "scallion",
    ],
    [
      "skewer, kebab, kabob, satay, souvlaki, yakitori",
      plates.skewers,
      PAINT.crust,
      "green pepper, tomato",
    ],
    [
      "shakshuka, menemen, huevos rancheros, baked egg",
      pans.eggsInSauce,
      PAINT.tomato,
      "feta, parsley",
    ],
    ["paella", pans.skillet, PAINT.yolk, "prawn, mussel, pea, lemon"],
    ["frittata, tortilla, hash, okonomiyaki", pans.skillet, PAINT.butter, "spinach, tomato, chive"],
    [
      "stir fry, stirfry, stir fried, kung pao, sweet and sour, bulgogi, fajita, saute",
      pans.stirFry,
      PAINT.crust,
      "broccoli, bell pepper, mushroom, sesame",
    ],
    [
      "roasted vegetable, roast vegetable, roast potato, roasted potato, traybake, tray bake",
      pans.tray,
      PAINT.crust,
      "potato, red onion, carrot, rosemary",
    ],
    [
      "chicken traybake, chicken tray bake, pan chicken",
      pans.chickenTray,
      PAINT.crust,
      "potato, red onion, rosemary",
    ],
    ["gratin, dauphinoise, scalloped potato", pans.gratin, PAINT.cream, "thyme"],
    [
      "casserole, bake, pasta bake, enchilada, shepherd pie, cottage pie, fish pie, cannelloni, parmigiana, eggplant parmesan, cauliflower cheese",
      pans.casserole,
      PAINT.tomato,
      "parsley",
    ],
    ["pizza, calzone", breads.pizza, PAINT.tomato, "tomato, olive, basil"],
    ["margherita, margherita pizza", breads.pizza, PAINT.tomato, "tomato, mozzarella, basil"],
    ["quiche", breads.tart, PAINT.butter, "spinach, tomato, chive"],
    [
      "flatbread, naan, roti, chapati, paratha, pita, pitta, focaccia, quesadilla, dosa",
      breads.flatbread,
      PAINT.cream,
      "parsley",
    ],
    ["burger, cheeseburger, hamburger, slider", handhelds.burger, PAINT.beef, ""],
    ["taco, tostada", handhelds.taco, PAINT.roast, "tomato, cheese"],
    ["nacho", bowls.dip, PAINT.yolk, "chilli, scallion"],
    ["wrap, burrito, shawarma, gyro", handhelds.wrap, PAINT.crust, "tomato, corn"],
    [
      "spring roll, egg roll, summer roll, sausage roll, cabbage roll, lumpia, taquito, wellington, strudel, turnover, churro",
      platters.rolls,
      PAINT.orange,
      "chilli",
    ],
    ["fries, french fry, chip, wedge", handhelds.fries, PAINT.yolk, ""],
    [
      "baked potato, jacket potato, baked sweet potato",
      platters.jacket,
      PAINT.crust,
      "cheese, chive",
    ],
    [
      "stuffed pepper, stuffed bell pepper, stuffed tomato",
      platters.stuffed,
      PAINT.tomato,
      "corn, bean, parsley",
    ],
    [
      "roast chicken, roasted chicken, whole chicken, roast turkey, roast duck",
      platters.roastBird,
      "#d98a3c",
      "lemon, potato, rosemary",
    ],
    ["lasagne, lasagna, moussaka", platters.layered, "#c9452c", "basil"],
  ]),
  ...group({ taste: "sweet", tinted: true }, [
    [
      "ice cream, gelato, sorbet, sundae, frozen yogurt, granita",
      glasses.scoops,
      PAINT.cream,
      "cherry",
    ],
    ["crumble, crisp, cobbler, bread pudding, clafoutis", pans.crumble, PAINT.cherry, ""],
    ["cake, gateau, sponge, torte, pavlova", cakes.cakeSlice, PAINT.dough, "strawberry"],
    ["cheesecake", cakes.cheesecake, PAINT.cherry, "raspberry"],
    ["cupcake", cakes.cupcake, PAINT.pink, "cherry"],
    ["mug cake, hot chocolate, hot cocoa, latte, cappuccino, toddy", glasses.mug, PAINT.roast, ""],
    ["bar, square, blondie, flapjack, baklava", cakes.squares, PAINT.toast, "almond"],
    ["doughnut, donut", cakes.ring, PAINT.pink, ""],
    [
      "smoothie, milkshake, shake, juice, lassi, cocktail, punch, iced tea, iced coffee, iced latte",
      glasses.glass,
      PAINT.pink,
      "strawberry",
    ],
    [
      "jam, jelly, curd, chutney, compote, marmalade, preserve, relish",
      glasses.jar,
      PAINT.cherry,
      "strawberry",
    ],
    [
      "mousse, pudding, parfait, trifle, fool, posset, eton mess",
      glasses.coupe,
      PAINT.cream,
      "raspberry",
    ],
    [
      "flan, panna cotta, creme caramel, creme brulee, custard",
      glasses.moulded,
      PAINT.roast,
      "raspberry",
    ],
  ]),
  ...group({ taste: "sweet" }, [
    [
      "porridge, oatmeal, oat, granola, muesli, rice pudding, smoothie bowl, yogurt bowl",
      bowls.porridge,
      PAINT.cream,
      "blueberry, almond",
    ],
    ["fruit salad", bowls.porridge, PAINT.butter, "strawberry, kiwi, blueberry, mango"],
    ["pancake, crepe, hotcake, blini", cakes.pancakes, PAINT.toast, ""],
    ["waffle", plates.waffle, PAINT.toast, "strawberry, blueberry"],
    ["french toast", plates.toast, PAINT.toast, "strawberry, blueberry"],
    ["muffin, souffle, popover", cakes.muffin, "#ecb666", ""],
    [
      "cookie, biscuit, shortbread, snickerdoodle, macaroon, biscotti",
      cakes.cookies,
      "#ecb666",
      "",
    ],
    ["brownie, fudge", cakes.squares, "#63361f", ""],
    ["energy ball, protein ball, chocolate truffle", plates.meatballs, PAINT.cream, ""],
    ["tiramisu", cakes.tiramisu, PAINT.beef, "coffee"],
    ["cinnamon roll, cinnamon bun, danish", breads.spiral, PAINT.toast, ""],
    [
      "banana bread, pumpkin bread, zucchini bread, loaf cake, pound cake, drizzle cake, gingerbread",
      breads.loaf,
      PAINT.dough,
      "",
    ],
    ["lemonade, margarita, mojito", glasses.glass, "#f8ea94", "lemon"],
  ]),
  ...group({ tinted: true }, [
    ["pie", breads.pie, PAINT.roast, ""],
    [
      "pumpkin pie, lime pie, pecan pie, meringue pie, chocolate tart",
      breads.tart,
      PAINT.butter,
      "",
    ],
  ]),
  ...group({}, [
    ["tart, galette, tatin", breads.tart, PAINT.cream, "strawberry, blueberry"],
    [
      "salad, nicoise, slaw, coleslaw, tabbouleh, fattoush, panzanella",
      bowls.salad,
      PAINT.sprout,
      "tomato, cucumber",
    ],
    ["bread, loaf, cornbread, brioche", breads.loaf, PAINT.milk, ""],
    ["meatloaf, meat loaf", breads.loaf, PAINT.roast, ""],
    [
      "sourdough, sourdough bread, soda bread, knead bread, baguette, ciabatta, challah",
      breads.roundLoaf,
      PAINT.toast,
      "",
    ],
    ["bun, roll, scone", breads.buns, PAINT.toast, ""],
  ]),
  ...group({ taste: "savoury", rank: "main food" }, [
    ["salmon, trout", mains.fillet, PAINT.salmon, "lemon, asparagus, dill"],
    [
      "cod, haddock, halibut, tilapia, hake, tuna, fillet",
      mains.fillet,
      PAINT.dough,
      "lemon, pea, parsley",
    ],
    [
      "fish, mackerel, sardine, bass, bream, snapper",
      mains.wholeFish,
      PAINT.steel,
      "lemon, tomato",
    ],
    [
      "steak, beef, lamb, brisket, venison, ribeye, sirloin",
      mains.steak,
      "#96482a",
      "potato, tomato, rosemary",
    ],
    [
      "pork, chop, schnitzel, cutlet, katsu, chicken breast, turkey, ham",
      mains.steak,
      "#d68a45",
      "lemon, potato, thyme",
    ],
    ["rib", mains.ribs, "#963a22", "corn, scallion"],
    ["sausage, bratwurst, banger, hot dog", mains.sausages, PAINT.roast, "potato, pea"],
    ["chicken, wing, drumstick, thigh, duck", mains.chicken, "#d98a3c", "lemon, tomato, parsley"],
    ["egg, breakfast", pans.fryUp, PAINT.yolk, "tomato, mushroom, chive"],
    ["rice, quinoa, bulgur", bowls.riceBowl, PAINT.china, "pea, coriander"],
  ]),
  ...group({ rank: "hint", tinted: true }, [
    [
      "sauce, dressing, pesto, gravy, pickle, pickled, kimchi, vinaigrette",
      glasses.jar,
      PAINT.tomato,
      "tomato",
    ],
    ["tea, coffee, chai, mulled", glasses.mug, PAINT.crust, ""],
    ["roasted, roast, baked", pans.tray, PAINT.crust, "potato, thyme"],
    ["skillet, one pan, sauteed, fried, seared", pans.skillet, PAINT.dough, "parsley"],
    ["braised, stewed, one pot, slow cooker", bowls.pot, PAINT.crust, "parsley"],
    ["yogurt, yoghurt", bowls.porridge, PAINT.milk, "blueberry"],
  ]),
];
