import type { ReactElement } from "react";
import { Pressable, type PressableProps, View, type ViewProps } from "react-native";
import { classes } from "../theme/classes";

const CARD = "gap-3 rounded-lg border border-border bg-card p-4 shadow-sm";

export const Card = ({ className, ...props }: ViewProps): ReactElement => (
  <View className={classes(CARD, className)} {...props} />
);

export const PressableCard = ({ className, ...props }: PressableProps): ReactElement => (
  <Pressable
    role="button"
    className={classes(CARD, "web:hover:border-input active:opacity-70", className)}
    {...props}
  />
);
