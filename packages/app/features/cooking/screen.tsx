import type { Recipe } from "@recipe-writer/core/schemas";
import { showTemperatures } from "@recipe-writer/core/units";
import { Button, EmptyState, ProgressBar, Text } from "@recipe-writer/ui";
import { ChefHat } from "@recipe-writer/ui/icons";
import { useKeepAwake } from "expo-keep-awake";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { goBack, Page } from "../page";
import { RecipeRoute } from "../recipe/recipe-route";
import { MarkTestedButton } from "../tested/mark-tested-button";
import { NoAlarmsNotice } from "./no-alarms-notice";
import { StepPage } from "./step-page";
import { SwipeArea } from "./swipe-area";
import { TimerTray } from "./timer-tray";

const Steps = ({ recipe }: { recipe: Recipe }): ReactElement => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { units } = useAtomValue(settingsAtom);
  // The step is in the address, so that a timer's notification can open it.
  const asked = Number.parseInt(useLocalSearchParams<{ step?: string }>().step ?? "", 10) || 1;
  const count = recipe.steps.length;
  const number = Math.max(1, Math.min(asked, count));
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
    router.setParams({ step: String(number + by) });
    AccessibilityInfo.announceForAccessibility(
      `Step ${number + by}. ${showTemperatures(next.text, units)}`,
    );
  };
  const isLast = number === count;

  const footer = (
    <>
      <NoAlarmsNotice key={step.id} />
      <TimerTray recipeId={recipe.id} />
      <View className="flex-row gap-2">
        <Button
          label="Back"
          variant="outline"
          disabled={number === 1}
          className="min-h-14 flex-1"
          onPress={() => turn(-1)}
        />
        <Button
          label={isLast ? "Done" : "Next"}
          className="min-h-14 flex-[2]"
          onPress={isLast ? goBack : () => turn(1)}
        />
      </View>
    </>
  );

  return (
    <Page title={recipe.title} scroll={false} footer={footer}>
      <View className="gap-2 px-4 pt-1">
        <ProgressBar label="Steps" percent={(100 * number) / count} />
        <Text variant="heading" tone="accent" aria-live="polite">
          {[`Step ${number} of ${count}`, step.group].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <SwipeArea key={step.id} onTurn={turn}>
        <StepPage recipe={recipe} step={step} stepNumber={number} />
        {isLast && (
          <View className="mt-auto">
            <MarkTestedButton recipe={recipe} />
          </View>
        )}
      </SwipeArea>
    </Page>
  );
};

export const CookingScreen = (): ReactElement => <RecipeRoute title="Cooking" show={Steps} />;
