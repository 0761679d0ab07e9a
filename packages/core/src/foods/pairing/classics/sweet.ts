export const SWEET = `
# filled cake
victoria sponge, victoria sandwich: marmalade > strawberry jam
# loaf cake, eggless cake
honey cake: 120 g honey; 90 g sugar; 1 tsp cinnamon
pumpkin bread, pumpkin loaf, pumpkin cake: parsnips > 250 g pumpkin puree; 2 tsp mixed spice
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
eton mess: 400 g strawberries; 4 meringue nests, crushed; 1 tbsp sugar | + Top with the meringue nests just before serving.
cranachan: raspberries; 50 g toasted oats < top; sugar > 3 tbsp honey
# baked cheesecake
new york cheesecake, cheesecake + baked: 2 tsp vanilla extract
# fried paste
churro: cinnamon
# microwave sponge
mug brownie, brownie + microwave: marmalade > 2 tbsp cocoa
# meringue pie
meringue pie, meringue tart: lemon juice
# syrup tart
treacle tart: maple syrup > golden syrup
# syrup pastry
baklava: pumpkin seeds > walnuts; cinnamon
# choux
profiterole, eclair, cream puff, choux bun: white chocolate > dark chocolate, melted
# sweet tart
chocolate tart, ganache tart: white chocolate > dark chocolate, chopped
# caramel bars
millionaire shortbread, caramel shortbread, caramel slice: white chocolate > milk chocolate, melted
# egg white biscuits
macaroon: ground hazelnuts > desiccated coconut
amaretti: ground hazelnuts > ground almonds
# cereal bars
krispie, crispy treat: bran flakes > puffed rice cereal
cornflake cake, crispy cake: bran flakes > 100 g cornflakes; marshmallows > 200 g milk chocolate
# truffles
truffle$ + chocolate: white chocolate > dark chocolate, chopped; icing sugar > cocoa
# molten cake
chocolate fondant, lava cake, cake + molten: white chocolate > dark chocolate, chopped
# flourless cake
polenta cake: 150 g ground almonds; 110 g fine polenta < almonds
# rolled sponge
swiss roll, jelly roll: marmalade > raspberry jam
# frosted cake
!red velvet: poppy seeds > 2 tbsp cocoa; 2 tsp red food colouring < buttermilk
# fruit cake
fruit cake, fruitcake, christmas cake, dundee cake, bara brith, barmbrack: prunes > mixed dried fruit; mixed spice
# steamed sponge
syrup sponge, treacle sponge, steamed pudding, sponge pudding: marmalade > golden syrup
# saucing pudding
!self saucing: malt powder > cocoa
# small tarts
jam tart: marmalade > raspberry jam
mince pie$: marmalade > sweet mincemeat
# custard tart
custard tart, custard pie, milk tart: nutmeg
`;
