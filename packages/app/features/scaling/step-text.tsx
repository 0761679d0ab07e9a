import { stepText } from "@recipe-writer/core/recipe";
import { stepAtServings, stepPieces } from "@recipe-writer/core/scaling";
import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement } from "react";
import { Text as Span } from "react-native";
import { settingsAtom } from "../../atoms/settings";

type StepTextProps = Pick<RecipeBody, "ingredients" | "servings"> & {
  step: Step;
  className?: string;
};

/** A number must not end a line without its unit. */
const unbroken = (amount: string): string => amount.replace(" ", "\u00a0");

/** A step's words. An amount written for other servings is struck out, beside the right one. */
export const StepText = ({ step, className, ...scale }: StepTextProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const pieces = stepPieces(step, scale);
  const shown = (text: string): string => stepText({ ...step, text }, units);
  if (pieces.every(({ was }) => was === undefined)) {
    return <Text className={className}>{shown(step.text)}</Text>;
  }

  // A phone reads a text as one, so the label leaves out what is struck. A browser skips it.
  const label = shown(stepAtServings(step, scale).text);
  return (
    <Text role="group" aria-label={label} className={className}>
      {pieces.map(({ text, was }, place) => (
        <Fragment key={place}>
          {was && (
            <Span aria-hidden className="text-muted-foreground">
              <Span className="line-through">{was}</Span>{" "}
            </Span>
          )}
          {was ? <Span className="font-bold">{unbroken(text)}</Span> : shown(text)}
        </Fragment>
      ))}
    </Text>
  );
};
