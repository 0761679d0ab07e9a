import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { classes } from "../theme/classes";
import { Text } from "./text";

type SwitchRowProps = {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export const SwitchRow = ({ label, hint, checked, onChange }: SwitchRowProps): ReactElement => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    className="min-h-12 flex-row items-center gap-3 active:opacity-70"
  >
    <View className="flex-1">
      <Text variant="label">{label}</Text>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
    <View
      className={classes("w-12 rounded-full p-0.5", checked ? "items-end bg-primary" : "bg-input")}
    >
      <View className="h-6 w-6 rounded-full bg-primary-foreground" />
    </View>
  </Pressable>
);
