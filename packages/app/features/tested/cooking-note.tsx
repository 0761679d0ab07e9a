import type { KnownCooking } from "@recipe-writer/core/tested";
import { Button, Text } from "@recipe-writer/ui";
import { NotebookPen } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FixFromNote } from "./fix-from-note";
import { NoteForm } from "./note-form";

type CookingNoteProps = {
  recipeId: string;
  cooking: KnownCooking;
  isWriting: boolean;
  onWriting: (isWriting: boolean) => void;
};

/** One cooking's private note, and what can be done with it. */
export const CookingNote = ({
  recipeId,
  cooking,
  isWriting,
  onWriting,
}: CookingNoteProps): ReactElement => {
  const { note } = cooking;
  if (isWriting)
    return <NoteForm recipeId={recipeId} cooking={cooking} onClose={() => onWriting(false)} />;

  return (
    <View className="gap-2">
      {note ? <Text>“{note}”</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={note ? "Edit note" : "Add a note"}
          icon={NotebookPen}
          size="small"
          variant="outline"
          className="grow"
          onPress={() => onWriting(true)}
        />
        {note ? <FixFromNote recipeId={recipeId} note={note} /> : null}
      </View>
    </View>
  );
};
