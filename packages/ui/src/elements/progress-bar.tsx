import type { ReactElement } from "react";
import { View } from "react-native";

type ProgressBarProps = { label: string; percent: number };

export const ProgressBar = ({ label, percent }: ProgressBarProps): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    className="h-2 overflow-hidden rounded-full bg-border"
  >
    <View
      className="h-2 rounded-full bg-primary web:transition-all"
      style={{ width: `${percent}%` }}
    />
  </View>
);
