import { written } from "../testing";

const GARLIC = "6 cloves garlic; 200 ml olive oil";
const BEANS = "400 g green beans; 500 ml water; 1 tbsp salt";
const CHICKEN = "2 chicken breasts; 3 tbsp soy sauce";
const MARINATE = "Marinate the chicken in the soy sauce for 1 hour.";
const GRILL = "Grill the chicken for 15 minutes.";

test.each([
  [
    "Garlic oil",
    GARLIC,
    "Put the garlic in a jar and cover with the oil. Keep in a cupboard for 2 weeks.",
  ],
  ["Garlic oil", GARLIC, "Put the garlic and oil in a bottle. Store at room temperature."],
  ["Garlic oil", GARLIC, "Put the garlic and oil in a bottle. Keep in the fridge for 3 months."],
  [
    "Garlic oil",
    GARLIC,
    "Put the garlic and oil in a bottle. Leave on a windowsill for a fortnight.",
  ],
  [
    "Basil oil",
    "30 g basil; 200 ml olive oil",
    "Push the basil into the oil. Leave to infuse for 10 days.",
  ],
  [
    "Bottled beans",
    BEANS,
    "Pack the beans into jars. Boil the water and salt and pour over. Seal and store in the pantry for up to a year.",
  ],
  [
    "Bottled beans",
    BEANS,
    "Pack the beans, water and salt into jars. Process in a boiling water bath for 10 minutes.",
  ],
  ["Soy chicken", CHICKEN, `${MARINATE} ${GRILL} Pour the marinade over to serve.`],
  [
    "Soy chicken",
    CHICKEN,
    `${MARINATE} Lift out the chicken, reserving the marinade. ${GRILL} Drizzle with the reserved marinade.`,
  ],
  [
    "Soy chicken",
    CHICKEN,
    `Marinate the chicken in the soy sauce overnight at room temperature. ${GRILL}`,
  ],
  [
    "Pork balls",
    "300 g pork mince",
    "Shape half of the pork into balls and fry for 12 minutes. Serve with the remaining pork on top.",
  ],
  [
    "Rice salad",
    "150 g rice",
    "Boil the rice for 12 minutes and drain. Leave on the counter overnight.",
  ],
  ["Eggs", "2 eggs", "Microwave the eggs in their shells for 3 minutes."],
  ["Potato", "1 potato", "Wrap the potato in foil and microwave for 8 minutes."],
])("%s is refused: %s, %j", (title, list, step) => {
  expect(written(title, list, step).refusals).toEqual(["hazard"]);
});

test.each([
  ["Garlic oil", GARLIC, "Put the garlic and oil in a jar. Keep in the fridge for 4 days."],
  [
    "Chilli oil",
    "2 tbsp chilli flakes; 200 ml oil",
    "Warm the chilli flakes in the oil. Keep in a jar in a cupboard for a month.",
  ],
  [
    "Pickled beans",
    `${BEANS}; 300 ml vinegar`,
    "Pack the beans into jars with the water, salt and vinegar. Store in the pantry for 3 months.",
  ],
  [
    "Sauerkraut",
    "1 cabbage; 1 tbsp salt",
    "Pack the cabbage and salt into a jar. Leave at room temperature for 2 weeks.",
  ],
  [
    "Soy chicken",
    CHICKEN,
    `${MARINATE} ${GRILL} Boil the marinade for 3 minutes. Pour the marinade over to serve.`,
  ],
  [
    "Soy chicken",
    CHICKEN,
    `Set aside half of the soy sauce. ${MARINATE} ${GRILL} Serve with the reserved marinade.`,
  ],
  ["Soy chicken", CHICKEN, `${MARINATE} ${GRILL} Discard the marinade.`],
  [
    "Soy chicken",
    CHICKEN,
    `${MARINATE} Fry the chicken for 10 minutes. Add the marinade and simmer for 4 minutes.`,
  ],
])("%s is safe: %s, %j", (title, list, step) => {
  expect(written(title, list, step).faults).toEqual([]);
});
