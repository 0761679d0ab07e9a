import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Check } from "../icons";
import { classes } from "../theme/classes";
import { Icon } from "./icon";
import { Text } from "./text";

type CheckRowProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: "checkbox" | "radio";
  disabled?: boolean;
  className?: string;
  /** Shown in place of the label, which then serves screen readers. */
  children?: ReactNode;
};

/** A checkbox or radio button whose whole row is the target. */
export const CheckRow = ({
  label,
  checked,
  onChange,
  role = "checkbox",
  disabled,
  className,
  children,
}: CheckRowProps): ReactElement => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(role === "radio" || !checked)}
    className={classes("min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70", className)}
  >
    <View
      className={classes(
        "h-6 w-6 items-center justify-center border-2",
        role === "radio" ? "rounded-full" : "rounded-md",
        checked ? "border-primary bg-primary" : "border-input",
      )}
    >
      {checked && <Icon as={Check} tone="onPrimary" size={16} />}
    </View>
    <View className="flex-1">{children ?? <Text>{label}</Text>}</View>
  </Pressable>
);
