import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { TONES, type Tone } from "../theme/tones";
import { usePalette } from "../theme/use-palette";

type SpinnerProps = { label: string; tone?: Tone };

export const Spinner = ({ label, tone = "accent" }: SpinnerProps): ReactElement => (
  <ActivityIndicator aria-label={label} color={usePalette()[TONES[tone].color]} />
);
