import type { Recipe } from "@recipe-writer/core/schemas";
import { describeTested } from "@recipe-writer/core/tested";
import { Button, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { NoteButton } from "./note-button";
import { Stamp } from "./stamp";
import type { Marking } from "./use-marking";

type JustMarkedProps = { recipe: Recipe; marking: Marking };

export const JustMarked = ({ recipe, marking }: JustMarkedProps): ReactElement => {
  const note = recipe.cookings?.at(-1)?.note;

  return (
    <View className="gap-3 rounded-lg bg-success p-3">
      <View role="status" aria-live="polite" className="flex-row items-center gap-3">
        <Stamp />
        <View className="flex-1">
          <Text variant="label" tone="success">
            {describeTested(recipe)}
          </Text>
          <Text variant="small" tone="success">
            {note ? `“${note}”` : "You cooked it. This version is kept."}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <NoteButton recipe={recipe} />
        <Button
          label="Undo"
          size="small"
          variant="outline"
          className="grow"
          onPress={marking.undo}
        />
      </View>
    </View>
  );
};
