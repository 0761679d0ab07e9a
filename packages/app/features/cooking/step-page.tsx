import type { Recipe, Step } from "@recipe-writer/core/schemas";
import { Card, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { servingsInWords } from "../scaling/servings-in-words";
import { StepText } from "../scaling/step-text";
import { useStepLines } from "../scaling/use-step-lines";
import { TimerChips } from "./timer-chips";

/** The largest type is for short steps on tall screens, where the timers still fit under it. */
const SHORT_STEP_CHARS = 160;
const TALL_SCREEN = 700;

type StepPageProps = { recipe: Recipe; step: Step; stepNumber: number };

export const StepPage = ({ recipe, step, stepNumber }: StepPageProps): ReactElement => {
  const lines = useStepLines(recipe.ingredients, step);
  const hasRoom =
    useWindowDimensions().height >= TALL_SCREEN && step.text.length <= SHORT_STEP_CHARS;

  return (
    <>
      <StepText
        step={step}
        ingredients={recipe.ingredients}
        servings={recipe.servings}
        className={hasRoom ? "text-3xl leading-10" : "text-2xl leading-8"}
      />
      <TimerChips recipe={recipe} step={step} stepNumber={stepNumber} />
      {lines.length > 0 && (
        <Card className="gap-2">
          <Text variant="small" tone="muted">
            {`In the whole recipe, for ${servingsInWords(recipe.servings)}`}
          </Text>
          {lines.map(({ id, text }) => (
            <Text key={id} className="text-lg">
              {text}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
};
