import {
  forgetAnswer,
  type Kitchen,
  markNeeded,
  rememberAnswer,
} from "@recipe-writer/core/inventory";
import { questionText, type Row } from "@recipe-writer/core/to-buy";
import { Button, classes, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { changeKitchen } from "../inventory/kitchen-atom";

type Reply = { label: string; spoken: string; change: (kitchen: Kitchen) => Kitchen };
type Aside = { text: string; asks?: boolean; replies: Reply[] };

const asideOf = (row: Row): Aside | undefined => {
  if (row.status !== "missing") {
    const { item, standIn } = (row.status === "short" ? row : row.matches[0]) ?? {};
    if (!item || !standIn) return undefined;
    const spoken = `Stop using ${item.name} for ${row.name}`;
    return {
      text: `Using ${item.name} instead.`,
      replies: [
        { label: "Stop using", spoken, change: (kitchen) => forgetAnswer(kitchen, standIn) },
      ],
    };
  }
  const { offer, runOut, declined } = row;
  if (runOut?.needed) {
    const change = (kitchen: Kitchen): Kitchen => markNeeded(kitchen, [runOut.id], false);
    return {
      text: "Marked as run out.",
      replies: [{ label: "I have it", spoken: `I have it: ${runOut.name}`, change }],
    };
  }
  if (offer) {
    const reply = (label: string, use: boolean): Reply => ({
      label,
      spoken: `${label}, ${use ? "use" : "don't use"} ${offer.item.name} for ${row.name}`,
      change: (kitchen) => rememberAnswer(kitchen, offer.question, use),
    });
    return {
      text: questionText(offer),
      asks: true,
      replies: [reply("Yes", true), reply("No", false)],
    };
  }
  if (!declined) return undefined;
  const change = (kitchen: Kitchen): Kitchen => forgetAnswer(kitchen, declined.question);
  return {
    text: `Not using ${declined.item.name}.`,
    replies: [{ label: "Ask again", spoken: `Ask again about ${declined.item.name}`, change }],
  };
};

type RowAsideProps = {
  row: Row;
  /** On a ticked row it stays, out of use, so that the rows below it do not jump. */
  spent?: boolean;
  onReply?: () => void;
};

/** The question about kin under a row, or what the cook has said and the way to take it back. */
export const RowAside = ({ row, spent = false, onReply }: RowAsideProps): ReactElement | null => {
  const aside = asideOf(row);
  if (!aside) return null;
  const asks = aside.asks && !spent;

  return (
    <View
      className={classes(
        "mb-2 ml-9 flex-row flex-wrap items-center justify-end rounded-lg pl-3",
        asks ? "bg-accent" : "bg-muted",
      )}
    >
      <Text variant="small" tone={asks ? "accent" : "muted"} className="grow basis-20 py-1">
        {aside.text}
      </Text>
      <View className="flex-row">
        {aside.replies.map(({ label, spoken, change }) => (
          <Button
            key={label}
            label={label}
            aria-label={spoken}
            variant="ghost"
            size="small"
            className="min-w-11"
            disabled={spent}
            onPress={() => {
              onReply?.();
              changeKitchen(change);
            }}
          />
        ))}
      </View>
    </View>
  );
};
