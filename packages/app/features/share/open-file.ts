import { showToast } from "@recipe-writer/ui";
import { router } from "expo-router";
import type { IncomingFile } from "../../device/incoming/contract";
import { receiveRecipeFile } from "../../library";

/** Puts a received `.recipe` file in the Library, and shows it. */
export const openFile = async ({ text }: IncomingFile): Promise<void> => {
  const { id, title } = await receiveRecipeFile(text);
  router.push(`/recipe/${id}`);
  showToast(`“${title}” is in your Library`);
};
