import type * as SwiftUI from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";
import { createLiveActivity, type LiveActivityComponent } from "expo-widgets";
import type { Progress } from "./contract";

export type WritingProps = Progress & { title: string };

// The widget's process has these as globals. Importing them would only weigh down the app.
declare const { HStack, Image, ProgressView, Spacer, Text, VStack }: typeof SwiftUI;
declare const { font, foregroundStyle, lineLimit, monospacedDigit }: typeof Modifiers;
declare const { padding, progressViewStyle, tint }: typeof Modifiers;

// The directive turns this into a string that runs in that process, with nothing else of this file.
const WritingLayout: LiveActivityComponent<WritingProps> = (props, environment) => {
  "widget";
  const teal = environment.colorScheme === "dark" ? "#4fc3e0" : "#1a7b93";
  const icon = <Image systemName="fork.knife" color={teal} />;
  const percent = <Text modifiers={[monospacedDigit()]}>{`${props.percent}%`}</Text>;
  const title = (
    <Text modifiers={[font({ textStyle: "headline" }), lineLimit(1)]}>{props.title}</Text>
  );
  const progress = (
    <VStack alignment="leading" spacing={6}>
      <ProgressView
        value={props.percent / 100}
        modifiers={[progressViewStyle("linear"), tint(teal)]}
      />
      <Text
        modifiers={[
          font({ textStyle: "subheadline" }),
          foregroundStyle({ type: "hierarchical", style: "secondary" }),
        ]}
      >
        {environment.isStale ? "Open Recipe Writer to finish" : props.stage}
      </Text>
    </VStack>
  );
  return {
    banner: (
      <VStack alignment="leading" spacing={10} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={8}>
          {icon}
          {title}
          <Spacer />
          {percent}
        </HStack>
        {progress}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: percent,
    minimal: icon,
    expandedLeading: icon,
    expandedCenter: title,
    expandedTrailing: percent,
    expandedBottom: progress,
  };
};

export const writingActivity = createLiveActivity("Writing", WritingLayout);
