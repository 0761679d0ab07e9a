import {
  LEFT_FROM_COOKING,
  MAY_BE_WATER,
  OF_TAP_WATER,
  WATER_WORDS,
} from "./language/tables/water";
import { wordsOf } from "./words";

const PURPOSE = / (for|from|to|as|at|if) .*/;

/** Water and ice that no one buys. Soda water, rose water and ice cream are not. */
export const isTapWater = (name: string): boolean => {
  if (!MAY_BE_WATER.test(name)) return false;
  const text = wordsOf(name.replace(/[,(].*/, ""))
    .join(" ")
    .replace(PURPOSE, "");
  if (LEFT_FROM_COOKING.test(text)) return true;
  const words = text.split(" ");
  return (
    words.some((word) => WATER_WORDS.has(word)) && words.every((word) => OF_TAP_WATER.has(word))
  );
};
