import type { Base } from "../base";

export const EGGS: Base[] = [
  {
    technique: "omelette",
    title: "Chard omelette",
    own: ["chard"],
    takes: [
      ["greens", "quickVegetable", "ham"],
      ["egg"],
      ["meltingCheese", "crumblyCheese", "herb"],
    ],
    offer: { as: "omelette", meals: ["breakfast", "lunch"], cuisines: ["european"] },
    minutes: 10,
    serves: 2,
    ingredients: "4 eggs; 1/4 tsp salt; 1 tbsp olive oil; 80 g chard, chopped",
    tools: ["bowl", "frying pan"],
    steps: `
      Beat the eggs and salt in a bowl.
      Heat the oil in a frying pan over medium heat. Cook the chard for 3 minutes, until tender.
      Pour in the eggs and cook undisturbed for 3 minutes, until just set.
      Fold in half and serve.`,
  },
  {
    technique: "frittata",
    title: "Fennel frittata",
    own: ["fennel"],
    takes: [["quickVegetable", "greens"], ["egg"], ["meltingCheese", "crumblyCheese", "ham"]],
    offer: {
      as: "frittata",
      meals: ["breakfast", "lunch", "dinner", "packed"],
      cuisines: ["european"],
    },
    minutes: 25,
    needs: { leastMinutes: 5 },
    serves: 4,
    ingredients: "6 eggs; 1/2 tsp salt; 2 tbsp olive oil; 1 onion, sliced; 250 g fennel, sliced",
    tools: ["bowl", "ovenproof frying pan", "grill"],
    steps: `
      Beat the eggs and salt in a bowl.
      Heat the oil in an ovenproof frying pan over medium heat. Cook the onion and fennel for 8 minutes, until tender.
      Pour in the eggs and cook over low heat for 6 minutes.
      Put under a hot grill for 4 minutes, until set and golden.`,
  },
  {
    technique: "scramble",
    title: "Scrambled eggs with chervil",
    own: ["chervil"],
    takes: [["softHerb", "ham"], ["egg"], ["softCheese"]],
    offer: { as: "scrambled eggs", meals: ["breakfast"], cuisines: ["european"] },
    minutes: 10,
    serves: 2,
    ingredients: "5 eggs; 1/4 tsp salt; 15 g butter; 1 tbsp chopped chervil",
    tools: ["bowl", "frying pan"],
    steps: `
      Beat the eggs and salt in a bowl.
      Melt the butter in a frying pan over low heat. Add the eggs and stir for 3 minutes, until just set.
      Fold in the chervil.`,
  },
  {
    technique: "scramble",
    title: "Scrambled eggs with chard",
    own: ["chard"],
    takes: [["greens", "quickVegetable", "tomato"], ["egg"], ["softCheese", "meltingCheese"]],
    offer: { as: "scrambled eggs", meals: ["breakfast"], cuisines: ["european"] },
    minutes: 15,
    serves: 2,
    ingredients: "5 eggs; 1/4 tsp salt; 25 g butter; 120 g chard, finely chopped",
    tools: ["bowl", "frying pan"],
    steps: `
      Beat the eggs and salt in a bowl.
      Melt the butter in a frying pan over medium heat. Cook the chard for 6 minutes, until tender.
      Add the eggs and stir over low heat for 3 minutes, until just set.`,
  },
  {
    technique: "eggs in sauce",
    title: "Eggs poached in chard and passata",
    own: ["chard"],
    takes: [["greens", "bean"], ["egg"], ["spice", "chilli"]],
    offer: { as: "skillet eggs", meals: ["breakfast", "lunch"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 200 g chard, chopped; 600 g passata; 1/2 tsp salt; 6 eggs",
    tools: ["frying pan with a lid"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion, garlic and chard for 7 minutes.
      Add the passata and salt, and simmer for 10 minutes, until thick.
      Make hollows in the sauce and crack in the eggs. Cover and cook for 7 minutes, until the whites are set.`,
  },
  {
    technique: "pancakes",
    title: "Fig pancakes",
    own: ["figs"],
    takes: [["softFruit", "bakingFruit"], ["sweetSpice"]],
    offer: { as: "pancakes", meals: ["breakfast"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "200 g plain flour; 2 tsp baking powder; 1 tbsp sugar; 2 eggs; 220 ml milk; 150 g figs, finely chopped; 20 g butter",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, baking powder, sugar, eggs and milk in a bowl until smooth. Stir in the figs.
      Melt a little of the butter in a frying pan over medium heat.
      Cook small ladles of batter for 2 minutes on each side, until golden. Repeat with the rest.`,
  },
  {
    technique: "crepes",
    title: "Grapefruit crepes",
    own: ["grapefruit juice"],
    takes: [["citrus", "softFruit"]],
    offer: { as: "crepes", meals: ["breakfast", "pudding"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "125 g plain flour; 2 eggs; 300 ml milk; 20 g butter; 40 ml grapefruit juice; 2 tbsp sugar",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, eggs and milk in a bowl until smooth.
      Melt a little of the butter in a frying pan over medium heat.
      Swirl in a thin layer of batter and cook for 1 minute on each side. Repeat with the rest.
      Serve topped with the grapefruit juice and sugar.`,
  },
  {
    technique: "eggy bread",
    title: "French toast",
    own: [],
    takes: [["bread"], ["softFruit", "sweetSpice"]],
    offer: { as: "French toast", meals: ["breakfast"] },
    minutes: 15,
    serves: 2,
    ingredients: "2 eggs; 100 ml milk; 1 tbsp sugar; 4 slices bread; 20 g butter",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the eggs, milk and sugar in a bowl. Soak the bread in it for 30 seconds on each side.
      Melt the butter in a frying pan over medium heat. Fry the bread for 3 minutes on each side, until golden.`,
  },
  {
    technique: "sandwich",
    title: "Boiled egg and radish sandwiches",
    own: ["radishes"],
    takes: [["egg"], ["bread"], ["saladVegetable", "softHerb"]],
    minutes: 20,
    serves: 2,
    ingredients: "3 eggs; 2 tbsp mayonnaise; 1/4 tsp salt; 4 slices bread; 60 g radishes, sliced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the eggs in a saucepan of water for 10 minutes. Cool in cold water, then peel.
      Mash them in a bowl with the mayonnaise and salt.
      Stir in the radishes. Spread on half of the bread and top with the rest.`,
  },
  {
    technique: "salad",
    title: "Boiled egg and radish salad",
    own: ["radishes"],
    takes: [["egg"], ["saladVegetable"], ["softHerb"]],
    minutes: 20,
    serves: 4,
    ingredients: "6 eggs; 3 tbsp mayonnaise; 1 tsp vinegar; 1/4 tsp salt; 200 g radishes, sliced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the eggs in a saucepan of water for 10 minutes. Cool in cold water, peel and chop.
      Mix the mayonnaise, vinegar and salt in a bowl.
      Fold in the eggs and radishes.`,
  },
  {
    technique: "frittata",
    title: "Celeriac frittata",
    own: ["celeriac"],
    takes: [["root"], ["egg"], ["cured", "meltingCheese"]],
    offer: { as: "frittata", meals: ["lunch", "dinner", "packed"], cuisines: ["european"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "5 tbsp olive oil; 500 g celeriac, peeled and thinly sliced; 1 onion, sliced; 6 eggs; 3/4 tsp salt",
    tools: ["bowl", "frying pan with a lid"],
    steps: `
      Heat the oil in a frying pan over medium-low heat. Add the celeriac and onion, cover and cook for 20 minutes, turning often, until tender.
      Beat the eggs and salt in a bowl, and pour them in. Cook over low heat for 8 minutes, until nearly set.
      Turn it out onto a plate, slide it back into the pan and cook for 4 minutes, until set.`,
  },
  {
    technique: "poached eggs",
    title: "Poached eggs with pastrami",
    own: ["pastrami"],
    takes: [["egg"], ["bread"], ["ham", "saladVegetable"]],
    minutes: 15,
    serves: 2,
    ingredients: "1 tbsp vinegar; 4 eggs; 2 slices bread; 15 g butter; 80 g pastrami; 1/4 tsp salt",
    tools: ["saucepan", "slotted spoon", "toaster"],
    steps: `
      Bring a saucepan of water to a bare simmer with the vinegar. Crack in the eggs and poach for 4 minutes, until the whites are set.
      Toast the bread and spread it with the butter.
      Top the bread with the pastrami and eggs, and season with the salt.`,
  },
  {
    technique: "filled eggs",
    title: "Eggs filled with chervil",
    own: ["chervil"],
    takes: [["egg"], ["spice", "softHerb"]],
    minutes: 25,
    serves: 4,
    ingredients: "6 eggs; 3 tbsp mayonnaise; 1 tsp chervil; 1/4 tsp salt",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the eggs in a saucepan of water for 11 minutes. Cool in cold water, peel and halve.
      Scoop the yolks into a bowl and mash with the mayonnaise, chervil and salt.
      Spoon the mixture back into the whites.`,
  },
  {
    technique: "scramble",
    title: "Scrambled tempeh",
    own: ["tempeh"],
    takes: [["tofu"], ["greens", "quickVegetable"]],
    offer: { as: "scramble", meals: ["breakfast"] },
    minutes: 15,
    serves: 2,
    ingredients:
      "1 tbsp olive oil; 1 small onion, chopped; 300 g tempeh; 1/2 tsp turmeric; 1/2 tsp salt",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion for 5 minutes.
      Crumble in the tempeh. Add the turmeric and salt, and stir for 5 minutes, until hot.`,
  },
  {
    technique: "waffles",
    title: "Cardamom waffles",
    own: ["cardamom"],
    takes: [["sweetSpice", "softFruit"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "250 g plain flour; 1 tbsp baking powder; 2 tbsp sugar; 1/2 tsp ground cardamom; 2 eggs; 380 ml milk; 90 g butter, melted",
    tools: ["bowl", "waffle iron"],
    steps: `
      Whisk the flour, baking powder, sugar, cardamom, eggs, milk and butter in a bowl until smooth.
      Heat a waffle iron. Ladle in some batter, close it and cook for 5 minutes, until golden. Repeat with the rest.`,
  },
  {
    technique: "souffle",
    title: "Chervil souffle",
    own: ["chervil"],
    takes: [["meltingCheese", "crumblyCheese"], ["herb"]],
    minutes: 50,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "50 g butter; 40 g plain flour; 300 ml milk; 4 egg yolks; 120 g cheese, grated; 1 tbsp chopped chervil; 4 egg whites",
    tools: ["baking dish", "saucepan", "bowl"],
    steps: `
      Heat the oven to 190°C and grease a deep baking dish with a little of the butter.
      Melt the rest in a saucepan. Stir in the flour, whisk in the milk and simmer for 3 minutes, until thick. Take off the heat and beat in the yolks, cheese and chervil.
      Whisk the egg whites in a bowl until stiff, and fold them in.
      Pour into the dish. Bake for 28 minutes, until risen and golden. Serve at once.`,
  },
  {
    technique: "fried eggs",
    title: "Fried eggs with pancetta",
    own: ["pancetta"],
    takes: [["egg"], ["cured", "ham", "greens", "quickVegetable", "tomato"]],
    minutes: 12,
    serves: 2,
    ingredients: "1 tbsp olive oil; 100 g pancetta, sliced; 4 eggs; 1/4 tsp black pepper",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the pancetta for 5 minutes.
      Crack in the eggs and fry for 3 minutes, until the whites are set. Season with the pepper.`,
  },
  {
    technique: "stir-fry",
    title: "Egg and mangetout stir-fry",
    own: ["mangetout"],
    takes: [["egg"], ["tomato", "quickVegetable", "greens"]],
    minutes: 12,
    serves: 2,
    ingredients:
      "2 tbsp vegetable oil; 4 eggs, beaten; 350 g mangetout, chopped; 1 tsp sugar; 1/2 tsp salt; 2 spring onions, sliced",
    tools: ["wok"],
    steps: `
      Heat half of the oil in a wok over medium-high heat. Stir the eggs in it for 1 minute, until just set, then lift them out.
      Add the rest of the oil. Stir-fry the mangetout with the sugar and salt for 4 minutes, until soft.
      Return the eggs, add the spring onions and toss for 30 seconds.`,
  },
  {
    technique: "wrapped eggs",
    title: "Eggs wrapped in venison",
    own: ["venison"],
    takes: [["mince", "sausage"], ["egg"], ["herb"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "5 eggs; 350 g venison mince; 30 g plain flour; 100 g breadcrumbs; 1 l vegetable oil, for frying",
    tools: ["saucepan", "deep pan"],
    steps: `
      Boil all but one of the eggs in a saucepan of water for 8 minutes. Cool in cold water and peel. Wrap each in a thin layer of the venison.
      Beat the last egg. Coat each ball in the flour, then the beaten egg, then the breadcrumbs.
      Heat the oil to 170°C in a deep pan, no more than a third full. Fry for 9 minutes, turning, until golden and the venison is cooked through.`,
  },
  {
    technique: "egg bowl",
    title: "Turkey and egg on rice",
    own: ["turkey"],
    takes: [["poultry", "chop", "tofu"], ["rice"], ["egg"]],
    minutes: 30,
    serves: 2,
    ingredients:
      "150 g long grain rice; 150 ml stock; 2 tbsp soy sauce; 1 tbsp sugar; 1 small onion, thinly sliced; 250 g turkey thigh, thinly sliced; 3 eggs, beaten",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the rice in a saucepan of water for 12 minutes, then drain.
      Simmer the stock, soy sauce, sugar and onion in a frying pan for 4 minutes. Add the turkey and simmer for 8 minutes, until cooked through.
      Pour in the eggs, cover and cook for 2 minutes, until just set. Slide it over the rice.`,
  },
  {
    technique: "crepes",
    title: "Crepes with cheese and pastrami",
    own: ["pastrami"],
    takes: [
      ["ham", "meltingCheese", "greens"],
      ["ham", "meltingCheese", "greens"],
    ],
    minutes: 35,
    serves: 4,
    ingredients:
      "125 g plain flour; 2 eggs; 300 ml milk; 20 g butter; 150 g cheese, grated; 120 g pastrami, chopped",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, eggs and milk in a bowl until smooth.
      Melt a little of the butter in a frying pan over medium heat. Swirl in a thin layer of batter, cook for 1 minute and flip.
      Scatter with some of the cheese and pastrami, fold and cook for 2 minutes, until melted. Repeat with the rest.`,
  },
  {
    technique: "baked egg cups",
    title: "Egg cups with chard",
    own: ["chard"],
    takes: [["egg"], ["greens", "quickVegetable", "ham"], ["meltingCheese", "crumblyCheese"]],
    minutes: 30,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 8 eggs; 1/4 tsp salt; 100 g chard, finely chopped; 80 g cheese, grated",
    tools: ["muffin tin", "bowl"],
    steps: `
      Heat the oven to 180°C and brush a muffin tin with the oil.
      Beat the eggs and salt in a bowl. Stir in the chard and cheese.
      Pour into the tin. Bake for 20 minutes, until set.`,
  },
  {
    technique: "eggs on yoghurt",
    title: "Poached eggs on yoghurt",
    own: ["allspice"],
    takes: [["egg"], ["spice", "chilli"]],
    minutes: 15,
    serves: 2,
    ingredients:
      "300 g Greek yoghurt; 1 clove garlic, crushed; 1/4 tsp salt; 4 eggs; 40 g butter; 1/2 tsp ground allspice",
    tools: ["saucepan", "frying pan"],
    steps: `
      Mix the yoghurt, garlic and salt, and spread it on plates.
      Crack the eggs into a saucepan of barely simmering water and poach for 4 minutes. Lift them onto the yoghurt.
      Melt the butter with the allspice in a frying pan, and spoon it over the eggs.`,
  },
];
