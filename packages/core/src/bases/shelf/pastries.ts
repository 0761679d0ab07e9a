import type { Base } from "../base";

export const PASTRIES: Base[] = [
  {
    technique: "pastry parcel",
    title: "Hake in pastry",
    own: ["hake", "chard"],
    takes: [["fish"], ["greens"], ["herb"]],
    minutes: 50,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "80 g chard, finely chopped; 120 g cream cheese; 1/2 tsp salt; 320 g ready-rolled puff pastry; 500 g hake, skinned; 1 egg, beaten",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 200°C. Mix the chard, cream cheese and salt in a bowl.
      Lay the pastry on a lined baking tray. Put the hake on one half and spread it with the mixture.
      Fold the pastry over, press to seal and brush with the egg. Bake for 30 minutes, until golden and cooked through.`,
  },
  {
    technique: "pastry parcel",
    title: "Venison in pastry",
    own: ["venison", "fennel"],
    takes: [["steak", "joint", "chop"], ["quickVegetable"], ["herb"]],
    minutes: 100,
    needs: { oven: true },
    serves: 6,
    ingredients:
      "2 tbsp olive oil; 800 g venison fillet; 1 tsp salt; 350 g fennel, finely chopped; 500 g puff pastry; 1 egg, beaten",
    tools: ["frying pan", "baking tray"],
    steps: `
      Heat the oil in a frying pan over high heat. Season the venison with the salt, sear it all over for 5 minutes, and lift it out.
      Fry the fennel in the pan for 12 minutes, until dry. Cool both for 30 minutes.
      Heat the oven to 210°C. Roll out the pastry, spread it with the fennel and roll the venison up in it. Seal and brush with the egg.
      Bake on a lined baking tray for 35 minutes, until golden. Rest for 10 minutes, then slice.`,
  },
  {
    technique: "pastry parcel",
    title: "Fennel in pastry",
    own: ["fennel"],
    takes: [["quickVegetable", "roastingVegetable"], ["greens"], ["herb", "nut"]],
    minutes: 80,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "2 tbsp olive oil; 1 onion, chopped; 600 g fennel, chopped; 60 g breadcrumbs; 3/4 tsp salt; 320 g ready-rolled puff pastry",
    tools: ["frying pan", "baking tray"],
    steps: `
      Heat the oil in a frying pan over medium-high heat. Fry the onion and fennel for 15 minutes, until dry. Stir in the breadcrumbs and salt, and cool.
      Heat the oven to 200°C. Heap the mixture along the pastry, roll it up and press to seal.
      Bake on a lined baking tray for 35 minutes, until golden.`,
  },
  {
    technique: "pastry parcel",
    title: "Greengage turnovers",
    own: ["greengages"],
    takes: [
      ["bakingFruit", "softFruit"],
      ["sweetSpice", "driedFruit"],
    ],
    minutes: 45,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "350 g greengages, finely diced; 60 g sugar; 1 tbsp cornflour; 320 g ready-rolled puff pastry; 1 egg, beaten",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 200°C. Mix the greengages, sugar and cornflour in a bowl.
      Cut the pastry into squares. Spoon the filling onto them, fold over and press to seal.
      Put on a lined baking tray and brush with the egg. Bake for 25 minutes, until golden.`,
  },
  {
    technique: "parcels",
    title: "Swede and cheese parcels",
    own: ["swede", "allspice"],
    takes: [
      ["meltingCheese", "root"],
      ["root", "greens"],
      ["spice", "herb"],
    ],
    minutes: 65,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "350 g swede, diced; 1 onion, finely chopped; 150 g cheese, grated; 1/2 tsp ground allspice; 1/4 tsp salt; 500 g shortcrust pastry; 1 egg, beaten",
    tools: ["saucepan", "baking tray"],
    steps: `
      Boil the swede and onion in a saucepan of water for 8 minutes. Drain and cool, then mix in the cheese, allspice and salt.
      Heat the oven to 200°C. Roll out the pastry and cut into rounds. Spoon the filling onto them, fold over and crimp.
      Put on a lined baking tray and brush with the egg. Bake for 30 minutes, until golden.`,
  },
  {
    technique: "filo roll",
    title: "Greengages rolled in filo",
    own: ["greengages", "cardamom"],
    takes: [["bakingFruit", "softFruit"], ["sweetSpice"], ["driedFruit"]],
    minutes: 60,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "650 g greengages, thinly sliced; 80 g sugar; 40 g breadcrumbs; 1 tsp ground cardamom; 6 sheets filo pastry; 70 g butter, melted",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 190°C. Mix the greengages, sugar, breadcrumbs and cardamom in a bowl.
      Brush the filo with the butter and stack the sheets. Heap the filling along one side, fold in the ends and roll up.
      Bake on a lined baking tray for 40 minutes, until golden.`,
  },
  {
    technique: "syrup pastry",
    title: "Pumpkin seed pastry in syrup",
    own: ["pumpkin seeds", "cardamom"],
    takes: [["nut", "bakingNut"], ["sweetSpice"]],
    minutes: 200,
    needs: { oven: true },
    serves: 16,
    isBatch: true,
    ingredients:
      "270 g filo pastry; 150 g butter, melted; 300 g pumpkin seeds, finely chopped; 1 tsp ground cardamom; 250 g sugar; 180 ml water; 1 tbsp lemon juice",
    tools: ["square tin", "saucepan"],
    steps: `
      Heat the oven to 170°C. Brush the filo with the butter and layer half of it in a square tin.
      Scatter with the pumpkin seeds and cardamom, and layer the rest of the filo on top. Cut into diamonds and bake for 50 minutes, until golden.
      Simmer the sugar, water and lemon juice in a saucepan for 8 minutes. Pour the syrup over the pastry and cool for 2 hours.`,
  },
  {
    technique: "choux",
    title: "White chocolate profiteroles",
    own: ["white chocolate"],
    takes: [["cocoa"]],
    minutes: 80,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "150 ml water; 60 g butter; 75 g plain flour; 2 eggs, beaten; 300 ml double cream; 120 g white chocolate, melted",
    tools: ["saucepan", "baking tray", "bowl"],
    steps: `
      Heat the oven to 200°C. Boil the water and butter in a saucepan. Take off the heat and beat in the flour. Cool for 5 minutes, then gradually beat in the eggs.
      Space small spoonfuls on a lined baking tray. Bake for 28 minutes, until puffed and crisp. Split and cool.
      Whip the cream in a bowl and fill the pastries. Spoon the chocolate over them.`,
  },
  {
    technique: "upturned tart",
    title: "Upturned greengage tart",
    own: ["greengages"],
    takes: [["bakingFruit", "softFruit"]],
    minutes: 65,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "100 g sugar; 60 g butter; 750 g greengages, cored and quartered; 320 g ready-rolled puff pastry",
    tools: ["ovenproof frying pan"],
    steps: `
      Heat the oven to 200°C. Melt the sugar and butter in an ovenproof frying pan over medium heat for 6 minutes, until amber.
      Pack in the greengages and cook for 10 minutes.
      Lay the pastry on top and tuck in its edges. Bake for 30 minutes, until golden. Cool for 10 minutes, then turn out onto a plate.`,
  },
  {
    technique: "meringue pie",
    title: "Grapefruit pie with meringue",
    own: ["grapefruit juice"],
    takes: [["citrus"]],
    minutes: 200,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 50 g cornflour; 300 ml water; 150 ml grapefruit juice; 350 g caster sugar; 4 egg yolks; 4 egg whites",
    tools: ["tart tin", "saucepan", "bowl"],
    steps: `
      Heat the oven to 180°C. Line a tart tin with the pastry, prick it and bake for 20 minutes.
      Whisk the cornflour, water, grapefruit juice and half of the sugar in a saucepan over medium heat for 5 minutes, until thick. Take off the heat, beat in the yolks and pour into the pastry.
      Whisk the egg whites in a bowl until stiff, then whisk in the rest of the sugar. Spread it over the filling.
      Bake for 20 minutes, until golden. Cool for 2 hours before slicing.`,
  },
  {
    technique: "syrup tart",
    title: "Maple syrup tart",
    own: ["maple syrup"],
    takes: [["citrus"]],
    minutes: 70,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 400 g maple syrup; 130 g breadcrumbs; 1 egg; 2 tbsp lemon juice",
    tools: ["tart tin", "bowl"],
    steps: `
      Heat the oven to 180°C. Line a tart tin with the pastry, prick it and bake for 15 minutes.
      Mix the maple syrup, breadcrumbs, egg and lemon juice in a bowl, and pour it in.
      Bake for 30 minutes, until just set. Cool before slicing.`,
  },
  {
    technique: "sweet tart",
    title: "White chocolate tart",
    own: ["white chocolate"],
    takes: [["cocoa"], ["bakingNut"]],
    minutes: 240,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 300 ml double cream; 280 g white chocolate, chopped; 30 g butter",
    tools: ["tart tin", "saucepan"],
    steps: `
      Heat the oven to 180°C. Line a tart tin with the pastry, prick it and bake for 25 minutes, until golden.
      Heat the cream in a saucepan until steaming. Take off the heat and stir in the chocolate and butter until smooth.
      Pour into the pastry and chill for 3 hours, until set.`,
  },
  {
    technique: "pie",
    title: "Egg and pancetta pie",
    own: ["pancetta"],
    takes: [
      ["egg", "cured"],
      ["cured", "egg"],
    ],
    minutes: 60,
    needs: { oven: true },
    serves: 6,
    isBatch: true,
    ingredients: "500 g puff pastry; 250 g pancetta, chopped; 7 eggs; 1/4 tsp black pepper",
    tools: ["pie dish"],
    steps: `
      Heat the oven to 200°C. Roll out two thirds of the pastry and line a pie dish.
      Scatter in the pancetta, crack in the eggs and season with the pepper.
      Roll out the rest of the pastry, lay it on top and seal. Bake for 40 minutes, until golden and set.`,
  },
  {
    technique: "small tarts",
    title: "Marmalade tartlets",
    own: ["marmalade"],
    takes: [["softFruit", "driedFruit"]],
    minutes: 35,
    needs: { oven: true },
    serves: 12,
    isBatch: true,
    ingredients: "375 g shortcrust pastry; 280 g marmalade",
    tools: ["muffin tin"],
    steps: `
      Heat the oven to 190°C. Roll out the pastry, cut into rounds and press them into a muffin tin.
      Half fill each with the marmalade. Bake for 18 minutes, until golden. Cool in the tin.`,
  },
  {
    technique: "custard tart",
    title: "Cardamom custard tart",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    minutes: 110,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "320 g ready-rolled shortcrust pastry; 4 eggs; 100 g sugar; 250 ml double cream; 250 ml milk; 1/2 tsp ground cardamom",
    tools: ["tart tin", "bowl"],
    steps: `
      Heat the oven to 180°C. Line a deep tart tin with the pastry, prick it and bake for 18 minutes.
      Whisk the eggs, sugar, cream, milk and cardamom in a bowl, and pour it in.
      Lower the oven to 150°C and bake for 45 minutes, until just set. Cool before slicing.`,
  },
];
