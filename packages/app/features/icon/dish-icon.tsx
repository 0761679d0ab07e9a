import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { firstLetter } from "./first-letter";
import { Picture } from "./picture";
import { pngAddress } from "./png-address";

type DishIconProps = { title: string; iconPng?: string; size: number };

/** A square picture of the dish, or its title's first letter. The title beside it names it. */
export const DishIcon = ({ title, iconPng, size }: DishIconProps): ReactElement => {
  const uri = pngAddress(iconPng);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg bg-accent"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Picture uri={uri} size={size} subject={title} />
      ) : (
        <Text
          tone="accent"
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {firstLetter(title)}
        </Text>
      )}
    </View>
  );
};
