import {
  forgetAnswer,
  judgeStock,
  type Kitchen,
  markNeeded,
  type Stamp,
} from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { answer, type Match, questionText, type Row, stopUsing } from "@recipe-writer/core/to-buy";
import { Button, classes, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { clockAtom } from "../inventory/clock-atom";
import { changeKitchen } from "../inventory/kitchen-atom";

type Reply = { label: string; spoken: string; change: (kitchen: Kitchen, stamp: Stamp) => Kitchen };
type Aside = { text: string; asks?: boolean; replies: Reply[] };

const question = (row: Row & { status: "ask" }, now: number, units: UnitSystem): Aside => {
  const { about, item } = row.doubt;
  const meanings = {
    kin: [`use ${item.name} for ${row.name}`, `don't use ${item.name} for ${row.name}`],
    amount: [`there is enough: ${item.name}`, `there is not enough: ${item.name}`],
    age: [`I still have ${item.name}`, `no more ${item.name}`],
  }[about];
  const replies = ["Yes", "No"].map(
    (label, at): Reply => ({
      label,
      spoken: `${label}, ${meanings[at]}`,
      change: (kitchen, stamp) => answer(kitchen, row, at === 0, stamp.now),
    }),
  );
  return { text: questionText(row, now, units), asks: true, replies };
};

const askAgain = (text: string, name: string, change: Reply["change"]): Aside => ({
  text,
  replies: [{ label: "Ask again", spoken: `Ask again about ${name}`, change }],
});

const standingIn = ({ name }: Row, match: Match | undefined): Aside | undefined => {
  const standIn = match?.standIn;
  if (!match || !standIn) return undefined;
  const spoken = `Stop using ${match.item.name} for ${name}`;
  const change = (kitchen: Kitchen): Kitchen => stopUsing(kitchen, { ...match, standIn });
  return { text: `Using ${match.item.name}.`, replies: [{ label: "Stop using", spoken, change }] };
};

const whyMissing = ({ runOut, declined }: Row & { status: "missing" }): Aside | undefined => {
  if (declined) {
    const { item, standIn, isSettled } = declined;
    const change = (kitchen: Kitchen): Kitchen => forgetAnswer(kitchen, standIn);
    const text = `Not using ${item.name}.`;
    return isSettled
      ? { text, replies: [{ label: "Use again", spoken: `Use again: ${item.name}`, change }] }
      : askAgain(text, item.name, change);
  }
  const item = runOut?.item;
  if (!item?.needed || item.quantity === 0) return undefined;
  const change = (kitchen: Kitchen): Kitchen => markNeeded(kitchen, [item.id], false);
  return {
    text: "Marked as run out.",
    replies: [{ label: "I have it", spoken: `I have it: ${item.name}`, change }],
  };
};

const asideOf = (row: Row, now: number, units: UnitSystem): Aside | undefined => {
  if (row.status === "ask") return question(row, now, units);
  if (row.status === "missing") return whyMissing(row);
  const judged = row.status === "have" ? row.judged : row.isJudged && row.match.item;
  if (!judged) return standingIn(row, row.status === "have" ? row.matches[0] : row.match);
  const text = `You said there is ${row.status === "have" ? "" : "not "}enough.`;
  return askAgain(text, judged.name, (kitchen) => judgeStock(kitchen, judged.id, row.key));
};

type RowAsideProps = {
  row: Row;
  units: UnitSystem;
  /** On a ticked row it stays, out of use, so that the rows below it do not jump. */
  spent?: boolean;
  onReply?: () => void;
};

/** The question under a row, or what the cook has said and the way to take it back. */
export const RowAside = ({
  row,
  units,
  spent = false,
  onReply,
}: RowAsideProps): ReactElement | null => {
  const aside = asideOf(row, useAtomValue(clockAtom), units);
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
