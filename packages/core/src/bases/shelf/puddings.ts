import type { Base } from "../base";

export const PUDDINGS: Base[] = [
  {
    technique: "crumble",
    title: "Greengage crumble",
    own: ["greengages"],
    takes: [
      ["bakingFruit", "softFruit"],
      ["bakingNut", "oats", "sweetSpice"],
    ],
    offer: { as: "crumble", meals: ["pudding"] },
    minutes: 55,
    needs: { oven: true, leastMinutes: 15 },
    serves: 4,
    ingredients:
      "600 g greengages, chopped; 100 g sugar; 160 g plain flour; 90 g cold butter, cubed",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 190°C. Toss the greengages with a third of the sugar in a baking dish.
      Rub the butter into the flour in a bowl, then stir in the rest of the sugar.
      Scatter it over the fruit. Bake for 35 minutes, until golden and bubbling.`,
  },
  {
    technique: "baked fruit",
    title: "Baked greengages",
    own: ["greengages"],
    takes: [["bakingFruit"], ["bakingNut", "sweetSpice"]],
    offer: { as: "baked …", meals: ["pudding"] },
    minutes: 40,
    serves: 4,
    ingredients: "600 g greengages, halved; 30 g butter; 3 tbsp sugar",
    tools: ["baking dish"],
    steps: `
      Heat the oven to 190°C. Lay the greengages cut side up in a baking dish.
      Dot with the butter and sprinkle with the sugar.
      Bake for 30 minutes, until tender.`,
  },
  {
    technique: "stewed fruit",
    title: "Poached greengages",
    own: ["greengages"],
    takes: [
      ["bakingFruit", "softFruit"],
      ["sweetSpice", "citrus"],
    ],
    offer: { as: "compote", meals: ["pudding"] },
    minutes: 25,
    serves: 4,
    ingredients: "600 g greengages, quartered; 60 g sugar; 120 ml water",
    tools: ["saucepan"],
    steps: `
      Bring the sugar and water to a simmer in a saucepan.
      Add the greengages. Cover and simmer for 15 minutes, until tender.
      Serve warm or chilled.`,
  },
  {
    technique: "jam",
    title: "Greengage jam",
    own: ["greengages"],
    takes: [["softFruit", "bakingFruit"]],
    minutes: 45,
    serves: 20,
    isBatch: true,
    ingredients: "500 g greengages, chopped; 400 g sugar; 2 tbsp lemon juice",
    tools: ["saucepan", "jars"],
    steps: `
      Heat the greengages, sugar and lemon juice in a saucepan over low heat for 10 minutes, until the sugar dissolves.
      Boil hard for 12 minutes, until a drop wrinkles on a cold plate.
      Pour into clean, hot jars. Cool, and keep in the fridge for up to 1 month.`,
  },
  {
    technique: "custard",
    title: "Cardamom custard",
    own: ["cardamom"],
    takes: [["cocoa", "sweetSpice"], ["bakingNut"]],
    offer: { as: "pudding", meals: ["pudding"] },
    minutes: 20,
    serves: 4,
    ingredients: "500 ml milk; 1/2 tsp ground cardamom; 3 egg yolks; 60 g sugar; 25 g cornflour",
    tools: ["saucepan", "bowl"],
    steps: `
      Heat the milk and cardamom in a saucepan until steaming.
      Whisk the yolks, sugar and cornflour in a bowl, then whisk in the hot milk.
      Return to the pan and stir over low heat for 5 minutes, until thick. Serve warm or chilled.`,
  },
  {
    technique: "baked custard",
    title: "Baked cardamom custards",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    offer: { as: "baked custards", meals: ["pudding"] },
    minutes: 55,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients: "500 ml milk; 1/2 tsp ground cardamom; 3 eggs; 60 g sugar",
    tools: ["saucepan", "bowl", "ramekins", "roasting tin"],
    steps: `
      Heat the oven to 150°C. Warm the milk and cardamom in a saucepan until steaming.
      Whisk the eggs and sugar in a bowl, then whisk in the milk. Pour into ramekins.
      Stand them in a roasting tin half full of hot water. Bake for 40 minutes, until just set.`,
  },
  {
    technique: "bread pudding",
    title: "Currant bread pudding",
    own: ["currants"],
    takes: [["bread"], ["driedFruit", "softFruit"]],
    offer: { as: "bread pudding", meals: ["pudding"] },
    minutes: 70,
    needs: { leastMinutes: 15 },
    serves: 4,
    ingredients: "8 slices bread; 40 g butter; 60 g currants; 3 eggs; 500 ml milk; 60 g sugar",
    tools: ["bowl", "baking dish"],
    steps: `
      Spread the bread with the butter and layer it in a baking dish with the currants.
      Whisk the eggs, milk and sugar in a bowl and pour it over. Soak for 20 minutes. Heat the oven to 180°C.
      Bake for 35 minutes, until set and golden.`,
  },
  {
    technique: "curd",
    title: "Grapefruit curd",
    own: ["grapefruit"],
    takes: [["citrus"]],
    minutes: 20,
    serves: 12,
    isBatch: true,
    ingredients: "150 ml grapefruit juice; 150 g sugar; 3 eggs; 80 g butter, cubed",
    tools: ["saucepan", "sieve", "jar"],
    steps: `
      Whisk the juice, sugar and eggs in a saucepan, and add the butter.
      Stir over low heat for 10 minutes, until it coats a spoon. Do not let it boil.
      Sieve into a clean jar. Keep in the fridge for up to 1 week.`,
  },
  {
    technique: "whipped",
    title: "Fig fool",
    own: ["figs"],
    takes: [["softFruit"], ["bakingNut"]],
    offer: { as: "fool", meals: ["pudding"] },
    minutes: 75,
    serves: 4,
    ingredients: "300 g figs; 50 g sugar; 300 ml double cream",
    tools: ["bowl", "whisk"],
    steps: `
      Crush the figs with the sugar.
      Whip the cream in a bowl to soft peaks, then fold in the figs.
      Spoon into glasses and chill for 1 hour.`,
  },
  {
    technique: "mousse",
    title: "White chocolate mousse",
    own: ["white chocolate"],
    takes: [["cocoa"]],
    minutes: 140,
    serves: 4,
    ingredients: "150 g white chocolate, chopped; 300 ml double cream",
    tools: ["saucepan", "bowl", "whisk"],
    steps: `
      Heat a third of the cream in a saucepan until steaming. Take off the heat, stir in the chocolate until smooth, and cool.
      Whip the rest of the cream in a bowl to soft peaks, then fold in the chocolate.
      Spoon into glasses and chill for 2 hours.`,
  },
  {
    technique: "set cream",
    title: "Cardamom panna cotta",
    own: ["cardamom"],
    takes: [["sweetSpice", "softFruit"]],
    minutes: 260,
    serves: 4,
    ingredients:
      "3 gelatine leaves; 350 ml double cream; 150 ml milk; 50 g sugar; 1/2 tsp ground cardamom",
    tools: ["saucepan", "ramekins"],
    steps: `
      Soak the gelatine in cold water for 5 minutes.
      Heat the cream, milk, sugar and cardamom in a saucepan until steaming. Take off the heat.
      Squeeze the gelatine and stir it in. Pour into ramekins and chill for 4 hours, until set.`,
  },
  {
    technique: "cheesecake",
    title: "Fig cheesecake",
    own: ["figs"],
    takes: [["softFruit", "citrus"], ["softCheese"]],
    offer: { as: "cheesecake", meals: ["pudding"] },
    minutes: 380,
    serves: 8,
    isBatch: true,
    ingredients:
      "200 g digestive biscuits, crushed; 90 g butter, melted; 450 g cream cheese; 100 g icing sugar; 250 ml double cream; 200 g figs, sliced",
    tools: ["bowl", "whisk", "20 cm springform tin"],
    steps: `
      Mix the biscuits and butter, and press into a springform tin.
      Beat the cream cheese and icing sugar in a bowl. Add the cream and whisk until thick.
      Spread it over the base and chill for 6 hours. Top with the figs.`,
  },
  {
    technique: "layered pudding",
    title: "Fig trifle",
    own: ["figs", "grape juice"],
    takes: [["softFruit"]],
    minutes: 260,
    serves: 6,
    isBatch: true,
    ingredients:
      "250 g mascarpone; 300 ml double cream; 60 g sugar; 200 g sponge fingers; 250 ml grape juice; 150 g figs, sliced",
    tools: ["bowl", "whisk", "dish"],
    steps: `
      Whisk the mascarpone, cream and sugar in a bowl until thick.
      Dip half of the sponge fingers in the grape juice and lay them in a dish. Cover with half of the cream. Repeat the layers.
      Chill for 4 hours, then top with the figs.`,
  },
  {
    technique: "meringue",
    title: "Meringues",
    own: [],
    takes: [["softFruit", "bakingNut"]],
    minutes: 150,
    needs: { oven: true, leastMinutes: 30 },
    serves: 8,
    isBatch: true,
    ingredients: "4 egg whites; 220 g caster sugar",
    tools: ["bowl", "whisk", "baking tray"],
    steps: `
      Heat the oven to 120°C and line a baking tray.
      Whisk the egg whites in a bowl until stiff. Whisk in the sugar a spoonful at a time, until glossy.
      Spoon onto the tray and bake for 1 hour 15 minutes. Leave to cool in the oven.`,
  },
  {
    technique: "frozen",
    title: "Fig ice cream",
    own: ["figs"],
    takes: [["softFruit", "cocoa", "sweetSpice"]],
    minutes: 375,
    serves: 8,
    isBatch: true,
    ingredients: "500 ml double cream; 397 g condensed milk; 200 g figs, crushed",
    tools: ["bowl", "whisk", "freezer tub"],
    steps: `
      Whip the cream and condensed milk in a bowl until thick.
      Fold in the figs and spoon into a tub.
      Freeze for 6 hours, until firm.`,
  },
  {
    technique: "cobbler",
    title: "Greengage cobbler",
    own: ["greengages"],
    takes: [["bakingFruit", "softFruit"], ["sweetSpice"]],
    offer: { as: "cobbler", meals: ["pudding"] },
    minutes: 55,
    serves: 6,
    ingredients:
      "800 g greengages, sliced; 130 g sugar; 180 g plain flour; 2 tsp baking powder; 80 g cold butter, cubed; 110 ml milk",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 190°C. Toss the greengages with half of the sugar in a baking dish.
      Rub the butter into the flour and baking powder in a bowl. Stir in the milk and the rest of the sugar.
      Drop spoonfuls of the dough over the fruit. Bake for 40 minutes, until golden and bubbling.`,
  },
  {
    technique: "batter pudding",
    title: "Greengages baked in batter",
    own: ["greengages"],
    takes: [["softFruit", "bakingFruit"]],
    offer: { as: "clafoutis", meals: ["pudding"] },
    minutes: 50,
    serves: 6,
    ingredients:
      "15 g butter; 400 g greengages, stoned and halved; 3 eggs; 90 g sugar; 70 g plain flour; 300 ml milk",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 180°C. Rub a baking dish with the butter and put in the greengages.
      Whisk the eggs, sugar, flour and milk in a bowl until smooth, and pour it over.
      Bake for 40 minutes, until puffed and set.`,
  },
  {
    technique: "burnt custard",
    title: "Cardamom creams under sugar",
    own: ["cardamom"],
    takes: [["sweetSpice"]],
    minutes: 300,
    serves: 4,
    ingredients: "500 ml double cream; 1/2 tsp ground cardamom; 5 egg yolks; 110 g sugar",
    tools: ["saucepan", "bowl", "ramekins", "roasting tin", "grill"],
    steps: `
      Heat the oven to 150°C. Warm the cream and cardamom in a saucepan until steaming.
      Whisk the yolks and half of the sugar in a bowl, then whisk in the cream. Pour into ramekins.
      Stand them in a roasting tin half full of hot water. Bake for 35 minutes, until just set. Cool, then chill for 4 hours.
      Sprinkle with the rest of the sugar and put under a very hot grill for 3 minutes, until caramelised.`,
  },
  {
    technique: "topped meringue",
    title: "Fig meringue cake",
    own: ["figs"],
    takes: [["softFruit"]],
    minutes: 210,
    serves: 8,
    isBatch: true,
    ingredients:
      "4 egg whites; 220 g caster sugar; 1 tsp cornflour; 300 ml double cream; 350 g figs, sliced",
    tools: ["bowl", "whisk", "baking tray"],
    steps: `
      Heat the oven to 120°C and line a baking tray.
      Whisk the egg whites in a bowl until stiff. Whisk in the sugar a spoonful at a time, then the cornflour.
      Spread into a thick round on the tray and bake for 1 hour 20 minutes. Leave to cool in the oven.
      Whip the cream, spread it on top and cover with the figs.`,
  },
  {
    technique: "water ice",
    title: "Fig water ice",
    own: ["figs"],
    takes: [["softFruit"]],
    minutes: 330,
    serves: 6,
    isBatch: true,
    ingredients: "150 g sugar; 200 ml water; 500 g figs; 2 tbsp lemon juice",
    tools: ["saucepan", "blender", "freezer tub"],
    steps: `
      Simmer the sugar and water in a saucepan for 3 minutes, then cool.
      Blend the syrup with the figs and lemon juice until smooth, and pour into a tub.
      Freeze for 5 hours, beating with a fork every hour.`,
  },
  {
    technique: "baked cheesecake",
    title: "Baked cardamom cheesecake",
    own: ["cardamom"],
    takes: [["sweetSpice", "citrus", "softFruit"]],
    minutes: 380,
    serves: 10,
    isBatch: true,
    ingredients:
      "200 g digestive biscuits, crushed; 90 g butter, melted; 600 g cream cheese; 170 g sugar; 2 tbsp plain flour; 1 tsp ground cardamom; 3 eggs; 150 ml sour cream",
    tools: ["bowl", "20 cm springform tin"],
    steps: `
      Heat the oven to 160°C. Mix the biscuits and butter, and press into a lined springform tin.
      Beat the cream cheese, sugar, flour and cardamom in a bowl. Stir in the eggs and sour cream, and pour it over the base.
      Bake for 55 minutes, until set with a slight wobble. Cool, then chill for 5 hours.`,
  },
  {
    technique: "boiled cream",
    title: "Grapefruit creams",
    own: ["grapefruit juice"],
    takes: [["citrus"]],
    minutes: 250,
    serves: 4,
    ingredients: "450 ml double cream; 130 g sugar; 80 ml grapefruit juice",
    tools: ["saucepan"],
    steps: `
      Bring the cream and sugar to the boil in a saucepan, stirring. Simmer for 3 minutes.
      Take off the heat and stir in the grapefruit juice.
      Pour into glasses and chill for 4 hours, until set.`,
  },
  {
    technique: "sweet rice",
    title: "Coconut sticky rice with figs",
    own: ["figs"],
    takes: [["softFruit"], ["rice"]],
    minutes: 290,
    serves: 4,
    ingredients:
      "250 g sticky rice; 300 ml coconut milk; 70 g sugar; 1/4 tsp salt; 450 g figs, sliced",
    tools: ["steamer", "saucepan"],
    steps: `
      Soak the rice in cold water for 4 hours. Drain, and steam in a lined steamer for 25 minutes, until tender.
      Warm the coconut milk, sugar and salt in a saucepan. Take off the heat, stir in the rice, cover and leave for 15 minutes.
      Serve with the figs.`,
  },
  {
    technique: "steamed sponge",
    title: "Steamed marmalade sponge",
    own: ["marmalade"],
    takes: [["softFruit", "citrus", "driedFruit"]],
    minutes: 110,
    needs: { raising: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "120 g marmalade; 130 g butter, softened; 130 g sugar; 2 eggs; 160 g plain flour; 2 tsp baking powder; 3 tbsp milk",
    tools: ["pudding basin", "bowl", "saucepan"],
    steps: `
      Spoon the marmalade into a greased pudding basin.
      Beat the butter, sugar, eggs, flour, baking powder and milk in a bowl. Spoon it into the basin and cover tightly with foil.
      Stand it in a saucepan with boiling water halfway up. Cover and simmer for 1 hour 30 minutes, topping up the water, then turn out.`,
  },
  {
    technique: "trifle",
    title: "Fig trifle",
    own: ["figs"],
    takes: [["softFruit"]],
    minutes: 150,
    serves: 8,
    isBatch: true,
    ingredients:
      "200 g sponge fingers; 120 ml apple juice; 450 g figs, sliced; 500 g ready-made custard; 300 ml double cream",
    tools: ["bowl"],
    steps: `
      Lay the sponge fingers in a large bowl and sprinkle with the apple juice.
      Cover with the figs, then the custard.
      Whip the cream and spread it on top. Chill for 2 hours.`,
  },
  {
    technique: "saucing pudding",
    title: "Self-saucing malt pudding",
    own: ["malt powder"],
    takes: [["cocoa"]],
    minutes: 50,
    needs: { raising: true, oven: true },
    serves: 6,
    isBatch: true,
    ingredients:
      "150 g plain flour; 2 tsp baking powder; 220 g brown sugar; 50 g malt powder; 1 egg; 130 ml milk; 70 g butter, melted; 320 ml boiling water",
    tools: ["bowl", "baking dish"],
    steps: `
      Heat the oven to 180°C. Mix the flour, baking powder and half of the sugar and malt powder in a bowl. Stir in the egg, milk and butter, and spread in a baking dish.
      Scatter with the rest of the sugar and malt powder, and pour the water over the top.
      Bake for 32 minutes, until the top is firm.`,
  },
];
