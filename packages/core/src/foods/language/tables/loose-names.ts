import { wordSet, wordTable } from "../../word-set";

/**
 * On the left, what a step may call a listed food whose name holds a word on the right. This is
 * looser than what serves for shopping: no one who needs cheese is content with mascarpone.
 */
export const PARTICULARS = wordTable(`
sausage: kielbasa andouille chorizo bratwurst brat merguez linguica chipolata frankfurter banger salami pepperoni kransky boerewors link
cheese: mascarpone ricotta paneer halloumi quark queso cotija burrata velveeta chevre boursin parm grana reggiano romano
wine: marsala madeira port sherry vermouth shaoxing mirin sake prosecco champagne cava chardonnay sauvignon pinot merlot riesling cabernet rioja chianti burgundy
beer: ale stout lager porter guinness pilsner ipa
whiskey, whisky: bourbon rye scotch
liqueur: cointreau marnier curacao sec amaretto kahlua bailey schnapps limoncello
soda: cola coke sprite seltzer tonic ale lemonade
steak, beef: skirt flank ribeye sirloin chuck round brisket rump hanger tip strip porterhouse mignon tenderloin shin oxtail rib hamburger silverside topside picanha
pork: guanciale pancetta lardon sausage butt shoulder belly sparerib rib loin tenderloin hock gammon ham
hamburger, mince: ground minced
lamb: mutton hogget shank
chicken: thigh drumstick drumette wing breast tender hen fryer broiler
ham: canadian prosciutto serrano gammon speck jamon pancetta
fish: salmon cod tuna trout haddock halibut snapper bass tilapia mahi sole mackerel sardine hake pollock bream flounder grouper barramundi catfish
seaweed: nori gim kombu wakame kelp
chili paste, chilli paste: gochujang harissa sambal doubanjiang
margarine, butter: oleo ghee margarine
roll, bun: roll bun bap
chop, cutlet: chop cutlet
joint, roast: shoulder leg brisket topside silverside loin
shrimp, prawn, scampi: shrimp prawn scampi langoustine
chili, chilli, chile, pepper: jalapeno serrano habanero poblano ancho guajillo chipotle bonnet fresno anaheim pasilla arbol shishito capsicum pepperoncini pimento
mushroom: porcini shiitake cremini portobello chanterelle morel enoki maitake button bella
potato: russet yukon piper fingerling spud yam kumara
squash, pumpkin: butternut kabocha acorn delicata zucchini courgette pumpkin squash
cabbage: napa savoy choy coleslaw slaw wombok
lettuce: romaine iceberg gem cos mesclun greens
apple: smith honeycrisp bramley gala fuji braeburn
orange: clementine mandarin satsuma tangerine
tomato: passata marzano roma rotel marinara
bean: cannellini borlotti pinto garbanzo haricot fava edamame
lentil: dal dhal daal
nut: peanut almond cashew pecan walnut pistachio hazelnut macadamia chestnut
berry: strawberry raspberry blueberry blackberry cranberry currant
tomato sauce, pasta sauce: marinara passata
noodle, pasta, macaroni: cavatappi penne rigatoni fusilli farfalle ziti shell linguine fettuccine tagliatelle pappardelle orecchiette ramen udon soba vermicelli orzo ditalini bucatini tortellini ravioli gnocchi rotini elbow
rice: basmati arborio carnaroli bomba jasmine
bread: loaf toast sourdough challah baguette ciabatta focaccia brioche pita naan
cracker: saltine ritz graham matzo
cereal: krispie cheerio chex cornflake
candy: kiss sprinkle toffee peppermint butterscotch
coffee: espresso
tea: matcha chai rooibos earl sencha
cream: creme crema topping whip
oil: evoo spray shortening ghee
mustard: dijon
vinegar: balsamic
hot sauce: tabasco sriracha redhot frank cholula buffalo
jam, jelly: preserve conserve marmalade jam jelly
stock, broth: consomme bouillon oxo dashi
yogurt, yoghurt: skyr labneh kefir curd
sour cream: crema fraiche smetana
salsa: pico
toffee: dulce caramel
parmesan: grana pecorino
bean: vanilla
bird: chicken turkey duck goose poussin pheasant partridge quail fowl hen
fillet, fish, steak: salmon cod tuna trout haddock halibut snapper bass tilapia swordfish mackerel hake pollock bream
crumb, breadcrumb: panko breadcrumb crumb
peel, zest, rind, juice, citrus: lemon lime orange grapefruit
`);

/** On the left, a word that is never short for a name that holds a word on the right. */
export const NEVER_SHORT_FOR = wordTable(`
butter: peanut almond cashew nut apple cocoa bean lettuce
cream: tartar
`);

/** A name with one of these is only flavoured with the meat or fish in it: chicken stock. */
export const FLAVOURED = wordSet("stock broth bouillon cube sauce paste seasoning fat soup gravy");

/** Each of these rules out the others: pork ribs are no beef, though "ribs" alone may be. */
export const ANIMALS = wordSet("beef pork lamb veal venison chicken turkey duck bacon");

/** What a food comes packed in: "chipotles in adobo" come with their adobo sauce. */
export const PACKING = wordSet("sauce juice brine syrup oil");

/** Any food of its shelf may be in one of these: mixed nuts. */
export const MIXTURES = wordSet("mixed assorted bouquet herbe");

/** On the left, a word that takes in several lines at once. On the right, their foods or shelves. */
export const COLLECTIVES: [words: string, foods: string][] = [
  ["season", "salt, pepper"],
  [
    "spice seasoning",
    "@spice, oregano, bay leaf, mixed herb, italian seasoning, herbes de provence",
  ],
  ["vegetable", "@vegetable"],
  ["meat", "@meat"],
  ["seafood fish", "@seafood"],
  ["fruit", "@fruit"],
  ["herb", "@herb"],
  ["white", "egg"],
  ["pulse legume", "@pulse"],
  ["leaf greens", "@leaf"],
];

export const TAKE_IN_DRIED_HERBS = wordSet("spice seasoning");
