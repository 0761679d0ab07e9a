import { wordSet } from "../../word-set";

/** Singular already, or another food without the "s". A longer word may end in one. */
export const SINGULARS_IN_S = wordSet(`
  molasses asparagus hummus houmous couscous citrus cactus octopus hibiscus lotus fungus verjus cassis
  pastis haggis calvados schnapps brebis frais anis greens bitters mints
`);

/** Pairs that no rule gives, as "one:several". They hold for whole words only. */
export const IRREGULAR_WORDS = `
  goose:geese foot:feet cactus:cacti octopus:octopi fungus:fungi gateau:gateaux nopal:nopales
  frijol:frijoles chicharron:chicharrones pie:pies tie:ties brie:bries sloe:sloes aloe:aloes roe:roes
  mache:maches eddoe:eddoes
`;

/** Endings that take "es", though they end in a vowel. */
export const TAKE_ES = wordSet("chilli chili tomato potato mango");
/** Endings that are met with "es" too, though they take "s". */
export const MAY_TAKE_ES = wordSet(`
  pierogi perogi kiwi roti chapati chapatti chappati chappatti blini zucchini salami bhaji idli
`);
/** Endings whose "e" is their own: a cookie is no "cooky". */
export const KEEP_E = wordSet(`
  cookie brownie blondie smoothie veggie hoagie toastie krispie smartie twinkie whoopie potpie porkpie
  mincepie tattie marie brioche quiche ganache ceviche cloche leche mousse fougasse wrasse baisse
`);
export const F_TO_VES = wordSet("leaf loaf half calf knife");

/** The same for one and for several. A longer word may end in one: monkfish. */
export const UNCHANGING = wordSet(`
  fish salmon trout cod tuna mackerel haddock bream bass carp plaice squid shrimp scampi garlic ginger
  spinach celery broccoli broccolini kale chard rhubarb lemongrass okra corn choy rice bread toast
  butter milk pork beef bacon venison parsley coriander basil thyme rosemary anise cinnamon gnocchi
  ravioli tortellini biscotti amaretti mint huitlacoche fraiche conchiglie trofie
`);
