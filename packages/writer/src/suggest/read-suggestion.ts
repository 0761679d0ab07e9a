import { type Suggestion, suggestionSchema } from "@recipe-writer/core/schemas";

const MARKER = /^(?:\d{1,2}[.)]|[-•]) ?/;
const DIVIDER = /: | [-–|] | ?— ?/;

/** One line of a model's list, as "1. Title: description" or as models stray from that. */
export const readSuggestion = (line: string): Suggestion | undefined => {
  const plain = line.replace(/^\* /, "- ").replace(/[*#`]/g, "").trim();
  const item = plain.replace(MARKER, "");
  const divider = DIVIDER.exec(item);
  if (!divider) return undefined;
  const title = item.slice(0, divider.index).replace(/^["“](.+)["”]$/, "$1");
  const description = item.slice(divider.index + divider[0].length).trim();
  const isChatter = item === plain && /^(?:here|sure|note|tip|of course)\b/i.test(title);
  return isChatter ? undefined : suggestionSchema.safeParse({ title, description }).data;
};
