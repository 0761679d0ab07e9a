export const COLD = `
# salad
smashed cucumber: 600 g cucumber, smashed and chopped; oil > 1 tbsp sesame oil; salt > 1 1/2 tbsp soy sauce; 2 cloves garlic, crushed < vinegar
som tam, papaya salad: radishes > 400 g green papaya, shredded; tomatoes; oil > 2 tbsp fish sauce; vinegar > 3 tbsp lime juice; salt > 1 tbsp sugar; 1 chilli < vinegar
shopska: tomatoes; cucumber; 120 g feta < top
greek salad, horiatiki: 400 g tomatoes; cucumber; 150 g feta; 80 g olives < radishes; 1 tsp oregano
green salad, garden salad, side salad: lettuce; cucumber
caprese: 500 g tomatoes; fennel > 250 g mozzarella; 15 g basil < top
panzanella: 600 g tomatoes; fennel > 200 g stale bread, torn; 15 g basil < radishes; 5 tbsp olive oil
fattoush: tomatoes; cucumber; 2 toasted pitas, broken < top; 2 tsp sumac; vinegar > 2 tbsp lemon juice
pico de gallo, salsa$: 400 g tomatoes, finely diced; fennel > 1 small red onion, finely diced; 2 tbsp coriander; 1 chilli; vinegar > 2 tbsp lime juice; 1 tsp olive oil
kachumber, shirazi, israeli salad: tomatoes; cucumber; 1 small red onion, chopped < radishes; vinegar > 2 tbsp lemon juice
# slaw
tuna salad, tuna mayo: kohlrabi > 300 g tinned tuna, drained; celery
coleslaw: cabbage; carrots, grated
caesar salad, salad + caesar: romaine, torn; 80 g croutons < top; 40 g parmesan, grated; 3 anchovies, mashed; 1 clove garlic, crushed
waldorf: kohlrabi > 300 g apples, diced; celery; 60 g walnuts
# composed salad
nicoise: 240 g tinned tuna, drained < lettuce; green beans; tomatoes; 60 g olives < lettuce
cobb salad: 250 g cooked chicken < lettuce; -mangetout; tomatoes; 1 avocado; 80 g blue cheese < top
# grain salad
tabbouleh: 100 g bulgur; 300 g tomatoes; 100 g parsley, chopped; 20 g mint, chopped
# dip
mackerel pate, mackerel dip: pilchards > smoked mackerel, skinned
guacamole: broad beans > 3 ripe avocados; lemon juice > lime juice; oil > 2 tbsp chopped coriander
# blended dip
hummus, houmous: tinned chickpeas; 3 tbsp tahini; 1/2 tsp ground cumin
# stirred dip
tzatziki, cacik: cucumber; dill; 1 clove garlic, crushed
raita: cucumber; mint; 1/2 tsp ground cumin
# roast dip
baba ganoush, baba ghanoush, moutabal: aubergine; marjoram > 3 tbsp tahini
# blended sauce
pesto$: sorrel > 60 g basil; 40 g pine nuts < salt; 40 g parmesan, grated < salt
chimichurri: sorrel > 60 g parsley; lemon juice > 2 tbsp red wine vinegar; 1/2 tsp chilli flakes
salsa verde: sorrel > 60 g parsley; 2 tbsp capers
tapenade: sorrel > 200 g pitted olives; salt > 1 tbsp capers; 3 tbsp olive oil
vinaigrette, french dressing: sorrel > 2 tsp mustard; lemon juice > 2 tbsp vinegar
# topped toast
bruschetta: tomatoes; basil; 1 clove garlic, crushed
# sandwich
blt: 6 rashers bacon; 40 g lettuce; 1 tomato
club sandwich: chicken; 4 rashers bacon < turkey; 40 g lettuce; 1 tomato
# wrap
wrap + caesar: chicken; romaine; yoghurt > caesar dressing; 20 g parmesan, grated < radishes
# filled eggs
devilled egg, deviled egg: chervil > 2 tsp mustard; 1/2 tsp paprika
# hot drink
hot chocolate, hot cocoa: 3 tbsp cocoa
chai: malt extract > 2 tea bags; 1/2 tsp ground cardamom; 1/2 tsp ground ginger | Take out the tea bags before pouring.
# drink
lemonade: 200 ml lemon juice; 120 g sugar
limeade: 200 ml lime juice; 120 g sugar
# bound salad
coronation @poultry: chicken; 1 tbsp curry powder < mayonnaise; 2 tbsp mango chutney < mayonnaise; radishes > 50 g sultanas
@prawn cocktail: crayfish > cooked prawns; 2 tbsp ketchup < mayonnaise; 1/4 tsp paprika < top
# pulse salad
salad + @lentil: green lentils; tomatoes
# mulled
mulled wine, gluhwein: grape juice > red wine
mulled cider: grape juice > cider
`;
