import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import type { ReactElement } from "react";
import { updateRecipe } from "../../library";
import { TextDialog } from "../edit/text-dialog";

type NoteDialogProps = { recipe: Recipe; onClose: () => void };

export const NoteDialog = ({ recipe, onClose }: NoteDialogProps): ReactElement => (
  <TextDialog
    title="How did it go?"
    label="Private note"
    hint="Only you see this. It is left out when you share."
    placeholder="Needed 5 more minutes"
    initial={recipe.cookings?.at(-1)?.note ?? ""}
    maxChars={LIMITS.requestChars}
    lines={3}
    onSave={(note) => updateRecipe(recipe.id, { type: "noted", note })}
    onClose={onClose}
  />
);
