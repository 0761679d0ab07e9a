import type { Base } from "../base";

export const FRIED: Base[] = [
  {
    technique: "crumbed",
    title: "Turkey schnitzel",
    own: ["turkey"],
    takes: [
      ["poultry", "chop", "fish"],
      ["herb", "citrus"],
    ],
    offer: { as: "schnitzel", meals: ["dinner"], cuisines: ["european"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "4 turkey steaks; 1/2 tsp salt; 50 g plain flour; 2 eggs, beaten; 120 g breadcrumbs; 6 tbsp vegetable oil",
    tools: ["frying pan"],
    steps: `
      Flatten the turkey to 1 cm thick and season with the salt.
      Coat each piece in the flour, then the eggs, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the turkey for 5 minutes on each side, until golden and cooked through.`,
  },
  {
    technique: "battered",
    title: "Battered hake",
    own: ["hake"],
    takes: [["fish", "prawn", "roastingVegetable"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "150 g plain flour; 1 tsp baking powder; 1/2 tsp salt; 220 ml cold water; 1 l vegetable oil, for frying; 500 g hake, in strips",
    tools: ["bowl", "deep pan"],
    steps: `
      Whisk the flour, baking powder, salt and water in a bowl to make a batter.
      Heat the oil to 180°C in a deep pan, no more than a third full.
      Dip the hake in the batter and fry in batches for 6 minutes, until golden and cooked through. Drain well.`,
  },
  {
    technique: "potato cakes",
    title: "Haddock fishcakes",
    own: ["haddock"],
    takes: [["fish"], ["herb"]],
    offer: { as: "fishcakes", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "500 g potatoes, peeled and cubed; 350 g haddock; 1/2 tsp salt; 1 egg, beaten; 80 g breadcrumbs; 3 tbsp vegetable oil",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the potatoes in a saucepan of water for 10 minutes. Add the haddock and simmer for 5 minutes. Drain well.
      Mash together with the salt, cool, and shape into cakes. Dip in the egg, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the cakes for 4 minutes on each side, until golden.`,
  },
  {
    technique: "fritters",
    title: "Parsnip fritters",
    own: ["parsnip"],
    takes: [["fritterVegetable"], ["herb", "spice", "meltingCheese"]],
    offer: { as: "fritters", meals: ["breakfast", "lunch", "snack"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "120 g plain flour; 1 tsp baking powder; 1/2 tsp salt; 2 eggs; 80 ml milk; 300 g parsnips, grated; 3 tbsp vegetable oil",
    tools: ["bowl", "frying pan"],
    steps: `
      Whisk the flour, baking powder, salt, eggs and milk in a bowl. Stir in the parsnips.
      Heat the oil in a frying pan over medium heat.
      Fry spoonfuls of the batter for 4 minutes on each side, until golden and cooked through.`,
  },
  {
    technique: "dredged",
    title: "Buttermilk fried turkey",
    own: ["turkey", "allspice"],
    takes: [["poultry", "bonyPoultry"], ["spice"]],
    minutes: 90,
    serves: 4,
    ingredients:
      "700 g boneless turkey thighs; 250 ml buttermilk; 200 g plain flour; 2 tsp ground allspice; 1 1/2 tsp salt; 1 l vegetable oil, for frying",
    tools: ["bowl", "deep pan"],
    steps: `
      Soak the turkey in the buttermilk in the fridge for 1 hour.
      Mix the flour, allspice and salt in a bowl. Lift out each piece of turkey and press it into the flour.
      Heat the oil to 175°C in a deep pan, no more than a third full.
      Fry the turkey in batches for 10 minutes, turning once, until golden and cooked through. Drain well.`,
  },
  {
    technique: "crumbed with sauce",
    title: "Turkey schnitzel with allspice gravy",
    own: ["turkey", "allspice"],
    takes: [["poultry", "chop", "tofu"], ["spice"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "7 tbsp vegetable oil; 1 onion, finely chopped; 1 tsp ground allspice; 70 g plain flour; 450 ml stock; 4 turkey steaks; 2 eggs, beaten; 120 g breadcrumbs",
    tools: ["saucepan", "frying pan"],
    steps: `
      Heat a spoonful of the oil in a saucepan over medium heat. Cook the onion for 8 minutes. Stir in the allspice and a third of the flour, whisk in the stock and simmer for 10 minutes to make a sauce.
      Flatten the turkey to 1 cm thick. Coat it in the rest of the flour, then the eggs, then the breadcrumbs.
      Heat the rest of the oil in a frying pan over medium heat. Fry the turkey for 5 minutes on each side, until golden and cooked through.
      Slice the turkey and pour the sauce over it.`,
  },
  {
    technique: "crumbed bake",
    title: "Turkey baked under passata",
    own: ["turkey"],
    takes: [["poultry", "chop"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "4 turkey steaks; 1/2 tsp salt; 2 eggs, beaten; 120 g breadcrumbs; 4 tbsp olive oil; 300 g passata; 150 g mozzarella, sliced",
    tools: ["frying pan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Flatten the turkey to 1 cm thick and season with the salt. Coat it in the eggs, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the turkey for 3 minutes on each side, until golden.
      Put the turkey in a baking dish and top with the passata and mozzarella. Bake for 15 minutes, until cooked through.`,
  },
  {
    technique: "bean fritters",
    title: "Broad bean patties",
    own: ["broad beans", "marjoram"],
    takes: [["bean"], ["spice", "herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "480 g tinned broad beans, drained and dried; 1 small onion, chopped; 2 cloves garlic; 2 tsp marjoram; 4 tbsp plain flour; 1/2 tsp salt; 5 tbsp vegetable oil",
    tools: ["food processor", "frying pan"],
    steps: `
      Pulse the broad beans, onion, garlic, marjoram, flour and salt in a food processor to a coarse paste.
      Press into small patties.
      Heat the oil in a frying pan over medium heat. Fry the patties for 4 minutes on each side, until crisp.`,
  },
  {
    technique: "deep-fried fritters",
    title: "Fennel fritters in gram flour",
    own: ["fennel", "allspice"],
    takes: [["fritterVegetable", "greens", "roastingVegetable"], ["spice"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "150 g gram flour; 1 tsp ground allspice; 1/2 tsp salt; 130 ml water; 300 g fennel, thinly sliced; 750 ml vegetable oil, for frying",
    tools: ["bowl", "deep pan"],
    steps: `
      Whisk the gram flour, allspice, salt and water in a bowl to a thick batter. Stir in the fennel.
      Heat the oil to 175°C in a deep pan, no more than a third full.
      Fry spoonfuls of the batter in batches for 5 minutes, turning once, until golden. Drain well.`,
  },
  {
    technique: "grated cakes",
    title: "Grated celeriac cakes",
    own: ["celeriac"],
    takes: [["root"], ["herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "700 g celeriac, peeled and grated; 1 egg; 2 tbsp plain flour; 3/4 tsp salt; 4 tbsp vegetable oil",
    tools: ["grater", "bowl", "frying pan"],
    steps: `
      Squeeze the celeriac dry in a clean towel. Mix it with the egg, flour and salt in a bowl.
      Heat the oil in a frying pan over medium heat.
      Fry flattened spoonfuls for 5 minutes on each side, until crisp and cooked through.`,
  },
  {
    technique: "fried paste",
    title: "Fried cardamom fingers",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    minutes: 35,
    serves: 4,
    ingredients:
      "250 ml water; 50 g butter; 160 g plain flour; 1 egg; 1 l vegetable oil, for frying; 80 g sugar; 1 tsp ground cardamom",
    tools: ["saucepan", "piping bag", "deep pan"],
    steps: `
      Boil the water and butter in a saucepan. Take off the heat and beat in the flour. Cool for 5 minutes, then beat in the egg.
      Heat the oil to 180°C in a deep pan, no more than a third full. Pipe in short lengths of dough through a star nozzle, and fry for 4 minutes, until golden.
      Drain, and roll in the sugar and cardamom.`,
  },
  {
    technique: "potato cakes",
    title: "Pilchard potato cakes",
    own: ["pilchards"],
    takes: [["tinnedFish"], ["herb"]],
    offer: { as: "fishcakes", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "500 g potatoes, peeled and cubed; 250 g tinned pilchards, drained; 1/2 tsp salt; 1 egg, beaten; 80 g breadcrumbs; 3 tbsp vegetable oil",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the potatoes in a saucepan of water for 15 minutes. Drain well and mash.
      Stir in the pilchards and salt, cool, and shape into cakes. Dip in the egg, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the cakes for 4 minutes on each side, until golden.`,
  },
  {
    technique: "filled and crumbed",
    title: "Crumbed turkey with chervil butter",
    own: ["turkey", "chervil"],
    takes: [["poultry", "chop"], ["herb"]],
    minutes: 55,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "80 g butter, softened; 3 cloves garlic, crushed; 2 tbsp chopped chervil; 1/2 tsp salt; 4 small turkey breasts; 40 g plain flour; 2 eggs, beaten; 120 g breadcrumbs; 4 tbsp vegetable oil",
    tools: ["frying pan", "baking tray"],
    steps: `
      Heat the oven to 200°C. Mix the butter, garlic, chervil and salt. Cut a pocket in each turkey breast, fill it with the mixture and press it shut.
      Coat each in the flour, then the eggs, then the breadcrumbs.
      Heat the oil in a frying pan over medium heat. Fry the turkey for 2 minutes on each side.
      Bake on a baking tray for 22 minutes, until the middle reaches 74°C.`,
  },
];
