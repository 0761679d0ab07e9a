import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { TONES, type Tone } from "../theme/tones";
import { usePalette } from "../theme/use-palette";

export type Glyph = LucideIcon;

type IconProps = { as: Glyph; tone?: Tone; size?: number };

const RIGID = { flexShrink: 0 };

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = ({ as: Shape, tone = "default", size = 20 }: IconProps): ReactElement => (
  <Shape aria-hidden size={size} color={usePalette()[TONES[tone].color]} style={RIGID} />
);
