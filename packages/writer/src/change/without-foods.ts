// Taking the name of a food out of a text, where that needs no model.
import {
  bySentence,
  capitalised,
  cooks,
  foodsNamedIn,
  isDishPart,
  tagSentence,
  tagsOf,
  wordsOf,
} from "@recipe-writer/core/foods";
import type { Ingredient } from "@recipe-writer/core/schemas";

/** The unwanted foods that a text names, as it spells them. */
export type FindUnwanted = (text: string) => string[];

const CUT = "\n";
const AROUND_A_CUT = /\n(?:-\w+|,| and| &)? |(?:,| and| &| with| in| on)? \n(?=$|[,)]| )|\n/g;

const cutFrom = (text: string, foods: string[]): string =>
  capitalised(
    foods
      .reduce((left, food) => left.replace(food, CUT), text)
      .replace(/\n(?:,| and| &)? \n/g, CUT)
      .replace(AROUND_A_CUT, "")
      .replace(/ ?\(\)/g, "")
      .replace(/ +/g, " ")
      .replace(/^(?:with|and|in|on) /i, "")
      .trim(),
  );

const namesSomething = (text: string): boolean =>
  foodsNamedIn(text).length > 0 || wordsOf(text).some(isDishPart);

const NAMING_LINES = 2;

/** "Pork and cabbage rice" becomes "Cabbage rice". "Pulled pork" is named after what is left in it. */
export const titleWithout = (title: string, unwanted: FindUnwanted, left: Ingredient[]): string => {
  const foods = unwanted(title);
  if (foods.length === 0) return title;
  const cut = cutFrom(title, foods);
  if (namesSomething(cut) && unwanted(cut).length === 0) return cut;
  const names = left.slice(0, NAMING_LINES).map(({ name }) => name);
  return capitalised(names.join(" and ")) || title;
};

/** "For the pork marinade" becomes "For the marinade", and "For the pork" goes. */
export const headingWithout = (
  heading: string | undefined,
  unwanted: FindUnwanted,
): string | undefined => {
  const foods = unwanted(heading ?? "");
  if (!heading || foods.length === 0) return heading;
  const cut = cutFrom(heading, foods);
  return namesSomething(cut) && unwanted(cut).length === 0 ? cut : undefined;
};

/** "Cornflour, sifted, to coat the pork" keeps its "sifted". */
export const lineWithout = (line: Ingredient, unwanted: FindUnwanted): Ingredient => {
  if (unwanted(line.note ?? "").length === 0) return line;
  const remarks = (line.note ?? "").split(/(?<=[,;]) /);
  const isClean = (remark: string): boolean => unwanted(remark).length === 0;
  const note = remarks.filter(isClean).join(" ").replace(/[,;]$/, "");
  // A note that is left with half a bracket is better gone.
  const isWhole = note.split("(").length === note.split(")").length;
  return {
    ...line,
    note: (isWhole && note) || undefined,
    noteLeads: (line.noteLeads && isClean(remarks[0] ?? "")) || undefined,
    asWritten: line.asWritten && { ...line.asWritten, note: undefined },
  };
};

const sentencesOf = (text: string): string[] => text.split(/(?<=[.!?]) +/);

export const summaryWithout = (summary: string, unwanted: FindUnwanted): string =>
  unwanted(summary).length === 0
    ? summary
    : sentencesOf(summary)
        .filter((sentence) => unwanted(sentence).length === 0)
        .join(" ");

/** "Scatter with the peanuts." does one thing, to nothing else; "Add the pork and simmer." does more. */
const isOnlyAbout = (sentence: string, unwanted: FindUnwanted): boolean => {
  const foods = unwanted(sentence);
  if (foods.length === 0 || foodsNamedIn(sentence).length > foods.length) return false;
  const [tags = []] = bySentence(tagSentence(sentence));
  const [verb, ...more] = tagsOf(tags, "verb");
  const isTimed = tags.some(({ kind }) => kind === "time" || kind === "heat");
  return more.length === 0 && (!isTimed || (verb?.object !== undefined && cooks(verb.verb)));
};

/** A step without its sentences that were only about a food that is gone. It may be left empty. */
export const stepWithout = (text: string, unwanted: FindUnwanted): string =>
  unwanted(text).length === 0
    ? text
    : sentencesOf(text)
        .filter((sentence) => !isOnlyAbout(sentence, unwanted))
        .join(" ");
