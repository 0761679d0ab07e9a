import type { Verdict } from "@recipe-writer/core/schemas";
import { type Standing, standingOf, type TestedState } from "@recipe-writer/core/tested";
import type { Glyph, GroundTone } from "@recipe-writer/ui";
import {
  BadgeCheck,
  CircleDashed,
  History,
  ThumbsDown,
  ThumbsUp,
  UserCheck,
  Wrench,
} from "@recipe-writer/ui/icons";

export type Look = { tone: GroundTone; icon: Glyph };

export const STANDING_TONES = {
  unknown: "muted",
  sound: "success",
  doubtful: "warning",
  bad: "danger",
} as const satisfies Record<Standing, GroundTone>;

export const VERDICT_LOOKS: Record<Verdict, Look> = {
  worked: { tone: "success", icon: ThumbsUp },
  needsChanges: { tone: "warning", icon: Wrench },
  failed: { tone: "danger", icon: ThumbsDown },
};

export const lookOfCooking = ({ verdict }: { verdict?: Verdict }): Look =>
  verdict ? VERDICT_LOOKS[verdict] : { tone: "success", icon: BadgeCheck };

/** Green is kept for what this cook made, exactly as it stands, and found no fault with. */
export const lookOf = (state: TestedState): Look => {
  const tone = STANDING_TONES[standingOf(state)];
  if (state.kind === "untested") return { tone, icon: CircleDashed };
  if (state.kind === "changed") return { tone, icon: History };
  if (state.bySender && tone === "success") return { tone: "accent", icon: UserCheck };
  return lookOfCooking(state);
};
