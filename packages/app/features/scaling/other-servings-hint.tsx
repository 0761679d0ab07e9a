import { otherServingsOf } from "@recipe-writer/core/scaling";
import type { Step } from "@recipe-writer/core/schemas";
import { Icon, Text } from "@recipe-writer/ui";
import { Info } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { servingsInWords } from "./servings-in-words";

type HintProps = { step: Step; servings: number; large?: boolean };

/** Says so when the amounts in a step's own words were not re-worded for these servings. */
export const OtherServingsHint = ({ step, servings, large }: HintProps): ReactElement | null => {
  const writtenFor = otherServingsOf(step, servings);
  if (writtenFor === undefined) return null;

  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon as={Info} tone="warning" size={large ? 20 : 16} />
      </View>
      <Text variant={large ? "body" : "small"} tone="warning" className="flex-1">
        {`This step's amounts are for ${servingsInWords(writtenFor)}. For ${servings}, go by the ones below.`}
      </Text>
    </View>
  );
};
