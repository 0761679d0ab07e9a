import type { Base } from "../base";

export const POTS: Base[] = [
  {
    technique: "stew",
    title: "Venison and swede stew",
    own: ["venison", "swede"],
    takes: [["stewingMeat"], ["root"], ["soupVegetable", "herb", "potHerb"]],
    offer: { as: "stew", meals: ["dinner"], cuisines: ["european"] },
    minutes: 150,
    needs: { leastMinutes: 45 },
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 700 g stewing venison, cubed; 1 onion, chopped; 2 cloves garlic, chopped; 2 tbsp plain flour; 400 g swede, in chunks; 600 ml stock; 1/2 tsp salt",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over high heat. Brown the venison for 8 minutes.
      Add the onion and garlic and cook over medium heat for 5 minutes. Stir in the flour.
      Add the swede, stock and salt. Cover and simmer over low heat for 2 hours, until the meat is tender.`,
  },
  {
    technique: "stew",
    title: "Turkey and fennel casserole",
    own: ["turkey", "fennel"],
    takes: [
      ["poultry", "bonyPoultry", "sausage"],
      ["soupVegetable", "root"],
      ["bean", "herb", "potHerb"],
    ],
    offer: { as: "casserole", meals: ["dinner"], cuisines: ["european"] },
    minutes: 55,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 600 g turkey thigh, in large pieces; 1 onion, chopped; 2 cloves garlic, chopped; 300 g fennel, sliced; 1 tbsp plain flour; 400 ml stock; 1/2 tsp salt",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over medium-high heat. Brown the turkey for 8 minutes.
      Add the onion, garlic and fennel and cook for 5 minutes. Stir in the flour.
      Add the stock and salt. Cover and simmer for 30 minutes, until the turkey is cooked through.`,
  },
  {
    technique: "stew",
    title: "Borlotti and fennel stew",
    own: ["borlotti beans", "fennel"],
    takes: [
      ["bean", "roastingVegetable"],
      ["roastingVegetable", "root"],
      ["greens", "spice", "potHerb"],
    ],
    offer: { as: "stew", meals: ["dinner"] },
    minutes: 40,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "3 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 400 g fennel, diced; 400 g tinned tomatoes; 400 g tinned borlotti beans, drained; 200 ml water; 1 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion, garlic and fennel for 8 minutes.
      Add the tomatoes, borlotti beans, water and salt.
      Cover and simmer for 25 minutes, until thick and the vegetables are tender.`,
  },
  {
    technique: "stew",
    title: "Hake and fennel stew",
    own: ["hake", "fennel"],
    takes: [
      ["fish", "prawn"],
      ["soupVegetable", "bean"],
    ],
    offer: { as: "stew", meals: ["dinner"], cuisines: ["european"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 250 g fennel, sliced; 400 g tinned tomatoes; 250 ml water; 1/2 tsp salt; 500 g hake, in chunks",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion, garlic and fennel for 6 minutes.
      Add the tomatoes, water and salt, and simmer for 12 minutes.
      Add the hake. Cover and simmer for 6 minutes, until cooked through.`,
  },
  {
    technique: "simmered mince",
    title: "Spiced lamb mince",
    own: ["lamb", "allspice"],
    takes: [["mince"], ["bean", "quickVegetable"], ["spice"]],
    offer: { as: "one-pot", meals: ["dinner"] },
    minutes: 50,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 1 onion, chopped; 2 cloves garlic, chopped; 500 g lamb mince; 2 tsp ground allspice; 400 g tinned tomatoes; 200 ml stock; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a saucepan over medium heat. Cook the onion and garlic for 5 minutes.
      Add the mince and brown it for 8 minutes, breaking it up. Stir in the allspice.
      Add the tomatoes, stock and salt. Simmer for 30 minutes, until thick and the mince is cooked through.`,
  },
  {
    technique: "steamed shellfish",
    title: "Clams with shallots",
    own: ["clams", "shallots"],
    takes: [["shellfish"], ["herb"]],
    offer: { as: "… in garlic broth", meals: ["dinner"], cuisines: ["european"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "1.5 kg clams, scrubbed; 2 tbsp olive oil; 2 shallots, chopped; 2 cloves garlic, chopped; 150 ml stock",
    tools: ["large pot with a lid"],
    steps: `
      Throw away any clams that are cracked or stay open when tapped.
      Heat the oil in a large pot over medium heat. Cook the shallots and garlic for 3 minutes.
      Add the stock and clams. Cover and cook over high heat for 5 minutes, until they open. Throw away any that stay shut.`,
  },
  {
    technique: "mash",
    title: "Celeriac mash",
    own: ["celeriac"],
    takes: [["root"], ["herb", "greens"]],
    offer: { as: "mash", meals: ["side"], cuisines: ["european"] },
    minutes: 30,
    needs: { leastMinutes: 8 },
    serves: 4,
    ingredients: "900 g celeriac, peeled and cubed; 40 g butter; 80 ml milk; 1/2 tsp salt",
    tools: ["saucepan", "masher"],
    steps: `
      Boil the celeriac in a saucepan of water for 18 minutes, until tender. Drain well.
      Mash with the butter, milk and salt until smooth.`,
  },
  {
    technique: "braise",
    title: "Turkey braised with fennel",
    own: ["turkey", "fennel", "marjoram"],
    takes: [
      ["poultry", "bonyPoultry", "sausage", "chop"],
      ["roastingVegetable", "bean"],
      ["herb", "spice"],
    ],
    offer: { as: "braised …", meals: ["dinner"], cuisines: ["european", "middleEastern"] },
    minutes: 55,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 700 g turkey thighs; 1 onion, sliced; 250 g fennel, sliced; 2 cloves garlic, chopped; 2 tsp marjoram; 400 g tinned tomatoes; 150 ml stock; 1/2 tsp salt",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over medium-high heat. Brown the turkey for 8 minutes.
      Add the onion and fennel, and cook for 5 minutes. Stir in the garlic and marjoram for 1 minute.
      Add the tomatoes, stock and salt. Cover and simmer for 35 minutes, until the turkey is cooked through.`,
  },
  {
    technique: "braise",
    title: "Goat braised with fennel",
    own: ["goat", "fennel", "marjoram"],
    takes: [["stewingMeat"], ["root", "roastingVegetable", "bean"], ["herb", "spice"]],
    minutes: 150,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 700 g goat, cubed; 1 onion, sliced; 250 g fennel, sliced; 2 cloves garlic, chopped; 2 tsp marjoram; 400 g tinned tomatoes; 350 ml stock; 1/2 tsp salt",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over high heat. Brown the goat for 8 minutes.
      Add the onion and fennel, and cook over medium heat for 5 minutes. Stir in the garlic and marjoram for 1 minute.
      Add the tomatoes, stock and salt. Cover and simmer over low heat for 2 hours, until the meat is tender.`,
  },
  {
    technique: "soy braise",
    title: "Soy-braised turkey",
    own: ["turkey", "allspice"],
    takes: [
      ["poultry", "bonyPoultry"],
      ["spice", "chilli"],
    ],
    minutes: 55,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 800 g turkey thighs; 5 cloves garlic, crushed; 4 tbsp soy sauce; 1 tbsp sugar; 1 tsp allspice; 200 ml water",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over medium-high heat. Brown the turkey for 8 minutes.
      Add the garlic, soy sauce, sugar, allspice and water. Cover and simmer for 25 minutes.
      Uncover and simmer for 10 minutes, until the sauce is glossy and the turkey is cooked through.`,
  },
  {
    technique: "soy braise",
    title: "Soy-braised goat",
    own: ["goat", "allspice"],
    takes: [["stewingMeat"], ["spice", "chilli"]],
    minutes: 120,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 800 g goat, cubed; 5 cloves garlic, crushed; 4 tbsp soy sauce; 2 tbsp sugar; 1 tsp allspice; 400 ml water",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over medium-high heat. Brown the goat for 8 minutes.
      Add the garlic, soy sauce, sugar, allspice and water. Cover and simmer over low heat for 1 hour 30 minutes, until tender.
      Uncover and simmer for 10 minutes, until the sauce is glossy.`,
  },
  {
    technique: "slow cooker",
    title: "Slow cooker venison",
    own: ["venison", "swede", "marjoram"],
    takes: [
      ["stewingMeat", "poultry", "bonyPoultry", "sausage", "mince"],
      ["root", "bean"],
      ["herb", "spice"],
    ],
    offer: { as: "slow cooker … stew", appliance: "slow cooker", meals: ["dinner"] },
    minutes: 380,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 700 g stewing venison, cubed; 1 onion, chopped; 400 g swede, in chunks; 2 cloves garlic, chopped; 1 tsp marjoram; 400 g tinned tomatoes; 200 ml stock; 1/2 tsp salt",
    tools: ["frying pan", "slow cooker"],
    steps: `
      Heat the oil in a frying pan over high heat. Brown the venison and onion for 8 minutes, then tip them into a slow cooker.
      Stir in the swede, garlic, marjoram, tomatoes, stock and salt.
      Cover and cook on low for 6 to 8 hours, until tender and cooked through.`,
  },
  {
    technique: "simmered beans",
    title: "Borlotti beans with marjoram",
    own: ["borlotti beans", "marjoram"],
    takes: [["bean"], ["spice", "herb"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 1 onion, finely chopped; 2 cloves garlic, chopped; 1 tsp marjoram; 480 g tinned borlotti beans, drained; 150 ml water; 1/2 tsp salt",
    tools: ["frying pan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion for 6 minutes. Stir in the garlic and marjoram for 1 minute.
      Add the borlotti beans, water and salt. Simmer for 10 minutes, until thick.`,
  },
  {
    technique: "slow cooker joint",
    title: "Slow cooker goat shoulder",
    own: ["goat", "allspice"],
    takes: [["joint"], ["spice"]],
    minutes: 500,
    serves: 6,
    isBatch: true,
    ingredients:
      "1.8 kg goat shoulder; 2 tsp ground allspice; 2 tsp salt; 2 onions, sliced; 150 ml water",
    tools: ["slow cooker"],
    steps: `
      Rub the goat with the allspice and salt.
      Put the onions and water in a slow cooker and set the goat on top.
      Cover and cook on low for 9 hours, until it falls apart. Shred, and moisten with some of the juices.`,
  },
  {
    technique: "pressure cooker",
    title: "Pressure cooker turkey stew",
    own: ["turkey", "swede", "marjoram"],
    takes: [
      ["poultry", "bonyPoultry", "sausage", "mince", "chop"],
      ["root", "bean"],
      ["herb", "spice"],
    ],
    offer: { as: "pressure cooker … stew", appliance: "pressure cooker", meals: ["dinner"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "1 tbsp vegetable oil; 600 g turkey thigh, in large pieces; 1 onion, chopped; 400 g swede, in chunks; 1 tsp marjoram; 300 ml stock; 1/2 tsp salt; 400 g tinned tomatoes",
    tools: ["pressure cooker"],
    steps: `
      Heat the oil in an open pressure cooker. Brown the turkey and onion for 8 minutes.
      Stir in the swede, marjoram, stock and salt, scraping the bottom. Pour the tomatoes on top.
      Seal and cook at high pressure for 12 minutes. Let the pressure fall before opening, and check that the turkey is cooked through.`,
  },
  {
    technique: "steamed fish",
    title: "Steamed hake with lemongrass",
    own: ["hake", "lemongrass"],
    takes: [["fish"], ["chilli", "citrus"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "4 hake fillets; 1 tbsp chopped lemongrass; 3 tbsp soy sauce; 2 tsp sesame oil; 3 spring onions, shredded",
    tools: ["steamer"],
    steps: `
      Lay the hake on a plate that fits in a steamer. Scatter with the lemongrass.
      Cover and steam over boiling water for 10 minutes, until cooked through.
      Top with the soy sauce, sesame oil and spring onions.`,
  },
  {
    technique: "poached",
    title: "Poached hake with chervil",
    own: ["hake", "chervil"],
    takes: [["fish"], ["herb", "citrus"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "700 ml vegetable stock; 4 hake fillets; 30 g butter, melted; 1 tbsp chopped chervil; 1/4 tsp salt",
    tools: ["wide pan"],
    steps: `
      Bring the stock to a bare simmer in a wide pan. Add the hake, cover and poach for 8 minutes, until cooked through.
      Lift it onto plates. Top with the butter, chervil and salt.`,
  },
  {
    technique: "poached",
    title: "Poached turkey with chervil",
    own: ["turkey", "chervil"],
    takes: [["poultry"], ["herb", "chilli"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "1 l chicken stock; 2 cloves garlic, sliced; 1 tbsp chervil; 4 small turkey breasts",
    tools: ["saucepan"],
    steps: `
      Bring the stock, garlic and chervil to a simmer in a saucepan.
      Add the turkey, cover and simmer gently for 18 minutes, until cooked through.
      Slice, and serve with a little of the stock.`,
  },
  {
    technique: "braise",
    title: "Braised chard with vinegar",
    own: ["chard"],
    takes: [["greens"], ["bakingFruit"], ["sweetSpice"]],
    minutes: 70,
    serves: 4,
    ingredients:
      "30 g butter; 1 onion, sliced; 700 g chard, shredded; 3 tbsp vinegar; 2 tbsp sugar; 150 ml water; 1/2 tsp salt",
    tools: ["saucepan"],
    steps: `
      Melt the butter in a large saucepan over medium heat. Cook the onion for 5 minutes.
      Add the chard, vinegar, sugar, water and salt. Cover and cook over low heat for 55 minutes, stirring now and then, until tender.`,
  },
  {
    technique: "wine braise",
    title: "Venison braised in wine",
    own: ["venison", "turnips", "marjoram"],
    takes: [["stewingMeat"], ["soupVegetable", "root"], ["herb"]],
    minutes: 200,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1.5 kg venison shanks; 1 onion, chopped; 250 g turnips, in chunks; 2 tbsp plain flour; 350 ml red wine; 500 ml stock; 2 tsp marjoram; 1/2 tsp salt",
    tools: ["casserole pot"],
    steps: `
      Heat the oil in a casserole pot over high heat. Brown the venison all over for 10 minutes.
      Add the onion and turnips, and cook over medium heat for 5 minutes. Stir in the flour.
      Add the wine, stock, marjoram and salt. Cover and simmer over low heat for 2 hours 45 minutes, turning twice, until the meat is very tender.`,
  },
  {
    technique: "simmered cakes",
    title: "Rice cakes in hoisin",
    own: ["hoisin"],
    takes: [["dressing"]],
    minutes: 20,
    serves: 4,
    ingredients:
      "500 ml stock; 3 tbsp hoisin; 1 tbsp soy sauce; 1 tbsp sugar; 2 cloves garlic, crushed; 500 g Korean rice cakes; 2 spring onions, sliced",
    tools: ["wide pan"],
    steps: `
      Bring the stock, hoisin, soy sauce, sugar and garlic to the boil in a wide pan.
      Add the rice cakes. Simmer for 12 minutes, stirring, until they are soft and the sauce is thick. Scatter with the spring onions.`,
  },
];
