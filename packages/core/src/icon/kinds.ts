import { PAINT } from "./colours";
import type { Form } from "./dish";
import * as bake from "./forms/bakes";
import * as bowl from "./forms/bowls";
import * as glass from "./forms/glasses";
import * as hand from "./forms/handfuls";
import * as pan from "./forms/pans";
import * as plate from "./forms/plates";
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
  form: plate.heap,
  colour: PAINT.dough,
  usual: "parsley",
  rank: "hint",
};

/** For a dish of which nothing is known. */
export const COVERED_DISH: Kind = {
  form: hand.cloche,
  colour: PAINT.steel,
  usual: "",
  rank: "hint",
};

export const listKinds = (): [words: string, kind: Kind][] => [
  ...group({ taste: "savoury", tinted: true }, [
    ["soup, bisque, potage", bowl.smoothSoup, BROTH, "parsley"],
    [
      "curry, masala, korma, vindaloo, rendang, rogan josh, saag, palak",
      bowl.curry,
      PAINT.curry,
      "chilli, coriander",
    ],
    ["dip, spread, pate, salsa", bowl.dip, PAINT.cream, "parsley"],
    [
      "spaghetti, linguine, tagliatelle, fettuccine, pappardelle, bucatini, cacio e pepe",
      plate.spaghetti,
      PAINT.tomato,
      "basil, parmesan",
    ],
    [
      "pasta, penne, rigatoni, fusilli, macaroni, mac, orzo, farfalle, orecchiette, tortellini, ravioli",
      plate.shortPasta,
      PAINT.tomato,
      "basil",
    ],
    ["risotto, polenta, grits, mash, mashed potato", plate.risotto, "#f3d691", "parsley, parmesan"],
    ["toast, bruschetta, crostini, tartine, rarebit", plate.toast, PAINT.butter, "tomato, chive"],
    [
      "sandwich, panini, blt, sub, melt, toastie, grilled cheese, banh mi, bagel, croque",
      hand.sandwich,
      "#ee9a94",
      "",
    ],
    ["sushi, maki, kimbap, california roll, sushi roll", hand.sushi, PAINT.salmon, ""],
  ]),
  ...group({ taste: "savoury" }, [
    ["gazpacho", bowl.smoothSoup, PAINT.tomato, "basil"],
    ["borscht", bowl.smoothSoup, PAINT.beet, "dill"],
    [
      "broth, noodle soup, chicken soup, vegetable soup, wonton soup",
      bowl.chunkySoup,
      BROTH,
      "carrot, scallion",
    ],
    ["miso soup", bowl.chunkySoup, BROTH, "tofu, nori, scallion"],
    [
      "minestrone, tom yum, pozole, bouillabaisse, cioppino, bean soup, jjigae",
      bowl.chunkySoup,
      "#e4683a",
      "white bean, carrot, basil",
    ],
    ["chowder, congee", bowl.chunkySoup, PAINT.cream, "corn, potato, chive"],
    ["dal, dhal, daal, dahl, sambar", bowl.chunkySoup, "#f3b234", "lentil, chilli, coriander"],
    [
      "chilli, chili, con carne, mapo",
      bowl.chunkySoup,
      "#c24a2a",
      "kidney bean, coriander, cheddar",
    ],
    ["butter chicken", bowl.curry, PAINT.orange, "chicken, coriander"],
    [
      "stew, goulash, bourguignon, tagine, gumbo, hotpot, hot pot, cassoulet, coq au vin, pot roast, stroganoff, adobo, feijoada",
      bowl.pot,
      "#b85f2c",
      "carrot, potato, parsley",
    ],
    ["ratatouille, caponata", bowl.pot, PAINT.tomato, "aubergine, courgette, basil"],
    [
      "ramen, pho, laksa, udon, soba",
      bowl.noodles,
      PAINT.toast,
      "egg, bok choy, mushroom, scallion",
    ],
    [
      "noodle, pad thai, chow mein, lo mein, yakisoba, japchae, pad see ew",
      bowl.noodles,
      PAINT.crust,
      "lime, carrot, peanut, scallion",
    ],
    [
      "fried rice, biryani, pilaf, pilau, nasi goreng, kedgeree, couscous",
      bowl.riceBowl,
      "#f5cd6b",
      "pea, carrot, scallion",
    ],
    [
      "potato salad, pasta salad, egg salad, bean salad, lentil salad, quinoa salad",
      bowl.riceBowl,
      PAINT.cream,
      "chive",
    ],
    ["fish and chip", plate.fillet, PAINT.toast, "potato, pea, lemon"],
    ["jollof, jambalaya", bowl.riceBowl, "#ee8b47", "chilli, pea, parsley"],
    ["bowl, poke, donburi", bowl.riceBowl, PAINT.china, "avocado, carrot, edamame, scallion"],
    ["bibimbap", bowl.riceBowl, PAINT.china, "fried egg, spinach, carrot, mushroom"],
    ["guacamole", bowl.dip, PAINT.lime, "avocado, coriander, paprika"],
    ["hummus, houmous, baba ganoush", bowl.dip, "#eed19a", "lemon, paprika, parsley"],
    ["tzatziki, raita", bowl.dip, PAINT.milk, "cucumber, dill"],
    ["carbonara", plate.spaghetti, PAINT.butter, "bacon, parmesan"],
    ["bolognese, ragu", plate.spaghetti, "#b5452a", "beef, basil, parmesan"],
    [
      "mac and cheese, mac n cheese, macaroni cheese, macaroni and cheese",
      plate.shortPasta,
      PAINT.curry,
      "chive",
    ],
    ["omelette, omelet", plate.omelette, PAINT.yolk, "tomato, chive"],
    ["scrambled egg, scramble", plate.risotto, "#fbcf4f", "chive"],
    ["meatball, kofta", plate.meatballs, PAINT.tomato, "basil, parmesan"],
    [
      "fritter, patty, fish cake, fishcake, crab cake, latke, falafel, croquette, nugget, pakora, bhaji, rosti, hash brown, arancini",
      plate.patties,
      PAINT.toast,
      "lemon, parsley",
    ],
    [
      "dumpling, gyoza, potsticker, wonton, pierogi, momo, empanada, samosa, pasty, bao",
      plate.dumplings,
      PAINT.cream,
      "scallion",
    ],
    [
      "skewer, kebab, kabob, satay, souvlaki, yakitori",
      plate.skewers,
      PAINT.crust,
      "green pepper, tomato",
    ],
    [
      "shakshuka, menemen, huevos rancheros, baked egg",
      pan.eggsInSauce,
      PAINT.tomato,
      "feta, parsley",
    ],
    ["paella", pan.skillet, PAINT.yolk, "prawn, mussel, pea, lemon"],
    ["frittata, tortilla, hash, okonomiyaki", pan.skillet, PAINT.butter, "spinach, tomato, chive"],
    [
      "stir fry, stirfry, stir fried, kung pao, sweet and sour, bulgogi, fajita, saute",
      pan.stirFry,
      PAINT.crust,
      "broccoli, bell pepper, mushroom, sesame",
    ],
    [
      "roasted vegetable, roast vegetable, roast potato, roasted potato, traybake, tray bake",
      pan.tray,
      PAINT.crust,
      "potato, red onion, carrot, rosemary",
    ],
    [
      "chicken traybake, chicken tray bake, pan chicken",
      pan.chickenTray,
      PAINT.crust,
      "potato, red onion, rosemary",
    ],
    ["gratin, dauphinoise, scalloped potato", pan.gratin, PAINT.cream, "thyme"],
    [
      "casserole, bake, pasta bake, enchilada, shepherd pie, cottage pie, fish pie, cannelloni, parmigiana, eggplant parmesan, cauliflower cheese",
      pan.casserole,
      PAINT.tomato,
      "parsley",
    ],
    ["pizza, calzone", pan.pizza, PAINT.tomato, "tomato, olive, basil"],
    ["margherita, margherita pizza", pan.pizza, PAINT.tomato, "tomato, mozzarella, basil"],
    ["quiche", pan.tart, PAINT.butter, "spinach, tomato, chive"],
    [
      "flatbread, naan, roti, chapati, paratha, pita, pitta, focaccia, quesadilla, dosa",
      pan.flatbread,
      PAINT.cream,
      "parsley",
    ],
    ["burger, cheeseburger, hamburger, slider", hand.burger, PAINT.beef, ""],
    ["taco, tostada", hand.taco, PAINT.roast, "tomato, cheese"],
    ["nacho", bowl.dip, PAINT.yolk, "chilli, scallion"],
    ["wrap, burrito, shawarma, gyro", hand.wrap, PAINT.crust, "tomato, corn"],
    [
      "spring roll, egg roll, summer roll, sausage roll, cabbage roll, lumpia, taquito, wellington, strudel, churro",
      hand.rolls,
      PAINT.orange,
      "chilli",
    ],
    ["fries, french fry, chip, wedge", hand.fries, PAINT.yolk, ""],
    ["baked potato, jacket potato, baked sweet potato", hand.jacket, PAINT.crust, "cheese, chive"],
    [
      "stuffed pepper, stuffed bell pepper, stuffed tomato",
      hand.stuffed,
      PAINT.tomato,
      "corn, bean, parsley",
    ],
    [
      "roast chicken, roasted chicken, whole chicken, roast turkey, roast duck",
      hand.roastBird,
      "#d98a3c",
      "lemon, potato, rosemary",
    ],
    ["lasagne, lasagna, moussaka", bake.layered, "#c9452c", "basil"],
  ]),
  ...group({ taste: "sweet", tinted: true }, [
    [
      "ice cream, gelato, sorbet, sundae, frozen yogurt, granita",
      bowl.scoops,
      PAINT.cream,
      "cherry",
    ],
    ["crumble, crisp, cobbler, bread pudding, clafoutis", pan.crumble, PAINT.cherry, ""],
    ["cake, gateau, sponge, torte, pavlova", bake.cakeSlice, PAINT.dough, "strawberry"],
    ["cheesecake", bake.cheesecake, PAINT.cherry, "raspberry"],
    ["cupcake", bake.cupcake, PAINT.pink, "cherry"],
    ["mug cake, hot chocolate, hot cocoa, latte, cappuccino, toddy", glass.mug, PAINT.roast, ""],
    ["bar, square, blondie, flapjack, baklava", bake.squares, PAINT.toast, "almond"],
    ["doughnut, donut", bake.ring, PAINT.pink, ""],
    [
      "smoothie, milkshake, shake, juice, lassi, cocktail, punch, iced tea, iced coffee",
      glass.glass,
      PAINT.pink,
      "strawberry",
    ],
    [
      "jam, jelly, curd, chutney, compote, marmalade, preserve, relish",
      glass.jar,
      PAINT.cherry,
      "strawberry",
    ],
    [
      "mousse, pudding, parfait, trifle, fool, posset, eton mess",
      glass.coupe,
      PAINT.cream,
      "raspberry",
    ],
    [
      "flan, panna cotta, creme caramel, creme brulee, custard",
      glass.moulded,
      PAINT.roast,
      "raspberry",
    ],
  ]),
  ...group({ taste: "sweet" }, [
    [
      "porridge, oatmeal, oat, granola, muesli, rice pudding, smoothie bowl, yogurt bowl",
      bowl.porridge,
      PAINT.cream,
      "blueberry, almond",
    ],
    ["fruit salad", bowl.porridge, PAINT.butter, "strawberry, kiwi, blueberry, mango"],
    ["pancake, crepe, hotcake, blini", bake.pancakes, PAINT.toast, ""],
    ["waffle", plate.waffle, PAINT.toast, "strawberry, blueberry"],
    ["french toast", plate.toast, PAINT.toast, "strawberry, blueberry"],
    ["muffin", bake.muffin, "#ecb666", ""],
    ["cookie, biscuit, shortbread, snickerdoodle, macaroon, biscotti", bake.cookies, "#ecb666", ""],
    ["brownie, fudge", bake.squares, "#63361f", ""],
    ["tiramisu", bake.tiramisu, PAINT.beef, "coffee"],
    ["cinnamon roll, cinnamon bun, danish", bake.spiral, PAINT.toast, ""],
    [
      "banana bread, pumpkin bread, zucchini bread, loaf cake, pound cake, drizzle cake, gingerbread",
      bake.loaf,
      PAINT.dough,
      "",
    ],
    ["lemonade, margarita, mojito", glass.glass, "#f8ea94", "lemon"],
  ]),
  ...group({ tinted: true }, [
    ["pie", pan.pie, PAINT.roast, ""],
    ["pumpkin pie, lime pie, pecan pie, meringue pie, chocolate tart", pan.tart, PAINT.butter, ""],
  ]),
  ...group({}, [
    ["tart, galette, tatin", pan.tart, PAINT.cream, "strawberry, blueberry"],
    [
      "salad, nicoise, slaw, coleslaw, tabbouleh, fattoush, panzanella",
      bowl.salad,
      PAINT.sprout,
      "tomato, cucumber",
    ],
    ["bread, loaf, cornbread, brioche", bake.loaf, PAINT.milk, ""],
    ["meatloaf, meat loaf", bake.loaf, PAINT.roast, ""],
    [
      "sourdough, sourdough bread, soda bread, knead bread, baguette, ciabatta, challah",
      bake.roundLoaf,
      PAINT.toast,
      "",
    ],
    ["bun, roll, scone", bake.buns, PAINT.toast, ""],
  ]),
  ...group({ taste: "savoury", rank: "main food" }, [
    ["salmon, trout", plate.fillet, PAINT.salmon, "lemon, asparagus, dill"],
    [
      "cod, haddock, halibut, tilapia, hake, tuna, fillet",
      plate.fillet,
      PAINT.dough,
      "lemon, pea, parsley",
    ],
    [
      "fish, mackerel, sardine, bass, bream, snapper",
      plate.wholeFish,
      PAINT.steel,
      "lemon, tomato",
    ],
    [
      "steak, beef, lamb, brisket, venison, ribeye, sirloin",
      plate.steak,
      "#96482a",
      "potato, tomato, rosemary",
    ],
    [
      "pork, chop, schnitzel, cutlet, katsu, chicken breast, turkey, ham",
      plate.steak,
      "#d68a45",
      "lemon, potato, thyme",
    ],
    ["rib", plate.ribs, "#963a22", "corn, scallion"],
    ["sausage, bratwurst, banger, hot dog", plate.sausages, PAINT.roast, "potato, pea"],
    ["chicken, wing, drumstick, thigh, duck", plate.chicken, "#d98a3c", "lemon, tomato, parsley"],
    ["egg, breakfast", pan.fryUp, PAINT.yolk, "tomato, bacon, chive"],
    ["rice, quinoa, bulgur", bowl.riceBowl, PAINT.china, "pea, coriander"],
  ]),
  ...group({ rank: "hint", tinted: true }, [
    [
      "sauce, dressing, pesto, gravy, pickle, pickled, kimchi, vinaigrette",
      glass.jar,
      PAINT.tomato,
      "tomato",
    ],
    ["tea, coffee, chai, mulled", glass.mug, PAINT.crust, ""],
    ["roasted, roast, baked", pan.tray, PAINT.crust, "potato, thyme"],
    ["skillet, one pan, sauteed, fried, seared", pan.skillet, PAINT.dough, "parsley"],
    ["braised, stewed, one pot, slow cooker", bowl.pot, PAINT.crust, "parsley"],
    ["yogurt, yoghurt", bowl.porridge, PAINT.milk, "blueberry"],
  ]),
];
