import { wordSet } from "../../word-set";

/** What may be said of water or ice that still comes from the tap, the kettle or the pot. */
export const OF_TAP_WATER = wordSet(`
  water ice icecube iced icy cube crushed cracked shaved chip block bath tap plain fresh freshly clean
  filtered drinking running kettle cold cool cooled chilled warm warmed lukewarm luke tepid hot hand
  boiling boiled simmering just very room temperature temp salted lightly well reserved starchy
  pasta noodle potato extra more additional enough some little splash dash drop ladle ladleful bowl
  glass tray jug pan pot large small big of the a and or
`);
export const LEFT_FROM_COOKING =
  /\b(cooking|soaking|poaching|blanching|steaming) (water|liquid|liquor)$/;

export const WATER_WORDS = wordSet("water ice icecube");

/** A quick test of whether a name can be any of these. */
export const MAY_BE_WATER = /water|ice|liqu/i;
