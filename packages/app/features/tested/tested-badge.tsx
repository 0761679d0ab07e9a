import { describeBriefly, type TestedState } from "@recipe-writer/core/tested";
import { Badge, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { lookOf } from "./looks";

/** The mark without its day and servings. That there is none is only read out. */
export const TestedBadge = ({ state }: { state: TestedState }): ReactElement =>
  state.kind === "untested" ? (
    <Text className="absolute h-px w-px overflow-hidden">{describeBriefly(state)}</Text>
  ) : (
    <Badge label={describeBriefly(state)} {...lookOf(state)} />
  );
