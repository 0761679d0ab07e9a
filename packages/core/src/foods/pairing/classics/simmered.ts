export const SIMMERED = `
# blended soup
soup + cream, soup + creamy, bisque, veloute: 100 ml cream | + Stir in the cream.
leek and potato soup, potato and leek soup, potato leek soup, leek potato soup: 400 g leeks; 400 g potatoes; 1 l vegetable stock
vichyssoise: 400 g leeks; 350 g potatoes; 150 ml cream | + Stir in the cream and chill for 3 hours.
# chunky soup
pasta e ceci: tinned chickpeas; turnips > 200 g tinned tomatoes; 1 tsp rosemary; 180 g macaroni | + Add the macaroni and simmer for 10 minutes more.
caldo verde: 150 g chorizo; turnips > 600 g potatoes; 200 g kale
zuppa toscana: sausage meat; turnips > 500 g potatoes; 150 g kale; 150 ml cream
fasolada: tinned cannellini beans; carrots; 150 g celery; 3 tbsp tomato paste
minestrone: tinned cannellini beans; carrots; 400 g tinned tomatoes; 100 g celery; 80 g macaroni | + Add the macaroni and simmer for 10 minutes more.
pasta e fagioli, pasta fagioli: tinned cannellini beans; 150 g carrots; 400 g tinned tomatoes; 150 g macaroni | + Add the macaroni and simmer for 10 minutes more.
ribollita: tinned cannellini beans; carrots; 200 g kale; 150 g bread, torn < stock
borscht: 500 g beetroot; 250 g cabbage; 200 g potatoes; 2 tbsp vinegar; 1.4 l vegetable stock
scotch broth: lamb; carrots; 80 g pearl barley
tortilla soup: chicken; turnips > 400 g tinned tomatoes; 2 tsp ground cumin; 1 tsp chilli powder; 80 g tortilla chips < top
cock a leekie: chicken; leeks
pozole: pork; turnips > 400 g tinned hominy, drained; 2 tsp chilli powder; 1 tsp oregano
# pulse soup
harira: red lentils; turnips > 400 g tinned tomatoes; 240 g tinned chickpeas; 3 tsp ras el hanout
mulligatawny: red lentils; carrots; 1 tbsp curry powder; 1 apple
# chowder
clam chowder: haddock > 300 g tinned clams, drained; 100 g bacon
cullen skink: smoked haddock; -salt
# browned soup
onion soup: fennel > onions; beef stock; cheese > gruyere
# cold soup
gazpacho: ripe tomatoes; 200 g cucumber; 150 g red pepper
salmorejo: ripe tomatoes; 100 g bread < salt
# broth
egg drop soup: 3 eggs, beaten | + Bring back to a simmer, pour in the eggs in a thin stream and cook for 1 minute.
soup + miso: 200 g tofu, cubed; soy sauce > 4 tbsp miso; stock > dashi
hot and sour soup: mushrooms; 200 g tofu < enoki; 3 tbsp rice vinegar; 1/2 tsp white pepper
tom yum: 300 g prawns < enoki; mushrooms; 2 stalks lemongrass < stock; 2 chillies < stock; 3 tbsp lime juice; soy sauce > 2 tbsp fish sauce
jjigae, kimchi stew: enoki > 300 g kimchi; 300 g tofu < enoki; 1 tbsp gochujang < stock; 3 cloves garlic, chopped < stock | Simmer the kimchi for 20 minutes.
wonton soup: enoki > 20 frozen wontons; 150 g bok choy < enoki | Simmer the wontons for 8 minutes, until cooked through.
# noodle soup
pho: beef steak; choy sum > bean sprouts; rice noodles; 2 star anise; 20 g ginger; soy sauce > fish sauce
laksa: prawns; choy sum > bean sprouts; rice noodles; garlic > 4 tbsp laksa paste; soy sauce > 400 ml coconut milk; 900 ml vegetable stock
tom kha: chicken; mushrooms; -noodles; garlic > 2 stalks lemongrass; soy sauce > 400 ml coconut milk; 500 ml vegetable stock; 2 tbsp fish sauce; 2 tbsp lime juice
ramen: chicken; bok choy; ramen noodles; 1 tbsp grated ginger
# stew
nikujaga: beef; 500 g potatoes; 200 g carrots; flour > 2 tbsp sugar; salt > 4 tbsp soy sauce
bigos: pork; swede > 500 g sauerkraut; 200 g smoked sausage; -salt
japanese curry, japanese @poultry curry: chicken thighs; 300 g potatoes; 200 g carrots; 2 tbsp curry powder; 3 tbsp plain flour; 650 ml stock; salt > 1 tbsp soy sauce
chilli$ + white: chicken; fennel > 2 green chillies; 480 g tinned cannellini beans; 2 tsp ground cumin
bourguignon: beef; swede > 250 g mushrooms; 120 g bacon, chopped; stock > 600 ml red wine
coq au vin: chicken thighs; mushrooms; 120 g bacon, chopped; stock > 500 ml red wine
irish stew, lancashire hotpot, scouse: lamb; 500 g potatoes; 250 g carrots
goulash: beef; swede > 300 g red pepper; flour > 2 tbsp paprika; 2 tbsp tomato paste
paprikash: chicken thighs; red pepper; 2 tbsp paprika; 150 ml sour cream | + Take off the heat and stir in the sour cream.
fricassee, blanquette: chicken thighs; mushrooms; 100 ml cream | + Stir in the cream.
carbonnade: beef; swede > 300 g carrots; stock > 600 ml ale
gumbo: chicken thighs; okra; 200 g smoked sausage; 1 tbsp cajun seasoning; 4 tbsp plain flour; 900 ml stock
ratatouille: 400 g aubergine; 350 g courgettes; 200 g red pepper; 1 tsp thyme; -water
caponata: 600 g aubergine; 100 g celery; 60 g olives; 2 tbsp capers; water > 2 tbsp vinegar
bouillabaisse, cioppino: cod; fennel; 200 g prawns
moqueca: cod; red pepper; water > 300 ml coconut milk; 2 tbsp lime juice
# braise, stew
cacciatore, chasseur: chicken thighs; red pepper; 1 tsp oregano; 60 g olives
tagine: lamb; carrots; 1 tbsp ras el hanout; 80 g dried apricots
cassoulet: sausages; fennel > 150 g carrots; 480 g tinned haricot beans; 1 tsp thyme
osso buco: 4 veal shanks; carrots; 1 tsp thyme; stock > white wine
stifado: beef; fennel > 400 g shallots; 1/2 tsp cinnamon; stock > red wine
ropa vieja, birria, barbacoa: beef; red pepper; 2 tsp ground cumin; 2 tsp smoked paprika | + Shred the meat into the sauce.
tinga: boneless chicken thighs; marjoram > 2 tbsp chipotle paste | + Shred the meat into the sauce.
feijoada: pork; fennel > 200 g smoked sausage; 480 g tinned black beans; 2 bay leaves
peanut stew, mafe: chicken thighs; sweet potatoes; 100 g peanut butter; 1/2 tsp chilli flakes
doro wat: chicken thighs; marjoram > 2 tbsp berbere; 3 onions, chopped
# soy braise
adobo$: chicken thighs; sugar > 6 tbsp vinegar; allspice > 3 bay leaves; 1 tsp peppercorns
red braised @stewingMeat, red braised @poultry, hong shao rou, soy sauce @poultry: pork belly; allspice > 2 star anise; 20 g ginger
# simmered mince, stew
chilli$, chilli con carne, chilli sin carne: beef mince; 400 g tinned kidney beans, drained; 2 tsp chilli powder; 2 tsp ground cumin
keema: lamb mince; 150 g peas < stock; 1 tbsp garam masala
picadillo: beef mince; 2 tsp ground cumin; 60 g olives; 40 g raisins
sloppy joe: beef mince; 2 tsp paprika; stock > 4 tbsp ketchup; 4 burger buns | + Serve in the buns.
ragu$, bolognese sauce: beef mince; 150 g carrots; 1 tsp oregano
# simmered beans
gigante: tinned butter beans; 2 tsp oregano; water > 400 g tinned tomatoes
refried bean, frijole: tinned pinto beans; 1 tsp ground cumin | + Mash until creamy.
baked bean$: tinned haricot beans; 1 tsp smoked paprika; water > 350 g passata; 1 tbsp brown sugar
ful medame: tinned broad beans; 1 tsp ground cumin; 2 tbsp lemon juice
# curry
matar paneer, mattar paneer, mutter paneer: 300 g paneer; 250 g peas < water; curry powder > 1 tbsp garam masala
curry goat, curried goat: goat; 2 tsp thyme; 1 chilli
korma, pasanda: chicken; curry powder > 1 tbsp garam masala; tomatoes > 200 ml cream; 50 g ground almonds
tikka masala, makhani: chicken; curry powder > garam masala; water > 150 ml cream
butter chicken, butter masala, butter paneer: chicken; oil > 50 g butter; curry powder > garam masala; water > 150 ml cream
rogan josh: lamb; curry powder > garam masala; 2 tsp paprika
vindaloo: pork; 4 tbsp vinegar; 2 tsp chilli powder
madras: chicken; 2 tsp chilli powder
jalfrezi, balti, karahi: chicken; 250 g green pepper; 2 green chillies
chana masala, chole: 480 g tinned chickpeas, drained; curry powder > 4 tsp garam masala
rajma: 480 g tinned kidney beans, drained; curry powder > 4 tsp garam masala
saag, palak, saag paneer, palak paneer: 300 g paneer; tomatoes > 500 g spinach, finely chopped; curry powder > 1 tbsp garam masala; water > 150 ml cream
# coconut curry, curry
green curry, green @poultry curry, green @prawn curry, green @tofu curry, green thai curry, curry + thai green: chicken; curry powder > 3 tbsp green curry paste; salt > 1 tbsp fish sauce; green beans
red curry, curry + thai, panang: chicken; curry powder > 3 tbsp red curry paste; salt > 1 tbsp fish sauce; red pepper
massaman: beef; curry powder > 4 tbsp massaman curry paste; 400 g potatoes | + Add the potatoes, cover and simmer for 20 minutes, until tender.
rendang: beef; 2 stalks lemongrass; 3 chillies; 40 g desiccated coconut < water
# dry curry
aloo gobi: potatoes; 400 g cauliflower
saag aloo, aloo palak: potatoes; 250 g spinach
aloo matar: potatoes; 200 g peas
bombay potato, bombay aloo, jeera aloo: 700 g potatoes; mangetout > 200 g tomatoes
# dal
dal makhani: brown lentils; 240 g tinned kidney beans; 100 ml cream; 2 tsp garam masala | + Add the cream and simmer gently for 20 minutes, stirring.
# steamed shellfish
vongole: 1 kg clams; shallots > 1/2 tsp chilli flakes; stock > white wine; 2 tbsp parsley < top; 350 g spaghetti | + Meanwhile, boil the spaghetti for 10 minutes. Drain and toss with the clams.
moule, mariniere: mussels; shallots; stock > white wine; 2 tbsp parsley
# mash
mushy pea, pea puree, crushed pea: celeriac > 600 g frozen peas; -milk | Boil the peas for only 5 minutes.
colcannon: potatoes; 250 g cabbage, shredded | + Boil the cabbage for 5 minutes, drain well and stir it in.
champ: potatoes; 6 spring onions, sliced
# white sauce
cheese sauce, mornay sauce: chervil > 120 g cheddar, grated
gravy$: milk > 550 ml stock
# simmered sauce
tomato sauce, marinara sauce, pasta sauce, pizza sauce: 1 tsp oregano
# simmered cakes
tteokbokki, ddeokbokki: hoisin > 3 tbsp gochujang
# butter sauce
bearnaise: tarragon; lemon juice > white wine vinegar
`;
