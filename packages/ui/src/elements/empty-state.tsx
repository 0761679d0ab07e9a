import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

type EmptyStateProps = { icon: Glyph; title: string; detail?: string; children?: ReactNode };

export const EmptyState = ({ icon, title, detail, children }: EmptyStateProps): ReactElement => (
  <View className="w-full max-w-sm grow items-center justify-center gap-3 self-center px-4 py-10">
    <View className="mb-1 h-20 w-20 items-center justify-center rounded-full bg-accent">
      <Icon as={icon} tone="accent" size={36} />
    </View>
    <Text variant="heading" className="text-center text-xl">
      {title}
    </Text>
    {detail ? (
      <Text tone="muted" className="text-center">
        {detail}
      </Text>
    ) : null}
    {children ? <View className="w-full gap-2 pt-3">{children}</View> : null}
  </View>
);
