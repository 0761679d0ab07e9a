import type { WriteRequest } from "@recipe-writer/core/protocol";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { bodyToText, buildBody, type SortedRecipe, sortText } from "@recipe-writer/core/sorting";

type Card = Pick<WriteRequest, "title" | "description">;

/** A model's reply without its chatter: "Here it is!" is no title, and "Enjoy!" no summary. */
export const sortReply = (text: string): SortedRecipe => {
  const { title, summary, ...sorted } = sortText(text);
  return /^(?:#|title:)/im.test(text) ? { ...sorted, title } : sorted;
};

/** The text of a finished write as a recipe. Its title and summary are the card's. */
export const bodyFromWritten = (text: string, card: Card, newId: NewId): RecipeBody =>
  buildBody({ ...sortReply(text), title: card.title, summary: card.description }, card, newId);

/** The lines that a write sends for a recipe. */
export const writtenText = (body: RecipeBody): string =>
  bodyToText({ ...body, title: "", summary: "" });
