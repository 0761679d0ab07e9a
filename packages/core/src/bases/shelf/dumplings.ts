import type { Base } from "../base";

export const DUMPLINGS: Base[] = [
  {
    technique: "gnocchi",
    title: "Gnocchi with marjoram butter",
    own: ["marjoram"],
    takes: [
      ["herb", "dressing"],
      ["greens", "quickVegetable", "cured"],
    ],
    minutes: 15,
    serves: 4,
    ingredients:
      "800 g gnocchi; 70 g butter; 2 cloves garlic, sliced; 1 tbsp marjoram; 40 g parmesan, grated",
    tools: ["saucepan", "frying pan"],
    steps: `
      Boil the gnocchi in a saucepan of salted water for 3 minutes, until they float, then drain.
      Melt the butter in a frying pan over medium-low heat. Fry the garlic and marjoram for 3 minutes.
      Add the gnocchi and toss for 3 minutes. Scatter with the parmesan.`,
  },
  {
    technique: "gnocchi in sauce",
    title: "Gnocchi baked with fennel",
    own: ["fennel"],
    takes: [
      ["roastingVegetable", "quickVegetable", "greens", "cured", "sausage"],
      ["meltingCheese"],
      ["herb"],
    ],
    minutes: 40,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 200 g fennel, diced; 2 cloves garlic, chopped; 600 g tinned tomatoes; 1/2 tsp salt; 700 g gnocchi; 150 g mozzarella, torn",
    tools: ["frying pan", "baking dish"],
    steps: `
      Heat the oven to 200°C. Heat the oil in a frying pan over medium heat. Cook the fennel for 7 minutes.
      Add the garlic, tomatoes, salt and gnocchi, and simmer for 8 minutes.
      Tip into a baking dish and top with the mozzarella. Bake for 20 minutes, until bubbling.`,
  },
  {
    technique: "boiled dumplings",
    title: "Swede and cheese dumplings",
    own: ["swede"],
    takes: [
      ["root", "roastingVegetable"],
      ["meltingCheese", "softCheese"],
    ],
    minutes: 80,
    serves: 4,
    ingredients:
      "300 g plain flour; 1 egg; 120 ml water; 400 g swede, peeled and cubed; 120 g cheese, grated; 3/4 tsp salt; 50 g butter, melted",
    tools: ["bowl", "saucepan"],
    steps: `
      Knead the flour, egg and water in a bowl for 6 minutes. Cover and rest for 30 minutes.
      Boil the swede in a saucepan of water for 15 minutes. Drain, mash with the cheese and salt, and cool.
      Roll the dough out thinly and cut into rounds. Put a spoonful of filling on each, fold and pinch to seal.
      Boil in batches for 4 minutes, until they float. Lift out and toss with the butter.`,
  },
  {
    technique: "filled pasta",
    title: "Chard and ricotta agnolotti",
    own: ["chard"],
    takes: [["greens", "quickVegetable", "roastingVegetable"], ["softCheese"]],
    minutes: 90,
    serves: 4,
    ingredients:
      "300 g plain flour; 3 eggs; 60 g butter; 250 g chard, finely chopped; 250 g ricotta; 50 g parmesan, grated; 1/2 tsp salt",
    tools: ["bowl", "frying pan", "saucepan"],
    steps: `
      Knead the flour and eggs in a bowl for 10 minutes. Cover and rest for 30 minutes.
      Cook the chard in a little of the butter in a frying pan for 8 minutes, until tender and dry. Cool, then mix with the ricotta, parmesan and salt.
      Roll the dough into very thin sheets. Dot half with the filling, cover with the rest, press to seal and cut into squares.
      Boil in a saucepan of water for 4 minutes. Drain and toss with the rest of the butter.`,
  },
  {
    technique: "filled pasta bake",
    title: "Chard cannelloni",
    own: ["chard"],
    takes: [["greens", "quickVegetable"], ["softCheese"]],
    minutes: 70,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 tbsp olive oil; 400 g chard, finely chopped; 2 cloves garlic, chopped; 350 g ricotta; 3/4 tsp salt; 200 g cannelloni; 700 g passata; 150 g mozzarella, torn",
    tools: ["frying pan", "baking dish"],
    steps: `
      Heat the oven to 190°C. Heat the oil in a frying pan over medium heat. Cook the chard and garlic for 6 minutes, until dry. Take off the heat and mix in the ricotta and salt.
      Fill the cannelloni with the mixture and lay them in a baking dish. Cover with the passata and mozzarella.
      Cover with foil and bake for 30 minutes. Uncover and bake for 15 minutes, until tender.`,
  },
  {
    technique: "leaf rolls",
    title: "Venison rolled in cabbage",
    own: ["venison", "marjoram"],
    takes: [["mince"], ["rice"], ["herb", "spice"]],
    minutes: 95,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "1 savoy cabbage, in whole leaves; 100 g long grain rice; 450 g venison mince; 1 onion, grated; 1 tsp marjoram; 1 tsp salt; 600 g passata",
    tools: ["saucepan", "bowl", "baking dish"],
    steps: `
      Boil the cabbage in a saucepan of water for 3 minutes and lift it out. Boil the rice in the same water for 8 minutes, then drain.
      Heat the oven to 180°C. Mix the mince, rice, onion, marjoram and salt in a bowl. Roll a spoonful up in each leaf.
      Pack them into a baking dish and pour the passata over. Cover with foil and bake for 1 hour, until cooked through.`,
  },
  {
    technique: "dumplings",
    title: "Chard dumplings",
    own: ["chard"],
    takes: [
      ["greens", "quickVegetable", "tofu"],
      ["greens", "quickVegetable"],
    ],
    minutes: 50,
    serves: 4,
    ingredients:
      "2 tbsp vegetable oil; 400 g chard, finely chopped; 1 tbsp grated ginger; 2 tbsp soy sauce; 24 dumpling wrappers; 120 ml water",
    tools: ["frying pan"],
    steps: `
      Heat half of the oil in a frying pan over high heat. Fry the chard and ginger for 7 minutes, until dry. Stir in the soy sauce, and cool.
      Put a spoonful on each wrapper. Wet the edge, fold and press to seal.
      Fry the dumplings in the rest of the oil over medium heat for 2 minutes. Add the water, cover and steam for 6 minutes.`,
  },
  {
    technique: "stew with dumplings",
    title: "Turkey stew with dumplings",
    own: ["turkey", "turnips"],
    takes: [
      ["poultry", "bonyPoultry", "sausage"],
      ["soupVegetable", "root"],
    ],
    minutes: 65,
    serves: 4,
    ingredients:
      "70 g butter; 600 g turkey thigh, in large pieces; 1 onion, chopped; 250 g turnips, sliced; 900 ml stock; 160 g plain flour; 2 tsp baking powder; 1/2 tsp salt; 100 ml milk",
    tools: ["casserole pot", "bowl"],
    steps: `
      Melt a third of the butter in a casserole pot over medium-high heat. Brown the turkey and onion for 8 minutes.
      Add the turnips and stock. Cover and simmer for 15 minutes.
      Rub the rest of the butter into the flour, baking powder and salt in a bowl, and stir in the milk.
      Drop spoonfuls of the dough into the pot. Cover and simmer for 18 minutes, until they are puffed and the turkey is cooked through.`,
  },
  {
    technique: "stew with dumplings",
    title: "Venison stew with dumplings",
    own: ["venison", "turnips"],
    takes: [["stewingMeat"], ["soupVegetable", "root"]],
    minutes: 155,
    serves: 4,
    ingredients:
      "70 g butter; 700 g stewing venison, cubed; 1 onion, chopped; 300 g turnips, in chunks; 900 ml stock; 160 g plain flour; 2 tsp baking powder; 1/2 tsp salt; 100 ml milk",
    tools: ["casserole pot", "bowl"],
    steps: `
      Melt a third of the butter in a casserole pot over medium-high heat. Brown the venison and onion for 10 minutes.
      Add the turnips and stock. Cover and simmer over low heat for 1 hour 50 minutes, until the meat is tender.
      Rub the rest of the butter into the flour, baking powder and salt in a bowl, and stir in the milk.
      Drop spoonfuls of the dough into the pot. Cover and simmer for 18 minutes, until they are puffed.`,
  },
];
