import { phraseTable } from "./phrases";

/** Turns of phrase in a step or a line, by what they tell a cook. */
const WORDING = {
  // Doneness
  done: `cooked/cook right? through, cooked all the way through, fully/thoroughly/completely cooked,
    no longer pink, no trace of pink, no pink, juice run clear, fall/falling apart, fall/falling off the bone,
    shred easily, fork tender`,
  notYet: "not, almost, nearly, wont, neednt, doesnt",
  rare: "medium? rare, bloody, still raw, raw in the middle/centre/center, undercooked, undercook",
  pink: "still/slightly/just? a? little? pink/pinkish/rosy/blushing",
  denial:
    "no, not, never, isnt, arent, nothing, without, if, any, lose/lost/loses, gone, dont, avoid, disappear",
  inside:
    "internal, internally, inside, thickest, thermometer, probe, centre/center/middle/core is/read/reach/register",
  reading: "register, read, reach, reached, hit, until, centre, center, core",
  /** A heat that follows one of these is not the meat's as it cooks. */
  otherHeat: "water, dough, syrup, brine, room, warm, turn, rotate",
  gone: "gone, disappear, left, remain",
  middle: "middle, centre, center, inside, rare",
  covered: "cover, covered, lid",
  served: "serve",

  // In and out of the pan
  water: "water",
  unnamedLiquid: "liquid, wet/remaining/other/all ingredient, everything, ice, bain marie",
  toTheBoil: "to a/the? gentle/rolling/low/full? boil/simmer",
  /** It adds no time on the heat. */
  checked: "cook it/them longer, check that",
  outOfTheOven: "from/of the? oven/grill/microwave/fryer",
  onTheHob: "dry roast, pan, skillet, wok, flame, griddle",
  preheated: "preheat",
  baked: "bake, baking, oven",
  ovenSet: `hot/moderate/low/warm/slow/medium/cool oven, highest/hottest/maximum/lowest setting/temperature/heat,
    as hot/high as, broil, broiler, coals, or grill/fry/broil/barbecue, grill/fry it/them? or`,
  aside: "aside",
  pushed: "push, move, slide",
  liftedOut: ` lift/take/scoop it/them? out, on/to/onto a plate, remove to/from/and/with/it/them,
    remove the meat/chicken/beef/pork/lamb/piece`,
  toppedWith: "top/finish/garnish with",
  withItsLeaves: "leaf and all, with/including/and the/its/their? leaf, the leaf",
  sameVessel: "same, the pan/pot/skillet/wok/bowl/saucepan/dish/oven",
  broughtTogether:
    "toss/mix/combine/stir/serve together, combine both/all, alongside, on the side, assemble",
  variation: "replace, swap, substitute, variation",
  alreadyThere:
    "back, shredded, cooked, browned, return, reserved, until, over the, onto the, to the",
  putBack: "return, back, them, the slice/piece/cube/chunk/wedge/half/round/strip",
  soaked: "soak, soaked, soaking",
  risen: "rise, risen, rising, doubled, double, prove, proof, puffy, bubbly",
  whiskedFull: "peak, ribbon, tripled, doubled, triple, thick and pale, pale and thick",
  cutSmall: `slice, sliced, dice, diced, cube, cubed, strip, piece, chunk, bite, chop/chopped the/into, thin, thinly,
    pound, pounded, flatten, cutlet, butterfly`,
  cutFine:
    "grate, grated, shred, shredded, thinly, thin, finely, matchstick, spiralize, spiralized, julienne, mashed, puree",
  jointed: "piece, joint, jointed, quarter, quartered, spatchcock, spatchcocked, cut up",
  shapedThick: "patty, burger, meatball, ball, kofta, kebab, meatloaf, sausage",
  perSide: "a/per/each/both side",
  byThePacket: "packet/pack/package/box/label, al dente",
  onTheHeat: `low/medium/moderate/high/gentle heat/flame, boiling/simmering salted? water, hot oil/pan/skillet/wok/fat,
    coals, on low/high, pressure`,
  offTheHeat: "off/from the? heat",
  elsewhere:
    "meanwhile, separate/another/second/different small/large/frying? pan/saucepan/pot/skillet",
  /** What a step may call the one meat of a dish. */
  theMeat: `meat, bird, patty, burger, meatball, meatloaf, loaf, kofta, kebab, skewer, cutlet, chop, joint, thigh, breast, wing, leg, dumpling, mince`,
  theShapes: "the wedge/chunk/cube/strip/round/baton/chip/floret/ring/finger",
  drained: "drained, colander, slotted, tongs, cooking/pasta water/liquid",
  mixedIn: "add/toss/return the, stir/fold/toss/mix in the",
  keptAside: "return, reserved",
  allOfIt: "everything, it all, all the? ingredient",
  dryPan:
    "dry, non stick, nonstick, no oil/fat, without oil/fat, own fat/juice, dripping, grease, fat",
  iced: "drizzle/spread/pour/spoon it/the? drizzle/icing/frosting/glaze? over/on the cake, ice/frost the cake/cupcake",

  thePieces: "the piece",
  everything: "everything, it all, ingredient, mixture, filling",

  // Lines
  birdCut: "wing, thigh, drumette, wingette, hen, fowl",
  meatProduct:
    "stock, broth, bouillon, consomme, gravy, seasoning, rub, soup, sauce, bun, floss, powder, base, flavor, fat, bone",
  coldCut: "sliced/shredded/shaved turkey/chicken/duck/pork/beef",
  readyMade: "roast chicken/turkey/duck/pork/beef/lamb, no boil/cook, oven ready",
  minced: "minced, ground",
  dried: "dried, dry, soaked, uncooked, raw",
  tinned: "canned, can, tin, jarred, drained",
  quickCooking:
    "fresh, instant, quick, microwave, microwaveable, pouch, ready, parboiled, straight to wok, minute",
  leftOver: "day old, cold, chilled",
  onTheBone: "bone in, on the bone",
  /** Most of it stays in the pot. */
  notEaten: `fry, frying, brine, brining, boiling, crust, curing, pasta water, confit, bath, cure, soaking, poaching,
    blanching, pickling, dredging, coating`,
  deepFat: "deep fry/frying/fried/fryer, cm/inch of? vegetable? oil",
  saltBed: "bed of the? rock/coarse? salt",
  saltedWater: "boil, boiling, brine, rinse, drain, colander, pot of",
  forTheTin: "dusting, rolling, surface, greasing",
  servedBeside: "serve, serving, garnish, topping, optional",
  madeSauce: "sauce, salsa, butterscotch, toffee, chutney, relish",
  savoury:
    "savoury, savory, cheese, cheesy, cheddar, feta, parmesan, salty, spicy, rice cake, corn cake",
  loaf: "meatloaf, loaf, terrine",
  wholeFish: "whole, side",
  churned: "churn, ice cream maker/machine",
  pizzaOven: "pizza/wood/outdoor fired? oven",
  /** The line says what it is for, and needs no step. */
  ownUse:
    "to serve/taste/garnish/finish/decorate/top/dust/drizzle/grease, for the/serving/garnishing/dusting/greasing/frying/cooking/topping/drizzling/brushing/dipping/sprinkling/rolling/coating/decorating/decoration, garnish, as needed",

  // Keeping
  cold: "fridge, refrigerator, refrigerate, refrigerated, chill, chilled, freezer, freeze, frozen, on ice",
  frozen: "freezer, freeze, frozen",
  warmPlace: `room temperature, cupboard, pantry, larder, cellar, counter, countertop, worktop, shelf, windowsill,
    cool/dark/dry/warm/sunny place/spot, unrefrigerated`,
  sealedIn: "jar, bottle, canning, water bath",
  waterBathed:
    "process/processed the? jar? in a? boiling? water bath, water bath canner/canning, shelf stable",
  underOil:
    "under the? olive? oil, cover/covered/submerge/submerged/fill/top completely? with/in the? olive/vegetable? oil, oil over",
  driedOut: "dried, dry, dehydrate, dehydrator, powder, ground, crisp",
  forDays: "fortnight, few/several day/week",
  forMonths: "month, year, winter, indefinitely",
  madeSafe: "pressure can/canner/canning, ferment/fermented/fermenting/fermentation, burp, airlock",
  marinade: "marinade, marinating liquid/juice",
  theRest: "remaining, rest of",
  aShare: "half of? the, some/most/third of the",
  keptBack: "reserve, aside, keep back, divide, save",
  untouched: "fresh/unused/clean marinade, not touched",
  inShell: "in the/their/its shell, whole egg, unpeeled",
  washedUp: `hand, board, surface, counter, countertop, knife, utensil, jar, pan, bowl, tool, sink, lid, bottle,
    crock, equipment, container, grate, cooler, bucket, skillet, blender`,
  it: "it, them",
  likeness: "like, resemble, consistency/texture of",
  leftOut:
    "discard, discarding, remove, removing, trim, trimmed, removed, discarded, poisonous, toxic, never, not, avoid, dont, off",

  /** Named on a card, it has to be made. */
  promisedPart:
    "sauce, gravy, dressing, salsa, dip, compote, glaze, icing, frosting, topping, crust, side of, on top",

  // The text itself
  chatter: `let me know, i/we hope, hope you/this, would you like, if youd like a/me/more/another, feel free to ask,
    bon appetit, happy cooking/baking/eating, enjoy your, i can also/help, as an ai, any other? question`,
  signOff: `enjoy, serve hot/warm/immediately? with/over/alongside/on your choice/favorite/favourite/preferred/desired`,
  placeholder:
    "is/not used in this recipe, not among/in/on the ingredient/list, not listed, todo, tbd, tbc, lorem ipsum, placeholder, insert step/instruction, step/instruction go/goes here, xxx",
  nextBatch: "again, another, next, second, batch, other side",
  again: "third, half, quarter, some of, layer, stretch, fold, turn, dip, baste",
  closing: "serve, serving, enjoy, eat, garnish, store",
  /** No sentence ends on one of these. */
  unfinished:
    "a, an, and, at, for, from, into, is, of, onto, or, the, then, to, until, with, your, about",
  /** Whole, though they also open longer words. */
  wholeWord:
    "it, in, on, up, out, off, over, all, side, top, them, so, go, do, be, us, ice, air, fork, way, per, pre, fat",
  neverLast: "a, an, and, or, the, then, until, your",
  partHeading: "for/make the/a",
};

export type Wording = keyof typeof WORDING;

export const findWording = phraseTable(WORDING);

export const says = (text: string, wording: Wording): boolean =>
  findWording(text, wording).length > 0;
