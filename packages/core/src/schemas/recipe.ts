import { z } from "zod";
import {
  idSchema,
  maybe,
  momentSchema,
  nameSchema,
  quantitySchema,
  servingsSchema,
} from "./fields";
import { LIMITS } from "./limits";
import { unitSystemSchema } from "./settings";

export const RECIPE_SCHEMA_VERSION = 1;

// Loose objects keep the fields that we do not know. The casts keep typos out of the types.
const tolerant = z.looseObject as unknown as typeof z.object;

const stepTextSchema = z.string().trim().min(1).max(LIMITS.stepChars);

/** Typed by hand in the other system's units while this one was set: under it, it shows as typed. */
const typedUnderSchema = maybe(unitSystemSchema);

export const ingredientSchema = tolerant({
  id: idSchema,
  name: nameSchema,
  quantity: maybe(quantitySchema),
  /** The upper end of a range such as "2-3". */
  quantityMax: maybe(quantitySchema),
  unit: maybe(z.string().max(LIMITS.nameChars)),
  note: maybe(z.string().max(LIMITS.stepChars)),
  /** The note, up to its first semicolon, is shown before the name: "2 large onions". */
  noteLeads: maybe(z.boolean()),
  scalable: z.boolean(),
  /** The sub-heading above the line, such as "Topping". */
  group: maybe(nameSchema),
  typedUnder: typedUnderSchema,
  /** Set while scaled: scaling always starts from here, so rounding never builds up. */
  asWritten: maybe(
    tolerant({
      servings: servingsSchema,
      quantity: quantitySchema,
      quantityMax: maybe(quantitySchema),
      note: maybe(z.string().max(LIMITS.stepChars)),
    }),
  ),
});

export const timerSpecSchema = tolerant({
  label: z.string().max(LIMITS.nameChars),
  seconds: z.int().min(1).max(LIMITS.timerSeconds),
});

export const stepSchema = tolerant({
  id: idSchema,
  text: stepTextSchema,
  ingredientIds: z.array(idSchema),
  timers: z.array(timerSpecSchema),
  group: maybe(nameSchema),
  typedUnder: typedUnderSchema,
  /** Set while scaled, on a step that names an amount. `reworded` is a model's version of it. */
  asWritten: maybe(
    tolerant({ servings: servingsSchema, text: stepTextSchema, reworded: maybe(stepTextSchema) }),
  ),
});

const bodyFields = {
  title: z.string().trim().min(1).max(LIMITS.titleChars),
  summary: z.string().max(LIMITS.stepChars),
  servings: servingsSchema,
  ingredients: z.array(ingredientSchema).max(LIMITS.ingredients),
  tools: z.array(nameSchema).max(LIMITS.tools),
  steps: z.array(stepSchema).max(LIMITS.steps),
};

/** What a cook reads, and all that a model or a web page may supply. Parsing drops the rest. */
export const recipeBodySchema = z.object(bodyFields);

const revisionSchema = tolerant({
  at: momentSchema,
  request: z.string(),
  summary: z.string(),
});

/** A heading that has no lines under it yet, and so is no line's `group`. */
const emptyHeadingSchema = tolerant({
  section: z.enum(["ingredients", "steps"]),
  text: nameSchema,
  /** The line that it stands above. Without one, it ends the list. */
  above: maybe(idSchema),
});

export const VERDICTS = ["worked", "needsChanges", "failed"] as const;
const verdictSchema = z.enum(VERDICTS);

const cookingSchema = tolerant({
  id: maybe(z.string().max(LIMITS.nameChars)),
  at: momentSchema,
  servings: servingsSchema,
  /** How many revisions came before it. This orders the history, since clocks jump. */
  afterRevisions: z.int().nonnegative(),
  verdict: maybe(verdictSchema),
  note: maybe(z.string().max(LIMITS.stepChars)),
  /** What was cooked, where the next cooking was of another version. */
  copy: maybe(tolerant(bodyFields)),
});

export const recipeSchema = tolerant({
  id: idSchema,
  ...bodyFields,
  emptyHeadings: maybe(z.array(emptyHeadingSchema).max(LIMITS.ingredients + LIMITS.steps)),
  iconPng: maybe(z.string()),
  source: z.enum(["ai", "web", "manual", "sample"]),
  sourceUrl: maybe(z.string()),
  /** A `manual` recipe that was pasted, and not typed. */
  pasted: maybe(z.boolean()),
  changedByAi: maybe(z.boolean()),
  /** A fingerprint of the received file that this recipe began as, so that opening it again adds nothing. */
  receivedAs: maybe(z.string()),
  tested: z.boolean(),
  testedAt: maybe(momentSchema),
  testedServings: maybe(servingsSchema),
  /** The recipe as it stood when it was marked. */
  testedCopy: maybe(tolerant(bodyFields)),
  /** The mark came in a received file, so it is not this cook's. */
  testedBySender: maybe(z.boolean()),
  /** These two stand in for `cookings` and `testedCopy`, which a shared file leaves out. */
  testedVerdict: maybe(verdictSchema),
  changedSinceTested: maybe(z.boolean()),
  /** Each time this cook marked it, with their private note. Never shared. */
  cookings: maybe(z.array(cookingSchema)),
  revisions: z.array(revisionSchema),
  createdAt: momentSchema,
  updatedAt: momentSchema,
  schemaVersion: z.literal(RECIPE_SCHEMA_VERSION),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type TimerSpec = z.infer<typeof timerSpecSchema>;
export type Step = z.infer<typeof stepSchema>;
export type RecipeBody = z.infer<typeof recipeBodySchema>;
export type Revision = z.infer<typeof revisionSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type Cooking = z.infer<typeof cookingSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeSource = Recipe["source"];

/** An ingredient line as read, before it has an id. */
export type IngredientFields = Omit<Ingredient, "id" | "asWritten">;

export const bodyOf = ({
  title,
  summary,
  servings,
  ingredients,
  tools,
  steps,
}: RecipeBody): RecipeBody => ({
  title,
  summary,
  servings,
  ingredients,
  tools,
  steps,
});
