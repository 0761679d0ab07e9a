import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Check, CircleAlert, Info, TriangleAlert } from "../icons";
import { classes } from "../theme/classes";
import { GROUNDS, type GroundTone } from "../theme/tones";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

const GLYPHS: Record<GroundTone, Glyph> = {
  muted: Info,
  accent: Info,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  title: string;
  detail?: string;
  tone?: GroundTone;
  icon?: Glyph;
  className?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export const Notice = ({
  title,
  detail,
  tone = "accent",
  icon = GLYPHS[tone],
  className,
  children,
}: NoticeProps): ReactElement => (
  <View
    role={tone === "danger" || tone === "warning" ? "alert" : "status"}
    className={classes("flex-row gap-3 rounded-lg p-3", GROUNDS[tone], className)}
  >
    <View className="pt-0.5">
      <Icon as={icon} tone={tone} />
    </View>
    <View className="flex-1 gap-0.5">
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone={tone}>
          {detail}
        </Text>
      ) : null}
      {children ? <View className="flex-row flex-wrap gap-2 pt-2">{children}</View> : null}
    </View>
  </View>
);
