import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Check } from "../icons";
import { classes } from "../theme/classes";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

type ToggleChipProps = {
  label: string;
  icon?: Glyph;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export const ToggleChip = ({ label, icon, checked, onChange }: ToggleChipProps): ReactElement => {
  const tone = checked ? "onPrimary" : "default";
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={classes(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-lg border px-2 active:opacity-70",
        checked ? "border-primary bg-primary" : "border-border bg-card",
      )}
    >
      {icon && <Icon as={checked ? Check : icon} tone={tone} size={16} />}
      <Text variant="small" tone={tone} className="font-semibold">
        {label}
      </Text>
    </Pressable>
  );
};
