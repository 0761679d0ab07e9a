import type { Base } from "../base";

export const SAUCES: Base[] = [
  {
    technique: "white sauce",
    title: "Chervil sauce",
    own: ["chervil"],
    takes: [["meltingCheese", "herb"]],
    minutes: 10,
    serves: 4,
    ingredients: "40 g butter; 40 g plain flour; 500 ml milk; 1/4 tsp salt; 2 tbsp chopped chervil",
    tools: ["saucepan", "whisk"],
    steps: `
      Melt the butter in a saucepan over medium heat. Stir in the flour for 2 minutes.
      Whisk in the milk a little at a time, and simmer for 4 minutes, until thick.
      Take off the heat and stir in the salt and chervil.`,
  },
  {
    technique: "simmered sauce",
    title: "Marjoram passata sauce",
    own: ["marjoram"],
    takes: [["herb", "chilli"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, finely chopped; 2 cloves garlic, chopped; 800 g tinned tomatoes; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and garlic for 6 minutes, until soft.
      Add the tomatoes, marjoram and salt. Simmer for 20 minutes, until thick.`,
  },
  {
    technique: "chutney",
    title: "Greengage chutney",
    own: ["greengages", "allspice"],
    takes: [
      ["bakingFruit", "softFruit", "tomato"],
      ["spice", "chilli"],
    ],
    minutes: 75,
    serves: 20,
    isBatch: true,
    ingredients:
      "700 g greengages, chopped; 1 onion, chopped; 200 g sugar; 200 ml vinegar; 1 tsp ground allspice; 1/2 tsp salt",
    tools: ["saucepan", "jars"],
    steps: `
      Put the greengages, onion, sugar, vinegar, allspice and salt in a saucepan and bring to the boil.
      Simmer for 1 hour, stirring often, until thick.
      Spoon into clean, hot jars. Cool, and keep in the fridge for up to 1 month.`,
  },
  {
    technique: "caramel",
    title: "Cardamom caramel sauce",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    minutes: 10,
    serves: 6,
    isBatch: true,
    ingredients:
      "150 g brown sugar; 70 g butter; 200 ml double cream; 1/2 tsp ground cardamom; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Stir the sugar, butter and cream in a saucepan over medium heat until smooth. Simmer for 4 minutes, until thick.
      Stir in the cardamom and salt.`,
  },
  {
    technique: "butter sauce",
    title: "Chervil butter sauce",
    own: ["chervil"],
    takes: [["herb"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "3 egg yolks; 1 tbsp lemon juice; 150 g butter, melted; 1 tbsp chopped chervil; 1/4 tsp salt",
    tools: ["bowl", "saucepan"],
    steps: `
      Whisk the yolks and lemon juice in a bowl over a saucepan of barely simmering water for 4 minutes, until thick.
      Take off the heat and whisk in the butter in a thin stream. Stir in the chervil and salt.`,
  },
];
