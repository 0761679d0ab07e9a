import { LIMITS } from "@recipe-writer/core/schemas";
import { cookingsOf, type KnownCooking } from "@recipe-writer/core/tested";
import { showWarning } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { updateRecipe } from "../../library";
import { offerUndo } from "../edit/offer-undo";
import { TextForm } from "../edit/text-form";

type NoteFormProps = { recipeId: string; cooking: KnownCooking; onClose: () => void };

export const NoteForm = ({ recipeId, cooking: current, onClose }: NoteFormProps): ReactElement => {
  // The note as it was opened, so that one written elsewhere meanwhile is seen to be new.
  const [cooking] = useState(current);
  const opened = cooking.note ?? "";

  const save = async (note: string): Promise<void> => {
    const recipe = await updateRecipe(recipeId, { type: "noted", cooking, note });
    const stored = cookingsOf(recipe).find(({ id }) => id === cooking.id);
    if ((stored?.note ?? "") !== note.trim()) {
      showWarning("This note was also written elsewhere. That text is kept too");
    } else if (stored && opened && !stored.note) {
      offerUndo("Note deleted", recipeId, { type: "noted", cooking: stored, note: opened });
    }
  };

  return (
    <TextForm
      label="Private note"
      hint="You see this next time you cook it. It is never shared."
      placeholder="Needed 5 more minutes"
      initial={opened}
      // Two notes that were joined may be longer than one can be.
      maxChars={Math.max(LIMITS.requestChars, opened.length)}
      rows={3}
      onSave={save}
      deletion={opened ? { label: "Delete note", onPress: () => save("") } : undefined}
      onClose={onClose}
    />
  );
};
