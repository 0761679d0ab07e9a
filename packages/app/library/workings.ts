import type { NewId, Recipe } from "@recipe-writer/core/schemas";
import type { CloudBases } from "./cloud-bases";
import type { Place } from "./file-index";
import type { RecipeFiles } from "./recipe-files";
import type { Survey } from "./survey";

/** What the app lends the library. */
export type Surroundings = {
  storage: { get(): Place; set(place: Place): void };
  onSaved(recipe: Recipe): void;
  onNotice(message: string): void;
  newId: NewId;
};

/** What each of the library's jobs works with. */
export type Workings = Surroundings & { survey: Survey; files: RecipeFiles; bases: CloudBases };
