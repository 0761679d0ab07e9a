import type { NewId, RecipeBody } from "../schemas";
import { buildBody, sortText } from "../sorting";

/** A sample takes the same road as any pasted recipe. */
export const sampleBody = (text: string, newId: NewId): RecipeBody =>
  buildBody(sortText(text), { title: "Sample" }, newId);
