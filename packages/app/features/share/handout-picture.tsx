import { Image } from "expo-image";
import type { ReactElement, Ref } from "react";
import { Text, type TextProps, View, type ViewInstance } from "react-native";
import type { Handout, HandoutColours, HandoutSection } from "./handout";

const WIDTH = 480;
const ICON_SIZE = 104;

/** The picture is for someone else, so it ignores this device's text size and dark mode. */
const Ink = ({ colour, ...props }: TextProps & { colour: string }): ReactElement => (
  <Text allowFontScaling={false} style={{ color: colour }} {...props} />
);

type SectionProps = HandoutSection & { colours: HandoutColours };

const Section = ({ heading, lines, colours }: SectionProps): ReactElement => (
  <View className="gap-1.5">
    <View className="border-b pb-1" style={{ borderColor: colours.rule }}>
      <Ink colour={colours.accent} className="font-bold text-lg">
        {heading}
      </Ink>
    </View>
    {lines.map(({ group, number, text }, place) => (
      <View key={place} className="gap-1">
        {group ? (
          <Ink colour={colours.text} className="pt-1 font-semibold text-base">
            {group}
          </Ink>
        ) : null}
        <View className="flex-row">
          {number ? (
            <Ink colour={colours.accent} className="min-w-7 font-bold text-base">
              {number}
            </Ink>
          ) : null}
          <Ink colour={colours.text} className="flex-1 text-base">
            {text}
          </Ink>
        </View>
      </View>
    ))}
  </View>
);

type HandoutPictureProps = { handout: Handout; ref: Ref<ViewInstance> };

/** Laid out beyond the edge of the screen, to be captured as an image. */
export const HandoutPicture = ({ handout, ref }: HandoutPictureProps): ReactElement => {
  const { colours } = handout;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-0 h-0"
      style={{ left: -2 * WIDTH }}
    >
      <View
        ref={ref}
        collapsable={false}
        className="absolute gap-5 p-7"
        style={{ width: WIDTH, backgroundColor: colours.page }}
      >
        <View className="flex-row gap-4">
          {handout.icon ? (
            <Image
              source={{ uri: handout.icon }}
              alt=""
              loading="eager"
              style={{ width: ICON_SIZE, height: ICON_SIZE, borderRadius: 8 }}
            />
          ) : null}
          <View className="flex-1 gap-1">
            <Ink colour={colours.text} className="font-bold text-2xl">
              {handout.title}
            </Ink>
            <Ink colour={colours.muted} className="text-sm">
              {handout.summary}
            </Ink>
          </View>
        </View>
        <View className="flex-row items-center gap-3">
          <Ink colour={colours.text} className="font-semibold text-base">
            {handout.servings}
          </Ink>
          <View
            className="shrink rounded-md px-2.5 py-1"
            style={{ backgroundColor: colours.markGround }}
          >
            <Ink colour={colours.markText} className="font-semibold text-sm">
              {handout.mark}
            </Ink>
          </View>
        </View>
        {handout.sections.map((section) => (
          <Section key={section.heading} {...section} colours={colours} />
        ))}
        {handout.source ? (
          <Ink colour={colours.muted} className="text-xs">
            {handout.source}
          </Ink>
        ) : null}
      </View>
    </View>
  );
};
