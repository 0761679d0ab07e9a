import { z } from "zod";
import {
  LIMITS,
  nameSchema,
  recipeBodySchema,
  ruleNamesSchema,
  servingsSchema,
  suggestionSchema,
  unitSystemSchema,
} from "../schemas";

export const MOST_AVOIDED = 50;

const freeTextSchema = z.string().trim().max(LIMITS.requestChars);
const inventorySchema = z.array(nameSchema).max(LIMITS.kitchenItems).default([]);

const ruleFields = {
  /** The cook's saved rules. More are read from `query` or `request`. */
  rules: ruleNamesSchema.optional(),
  /** Rules that the cook switched off for this request, wherever they came from. */
  waivedRules: ruleNamesSchema.optional(),
};

const cookFields = {
  ...ruleFields,
  units: unitSystemSchema.optional(),
  /** How many to cook for, unless `query` says. */
  servings: servingsSchema.optional(),
};

export const suggestRequestSchema = z
  .object({
    query: freeTextSchema.default(""),
    /** The ticked items, to build dishes around. Empty when "Use my kitchen" is off. */
    inventory: inventorySchema,
    /** Titles already seen, so that Regenerate brings new ones. */
    avoid: z.array(suggestionSchema.shape.title).max(MOST_AVOIDED).optional(),
    /** Those of `inventory` that will not keep much longer. */
    useSoon: z.array(nameSchema).max(LIMITS.kitchenItems).optional(),
    ...cookFields,
  })
  .refine(({ query, inventory }) => query !== "" || inventory.length > 0, {
    path: ["query"],
    message: "Name a dish, or tick something from your kitchen",
  });

export const writeRequestSchema = z.object({
  title: suggestionSchema.shape.title,
  inventory: inventorySchema,
  /** True: build the dish around `inventory`. Otherwise only prefer what is there. */
  useInventory: z.boolean().optional(),
  description: freeTextSchema.optional(),
  /** The card's `uses`. */
  uses: suggestionSchema.shape.uses,
  query: freeTextSchema.optional(),
  ...cookFields,
});

export const changeRequestSchema = z.object({
  request: freeTextSchema.min(1, "Say what to change"),
  recipe: recipeBodySchema,
  ...ruleFields,
});

export const iconRequestSchema = z.object({
  title: suggestionSchema.shape.title,
  garnishes: z.array(nameSchema).max(LIMITS.ingredients).default([]),
});

export type SuggestRequest = z.infer<typeof suggestRequestSchema>;
export type WriteRequest = z.infer<typeof writeRequestSchema>;
export type ChangeRequest = z.infer<typeof changeRequestSchema>;
export type IconRequest = z.infer<typeof iconRequestSchema>;
