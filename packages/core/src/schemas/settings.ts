import { z } from "zod";
import { servingsSchema } from "./fields";
import { ruleNamesSchema } from "./rules";

export const unitSystemSchema = z.enum(["metric", "imperial"]);

export const settingsSchema = z.object({
  storage: z.enum(["device", "cloud"]),
  aiSource: z.enum(["server", "ownKey"]),
  /** The name under which secure storage holds the key; empty when there is none. */
  ownKeyRef: z.string(),
  /** The OpenAI-compatible address and model that the key belongs to. */
  ownKeyProvider: z.object({ baseUrl: z.string(), model: z.string() }).optional(),
  units: unitSystemSchema,
  /** "We don't eat". */
  rules: ruleNamesSchema.optional(),
  /** How many a new recipe serves, unless the wish says. */
  household: servingsSchema.optional(),
});

export type UnitSystem = z.infer<typeof unitSystemSchema>;
export type Settings = z.infer<typeof settingsSchema>;
