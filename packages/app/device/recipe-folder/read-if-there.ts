import type { RecipeFolder } from "./contract";

export const readIfThere = async (
  folder: RecipeFolder,
  name: string,
): Promise<string | undefined> => ((await folder.stat(name)) ? folder.read(name) : undefined);
