import type { Base } from "../base";

export const GRILLS: Base[] = [
  {
    technique: "grilled whole",
    title: "Grilled hake with marjoram",
    own: ["hake", "marjoram"],
    takes: [["fish"], ["citrus", "herb", "spice"]],
    minutes: 15,
    serves: 4,
    ingredients: "4 hake fillets; 2 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["baking tray"],
    steps: `
      Heat the grill to high. Rub the hake with the oil, marjoram and salt, and lay it on a foil-lined baking tray.
      Grill for 8 to 10 minutes, until it flakes and is cooked through.`,
  },
  {
    technique: "grilled whole",
    title: "Grilled turkey with marjoram",
    own: ["turkey", "marjoram"],
    takes: [["poultry", "chop"], ["spice", "herb"], ["citrus"]],
    minutes: 50,
    serves: 4,
    ingredients:
      "4 turkey steaks; 2 tbsp olive oil; 2 cloves garlic, crushed; 2 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "baking tray"],
    steps: `
      Flatten the turkey to 2 cm thick. Mix it with the oil, garlic, marjoram and salt in a bowl, and chill for 30 minutes.
      Heat the grill to high. Grill the turkey on a baking tray for 7 minutes on each side, until cooked through.`,
  },
  {
    technique: "grilled whole",
    title: "Grilled venison with marjoram",
    own: ["venison", "marjoram"],
    takes: [["steak"], ["spice", "herb"], ["citrus"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "4 venison steaks; 2 tbsp olive oil; 2 cloves garlic, crushed; 2 tsp marjoram; 3/4 tsp salt",
    tools: ["bowl", "baking tray"],
    steps: `
      Mix the venison, oil, garlic, marjoram and salt in a bowl. Chill for 30 minutes.
      Heat the grill to high. Grill the venison on a baking tray for 5 minutes on each side. Rest for 5 minutes.`,
  },
  {
    technique: "grilled whole",
    title: "Grilled marrow with marjoram",
    own: ["marrow", "marjoram"],
    takes: [
      ["roastingVegetable", "quickVegetable", "tofu"],
      ["herb", "spice", "citrus"],
    ],
    minutes: 20,
    serves: 4,
    ingredients: "700 g marrow, thickly sliced; 3 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["baking tray"],
    steps: `
      Heat the grill to high. Toss the marrow with the oil, marjoram and salt on a baking tray.
      Grill for 5 minutes on each side, until browned and tender.`,
  },
  {
    technique: "grill",
    title: "Hake skewers with marjoram",
    own: ["hake", "marjoram"],
    takes: [["fish", "prawn", "tofu", "steak"], ["spice", "herb"], ["citrus"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "500 g hake, cubed; 2 tbsp olive oil; 2 cloves garlic, crushed; 2 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "skewers"],
    steps: `
      Mix the hake, oil, garlic, marjoram and salt in a bowl. Chill for 15 minutes.
      Heat the grill to high. Thread the hake onto skewers.
      Grill for 6 to 8 minutes, turning once, until browned and cooked through.`,
  },
  {
    technique: "grill",
    title: "Marrow skewers with marjoram",
    own: ["marrow", "marjoram"],
    takes: [["roastingVegetable", "quickVegetable"], ["spice", "herb"], ["citrus"]],
    minutes: 25,
    serves: 4,
    ingredients:
      "600 g marrow, in chunks; 3 tbsp olive oil; 2 cloves garlic, crushed; 2 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "skewers"],
    steps: `
      Mix the marrow, oil, garlic, marjoram and salt in a bowl, and thread onto skewers.
      Heat the grill to high. Grill for 12 minutes, turning often, until browned and tender.`,
  },
  {
    technique: "grilled cobs",
    title: "Corn cobs with allspice",
    own: ["allspice"],
    takes: [["spice", "softHerb"], ["citrus"]],
    minutes: 25,
    serves: 4,
    ingredients: "4 corn cobs; 40 g butter, softened; 1/2 tsp ground allspice; 1/4 tsp salt",
    tools: ["saucepan", "baking tray"],
    steps: `
      Boil the corn in a saucepan of water for 5 minutes, then drain.
      Heat the grill to high. Grill the corn on a baking tray for 10 minutes, turning often, until charred in spots.
      Mix the butter, allspice and salt, and spread it over the corn.`,
  },
  {
    technique: "grilled toast",
    title: "Cheese on toast with horseradish",
    own: ["horseradish"],
    takes: [["meltingCheese"], ["bread"], ["dressing"]],
    minutes: 12,
    serves: 2,
    ingredients: "4 slices bread; 180 g cheese, grated; 3 tbsp milk; 1 tsp horseradish",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the grill to high. Toast the bread on a baking tray for 1 minute on each side.
      Mix the cheese, milk and horseradish in a bowl, and spread it over the bread.
      Grill for 4 minutes, until bubbling and golden.`,
  },
];
