import { VERDICTS, type Verdict } from "@recipe-writer/core/schemas";
import { type KnownCooking, VERDICT_WORDS } from "@recipe-writer/core/tested";
import { classes, GROUNDS, Icon, showError, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { haptics } from "../../device/haptics";
import { updateRecipe } from "../../library";
import { VERDICT_LOOKS } from "./looks";

/** Up to this text size the three share one row. */
const ONE_ROW_SCALE = 1.2;

const OUTLINES: Record<Verdict, string> = {
  worked: "border-success-foreground",
  needsChanges: "border-warning-foreground",
  failed: "border-danger-foreground",
};

type VerdictChoiceProps = { recipeId: string; cooking: KnownCooking };

/** How one cooking went. A tap on the chosen verdict takes it back. */
export const VerdictChoice = ({ recipeId, cooking }: VerdictChoiceProps): ReactElement => {
  const wraps = useWindowDimensions().fontScale > ONE_ROW_SCALE;
  const judge = (verdict: Verdict | undefined): void => {
    haptics.tick();
    updateRecipe(recipeId, { type: "judged", cooking, verdict }).catch(showError);
  };

  return (
    <View
      role="radiogroup"
      aria-label="How did it go?"
      className={classes("flex-row gap-1.5", wraps && "flex-wrap")}
    >
      {VERDICTS.map((verdict) => {
        const isChosen = cooking.verdict === verdict;
        const { tone, icon } = VERDICT_LOOKS[verdict];
        return (
          <Pressable
            key={verdict}
            role="radio"
            aria-checked={isChosen}
            onPress={() => judge(isChosen ? undefined : verdict)}
            className={classes(
              "shrink grow items-center gap-1 rounded-lg active:opacity-70",
              isChosen
                ? [GROUNDS[tone], OUTLINES[verdict], "border-2 px-px py-[7px]"]
                : "border border-border bg-card px-0.5 py-2",
            )}
          >
            <Icon as={icon} tone={isChosen ? tone : "muted"} />
            <Text
              variant="small"
              tone={isChosen ? tone : "default"}
              className="text-center font-semibold"
            >
              {VERDICT_WORDS[verdict]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
