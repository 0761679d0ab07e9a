import type { Base } from "../base";

export const BREADS: Base[] = [
  {
    technique: "yeast loaf",
    title: "Caraway loaf",
    own: ["caraway"],
    takes: [["nut", "herb"]],
    offer: { as: "bread", meals: ["baking"] },
    minutes: 170,
    needs: { yeast: true, oven: true, leastMinutes: 10 },
    serves: 10,
    isBatch: true,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 1/2 tsp salt; 2 tsp caraway seeds; 320 ml warm water; 2 tbsp olive oil",
    tools: ["bowl", "loaf tin"],
    steps: `
      Mix the flour, yeast, salt, caraway, water and oil in a bowl. Knead for 10 minutes, until smooth.
      Cover and leave to rise for 1 hour, until doubled.
      Shape, put in a greased loaf tin and leave to rise for 45 minutes. Heat the oven to 220°C.
      Bake for 30 minutes, until brown and hollow when tapped. Cool before slicing.`,
  },
  {
    technique: "yeast slab",
    title: "Marjoram tray bread",
    own: ["marjoram"],
    takes: [["herb", "tomato"]],
    offer: { as: "focaccia", meals: ["baking"] },
    minutes: 140,
    needs: { yeast: true, leastMinutes: 6 },
    serves: 8,
    isBatch: true,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 1/2 tsp salt; 370 ml warm water; 4 tbsp olive oil; 2 tsp marjoram",
    tools: ["bowl", "baking tray"],
    steps: `
      Mix the flour, yeast, salt and water in a bowl. Knead for 8 minutes. Cover and leave to rise for 1 hour.
      Spread the dough on an oiled baking tray and leave to rise for 40 minutes. Heat the oven to 220°C.
      Dimple it, and top with the oil and marjoram.
      Bake for 22 minutes, until golden.`,
  },
  {
    technique: "pizza",
    title: "Artichoke pizza",
    own: ["artichoke"],
    takes: [["meltingCheese"], ["ham", "quickVegetable", "tomato"]],
    offer: { as: "pizza", meals: ["dinner"], cuisines: ["european"] },
    minutes: 100,
    needs: { leastMinutes: 5 },
    serves: 4,
    ingredients:
      "400 g bread flour; 7 g instant yeast; 1 tsp salt; 250 ml warm water; 1 tbsp olive oil; 200 g passata; 250 g mozzarella, torn; 120 g jarred artichokes, sliced",
    tools: ["bowl", "baking trays"],
    steps: `
      Mix the flour, yeast, salt, water and oil in a bowl. Knead for 8 minutes. Cover and leave to rise for 1 hour.
      Heat the oven to 240°C. Roll the dough into thin rounds and lay them on baking trays.
      Spread with the passata and top with the mozzarella and artichokes.
      Bake for 12 minutes, until browned and bubbling.`,
  },
  {
    technique: "sweet dough",
    title: "Cardamom buns",
    own: ["cardamom"],
    takes: [["sweetSpice", "nut"]],
    offer: { as: "buns", meals: ["baking"] },
    minutes: 160,
    needs: { yeast: true, leastMinutes: 10 },
    serves: 12,
    isBatch: true,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 tsp salt; 280 ml warm milk; 1 egg; 100 g butter, softened; 100 g sugar; 2 tsp ground cardamom",
    tools: ["bowl", "baking tray"],
    steps: `
      Mix the flour, yeast, salt, milk, egg and half of the butter and sugar in a bowl. Knead for 10 minutes. Cover and leave to rise for 1 hour.
      Roll into a rectangle. Spread with the rest of the butter and sugar, and the cardamom. Roll up and slice into buns.
      Leave to rise on a lined baking tray for 40 minutes. Heat the oven to 190°C.
      Bake for 20 minutes, until golden.`,
  },
  {
    technique: "flatbread",
    title: "Nigella flatbreads",
    own: ["nigella"],
    takes: [["herb", "spice"]],
    offer: { as: "flatbreads", meals: ["baking", "side"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "250 g plain flour; 1 tsp baking powder; 1/2 tsp salt; 1 tsp nigella seeds; 150 ml water; 1 tbsp vegetable oil",
    tools: ["bowl", "rolling pin", "frying pan"],
    steps: `
      Mix the flour, baking powder, salt, nigella, water and oil in a bowl. Knead for 3 minutes, then rest for 10 minutes.
      Divide into balls and roll each out thinly.
      Cook in a dry frying pan over high heat for 2 minutes on each side, until puffed and spotted.`,
  },
  {
    technique: "quick bread",
    title: "Caraway soda bread",
    own: ["caraway"],
    takes: [["herb", "nut", "meltingCheese"]],
    offer: { as: "soda bread", meals: ["baking"] },
    minutes: 50,
    needs: { raising: true, oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "450 g plain flour; 1 tsp bicarbonate of soda; 1 tsp salt; 2 tsp caraway seeds; 350 ml buttermilk",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 200°C.
      Mix the flour, bicarbonate of soda, salt and caraway in a bowl. Stir in the buttermilk to make a soft dough.
      Shape into a round on a baking tray and cut a deep cross.
      Bake for 40 minutes, until brown and hollow when tapped.`,
  },
  {
    technique: "scones",
    title: "Currant scones",
    own: ["currants"],
    takes: [["driedFruit", "softFruit"]],
    offer: { as: "scones", meals: ["baking"] },
    minutes: 30,
    needs: { raising: true, oven: true, leastMinutes: 8 },
    serves: 8,
    isBatch: true,
    ingredients:
      "300 g plain flour; 1 tbsp baking powder; 75 g cold butter, cubed; 40 g sugar; 60 g currants; 160 ml milk",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 220°C.
      Rub the butter into the flour and baking powder in a bowl. Stir in the sugar, currants and milk to make a soft dough.
      Pat out 3 cm thick, cut into rounds and put on a baking tray.
      Bake for 13 minutes, until risen and golden.`,
  },
  {
    technique: "scones",
    title: "Caraway and cheese scones",
    own: ["caraway"],
    takes: [["meltingCheese"], ["herb"]],
    minutes: 30,
    needs: { raising: true, oven: true, leastMinutes: 8 },
    isBatch: true,
    serves: 8,
    ingredients:
      "300 g plain flour; 1 tbsp baking powder; 1/2 tsp salt; 75 g cold butter, cubed; 120 g cheese, grated; 1 tsp caraway seeds; 160 ml milk",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 220°C.
      Rub the butter into the flour, baking powder and salt in a bowl. Stir in the cheese, caraway and milk to make a soft dough.
      Pat out 3 cm thick, cut into rounds and put on a baking tray.
      Bake for 15 minutes, until risen and golden.`,
  },
  {
    technique: "batter bread",
    title: "Semolina batter bread",
    own: ["semolina"],
    takes: [["grain"], ["meltingCheese", "chilli"]],
    minutes: 40,
    serves: 8,
    isBatch: true,
    ingredients:
      "170 g semolina; 130 g plain flour; 2 tbsp sugar; 1 tbsp baking powder; 1/2 tsp salt; 2 eggs; 250 ml milk; 70 g butter, melted",
    tools: ["bowl", "20 cm square tin"],
    steps: `
      Heat the oven to 200°C and line a square tin.
      Mix the semolina, flour, sugar, baking powder and salt in a bowl. Stir in the eggs, milk and butter.
      Pour into the tin. Bake for 25 minutes, until a skewer comes out clean.`,
  },
  {
    technique: "yeast rolls",
    title: "Caraway rolls",
    own: ["caraway"],
    takes: [["nut", "herb"]],
    needs: { yeast: true, oven: true, leastMinutes: 8 },
    minutes: 150,
    serves: 12,
    isBatch: true,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 1/2 tsp salt; 1 tbsp sugar; 2 tsp caraway seeds; 330 ml warm milk; 40 g butter, softened",
    tools: ["bowl", "baking tray"],
    steps: `
      Mix the flour, yeast, salt, sugar, caraway, milk and butter in a bowl. Knead for 10 minutes. Cover and leave to rise for 1 hour.
      Shape into balls, put on a lined baking tray and leave to rise for 45 minutes.
      Heat the oven to 200°C. Bake for 18 minutes, until golden.`,
  },
  {
    technique: "boiled dough",
    title: "Caraway rings",
    own: ["caraway"],
    takes: [["nut"]],
    minutes: 140,
    needs: { yeast: true, oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 1/2 tsp salt; 1 tbsp sugar; 290 ml warm water; 1 tbsp caraway seeds",
    tools: ["bowl", "saucepan", "baking tray"],
    steps: `
      Mix the flour, yeast, salt, sugar and water in a bowl. Knead for 10 minutes. Cover and leave to rise for 1 hour.
      Roll pieces into ropes and loop them into shape. Leave to rise for 20 minutes. Heat the oven to 220°C.
      Boil them in a saucepan of water for 40 seconds on each side. Put on a lined baking tray. Sprinkle with the caraway.
      Bake for 20 minutes, until deep golden.`,
  },
  {
    technique: "fried dough",
    title: "Cardamom doughnuts",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    minutes: 150,
    needs: { yeast: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "400 g bread flour; 7 g instant yeast; 1/2 tsp salt; 200 ml warm milk; 1 egg; 50 g butter, softened; 1 l vegetable oil, for frying; 120 g sugar; 1 tsp ground cardamom",
    tools: ["bowl", "deep pan"],
    steps: `
      Mix the flour, yeast, salt, milk, egg and butter in a bowl. Knead for 10 minutes. Cover and leave to rise for 1 hour.
      Roll 1.5 cm thick, cut into rings and leave to rise for 40 minutes.
      Heat the oil to 175°C in a deep pan, no more than a third full. Fry in batches for 2 minutes on each side, until golden.
      Drain, and roll in the sugar and cardamom.`,
  },
  {
    technique: "filled flatbread",
    title: "Flatbreads filled with swede",
    own: ["swede", "allspice"],
    takes: [["root"], ["spice"]],
    minutes: 65,
    serves: 4,
    ingredients:
      "350 g swede, peeled and cubed; 1 tsp ground allspice; 3/4 tsp salt; 250 g wholemeal flour; 165 ml water; 3 tbsp vegetable oil",
    tools: ["saucepan", "bowl", "frying pan"],
    steps: `
      Boil the swede in a saucepan of water for 15 minutes. Drain, mash with the allspice and salt, and cool.
      Knead the flour and water in a bowl for 5 minutes, and rest for 20 minutes.
      Divide the dough into balls. Flatten each, wrap it around a spoonful of the mash and roll out gently.
      Fry each in a little of the oil in a frying pan over medium-high heat for 3 minutes on each side, until spotted brown.`,
  },
  {
    technique: "coiled flatbread",
    title: "Coiled chervil flatbreads",
    own: ["chervil"],
    takes: [["softHerb"]],
    minutes: 60,
    serves: 4,
    ingredients:
      "250 g plain flour; 160 ml hot water; 5 tbsp vegetable oil; 60 g chervil, finely sliced; 3/4 tsp salt",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the flour and water in a bowl. Knead for 5 minutes, cover and rest for 30 minutes.
      Divide into balls and roll each out thinly. Brush with half of the oil and sprinkle with the chervil and salt. Roll up, coil and roll flat again.
      Fry in the rest of the oil in a frying pan over medium heat for 3 minutes on each side, until crisp.`,
  },
  {
    technique: "griddle cakes",
    title: "Griddled semolina rounds",
    own: ["semolina"],
    takes: [["grain"], ["meltingCheese"]],
    minutes: 35,
    serves: 4,
    ingredients: "250 g semolina; 1 tsp salt; 380 ml warm water; 2 tbsp vegetable oil",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the semolina, salt and water in a bowl, and rest for 10 minutes. Shape into rounds 1.5 cm thick.
      Heat the oil in a frying pan over medium heat. Fry them for 7 minutes on each side, until crusty and cooked through.`,
  },
  {
    technique: "folded pizza",
    title: "Folded artichoke pizza",
    own: ["artichoke"],
    takes: [["meltingCheese"], ["ham", "quickVegetable", "greens"]],
    minutes: 110,
    needs: { yeast: true, oven: true },
    serves: 4,
    ingredients:
      "400 g bread flour; 7 g instant yeast; 1 tsp salt; 250 ml warm water; 1 tbsp olive oil; 150 g passata; 250 g mozzarella, torn; 120 g jarred artichokes, sliced",
    tools: ["bowl", "baking tray"],
    steps: `
      Mix the flour, yeast, salt, water and oil in a bowl. Knead for 8 minutes. Cover and leave to rise for 1 hour.
      Heat the oven to 230°C. Roll the dough into rounds. Cover half of each with the passata, mozzarella and artichokes, fold over and crimp.
      Bake on a baking tray for 18 minutes, until browned.`,
  },
  {
    technique: "slow loaf",
    title: "Overnight caraway loaf",
    own: ["caraway"],
    takes: [["nut", "herb"]],
    minutes: 840,
    needs: { yeast: true, oven: true },
    serves: 10,
    isBatch: true,
    ingredients:
      "450 g bread flour; 1/2 tsp instant yeast; 1 1/2 tsp salt; 2 tsp caraway seeds; 350 ml water",
    tools: ["bowl", "casserole pot"],
    steps: `
      Stir the flour, yeast, salt, caraway and water in a bowl. Cover and leave to rise for 12 hours.
      Fold the dough into a ball on baking paper, and leave to rise for 1 hour. Heat the oven to 230°C with a casserole pot inside.
      Lower the dough into the pot on its paper. Cover and bake for 30 minutes. Uncover and bake for 15 minutes, then cool.`,
  },
  {
    technique: "unbaked dough",
    title: "Marjoram pizza dough",
    own: ["marjoram"],
    takes: [["herb"]],
    minutes: 80,
    needs: { yeast: true },
    serves: 4,
    ingredients:
      "500 g bread flour; 7 g instant yeast; 1 1/2 tsp salt; 1 tsp marjoram; 320 ml warm water; 2 tbsp olive oil",
    tools: ["bowl"],
    steps: `
      Mix the flour, yeast, salt, marjoram, water and oil in a bowl. Knead for 10 minutes, until smooth.
      Cover and leave to rise for 1 hour, then divide into balls.
      To use, stretch each thinly, add toppings and bake at 240°C for 12 minutes.`,
  },
];
