import type { Base } from "../base";

export const BISCUITS: Base[] = [
  {
    technique: "cookies",
    title: "Currant cookies",
    own: ["currants"],
    takes: [["bakingNut", "cocoa", "driedFruit"], ["sweetSpice"]],
    offer: { as: "cookies", meals: ["baking", "snack"] },
    minutes: 30,
    needs: { leastMinutes: 6 },
    serves: 12,
    isBatch: true,
    ingredients:
      "125 g butter, softened; 150 g sugar; 1 egg; 200 g plain flour; 1 tsp baking powder; 100 g currants",
    tools: ["bowl", "baking trays"],
    steps: `
      Heat the oven to 180°C and line two baking trays.
      Beat the butter and sugar in a bowl, then beat in the egg. Stir in the flour, baking powder and currants.
      Space spoonfuls well apart on the trays. Bake for 12 minutes, until golden at the edges. Cool on the trays.`,
  },
  {
    technique: "shortbread",
    title: "Caraway shortbread",
    own: ["caraway"],
    takes: [["citrus", "bakingNut", "sweetSpice"]],
    offer: { as: "shortbread", meals: ["baking"] },
    minutes: 55,
    needs: { oven: true, leastMinutes: 8 },
    serves: 12,
    isBatch: true,
    ingredients: "150 g butter, softened; 75 g sugar; 225 g plain flour; 1 tsp caraway seeds",
    tools: ["bowl", "baking tray"],
    steps: `
      Beat the butter and sugar in a bowl. Mix in the flour and caraway to make a dough.
      Roll 1 cm thick, cut into fingers and chill on a lined baking tray for 20 minutes. Heat the oven to 170°C.
      Bake for 20 minutes, until pale gold. Cool on the tray.`,
  },
  {
    technique: "oat bars",
    title: "Currant flapjacks",
    own: ["currants"],
    takes: [["bakingNut", "driedFruit"], ["oats"]],
    offer: { as: "flapjacks", meals: ["baking", "snack", "packed"] },
    minutes: 35,
    serves: 12,
    isBatch: true,
    ingredients: "175 g butter; 100 g sugar; 120 g golden syrup; 330 g oats; 80 g currants",
    tools: ["saucepan", "20 cm square tin"],
    steps: `
      Heat the oven to 170°C and line a square tin.
      Melt the butter, sugar and syrup in a saucepan over low heat. Stir in the oats and currants.
      Press into the tin. Bake for 25 minutes, until golden. Cool, then cut into bars.`,
  },
  {
    technique: "topped bars",
    title: "Grapefruit squares",
    own: ["grapefruit juice"],
    takes: [["citrus"]],
    minutes: 180,
    serves: 12,
    isBatch: true,
    ingredients:
      "125 g butter, melted; 50 g icing sugar; 170 g plain flour; 3 eggs; 200 g caster sugar; 2 tbsp cornflour; 130 ml grapefruit juice",
    tools: ["bowl", "20 cm square tin"],
    steps: `
      Heat the oven to 170°C. Mix the butter, icing sugar and plain flour, press into a lined square tin and bake for 20 minutes.
      Whisk the eggs, caster sugar, cornflour and grapefruit juice in a bowl, and pour it over the base.
      Bake for 22 minutes, until set. Cool, chill for 2 hours and cut into squares.`,
  },
  {
    technique: "fridge cake",
    title: "Currant fridge cake",
    own: ["currants"],
    takes: [["driedFruit", "bakingNut"]],
    minutes: 200,
    serves: 12,
    isBatch: true,
    ingredients:
      "125 g butter; 250 g dark chocolate, chopped; 3 tbsp golden syrup; 200 g digestive biscuits, broken; 100 g currants",
    tools: ["saucepan", "20 cm square tin"],
    steps: `
      Melt the butter, chocolate and syrup in a saucepan over low heat. Cool for 10 minutes.
      Stir in the biscuits and currants, and press into a lined square tin.
      Chill for 3 hours, until firm, then cut into squares.`,
  },
  {
    technique: "fudge",
    title: "Currant fudge",
    own: ["currants"],
    takes: [["bakingNut", "driedFruit"]],
    minutes: 250,
    serves: 20,
    isBatch: true,
    ingredients: "400 g dark chocolate, chopped; 397 g condensed milk; 25 g butter; 80 g currants",
    tools: ["saucepan", "20 cm square tin"],
    steps: `
      Stir the chocolate, condensed milk and butter in a saucepan over low heat for 5 minutes, until smooth. Stir in the currants.
      Spread in a lined square tin. Chill for 4 hours, until firm, then cut into squares.`,
  },
  {
    technique: "rolled sweets",
    title: "Prune and oat balls",
    own: ["prunes", "pumpkin seeds"],
    takes: [["driedFruit"], ["nut"], ["cocoa"]],
    minutes: 45,
    serves: 8,
    isBatch: true,
    ingredients: "200 g soft prunes, stoned; 80 g oats; 80 g pumpkin seeds; 2 tbsp maple syrup",
    tools: ["food processor"],
    steps: `
      Blend the prunes, oats, pumpkin seeds and maple syrup in a food processor until the mixture clumps.
      Roll into small balls and chill for 30 minutes.`,
  },
];
