import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { recipeJsonSchema } from "@recipe-writer/core/files";
import { ROOT } from "./paths";

writeFileSync(
  join(ROOT, "docs/recipe.schema.json"),
  `${JSON.stringify(recipeJsonSchema(), null, 2)}\n`,
);
