import { findFoods } from "../mentions";
import { wordsOf } from "../words";
import { namedDish } from "./dishes";

/** Dishes whose names do not say what is in them, and the foods without which they are another dish. */
const CLASSICS = `
carbonara: pancetta, eggs, parmesan
bolognese: beef mince, tinned tomatoes, carrot
amatriciana: pancetta, tinned tomatoes, pecorino
arrabbiata: tinned tomatoes, chilli flakes
puttanesca: tinned tomatoes, olives, capers, anchovies
alla norma: aubergine, tinned tomatoes
alfredo: butter, cream, parmesan
aglio e olio: garlic, olive oil, chilli flakes
cacio e pepe: pecorino, black pepper
vongole: clams, white wine, parsley
macaroni cheese/mac and cheese/mac n cheese: macaroni, cheddar
minestrone: cannellini beans, tinned tomatoes, carrot, celery
ribollita: cannellini beans, kale, bread
caprese: tomatoes, mozzarella, basil
margherita: mozzarella, basil
panzanella: tomatoes, bread, basil
parmigiana: aubergine, tinned tomatoes, mozzarella
caponata: aubergine, celery, olives, capers
cacciatore: chicken, tinned tomatoes, olives
piccata: chicken, lemon, capers
tiramisu: mascarpone, coffee, cocoa
ratatouille: aubergine, courgette, red pepper, tinned tomatoes
bourguignon: beef, red wine, mushrooms, bacon
coq au vin: chicken, red wine, mushrooms, bacon
cassoulet: sausages, haricot beans
nicoise: tuna, green beans, eggs, olives
quiche lorraine: bacon, eggs
dauphinoise: potatoes, cream
onion soup: onions, beef stock, bread, gruyere
enchilada: chicken, tortillas, tinned tomatoes, cheddar
tagine: ground cumin, cinnamon, dried apricots
vichyssoise: leeks, potatoes, cream
croque monsieur: ham, bread, gruyere
paella: prawns, paella rice, saffron, red pepper
gazpacho: tomatoes, cucumber, red pepper
spanish omelette/spanish tortilla/tortilla espanola: potatoes, eggs
goulash: beef, paprika, red pepper
paprikash: chicken, paprika, sour cream
stroganoff: beef, mushrooms, sour cream
borscht: beetroot, cabbage
rosti/latke/hash brown: potatoes
greek salad: tomatoes, cucumber, feta, olives
lasagne: beef mince, lasagne sheets
moussaka: lamb mince, aubergine
tzatziki: yoghurt, cucumber
souvlaki: pork, lemon, oregano
shepherd pie: lamb mince, carrots
cottage pie: beef mince, carrots
irish stew: lamb, potatoes, carrots
toad in the hole: sausages
colcannon: potatoes, cabbage
bubble and squeak: potatoes, cabbage
cullen skink: smoked haddock
kedgeree: smoked haddock, eggs, curry powder
eton mess: strawberries, meringue nests
victoria sponge: jam
sticky toffee pudding: dates, brown sugar
gingerbread/parkin: ground ginger, black treacle
coleslaw: cabbage, carrot, mayonnaise
caesar salad: romaine, parmesan, croutons
waldorf: apple, celery, walnuts, mayonnaise
blt: bacon, lettuce, tomato
jambalaya: chicken, smoked sausage, green pepper
gumbo: chicken, smoked sausage, okra
chilli$/chilli con carne: beef mince, tinned kidney beans, tinned tomatoes, chilli powder, ground cumin
guacamole: avocados, lime juice
pico de gallo: tomatoes, onion, coriander, lime juice
fajita: chicken, peppers
huevo ranchero: eggs, tinned tomatoes, tortillas
hummus: tinned chickpeas, tahini
baba ganoush: aubergine, tahini
falafel: tinned chickpeas, cumin, parsley
tabbouleh: bulgur, parsley, tomatoes, mint
fattoush: tomatoes, cucumber, pita, sumac
shakshuka: eggs, tinned tomatoes, red pepper, cumin
menemen: eggs, tomatoes, green pepper
mujadara: lentils, rice, onions
kofta/kofte: lamb mince, cumin
harira: lentils, tinned chickpeas, tinned tomatoes
jollof: rice, tinned tomatoes, red pepper, chilli
korma: cream, ground almonds
tikka masala/butter chicken/makhani: chicken, cream, garam masala
rogan josh: lamb, yoghurt
vindaloo: pork, vinegar, chilli powder
jalfrezi: chicken, green pepper, green chilli
saag/palak: spinach
aloo: potatoes
gobi: cauliflower
chana/chole: tinned chickpeas
rajma: tinned kidney beans
tandoori/tikka$: yoghurt, garam masala
jerk: jerk seasoning
keema: lamb mince, peas, garam masala
raita: yoghurt, cucumber
lassi: yoghurt
pad thai: prawns, rice noodles, eggs, bean sprouts, tamarind paste, fish sauce, sugar
pad see ew: chicken, rice noodles, eggs, broccoli
pad kra pao: pork mince, thai basil, chilli, fish sauce
thai curry: curry paste, coconut milk
green curry: green curry paste, coconut milk
red curry: red curry paste, coconut milk
massaman: beef, massaman curry paste, coconut milk, potatoes
tom yum: prawns, lemongrass, lime juice, fish sauce
tom kha: chicken, coconut milk, lemongrass, lime juice
pho: beef, rice noodles, star anise, fish sauce
laksa: prawns, laksa paste, coconut milk, rice noodles
rendang: beef, coconut milk, lemongrass
nasi goreng: eggs, kecap manis
satay: chicken, peanut butter
adobo$: chicken, soy sauce, vinegar
chow mein/lo mein: egg noodles, bean sprouts
kung pao: chicken, peanuts, dried chillies
mapo tofu: pork mince, tofu, chilli bean paste
sweet and sour: vinegar, sugar, pineapple
teriyaki: soy sauce, mirin, sugar
okonomiyaki: cabbage
bulgogi: beef, soy sauce, sesame oil
bibimbap: rice, eggs, spinach, gochujang
japchae: glass noodles, spinach, carrot, sesame oil
`;

