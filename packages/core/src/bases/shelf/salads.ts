import type { Base } from "../base";

export const SALADS: Base[] = [
  {
    technique: "roast salad",
    title: "Roast swede salad",
    own: ["swede"],
    takes: [
      ["root", "roastingVegetable", "quickVegetable"],
      ["crumblyCheese", "bean"],
      ["nut", "softHerb", "dressing"],
    ],
    offer: { as: "roast … salad", meals: ["lunch", "side"] },
    minutes: 50,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "700 g swede, in 2 cm cubes; 4 tbsp olive oil; 1/2 tsp salt; 1 1/2 tbsp vinegar; 100 g salad leaves",
    tools: ["roasting tin", "bowl"],
    steps: `
      Heat the oven to 200°C. Toss the swede with the salt and half of the oil in a roasting tin. Roast for 35 minutes, until tender.
      Whisk the vinegar with the rest of the oil in a bowl.
      Add the salad leaves and swede, and toss.`,
  },
  {
    technique: "salad",
    title: "Mangetout salad",
    own: ["mangetout"],
    takes: [
      ["quickVegetable"],
      ["crumblyCheese", "bean", "saladVegetable"],
      ["nut", "softHerb", "dressing"],
    ],
    minutes: 15,
    serves: 4,
    ingredients:
      "500 g mangetout, trimmed; 3 tbsp olive oil; 1 tbsp vinegar; 1/2 small red onion, thinly sliced; 1/4 tsp salt",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the mangetout in a saucepan of water for 3 minutes. Cool under cold water and drain well.
      Mix the oil, vinegar, onion and salt in a bowl. Add the mangetout and toss.`,
  },
  {
    technique: "pulse salad",
    title: "Moong dal salad",
    own: ["moong dal", "radishes"],
    takes: [["lentil"], ["saladVegetable", "root"], ["crumblyCheese", "softHerb"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "250 g moong dal, rinsed; 4 tbsp olive oil; 2 tbsp vinegar; 3/4 tsp salt; 1 small red onion, finely chopped; 200 g radishes, diced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the moong dal in a saucepan of water for 25 minutes, until tender, then drain.
      Whisk the oil, vinegar and salt in a bowl.
      Add the moong dal, onion and radishes, and toss.`,
  },
  {
    technique: "bound salad",
    title: "Turkey and radishes in mayonnaise",
    own: ["turkey", "radishes"],
    takes: [["poultry"], ["saladVegetable", "bakingFruit"], ["softHerb", "spice"]],
    minutes: 50,
    serves: 4,
    ingredients:
      "500 g turkey breast; 6 tbsp mayonnaise; 1 tbsp lemon juice; 1/2 tsp salt; 100 g radishes, diced",
    tools: ["saucepan", "bowl"],
    steps: `
      Simmer the turkey in a saucepan of water for 18 minutes, until cooked through. Drain, cool and chop.
      Mix the mayonnaise, lemon juice and salt in a bowl.
      Fold in the turkey and radishes. Keep chilled.`,
  },
  {
    technique: "bound salad",
    title: "Crayfish in mayonnaise on lettuce",
    own: ["crayfish"],
    takes: [["prawn", "tinnedFish"], ["saladVegetable"], ["softHerb", "spice"]],
    minutes: 10,
    serves: 4,
    ingredients:
      "5 tbsp mayonnaise; 1 tbsp lemon juice; 300 g cooked crayfish; 150 g lettuce, shredded",
    tools: ["bowl"],
    steps: `
      Mix the mayonnaise and lemon juice in a bowl. Fold in the crayfish.
      Divide the lettuce between plates and spoon the mixture on top.`,
  },
  {
    technique: "dip",
    title: "Pilchard spread",
    own: ["pilchards"],
    takes: [["tinnedFish"], ["softHerb", "dressing"]],
    minutes: 10,
    serves: 4,
    ingredients:
      "250 g tinned pilchards, flaked; 150 g cream cheese; 1 tbsp lemon juice; 1/4 tsp black pepper",
    tools: ["bowl"],
    steps: `
      Mash the pilchards in a bowl with a fork.
      Beat in the cream cheese, lemon juice and pepper. Keep chilled.`,
  },
];
