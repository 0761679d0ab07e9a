export const BAKED = `
# crumbed bake
@poultry parmesan$, @poultry parmigiana, @poultry parm, @poultry parma: 40 g parmesan, grated
# layered vegetables
moussaka: lamb mince; aubergine; marjoram > 1 tsp cinnamon
parmigiana, @roastingVegetable parmesan$: aubergine; 1 tsp oregano; 50 g parmesan, grated < mozzarella
# stuffed
!stuffed pepper, !stuffed bell pepper: marrow > 4 red peppers, halved and deseeded
!stuffed aubergine, imam bayildi: marrow > 2 aubergines, halved and hollowed
!stuffed courgette, courgette boat: marrow > 4 courgettes, halved and hollowed
!stuffed tomato: marrow > 6 beef tomatoes, hollowed
# topped pie
shepherd pie: lamb mince; 200 g carrots, diced
cottage pie, cumberland pie: beef mince; 200 g carrots, diced
fish pie, fisherman pie: cod; peas
# pie
steak and kidney pie: stewing beef; fennel > 200 g kidney, trimmed and diced
pot pie: chicken; fennel > 200 g carrots, diced; 120 g peas
pie + ale, pie + guinness: stewing beef; mushrooms; stock > ale
# parcels
jamaican patty, jamaican @mince patty: beef mince; 1 tbsp curry powder; 1 tsp thyme
empanada: beef mince; 2 tsp ground cumin; 1 tsp paprika
pasty: beef mince; 200 g potatoes, finely diced; allspice > 1 tsp black pepper
# filo parcels, parcels
samosa: potatoes; 100 g peas; 2 tsp garam masala
# crisp rolls
spring roll, egg roll, lumpia: 250 g cabbage; 150 g carrots, grated
# pastry roll
sausage roll: sausage meat; sage
# filo pie
spanakopita, borek, pie + @greens: spinach; feta; dill
# savoury tart
quiche lorraine: 200 g bacon; -salt
quiche + onion: fennel > onions
# baked batter
toad in the hole: sausages
# gratin
tartiflette: potatoes; 150 g bacon, chopped < celeriac; cheese > 250 g reblochon, sliced; -salt
dauphinoise, scalloped potato: potatoes
boulangere: potatoes; cream > 450 ml stock; -milk; cheese > 30 g butter
# sticky bake
buffalo wing, wing + buffalo, hot wing: chicken wings; treacle > 5 tbsp hot sauce; 40 g butter, melted < treacle
# ribs
rib$, spare rib, sparerib: pork ribs; treacle > barbecue sauce
# slow roast
pulled pork: pork shoulder; 1 tbsp smoked paprika; 150 g barbecue sauce | + Stir in the barbecue sauce.
carnita: pork shoulder; 2 tsp ground cumin; water > orange juice
pot roast: brisket; allspice > 2 tsp thyme; 400 g carrots, in large chunks
kleftiko: lamb shoulder; allspice > 2 tsp oregano; 3 tbsp lemon juice
# slow cooker joint
!slow cooker + pulled, !crockpot + pulled: pork shoulder; 1 tbsp smoked paprika; 150 g barbecue sauce | + Stir in the barbecue sauce.
# oven chips
patata brava: potatoes, cubed; smoked paprika; 200 g spicy tomato sauce, warmed | + Spoon the spicy tomato sauce over the top.
# loaded
nacho: tinned black beans; 2 tbsp jalapenos < cheese
# pizza
margherita: 10 g basil < top
# baked bread
garlic bread: 2 tbsp parsley; 4 cloves garlic, crushed
# batter bread
beer bread: semolina > 170 g wholemeal flour; milk > beer
cornbread, corn bread: semolina > cornmeal
# flatbread
flour tortilla$: 3 tbsp vegetable oil
naan: water > 200 g plain yoghurt
chapati, roti, paratha: flour > wholemeal flour; -baking powder; water > 170 ml water
# yeast slab
focaccia: rosemary
# sweet dough
cinnamon roll, cinnamon bun, cinnamon swirl: 1 tbsp cinnamon
chelsea bun: mixed spice; 150 g currants
# yeast rolls
hot cross bun, teacake: caraway > 2 tsp mixed spice; 150 g currants; 70 g sugar
# pastry parcel
wellington: beef fillet; mushrooms
# crisp roast
roast potato$, roastie: potatoes
# crackling roast
!crackling, porchetta, roast pork belly, crispy pork belly: boar > pork belly
# nut loaf
nut roast, nut loaf: pumpkin seeds > mixed nuts; mushrooms; 2 tsp thyme
# custard-topped mince
bobotie: beef mince; 2 tbsp curry powder; 60 g raisins < breadcrumbs; 3 tbsp mango chutney < breadcrumbs
# leaf rolls
cabbage roll, !stuffed cabbage, golabki, sarma, holubtsi: pork mince; paprika
# boiled dough
bagel, simit: caraway > 2 tbsp sesame seeds
pretzel: caraway > 2 tsp poppy seeds
# filled flatbread
aloo paratha, paratha + potato, aloo kulcha: potatoes; 2 tsp garam masala
# coiled flatbread
spring onion pancake, scallion pancake, cong you bing: chervil > 6 spring onions, finely sliced
# griddle cakes
arepa: semolina > masarepa
# filled caps
!stuffed mushroom: fennel > 8 large flat mushrooms, stalks removed; parsley
# yeast loaf
wholemeal loaf, wholemeal bread, whole wheat bread, brown bread: flour > wholemeal bread flour; water > 350 ml warm water
`;
