import { type FoodTag, foldText, type Tag, tagsAfter, tagsBefore } from "../foods";

/** A food in a step, with the rest of its sentence. */
export type Setting = {
  tag: FoodTag;
  /** Nearest first. */
  before: Tag[];
  after: Tag[];
  /** The same, but only up to the nearest comma or new verb. */
  clauseBefore: Tag[];
  clauseAfter: Tag[];
  /** The step's characters on either side, to the next word. */
  gapBefore: string;
  gapAfter: string;
  isInBrackets: boolean;
};

export const settingOf = (
  tags: readonly Tag[],
  at: number,
  tag: FoodTag,
  text: string,
): Setting => {
  const before = tagsBefore(tags, at, "sentence");
  const lead = text.slice(before.at(-1)?.start ?? tag.start, tag.start);
  return {
    tag,
    before,
    after: tagsAfter(tags, at, "sentence"),
    clauseBefore: tagsBefore(tags, at, "clause"),
    clauseAfter: tagsAfter(tags, at, "clause"),
    gapBefore: text.slice(tags[at - 1]?.end, tag.start).slice(at === 0 ? -1 : 0),
    gapAfter: text.slice(tag.end, tags[at + 1]?.start),
    isInBrackets: lead.lastIndexOf("(") > lead.lastIndexOf(")"),
  };
};

/** Makes a test of whether tags, in the order of the text, say any phrase of a list with commas. */
export const saying = (phrases: string): ((tags: Tag[]) => boolean) => {
  const wanted = phrases.split(/,\s*/).map((phrase) => ` ${phrase.trim()} `);
  return (tags) => {
    const said = ` ${foldText(tags.map(({ text }) => text).join(" "))} `;
    return wanted.some((phrase) => said.includes(phrase));
  };
};

export const inOrder = (nearestFirst: Tag[]): Tag[] => [...nearestFirst].reverse();
