export const FRIED = `
# stir-fry
@steak + black bean sauce, @poultry + black bean sauce: green pepper; soy sauce > 4 tbsp black bean sauce
chilli paneer, chilli @poultry$, manchurian: green pepper; 2 green chillies; 2 tbsp ketchup; 1 tbsp vinegar
dak galbi, dakgalbi: chicken; cabbage; 3 tbsp gochujang; 1 tbsp soy sauce
kung pao: chicken; red pepper; 60 g peanuts; 6 dried chillies; 1 tbsp rice vinegar
sweet and sour: chicken; red pepper; 200 g pineapple; soy sauce > 4 tbsp ketchup; 2 tbsp sugar; water > 3 tbsp rice vinegar
@steak and broccoli, @poultry and broccoli$, broccoli @steak$: broccoli; 1 tbsp grated ginger
cashew @poultry$, @poultry and cashew$: red pepper; 80 g cashews
mongolian @steak$: mangetout > 6 spring onions; 2 tbsp brown sugar; 1 tbsp grated ginger
bulgogi: beef steak; mangetout > 1 onion; 1 tbsp sesame oil; 4 tsp sugar
lomo saltado: beef steak; mangetout > 250 g tomatoes; 1 red onion < garlic; water > 2 tbsp vinegar
chop suey: chicken; bean sprouts; 150 g carrots
pad kra pao, pad krapow, thai basil @poultry$: pork mince; green beans; 20 g thai basil; 2 chillies; 1 tbsp fish sauce
larb, laab: pork mince; mangetout > 2 shallots; soy sauce > fish sauce; water > 3 tbsp lime juice; 20 g mint; 1 tsp chilli flakes
mapo tofu: 200 g pork mince; mangetout > 450 g tofu, cubed; sugar > 2 tbsp chilli bean paste; 1 tbsp soy sauce; water > 200 ml water; 1 tsp sichuan pepper
lettuce wrap, lettuce cup, san choy bau: pork mince; mangetout > 150 g carrots, diced; 1 lettuce, in whole leaves | + Spoon into the lettuce leaves.
# glazed
@tofu + peanut sauce, @poultry + peanut sauce: treacle > 4 tbsp peanut butter; water > 150 ml water; 1 tbsp lime juice
honey mustard @poultry, honey mustard @chop, honey mustard @fish, honey and mustard @poultry: treacle > honey; soy sauce > 2 tbsp mustard; 1/2 tsp salt < water
teriyaki: chicken; treacle > 2 tbsp sugar; water > mirin
orange @poultry$: treacle > 2 tbsp sugar; water > 150 ml orange juice; 1 tbsp rice vinegar
general tso, sesame @poultry$: chicken; treacle > honey; 1 tbsp rice vinegar; 1 tbsp sesame seeds
char siu: pork; treacle > 2 tbsp honey; soy sauce > 4 tbsp hoisin; 1 tsp five spice
# pan sauce
stroganoff: beef steak, in strips; mushrooms; cream > sour cream; chervil > 2 tsp mustard
marsala: chicken; mushrooms; stock > marsala
piccata: chicken; -onion; chervil > 2 tbsp capers; cream > 3 tbsp lemon juice; 30 g butter
!peppercorn sauce, !au poivre, !pepper sauce + @steak: beef steak; chervil > 2 tsp crushed peppercorns
diane: beef steak; mushrooms; chervil > 2 tsp mustard; 1 tbsp worcestershire sauce
tuscan @poultry$, tuscan @fish$, marry me @poultry$: 100 g spinach; 80 g sun-dried tomatoes; 1 tsp oregano
@poultry florentine, @fish florentine: 200 g spinach
# pan-fried
salt and pepper @prawn, salt and pepper @poultry: 1 tsp black pepper; 1 chilli; 3 spring onions
meuniere: sole; 2 tbsp lemon juice; 2 tbsp parsley; 60 g butter
saltimbocca: chicken; 8 sage leaves; 4 slices prosciutto < butter
scampi, gamba al ajillo: prawns; parsley; 2 tbsp lemon juice
# dredged
fried chicken$, popcorn chicken: chicken thighs; paprika
karaage: chicken thighs; buttermilk > 4 tbsp soy sauce; flour > 120 g cornflour; allspice > 1 tsp ground ginger; -salt
# crumbed with sauce
katsu curry, curry + katsu: chicken; 2 tbsp curry powder
# crumbed
tonkatsu: pork
wiener schnitzel: veal escalopes
fish finger, fish stick: 500 g cod, in strips
# battered
onion ring: hake > 2 large onions, in rings | Fry for only 3 minutes.
calamari: squid, in rings | Fry for only 2 minutes.
# bean fritters
falafel: tinned chickpeas; 2 tsp ground cumin; 20 g parsley
# deep-fried fritters
bhaji: fennel > onions; 2 tsp curry powder
pakora: fennel > 150 g spinach, chopped; 1 onion, sliced < fennel; 2 tsp garam masala
# fritters
okonomiyaki: cabbage, shredded; milk > water; 3 tbsp mayonnaise | + Serve topped with the mayonnaise.
pajeon: parsnips > 12 spring onions, sliced; milk > water
# grated cakes
rosti, latke, hash brown, potato pancake: potatoes
# hash
corned beef hash: swede > potatoes; chard > 340 g corned beef, cubed; -salt
bubble and squeak: potatoes; 300 g cabbage
# meatballs in gravy
swedish meatball, kottbullar, frikadeller: beef mince; marjoram > 1/2 tsp ground allspice
# grilled mince
bun cha: pork mince; marjoram > 1 tbsp sugar; salt > 2 tbsp fish sauce; rice vermicelli; 20 g mint < top
kofta, kofte, kefta, seekh, cevapi: lamb mince; 2 tsp ground cumin; 2 tbsp parsley < onion
# grill
souvlaki, gyro: pork; oregano; 2 tbsp lemon juice
satay: chicken; 2 tsp curry powder; 80 g peanut butter; 1 tbsp soy sauce; 5 tbsp hot water | + Whisk the peanut butter, soy sauce and water to make a sauce, and serve it beside.
yakitori: chicken thighs; marjoram > 2 tbsp mirin; salt > 3 tbsp soy sauce
tikka$, tandoori: chicken; oil > 150 g plain yoghurt; 1 tbsp garam masala; 2 tsp paprika; 1 tbsp lemon juice
shawarma: chicken thighs; 2 tsp ground cumin; 2 tsp paprika; 2 tbsp lemon juice
# tacos
fajita: chicken; 300 g red pepper, sliced < onion; -radishes; 2 tsp smoked paprika
# toastie
croque monsieur: ham; cheese > gruyere; 2 tsp mustard < artichoke
reuben: pastrami; 60 g sauerkraut
# frittata
spanish omelette, spanish tortilla, tortilla espanola, tortilla de patata: potatoes
# eggs in sauce
shakshuka: red pepper; 2 tsp ground cumin; 2 tsp paprika
menemen: green pepper; 1/2 tsp chilli flakes
huevo ranchero: chard > 1 chilli; 1 tsp ground cumin; 4 tortillas | + Serve on the warmed tortillas.
# scramble
bhurji, akuri: 2 tbsp coriander; 1 chilli; 1/2 tsp garam masala
# poached eggs
benedict: ham; bread > 2 english muffins, split; 100 ml hollandaise, warmed < pastrami
egg royale: smoked salmon; bread > 2 english muffins, split; 100 ml hollandaise, warmed < pastrami
# burrito
breakfast burrito: turkey > 8 eggs, beaten; 120 g bacon | Scramble the eggs for only 3 minutes, once the onion is soft.
# filled and crumbed
kiev, kyiv: chicken; parsley
cordon bleu: chicken; butter > 120 g gruyere, grated; chervil > 100 g ham, chopped; -garlic
# wrapped eggs
scotch egg: venison > sausage meat
# egg bowl
oyakodon: boneless chicken thighs; 2 tbsp mirin < stock
# patties in gravy
salisbury steak, hamburger steak, hambagu: venison > beef mince; mushrooms
# filled roll
cheesesteak, cheese steak, philly: beef steak; green pepper; mayonnaise > 150 g provolone, sliced
banh mi: pork; salt > 2 tbsp fish sauce; 150 g pickled carrots < mayonnaise; 100 g cucumber, sliced < mayonnaise; 15 g coriander < mayonnaise
# grilled toast
rarebit: cheddar; horseradish > 2 tsp mustard; 2 tsp worcestershire sauce < milk
# grilled cobs
elote, street corn: butter > 4 tbsp mayonnaise; 1 tsp chilli powder; 1 tbsp lime juice; 60 g cotija < top
# grilled whole
carne asada: beef steak; 2 tsp ground cumin; 3 tbsp lime juice
# riced
cauliflower rice$: fennel > cauliflower
# eggs on yoghurt
turkish egg, cilbir: 1 tsp paprika
# crisp stir-fry
crispy chilli @steak$, crispy chilli @poultry$, crispy chilli @tofu$: red pepper; plum sauce > sweet chilli sauce; 1 chilli
salt and pepper @tofu: green pepper; plum sauce > 1 tsp black pepper; 1 chilli
`;
