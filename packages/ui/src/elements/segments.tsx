import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { classes } from "../theme/classes";
import { Text } from "./text";

type SegmentsProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown; a choice sets a value. */
  kind?: "tabs" | "choice";
  /** For a header, where each takes only the room that its label needs. */
  compact?: boolean;
  className?: string;
};

export const Segments = <Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = "choice",
  compact = false,
  className,
}: SegmentsProps<Value>): ReactElement => (
  <View
    role={kind === "tabs" ? "tablist" : "radiogroup"}
    aria-label={label}
    className={classes("flex-row rounded-lg bg-muted p-0.5", className)}
  >
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Pressable
          key={option.value}
          {...(kind === "tabs"
            ? { role: "tab", "aria-selected": chosen }
            : { role: "radio", "aria-checked": chosen })}
          onPress={() => onChange(option.value)}
          className={classes(
            "min-h-11 items-center justify-center rounded-md border active:opacity-70",
            compact ? "shrink grow px-1" : "flex-1 px-2",
            chosen ? "border-border bg-card" : "border-transparent",
          )}
        >
          <Text
            variant={compact ? "small" : "body"}
            tone={chosen ? "default" : "muted"}
            className={classes("text-center", chosen && "font-semibold")}
          >
            {option.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
