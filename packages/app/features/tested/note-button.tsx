import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { Button } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { updateRecipe } from "../../library";
import { TextForm } from "../edit/text-form";

/** Opens into a field for the latest cooking's private note. */
export const NoteButton = ({ recipe }: { recipe: Recipe }): ReactElement | null => {
  const [isOpen, setOpen] = useState(false);
  const latest = recipe.cookings?.at(-1);
  if (!latest) return null;

  return isOpen ? (
    <TextForm
      label="Private note"
      hint="Only you see this. It is left out when you share."
      placeholder="Needed 5 more minutes"
      initial={latest.note ?? ""}
      maxChars={LIMITS.requestChars}
      rows={2}
      onSave={(note) => updateRecipe(recipe.id, { type: "noted", note })}
      onClose={() => setOpen(false)}
    />
  ) : (
    <Button
      label={latest.note ? "Edit note" : "Add a note"}
      size="small"
      variant="outline"
      className="grow"
      onPress={() => setOpen(true)}
    />
  );
};
