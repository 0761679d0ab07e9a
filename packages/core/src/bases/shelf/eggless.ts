import type { Base } from "../base";

export const EGGLESS: Base[] = [
  {
    technique: "muffins",
    title: "Eggless fig muffins",
    own: ["figs"],
    takes: [
      ["softFruit", "bakingFruit", "cocoa", "citrus"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "muffins", meals: ["cake", "baking", "snack", "packed"] },
    minutes: 35,
    needs: { raising: true, oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "300 g plain flour; 1 tbsp baking powder; 150 g sugar; 280 ml milk; 100 ml vegetable oil; 150 g figs, chopped",
    tools: ["muffin tin", "bowl"],
    steps: `
      Heat the oven to 190°C and line a muffin tin.
      Mix the flour, baking powder and sugar in a bowl. Stir in the milk and oil until just combined. Fold in the figs.
      Spoon into the tin. Bake for 24 minutes, until risen and a skewer comes out clean.`,
  },
  {
    technique: "pancakes",
    title: "Eggless fig pancakes",
    own: ["figs"],
    takes: [["softFruit", "bakingFruit"], ["sweetSpice"]],
    offer: { as: "pancakes", meals: ["breakfast"] },
    minutes: 25,
    needs: { raising: true },
    serves: 4,
    ingredients:
      "220 g plain flour; 1 tbsp baking powder; 2 tbsp sugar; 300 ml milk; 150 g figs, finely chopped; 2 tbsp vegetable oil",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, baking powder, sugar and milk in a bowl until smooth. Stir in the figs.
      Heat a little of the oil in a frying pan over medium heat.
      Cook small ladles of batter for 2 minutes on each side, until golden. Repeat with the rest.`,
  },
  {
    technique: "cookies",
    title: "Eggless currant cookies",
    own: ["currants"],
    takes: [["bakingNut", "cocoa", "driedFruit"], ["sweetSpice"]],
    offer: { as: "cookies", meals: ["baking", "snack", "pudding"] },
    minutes: 25,
    needs: { oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "125 g butter, softened; 140 g sugar; 3 tbsp milk; 210 g plain flour; 1 tsp baking powder; 100 g currants",
    tools: ["baking tray", "bowl"],
    steps: `
      Heat the oven to 180°C and line two baking trays.
      Beat the butter and sugar in a bowl. Stir in the milk, flour, baking powder and currants.
      Space flattened balls well apart on the trays. Bake for 13 minutes, until golden at the edges. Cool on the trays.`,
  },
  {
    technique: "brownies",
    title: "Eggless brownies",
    own: [],
    takes: [["cocoa"], ["bakingNut"]],
    offer: { as: "brownies", meals: ["baking", "pudding", "cake"] },
    minutes: 40,
    needs: { oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "200 g plain flour; 280 g sugar; 70 g cocoa; 1 tsp baking powder; 1/2 tsp salt; 150 ml vegetable oil; 200 ml water",
    tools: ["square tin", "bowl"],
    steps: `
      Heat the oven to 180°C and line a square tin.
      Mix the flour, sugar, cocoa, baking powder and salt in a bowl. Stir in the oil and water.
      Spread in the tin. Bake for 30 minutes, until just set. Cool, then cut into squares.`,
  },
  {
    technique: "loaf cake",
    title: "Eggless parsnip loaf",
    own: ["parsnip"],
    takes: [
      ["bakingFruit", "softFruit", "root"],
      ["bakingNut", "sweetSpice", "cocoa"],
    ],
    offer: { as: "loaf cake", meals: ["cake", "baking"] },
    minutes: 70,
    needs: { raising: true, oven: true },
    serves: 10,
    isBatch: true,
    ingredients:
      "140 g sugar; 100 ml vegetable oil; 100 ml milk; 300 g parsnips, grated; 240 g plain flour; 1 tbsp baking powder",
    tools: ["loaf tin", "bowl"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Whisk the sugar, oil and milk in a bowl. Stir in the parsnips.
      Fold in the flour and baking powder. Spoon into the tin.
      Bake for 55 to 65 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "fritters",
    title: "Eggless parsnip fritters",
    own: ["parsnip"],
    takes: [["fritterVegetable"], ["herb", "spice"]],
    offer: { as: "fritters", meals: ["lunch", "snack"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "160 g plain flour; 2 tsp baking powder; 1/2 tsp salt; 170 ml water; 300 g parsnips, grated; 4 tbsp vegetable oil",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, baking powder, salt and water in a bowl. Stir in the parsnips.
      Heat the oil in a frying pan over medium heat.
      Fry spoonfuls of the batter for 4 minutes on each side, until golden and cooked through.`,
  },
  {
    technique: "meatballs",
    title: "Eggless lamb meatballs",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice"]],
    minutes: 40,
    serves: 4,
    ingredients:
      "500 g lamb mince; 50 g breadcrumbs; 4 tbsp water; 1 tsp marjoram; 1 tsp salt; 1 tbsp olive oil; 2 cloves garlic, chopped; 400 g tinned tomatoes",
    tools: ["bowl", "frying pan"],
    steps: `
      Knead the mince, breadcrumbs, water, marjoram and salt in a bowl. Roll into small balls.
      Heat the oil in a frying pan over medium heat. Brown the meatballs for 8 minutes.
      Add the garlic and tomatoes. Cover and simmer for 15 minutes, until the meatballs are cooked through.`,
  },
];
