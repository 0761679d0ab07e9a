import type { Base } from "../base";

export const CAKES: Base[] = [
  {
    technique: "loaf cake",
    title: "Poppy seed loaf cake",
    own: ["poppy seeds"],
    takes: [["citrus", "cocoa", "bakingNut", "sweetSpice"]],
    offer: { as: "loaf cake", meals: ["cake", "baking"] },
    minutes: 70,
    needs: { raising: true, oven: true, leastMinutes: 25 },
    serves: 10,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 3 tbsp milk; 2 tbsp poppy seeds",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder, milk and poppy seeds. Spoon into the tin.
      Bake for 50 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "loaf cake",
    title: "Parsnip loaf cake",
    own: ["parsnip"],
    takes: [
      ["bakingFruit", "softFruit", "root"],
      ["bakingNut", "sweetSpice", "cocoa"],
    ],
    offer: { as: "loaf cake", meals: ["cake", "baking"] },
    minutes: 80,
    needs: { raising: true, oven: true, leastMinutes: 25 },
    serves: 10,
    isBatch: true,
    ingredients:
      "2 eggs; 150 g sugar; 120 ml vegetable oil; 4 tbsp milk; 250 g parsnips, grated; 225 g plain flour; 2 tsp baking powder",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Whisk the eggs, sugar, oil and milk in a bowl. Stir in the parsnips.
      Fold in the flour and baking powder. Spoon into the tin.
      Bake for 55 to 70 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "cake",
    title: "Fig cake",
    own: ["figs"],
    takes: [
      ["bakingFruit", "softFruit", "citrus", "bakingNut"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "cake", meals: ["cake", "pudding", "baking"] },
    minutes: 60,
    needs: { oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 3 tbsp milk; 150 g figs, chopped",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder, milk and figs. Spread in the tin.
      Bake for 45 to 55 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "cake",
    title: "Cocoa and malt cake",
    own: ["malt extract"],
    takes: [["cocoa"], ["bakingNut", "softFruit"]],
    offer: { as: "cake", meals: ["cake", "pudding", "baking"] },
    minutes: 60,
    needs: { oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 200 g sugar; 3 eggs; 170 g plain flour; 45 g cocoa; 2 tsp baking powder; 90 ml milk; 1 tbsp malt extract",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, cocoa, baking powder, milk and malt extract. Spread in the tin.
      Bake for 40 to 55 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "soaked cake",
    title: "Grapefruit syrup cake",
    own: ["grapefruit"],
    takes: [["citrus"]],
    offer: { as: "drizzle cake", meals: ["cake", "baking"] },
    minutes: 75,
    needs: { oven: true, leastMinutes: 20 },
    serves: 10,
    isBatch: true,
    ingredients:
      "175 g butter, softened; 175 g sugar; 3 eggs; 200 g plain flour; 2 tsp baking powder; 1 grapefruit, zested and juiced; 80 g icing sugar",
    tools: ["bowl", "900 g loaf tin"],
    steps: `
      Heat the oven to 180°C and line a loaf tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs.
      Fold in the flour, baking powder and grapefruit zest. Spoon into the tin.
      Bake for 50 minutes, until a skewer comes out clean.
      Stir the juice into the icing sugar. Prick the warm cake, pour it over and cool in the tin.`,
  },
  {
    technique: "eggless cake",
    title: "Eggless fig cake",
    own: ["figs"],
    takes: [
      ["cocoa", "citrus", "bakingFruit", "softFruit"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "cake", meals: ["cake", "baking", "pudding"] },
    minutes: 50,
    needs: { raising: true, oven: true, leastMinutes: 15 },
    serves: 8,
    isBatch: true,
    ingredients:
      "250 g plain flour; 170 g sugar; 1 tbsp baking powder; 90 ml vegetable oil; 230 ml water; 120 g figs, chopped",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Mix the flour, sugar and baking powder in a bowl. Whisk in the oil and water. Fold in the figs.
      Pour into the tin. Bake for 40 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "muffins",
    title: "Fig muffins",
    own: ["figs"],
    takes: [
      ["softFruit", "bakingFruit", "cocoa", "citrus"],
      ["bakingNut", "sweetSpice"],
    ],
    offer: { as: "muffins", meals: ["breakfast", "cake", "baking", "snack"] },
    minutes: 35,
    needs: { raising: true, oven: true, leastMinutes: 10 },
    serves: 12,
    isBatch: true,
    ingredients:
      "280 g plain flour; 1 tbsp baking powder; 140 g sugar; 2 eggs; 200 ml milk; 100 ml vegetable oil; 150 g figs, chopped",
    tools: ["bowl", "muffin tin"],
    steps: `
      Heat the oven to 190°C and line a muffin tin.
      Mix the flour, baking powder and sugar in a bowl. Stir in the eggs, milk and oil until just combined. Fold in the figs.
      Spoon into the tin. Bake for 22 minutes, until risen and a skewer comes out clean.`,
  },
  {
    technique: "brownies",
    title: "Brownies",
    own: [],
    takes: [["cocoa"], ["bakingNut"]],
    offer: { as: "brownies", meals: ["pudding", "cake", "baking"] },
    minutes: 45,
    needs: { oven: true, leastMinutes: 15 },
    serves: 12,
    isBatch: true,
    ingredients: "150 g butter; 250 g sugar; 3 eggs; 70 g cocoa; 90 g plain flour; 1/4 tsp salt",
    tools: ["saucepan", "20 cm square tin"],
    steps: `
      Heat the oven to 180°C and line a square tin.
      Melt the butter in a saucepan and cool for 5 minutes. Beat in the sugar and eggs.
      Fold in the cocoa, flour and salt. Spread in the tin.
      Bake for 25 minutes, until just set. Cool, then cut into squares.`,
  },
  {
    technique: "microwave sponge",
    title: "Microwave marmalade sponge",
    own: ["marmalade"],
    takes: [["cocoa", "citrus", "softFruit"]],
    minutes: 5,
    needs: { raising: true },
    serves: 1,
    isBatch: true,
    ingredients:
      "4 tbsp plain flour; 2 tbsp sugar; 1/2 tsp baking powder; 4 tbsp milk; 1 1/2 tbsp vegetable oil; 1 tbsp marmalade",
    tools: ["large microwave-safe cup", "microwave"],
    steps: `
      Mix the flour, sugar and baking powder in a large microwave-safe cup.
      Stir in the milk, oil and marmalade until smooth.
      Microwave on high for 90 seconds, until risen and set. Stand for 1 minute.`,
  },
  {
    technique: "filled cake",
    title: "Marmalade sandwich cake",
    own: ["marmalade"],
    takes: [["cocoa", "citrus", "bakingNut", "sweetSpice"]],
    minutes: 90,
    serves: 10,
    isBatch: true,
    ingredients:
      "200 g butter, softened; 200 g sugar; 4 eggs; 200 g plain flour; 2 tsp baking powder; 2 tbsp milk; 200 ml double cream; 120 g marmalade",
    tools: ["bowl", "two 20 cm cake tins"],
    steps: `
      Heat the oven to 180°C and line two cake tins.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs. Fold in the flour, baking powder and milk.
      Divide between the tins. Bake for 23 minutes, until a skewer comes out clean. Cool completely.
      Whip the cream. Sandwich the cakes with the cream and marmalade.`,
  },
  {
    technique: "iced cakes",
    title: "Iced poppy seed cakes",
    own: ["poppy seeds"],
    takes: [["sweetSpice", "cocoa", "citrus"]],
    minutes: 70,
    serves: 12,
    isBatch: true,
    ingredients:
      "240 g butter, softened; 120 g caster sugar; 2 eggs; 130 g plain flour; 1 1/2 tsp baking powder; 2 tbsp milk; 1 tbsp poppy seeds; 240 g icing sugar",
    tools: ["bowl", "muffin tin", "paper cases"],
    steps: `
      Heat the oven to 180°C and line a muffin tin with paper cases.
      Beat half of the butter with the caster sugar in a bowl, then beat in the eggs. Fold in the flour, baking powder, milk and poppy seeds.
      Spoon into the cases. Bake for 18 minutes, until springy. Cool completely.
      Beat the rest of the butter with the icing sugar, and spread it on the cakes.`,
  },
  {
    technique: "upturned cake",
    title: "Upturned greengage cake",
    own: ["greengages"],
    takes: [["bakingFruit", "softFruit"]],
    minutes: 65,
    serves: 8,
    isBatch: true,
    ingredients:
      "50 g golden syrup; 300 g greengages, sliced; 125 g butter, softened; 125 g sugar; 2 eggs; 150 g plain flour; 1 1/2 tsp baking powder; 2 tbsp milk",
    tools: ["bowl", "20 cm cake tin"],
    steps: `
      Heat the oven to 180°C. Line a cake tin, spread the syrup over the bottom and lay the greengages on it.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs. Fold in the flour, baking powder and milk.
      Spread it over the fruit. Bake for 40 minutes, until a skewer comes out clean. Cool for 10 minutes, then turn out.`,
  },
  {
    technique: "sauced sponge",
    title: "Prune sponge in toffee sauce",
    own: ["prunes"],
    takes: [["driedFruit"]],
    minutes: 65,
    serves: 8,
    isBatch: true,
    ingredients:
      "200 g prunes, chopped; 200 ml boiling water; 170 g butter, softened; 300 g brown sugar; 2 eggs; 180 g plain flour; 2 tsp baking powder; 250 ml double cream",
    tools: ["bowl", "baking dish", "saucepan"],
    steps: `
      Heat the oven to 180°C. Soak the prunes in the water for 10 minutes, then mash.
      Beat half of the butter and half of the sugar in a bowl, then beat in the eggs. Fold in the flour, baking powder and prunes.
      Spread in a lined baking dish. Bake for 35 minutes, until a skewer comes out clean.
      Simmer the cream with the rest of the butter and sugar in a saucepan for 4 minutes. Pour the sauce over the sponge.`,
  },
  {
    technique: "molten cake",
    title: "Soft-centred white chocolate puddings",
    own: ["white chocolate"],
    takes: [["cocoa"]],
    minutes: 30,
    needs: { oven: true },
    serves: 4,
    ingredients:
      "120 g butter; 120 g white chocolate, chopped; 3 eggs; 90 g sugar; 50 g plain flour",
    tools: ["ramekins", "saucepan", "bowl"],
    steps: `
      Heat the oven to 200°C and grease the ramekins with a little of the butter. Melt the rest with the chocolate in a saucepan over low heat.
      Whisk the eggs and sugar in a bowl until thick. Fold in the chocolate and flour.
      Pour into the ramekins. Bake for 12 minutes, until set at the edges and soft in the middle. Serve at once.`,
  },
  {
    technique: "flourless cake",
    title: "Flourless white chocolate cake",
    own: ["white chocolate"],
    takes: [["cocoa"], ["bakingNut"]],
    minutes: 55,
    needs: { oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "200 g white chocolate, chopped; 150 g butter; 5 eggs; 150 g sugar; 100 g ground almonds",
    tools: ["cake tin", "saucepan", "bowl"],
    steps: `
      Heat the oven to 170°C and line a cake tin. Melt the chocolate and butter in a saucepan over low heat.
      Whisk the eggs and sugar in a bowl for 5 minutes, until thick. Fold in the chocolate and almonds.
      Pour into the tin. Bake for 35 minutes, until just set. Cool in the tin.`,
  },
  {
    technique: "flourless cake",
    title: "Flourless grapefruit cake",
    own: ["grapefruit"],
    takes: [["citrus", "bakingNut", "softFruit"]],
    minutes: 65,
    needs: { raising: true, oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "180 g butter, softened; 180 g sugar; 4 eggs; 250 g ground almonds; 1 tsp baking powder; 1 grapefruit, zested and juiced",
    tools: ["cake tin", "bowl"],
    steps: `
      Heat the oven to 170°C and line a cake tin.
      Beat the butter and sugar in a bowl until pale, then beat in the eggs. Fold in the almonds, baking powder and grapefruit.
      Spread in the tin. Bake for 50 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "rolled sponge",
    title: "Marmalade Swiss roll",
    own: ["marmalade"],
    takes: [["softFruit", "cocoa", "citrus"]],
    minutes: 45,
    needs: { raising: true, oven: true },
    serves: 8,
    isBatch: true,
    ingredients:
      "4 eggs; 110 g caster sugar; 110 g plain flour; 1/2 tsp baking powder; 200 g marmalade",
    tools: ["bowl", "baking tray"],
    steps: `
      Heat the oven to 200°C. Whisk the eggs and sugar in a bowl for 6 minutes, until thick. Fold in the flour and baking powder.
      Spread on a lined baking tray. Bake for 10 minutes, until springy.
      Turn out onto baking paper, roll up and cool. Unroll, spread with the marmalade and roll up again.`,
  },
  {
    technique: "frosted cake",
    title: "Poppy seed cake with cream cheese icing",
    own: ["poppy seeds"],
    takes: [["cocoa", "citrus", "sweetSpice"]],
    minutes: 110,
    needs: { raising: true, oven: true },
    serves: 10,
    isBatch: true,
    ingredients:
      "250 g butter, softened; 200 g caster sugar; 3 eggs; 230 g plain flour; 2 tsp baking powder; 120 ml buttermilk; 2 tbsp poppy seeds; 200 g icing sugar; 200 g cream cheese",
    tools: ["cake tin", "bowl"],
    steps: `
      Heat the oven to 180°C and line a cake tin.
      Beat two thirds of the butter with the caster sugar in a bowl, then beat in the eggs. Fold in the flour, baking powder, buttermilk and poppy seeds.
      Spread in the tin. Bake for 45 minutes, until a skewer comes out clean. Cool completely.
      Beat the rest of the butter with the icing sugar and cream cheese, and spread it on the cake.`,
  },
  {
    technique: "fruit cake",
    title: "Boiled prune cake",
    own: ["prunes", "cardamom"],
    takes: [["driedFruit"], ["sweetSpice"], ["bakingNut"]],
    minutes: 140,
    needs: { raising: true, oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "450 g prunes; 150 g butter; 150 g brown sugar; 200 ml water; 2 eggs, beaten; 250 g plain flour; 2 tsp baking powder; 2 tsp ground cardamom",
    tools: ["saucepan", "cake tin"],
    steps: `
      Simmer the prunes, butter, sugar and water in a saucepan for 5 minutes. Cool for 30 minutes.
      Heat the oven to 150°C and line a cake tin. Stir the eggs, flour, baking powder and cardamom into the pan.
      Spread in the tin. Bake for 1 hour 30 minutes, until a skewer comes out clean. Cool in the tin.`,
  },
  {
    technique: "muffins",
    title: "Cheese and chard muffins",
    own: ["chard"],
    takes: [
      ["meltingCheese", "crumblyCheese", "greens", "cured", "ham"],
      ["greens", "quickVegetable", "cured", "ham"],
      ["herb"],
    ],
    minutes: 40,
    needs: { raising: true, oven: true },
    serves: 12,
    isBatch: true,
    ingredients:
      "280 g plain flour; 1 tbsp baking powder; 1/2 tsp salt; 2 eggs; 230 ml milk; 80 ml vegetable oil; 150 g cheese, grated; 100 g chard, finely chopped",
    tools: ["muffin tin", "bowl"],
    steps: `
      Heat the oven to 190°C and line a muffin tin.
      Mix the flour, baking powder and salt in a bowl. Stir in the eggs, milk and oil until just combined. Fold in the cheese and chard.
      Spoon into the tin. Bake for 24 minutes, until risen and a skewer comes out clean.`,
  },
];
