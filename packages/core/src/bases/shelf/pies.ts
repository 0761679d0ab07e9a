import type { Base } from "../base";

export const PIES: Base[] = [
  {
    technique: "pie",
    title: "Greengage pie",
    own: ["greengages"],
    takes: [["bakingFruit", "softFruit"], ["sweetSpice"]],
    offer: { as: "pie", meals: ["pudding"] },
    minutes: 75,
    needs: { oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients: "500 g shortcrust pastry; 800 g greengages, sliced; 120 g sugar; 2 tbsp cornflour",
    tools: ["rolling pin", "23 cm pie dish"],
    steps: `
      Heat the oven to 190°C. Roll out two thirds of the pastry and line a pie dish.
      Toss the greengages with the sugar and cornflour, and pile them in.
      Roll out the rest of the pastry, lay it on top, seal and cut a slit.
      Bake for 45 minutes, until golden and bubbling.`,
  },
  {
    technique: "sweet tart",
    title: "Grapefruit tart",
    own: ["grapefruit juice"],
    takes: [["citrus", "cocoa", "bakingNut", "sweetSpice"]],
    minutes: 70,
    needs: { oven: true, leastMinutes: 15 },
    isBatch: true,
    serves: 8,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 4 eggs; 160 g sugar; 150 ml double cream; 150 ml grapefruit juice",
    tools: ["23 cm tart tin", "bowl"],
    steps: `
      Heat the oven to 180°C. Line a tart tin with the pastry, prick it and bake for 18 minutes.
      Whisk the eggs, sugar, cream and grapefruit juice in a bowl, and pour it in.
      Lower the oven to 150°C and bake for 30 minutes, until just set. Cool before slicing.`,
  },
  {
    technique: "topped pie",
    title: "Venison pie with mash",
    own: ["venison"],
    takes: [["mince"], ["quickVegetable"]],
    offer: { as: "pie with mash", meals: ["dinner"], cuisines: ["european"] },
    minutes: 80,
    needs: { oven: true, leastMinutes: 20 },
    serves: 4,
    ingredients:
      "900 g potatoes, peeled and cubed; 40 g butter; 1 tbsp vegetable oil; 1 onion, chopped; 500 g venison mince; 1 tbsp plain flour; 350 ml stock; 1 tsp salt",
    tools: ["saucepan", "frying pan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the potatoes in a saucepan of water for 15 minutes. Drain and mash with the butter.
      Heat the oil in a frying pan over medium heat. Fry the onion and mince for 10 minutes.
      Stir in the flour, stock and salt, and simmer for 15 minutes.
      Tip into a baking dish, cover with the mash and bake for 25 minutes, until golden.`,
  },
  {
    technique: "pie",
    title: "Turkey and fennel pie",
    own: ["turkey", "fennel"],
    takes: [["poultry"], ["quickVegetable"]],
    offer: { as: "pie", meals: ["dinner"], cuisines: ["european"] },
    minutes: 65,
    needs: { oven: true, leastMinutes: 15 },
    serves: 4,
    isBatch: true,
    ingredients:
      "30 g butter; 500 g turkey breast, cubed; 250 g fennel, sliced; 30 g plain flour; 350 ml stock; 1/2 tsp salt; 320 g ready-rolled puff pastry",
    tools: ["frying pan", "pie dish"],
    steps: `
      Heat the oven to 200°C. Melt the butter in a frying pan over medium heat. Fry the turkey and fennel for 10 minutes.
      Stir in the flour, stock and salt, and simmer for 5 minutes, until thick. Tip into a pie dish.
      Lay the pastry on top and cut a slit. Bake for 30 minutes, until the pastry is golden and the turkey is cooked through.`,
  },
  {
    technique: "savoury tart",
    title: "Fennel quiche",
    own: ["fennel"],
    takes: [["quickVegetable", "greens", "cured"], ["egg"], ["meltingCheese"]],
    offer: { as: "quiche", meals: ["lunch", "packed"], cuisines: ["european"] },
    minutes: 75,
    needs: { oven: true, leastMinutes: 15 },
    serves: 6,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 1 tbsp olive oil; 250 g fennel, sliced; 3 eggs; 250 ml cream; 1/2 tsp salt; 100 g cheese, grated",
    tools: ["23 cm tart tin", "frying pan", "bowl"],
    steps: `
      Heat the oven to 190°C. Line a tart tin with the pastry, prick it and bake for 15 minutes.
      Heat the oil in a frying pan over medium heat. Cook the fennel for 8 minutes, then spread it over the pastry.
      Whisk the eggs, cream, salt and cheese in a bowl, and pour it in.
      Bake for 30 minutes, until set and golden.`,
  },
  {
    technique: "topped pie",
    title: "Hake pie with mash",
    own: ["hake", "samphire"],
    takes: [["fish", "prawn"], ["quickVegetable"]],
    offer: { as: "pie with mash", meals: ["dinner"], cuisines: ["european"] },
    minutes: 70,
    serves: 4,
    ingredients:
      "900 g potatoes, peeled and cubed; 80 g butter; 40 g plain flour; 500 ml milk; 1 tsp salt; 500 g hake, in chunks; 120 g samphire",
    tools: ["saucepan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the potatoes in a saucepan of water for 15 minutes. Drain and mash with half of the butter.
      Melt the rest of the butter in a saucepan. Stir in the flour, whisk in the milk and salt, and simmer for 3 minutes, until thick.
      Put the hake and samphire in a baking dish, pour in the sauce and cover with the mash. Bake for 30 minutes, until golden and cooked through.`,
  },
  {
    technique: "topped pie",
    title: "Moong pie with mash",
    own: ["moong dal", "turnips"],
    takes: [["lentil"], ["soupVegetable"]],
    minutes: 90,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 250 g turnips, diced; 200 g moong dal, rinsed; 700 ml vegetable stock; 1/2 tsp salt; 900 g potatoes, peeled and cubed; 40 g butter",
    tools: ["saucepan", "frying pan", "baking dish"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the onion and turnips for 8 minutes. Add the moong dal, stock and salt, cover and simmer for 30 minutes, until soft.
      Heat the oven to 200°C. Boil the potatoes in a saucepan of water for 15 minutes. Drain and mash with the butter.
      Tip the moong dal into a baking dish, cover with the mash and bake for 25 minutes, until golden.`,
  },
  {
    technique: "pie",
    title: "Venison pie",
    own: ["venison", "fennel"],
    takes: [["stewingMeat", "steak"], ["soupVegetable"]],
    minutes: 180,
    serves: 4,
    isBatch: true,
    ingredients:
      "2 tbsp vegetable oil; 700 g stewing venison, cubed; 1 onion, chopped; 200 g fennel, sliced; 30 g plain flour; 450 ml stock; 1/2 tsp salt; 320 g ready-rolled puff pastry",
    tools: ["casserole pot", "pie dish"],
    steps: `
      Heat the oil in a casserole pot over high heat. Brown the venison for 8 minutes. Add the onion and fennel, and cook for 5 minutes.
      Stir in the flour, stock and salt. Cover and simmer over low heat for 1 hour 45 minutes, until tender. Tip into a pie dish and cool for 20 minutes.
      Heat the oven to 200°C. Lay the pastry on top and cut a slit. Bake for 30 minutes, until golden.`,
  },
  {
    technique: "pie",
    title: "Fennel pie",
    own: ["fennel"],
    takes: [["quickVegetable", "roastingVegetable", "root"], ["meltingCheese"]],
    minutes: 65,
    serves: 4,
    isBatch: true,
    ingredients:
      "30 g butter; 1 onion, chopped; 600 g fennel, thinly sliced; 30 g plain flour; 350 ml milk; 1/2 tsp salt; 320 g ready-rolled puff pastry",
    tools: ["frying pan", "pie dish"],
    steps: `
      Heat the oven to 200°C. Melt the butter in a frying pan over medium heat. Fry the onion and fennel for 12 minutes.
      Stir in the flour, milk and salt, and simmer for 5 minutes, until thick. Tip into a pie dish.
      Lay the pastry on top and cut a slit. Bake for 30 minutes, until golden.`,
  },
  {
    technique: "parcels",
    title: "Venison parcels",
    own: ["venison", "allspice"],
    takes: [
      ["mince", "poultry"],
      ["spice", "herb"],
    ],
    minutes: 65,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, finely chopped; 350 g venison mince; 1 tsp ground allspice; 1/2 tsp salt; 500 g shortcrust pastry; 1 egg, beaten",
    tools: ["frying pan", "baking tray"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the onion and mince for 10 minutes, until cooked through. Stir in the allspice and salt, and cool.
      Heat the oven to 200°C. Roll out the pastry and cut into rounds. Spoon the filling onto them, fold over and crimp.
      Put on a lined baking tray and brush with the egg. Bake for 25 minutes, until golden.`,
  },
  {
    technique: "filo parcels",
    title: "Swede filo parcels",
    own: ["swede", "allspice"],
    takes: [["root"], ["quickVegetable"], ["spice"]],
    minutes: 65,
    serves: 4,
    ingredients:
      "450 g swede, diced; 5 tbsp vegetable oil; 1 onion, finely chopped; 2 tsp ground allspice; 3/4 tsp salt; 6 sheets filo pastry",
    tools: ["saucepan", "frying pan", "baking tray"],
    steps: `
      Boil the swede in a saucepan of water for 10 minutes, until tender, then drain.
      Heat a little of the oil in a frying pan over medium heat. Cook the onion for 6 minutes. Stir in the swede, allspice and salt for 3 minutes, and cool.
      Heat the oven to 200°C. Halve the filo lengthways and brush with the rest of the oil. Put a spoonful of filling on each strip and fold up into triangles.
      Bake on a baking tray for 22 minutes, until golden.`,
  },
  {
    technique: "crisp rolls",
    title: "Crisp mangetout rolls",
    own: ["mangetout"],
    takes: [["greens", "quickVegetable", "mince", "prawn"]],
    minutes: 50,
    serves: 4,
    ingredients:
      "4 tbsp vegetable oil; 400 g mangetout, shredded; 2 cloves garlic, chopped; 2 tbsp soy sauce; 12 spring roll wrappers",
    tools: ["wok", "baking tray"],
    steps: `
      Heat a little of the oil in a wok over high heat. Stir-fry the mangetout and garlic for 6 minutes, until cooked through. Stir in the soy sauce, and cool.
      Heat the oven to 210°C. Put a spoonful of filling on each wrapper, fold in the sides, roll up and seal with water.
      Brush with the rest of the oil. Bake on a baking tray for 20 minutes, turning once, until crisp.`,
  },
  {
    technique: "pastry roll",
    title: "Venison pastry rolls",
    own: ["venison", "marjoram"],
    takes: [["mince", "sausage"], ["herb"]],
    minutes: 45,
    serves: 6,
    isBatch: true,
    ingredients:
      "400 g venison mince; 1 tsp marjoram; 30 g breadcrumbs; 320 g ready-rolled puff pastry; 1 egg, beaten",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 200°C. Mix the venison, marjoram and breadcrumbs in a bowl.
      Halve the pastry lengthways. Lay the mixture along each strip, fold the pastry over and press to seal.
      Cut into lengths, put on a lined baking tray and brush with the egg. Bake for 28 minutes, until golden and cooked through.`,
  },
  {
    technique: "filo pie",
    title: "Chard filo pie",
    own: ["chard", "chervil"],
    takes: [["greens"], ["crumblyCheese"], ["softHerb"]],
    minutes: 70,
    serves: 6,
    isBatch: true,
    ingredients:
      "6 tbsp olive oil; 1 onion, chopped; 600 g chard, chopped; 250 g cheese, crumbled; 3 eggs; 2 tbsp chopped chervil; 250 g filo pastry",
    tools: ["frying pan", "bowl", "baking dish"],
    steps: `
      Heat a little of the oil in a frying pan over medium heat. Cook the onion and chard for 8 minutes. Cool and squeeze dry.
      Heat the oven to 180°C. Mix the chard with the cheese, eggs and chervil in a bowl.
      Brush the filo with the rest of the oil. Layer half of it in a baking dish, spread with the mixture and cover with the rest.
      Bake for 40 minutes, until golden and set.`,
  },
  {
    technique: "open tart",
    title: "Fennel puff tart",
    own: ["fennel", "marjoram"],
    takes: [["tomato", "quickVegetable"], ["meltingCheese", "crumblyCheese"], ["herb"]],
    offer: { as: "tart", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 35,
    serves: 4,
    isBatch: true,
    ingredients:
      "320 g ready-rolled puff pastry; 120 g cheese; 300 g fennel, thinly sliced; 1 tbsp olive oil; 1 tsp marjoram; 1/4 tsp salt",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 200°C. Lay the pastry on a lined baking tray and score a 2 cm border.
      Cover the middle with the cheese and fennel. Sprinkle with the oil, marjoram and salt.
      Bake for 25 minutes, until puffed and golden.`,
  },
  {
    technique: "open tart",
    title: "Greengage puff tart",
    own: ["greengages"],
    takes: [
      ["bakingFruit", "softFruit"],
      ["sweetSpice", "bakingNut"],
    ],
    offer: { as: "tart", meals: ["pudding"] },
    minutes: 45,
    serves: 6,
    isBatch: true,
    ingredients:
      "320 g ready-rolled puff pastry; 450 g greengages, thinly sliced; 25 g butter, melted; 3 tbsp sugar",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 200°C. Lay the pastry on a lined baking tray and score a 2 cm border.
      Cover the middle with the greengages. Brush with the butter and sprinkle with the sugar.
      Bake for 30 minutes, until puffed and golden.`,
  },
  {
    technique: "crumb pie",
    title: "Grapefruit crumb pie",
    own: ["grapefruit juice"],
    takes: [["citrus"]],
    minutes: 280,
    serves: 8,
    isBatch: true,
    ingredients:
      "220 g digestive biscuits, crushed; 100 g butter, melted; 4 egg yolks; 397 g condensed milk; 125 ml grapefruit juice",
    tools: ["bowl", "23 cm pie dish"],
    steps: `
      Heat the oven to 170°C. Mix the biscuits and butter, press into a pie dish and bake for 10 minutes.
      Whisk the yolks, condensed milk and grapefruit juice in a bowl, and pour it in.
      Bake for 18 minutes, until just set. Cool, then chill for 4 hours.`,
  },
  {
    technique: "custard pie",
    title: "Parsnip custard pie",
    own: ["parsnip puree", "cardamom"],
    takes: [["root", "roastingVegetable", "bakingNut"], ["sweetSpice"]],
    minutes: 190,
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 425 g parsnip puree; 3 eggs; 150 g brown sugar; 200 ml double cream; 1 tsp ground cardamom",
    tools: ["bowl", "23 cm pie dish"],
    steps: `
      Heat the oven to 180°C. Line a pie dish with the pastry, prick it and bake for 15 minutes.
      Whisk the parsnip puree, eggs, sugar, cream and cardamom in a bowl, and pour it in.
      Bake for 45 minutes, until just set. Cool for 2 hours before slicing.`,
  },
  {
    technique: "almond tart",
    title: "Marmalade and almond tart",
    own: ["marmalade"],
    takes: [["bakingFruit", "softFruit"]],
    minutes: 80,
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 100 g marmalade; 140 g butter, softened; 140 g sugar; 2 eggs; 140 g ground almonds",
    tools: ["bowl", "23 cm tart tin"],
    steps: `
      Heat the oven to 180°C. Line a tart tin with the pastry, prick it and bake for 15 minutes. Cover the bottom with the marmalade.
      Beat the butter, sugar, eggs and almonds in a bowl, and spread it on top.
      Bake for 35 minutes, until golden and set. Cool before slicing.`,
  },
  {
    technique: "chilled pie",
    title: "Fig and caramel pie",
    own: ["figs"],
    takes: [["softFruit"]],
    minutes: 140,
    serves: 8,
    isBatch: true,
    ingredients:
      "250 g digestive biscuits, crushed; 110 g butter, melted; 397 g dulce de leche; 300 g figs, sliced; 300 ml double cream",
    tools: ["bowl", "whisk", "23 cm tart tin"],
    steps: `
      Mix the biscuits and butter, and press into a tart tin. Spread with the dulce de leche and chill for 2 hours.
      Cover with the figs. Whip the cream in a bowl and spoon it on top.`,
  },
];
