import type { Recipe } from "@recipe-writer/core/schemas";
import { describeState, type KnownCooking, testedState } from "@recipe-writer/core/tested";
import { Button, Card, Text, useAfterPaint } from "@recipe-writer/ui";
import { Pencil } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Later } from "../later";
import { UsedUpButton } from "../used-up/used-up-button";
import { CookingNote } from "./cooking-note";
import { lookOf } from "./looks";
import { Stamp } from "./stamp";
import { VerdictChoice } from "./verdict-choice";

type JustMarkedProps = {
  recipe: Recipe;
  cooking: KnownCooking;
  onUndo: () => void;
  /** Left out where the screen has its own way on. */
  onClose?: () => void;
};

/** The mark is stored by now. All that this asks is optional. */
export const JustMarked = ({ recipe, cooking, onUndo, onClose }: JustMarkedProps): ReactElement => {
  const [isWriting, setWriting] = useState(false);
  // The stamp and the verdicts answer the tap. The rest follows a frame later.
  const isPainted = useAfterPaint();
  const state = testedState(recipe);
  const look = lookOf(state);

  return (
    <Card className="gap-2 p-3">
      <View role="status" aria-live="polite" className="flex-row items-center gap-3 pb-1">
        <Stamp {...look} />
        <View className="flex-1">
          <Text variant="label" tone={look.tone}>
            {describeState(state)}
          </Text>
          <Text variant="small" tone="muted">
            You cooked it. How did it go?
          </Text>
        </View>
      </View>
      <VerdictChoice recipeId={recipe.id} cooking={cooking} />
      {isPainted && (
        <>
          <Button
            label="Did you change anything?"
            icon={Pencil}
            size="small"
            variant="outline"
            onPress={() => router.push(`/correct/${recipe.id}?cooking=${cooking.id}`)}
          />
          <CookingNote
            recipeId={recipe.id}
            cooking={cooking}
            isWriting={isWriting}
            onWriting={setWriting}
          />
          <Later>
            <UsedUpButton recipe={recipe} />
          </Later>
          {!isWriting && (
            <View className="flex-row flex-wrap gap-2">
              <Button label="Undo" size="small" variant="ghost" className="grow" onPress={onUndo} />
              {onClose && (
                <Button
                  label="Done"
                  size="small"
                  variant="soft"
                  className="grow"
                  onPress={onClose}
                />
              )}
            </View>
          )}
        </>
      )}
    </Card>
  );
};
