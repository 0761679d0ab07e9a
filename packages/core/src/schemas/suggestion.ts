import { z } from "zod";
import { nameSchema } from "./fields";
import { LIMITS } from "./limits";

export const SUGGESTION_COUNT = 5;

export const suggestionSchema = z.object({
  title: z.string().trim().min(1).max(LIMITS.titleChars),
  description: z.string().max(LIMITS.requestChars),
  /** The kitchen items that the dish is built around, as the cook named them. */
  uses: z.array(nameSchema).max(LIMITS.ingredients).optional(),
  /** The main foods of the dish that the kitchen lacks. */
  needs: z.array(nameSchema).max(LIMITS.ingredients).optional(),
  /** Roughly how long such a dish takes. */
  minutes: z.int().positive().optional(),
});

export const suggestionListSchema = z
  .array(suggestionSchema)
  .length(SUGGESTION_COUNT)
  .refine(
    (items) => new Set(items.map(({ title }) => title.toLowerCase())).size === items.length,
    "The titles must differ",
  );

export type Suggestion = z.infer<typeof suggestionSchema>;
