import { stepText } from "@recipe-writer/core/recipe";
import { stepAtServings } from "@recipe-writer/core/scaling";
import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, EmptyState, IconButton, ProgressBar, ScreenStrip, Text } from "@recipe-writer/ui";
import { ChefHat, RotateCcw } from "@recipe-writer/ui/icons";
import { useKeepAwake } from "expo-keep-awake";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { goBack, Page } from "../page";
import { RecipeRoute } from "../recipe-route";
import { LastTime } from "../tested/last-time";
import { MarkTestedButton } from "../tested/mark-tested-button";
import { useMarking } from "../tested/use-marking";
import { offerUsedUp } from "../used-up/offer";
import { NoAlarmsNotice } from "./no-alarms-notice";
import { StepPage } from "./step-page";
import { SwipeArea } from "./swipe-area";
import { TimerTray } from "./timer-tray";
import { useStep } from "./use-step";

const Steps = ({ recipe }: { recipe: Recipe }): ReactElement => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { units } = useAtomValue(settingsAtom);
  const { number, goTo, finish } = useStep(recipe);
  const marking = useMarking(recipe);
  const isMarked = marking.cooking !== undefined;
  const count = recipe.steps.length;
  const step = recipe.steps[number - 1];

  if (!step) {
    return (
      <Page title={recipe.title}>
        <EmptyState
          icon={ChefHat}
          title="No steps yet"
          detail="Add a step to the recipe, then cook."
        >
          <Button label="Back to the recipe" onPress={goBack} />
        </EmptyState>
      </Page>
    );
  }

  const turn = (by: number): void => {
    const next = recipe.steps[number - 1 + by];
    if (!next) return;
    goTo(number + by);
    AccessibilityInfo.announceForAccessibility(
      `Step ${number + by}. ${stepText(stepAtServings(next, recipe), units)}`,
    );
  };
  const isLast = number === count;
  const leave = (): void => {
    finish();
    goBack();
    offerUsedUp(recipe);
  };

  const footer = (
    <>
      <NoAlarmsNotice key={step.id} />
      <TimerTray recipeId={recipe.id} />
      <View className="flex-row gap-2">
        <Button
          label="Back"
          variant="outline"
          repeats
          disabled={number === 1}
          className="min-h-14 flex-1"
          onPress={() => turn(-1)}
        />
        <Button
          label={isLast ? "Done" : "Next"}
          repeats={number + 1 < count}
          className="min-h-14 flex-[2]"
          onPress={isLast ? leave : () => turn(1)}
        />
      </View>
    </>
  );

  return (
    <Page
      title={recipe.title}
      scroll={false}
      footer={footer}
      actions={
        number > 1 && <IconButton label="Start again" icon={RotateCcw} onPress={() => goTo(1)} />
      }
    >
      <View className="gap-2 px-4 pt-1">
        <ProgressBar label="Steps" percent={(100 * number) / count} />
        <Text variant="heading" tone="accent" aria-live="polite">
          {[`Step ${number} of ${count}`, step.group].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <SwipeArea page={number} onTurn={turn}>
        {number === 1 && !isMarked && <LastTime recipe={recipe} />}
        <StepPage recipe={recipe} step={step} stepNumber={number} />
        {/* Hidden, not removed: a look back at a step must not lose a note that is half typed. */}
        {(isLast || isMarked) && (
          <View className={isLast ? "mt-auto" : "hidden"}>
            <MarkTestedButton recipe={recipe} marking={marking} />
          </View>
        )}
      </SwipeArea>
    </Page>
  );
};

/** The timers have their own tray here, in place of the strip that other screens show. */
export const CookingScreen = (): ReactElement => (
  <ScreenStrip value={null}>
    <RecipeRoute title="Cooking" show={Steps} />
  </ScreenStrip>
);
