import { Button, showError } from "@recipe-writer/ui";
import { FolderOpen } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { pickRecipeFile } from "../../device/incoming";
import { openFile } from "./open-file";

const pickAndOpen = async (): Promise<void> => {
  const file = await pickRecipeFile();
  if (file) await openFile(file);
};

export const OpenFileButton = (): ReactElement => (
  <Button
    label="Open a recipe file"
    icon={FolderOpen}
    variant="outline"
    onPress={() => pickAndOpen().catch(showError)}
  />
);
