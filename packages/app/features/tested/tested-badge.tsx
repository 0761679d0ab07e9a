import { describeState, type TestedState } from "@recipe-writer/core/tested";
import { Badge } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { lookOf } from "./looks";

/** The mark without its day and servings, for the Library. */
export const briefly = (state: TestedState): string =>
  describeState(
    state.kind === "untested" ? state : { ...state, at: undefined, servings: undefined },
  );

export const TestedBadge = ({ state }: { state: TestedState }): ReactElement | null =>
  state.kind === "untested" ? null : <Badge label={briefly(state)} {...lookOf(state)} />;
