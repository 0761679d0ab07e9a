import type { Base } from "../base";

export const OVEN: Base[] = [
  {
    technique: "roast",
    title: "Roast guinea fowl with marjoram",
    own: ["guinea fowl", "marjoram"],
    takes: [["bird"], ["herb", "citrus"]],
    offer: { as: "roast …", meals: ["dinner"], cuisines: ["european"] },
    minutes: 110,
    needs: { leastMinutes: 15 },
    serves: 4,
    isBatch: true,
    ingredients: "1 whole guinea fowl (1.5 kg); 2 tbsp olive oil; 1 tsp salt; 2 tsp marjoram",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 200°C.
      Put the guinea fowl in a roasting tin and rub it with the oil, salt and marjoram.
      Roast for 1 hour 20 minutes, until the juices run clear and the thickest part reaches 74°C.
      Rest for 15 minutes, then carve.`,
  },
  {
    technique: "roast",
    title: "Roast haunch of venison",
    own: ["venison", "marjoram"],
    takes: [["joint"], ["herb"]],
    offer: { as: "roast …", meals: ["dinner"], cuisines: ["european"] },
    minutes: 120,
    needs: { leastMinutes: 15 },
    serves: 6,
    isBatch: true,
    ingredients:
      "1.5 kg venison joint; 2 tbsp olive oil; 3 cloves garlic, crushed; 1 tsp salt; 2 tsp marjoram",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 190°C.
      Put the venison in a roasting tin and rub it with the oil, garlic, salt and marjoram.
      Roast for 1 hour 25 minutes, until the middle reaches 63°C.
      Rest for 20 minutes, then carve.`,
  },
  {
    technique: "slow roast",
    title: "Slow-roast goat shoulder",
    own: ["goat", "allspice"],
    takes: [["joint"], ["spice"]],
    minutes: 260,
    needs: { leastMinutes: 45 },
    serves: 6,
    isBatch: true,
    ingredients:
      "1.8 kg goat shoulder; 2 tsp ground allspice; 2 tsp salt; 2 onions, sliced; 300 ml water",
    tools: ["roasting tin", "foil"],
    steps: `
      Heat the oven to 160°C. Rub the goat with the allspice and salt.
      Put the onions and water in a roasting tin, set the goat on top and cover tightly with foil.
      Roast for 4 hours, until it falls apart. Shred and mix with the juices.`,
  },
  {
    technique: "traybake",
    title: "Turkey and swede traybake",
    own: ["turkey", "swede", "marjoram"],
    takes: [
      ["poultry", "bonyPoultry", "sausage", "chop"],
      ["root", "roastingVegetable"],
      ["herb", "spice"],
    ],
    offer: { as: "traybake", meals: ["dinner"] },
    minutes: 50,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients:
      "600 g turkey thigh, in large pieces; 600 g swede, in 2 cm cubes; 1 onion, in wedges; 3 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 200°C.
      Toss the turkey, swede and onion with the oil, marjoram and salt in a roasting tin.
      Roast for 35 minutes, turning once, until the vegetables are tender and the turkey is cooked through.`,
  },
  {
    technique: "traybake",
    title: "Roast swede with marjoram",
    own: ["swede", "marjoram"],
    takes: [
      ["roastingVegetable", "root"],
      ["bean", "tofu", "roastingVegetable"],
      ["spice", "herb", "dressing"],
    ],
    offer: { as: "traybake", meals: ["dinner", "side"] },
    minutes: 45,
    needs: { leastMinutes: 8 },
    serves: 4,
    ingredients:
      "800 g swede, in 2 cm cubes; 1 onion, in wedges; 3 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 200°C.
      Toss the swede and onion with the oil, marjoram and salt in a roasting tin.
      Roast for 30 minutes, turning once, until tender and browned.`,
  },
  {
    technique: "traybake",
    title: "Baked hake with marjoram",
    own: ["hake", "marjoram"],
    takes: [["fish"], ["citrus", "herb"], ["tomato"]],
    offer: { as: "baked …", meals: ["dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "4 hake fillets; 2 tbsp olive oil; 2 cloves garlic, chopped; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["baking dish"],
    steps: `
      Heat the oven to 200°C.
      Put the hake in a baking dish. Top with the oil, garlic, marjoram and salt.
      Bake for 15 minutes, until it flakes and is cooked through.`,
  },
  {
    technique: "air-fried",
    title: "Air fryer turkey with marjoram",
    own: ["turkey", "marjoram"],
    takes: [
      ["poultry", "bonyPoultry", "sausage", "chop"],
      ["spice", "herb"],
      ["root", "roastingVegetable"],
    ],
    offer: { as: "air fryer …", appliance: "air fryer", meals: ["dinner"] },
    minutes: 30,
    serves: 4,
    ingredients:
      "600 g turkey breast, in large pieces; 2 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "air fryer"],
    steps: `
      Heat the air fryer to 190°C.
      Toss the turkey with the oil, marjoram and salt in a bowl.
      Air-fry in one layer for 20 minutes, turning halfway, until cooked through.`,
  },
  {
    technique: "air-fried",
    title: "Air fryer hake with marjoram",
    own: ["hake", "marjoram"],
    takes: [
      ["fish", "prawn"],
      ["spice", "citrus", "herb", "chilli"],
    ],
    minutes: 15,
    serves: 4,
    ingredients: "4 hake fillets; 1 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["air fryer"],
    steps: `
      Heat the air fryer to 190°C.
      Rub the hake with the oil, marjoram and salt.
      Air-fry in one layer for 6 to 10 minutes, until just cooked through.`,
  },
  {
    technique: "air-fried",
    title: "Air fryer hake with fennel",
    own: ["hake", "fennel", "marjoram"],
    takes: [["fish"], ["roastingVegetable", "quickVegetable"], ["spice", "citrus", "herb"]],
    offer: { as: "air fryer …", appliance: "air fryer", meals: ["lunch", "dinner"] },
    minutes: 25,
    serves: 4,
    ingredients:
      "500 g fennel, sliced; 2 tbsp olive oil; 4 hake fillets; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["air fryer"],
    steps: `
      Heat the air fryer to 190°C.
      Coat the hake and fennel with the oil, marjoram and salt.
      Air-fry the fennel for 6 minutes.
      Put in the hake and air-fry for 8 to 10 minutes, until cooked through.`,
  },
  {
    technique: "air-fried",
    title: "Air fryer scallops with fennel",
    own: ["scallops", "fennel", "marjoram"],
    takes: [["prawn"], ["roastingVegetable", "quickVegetable"], ["spice", "chilli", "herb"]],
    offer: { as: "air fryer …", appliance: "air fryer", meals: ["lunch", "dinner"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "500 g fennel, sliced; 2 tbsp olive oil; 600 g scallops; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["air fryer"],
    steps: `
      Heat the air fryer to 200°C.
      Pat the scallops dry. Coat the scallops and fennel with the oil, marjoram and salt.
      Air-fry the fennel for 8 minutes.
      Put in the scallops and air-fry for 5 to 6 minutes, until just opaque.`,
  },
  {
    technique: "air-fried",
    title: "Air fryer swede",
    own: ["swede", "marjoram"],
    takes: [
      ["root", "roastingVegetable", "tofu"],
      ["spice", "herb"],
    ],
    offer: { as: "air fryer …", appliance: "air fryer", meals: ["dinner", "side", "snack"] },
    minutes: 25,
    serves: 4,
    ingredients: "700 g swede, in 2 cm cubes; 2 tbsp olive oil; 1 tsp marjoram; 1/2 tsp salt",
    tools: ["bowl", "air fryer"],
    steps: `
      Heat the air fryer to 190°C.
      Toss the swede with the oil, marjoram and salt in a bowl.
      Air-fry for 18 minutes, shaking halfway, until tender and browned.`,
  },
  {
    technique: "gratin",
    title: "Celeriac gratin",
    own: ["celeriac"],
    takes: [["root"], ["meltingCheese"], ["herb"]],
    offer: { as: "gratin", meals: ["dinner", "side"], cuisines: ["european"] },
    minutes: 80,
    needs: { oven: true, leastMinutes: 20 },
    serves: 4,
    ingredients:
      "800 g celeriac, thinly sliced; 300 ml cream; 150 ml milk; 2 cloves garlic, crushed; 1 tsp salt; 80 g cheese, grated",
    tools: ["baking dish", "foil"],
    steps: `
      Heat the oven to 180°C. Layer the celeriac in a baking dish.
      Mix the cream, milk, garlic and salt, and pour it over. Cover with foil and bake for 45 minutes.
      Uncover, top with the cheese and bake for 20 minutes, until golden and tender.`,
  },
  {
    technique: "stuffed",
    title: "Stuffed marrow",
    own: ["marrow"],
    takes: [["roastingVegetable", "quickVegetable"], ["meltingCheese"], ["herb"]],
    minutes: 65,
    needs: { leastMinutes: 10 },
    serves: 4,
    ingredients:
      "1 marrow, halved and hollowed; 120 g rice; 2 tbsp olive oil; 1 onion, chopped; 200 g tinned tomatoes; 1/2 tsp salt; 80 g cheese, grated",
    tools: ["saucepan", "frying pan", "baking dish"],
    steps: `
      Heat the oven to 190°C. Boil the rice in a saucepan of water for 10 minutes, then drain.
      Heat the oil in a frying pan over medium heat. Cook the onion for 6 minutes. Stir in the tomatoes, rice and salt.
      Put the marrow in a baking dish, fill it and top with the cheese. Bake for 35 minutes, until tender.`,
  },
  {
    technique: "baked whole",
    title: "Jacket potatoes",
    own: [],
    takes: [["root"], ["meltingCheese", "bean", "tinnedFish"]],
    minutes: 75,
    serves: 4,
    ingredients: "4 baking potatoes; 1 tbsp olive oil; 1/2 tsp salt; 40 g butter",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 200°C. Prick the potatoes and rub them with the oil and salt.
      Bake on a tray for 1 hour 10 minutes, until soft inside.
      Split them open and add the butter.`,
  },
  {
    technique: "baked batter",
    title: "Popovers",
    own: [],
    takes: [],
    minutes: 40,
    needs: { oven: true, leastMinutes: 15 },
    serves: 4,
    ingredients: "3 tbsp vegetable oil; 140 g plain flour; 3 eggs; 220 ml milk; 1/2 tsp salt",
    tools: ["tin", "bowl"],
    steps: `
      Put the oil in a tin and heat it in the oven at 220°C for 10 minutes.
      Whisk the flour, eggs, milk and salt in a bowl until smooth.
      Pour the batter into the hot tin. Bake for 25 minutes, without opening the oven, until risen and brown.`,
  },
  {
    technique: "baked batter",
    title: "Chipolatas in a popover",
    own: ["chipolatas"],
    takes: [["sausage"]],
    minutes: 50,
    needs: { oven: true, leastMinutes: 15 },
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 450 g chipolatas; 140 g plain flour; 3 eggs; 220 ml milk; 1/2 tsp salt",
    tools: ["roasting tin", "bowl"],
    steps: `
      Heat the oven to 220°C. Roast the chipolatas with the oil in a roasting tin for 15 minutes.
      Whisk the flour, eggs, milk and salt in a bowl until smooth.
      Pour the batter around them. Bake for 28 minutes, without opening the oven, until risen, brown and cooked through.`,
  },
  {
    technique: "layered vegetables",
    title: "Layered marrow bake",
    own: ["marrow", "marjoram"],
    takes: [["roastingVegetable"], ["meltingCheese"], ["herb"]],
    minutes: 80,
    serves: 4,
    ingredients:
      "900 g marrow, in 1 cm slices; 4 tbsp olive oil; 600 g passata; 2 cloves garlic, crushed; 1 tsp marjoram; 3/4 tsp salt; 250 g mozzarella, sliced",
    tools: ["baking trays", "baking dish"],
    steps: `
      Heat the oven to 200°C. Brush the marrow with the oil and roast on baking trays for 25 minutes, until soft.
      Stir the passata, garlic, marjoram and salt together to make a sauce.
      Layer the marrow, sauce and mozzarella in a baking dish three times. Bake for 30 minutes, until bubbling.`,
  },
  {
    technique: "layered vegetables",
    title: "Layered marrow and venison",
    own: ["venison", "marrow", "marjoram"],
    takes: [["mince"], ["roastingVegetable"], ["herb", "sweetSpice"]],
    minutes: 100,
    serves: 6,
    isBatch: true,
    ingredients:
      "800 g marrow, in 1 cm slices; 4 tbsp olive oil; 1 onion, chopped; 500 g venison mince; 400 g tinned tomatoes; 1 tsp marjoram; 1 tsp salt; 50 g butter; 50 g plain flour; 500 ml milk; 80 g cheese, grated",
    tools: ["baking trays", "frying pan", "saucepan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Brush the marrow with the oil and roast on baking trays for 25 minutes, until soft.
      Fry the mince and onion in a frying pan over medium heat for 10 minutes. Add the tomatoes, marjoram and salt, and simmer for 15 minutes.
      Melt the butter in a saucepan, stir in the flour, then whisk in the milk. Simmer for 4 minutes, until thick.
      Layer the marrow and mince in a baking dish. Top with the white sauce and cheese, and bake for 30 minutes, until golden.`,
  },
  {
    technique: "sticky bake",
    title: "Treacle turkey wings",
    own: ["turkey wings", "treacle"],
    takes: [
      ["poultry", "bonyPoultry"],
      ["spice", "dressing"],
    ],
    minutes: 55,
    serves: 4,
    ingredients: "1 kg turkey wings; 1 tbsp vegetable oil; 1/2 tsp salt; 4 tbsp treacle",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 210°C. Toss the turkey wings with the oil and salt on a lined baking tray.
      Bake for 40 minutes, turning once, until crisp and cooked through.
      Brush with the treacle. Bake for 5 minutes more.`,
  },
  {
    technique: "ribs",
    title: "Treacle venison ribs",
    own: ["venison ribs", "treacle"],
    takes: [["joint"], ["spice"]],
    minutes: 180,
    serves: 4,
    ingredients: "1.5 kg venison ribs; 2 tsp paprika; 1 tsp salt; 150 g treacle",
    tools: ["roasting tin", "foil"],
    steps: `
      Heat the oven to 150°C. Rub the venison ribs with the paprika and salt, put them in a roasting tin and cover tightly with foil.
      Bake for 2 hours 30 minutes, until tender.
      Raise the oven to 220°C. Uncover, brush with the treacle and bake for 15 minutes, until sticky.`,
  },
  {
    technique: "oven chips",
    title: "Swede chips",
    own: ["swede", "allspice"],
    takes: [["root"], ["spice", "herb"]],
    offer: { as: "wedges", meals: ["side", "snack"] },
    minutes: 50,
    serves: 4,
    ingredients:
      "800 g swede, cut into fingers; 3 tbsp vegetable oil; 1 tsp ground allspice; 1/2 tsp salt",
    tools: ["baking tray"],
    steps: `
      Heat the oven to 220°C. Pat the swede dry and toss with the oil, allspice and salt.
      Spread in one layer on a baking tray. Bake for 35 minutes, turning once, until browned and tender.`,
  },
  {
    technique: "stuffed",
    title: "Stuffed turkey breasts",
    own: ["turkey", "chard"],
    takes: [["poultry", "chop"], ["greens"], ["softCheese", "meltingCheese"]],
    minutes: 45,
    serves: 4,
    ingredients:
      "4 small turkey breasts; 80 g chard, finely chopped; 120 g cream cheese; 1 clove garlic, crushed; 1 tbsp olive oil; 1/2 tsp salt",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 200°C. Mix the chard, cream cheese and garlic in a bowl.
      Cut a pocket in each turkey breast and fill it with the mixture. Put them in a baking dish and rub with the oil and salt.
      Bake for 28 minutes, until the middle reaches 74°C.`,
  },
  {
    technique: "gratin",
    title: "Fennel in cheese sauce",
    own: ["fennel"],
    takes: [["quickVegetable", "roastingVegetable"], ["meltingCheese"]],
    offer: { as: "gratin", meals: ["dinner", "side"], cuisines: ["european"] },
    minutes: 45,
    serves: 4,
    ingredients:
      "700 g fennel, in pieces; 40 g butter; 40 g plain flour; 500 ml milk; 1/2 tsp salt; 150 g cheese, grated",
    tools: ["saucepan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the fennel in a saucepan of water for 5 minutes. Drain and put in a baking dish.
      Melt the butter in the saucepan over medium heat. Stir in the flour, whisk in the milk and salt, and simmer for 3 minutes, until thick. Stir in most of the cheese.
      Pour the sauce over the fennel, top with the rest of the cheese and bake for 22 minutes, until golden.`,
  },
  {
    technique: "air-fried chips",
    title: "Air fryer swede wedges",
    own: ["swede", "allspice"],
    takes: [["root"], ["spice", "herb"]],
    minutes: 30,
    serves: 4,
    ingredients:
      "700 g swede, cut into thin wedges; 2 tbsp olive oil; 1 tsp ground allspice; 1/2 tsp salt",
    tools: ["bowl", "air fryer"],
    steps: `
      Heat the air fryer to 190°C. Pat the swede dry and toss with the oil, allspice and salt in a bowl.
      Air-fry for 22 minutes, shaking twice, until tender and browned.`,
  },
  {
    technique: "stuffed",
    title: "Marrow stuffed with venison",
    own: ["marrow", "venison"],
    takes: [["mince", "sausage"], ["roastingVegetable", "quickVegetable"], ["meltingCheese"]],
    minutes: 70,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 marrow, halved and hollowed; 80 g rice; 1 tbsp olive oil; 1 onion, chopped; 400 g venison mince; 400 g tinned tomatoes; 3/4 tsp salt; 80 g cheese, grated",
    tools: ["saucepan", "frying pan", "baking dish"],
    steps: `
      Heat the oven to 190°C. Boil the rice in a saucepan of water for 10 minutes, then drain.
      Heat the oil in a frying pan over medium heat. Fry the onion and venison for 10 minutes, until cooked through. Stir in the tomatoes, rice and salt.
      Put the marrow in a baking dish, fill it and top with the cheese. Bake for 35 minutes, until tender.`,
  },
  {
    technique: "crisp roast",
    title: "Crisp roast celeriac",
    own: ["celeriac", "marjoram"],
    takes: [["root"], ["herb"]],
    minutes: 70,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 kg celeriac, peeled and in large chunks; 5 tbsp vegetable oil; 1 tsp marjoram; 3/4 tsp salt",
    tools: ["saucepan", "roasting tin"],
    steps: `
      Heat the oven to 210°C. Boil the celeriac in a saucepan of water for 8 minutes. Drain, and shake to roughen the edges.
      Toss the celeriac with the oil, marjoram and salt in a roasting tin.
      Roast for 50 minutes, turning twice, until crisp and golden.`,
  },
  {
    technique: "crackling roast",
    title: "Roast boar with crisp skin",
    own: ["boar", "marjoram"],
    takes: [["joint"], ["herb", "spice"]],
    minutes: 190,
    needs: { oven: true },
    serves: 6,
    ingredients: "1.5 kg boar joint, skin scored; 1 tbsp vegetable oil; 2 tsp salt; 2 tsp marjoram",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 230°C. Pat the boar very dry and rub it with the oil, salt and marjoram.
      Roast skin side up in a roasting tin for 30 minutes.
      Lower the oven to 160°C and roast for 2 hours, until tender and cooked through. Rest for 15 minutes, then carve.`,
  },
  {
    technique: "glazed joint",
    title: "Treacle-glazed gammon",
    own: ["treacle"],
    takes: [["ham", "joint"], ["dressing"]],
    minutes: 170,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients: "2 kg gammon joint; 5 tbsp treacle; 2 tbsp mustard",
    tools: ["large pot", "roasting tin"],
    steps: `
      Cover the gammon with water in a large pot. Bring to the boil and simmer for 1 hour 50 minutes, then drain.
      Heat the oven to 200°C. Cut the skin off the gammon, score the fat and spread it with the treacle and mustard.
      Roast in a roasting tin for 25 minutes, until glazed and cooked through. Rest for 15 minutes.`,
  },
  {
    technique: "baked cheese",
    title: "Whole brie with marjoram",
    own: ["brie", "marjoram"],
    takes: [["meltingCheese", "crumblyCheese", "softCheese"], ["herb"]],
    minutes: 25,
    needs: { oven: true },
    serves: 4,
    ingredients: "250 g brie, whole; 1 clove garlic, sliced; 1 tsp marjoram; 2 tsp olive oil",
    tools: ["baking dish"],
    steps: `
      Heat the oven to 190°C. Put the brie in a small baking dish and score the top.
      Top with the garlic, marjoram and oil. Bake for 18 minutes, until soft in the middle.`,
  },
  {
    technique: "fanned roast",
    title: "Fanned turnips",
    own: ["turnips", "marjoram"],
    takes: [["root"], ["herb"]],
    minutes: 75,
    needs: { oven: true },
    serves: 4,
    ingredients: "900 g turnips, whole; 50 g butter, melted; 1 tsp marjoram; 3/4 tsp salt",
    tools: ["roasting tin"],
    steps: `
      Heat the oven to 200°C. Slice the turnips thinly, stopping short of the bottom, and put them in a roasting tin.
      Brush with the butter, marjoram and salt. Roast for 1 hour, basting twice, until crisp and tender.`,
  },
  {
    technique: "filled caps",
    title: "Fennel under cheese crumbs",
    own: ["fennel", "chervil"],
    takes: [["quickVegetable", "tomato"], ["softCheese", "crumblyCheese"], ["herb"]],
    minutes: 35,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "400 g fennel, halved; 150 g cream cheese; 2 cloves garlic, crushed; 2 tbsp chopped chervil; 40 g breadcrumbs; 2 tbsp olive oil",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 200°C. Mix the cream cheese, garlic and chervil in a bowl.
      Put the fennel in a baking dish and spread with the mixture. Top with the breadcrumbs and oil.
      Bake for 22 minutes, until golden and tender.`,
  },
];
