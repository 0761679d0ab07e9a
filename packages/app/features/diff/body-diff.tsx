import { type DiffLine, diffBodies } from "@recipe-writer/core/diff";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { classes, Icon, Text } from "@recipe-writer/ui";
import { Minus, Plus } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";

const LOOKS = {
  removed: { word: "Removed", icon: Minus, tone: "danger", ground: "bg-danger" },
  added: { word: "Added", icon: Plus, tone: "success", ground: "bg-success" },
} as const;

const ChangedLine = ({ kind, text }: DiffLine): ReactElement | null => {
  if (kind === "same") return null;
  const { word, icon, tone, ground } = LOOKS[kind];
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${word}: ${text}`}
      className={classes("flex-row gap-2 rounded-md px-2 py-1.5", ground)}
    >
      <View className="pt-1">
        <Icon as={icon} tone={tone} size={16} />
      </View>
      <Text tone={tone} className={classes("flex-1", kind === "removed" && "line-through")}>
        {text}
      </Text>
    </View>
  );
};

/** The lines that differ between two versions, section by section and in the cook's units. */
export const BodyDiff = ({
  before,
  after,
}: {
  before: RecipeBody;
  after: RecipeBody;
}): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  return (
    <View className="gap-3">
      {diffBodies(before, after, units).map(({ heading, lines }) => (
        <View key={heading} className="gap-1">
          <Text variant="small" tone="muted" className="font-semibold">
            {heading}
          </Text>
          <View role="list" aria-label={heading} className="gap-1">
            {lines.map((line, place) => (
              <ChangedLine key={place} {...line} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};
