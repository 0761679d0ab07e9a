import { measureAtStart } from "../../units";
import { readHeading } from "../headings";
import { describeLine, type Line, namesFood } from "../line";

/** Several lines as one, which stands where the first did. */
export const joined = (first: Line, others: Line[], text: string): Line =>
  describeLine({
    ...first,
    text,
    raw: text,
    sources: [first, ...others].flatMap(({ sources }) => sources),
  });

export const isHeading = ({ text }: Line): boolean => readHeading(text) !== undefined;

/** "100 g" or "3", but not "4 cloves", which may be the spice. */
export const isOnlyAmount = (text: string): boolean => {
  const bare = text.replace(/^(?:[x×]|about|approx\.?) ?| ?[x×]$| \([^()]{1,20}\)$/gi, "");
  return bare !== "" && measureAtStart(bare)?.text === bare && !namesFood(bare);
};
