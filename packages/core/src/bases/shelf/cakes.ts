import type { Base } from "../base";

export const CAKES: Base[] = [
  {
    technique: "loaf cake",
    title: "Poppy seed loaf cake",
    own: ["poppy seeds"],
    takes: [["citrus", "cocoa", "bakingNut", "sweetSpice"]],
    offer: { as: "loaf cake", meals: ["cake", "baking"] },
    minutes: 70,
    needs: { raising: true, oven: true, leastMinutes: 25 },
    serves: 10,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 3 tbsp milk; 2 tbsp poppy seeds",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder, milk and poppy seeds. Spoon into the tin.
      Bake for 50 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "loaf cake",
    title: "Parsnip loaf cake",
    own: ["parsnip"],
    takes: [
      ["bakingFruit", "softFruit", "root"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "loaf cake", meals: ["cake", "baking"] },
    minutes: 75,
    needs: { raising: true, oven: true, leastMinutes: 25 },
    serves: 10,
    isBatch: true,
    ingredients:
      "2 eggs; 150 g sugar; 120 ml vegetable oil; 250 g parsnips, grated; 225 g plain flour; 2 tsp baking powder",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Whisk the eggs, sugar and oil in a bowl. Stir in the parsnips.
      Fold in the flour and baking powder. Spoon into the tin.
      Bake for 55 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "cake",
    title: "Fig cake",
    own: ["figs"],
    takes: [
      ["bakingFruit", "softFruit", "citrus", "bakingNut"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "cake", meals: ["cake", "pudding", "baking"] },
    minutes: 60,
    needs: { oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 3 tbsp milk; 150 g figs, chopped",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder, milk and figs. Spread in the tin.
      Bake for 45 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "cake",
    title: "Cocoa and malt cake",
    own: ["malt extract"],
    takes: [["cocoa"], ["bakingNut", "softFruit"]],
    offer: { as: "chocolate cake", meals: ["cake", "pudding", "baking"] },
    minutes: 55,
    needs: { oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 200 g sugar; 3 eggs; 170 g plain flour; 45 g cocoa; 2 tsp baking powder; 90 ml milk; 1 tbsp malt extract",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, cocoa, baking powder, milk and malt extract. Spread in the tin.
      Bake for 40 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "soaked cake",
    title: "Grapefruit syrup cake",
    own: ["grapefruit"],
    takes: [["citrus"]],
    offer: { as: "drizzle cake", meals: ["cake", "baking"] },
    minutes: 75,
    needs: { oven: true, leastMinutes: 20 },
    serves: 10,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 1 grapefruit, zested and juiced; 80 g icing sugar",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder and grapefruit zest. Spoon into the tin.
      Bake for 50 minutes, until a skewer comes out clean.
      Stir the juice into the icing sugar. Prick the warm cake, pour it over and cool in the tin.`,
  },
  {
    technique: "eggless cake",
    title: "Eggless fig cake",
    own: ["figs"],
    takes: [
      ["cocoa", "citrus", "bakingFruit", "softFruit"],
      ["bakingNut", "sweetSpice"],
    ],
    minutes: 50,
    needs: { raising: true, oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "250 g plain flour; 170 g sugar; 1 tbsp baking powder; 90 ml vegetable oil; 230 ml water; 120 g figs, chopped",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Mix the flour, sugar and baking powder in a bowl. Whisk in the oil and water, then fold in the figs.
      Pour into the tin. Bake for 40 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "muffins",
    title: "Fig muffins",
    own: ["figs"],
    takes: [
      ["softFruit", "bakingFruit", "cocoa"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "muffins", meals: ["breakfast", "cake", "baking", "snack"] },
    minutes: 35,
    needs: { raising: true, oven: true, leastMinutes: 10 },
    serves: 12,
    isBatch: true,
    ingredients:
      "280 g plain flour; 1 tbsp baking powder; 140 g sugar; 2 eggs; 200 ml milk; 100 ml vegetable oil; 150 g figs, chopped",
    tools: ["bowl", "muffin tin"],
    steps: `
      Heat the oven to 190°C and line a muffin tin.
      Mix the flour, baking powder and sugar in a bowl. Stir in the eggs, milk and oil until just combined, then the figs.
      Spoon into the tin. Bake for 22 minutes, until risen and a skewer comes out clean.`,
  },
  {
    technique: "brownies",
    title: "Brownies",
    own: [],
    takes: [["cocoa"], ["bakingNut", "softFruit"]],
    offer: { as: "brownies", meals: ["pudding", "cake", "baking"] },
    minutes: 45,
    needs: { oven: true, leastMinutes: 15 },
    serves: 12,
    isBatch: true,
    ingredients: "150 g butter; 250 g sugar; 3 eggs; 70 g cocoa; 90 g plain flour; 1/4 tsp salt",
    tools: ["saucepan", "20 cm square tin"],
    steps: `
      Heat the oven to 180°C and line a square tin.
      Melt the butter in a saucepan and cool for 5 minutes. Beat in the sugar and eggs.
      Fold in the cocoa, flour and salt. Spread in the tin.
      Bake for 25 minutes, until just set. Cool, then cut into squares.`,
  },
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
    technique: "microwave sponge",
    title: "Microwave marmalade sponge",
    own: ["marmalade"],
    takes: [["cocoa", "citrus", "softFruit"]],
    minutes: 5,
    needs: { raising: true },
    serves: 1,
    isBatch: true,
    ingredients:
      "4 tbsp plain flour; 2 tbsp sugar; 1/2 tsp baking powder; 4 tbsp milk; 1 1/2 tbsp vegetable oil; 1 tbsp marmalade",
    tools: ["large microwave-safe cup", "microwave"],
    steps: `
      Mix the flour, sugar and baking powder in a large microwave-safe cup.
      Stir in the milk, oil and marmalade until smooth.
      Microwave on high for 90 seconds, until risen and set. Stand for 1 minute.`,
  },
];
