import type { Base } from "../base";

export const PASTA: Base[] = [
  {
    technique: "tomato pasta",
    title: "Pasta with fennel and tomato",
    own: ["fennel"],
    takes: [
      ["roastingVegetable", "quickVegetable", "cured", "tinnedFish", "prawn"],
      ["pasta"],
      ["herb", "chilli"],
    ],
    offer: { as: "… and tomato pasta", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 30,
    needs: { leastMinutes: 5 },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 300 g fennel, diced; 2 cloves garlic, chopped; 400 g tinned tomatoes; 1/2 tsp salt; 350 g pasta",
    tools: ["frying pan", "saucepan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the fennel for 7 minutes. Add the garlic and cook for 1 minute.
      Add the tomatoes and salt, and simmer for 12 minutes.
      Meanwhile, boil the pasta in a saucepan of water for 10 minutes, then drain.
      Toss the pasta with the sauce.`,
  },
  {
    technique: "tomato pasta",
    title: "Pasta with lamb ragu",
    own: ["lamb"],
    takes: [["mince", "sausage"], ["pasta"], ["herb"]],
    offer: { as: "pasta with … ragu", meals: ["dinner"], cuisines: ["european"] },
    minutes: 55,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients:
      "1 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 450 g lamb mince; 400 g tinned tomatoes; 150 ml stock; 1/2 tsp salt; 350 g pasta",
    tools: ["frying pan", "saucepan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion and garlic for 5 minutes.
      Add the lamb and brown it for 8 minutes, breaking it up.
      Add the tomatoes, stock and salt. Simmer for 30 minutes, until thick and the lamb is cooked through.
      Boil the pasta in a saucepan of water for 10 minutes. Drain and toss with the sauce.`,
  },
  {
    technique: "tossed pasta",
    title: "Pasta with fennel",
    own: ["fennel"],
    takes: [
      ["greens", "quickVegetable", "prawn", "cured"],
      ["pasta"],
      ["chilli", "herb", "citrus"],
    ],
    offer: { as: "pasta", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 20,
    needs: { leastMinutes: 3 },
    serves: 4,
    ingredients:
      "350 g pasta; 2 tbsp olive oil; 250 g fennel, thinly sliced; 2 cloves garlic, sliced; 50 g parmesan, grated; 1/2 tsp black pepper",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the pasta in a saucepan of salted water for 10 minutes. Keep a mug of the water, then drain.
      Meanwhile, heat the oil in a frying pan over medium heat. Fry the fennel for 5 minutes. Add the garlic and fry for 1 minute.
      Take the pan off the heat. Add the pasta, parmesan and pepper. Toss with a splash of the water until glossy.`,
  },
  {
    technique: "creamy pasta",
    title: "Creamy fennel pasta",
    own: ["fennel"],
    takes: [["quickVegetable", "greens", "cured", "poultry"], ["pasta"], ["softCheese"]],
    offer: { as: "creamy … pasta", meals: ["lunch", "dinner"], cuisines: ["european"] },
    minutes: 20,
    needs: { leastMinutes: 3 },
    serves: 4,
    ingredients:
      "350 g pasta; 1 tbsp olive oil; 300 g fennel, thinly sliced; 2 cloves garlic, chopped; 150 g cream cheese; 1/2 tsp salt",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the pasta in a saucepan of water for 10 minutes. Keep a mug of the water, then drain.
      Meanwhile, heat the oil in a frying pan over medium heat. Fry the fennel for 8 minutes, until cooked through. Add the garlic and fry for 1 minute.
      Stir in the cream cheese, salt and enough of the water to make a sauce. Toss with the pasta.`,
  },
  {
    technique: "pasta bake",
    title: "Fennel pasta bake",
    own: ["fennel"],
    takes: [["quickVegetable", "greens", "tinnedFish", "cured"], ["pasta"], ["meltingCheese"]],
    offer: { as: "pasta bake", meals: ["dinner"], cuisines: ["european"] },
    minutes: 45,
    needs: { oven: true, leastMinutes: 12 },
    serves: 4,
    ingredients:
      "300 g pasta; 40 g butter; 250 g fennel, sliced; 40 g plain flour; 600 ml milk; 1/2 tsp salt; 150 g cheese, grated",
    tools: ["saucepan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the pasta in a saucepan of water for 8 minutes, then drain.
      Melt the butter in the saucepan over medium heat. Cook the fennel for 6 minutes.
      Stir in the flour, whisk in the milk and salt, and simmer for 3 minutes, until thick.
      Mix in the pasta, tip into a baking dish and top with the cheese. Bake for 20 minutes, until golden.`,
  },
  {
    technique: "layered bake",
    title: "Lamb lasagne",
    own: ["lamb", "lasagne sheets"],
    takes: [["mince"], ["meltingCheese"]],
    minutes: 100,
    needs: { oven: true, leastMinutes: 25 },
    serves: 6,
    isBatch: true,
    ingredients:
      "1 tbsp olive oil; 1 onion, chopped; 500 g lamb mince; 800 g tinned tomatoes; 1 tsp salt; 50 g butter; 50 g plain flour; 600 ml milk; 12 lasagne sheets; 100 g cheese, grated",
    tools: ["frying pan", "saucepan", "baking dish"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the onion and mince for 10 minutes. Add the tomatoes and salt, and simmer for 20 minutes.
      Melt the butter in a saucepan, stir in the flour, then whisk in the milk. Simmer for 4 minutes, until thick.
      Heat the oven to 190°C. Layer the tomato sauce, lasagne sheets and white sauce in a baking dish three times. Top with the cheese.
      Bake for 40 minutes, until golden and bubbling.`,
  },
  {
    technique: "pasta salad",
    title: "Radish pasta salad",
    own: ["radishes"],
    takes: [["saladVegetable"], ["pasta"], ["tinnedFish", "bean", "meltingCheese", "ham"]],
    offer: { as: "pasta salad", meals: ["lunch", "packed"], cuisines: ["european"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "300 g pasta; 3 tbsp olive oil; 1 tbsp vinegar; 1/2 tsp salt; 250 g radishes, diced",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the pasta in a saucepan of water for 10 minutes. Drain and cool under cold water.
      Whisk the oil, vinegar and salt in a bowl.
      Add the pasta and radishes, and toss. Keep chilled.`,
  },
  {
    technique: "fried noodles",
    title: "Turkey and mangetout noodles",
    own: ["turkey", "mangetout", "eggs"],
    takes: [
      ["poultry", "steak", "chop", "prawn", "tofu"],
      ["noodle"],
      ["quickVegetable", "greens"],
    ],
    offer: { as: "noodles", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 25,
    needs: { leastMinutes: 3 },
    serves: 4,
    ingredients:
      "250 g noodles; 3 tbsp soy sauce; 2 tsp sugar; 2 tbsp vegetable oil; 350 g turkey breast, thinly sliced; 200 g mangetout, sliced; 2 cloves garlic, chopped; 2 eggs, beaten",
    tools: ["saucepan", "wok"],
    steps: `
      Boil the noodles in a saucepan of water for 4 minutes, then drain. Stir the soy sauce and sugar together to make a sauce.
      Heat the oil in a wok over high heat. Stir-fry the turkey for 4 to 6 minutes, until just cooked through, then lift out.
      Add the mangetout and garlic, and stir-fry for 3 minutes.
      Push everything aside, pour in the eggs and stir for 1 minute, until set.
      Add the turkey, noodles and sauce, and toss for 2 minutes.`,
  },
  {
    technique: "dumplings",
    title: "Turkey and chard dumplings",
    own: ["turkey", "chard"],
    takes: [["mince", "prawn"], ["greens"]],
    offer: { as: "dumplings", meals: ["dinner"], cuisines: ["eastAsian"] },
    minutes: 50,
    needs: { leastMinutes: 5 },
    serves: 4,
    ingredients:
      "350 g turkey mince; 120 g chard, finely chopped; 1 tbsp grated ginger; 2 tbsp soy sauce; 30 dumpling wrappers; 1 tbsp vegetable oil; 150 ml water",
    tools: ["bowl", "frying pan with a lid"],
    steps: `
      Mix the turkey, chard, ginger and soy sauce in a bowl.
      Put a spoonful on each wrapper. Wet the edge, fold and press to seal.
      Heat the oil in a frying pan over medium heat. Fry the dumplings for 2 minutes, until golden underneath.
      Add the water, cover and steam for 8 minutes, until the filling is cooked through.`,
  },
  {
    technique: "pasta bake",
    title: "Plain pasta bake",
    own: [],
    takes: [["pasta"]],
    minutes: 40,
    needs: { oven: true, leastMinutes: 12 },
    serves: 4,
    ingredients:
      "300 g pasta; 40 g butter; 40 g plain flour; 600 ml milk; 1/2 tsp salt; 200 g cheese, grated",
    tools: ["saucepan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the pasta in a saucepan of water for 8 minutes, then drain.
      Melt the butter in the empty saucepan over medium heat. Stir in the flour, whisk in the milk and salt, and simmer for 3 minutes, until thick.
      Mix in the pasta and most of the cheese. Tip into a baking dish, top with the rest and bake for 20 minutes, until golden.`,
  },
  {
    technique: "potato dumplings",
    title: "Celeriac dumplings in butter",
    own: ["celeriac"],
    takes: [["root"], ["herb"]],
    minutes: 60,
    serves: 4,
    ingredients:
      "800 g celeriac, peeled and quartered; 220 g plain flour; 1 egg; 1 tsp salt; 50 g butter, melted",
    tools: ["saucepan", "masher"],
    steps: `
      Boil the celeriac in a saucepan of water for 20 minutes, until tender. Drain, leave to steam dry, then mash.
      Mix in the flour, egg and salt to make a soft dough. Roll into ropes and cut into 2 cm pieces.
      Boil in batches for 3 minutes, until they float. Lift out and toss with the butter.`,
  },
  {
    technique: "fried noodles",
    title: "Mangetout noodles",
    own: ["mangetout"],
    takes: [["quickVegetable", "greens"], ["noodle"], ["nut", "chilli"]],
    offer: { as: "noodles", meals: ["lunch", "dinner"], cuisines: ["eastAsian"] },
    minutes: 20,
    serves: 4,
    ingredients:
      "250 g noodles; 3 tbsp soy sauce; 2 tsp sugar; 2 tbsp vegetable oil; 400 g mangetout, sliced; 2 cloves garlic, chopped",
    tools: ["saucepan", "wok"],
    steps: `
      Boil the noodles in a saucepan of water for 4 minutes, then drain.
      Stir the soy sauce and sugar together to make a sauce.
      Heat the oil in a wok over high heat. Stir-fry the mangetout and garlic for 4 minutes.
      Add the noodles and sauce, and toss for 2 minutes.`,
  },
  {
    technique: "layered bake",
    title: "Fennel lasagne",
    own: ["fennel"],
    takes: [["roastingVegetable", "quickVegetable", "greens"], ["meltingCheese"]],
    needs: { oven: true, leastMinutes: 25 },
    minutes: 100,
    serves: 6,
    isBatch: true,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 500 g fennel, diced; 800 g tinned tomatoes; 1 tsp salt; 50 g butter; 50 g plain flour; 600 ml milk; 12 lasagne sheets; 100 g cheese, grated",
    tools: ["frying pan", "saucepan", "baking dish"],
    steps: `
      Heat the oil in a frying pan over medium heat. Fry the onion and fennel for 10 minutes. Add the tomatoes and salt, and simmer for 15 minutes.
      Melt the butter in a saucepan, stir in the flour, then whisk in the milk. Simmer for 4 minutes, until thick.
      Heat the oven to 190°C. Layer the tomato sauce, lasagne sheets and white sauce in a baking dish three times. Top with the cheese.
      Bake for 40 minutes, until golden and bubbling.`,
  },
  {
    technique: "pasta bake",
    title: "Turkey pasta bake",
    own: ["turkey", "fennel"],
    takes: [["poultry", "mince", "sausage"], ["pasta"], ["quickVegetable", "greens"]],
    offer: { as: "pasta bake", meals: ["dinner"], cuisines: ["european"] },
    needs: { oven: true, leastMinutes: 12 },
    minutes: 50,
    serves: 4,
    ingredients:
      "300 g pasta; 2 tbsp olive oil; 400 g turkey breast, diced; 150 g fennel, sliced; 2 cloves garlic, chopped; 600 g tinned tomatoes; 1/2 tsp salt; 150 g cheese, grated",
    tools: ["saucepan", "frying pan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Boil the pasta in a saucepan of water for 8 minutes, then drain.
      Heat the oil in a frying pan over medium-high heat. Fry the turkey and fennel for 8 minutes. Add the garlic, tomatoes and salt, and simmer for 8 minutes.
      Mix in the pasta, tip into a baking dish and top with the cheese. Bake for 20 minutes, until golden and cooked through.`,
  },
  {
    technique: "tossed pasta",
    title: "Pasta with turkey",
    own: ["turkey"],
    takes: [["poultry", "sausage", "fish"], ["pasta"], ["greens", "quickVegetable"]],
    minutes: 25,
    serves: 4,
    ingredients:
      "350 g pasta; 3 tbsp olive oil; 400 g turkey breast, diced; 2 cloves garlic, sliced; 50 g parmesan, grated; 1/2 tsp black pepper",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the pasta in a saucepan of salted water for 10 minutes. Keep a mug of the water, then drain.
      Meanwhile, heat the oil in a frying pan over medium heat. Fry the turkey for 8 minutes, until cooked through. Add the garlic and fry for 2 minutes.
      Take the pan off the heat. Add the pasta, parmesan and pepper. Toss with a splash of the water until glossy.`,
  },
  {
    technique: "tomato pasta",
    title: "Pasta with moong ragu",
    own: ["moong dal"],
    takes: [["lentil"], ["pasta"], ["herb"]],
    offer: { as: "pasta with … ragu", meals: ["dinner"], cuisines: ["european"] },
    minutes: 50,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 2 cloves garlic, chopped; 180 g moong dal, rinsed; 400 g tinned tomatoes; 600 ml vegetable stock; 1/2 tsp salt; 350 g pasta",
    tools: ["frying pan", "saucepan"],
    steps: `
      Heat the oil in a frying pan over medium heat. Cook the onion and garlic for 5 minutes.
      Add the moong dal, tomatoes, stock and salt. Simmer for 35 minutes, stirring often, until soft and thick.
      Boil the pasta in a saucepan of water for 10 minutes. Drain and toss with the sauce.`,
  },
  {
    technique: "baked cheese pasta",
    title: "Pasta with baked goat's cheese",
    own: ["goat's cheese"],
    takes: [["crumblyCheese", "softCheese"], ["pasta"], ["herb", "chilli"]],
    minutes: 45,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "600 g cherry tomatoes; 3 cloves garlic, sliced; 4 tbsp olive oil; 200 g goat's cheese; 320 g pasta",
    tools: ["baking dish", "saucepan"],
    steps: `
      Heat the oven to 200°C. Toss the tomatoes, garlic and oil in a baking dish, and put the goat's cheese in the middle. Bake for 30 minutes.
      Meanwhile, boil the pasta in a saucepan of salted water for 10 minutes, then drain.
      Crush everything in the dish to a sauce, and stir in the pasta.`,
  },
  {
    technique: "one-pot pasta",
    title: "One-pot turkey pasta",
    own: ["turkey"],
    takes: [
      ["poultry", "sausage", "mince", "cured"],
      ["pasta"],
      ["greens", "quickVegetable", "citrus"],
    ],
    minutes: 30,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 450 g turkey breast, diced; 1 onion, chopped; 2 cloves garlic, chopped; 300 g pasta; 800 ml stock; 40 g parmesan, grated",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a large saucepan over medium-high heat. Fry the turkey and onion for 7 minutes.
      Add the garlic, pasta and stock. Simmer for 12 minutes, stirring often, until the pasta is tender and the turkey is cooked through.
      Stir in the parmesan.`,
  },
  {
    technique: "one-pot pasta",
    title: "One-pot fennel pasta",
    own: ["fennel"],
    takes: [
      ["quickVegetable", "greens", "tomato", "roastingVegetable"],
      ["pasta"],
      ["herb", "citrus"],
    ],
    minutes: 25,
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 300 g fennel, diced; 2 cloves garlic, chopped; 320 g pasta; 800 ml vegetable stock; 50 g parmesan, grated",
    tools: ["saucepan"],
    steps: `
      Heat the oil in a large saucepan over medium heat. Cook the onion and fennel for 6 minutes.
      Add the garlic, pasta and stock. Simmer for 12 minutes, stirring often, until the pasta is tender.
      Stir in the parmesan.`,
  },
  {
    technique: "tossed pasta",
    title: "Pasta with pilchards and lemon",
    own: ["pilchards"],
    takes: [["tinnedFish"], ["pasta"], ["chilli", "softHerb"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "350 g pasta; 4 tbsp olive oil; 2 cloves garlic, sliced; 220 g tinned pilchards, flaked; 2 tbsp lemon juice; 1/2 tsp black pepper",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the pasta in a saucepan of salted water for 10 minutes. Keep a mug of the water, then drain.
      Meanwhile, heat the oil in a frying pan over medium heat. Fry the garlic for 1 minute.
      Add the pasta, pilchards, lemon juice and pepper. Toss for 1 minute with a splash of the water, until hot.`,
  },
  {
    technique: "dressed noodles",
    title: "Noodles with radishes and almond butter",
    own: ["radishes", "almond butter"],
    takes: [["saladVegetable"], ["noodle"], ["nut", "chilli"]],
    minutes: 15,
    serves: 4,
    ingredients:
      "300 g noodles; 4 tbsp almond butter; 3 tbsp soy sauce; 1 1/2 tbsp rice vinegar; 2 tsp sugar; 5 tbsp warm water; 200 g radishes, cut into matchsticks",
    tools: ["saucepan", "bowl"],
    steps: `
      Boil the noodles in a saucepan of water for 4 minutes. Drain and rinse under cold water.
      Whisk the almond butter, soy sauce, vinegar, sugar and warm water in a bowl.
      Add the noodles and radishes, and toss.`,
  },
];
