import { z } from "zod";
import { nameSchema } from "./fields";

export const MOST_RULES = 100;

/** What a cook does not eat. Each is a diet ("vegan"), an allergen ("sesame") or a food's name. */
export const ruleNamesSchema = z.array(nameSchema).max(MOST_RULES);
