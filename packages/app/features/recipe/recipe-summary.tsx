import { Icon, Text } from "@recipe-writer/ui";
import { ChevronDown, ChevronUp } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { EditableLine } from "../edit/editable-line";

/** About two lines on a phone. A longer summary is folded, so that the ingredients stay in sight. */
const UNFOLDED_CHARS = 90;

type RecipeSummaryProps = { summary: string; editing: boolean };

export const RecipeSummary = ({ summary, editing }: RecipeSummaryProps): ReactElement | null => {
  const [isUnfolded, setUnfolded] = useState(false);
  if (summary === "" && !editing) return null;
  const folds = summary.length > UNFOLDED_CHARS;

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
        numberOfLines={folds && !isUnfolded ? 2 : undefined}
      >
        {summary || "Add a summary"}
      </Text>
      {folds && !editing && <Icon as={isUnfolded ? ChevronUp : ChevronDown} tone="muted" />}
    </EditableLine>
  );
};
