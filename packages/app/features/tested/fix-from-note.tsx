import { Button } from "@recipe-writer/ui";
import { WandSparkles } from "@recipe-writer/ui/icons";
import { router, usePathname } from "expo-router";
import { atom, useSetAtom } from "jotai";
import type { ReactElement } from "react";

type NoteToFix = { recipeId: string; note: string };

/** Waits here for the recipe's screen, which opens Change with it. A note is kept out of the address. */
export const noteToFixAtom = atom<NoteToFix | undefined>(undefined);

type FixFromNoteProps = NoteToFix & { variant?: "outline" | "ghost" };

export const FixFromNote = ({
  recipeId,
  note,
  variant = "outline",
}: FixFromNoteProps): ReactElement => {
  const ask = useSetAtom(noteToFixAtom);
  const href = `/recipe/${recipeId}` as const;
  const isOnRecipe = usePathname() === href;

  return (
    <Button
      label="Fix it from my note"
      icon={WandSparkles}
      size="small"
      variant={variant}
      className="grow"
      onPress={() => {
        ask({ recipeId, note });
        if (!isOnRecipe) router.dismissTo(href);
      }}
    />
  );
};
