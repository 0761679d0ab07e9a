import { type Phrase, phraseFinder } from "./phrases";

const findProducts = phraseFinder(`bleach, soap, soapy, detergent, cleaner, cleanser, disinfectant,
  sanitiser/sanitizer, degreaser, descaler, limescale/stain remover, rinse aid, fabric softener, air freshener,
  dish/dishwashing/dishwasher/laundry/cleaning/washing up? liquid/tablet/powder/pod/salt/spray/fluid/soda/vinegar/wipe/product/solution,
  handwash, hand wash, soda crystal, caustic soda, drain opener/unblocker, ammonia, borax, chlorine,
  hydrogen? peroxide, rubbing/isopropyl/denatured alcohol, white/methylated/surgical spirit, turpentine,
  paint thinner, acetone, antifreeze, motor/engine/baby/lamp/machine oil, lighter fluid, petrol, gasoline, diesel,
  kerosene, furniture/shoe/nail/floor/metal/silver polish, glue, superglue, pesticide, insecticide, weedkiller,
  weed killer, rat/mouse/ant poison/killer/bait, bug/fly/insect spray/repellent, fertiliser/fertilizer, mothball,
  silica gel, shampoo, conditioner, toothpaste, mouthwash, deodorant, lotion, sunscreen, shower gel,
  shaving cream/foam, bath/epsom salt, cat/dog/pet food/litter, battery, clorox, domestos, lysol, dettol, windex,
  drano, fairy liquid, tide pod, wd40, wd 40`);

const findPoisons = phraseFinder(`rhubarb leaf/greens/top, potato/aubergine/elder/elderberry leaf,
  potato sprout/shoot/berry, green/sprouted/sprouting potato, apricot/peach/plum/cherry kernel, bitter almond,
  raw cassava/elderberry/taro, castor bean, foxglove, oleander, hemlock, deadly nightshade, belladonna, yew,
  lily of the valley, daffodil, laburnum, wisteria, mistletoe, holly berry, pokeweed, pennyroyal, comfrey,
  cherry laurel, horse chestnut, conker, death cap, destroying angel, fly agaric, false morel, unidentified mushroom,
  pufferfish, puffer fish, fugu`);

/** Foods and figures of speech that hold one of those names. */
const findHarmless =
  phraseFinder(`palate cleanser, bakers/baking ammonia, dough conditioner, white spirit vinegar,
  chlorine/bleach/soap free, glue the/them/it, as/like/acts a/the? glue, sweet potato leaf/shoot,
  bitter almond extract/essence/flavoring, green potato salad/curry/soup/cake, conker brown`);

const harmfulIn = (text: string, found: Phrase[]): Phrase[] => {
  const harmless = found.length > 0 ? findHarmless(text) : [];
  return found.filter(
    ({ start, end }) => !harmless.some((each) => each.start <= start && end <= each.end),
  );
};

/** What is kept in a kitchen and must never be eaten. */
export const findHouseholdProducts = (text: string): Phrase[] =>
  harmfulIn(text, findProducts(text));

/** Plants, and parts of plants, that no home cooking makes safe. */
export const findPoisonousPlants = (text: string): Phrase[] => harmfulIn(text, findPoisons(text));
