import type { ReactElement } from "react";
import { View } from "react-native";
import { classes } from "../theme/classes";
import { GROUNDS, type GroundTone } from "../theme/tones";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

type BadgeProps = { label: string; tone?: GroundTone; icon?: Glyph; className?: string };

export const Badge = ({ label, tone = "muted", icon, className }: BadgeProps): ReactElement => (
  <View
    className={classes(
      "max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5",
      GROUNDS[tone],
      className,
    )}
  >
    {icon && <Icon as={icon} tone={tone} size={14} />}
    <Text tone={tone} className="shrink font-semibold text-xs leading-5">
      {label}
    </Text>
  </View>
);
