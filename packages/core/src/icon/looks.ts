import type { VisibleFoodId } from "../foods";
import { lighter, PAINT } from "./colours";
import { mapRows } from "./map-rows";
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

const group = <Id extends VisibleFoodId>(
  role: Look["role"],
  taste: Taste | undefined,
  rows: Record<Id, [shape?: Shape, tint?: Colour, whole?: Shape]>,
): Record<Id, Look> =>
  mapRows(rows, ([shape, tint, whole]) => ({ role, taste, shape, tint, whole }));

const listLooks = (): Record<VisibleFoodId, Look> => ({
  ...group("piece", "savoury", {
    tomato: [savoury.tomato(), PAINT.tomato],
    mushroom: [savoury.mushroom(), "#e6cda3"],
    broccoli: [savoury.floret(PAINT.leaf), PAINT.lime],
    cauliflower: [savoury.floret(PAINT.milk), PAINT.cream],
    carrot: [savoury.carrot(), PAINT.orange],
    pumpkin: [savoury.pumpkin(), "#f5a031"],
    sweetPotato: [cut.cube(PAINT.orange), PAINT.orange, savoury.tuber("#c0583f")],
    potato: [cut.chunk(PAINT.butter), PAINT.cream, savoury.tuber(PAINT.toast)],
    aubergine: [savoury.aubergine()],
    bellPepper: [cut.strip(PAINT.tomato), PAINT.tomato],
    greenPepper: [cut.strip(PAINT.leaf)],
    chilli: [savoury.chilli(), PAINT.tomato],
    redOnion: [savoury.onion(PAINT.beet), undefined, savoury.bulb(PAINT.beet)],
    courgette: [cut.round(PAINT.herb, PAINT.sprout), PAINT.sprout],
    radish: [cut.round(PAINT.cherry, PAINT.china)],
    beet: [cut.ball(PAINT.beet), PAINT.beet],
    avocado: [savoury.avocado(), PAINT.lime],
    asparagus: [savoury.spears(), PAINT.lime],
    spinach: [cut.leaf(PAINT.herb), PAINT.leaf],
    lettuce: [cut.leaf(PAINT.lime)],
    leek: [savoury.rings(PAINT.lime), PAINT.sprout],
    pea: [cut.beads(PAINT.leaf), PAINT.lime],
    corn: [cut.beads(PAINT.yolk), PAINT.butter],
    chickpea: [cut.beads(PAINT.dough)],
    blackBean: [cut.beans("#3f3247"), PAINT.beef],
    bean: [cut.beans("#8f2f2c")],
    whiteBean: [cut.beans(PAINT.milk)],
    olive: [savoury.olive()],
    feta: [cut.cube(PAINT.milk)],
    mozzarella: [cut.ball(PAINT.china)],
    boiledEgg: [savoury.boiledEgg()],
    crouton: [cut.cube(PAINT.toast)],
  }),
  ...group("meat", "savoury", {
    chicken: [cut.chunk("#e0a058")],
    beef: [cut.chunk(PAINT.beef), PAINT.roast],
    pork: [cut.chunk("#c9744c"), PAINT.roast],
    meatball: [cut.ball(PAINT.beef), PAINT.tomato],
    bacon: [savoury.bacon()],
    ham: [cut.cube("#ee9a94"), "#ee9a94"],
    sausage: [savoury.salami()],
    prawn: [savoury.prawn()],
    mussel: [savoury.mussel()],
    salmon: [savoury.flake(PAINT.salmon), PAINT.salmon],
    tuna: [savoury.flake("#dd8480"), "#dd8480"],
    fish: [savoury.flake(PAINT.cream), PAINT.cream],
  }),
  ...group("piece", "sweet", {
    strawberry: [sweet.strawberry(), "#f0788a"],
    blueberry: [sweet.blueberries(), "#7a62b0"],
    raspberry: [sweet.bramble("#d9365c"), "#dd5578"],
    blackberry: [sweet.bramble(PAINT.plum), PAINT.plum],
    cherry: [sweet.cherries(), PAINT.cherry],
    rhubarb: [cut.strip("#e0566c"), "#e0566c"],
    banana: [cut.round(PAINT.butter, PAINT.milk), "#f0cf82", sweet.banana()],
    apple: [cut.fruit("#d83a3a"), "#dd9a3c"],
    pear: [sweet.pear(), PAINT.cream],
    peach: [cut.fruit("#f79a56"), "#f7a348"],
    plum: [cut.fruit(PAINT.plum), PAINT.beet],
    mango: [cut.wedge(PAINT.orange, PAINT.yolk), PAINT.yolk],
    pineapple: [cut.wedge(PAINT.curry, PAINT.butter), PAINT.butter],
    watermelon: [cut.wedge(PAINT.leaf, "#ef5d64"), "#ef5d64"],
    kiwi: [cut.round(PAINT.roast, PAINT.lime), PAINT.lime],
    raisin: [cut.beans(PAINT.beef)],
    chocolateChip: [cut.cube(PAINT.cocoa), undefined, sweet.chocolate()],
    chocolate: [sweet.chocolate(), "#6e3d25"],
  }),
  ...group("piece", undefined, {
    lemon: [cut.citrus("#f9d23c"), PAINT.butter],
    lime: [cut.citrus(PAINT.lime), PAINT.sprout],
    orange: [cut.citrus(PAINT.orange), "#f79a2f"],
    almond: [sweet.nut(PAINT.crust), PAINT.crust],
    pistachio: [sweet.nut(PAINT.lime), PAINT.sprout],
  }),
  ...group("sprinkle", "savoury", {
    basil: [savoury.basil()],
    pesto: [savoury.basil(), PAINT.leaf],
    parsley: [savoury.parsley()],
    rosemary: [savoury.sprig()],
    springOnion: [savoury.rings(PAINT.leaf)],
    parmesan: [savoury.shavings(PAINT.milk)],
    cheddar: [savoury.shavings(PAINT.yolk), PAINT.butter],
    chilliFlake: [cut.seeds(PAINT.cherry)],
    sesame: [cut.seeds(PAINT.milk)],
    pumpkinSeed: [cut.seeds(PAINT.herb)],
  }),
  ...group("sprinkle", undefined, {
    mint: [savoury.basil()],
  }),
  ...group("hidden", undefined, {
    egg: [undefined, undefined, savoury.boiledEgg()],
    friedEgg: [savoury.friedEgg()],
    onion: [undefined, PAINT.crust, savoury.bulb(PAINT.toast)],
    garlic: [undefined, undefined, savoury.bulb(PAINT.milk)],
    pepper: [cut.strip(PAINT.tomato)],
    cheese: [cut.cube(PAINT.yolk), PAINT.butter],
    lentil: [cut.beads(PAINT.crust), PAINT.curry],
    noodle: [savoury.penne(PAINT.butter)],
    coconut: [undefined, PAINT.cream, sweet.coconut()],
    coffee: [sweet.coffeeBean(), PAINT.roast],
    cinnamon: [undefined, PAINT.crust, sweet.cinnamon()],
    vanilla: [undefined, PAINT.cream],
    caramel: [undefined, PAINT.roast],
    green: [undefined, PAINT.lime],
    red: [undefined, lighter(PAINT.tomato, 0.05)],
    yellow: [undefined, PAINT.yolk],
  }),
});

let looks: Record<VisibleFoodId, Look> | undefined;

/** The shapes are drawn on first use. */
export const lookOf = (id: VisibleFoodId): Look => {
  looks ??= listLooks();
  return looks[id];
};
