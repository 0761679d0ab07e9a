import type { Base } from "../base";

export const MINCE: Base[] = [
  {
    technique: "burger",
    title: "Lamb burgers",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice", "meltingCheese"]],
    offer: { as: "burgers", meals: ["dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "500 g lamb mince; 1 tsp marjoram; 1/2 tsp salt; 1 tbsp vegetable oil; 4 burger buns",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, marjoram and salt in a bowl. Shape into patties 2 cm thick.
      Heat the oil in a frying pan over medium heat. Fry the patties for 6 minutes on each side, until cooked through.
      Serve in the buns.`,
  },
  {
    technique: "burger",
    title: "Borlotti burgers",
    own: ["borlotti beans", "marjoram"],
    takes: [["bean"], ["spice", "herb"]],
    offer: { as: "burgers", meals: ["lunch", "dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "480 g tinned borlotti beans, drained; 60 g breadcrumbs; 2 cloves garlic, crushed; 1 tsp marjoram; 1/2 tsp salt; 2 tbsp vegetable oil; 4 burger buns",
    tools: ["bowl", "frying pan"],
    steps: `
      Mash the borlotti beans in a bowl. Mix in the breadcrumbs, garlic, marjoram and salt, and press into patties.
      Heat the oil in a frying pan over medium heat. Fry the patties for 4 minutes on each side, until crisp.
      Serve in the buns.`,
  },
  {
    technique: "meatballs",
    title: "Lamb meatballs",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice"]],
    offer: { as: "meatballs", meals: ["dinner"] },
    minutes: 40,
    needs: { leastMinutes: 8 },
    serves: 4,
    ingredients:
      "500 g lamb mince; 50 g breadcrumbs; 1 egg; 1 tsp marjoram; 1 tsp salt; 1 tbsp olive oil; 2 cloves garlic, chopped; 400 g tinned tomatoes",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, breadcrumbs, egg, marjoram and salt in a bowl. Roll into small balls.
      Heat the oil in a frying pan over medium heat. Brown the meatballs for 8 minutes.
      Add the garlic and tomatoes. Cover and simmer for 15 minutes, until the meatballs are cooked through.`,
  },
  {
    technique: "meatballs in gravy",
    title: "Lamb meatballs in gravy",
    own: ["lamb", "marjoram"],
    takes: [["mince"], ["herb", "spice"]],
    minutes: 40,
    serves: 4,
    ingredients:
      "500 g lamb mince; 50 g breadcrumbs; 1 egg; 1/2 tsp marjoram; 1/2 tsp salt; 30 g butter; 2 tbsp plain flour; 400 ml stock; 100 ml cream",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, breadcrumbs, egg, marjoram and salt in a bowl. Roll into small balls.
      Melt the butter in a frying pan over medium heat. Brown the meatballs for 8 minutes, then lift them out.
      Stir the flour into the pan, then whisk in the stock and cream. Return the meatballs and simmer for 10 minutes, until cooked through.`,
  },
  {
    technique: "grilled mince",
    title: "Venison mince skewers",
    own: ["venison", "marjoram"],
    takes: [["mince"], ["spice", "herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "500 g venison mince; 1 small onion, grated; 2 cloves garlic, crushed; 2 tsp marjoram; 3/4 tsp salt; 1 tbsp olive oil",
    tools: ["bowl", "skewers", "grill"],
    steps: `
      Knead the mince, onion, garlic, marjoram and salt in a bowl. Press into sausage shapes around skewers.
      Heat the grill to high. Brush them with the oil.
      Grill for 12 minutes, turning often, until browned and cooked through.`,
  },
  {
    technique: "baked mince",
    title: "Venison loaf",
    own: ["venison", "marjoram"],
    takes: [["mince"], ["herb"]],
    minutes: 80,
    serves: 6,
    isBatch: true,
    ingredients:
      "750 g venison mince; 1 onion, grated; 80 g breadcrumbs; 1 egg; 80 ml milk; 1 tsp marjoram; 1 tsp salt; 4 tbsp ketchup",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C. Mix the mince, onion, breadcrumbs, egg, milk, marjoram and salt in a bowl.
      Press into a loaf tin and spread with the ketchup.
      Bake for 1 hour, until the middle reaches 74°C. Rest for 10 minutes, then slice.`,
  },
  {
    technique: "patties in gravy",
    title: "Venison patties in gravy",
    own: ["venison", "fennel"],
    takes: [["mince"], ["quickVegetable"]],
    minutes: 40,
    serves: 4,
    ingredients:
      "500 g venison mince; 50 g breadcrumbs; 1 egg; 1/2 tsp salt; 1 tbsp vegetable oil; 1 onion, sliced; 200 g fennel, sliced; 2 tbsp plain flour; 450 ml stock",
    tools: ["bowl", "frying pan"],
    steps: `
      Mix the mince, breadcrumbs, egg and salt in a bowl, and shape into oval patties.
      Heat the oil in a frying pan over medium-high heat. Brown the patties for 3 minutes on each side, then lift them out.
      Fry the onion and fennel for 7 minutes. Stir in the flour, then the stock. Return the patties and simmer for 12 minutes, until cooked through.`,
  },
  {
    technique: "custard-topped mince",
    title: "Venison baked under egg",
    own: ["venison", "allspice"],
    takes: [["mince"], ["spice"], ["driedFruit"]],
    minutes: 65,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 500 g venison mince; 2 tsp ground allspice; 50 g breadcrumbs; 1 tsp salt; 2 eggs; 250 ml milk",
    tools: ["frying pan", "baking dish"],
    steps: `
      Heat the oven to 180°C. Heat the oil in a frying pan over medium heat. Fry the onion and mince for 10 minutes.
      Stir in the allspice, breadcrumbs and salt, and press into a baking dish.
      Beat the eggs and milk, and pour it over. Bake for 35 minutes, until set and cooked through.`,
  },
  {
    technique: "nut loaf",
    title: "Pumpkin seed loaf",
    own: ["pumpkin seeds", "fennel"],
    takes: [["nut"], ["quickVegetable", "root"], ["herb"]],
    minutes: 80,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 300 g fennel, finely chopped; 250 g pumpkin seeds, finely chopped; 120 g breadcrumbs; 3 eggs; 100 ml vegetable stock; 3/4 tsp salt",
    tools: ["frying pan", "loaf tin"],
    steps: `
      Heat the oven to 180°C. Heat the oil in a frying pan over medium heat. Cook the onion and fennel for 10 minutes, and cool a little.
      Mix in the pumpkin seeds, breadcrumbs, eggs, stock and salt. Press into a lined loaf tin.
      Bake for 45 minutes, until firm. Rest for 10 minutes, then slice.`,
  },
  {
    technique: "burger",
    title: "Tempeh in a bun",
    own: ["tempeh", "radishes"],
    takes: [["tofu", "fish", "quickVegetable"], ["saladVegetable"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 450 g tempeh, in thick slices; 4 burger buns; 4 tbsp mayonnaise; 120 g radishes, sliced",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the tempeh for 3 to 4 minutes on each side, until golden and cooked through.
      Spread the buns with the mayonnaise, and fill them with the tempeh and radishes.`,
  },
];
