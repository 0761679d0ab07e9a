import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";

/** In the order of a walk through a shop, with what melts last. */
export const AISLES = [
  "Fruit and veg",
  "Bakery",
  "Meat and fish",
  "Dairy, eggs and chilled",
  "Pasta, rice and grains",
  "Tins and jars",
  "Oils and sauces",
  "Herbs and spices",
  "Baking",
  "Nuts and snacks",
  "Drinks",
  "Frozen",
  "Tools",
  "Other",
] as const;

export type Aisle = (typeof AISLES)[number];

const aisle = foodAttribute<Aisle>([
  ["Fruit and veg", "@leaf, @vegetable, @fruit, @herb, turmeric root, coleslaw mix"],
  ["Meat and fish", "@meat, @seafood"],
  [
    "Bakery",
    `bread, flatbread, tortilla, bread roll, burger bun, hot dog bun, brioche bun, bao, brioche,
    challah, focaccia, pumpernickel, soda bread, cornbread, banana bread, bagel, english muffin,
    crumpet, croissant, panettone, injera, arepa, pizza base`,
  ],
  [
    "Dairy, eggs and chilled",
    `@dairy, pastry, pizza dough, garlic bread, ravioli, tortellini, gnocchi, pierogi, wonton wrapper,
    dumpling wrapper, tteok, lard, hummus, tzatziki, guacamole, coleslaw, raita, falafel, kimchi,
    baba ganoush, pico de gallo, natto, fresh yeast`,
  ],
  ["Pasta, rice and grains", "@grain, @pulse, breadcrumb, textured vegetable protein"],
  [
    "Tins and jars",
    `bean, chickpea, canned tomato, passata, tomato paste, sundried tomato, pumpkin puree,
    roasted red pepper, baked bean, refried bean, mushy pea, creamed corn, canned corn, coconut milk,
    coconut cream, creamed coconut, cream of coconut, chestnut puree, cream of mushroom soup,
    cream of chicken soup, tomato soup, olive, pickle, caper, caperberry, sauerkraut, pickled onion,
    pickled ginger, pimento, preserved lemon, pepperoncini, pickled jalapeno, pickled beetroot,
    chutney, jam, marmalade, lemon curd, redcurrant jelly, chilli jam, nut butter, nutella, honey,
    maple syrup, agave syrup, yeast extract, tuna, anchovy, sardine, spam, corned beef, bamboo shoot,
    water chestnut, heart of palm, artichoke heart, chipotle, ackee, vine leaf, evaporated milk,
    condensed milk, stock, stock cube`,
  ],
  ["Oils and sauces", "@pantry, tamarind, horseradish, wasabi, ghee, seaweed"],
  [
    "Herbs and spices",
    `@spice, bay leaf, oregano, marjoram, mixed herb, herbes de provence, bouquet garni,
    italian seasoning, lavender, fenugreek leaf, dried chilli, bonito flake, dried shrimp`,
  ],
  [
    "Baking",
    `flour, self raising flour, wholemeal flour, cake flour, pastry flour, rye flour, spelt flour,
    buckwheat flour, rice flour, glutinous rice flour, coconut flour, oat flour, chickpea flour,
    gluten free flour, tapioca flour, potato starch, masa harina, cornstarch, arrowroot,
    vital wheat gluten, sugar, icing sugar, palm sugar, coconut sugar, vanilla sugar, jam sugar,
    jaggery, molasses, golden syrup, corn syrup, glucose syrup, sweetener, chocolate, white chocolate,
    unsweetened chocolate, cocoa, cacao nib, chocolate chip, white chocolate chip, marzipan, fondant,
    marshmallow, sprinkles, food coloring, mixed peel, glace cherry, crystallized ginger, stem ginger,
    mincemeat, custard powder, baking powder, baking soda, cream of tartar, agar, pectin, xanthan gum,
    citric acid, gelatin, yeast, vanilla, almond extract, peppermint extract, lemon extract,
    orange extract, rose water, orange blossom water, shortening, suet, powdered milk, ground almond,
    desiccated coconut, coconut flake, cake mix, pancake mix, icing, dulce de leche, meringue nest`,
  ],
  [
    "Nuts and snacks",
    `@nut, dried fruit, date, goji berry, biscuit, ladyfinger, vanilla wafer, cracker, saltine, oatcake,
    pretzel, potato chip, tortilla chip, prawn cracker, popcorn, jerky, biltong`,
  ],
  ["Drinks", "@drink, orange juice, grapefruit juice, drinking chocolate"],
  [
    "Frozen",
    `ice cream, sorbet, frozen yogurt, ice lolly, pea, edamame, mixed vegetable, french fry, hash brown,
    fish finger, chicken nugget, gyoza`,
  ],
  ["Tools", "@tool"],
]);

/** Where a shop keeps a food in its usual state. */
export const aisleOf = (food: Food): Aisle => aisle(food) ?? "Other";
