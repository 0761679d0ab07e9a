import { wordSet } from "./word-set";
import { wordsOf } from "./words";

/** What may be said of water or ice that still comes from the tap, the kettle or the pot. */
const PLAIN_WORDS = wordSet(`
  water ice iced icy cube crushed cracked shaved chip block bath tap plain fresh freshly clean
  filtered drinking running kettle cold cool cooled chilled warm warmed lukewarm luke tepid hot hand
  boiling boiled simmering just very room temperature temp salted lightly well reserved starchy
  pasta noodle potato extra more additional enough some little splash dash drop ladle ladleful bowl
  glass tray jug pan pot large small big of the a and or
`);
const LEFT_FROM_COOKING = /\b(cooking|soaking|poaching|blanching|steaming) (water|liquid|liquor)$/;
const PURPOSE = / (for|from|to|as|at|if) .*/;

/** Water and ice that no one buys. Soda water, rose water and ice cream are not. */
export const isTapWater = (name: string): boolean => {
  if (!/water|ice|liqu/i.test(name)) return false;
  const text = wordsOf(name.replace(/[,(].*/, ""))
    .join(" ")
    .replace(PURPOSE, "");
  if (LEFT_FROM_COOKING.test(text)) return true;
  const words = text.replace("icecube", "ice").split(" ");
  return (
    (words.includes("water") || words.includes("ice")) &&
    words.every((word) => PLAIN_WORDS.has(word))
  );
};
