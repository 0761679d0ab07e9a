import { RECENT_LINES, remember } from "../../remember";
import { layTags } from "./lay-tags";
import { placeFigures } from "./place-figures";
import { placeWords } from "./place-words";
import { DETERMINERS } from "./tables/small-words";
import { isThing, isWord, isWordIn, type Tag, tagsAfter } from "./tags";

const leadsToObject = (tag: Tag): boolean =>
  ["descriptor", "amount", "size", "number"].includes(tag.kind) ||
  isWordIn(tag, DETERMINERS) ||
  isWord(tag, "of", "in", "up", "off", "out", "together", "about");

const withObject = (tag: Tag, at: number, tags: Tag[]): Tag => {
  if (tag.kind !== "verb") return tag;
  const after = tagsAfter(tags, at, "clause");
  // "Stir in the cream" acts on the cream, and "fry in the oil" on something else.
  const isPlace =
    isWord(after[0], "in") && !tag.verb.does.some((each) => each === "adds" || each === "mixes");
  const object = after.find((each) => !leadsToObject(each));
  return isThing(object) && !isPlace ? { ...tag, object } : tag;
};

/**
 * Reads a step, a line or a title once. Every word of it lies in exactly one tag, in order. The result
 * is shared, so callers must not change it.
 */
export const tagSentence: (text: string) => readonly Tag[] = remember(RECENT_LINES, (text) =>
  placeFigures(placeWords(layTags(text)), text).map(withObject),
);
