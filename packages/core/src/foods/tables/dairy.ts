export const DAIRY = `
egg > *hen _/chicken _, duck _
egg => _ yolk/yolk, _ white, _ wash
quail egg, century egg, salted duck egg
milk > *whole _/full fat _/full cream _, semi skim _/2 _/reduced fat _/low fat _/1 _,
  skim _/nonfat _/fat free _, *cow _/dairy _
plant milk/non dairy milk/dairy free milk/plant based milk/vegan milk > soy milk/soya milk, oat milk,
  almond milk, rice milk, cashew milk, hemp milk, hazelnut milk
milk: goat _, sheep _, chocolate _, evaporated _, condensed _/sweetened condensed _,
  powdered _/_ powder/dried _/dry _
buttermilk, kefir, whey, khoya/khoa/mawa, labneh/labne, quark, skyr, fromage frais/fromage blanc
cream > *heavy _/double _/whipping _/heavy whipping _/thickened _, *single _/light _/pouring _/table _,
  cooking _
heavy cream => whipped cream/chantilly cream
sour cream/soured cream, creme fraiche, clotted cream, half and half, crema/mexican crema, smetana
butter > *unsalted _, *salted _, cultured _
butter => brown _/browned _/beurre noisette, clarified _
clarified butter > *ghee
margarine/marg/baking spread, vegan butter/plant butter/dairy free butter/dairy free spread, garlic butter
yogurt/dahi > *plain _/natural _, greek _/greek style _/strained _
cheese > hard _, soft _, blue _, goat _/chevre, mozzarella, feta, monterey jack/jack cheese,
  pepper jack, colby, provolone, fontina, havarti, muenster, raclette, american _, halloumi,
  oaxaca _, cotija, queso fresco, scamorza, reblochon, taleggio, brie, camembert
hard cheese > cheddar/cheddar cheese/tasty cheese, parmesan/parmesan cheese/parmigiano/parmigiano reggiano/parm/parmigiano reggiano cheese,
  grana padano, pecorino/pecorino romano/romano cheese/pecorino cheese/pecorino romano cheese,
  gruyere/gruyere cheese, emmental/emmenthal/emmentaler/swiss cheese, comte, gouda/gouda cheese,
  edam, manchego/manchego cheese, asiago/asiago cheese, red leicester, double gloucester,
  wensleydale, jarlsberg, kefalotyri
blue cheese > stilton/stilton cheese, gorgonzola/gorgonzola cheese, roquefort/roquefort cheese,
  dolcelatte, danish blue
soft cheese > *cream cheese/philadelphia
mozzarella > buffalo _, bocconcini, fior di latte
cheese: ricotta/ricotta _, mascarpone/mascarpone _, cottage _, paneer/paneer _/panir, burrata/burrata _,
  ricotta salata
parmesan => _ rind
ice cream/gelato > vanilla _, chocolate _, strawberry _
sorbet, frozen yogurt, custard/creme anglaise
tofu/bean curd > *firm _/extra firm _, silken _/soft _
tempeh, seitan, quorn, tofu puff, yuba/tofu skin, textured vegetable protein/tvp/soy mince/soya mince
`;
