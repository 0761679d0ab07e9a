import { z } from "zod";
import { recipeSchema } from "../schemas";

/** What a `.recipe` file may hold, for other programs. */
export const recipeJsonSchema = (): object => ({
  title: "Recipe Writer .recipe file",
  ...z.toJSONSchema(recipeSchema, { io: "input" }),
});
