import { foodAttribute } from "../attributes/attribute";

export type Cuisine = "european" | "middleEastern" | "southAsian" | "eastAsian" | "latin";

/** Where a food is at home. One that is not listed goes anywhere. */
export const cuisinesOf = foodAttribute<Cuisine[]>([
  [
    ["european"],
    `cheese, sausage, smoked sausage, cured ham, salami, pancetta, pasta, thyme, rosemary, sage, basil,
    tarragon, chive, bay leaf, herbes de provence, italian seasoning, pesto, mustard, hazelnut, pecan,
    parsnip, swede, celeriac, brussels sprout, leek, fennel, celery, smoked salmon, creme fraiche`,
  ],
  [
    ["european", "latin"],
    "cheddar, monterey jack, mozzarella, chorizo, paprika, smoked paprika, oregano",
  ],
  [
    ["european", "middleEastern"],
    "feta, halloumi, parsley, dill, white bean, walnut, pine nut, olive, beetroot",
  ],
  [["european", "eastAsian"], "ham, bacon, asparagus"],
  [["european", "middleEastern", "southAsian"], "lemon, almond, lentil, chickpea"],
  [
    ["middleEastern"],
    "tahini, sumac, zaatar, ras el hanout, harissa, bulgur, couscous, freekeh, pistachio",
  ],
  [["middleEastern", "southAsian", "latin"], "cumin, ground coriander"],
  [["southAsian", "middleEastern"], "turmeric"],
  [["southAsian"], "curry powder, garam masala, paneer, dal, okra"],
  [["southAsian", "eastAsian"], "ginger, cashew, peanut, tofu, tempeh"],
  [["southAsian", "eastAsian", "latin", "middleEastern"], "coriander, lime"],
  [
    ["eastAsian"],
    `noodle, fish sauce, oyster sauce, hoisin, gochujang, sriracha, miso, five spice, thai basil,
    bok choy, choy sum, gai lan, napa cabbage, bean sprout, edamame, lap cheong, sesame seed`,
  ],
  [["latin"], "black bean, pinto bean, avocado, cotija, queso fresco, cajun seasoning"],
]);
