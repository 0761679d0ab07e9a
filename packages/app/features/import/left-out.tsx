import type { LeftOutLine, PutBack } from "@recipe-writer/core/sorting";
import { Button, Card, Dialog, Text } from "@recipe-writer/ui";
import { ChevronDown } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

const PLACES: Record<PutBack["into"], string> = {
  ingredients: "As an ingredient",
  tools: "As a tool",
  steps: "As a step",
  summary: "In the summary",
};
/** A whole page that was copied leaves hundreds of lines out. */
const FIRST_SHOWN = 5;
const MORE_SHOWN = 30;

type LeftOutProps = {
  lines: LeftOutLine[];
  restored: PutBack[];
  onChange: (restored: PutBack[]) => void;
};

/** The lines of the text that are not in the recipe, each of which can be put back. */
export const LeftOut = ({ lines, restored, onChange }: LeftOutProps): ReactElement | null => {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [asked, setAsked] = useState<LeftOutLine>();
  if (lines.length === 0) return null;

  const choose = (into: PutBack["into"]): void => {
    if (asked) onChange([...restored, { line: asked, into }]);
    setAsked(undefined);
  };

  return (
    <Card role="group" aria-label="Left out" className="gap-1">
      <Text variant="heading">Left out</Text>
      <Text variant="small" tone="muted">
        These lines didn't read as part of the recipe.
      </Text>
      {lines.slice(0, shown).map((line, place) => {
        const back = restored.find((each) => each.line === line);
        const label = back ? "Undo" : "Put back";
        return (
          <View key={place} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text tone={back ? "default" : "muted"} numberOfLines={3}>
                {line.text}
              </Text>
              {back && (
                <Text variant="small" tone="accent">
                  Put back {PLACES[back.into].toLowerCase()}
                </Text>
              )}
            </View>
            <Button
              label={label}
              aria-label={`${label}: ${line.text.slice(0, 60)}`}
              variant="ghost"
              size="small"
              onPress={() =>
                back ? onChange(restored.filter((each) => each !== back)) : setAsked(line)
              }
            />
          </View>
        );
      })}
      {lines.length > shown && (
        <Button
          label={`Show more (${lines.length - shown})`}
          icon={ChevronDown}
          variant="outline"
          size="small"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      <Dialog title="Put back" open={asked !== undefined} onClose={() => setAsked(undefined)}>
        <Text tone="muted" numberOfLines={4}>
          {asked?.text}
        </Text>
        {Object.entries(PLACES).map(([into, label]) => (
          <Button
            key={into}
            label={label}
            variant="outline"
            onPress={() => choose(into as PutBack["into"])}
          />
        ))}
      </Dialog>
    </Card>
  );
};
