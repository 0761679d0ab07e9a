export const STARCHES = `
# tossed pasta
carbonara: 150 g pancetta, diced; 3 eggs, beaten < parmesan; -garlic; 1 tbsp olive oil
aglio e olio: pepper > 1 tsp chilli flakes; 6 tbsp olive oil; 6 cloves garlic, sliced
cacio e pepe: garlic > 2 tsp cracked peppercorns; -pepper; parmesan > 150 g pecorino, grated
primavera: 200 g courgettes; 150 g asparagus; 120 g peas
@pasta + pesto: 6 tbsp pesto < parmesan
# tomato pasta
bolognese, spag bol: beef mince; 120 g carrots, finely diced; 1 tsp oregano
amatriciana: 150 g pancetta; 50 g pecorino
arrabbiata: 1 tsp chilli flakes; 600 g tinned tomatoes
puttanesca: 80 g olives; 2 tbsp capers; 4 anchovies; -salt
alla norma: aubergine; 2 tbsp basil; 4 tbsp olive oil
alla vodka, @pasta + vodka: 4 tbsp vodka; 120 ml cream
# creamy pasta
alfredo: cream cheese > 250 ml double cream; 80 g parmesan, grated
# pasta bake
baked ziti: sausage meat; ziti; mozzarella
macaroni cheese, macaroni and cheese, mac and cheese, mac n cheese: macaroni; cheddar
# layered bake
lasagne: beef mince; lasagne sheets
# potato dumplings
potato gnocchi, homemade gnocchi: floury potatoes
# fried noodles
dan dan, zhajiangmian: pork mince; bok choy; sugar > 3 tbsp tahini; 2 tbsp chilli oil < soy sauce; 6 tbsp hot water < soy sauce
pad thai: prawns; rice noodles; 2 eggs; bean sprouts; soy sauce > fish sauce; 2 tbsp sugar; 2 tbsp tamarind paste
pad see ew: chicken; rice noodles; 2 eggs; broccoli
drunken noodle, pad kee mao: chicken; rice noodles; red pepper; 2 chillies; 20 g thai basil
chow mein, lo mein: egg noodles; bean sprouts; 2 tbsp oyster sauce
yakisoba, yaki udon: cabbage; 2 tbsp worcestershire sauce
mee goreng, mie goreng: chicken; cabbage; 2 eggs; sugar > 2 tbsp kecap manis
singapore noodle: prawns; rice vermicelli; red pepper; 1 tbsp curry powder
japchae: sweet potato noodles; 150 g carrots; 150 g spinach; 1 tbsp sesame oil
pancit: chicken; rice noodles; cabbage
@noodle + peanut, @noodle + satay: sugar > 4 tbsp peanut butter; 5 tbsp hot water < soy sauce; red pepper
# pilaf
gallo pinto, @rice and bean, moro y cristiano, hoppin john: tinned black beans; 1 tsp ground cumin
spanakorizo: fennel > 400 g spinach; 2 tbsp dill; 2 tbsp lemon juice
kabsa, machboos, maqluba: chicken thighs; 1 tbsp baharat; 2 tbsp tomato paste
hainanese: chicken thighs; 2 tbsp grated ginger; 2 tsp sesame oil; 200 g cucumber, sliced < top
paella: prawns; red pepper; rice > paella rice; 2 tsp smoked paprika; 1 pinch saffron; stock > 800 ml stock
jambalaya: chicken thighs; 150 g smoked sausage; 150 g green pepper; 1 tbsp cajun seasoning; 200 g tinned tomatoes
kedgeree: smoked haddock; 120 g peas; 1 tbsp curry powder; 4 hard-boiled eggs, quartered < top; -salt
biryani: basmati rice; 1 tbsp garam masala; 1/2 tsp turmeric; 1 tbsp grated ginger; 100 g plain yoghurt
jollof: red pepper; 400 g tinned tomatoes; 1 chilli; 2 tsp curry powder; stock > 400 ml stock
mujadara, mujaddara: fennel > 400 g tinned lentils, drained; 3 onions, sliced; 2 tsp ground cumin | Brown the onions for 20 minutes first.
mexican @rice, spanish @rice, arroz rojo, tomato @rice: red pepper; 3 tbsp tomato paste; 1 tsp ground cumin
arroz con pollo: chicken thighs; 150 g red pepper; 2 tsp paprika
rice and pea: tinned kidney beans; 1 tsp thyme; 250 ml coconut milk; stock > 350 ml stock
# steamed rice
lemon @rice$: cardamom > 1/2 tsp turmeric; 3 tbsp lemon juice < water; 1 tbsp vegetable oil < water
coconut @rice: water > 250 ml water; 400 ml coconut milk
# risotto
risotto milanese, risotto alla milanese: 1 pinch saffron
# fried rice
nasi goreng: chicken; 1 chilli; soy sauce > kecap manis
fried @rice + kimchi: mangetout > 200 g kimchi
egg fried @rice: 150 g peas; 4 eggs, beaten
# rice bowl
bibimbap: beef mince; 150 g carrots; 150 g spinach; 2 tbsp gochujang; 4 eggs | + Fry the eggs in the pan for 3 minutes, and put one on each bowl.
gyudon: beef steak; mangetout > 2 onions; 3 tbsp mirin
# stirred meal
polenta: semolina > polenta
grit: semolina > grits
# soaked oats
chia pudding, chia seed pudding: oats > 50 g chia seeds; 1 tbsp maple syrup
bircher: 1 apple, grated < oats
# rice pudding
kheer: basmati rice; cardamom
arroz con leche: cinnamon
# filled pasta bake
cannelloni, manicotti: spinach
!stuffed shell, !stuffed pasta shell: spinach; cannelloni > 200 g giant pasta shells
# baked cheese pasta
!baked feta + @pasta: goat's cheese > feta
# dressed noodles
sesame @noodle, salad + @noodle: almond butter > tahini; cucumber; 2 tsp sesame oil
# boiled dumplings
pierogi, perogy, varenyky: potatoes; cheddar
# rice balls
arancini, suppli: fontina > mozzarella
# tempered grain
upma: millet flakes > coarse semolina; 1 tbsp grated ginger
poha: millet flakes > 250 g thick poha, rinsed; water > 4 tbsp water; 1/2 tsp turmeric; 40 g peanuts < onion
`;
