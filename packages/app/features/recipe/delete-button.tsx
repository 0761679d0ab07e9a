import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, ConfirmDialog, showError, showToast } from "@recipe-writer/ui";
import { Trash2 } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { deleteRecipe } from "../../library";
import { goBack } from "../page";

type Named = Pick<Recipe, "id" | "title">;

const remove = async ({ id, title }: Named): Promise<void> => {
  await deleteRecipe(id);
  goBack();
  showToast(`Deleted “${title}”`);
};

export const DeleteButton = (recipe: Named): ReactElement => {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Delete"
        icon={Trash2}
        size="small"
        variant="ghost"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        title="Delete this recipe?"
        detail={`The file of “${recipe.title}” will be removed. This can't be undone.`}
        confirmLabel="Delete"
        open={isAsking}
        onConfirm={() => remove(recipe).catch(showError)}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
