import { lighter, PAINT } from "./colours";
import * as cut from "./pieces/cuts";
import * as savoury from "./pieces/savoury";
import * as sweet from "./pieces/sweet";
import type { Colour, Shape } from "./svg";

export type Taste = "savoury" | "sweet";

/** How a food shows in a dish. */
export type Look = {
  shape?: Shape;
  /** The uncut food, where a piece of it would not be recognised alone. */
  whole?: Shape;
  /** The colour that it gives a sauce or batter when the title names it. */
  tint?: Colour;
  /** Absent when it suits both. */
  taste?: Taste;
  /** A hidden food vanishes into most dishes, so it is drawn only when the title names it. */
  role: "piece" | "meat" | "sprinkle" | "hidden";
};

type Row = [words: string, shape?: Shape, tint?: Colour, whole?: Shape];

const group = (role: Look["role"], taste: Taste | undefined, rows: Row[]): [string, Look][] =>
  rows.map(([words, shape, tint, whole]) => [words, { role, taste, shape, tint, whole }]);

export const listLooks = (): [words: string, look: Look][] => [
  ...group("piece", "savoury", [
    ["tomato, cherry tomato, marinara, pomodoro, salsa, caprese", savoury.tomato(), PAINT.tomato],
    ["mushroom, shiitake, porcini, funghi", savoury.mushroom(), "#e6cda3"],
    ["broccoli, broccolini, sprout", savoury.floret(PAINT.leaf), PAINT.lime],
    ["cauliflower, gobi", savoury.floret(PAINT.milk), PAINT.cream],
    ["carrot, vegetable, veggie, veg", savoury.carrot(), PAINT.orange],
    ["pumpkin, squash, butternut", savoury.pumpkin(), "#f5a031"],
    ["sweet potato, yam", cut.cube(PAINT.orange), PAINT.orange, savoury.tuber("#c0583f")],
    [
      "potato, aloo, gnocchi, parsnip, turnip",
      cut.chunk(PAINT.butter),
      PAINT.cream,
      savoury.tuber(PAINT.toast),
    ],
    ["aubergine, eggplant", savoury.aubergine()],
    ["bell pepper, red pepper, capsicum", cut.strip(PAINT.tomato), PAINT.tomato],
    ["green pepper, green bean, snap pea, okra, celery", cut.strip(PAINT.leaf)],
    ["chilli, chili, chile, jalapeno, arrabbiata, harissa", savoury.chilli(), PAINT.tomato],
    ["red onion", savoury.onion(PAINT.beet), undefined, savoury.bulb(PAINT.beet)],
    [
      "courgette, zucchini, cucumber, pickle, gherkin",
      cut.round(PAINT.herb, PAINT.sprout),
      PAINT.sprout,
    ],
    ["radish", cut.round(PAINT.cherry, PAINT.china)],
    ["beet, beetroot, red cabbage", cut.ball(PAINT.beet), PAINT.beet],
    ["avocado", savoury.avocado(), PAINT.lime],
    ["asparagus", savoury.spears(), PAINT.lime],
    [
      "spinach, kale, chard, saag, palak, bok choy, pak choi, seaweed, nori, watercress, rocket, arugula",
      cut.leaf(PAINT.herb),
      PAINT.leaf,
    ],
    ["lettuce, cabbage, romaine, artichoke, fennel", cut.leaf(PAINT.lime)],
    ["leek", savoury.rings(PAINT.lime), PAINT.sprout],
    ["pea, edamame, broad bean, caper", cut.beads(PAINT.leaf), PAINT.lime],
    ["corn, sweetcorn", cut.beads(PAINT.yolk), PAINT.butter],
    ["chickpea, chana, garbanzo", cut.beads(PAINT.dough)],
    ["black bean", cut.beans("#3f3247"), PAINT.beef],
    ["bean, kidney bean", cut.beans("#8f2f2c")],
    ["white bean, butter bean, cannellini", cut.beans(PAINT.milk)],
    ["olive, puttanesca", savoury.olive()],
    ["feta, tofu, paneer, halloumi, goat cheese", cut.cube(PAINT.milk)],
    ["mozzarella, burrata, ricotta, scallop", cut.ball(PAINT.china)],
    ["boiled egg", savoury.boiledEgg()],
    ["crouton, tempeh", cut.cube(PAINT.toast)],
  ]),
  ...group("meat", "savoury", [
    ["chicken, turkey, duck", cut.chunk("#e0a058")],
    [
      "beef, steak, lamb, mutton, venison, brisket, mince, meat",
      cut.chunk(PAINT.beef),
      PAINT.roast,
    ],
    ["pork, carnitas", cut.chunk("#c9744c"), PAINT.roast],
    ["meatball", cut.ball(PAINT.beef), PAINT.tomato],
    ["bacon, pancetta, guanciale, prosciutto, blt", savoury.bacon()],
    ["ham", cut.cube("#ee9a94"), "#ee9a94"],
    ["sausage, chorizo, pepperoni, salami", savoury.salami()],
    ["prawn, shrimp, crab, lobster, seafood, scampi", savoury.prawn()],
    ["mussel, clam, oyster, vongole", savoury.mussel()],
    ["salmon, trout", savoury.flake(PAINT.salmon), PAINT.salmon],
    ["tuna", savoury.flake("#dd8480"), "#dd8480"],
    ["fish, cod, haddock, halibut, tilapia, hake", savoury.flake(PAINT.cream), PAINT.cream],
  ]),
  ...group("piece", "sweet", [
    ["strawberry, berry, fruit", sweet.strawberry(), "#f0788a"],
    ["blueberry, blackcurrant, acai", sweet.blueberries(), "#7a62b0"],
    ["raspberry, cranberry, pomegranate", sweet.bramble("#d9365c"), "#dd5578"],
    ["blackberry, grape", sweet.bramble(PAINT.plum), PAINT.plum],
    ["cherry", sweet.cherries(), PAINT.cherry],
    ["rhubarb", cut.strip("#e0566c"), "#e0566c"],
    ["banana, plantain", cut.round(PAINT.butter, PAINT.milk), "#f0cf82", sweet.banana()],
    ["apple", cut.fruit("#d83a3a"), "#dd9a3c"],
    ["pear", sweet.pear(), PAINT.cream],
    ["peach, apricot, nectarine", cut.fruit("#f79a56"), "#f7a348"],
    ["plum, fig", cut.fruit(PAINT.plum), PAINT.beet],
    ["mango, papaya", cut.wedge(PAINT.orange, PAINT.yolk), PAINT.yolk],
    ["pineapple, hawaiian", cut.wedge(PAINT.curry, PAINT.butter), PAINT.butter],
    ["watermelon, melon", cut.wedge(PAINT.leaf, "#ef5d64"), "#ef5d64"],
    ["kiwi", cut.round(PAINT.roast, PAINT.lime), PAINT.lime],
    ["raisin, sultana, date, currant", cut.beans(PAINT.beef)],
    ["chocolate chip", cut.cube(PAINT.cocoa), undefined, sweet.chocolate()],
    ["chocolate, cocoa, fudge, mocha", sweet.chocolate(), "#6e3d25"],
  ]),
  ...group("piece", undefined, [
    ["lemon", cut.citrus("#f9d23c"), PAINT.butter],
    ["lime", cut.citrus(PAINT.lime), PAINT.sprout],
    ["orange, clementine, grapefruit, marmalade", cut.citrus(PAINT.orange), "#f79a2f"],
    ["almond, walnut, pecan, hazelnut, peanut, cashew, nut", sweet.nut(PAINT.crust), PAINT.crust],
    ["pistachio", sweet.nut(PAINT.lime), PAINT.sprout],
  ]),
  ...group("sprinkle", "savoury", [
    ["basil, sage", savoury.basil()],
    ["pesto", savoury.basil(), PAINT.leaf],
    ["parsley, cilantro, coriander, oregano, herb", savoury.parsley()],
    ["rosemary, thyme, dill, tarragon", savoury.sprig()],
    ["spring onion, green onion, scallion, chive", savoury.rings(PAINT.leaf)],
    ["parmesan, pecorino", savoury.shavings(PAINT.milk)],
    ["cheddar, gruyere", savoury.shavings(PAINT.yolk), PAINT.butter],
    ["chilli flake, chili flake, pepper flake, paprika", cut.seeds(PAINT.cherry)],
    ["sesame, pine nut", cut.seeds(PAINT.milk)],
    ["pumpkin seed", cut.seeds(PAINT.herb)],
  ]),
  ...group("sprinkle", undefined, [["mint", savoury.basil()]]),
  ...group("hidden", undefined, [
    ["egg", undefined, undefined, savoury.boiledEgg()],
    ["fried egg, poached egg", savoury.friedEgg()],
    ["onion, shallot", undefined, PAINT.crust, savoury.bulb(PAINT.toast)],
    ["garlic, aglio", undefined, undefined, savoury.bulb(PAINT.milk)],
    ["pepper", cut.strip(PAINT.tomato)],
    ["cheese", cut.cube(PAINT.yolk), PAINT.butter],
    ["lentil", cut.beads(PAINT.crust), PAINT.curry],
    ["noodle, macaroni, pasta", savoury.penne(PAINT.butter)],
    ["coconut", undefined, PAINT.cream, sweet.coconut()],
    ["coffee, espresso", sweet.coffeeBean(), PAINT.roast],
    ["cinnamon, chai, gingerbread", undefined, PAINT.crust, sweet.cinnamon()],
    ["vanilla, alfredo, cacio, black pepper", undefined, PAINT.cream],
    ["caramel, toffee, teriyaki, bbq, barbecue", undefined, PAINT.roast],
    ["green, matcha, verde", undefined, PAINT.lime],
    ["red, kimchi, tikka, tandoori, buffalo", undefined, lighter(PAINT.tomato, 0.05)],
    ["yellow, saffron, turmeric, korma, milanese", undefined, PAINT.yolk],
  ]),
];
