import type { Base } from "../base";

export const COLD: Base[] = [
  {
    technique: "salad",
    title: "Radish and fennel salad",
    own: ["radishes", "fennel"],
    takes: [
      ["saladVegetable"],
      ["bean", "crumblyCheese", "tinnedFish", "ham", "saladVegetable"],
      ["softHerb", "dressing", "nut"],
    ],
    offer: { as: "salad", meals: ["lunch", "packed", "side"] },
    minutes: 10,
    serves: 4,
    ingredients:
      "300 g radishes, chopped; 250 g fennel, thinly sliced; 3 tbsp olive oil; 1 tbsp vinegar; 1/4 tsp salt",
    tools: ["bowl"],
    steps: `
      Put the radishes and fennel in a bowl.
      Whisk the oil, vinegar and salt to make a dressing.
      Pour it over the salad and toss.`,
  },
  {
    technique: "salad",
    title: "Warm turkey and radish salad",
    own: ["turkey", "radishes"],
    takes: [["poultry", "steak", "prawn"], ["saladVegetable"], ["nut", "softHerb", "dressing"]],
    offer: { as: "warm salad", meals: ["lunch"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "450 g turkey breast, in strips; 1/2 tsp salt; 4 tbsp olive oil; 1 tbsp vinegar; 300 g radishes, sliced",
    tools: ["frying pan", "bowl"],
    steps: `
      Season the turkey with the salt. Heat a little of the oil in a frying pan over medium-high heat.
      Fry the turkey for 8 minutes, until cooked through.
      Whisk the rest of the oil with the vinegar in a bowl. Add the radishes and turkey, and toss.`,
  },
  {
    technique: "salad",
    title: "Boiled celeriac salad",
    own: ["celeriac"],
    takes: [["root"], ["herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "700 g celeriac, cubed; 4 tbsp mayonnaise; 1 tbsp vinegar; 1/2 tsp salt; 3 spring onions, sliced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the celeriac in a saucepan of water for 12 minutes, until tender. Drain and cool.
      Mix the mayonnaise, vinegar and salt in a bowl.
      Fold in the celeriac and spring onions.`,
  },
  {
    technique: "dip",
    title: "Crushed broad bean dip",
    own: ["broad beans"],
    takes: [["bean"], ["citrus"], ["spice", "herb", "dressing"]],
    offer: { as: "dip", meals: ["snack", "side"] },
    minutes: 10,
    serves: 4,
    ingredients:
      "350 g cooked broad beans; 1 clove garlic, crushed; 2 tbsp lemon juice; 1 tbsp olive oil; 1/2 tsp salt",
    tools: ["bowl", "fork"],
    steps: `
      Mash the broad beans in a bowl with a fork.
      Stir in the garlic, lemon juice, oil and salt.`,
  },
  {
    technique: "blended sauce",
    title: "Sorrel sauce",
    own: ["sorrel"],
    takes: [["herb", "greens"], ["nut"]],
    minutes: 10,
    serves: 4,
    ingredients: "60 g sorrel; 1 clove garlic; 90 ml olive oil; 1 tbsp lemon juice; 1/4 tsp salt",
    tools: ["blender"],
    steps: `
      Blend the sorrel, garlic, oil, lemon juice and salt until nearly smooth.
      Serve at once, or keep in the fridge for up to 3 days.`,
  },
  {
    technique: "pickle",
    title: "Quick pickled radishes",
    own: ["radishes"],
    takes: [["saladVegetable"], ["spice"]],
    minutes: 75,
    serves: 8,
    isBatch: true,
    ingredients:
      "300 g radishes, thinly sliced; 150 ml vinegar; 150 ml water; 2 tbsp sugar; 1 tsp salt",
    tools: ["saucepan", "jar"],
    steps: `
      Pack the radishes into a clean jar.
      Boil the vinegar, water, sugar and salt in a saucepan for 1 minute, then pour it over.
      Cool for 1 hour. Keep in the fridge for up to 2 weeks.`,
  },
  {
    technique: "smoothie",
    title: "Fig smoothie",
    own: ["figs"],
    takes: [["softFruit"], ["softFruit"]],
    offer: { as: "smoothie", meals: ["breakfast", "drink"] },
    minutes: 5,
    serves: 2,
    ingredients: "250 g figs; 150 g plain yoghurt; 250 ml milk",
    tools: ["blender"],
    steps: `
      Put the figs, yoghurt and milk in a blender.
      Blend for 1 minute, until smooth, and pour into glasses.`,
  },
  {
    technique: "drink",
    title: "Grapefruit cooler",
    own: ["grapefruit"],
    takes: [["citrus", "softFruit"]],
    offer: { as: "cooler", meals: ["drink"] },
    minutes: 10,
    serves: 4,
    ingredients: "60 g sugar; 100 ml hot water; 200 ml grapefruit juice; 600 ml cold water",
    tools: ["jug"],
    steps: `
      Stir the sugar into the hot water in a jug until it dissolves.
      Add the grapefruit juice and cold water, stir and pour into glasses.`,
  },
];
