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
  {
    technique: "caramel bars",
    title: "Caramel bars with white chocolate",
    own: ["white chocolate"],
    takes: [["cocoa"]],
    minutes: 180,
    needs: { oven: true },
    serves: 16,
    isBatch: true,
    ingredients:
      "225 g plain flour; 75 g sugar; 150 g butter, softened; 397 g dulce de leche; 200 g white chocolate, melted",
    tools: ["bowl", "square tin"],
    steps: `
      Heat the oven to 170°C. Rub the flour, sugar and butter together in a bowl. Press into a lined square tin and bake for 25 minutes. Cool.
      Spread with the dulce de leche and chill for 1 hour.
      Spread the chocolate on top. Chill for 1 hour, then cut into squares.`,
  },
  {
    technique: "twice baked",
    title: "Pumpkin seed biscotti",
    own: ["pumpkin seeds"],
    takes: [["bakingNut", "nut", "driedFruit"], ["citrus"]],
    minutes: 70,
    needs: { raising: true, oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "250 g plain flour; 150 g sugar; 1 tsp baking powder; 2 eggs, beaten; 120 g pumpkin seeds",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 170°C. Mix the flour, sugar, baking powder, eggs and pumpkin seeds in a bowl to a stiff dough.
      Shape into two flat logs on a lined baking tray. Bake for 25 minutes, then cool for 10 minutes.
      Cut into 1 cm slices and bake for 15 minutes, turning once, until dry.`,
  },
  {
    technique: "egg white biscuits",
    title: "Chewy hazelnut biscuits",
    own: ["ground hazelnuts"],
    takes: [["bakingNut", "nut"]],
    minutes: 30,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients: "2 egg whites; 120 g caster sugar; 170 g ground hazelnuts",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 170°C. Whisk the egg whites and sugar in a bowl until frothy. Stir in the ground hazelnuts.
      Heap spoonfuls on a lined baking tray. Bake for 15 minutes, until golden. Cool on the tray.`,
  },
  {
    technique: "cereal bars",
    title: "Bran flake squares",
    own: ["bran flakes"],
    takes: [["driedFruit"]],
    minutes: 75,
    serves: 12,
    isBatch: true,
    ingredients: "50 g butter; 250 g marshmallows; 160 g bran flakes",
    tools: ["saucepan", "square tin"],
    steps: `
      Melt the butter and marshmallows in a saucepan over low heat for 5 minutes. Take off the heat and stir in the bran flakes.
      Press into a lined square tin. Chill for 1 hour, then cut into squares.`,
  },
  {
    technique: "truffles",
    title: "White chocolate truffles",
    own: ["white chocolate"],
    takes: [["cocoa"], ["citrus", "sweetSpice"]],
    minutes: 270,
    serves: 10,
    isBatch: true,
    ingredients: "180 ml double cream; 250 g white chocolate, chopped; 3 tbsp icing sugar",
    tools: ["saucepan"],
    steps: `
      Heat the cream in a saucepan until steaming. Take off the heat and stir in the chocolate until smooth.
      Chill for 4 hours, until firm.
      Roll teaspoonfuls into balls and coat them in the icing sugar. Keep in the fridge.`,
  },
];
