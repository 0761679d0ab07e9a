/** Starter recipes, in the plain text that a cook might paste. Nobody has marked them tested. */
export const SAMPLES: readonly string[] = [
  `Shakshuka with feta
Eggs poached in a smoky tomato and pepper sauce, eaten straight from the pan.
Serves 2

Ingredients:
2 tbsp olive oil
1 onion, thinly sliced
1 red bell pepper, thinly sliced
2 cloves garlic, chopped
1 tsp ground cumin
1 tsp smoked paprika
400 g canned tomatoes
salt, to taste
4 eggs
50 g feta
10 g parsley, roughly chopped

Tools:
frying pan with a lid
wooden spoon

Steps:
1. Warm the olive oil in the frying pan over medium heat. Add the onion and bell pepper and cook for 8 min, stirring now and then, until soft.
2. Stir in the garlic, cumin and paprika and fry for 1 min, until fragrant.
3. Add the tomatoes, crush them with the wooden spoon and simmer for 10 min, until the spoon leaves a trail. Season with salt.
4. Make a hollow in the sauce for each egg and crack the eggs in.
5. Cover and cook over low heat for 7 min, until the whites and yolks have set.
6. Crumble the feta over the top, scatter with the parsley and serve from the pan.`,

  `Blueberry pancakes
Thick, tender pancakes for a slow morning, from one bowl of batter.
Serves 4

Ingredients:
240 g flour
2 tsp baking powder
2 tbsp sugar
1/2 tsp salt
2 eggs
300 ml milk
40 g butter, melted
160 g blueberries
4 tbsp maple syrup

Tools:
mixing bowl
whisk
frying pan
spatula

Steps:
1. Whisk the flour, baking powder, sugar and salt in the mixing bowl.
2. Add the eggs, the milk and half of the butter. Whisk only until the dry patches are gone; lumps are fine.
3. Rest the batter for 10 min, so that it thickens.
4. Set the frying pan over medium heat and wipe it with a little of the remaining butter.
5. Spoon in palm-sized rounds of batter, dot with blueberries and cook for 3 min, until bubbles burst and the edges look dry.
6. Flip with the spatula and cook for 2 min, until golden and springy. Repeat with the rest.
7. Stack the pancakes and pour the maple syrup over them.`,

  `Spaghetti with tomato and basil
Cherry tomatoes burst in garlicky oil while the pasta boils.
Serves 2

Ingredients:
200 g spaghetti
salt, to taste
3 tbsp olive oil
2 cloves garlic, thinly sliced
400 g cherry tomatoes, halved
10 g basil
30 g parmesan, grated

Tools:
large pot
frying pan
colander

Steps:
1. Bring a large pot of water to the boil and season it well with salt.
2. Warm the olive oil and garlic in the frying pan over medium heat for 2 min, until pale gold.
3. Add the tomatoes and simmer for 10 min, pressing them as they soften, until they make a sauce.
4. Meanwhile, boil the spaghetti for 9 min, until just short of tender. Save a mugful of the water, then drain in the colander.
5. Toss the spaghetti in the sauce for 1 min, adding splashes of the saved water until it turns glossy.
6. Tear in the basil and serve with the parmesan.`,

  `Red lentil dal
A gentle, golden dal from the store cupboard, sharpened with lime.
Serves 4

Ingredients:
300 g red lentils
2 tbsp vegetable oil
1 onion, finely chopped
4 cloves garlic, grated
20 g ginger, grated
2 tsp cumin seeds
1 tsp turmeric
1 red chilli, sliced
400 ml coconut milk
700 ml water
1 tsp salt
1 lime
10 g cilantro, chopped

Tools:
sieve
large saucepan

Steps:
1. Rinse the lentils in the sieve until the water runs clear.
2. Heat the oil in the saucepan over medium heat and fry the onion for 8 min, until golden at the edges.
3. Add the garlic, ginger, cumin seeds, turmeric and half of the chilli. Stir for 1 min.
4. Add the lentils, coconut milk, water and salt, and bring to the boil.
5. Simmer over low heat for 20 min, stirring often, until the lentils collapse.
6. Squeeze in the lime, then top with the cilantro and the rest of the chilli.`,

  `Lemon chicken traybake
Crisp-skinned thighs and potatoes that roast together in lemon and rosemary.
Serves 4

Ingredients:
800 g potatoes, cut into bite-sized chunks
2 red onions, cut into wedges
3 tbsp olive oil
1 tsp salt
black pepper, to taste
8 chicken thighs, bone in and skin on
1 lemon, sliced
4 cloves garlic, unpeeled
4 sprigs rosemary

Tools:
oven
roasting pan
meat thermometer

Steps:
1. Heat the oven to 220°C.
2. Toss the potatoes and onions in the roasting pan with half each of the olive oil and salt.
3. Rub the chicken with black pepper and the rest of the oil and salt. Lay it on top, skin up, then wash your hands.
4. Roast for 25 min.
5. Turn the potatoes and tuck in the lemon, garlic and rosemary.
6. Roast for 20 min more, until the skin is crisp and the meat thermometer reads 74°C in the thickest part of the chicken.
7. Rest for 5 min, then spoon the pan juices over everything.`,

  `Chocolate brownies
Dense and fudgy under a crackled top, mixed in the pan that melts the chocolate.
Serves 12

Ingredients:
180 g butter
180 g dark chocolate, broken up
240 g sugar
3 eggs
90 g flour
30 g cocoa powder
1/2 tsp salt
60 g walnuts, roughly chopped

Tools:
oven
20 cm square baking pan
parchment paper
saucepan
whisk

Steps:
1. Heat the oven to 180°C and line the baking pan with parchment paper.
2. Melt the butter and chocolate in the saucepan over low heat, stirring. Take it off the heat and cool for 5 min.
3. Whisk in the sugar, then the eggs one at a time, and keep whisking for 2 min, until thick and glossy.
4. Fold in the flour, cocoa powder, salt and walnuts, and scrape into the baking pan.
5. Bake for 25 min, until the top has cracked and the middle no longer wobbles.
6. Cool in the pan for 1 hour before cutting into squares.`,
];
