import { isFact, type Part, readHeading, readServings } from "./headings";
import { namesFood, type Shape } from "./line";
import { readLine } from "./read-line";

export type LineClass = {
  /** Without its markup and list marker. */
  text: string;
  shape: Shape;
  namesFood: boolean;
  /** The part of a recipe that this line heads. */
  heading?: Part;
  servings?: number;
};

/** What the sorter sees in one line by itself, for finding a recipe among other text. */
export const classifyLine = (raw: string): LineClass => {
  const { text, shape } = readLine(raw);
  const heading = readHeading(text);
  const fact = isFact(text);
  return {
    text,
    shape: fact ? "phrase" : shape,
    namesFood: shape === "measured" && namesFood(text),
    heading: heading?.inline ? undefined : heading?.part,
    servings: fact || heading ? readServings(text) : undefined,
  };
};