/** Words that season a dish without changing how it is built. */
const STYLES = `
moroccan/tunisian: ground cumin, cinnamon
lebanese/turkish/persian: ground cumin, parsley
greek/mediterranean: oregano, lemon
italian/tuscan: italian seasoning
spanish/smoky: smoked paprika
french/provencal: thyme
mexican/tex mex/southwest: ground cumin, chilli powder
cajun/creole: cajun seasoning
jamaican/caribbean: jerk seasoning
indian/curried: garam masala
thai/vietnamese: fish sauce, lime
chinese/asian/japanese: soy sauce, ginger
korean: gochujang, sesame oil
spicy/fiery: chilli flakes
herby/herbed/herb: parsley
cheesy: cheddar
bbq/barbecue: barbecue sauce
`;

type Row = { phrases: string[]; foods: string[] };

const rowsOf = (table: string): Row[] =>
  table
    .trim()
    .split("\n")
    .map((row) => {
      const [names = "", foods = ""] = row.split(": ");
      // A name that ends in "$" must end the title: beef chilli, not chilli beef.
      const phrases = names
        .split("/")
        .map((name) => ` ${wordsOf(name).join(" ")} ${name.endsWith("$") ? "$" : ""}`);
      return { phrases, foods: foods.split(", ") };
    });

const foodsCalledFor = (table: string): ((title: string) => string[]) => {
  let rows: Row[] | undefined;
  return (title) => {
    rows ??= rowsOf(table);
    // A food may stand inside a name: "green chicken curry".
    const bare = findFoods(title).reduceRight(
      (text, { start, end }) => text.slice(0, start) + text.slice(end),
      title,
    );
    const said = ` ${wordsOf(title).join(" ")} $ ${wordsOf(bare).join(" ")} `;
    const named = rows.filter(({ phrases }) => phrases.some((phrase) => said.includes(phrase)));
    return [...new Set(named.flatMap(({ foods }) => foods))];
  };
};

/** What the classic dishes in a title are made with. */
export const classicFoods = foodsCalledFor(CLASSICS);

const foodsOfStyle = foodsCalledFor(STYLES);

/** What a title's style is seasoned with. A word of a name is no style: French toast, Greek yoghurt. */
export const styleFoods = (title: string): string[] => {
  const named = [
    ...(namedDish(title)?.words ?? []),
    ...findFoods(title).flatMap(({ name }) => wordsOf(name)),
  ];
  return foodsOfStyle(
    wordsOf(title)
      .filter((word) => !named.includes(word))
      .join(" "),
  );
};
