import type { RecipeBody } from "@recipe-writer/core/schemas";
import { formatRoughTime, totalMinutes } from "@recipe-writer/core/total-time";
import { Icon, Text, useAfterPaint } from "@recipe-writer/ui";
import { ChevronDown, ChevronUp } from "@recipe-writer/ui/icons";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useWindowDimensions } from "react-native";
import { EditableLine } from "../edit/editable-line";

/** A summary of over two lines is folded, so that the ingredients stay in sight. */
const LINES = 2;
const ICON_AND_MARGINS = 108;
const CHAR_WIDTH = 6.7;

type RecipeSummaryProps = { recipe: RecipeBody; editing: boolean };

/** How long it takes and what it is, in the two lines under the title. */
export const RecipeSummary = ({ recipe, editing }: RecipeSummaryProps): ReactElement | null => {
  const [isUnfolded, setUnfolded] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const charsInLine = (width - ICON_AND_MARGINS) / (CHAR_WIDTH * fontScale);
  // Reading every step for its times waits a frame.
  const timed = useDeferredValue(useAfterPaint() && recipe);
  const minutes = timed && !editing ? totalMinutes(timed) : undefined;
  const time = minutes === undefined ? "" : formatRoughTime(minutes);
  const summary = recipe.summary || (editing ? "Add a summary" : "");
  if (!time && !summary) return null;
  const folds = time.length + summary.length > LINES * charsInLine;

  return (
    <EditableLine
      line={{ section: "summary" }}
      editing={editing}
      className="gap-1"
      onPress={folds ? () => setUnfolded(!isUnfolded) : undefined}
    >
      <Text
        variant="small"
        tone="muted"
        className="flex-1"
        numberOfLines={folds && !isUnfolded ? LINES : undefined}
      >
        {time ? (
          <Text variant="small" className="font-semibold">
            {time}
          </Text>
        ) : null}
        {time && summary ? " · " : null}
        {summary}
      </Text>
      {folds && !editing && <Icon as={isUnfolded ? ChevronUp : ChevronDown} tone="muted" />}
    </EditableLine>
  );
};
