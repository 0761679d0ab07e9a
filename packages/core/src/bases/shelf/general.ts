import type { Base } from "../base";

/** The example for a dish whose technique is not known. */
export const GENERAL: Base = {
  technique: "general",
  title: "Skillet turkey with fennel",
  own: ["turkey", "fennel"],
  takes: [],
  minutes: 35,
  serves: 4,
  ingredients:
    "2 tbsp vegetable oil; 500 g turkey breast, cubed; 1 onion, chopped; 300 g fennel, sliced; 200 ml water; 1/2 tsp salt",
  tools: ["frying pan"],
  steps: `
      Heat the oil in a frying pan over medium-high heat. Brown the turkey for 6 minutes.
      Add the onion and fennel, and cook for 5 minutes, until soft.
      Add the water and salt. Cover and simmer for 12 minutes, until the turkey is cooked through.`,
};
