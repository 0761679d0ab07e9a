export const SWEET = `
# filled cake
victoria sponge, victoria sandwich: marmalade > strawberry jam
# loaf cake, eggless cake
carrot cake: carrots, grated; 2 tsp cinnamon
gingerbread$, parkin, ginger cake: 1 tbsp ground ginger; 3 tbsp black treacle
madeira cake, pound cake: 2 tsp vanilla extract
# sauced sponge
sticky toffee pudding, sticky date pudding: dates
# brownies
blondie: brown sugar; cocoa > 150 g white chocolate, chopped; 200 g plain flour; 2 eggs
# cookies
snickerdoodle: 2 tsp cinnamon
gingersnap, ginger nut, gingerbread man, gingerbread men: 1 tbsp ground ginger
cookie + @oats, biscuit + @oats, anzac: 130 g plain flour; 120 g oats
# fridge cake
rocky road: currants > 100 g mini marshmallows
tiffin: raisins
# rolled sweets
energy ball, energy bite, bliss ball, protein ball: dates; almonds
# crumb pie
key lime pie, lime pie: grapefruit juice > lime juice
# custard pie
pumpkin pie: parsnip puree > pumpkin puree; 2 tsp mixed spice
pecan pie: parsnip puree > 250 g pecans; cream > 200 g golden syrup; 1 tsp vanilla extract; 60 g butter, melted
# almond tart
bakewell tart, frangipane tart: marmalade > raspberry jam
# chilled pie
banoffee pie: bananas
# batter pudding
clafoutis: cherries
# burnt custard
creme brulee, crema catalana: 1 tsp vanilla extract
# layered pudding
tiramisu: grape juice > strong coffee, cooled; figs > 1 tbsp cocoa
# whipped
eton mess: 400 g strawberries; 4 meringue nests, crushed; 1 tbsp sugar | Fold in the meringue nests last, and serve at once.
cranachan: raspberries; 50 g toasted oats < top; sugar > 3 tbsp honey
# baked cheesecake
new york cheesecake, cheesecake + baked: 2 tsp vanilla extract
# fried paste
churro: cinnamon
`;
